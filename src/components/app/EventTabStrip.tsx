import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, fontFamilies, sizes, spacing } from '../../theme';
import { AppText, Touchable } from '../ui';
import OverflowCue from './OverflowCue';
import { selectTab } from './selectTab';

const OVERFLOW_TOLERANCE = spacing.lg;

/** The tabs of Event home as a scrolling strip that keeps the open tab in view. */
export default function EventTabStrip({ state, descriptors, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { isRtl } = useServices().layoutDirection;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  const maxOffset = Math.max(0, contentWidth - viewportWidth);
  const focusedCenter = tabCenters[state.routes[state.index]?.key ?? ''];
  const startOverflow = isRtl ? maxOffset - scrollOffset : scrollOffset;

  const hasScrolledRef = useRef(false);
  useEffect(() => {
    if (focusedCenter !== undefined && viewportWidth > 0 && maxOffset > 0) {
      scrollViewRef.current?.scrollTo({
        x: Math.min(maxOffset, Math.max(0, focusedCenter - viewportWidth / 2)),
        animated: hasScrolledRef.current && !isMotionReduced,
      });
      hasScrolledRef.current = true;
    }
  }, [focusedCenter, viewportWidth, maxOffset, isMotionReduced]);

  return (
    <View style={styles.strip}>
      <View style={styles.viewport}>
        {/* Platforms disagree on right-to-left scroll offsets, so the view stays left-to-right. */}
        <ScrollView
          ref={scrollViewRef}
          role="tablist"
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ direction: 'ltr' }}
          contentContainerStyle={[styles.tabs, isRtl && styles.reversedTabs]}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
          onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
        >
          {state.routes.map((route, index) => {
            const isFocused = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isFocused}
                onPress={() => selectTab(navigation, route)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabCenters((centers) => ({
                    ...centers,
                    [route.key]: layout.x + layout.width / 2,
                  }))
                }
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
  tabs: { flexGrow: 1, paddingHorizontal: spacing.lg - TAB_PADDING },
  reversedTabs: { flexDirection: 'row-reverse' },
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
