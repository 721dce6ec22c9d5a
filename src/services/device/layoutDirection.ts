import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../LayoutDirection';

// Holds the direction that the last reload was meant to apply. Where a reload does not apply it,
// the next cold start does, and reloading again would loop.
const RELOAD_ATTEMPT_KEY = 'layout-direction-reload-attempt';

export const layoutDirection: LayoutDirection = {
  isRtl: I18nManager.isRTL,
  // React Native mirrors 'left' in a right-to-left layout.
  textAlignStart: 'left',

  async setRtl(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (isRtl === I18nManager.isRTL) {
      await AsyncStorage.removeItem(RELOAD_ATTEMPT_KEY);
      return;
    }
    const direction = isRtl ? 'rtl' : 'ltr';
    if ((await AsyncStorage.getItem(RELOAD_ATTEMPT_KEY)) !== direction) {
      await AsyncStorage.setItem(RELOAD_ATTEMPT_KEY, direction);
      await reloadAppAsync('The layout direction changed');
    }
  },
};
