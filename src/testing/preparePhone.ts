import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { connectQueryManagers } from '../api/queryClient';
import { refreshSession, startSession } from '../api/session';
import { initializeI18n, type Language } from '../locales';
import { usePendingChangesStore } from '../stores/pendingChangesStore';
import { savePreferences, usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { buildUser, buildWorkspace, TEST_TOKEN, type Role } from './accountFixtures';
import { FakeApi } from './FakeApi';
import { createFakeServices, type FakeServices } from './fakeServices';

const LONG_TIMEOUT_MS = 60_000;

// Garbage collection timers last for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    delay < LONG_TIMEOUT_MS ? Number(setTimeout(callback, delay)) : 0,
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delay) => Number(setInterval(callback, delay)),
  clearInterval: (intervalId) => clearInterval(intervalId),
});
notifyManager.setNotifyFunction((notify) => act(notify));

export interface Phone {
  api: FakeApi;
  services: FakeServices;
}

export interface PhoneOptions extends Partial<Phone> {
  /** The signed-in member's role, or null for a fresh install. The default is `owner`. */
  role?: Role | null;
  language?: Language;
  /** False disconnects the phone after it has signed in. */
  isOnline?: boolean;
}

/** Returns the stores to their state at the start of a process, and leaves storage as it is. */
export async function resetStores(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  usePendingChangesStore.setState(usePendingChangesStore.getInitialState());
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
}

/** Sets up storage, the session and the HTTP client without rendering, as for testing a queue. */
export async function preparePhone({
  api = new FakeApi(),
  services = createFakeServices(),
  role = 'owner',
  language = 'en',
  isOnline = true,
}: PhoneOptions = {}): Promise<Phone> {
  await resetStores();
  await AsyncStorage.clear();
  await savePreferences({ language });
  await initializeI18n(language);
  connectQueryManagers(services.network);
  api.install();
  if (role) {
    if (!api.hasResponder('get', '/me')) api.setBody('get', '/me', buildUser(role));
    if (!api.hasResponder('get', '/me/invitations'))
      api.setBody('get', '/me/invitations', { items: [] });
    if (!api.hasResponder('get', '/workspace')) api.setBody('get', '/workspace', buildWorkspace());
    await startSession(services, TEST_TOKEN);
    await refreshSession(services);
  }
  services.network.setOnline(isOnline);
  return { api, services };
}
