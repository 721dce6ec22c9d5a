import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Event } from '../../api/events';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import type { ScanFeedbackKind } from '../../services/ScanFeedback';
import { radius, spacing, useTheme, type ColorName } from '../../theme';
import { usePrintBadge } from '../badges/usePrintBadge';
import { AppText, Icon, Row, type IconName } from '../ui';
import { layoutStyles } from '../ui/layout';
import PartyCheckIn from './PartyCheckIn';
import ScanResultButton from './ScanResultButton';
import ScanResultMarks from './ScanResultMarks';
import { useOutcomeText } from './useOutcomeText';
import { getFeedbackKind, type ScanSession, type ShownOutcome } from './useScanSession';

type Appearance = { background: ColorName; color: ColorName; icon: IconName };

const APPEARANCES: Record<ScanFeedbackKind, Appearance> = {
  success: { background: 'scanSuccess', color: 'white', icon: 'check-circle' },
  warning: { background: 'scanWarning', color: 'black', icon: 'alert' },
  failure: { background: 'scanDanger', color: 'white', icon: 'close-circle' },
};

type Props = {
  outcome: ShownOutcome;
  event: Event;
  cache: GuestCacheSnapshot;
  session: ScanSession;
  onFindGuest?: () => void;
};

export default function ScanResultCard({ outcome, event, cache, session, onFindGuest }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { printBadge, isPrinting } = usePrintBadge(event.id);
  const { verdict, title, detail } = useOutcomeText(outcome, event);
  const { background, color, icon } = APPEARANCES[getFeedbackKind(outcome)];
  const guest = 'guest' in outcome ? cache.getGuest(outcome.guest.id) : undefined;
  const isAdmitted = outcome.kind === 'ok' || outcome.kind === 'duplicate';
  const paymentNote = isAdmitted && guest?.paymentDue ? t('checkin.result.payment_due') : '';
  const marks = isAdmitted ? [guest?.isVip && t('checkin.result.vip'), guest?.note] : [];
  const announcement = [verdict, title, ...marks, paymentNote].filter(Boolean).join('. ');

  // The movement marks a new result when it has the same color as the previous one.
  const scale = useSharedValue(0.94);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: 140 })), [scale]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Animated.View
      role="alert"
      aria-label={verdict}
      style={[styles.card, { backgroundColor: colors[background] }, entryStyle]}
    >
      <Row>
        <Icon name={icon} size={28} color={color} />
        <AppText variant="heading" color={color} style={layoutStyles.fill}>
          {verdict}
        </AppText>
      </Row>
      <View>
        <AppText variant="title" color={color} numberOfLines={3}>
          {title}
        </AppText>
        {detail ? <AppText color={color}>{detail}</AppText> : null}
      </View>
      {guest && isAdmitted && <ScanResultMarks guest={guest} />}
      {paymentNote ? (
        <Row style={[styles.payment, { backgroundColor: colors.black }]}>
          <Icon name="cash" size={26} color="scanWarning" />
          <AppText variant="subtitle" color="scanWarning">
            {paymentNote}
          </AppText>
        </Row>
      ) : null}
      {guest && isAdmitted && (
        <PartyCheckIn
          party={cache.listParty(guest)}
          color={color}
          onCheckIn={session.checkInParty}
        />
      )}
      <Row style={styles.actions}>
        {guest &&
          (outcome.kind === 'ok' && session.canUndo(guest) ? (
            <ScanResultButton
              icon="undo"
              color={color}
              label={t('checkin.actions.undo')}
              onPress={() => session.undoGuest(guest)}
            />
          ) : (
            <ScanResultButton
              icon="account-outline"
              color={color}
              label={t('checkin.actions.details')}
              onPress={() =>
                navigation.navigate('GuestDetail', { eventId: event.id, guestId: guest.id })
              }
            />
          ))}
        {guest && isAdmitted && (
          <ScanResultButton
            icon="printer-outline"
            label={t('checkin.actions.print_badge')}
            disabled={isPrinting}
            onPress={() => printBadge(guest)}
          />
        )}
        {!isAdmitted && onFindGuest && (
          <ScanResultButton
            icon="magnify"
            label={t('checkin.actions.find_guest')}
            onPress={onFindGuest}
          />
        )}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.sheet },
  payment: { justifyContent: 'center', padding: spacing.sm, borderRadius: radius.button },
  actions: { alignItems: 'stretch' },
});
