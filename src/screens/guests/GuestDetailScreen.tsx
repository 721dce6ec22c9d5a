import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/events';
import QueryScreen from '../../components/app/QueryScreen';
import GuestDetailView from '../../components/guests/GuestDetailView';
import { EmptyState, ErrorState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { useGuestCache } from '../../offline/checkin/useGuestCache';

export default function GuestDetailScreen({ route }: RootScreenProps<'GuestDetail'>) {
  const { eventId, guestId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const eventQuery = useEvent(eventId);
  const cache = useGuestCache(eventId);
  const guest = cache.getGuest(guestId);
  const errorTitle = t('guests.detail.error');

  function renderPlaceholder() {
    if (cache.error) {
      return <ErrorState title={errorTitle} message={cache.error.message} onRetry={cache.sync} />;
    }
    if (cache.status !== 'ready') return <ListSkeleton variant="detail" />;
    return <EmptyState icon="account-off-outline" title={t('guests.detail.missing')} />;
  }

  if (!guest) {
    return (
      <Screen scroll header={<ScreenHeader />}>
        {renderPlaceholder()}
      </Screen>
    );
  }
  return (
    <QueryScreen query={eventQuery} header={<ScreenHeader />} errorTitle={errorTitle}>
      {(event) => (
        <GuestDetailView
          event={event}
          guest={guest}
          onRefresh={() => Promise.all([cache.sync(), queryClient.invalidateQueries()])}
        />
      )}
    </QueryScreen>
  );
}
