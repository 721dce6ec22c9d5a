import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';

/** Drives a horizontal ScrollView that keeps the item `selectedKey` in view. */
export function useScrollStrip(selectedKey: string) {
  const { isRtl } = useServices().layoutDirection;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [itemCenters, setItemCenters] = useState<Record<string, number>>({});
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  const maxOffset = Math.max(0, contentWidth - viewportWidth);
  const selectedCenter = itemCenters[selectedKey];

  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0 && maxOffset > 0) {
      scrollViewRef.current?.scrollTo({
        x: Math.min(maxOffset, Math.max(0, selectedCenter - viewportWidth / 2)),
        animated: hasScrolledRef.current && !isMotionReduced,
      });
      hasScrolledRef.current = true;
    }
  }, [selectedCenter, viewportWidth, maxOffset, isMotionReduced]);

  const scrollViewProps = {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    // Platforms disagree on right-to-left scroll offsets, so the view stays left-to-right.
    style: { direction: 'ltr' },
    onLayout: ({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width),
    onContentSizeChange: setContentWidth,
  } satisfies ScrollViewProps;
  const contentStyle: ViewStyle = { flexGrow: 1, flexDirection: isRtl ? 'row-reverse' : 'row' };

  function measureItem(key: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setItemCenters((centers) => ({ ...centers, [key]: layout.x + layout.width / 2 }));
  }

  return { scrollViewRef, scrollViewProps, contentStyle, measureItem, maxOffset, isRtl };
}
