import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createCheckInApi } from '../../api/checkin';
import { useStorageScope } from '../../hooks/useSession';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { reportPendingCount } from '../../stores/pendingChangesStore';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { getActiveScope, useSessionStore } from '../../stores/sessionStore';
import {
  getScopeDirectory,
  getScopeKeyPrefix,
  isSameScope,
  type StorageScope,
} from '../../stores/storageScope';
import { generateId } from '../../utils/ids';
import { CheckInContext } from './CheckInContext';
import { generateToken } from './generateToken';
import { WorkspaceCheckIn } from './WorkspaceCheckIn';

const UPLOAD_RETRY_INTERVAL_MS = 5_000;

type Props = { children: ReactNode };

function getAuthor() {
  const member = useSessionStore.getState().user?.member;
  if (!member) {
    throw new Error('A scan cannot be recorded without an open workspace.');
  }
  const { deviceName } = usePreferencesStore.getState();
  return { memberId: member.id, memberName: member.displayName, deviceName };
}

function createCheckIn({ fileStorage, crashReporter }: Services, scope: StorageScope) {
  // A sync can finish after sign-out has erased the scope's data, and must not recreate it.
  const isOpen = () => isSameScope(getActiveScope(), scope);

  return new WorkspaceCheckIn({
    api: createCheckInApi(scope),
    fileStorage: {
      ...fileStorage,
      writeText: (path, text) =>
        isOpen()
          ? fileStorage.writeText(path, text)
          : Promise.reject(new Error(`The scope of ${path} is closed.`)),
    },
    directory: getScopeDirectory(scope),
    keyValueStorage: AsyncStorage,
    keyPrefix: getScopeKeyPrefix(scope),
    getAuthor,
    getDeviceTime: () => Date.now(),
    generateId,
    generateToken,
    onPendingCountChange: (count) => isOpen() && reportPendingCount(scope, 'scans', count),
    reportError: (error) => isOpen() && crashReporter.recordError(error),
  });
}

/** Holds the workspace's guest caches and uploads its queued scans, on any screen. */
export default function CheckInProvider({ children }: Props) {
  const services = useServices();
  const scope = useStorageScope();
  const [checkIn] = useState(() => createCheckIn(services, scope));

  useEffect(() => {
    const reportError = (error: unknown) => services.crashReporter.recordError(error);
    const syncQueuedScans = () => void checkIn.syncQueuedScans().catch(reportError);
    const restartSync = (isAvailable: boolean) => {
      if (isAvailable) checkIn.restartSync().catch(reportError);
    };

    syncQueuedScans();
    const interval = setInterval(syncQueuedScans, UPLOAD_RETRY_INTERVAL_MS);
    const unsubscribeFromNetwork = onlineManager.subscribe(restartSync);
    const unsubscribeFromFocus = focusManager.subscribe(restartSync);
    return () => {
      clearInterval(interval);
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      checkIn.abortSync();
    };
  }, [checkIn, services]);

  return <CheckInContext value={checkIn}>{children}</CheckInContext>;
}
