import { useTranslation } from 'react-i18next';

import { useEvent, useEventOverview } from '../../api/events';
import AttentionSection from '../../components/events/AttentionSection';
import EventDetailsSection from '../../components/events/EventDetailsSection';
import NextStepsSection from '../../components/events/NextStepsSection';
import OverviewFigures from '../../components/events/OverviewFigures';
import OverviewSummaryCard from '../../components/events/OverviewSummaryCard';
import { Banner, ListSkeleton, Screen } from '../../components/ui';
import { useCurrentEvent } from '../../hooks/useCurrentEvent';

export default function EventOverviewScreen() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const eventQuery = useEvent(event.id);
  const { data: overview, error, refetch } = useEventOverview(event.id);
  const refresh = () => Promise.all([eventQuery.refetch(), refetch()]);

  return (
    <Screen scroll onRefresh={refresh}>
      <OverviewSummaryCard event={event} overview={overview} />
      {event.status === 'cancelled' && <Banner message={t('events.overview.cancelled')} />}
      {overview && (
        <>
          <OverviewFigures event={event} overview={overview} />
          <AttentionSection eventId={event.id} overview={overview} />
          {overview.management && (
            <NextStepsSection event={event} management={overview.management} />
          )}
        </>
      )}
      {!overview && error && (
        <Banner
          message={error.message}
          action={{ label: t('common.actions.retry'), onPress: refresh }}
        />
      )}
      {!overview && !error && <ListSkeleton variant="rows" count={2} />}
      <EventDetailsSection event={event} />
    </Screen>
  );
}
