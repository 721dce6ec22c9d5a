import { tzOffset } from '@date-fns/tz';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { configureHttpClient } from '../api/httpClient';
import { connectQueryManagers } from '../api/queryClient';
import { expireSession, restoreSession } from '../api/session';
import { initializeI18n } from '../locales';
import type { Services } from '../services/Services';
import { usePendingChangesStore } from '../stores/pendingChangesStore';
import { selectLanguage, usePreferencesStore } from '../stores/preferencesStore';
import { fontAssets } from '../theme';

const RIYADH_OFFSET_MINUTES = 180;

/** Every date depends on the phone's `Intl` data, and @date-fns/tz does not throw when it fails. */
function checkTimeZoneSupport({ crashReporter }: Services): void {
  const offsetMinutes = tzOffset('Asia/Riyadh', new Date());
  if (offsetMinutes !== RIYADH_OFFSET_MINUTES) {
    crashReporter.recordError(
      new RangeError(
        `The offset of Asia/Riyadh is ${offsetMinutes}, expected ${RIYADH_OFFSET_MINUTES}.`,
      ),
    );
  }
}

async function startApp(services: Services, apiUrl: string): Promise<void> {
  const { crashReporter, layoutDirection, network } = services;
  checkTimeZoneSupport(services);
  connectQueryManagers(network);
  configureHttpClient(apiUrl, (error) => {
    expireSession(services, error).catch(crashReporter.recordError);
  });
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    usePendingChangesStore.persist.rehydrate(),
    // An unreadable keychain leads to the sign-in screen.
    restoreSession(services).catch(crashReporter.recordError),
  ]);
  const language = selectLanguage(usePreferencesStore.getState());
  await initializeI18n(language);
  await layoutDirection.setRtl(language === 'ar');
}

/** Loads the fonts, the preferences and the session from the phone. Returns true when done. */
export function useAppStartup(services: Services, apiUrl: string): boolean {
  const [hasFonts, fontError] = useFonts(fontAssets);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    startApp(services, apiUrl)
      .catch(services.crashReporter.recordError)
      .finally(() => setHasStarted(true));
  }, [services, apiUrl]);

  return hasStarted && (hasFonts || fontError !== null);
}
