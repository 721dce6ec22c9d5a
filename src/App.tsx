import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import AppProviders from './components/app/AppProviders';
import SessionProvider from './components/app/SessionProvider';
import { useAppStartup } from './hooks/useAppStartup';
import RootNavigator from './navigation/RootNavigator';
import type { Services } from './services/Services';

void SplashScreen.preventAutoHideAsync();

type Props = { services: Services; apiUrl: string };

export default function App({ services, apiUrl }: Props) {
  const isReady = useAppStartup(services, apiUrl);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
    </AppProviders>
  );
}
