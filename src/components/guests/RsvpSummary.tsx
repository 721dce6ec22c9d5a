import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { usePermissions } from '../../hooks/usePermissions';
import { radius, useTheme } from '../../theme';
import { Button, Card, Row, Stat } from '../ui';
import { RSVP_STATUSES, RSVP_TONES, type RsvpStatus } from './rsvp';

type Props = { event: Event; counts: Record<RsvpStatus, number> };

/** The answers so far. Confirmed includes companions, so it is the expected head count. */
export default function RsvpSummary({ event, counts }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { canManageEvents } = usePermissions();
  const takesAnswers = event.status !== 'closed' && event.status !== 'cancelled';

  return (
    <Card>
      <Row wrap>
        {RSVP_STATUSES.map((status) => (
          <Stat
            key={status}
            label={t(`guests.rsvp.filter.${status}`)}
            value={formatNumber(counts[status])}
            valueColor={RSVP_TONES[status]}
          />
        ))}
        <Stat
          label={t('guests.rsvp.free_seats')}
          value={formatNumber(Math.max(0, event.capacity - counts.accepted - counts.pending))}
        />
      </Row>
      <View aria-hidden style={styles.bar}>
        {RSVP_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={{ flex: counts[status], backgroundColor: colors[RSVP_TONES[status]] }}
          />
        ))}
      </View>
      {canManageEvents && takesAnswers && counts.pending > 0 && (
        <Button
          compact
          variant="secondary"
          icon="email-fast-outline"
          label={t('guests.rsvp.send_invitations')}
          onPress={() =>
            navigation.navigate('NewMessage', { eventId: event.id, audience: 'rsvp_pending' })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 8, gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
});
