import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { spacing } from '../../theme';
import { AppText, Avatar, Row, StatusBadge } from '../ui';
import RsvpBadge from './RsvpBadge';

type Props = { guest: CachedGuest; timeZone: string };

export default function GuestProfile({ guest, timeZone }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  function renderStatus() {
    if (guest.rsvpStatus === 'declined') return <RsvpBadge status="declined" />;
    if (guest.status === 'cancelled') {
      return <StatusBadge label={t('guests.status.cancelled')} tone="danger" />;
    }
    if (!guest.checkedInAt) {
      return <StatusBadge label={t('guests.status.not_checked_in')} tone="neutral" />;
    }
    const time = formatTime(guest.checkedInAt, timeZone);
    return <StatusBadge label={t('guests.status.checked_in_at', { time })} tone="success" />;
  }

  return (
    <Row gap="md">
      <Avatar name={guest.name} size={64} />
      <View style={styles.texts}>
        <AppText role="heading" variant={guest.name.length > 24 ? 'subtitle' : 'title'}>
          {guest.name}
        </AppText>
        <Row gap="sm" wrap>
          {renderStatus()}
          {guest.isVip && <StatusBadge label={t('guests.status.vip')} tone="primary" icon="star" />}
          {guest.isWalkIn && <StatusBadge label={t('guests.status.walk_in')} tone="info" />}
          {guest.isOverCapacity && (
            <StatusBadge label={t('guests.status.over_capacity')} tone="warning" />
          )}
          {guest.company ? (
            <AppText variant="small" color="textSecondary" style={styles.company}>
              {guest.company}
            </AppText>
          ) : null}
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
  company: { flexShrink: 1 },
});
