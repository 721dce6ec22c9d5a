import { useEffect } from 'react';

import { reportScanner } from '../../api/checkin';
import { useStorageScope } from '../../hooks/useSession';
import { useWorkspaceCheckIn } from '../../offline/checkin/CheckInContext';
import { usePreferencesStore } from '../../stores/preferencesStore';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Tells the command center that this phone is in sync, also while nobody is arriving. */
export function useScannerHeartbeat(eventId: string, isSynced: boolean): void {
  const workspaceCheckIn = useWorkspaceCheckIn();
  const scope = useStorageScope();
  const deviceName = usePreferencesStore((state) => state.deviceName);

  useEffect(() => {
    if (!isSynced) return undefined;
    // A missed heartbeat needs no handling: it is what makes the last sync look old.
    const sendHeartbeat = () =>
      void workspaceCheckIn
        .getDeviceId()
        .then((deviceId) => reportScanner(scope, eventId, { deviceId, deviceName }))
        .catch(() => undefined);

    sendHeartbeat();
    const interval = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deviceName, eventId, isSynced, scope, workspaceCheckIn]);
}
