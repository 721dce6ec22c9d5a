import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ListedEvent } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/bidi';
import { AppText, ProgressBar, Row, SummaryCard, Touchable } from '../ui';
import EventDoorActions from './EventDoorActions';
import EventProfit from './EventProfit';
import EventStatusBadge from './EventStatusBadge';

type Props = { event: ListedEvent; onPress: () => void };

export default function LiveEventCard({ event, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { registeredCount, capacity } = event;
  const dates = formatDateRange(event.startAt, event.endAt, event.timezone);

  return (
    <SummaryCard>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <Row wrap>
          <EventStatusBadge status={event.status} />
          <AppText variant="small" color="onBrandSecondary">
            {joinDetails([t(`events.type.${event.type}`), dates])}
          </AppText>
        </Row>
        <AppText variant="subtitle" color="onBrand" numberOfLines={2}>
          {event.name}
        </AppText>
        <View aria-hidden>
          <ProgressBar
            onBrand
            value={registeredCount}
            max={capacity}
            label={t('events.registered')}
          />
        </View>
        <Row spread wrap>
          <AppText variant="small" color="onBrandSecondary">
            {t('events.list.registered', { registeredCount, capacity })}
          </AppText>
          <EventProfit onBrand profit={event.profit} />
        </Row>
      </Touchable>
      <EventDoorActions eventId={event.id} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
