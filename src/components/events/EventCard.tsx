import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListedEvent } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { AppText, Card, ProgressBar, Row } from '../ui';
import EventDateTile from './EventDateTile';
import EventProfit from './EventProfit';
import EventStatusBadge from './EventStatusBadge';

type Props = { event: ListedEvent; onPress: () => void };

export default function EventCard({ event, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { registeredCount, capacity } = event;
  const dates = formatDateRange(event.startAt, event.endAt, event.timezone);

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <EventDateTile event={event} />
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={2}>
            {event.name}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {joinDetails([t(`events.type.${event.type}`), dates, event.venue])}
          </AppText>
        </View>
      </Row>
      <View aria-hidden>
        <ProgressBar value={registeredCount} max={capacity} label={t('events.registered')} />
      </View>
      <Row spread wrap>
        <Row>
          <EventStatusBadge status={event.status} />
          <AppText variant="small" color="textSecondary">
            {t('events.list.occupancy', { registeredCount, capacity })}
          </AppText>
        </Row>
        <EventProfit profit={event.profit} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
