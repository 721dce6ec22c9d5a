import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';
import { selectTab } from './selectTab';

const ICON_SIZE = 24;
const MAX_FONT_SCALE = 1.3;

/** The root tab bar. It reads `title`, `tabBarIcon`, `tabBarBadge` and the accessibility label. */
export default function MainTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? 'primaryText' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={options.tabBarAccessibilityLabel ?? options.title}
              aria-selected={focused}
              onPress={() => selectTab(navigation, route)}
              style={styles.tab}
            >
              <View style={[styles.pill, focused && styles.focusedPill]}>
                {options.tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
                {options.tabBarBadge !== undefined && (
                  <View style={styles.badge}>
                    <AppText variant="tiny" color="white" maxFontSizeMultiplier={1}>
                      {options.tabBarBadge}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText
                variant="tiny"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {options.title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: spacing.sm },
  pill: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedPill: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -2,
    end: spacing.xs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scanDanger,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
