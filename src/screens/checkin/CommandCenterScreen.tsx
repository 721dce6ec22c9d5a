import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveFigures } from '../../api/checkin';
import { useEvent } from '../../api/events';
import QueryScreen from '../../components/app/QueryScreen';
import LiveDashboard from '../../components/checkin/LiveDashboard';
import UpdatedBadge from '../../components/checkin/UpdatedBadge';
import { Screen, ScreenHeader } from '../../components/ui';
import { usePushMessages } from '../../hooks/usePushMessages';
import { useWorkspace } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { useGuestCache } from '../../offline/checkin/useGuestCache';

export default function CommandCenterScreen({ route }: RootScreenProps<'CommandCenter'>) {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const event = useEvent(eventId).data;
  const isFocused = useIsFocused();
  const liveQuery = useLiveFigures(eventId, isFocused);
  const { changeCount } = useGuestCache(eventId, { isLive: true });

  const refreshFigures = useEffectEvent(() => void liveQuery.refetch());
  useEffect(() => {
    if (isFocused) refreshFigures();
  }, [changeCount, isFocused]);
  usePushMessages((message) => {
    if (message.eventId === eventId) void liveQuery.refetch();
  });

  const header = (
    <ScreenHeader
      title={t('checkin.command_center.title')}
      subtitle={event?.name}
      actions={liveQuery.data && <UpdatedBadge updatedAt={liveQuery.dataUpdatedAt} />}
    />
  );

  return (
    <QueryScreen query={liveQuery} header={header} errorTitle={t('checkin.command_center.error')}>
      {(figures) => (
        <Screen header={header} scroll onRefresh={liveQuery.refetch}>
          <LiveDashboard
            eventId={eventId}
            timeZone={event?.timezone ?? workspace.timezone}
            figures={figures}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
