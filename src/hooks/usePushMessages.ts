import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';

import { ApiError } from '../api/ApiError';
import { sendRequest } from '../api/sendRequest';
import type { PushMessage, PushService } from '../services/PushService';
import { useServices } from '../services/ServicesContext';
import { getScopeKeyPrefix, type StorageScope } from '../stores/storageScope';
import { generateId } from '../utils/ids';
import { useIsOnline } from './useIsOnline';
import { useStorageScope } from './useSession';

/** Subscribes this phone under a random token, and tells the server to address the member by it. */
async function registerPhone(pushService: PushService, scope: StorageScope): Promise<void> {
  const key = `${getScopeKeyPrefix(scope)}push_token`;
  const pushToken = (await AsyncStorage.getItem(key)) ?? generateId();
  await AsyncStorage.setItem(key, pushToken);
  await pushService.register(pushToken);
  await sendRequest('patch', '/me', { body: { pushToken }, scope, idempotencyKey: generateId() });
}

/** Calls `onMessage` for each push message. It does nothing in a build without a `PushService`. */
export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const { pushService, crashReporter } = useServices();
  const scope = useStorageScope();
  const isOnline = useIsOnline();
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => pushService?.onMessage((message) => handleMessage(message)), [pushService]);

  useEffect(() => {
    if (!pushService || !isOnline) return;
    registerPhone(pushService, scope).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.isTransient)) crashReporter.recordError(error);
    });
  }, [crashReporter, isOnline, pushService, scope]);
}
