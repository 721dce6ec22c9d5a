import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { selectPendingCount, usePendingChangesStore } from '../../stores/pendingChangesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { Banner } from '../ui';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const userId = useSessionStore((state) => state.user?.id);
  const workspaceId = useSessionStore((state) => state.workspace?.id);
  const count = usePendingChangesStore((state) =>
    userId && workspaceId ? selectPendingCount(state, userId, workspaceId) : 0,
  );

  if (isOnline) {
    return null;
  }
  const idleMessage = workspaceId ? t('app.offline.saved_data') : t('app.offline.signed_out');
  const message = count > 0 ? t('app.offline.pending', { count }) : idleMessage;
  return <Banner tone="warning" icon="cloud-off-outline" message={message} fullWidth />;
}
