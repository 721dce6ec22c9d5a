import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import type { LayoutDirection } from '../../src/services/LayoutDirection';
import { useDeviceState } from './deviceStores';

const { isRtl } = useDeviceState.getState();
const direction = isRtl ? 'rtl' : 'ltr';

// Modals render outside the root view, and the calendar and progress bars read I18nManager.
document.documentElement.dir = direction;
document.documentElement.lang = isRtl ? 'ar' : 'en';
I18nManager.isRTL = isRtl;

/** Never resolves, like a reload on a phone. */
export function reloadPage(): Promise<void> {
  location.reload();
  return new Promise(() => {});
}

export const fakeLayoutDirection: LayoutDirection = {
  isRtl,
  textAlignStart: isRtl ? 'right' : 'left',
  async setRtl(shouldBeRtl) {
    if (shouldBeRtl !== isRtl) {
      useDeviceState.setState({ isRtl: shouldBeRtl });
      await reloadPage();
    }
  },
};

export function DirectionView({ children }: { children: ReactNode }) {
  // `dir` is a react-native-web prop, which React Native's types omit.
  return (
    <View style={{ flex: 1 }} {...{ dir: direction }}>
      {children}
    </View>
  );
}
