import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

type TabRoute = BottomTabBarProps['state']['routes'][number];

/** Emits `tabPress`, which scrolls an open tab to its top, and then opens the tab. */
export function selectTab(navigation: BottomTabBarProps['navigation'], route: TabRoute): void {
  const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (!event.defaultPrevented) {
    navigation.navigate(route.name, route.params);
  }
}
