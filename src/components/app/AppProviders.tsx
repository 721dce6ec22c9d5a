import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '../../services/Services';
import { ServicesProvider } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { ThemeProvider } from '../../theme';
import RefusedChangesBanner from '../sync/RefusedChangesBanner';
import { OverlayProvider, ScreenBannerContext } from '../ui';
import ErrorBoundary from './ErrorBoundary';
import OfflineBanner from './OfflineBanner';

type Props = { services: Services; children: ReactNode };

const screenBanners = (
  <>
    <OfflineBanner />
    <RefusedChangesBanner />
  </>
);

/** The providers that last for the whole run, whoever is signed in. */
export default function AppProviders({ services, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore((state) => state.theme);
  const colorScheme = theme === 'system' ? systemScheme : theme;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <ThemeProvider colorScheme={colorScheme}>
              <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
              <ErrorBoundary onError={services.crashReporter.recordError}>
                <OverlayProvider>
                  <ScreenBannerContext value={screenBanners}>{children}</ScreenBannerContext>
                </OverlayProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
