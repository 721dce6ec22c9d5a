import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, fontFamilies, sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../ui';
import { useScrollStrip } from '../ui/useScrollStrip';
import OverflowCue from './OverflowCue';
import { selectTab } from './selectTab';

const OVERFLOW_TOLERANCE = spacing.lg;

/** The tabs of Event home as a scrolling strip that keeps the open tab in view. */
export default function EventTabStrip({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { scrollViewRef, scrollViewProps, contentStyle, measureItem, maxOffset, isRtl } =
    useScrollStrip(state.routes[state.index]?.key ?? '');
  const [scrollOffset, setScrollOffset] = useState(0);
  const startOverflow = isRtl ? maxOffset - scrollOffset : scrollOffset;

  return (
    <View style={styles.strip}>
      <View style={styles.viewport}>
        <ScrollView
          ref={scrollViewRef}
          {...scrollViewProps}
          role="tablist"
          contentContainerStyle={[contentStyle, styles.tabs]}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        >
          {state.routes.map((route, index) => {
            const isFocused = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isFocused}
                onPress={() => selectTab(navigation, route)}
                onLayout={(event) => measureItem(route.key, event)}
                style={styles.tab}
              >
                <AppText
                  color={isFocused ? 'primaryText' : 'textSecondary'}
                  style={isFocused ? styles.focusedLabel : styles.label}
                >
                  {descriptors[route.key]?.options.title}
                </AppText>
                {isFocused && <View style={styles.indicator} />}
              </Touchable>
            );
          })}
        </ScrollView>
        {startOverflow > OVERFLOW_TOLERANCE && <OverflowCue edge="start" />}
        {maxOffset - startOverflow > OVERFLOW_TOLERANCE && <OverflowCue edge="end" />}
      </View>
    </View>
  );
}

const TAB_PADDING = 10;

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { borderBottomWidth: 1, borderBottomColor: colors.border },
  viewport: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  tabs: { paddingHorizontal: spacing.lg - TAB_PADDING },
  tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: TAB_PADDING },
  label: { fontFamily: fontFamilies.medium },
  focusedLabel: { fontFamily: fontFamilies.semibold },
  indicator: {
    position: 'absolute',
    bottom: 0,
    start: TAB_PADDING,
    end: TAB_PADDING,
    height: 3,
    backgroundColor: colors.primaryText,
  },
}));
