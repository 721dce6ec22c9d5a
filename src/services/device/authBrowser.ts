import * as Linking from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { AuthBrowser } from '../AuthBrowser';

// Android reports `dismiss` when the app returns to the foreground, which can precede the link.
const LATE_LINK_TIMEOUT_MS = 1_000;

export function createAuthBrowser(): AuthBrowser {
  const returnUri = Linking.createURL('sso');

  return {
    returnUri,

    async openAuthSession(url) {
      let receivedUrl: string | null = null;
      const subscription = Linking.addEventListener('url', (event) => {
        if (event.url.startsWith(returnUri)) {
          receivedUrl = event.url;
        }
      });
      try {
        const result = await openAuthSessionAsync(url, returnUri);
        if (result.type === 'success') {
          return result.url;
        }
        if (Platform.OS === 'android') {
          await new Promise((resolve) => setTimeout(resolve, LATE_LINK_TIMEOUT_MS));
        }
        return receivedUrl;
      } finally {
        subscription.remove();
      }
    },

    // Only Android's browser outlives the app. `getInitialURL` misses a link to a restored activity.
    getLaunchUrl() {
      const url = Platform.OS === 'android' ? Linking.getLinkingURL() : null;
      return url?.startsWith(returnUri) ? url : null;
    },

    async openPage(url) {
      await openBrowserAsync(url);
    },
  };
}
