import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

/** The bottom padding that lets the last row scroll clear of the floating action button. */
export const FLOATING_ACTION_CLEARANCE = sizes.floatingAction + 2 * spacing.lg;

/** Returns the bottom safe-area inset, or 0 above a bottom tab bar, which already covers it. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return tabBarHeight ? 0 : insets.bottom;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  readableWidth: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
