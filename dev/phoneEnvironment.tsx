import { reloadAppAsync } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { View } from 'react-native';

import { startDeviceServices } from '../src/services/device/deviceServices';
import type { DevEnvironment } from './DevEnvironment';
import { API_URL } from './devServer';

// Expo Go resets I18nManager on each load. SecureStore is the storage with a synchronous read.
const DIRECTION_KEY = 'dev.layout-direction';
const direction = SecureStore.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';
const isRtl = direction === 'rtl';

async function setRtl(shouldBeRtl: boolean): Promise<void> {
  if (shouldBeRtl !== isRtl) {
    SecureStore.setItem(DIRECTION_KEY, shouldBeRtl ? 'rtl' : 'ltr');
    await reloadAppAsync();
  }
}

export const environment: DevEnvironment = {
  services: {
    ...startDeviceServices(API_URL),
    layoutDirection: { isRtl, textAlignStart: 'left', setRtl },
  },
  DirectionView: ({ children }) => <View style={{ flex: 1, direction }}>{children}</View>,
  isMenuHidden: false,
  reloadApp: () => reloadAppAsync(),
};
