import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../Network';

const OFFLINE_CHECK_INTERVAL_MS = 2_000;
const CHECK_TIMEOUT_MS = 10_000;

export function createNetwork(apiUrl: string): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any status proves a connection. Each request reports a server error by itself.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: OFFLINE_CHECK_INTERVAL_MS,
    reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
    useNativeReachability: false,
  });

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // null means that the check is still running.
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isOnline));
    }
  });

  // iOS delivers no network change to an app in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
