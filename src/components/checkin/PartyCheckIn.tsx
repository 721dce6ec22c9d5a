import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CachedGuest } from '../../offline/checkin/types';
import { spacing, type ColorName } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { AppText, Icon, Row } from '../ui';
import { layoutStyles } from '../ui/layout';
import ScanResultButton from './ScanResultButton';

type Props = {
  party: CachedGuest[];
  /** The result card's text color. */
  color: ColorName;
  onCheckIn: (guests: CachedGuest[]) => void;
};

/** Who of the scanned guest's party is still to arrive, and one button that checks them all in. */
export default function PartyCheckIn({ party, color, onCheckIn }: Props) {
  const { t } = useTranslation();
  if (party.length < 2) return null;
  const waitingGuests = party.filter((guest) => !guest.checkedInAt);
  const figures = { arrived: party.length - waitingGuests.length, total: party.length };

  return (
    <View style={styles.party}>
      <Row>
        <Icon name={waitingGuests.length > 0 ? 'account-group' : 'check-all'} color={color} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" color={color}>
            {t('checkin.party.arrived', figures)}
          </AppText>
          {waitingGuests.length > 0 && (
            <AppText variant="small" color={color} numberOfLines={3}>
              {joinDetails(waitingGuests.map((guest) => guest.name))}
            </AppText>
          )}
        </View>
      </Row>
      {waitingGuests.length > 0 && (
        <ScanResultButton
          icon="account-multiple-check-outline"
          label={t('checkin.party.check_in', { waiting: waitingGuests.length })}
          onPress={() => onCheckIn(waitingGuests)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ party: { gap: spacing.sm } });
