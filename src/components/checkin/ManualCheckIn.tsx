import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Event } from '../../api/events';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import type { CachedGuest } from '../../offline/checkin/types';
import { spacing } from '../../theme';
import { IconButton, Screen, ScreenHeader, useBottomInset } from '../ui';
import { layoutStyles } from '../ui/layout';
import CameraProblemCard from './CameraProblemCard';
import GuestListAge from './GuestListAge';
import GuestListNotice from './GuestListNotice';
import GuestSearch from './GuestSearch';
import type { CameraProblem } from './useCameraAccess';

type Props = {
  event: Event;
  cache: GuestCacheSnapshot;
  resultCard: ReactNode;
  problem: CameraProblem;
  onResolveProblem: () => void;
  onCheckIn: (guest: CachedGuest) => void;
  onAddWalkIn: () => void;
  onEditDeviceName: () => void;
};

/** The scanner without a camera: why it is unavailable, and check-in by name. */
export default function ManualCheckIn({
  event,
  cache,
  resultCard,
  problem,
  onResolveProblem,
  onCheckIn,
  onAddWalkIn,
  onEditDeviceName,
}: Props) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const arrivals = { arrived: cache.counts.checkedIn, capacity: event.capacity };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('checkin.title')}
          subtitle={t(
            `checkin.scanner.${cache.isTodayOnly ? 'arrived_today' : 'arrived'}`,
            arrivals,
          )}
          actions={
            <>
              <IconButton
                icon="account-plus-outline"
                label={t('checkin.walk_in.title')}
                onPress={onAddWalkIn}
              />
              <IconButton
                icon="cellphone-cog"
                label={t('checkin.device.title')}
                onPress={onEditDeviceName}
              />
            </>
          }
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={layoutStyles.fill}>
        <GuestSearch
          event={event}
          cache={cache}
          introduction={
            !resultCard && <CameraProblemCard problem={problem} onResolve={onResolveProblem} />
          }
          onCheckIn={(guest) => {
            Keyboard.dismiss();
            onCheckIn(guest);
          }}
        />
        <View style={[styles.status, { paddingBottom: bottomInset + spacing.sm }]}>
          {resultCard}
          {cache.status !== 'missing' && <GuestListNotice cache={cache} />}
          <GuestListAge cache={cache} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
