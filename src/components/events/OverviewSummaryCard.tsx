import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Event, EventOverview } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/bidi';
import { AppText, ProgressBar, Row, SummaryCard } from '../ui';
import { getEventDayPosition } from './eventDays';
import EventDoorActions from './EventDoorActions';
import EventStatusBadge from './EventStatusBadge';

function describeTiming(event: Event, t: TFunction): string | null {
  const { dayNumber, dayCount } = getEventDayPosition(event, Date.now());
  if (event.status === 'cancelled') return null;
  if (dayNumber > dayCount) return t('events.overview.ended', { count: dayNumber - dayCount });
  if (dayNumber < 1) return t('events.overview.starts_in', { count: 1 - dayNumber });
  if (dayCount === 1) return t('common.dates.today');
  return t('events.overview.day_of', { dayNumber, dayCount });
}

type Props = { event: Event; overview?: EventOverview };

export default function OverviewSummaryCard({ event, overview }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { status, capacity } = event;
  const { timezoneName, todayArrivedCount = null } = overview ?? {};
  const hasOpenedDoors = status === 'live' || status === 'closed';
  const guestCount = hasOpenedDoors
    ? (todayArrivedCount ?? event.arrivedCount)
    : event.registeredCount;
  const caption = hasOpenedDoors
    ? t(`events.overview.${todayArrivedCount === null ? 'arrived_of' : 'arrived_today_of'}`, {
        capacity,
      })
    : t('events.overview.registered_of', { capacity });

  return (
    <SummaryCard>
      <Row spread wrap>
        <EventStatusBadge status={status} />
        <AppText variant="small" color="onBrandSecondary">
          {joinDetails([
            describeTiming(event, t),
            timezoneName && t('events.overview.local_time', { city: timezoneName }),
          ])}
        </AppText>
      </Row>
      <Row accessible wrap style={styles.figure}>
        <AppText variant="display" color="onBrand">
          {formatNumber(guestCount)}
        </AppText>
        <AppText color="onBrandSecondary">{caption}</AppText>
      </Row>
      <ProgressBar onBrand value={guestCount} max={capacity} label={caption} />
      {status === 'live' && <EventDoorActions eventId={event.id} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'baseline', rowGap: 0 } });
