import { Children, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';

const COLUMN_GAP = spacing.lg;
const NEXT_COLUMN_VISIBLE_WIDTH = 40;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 60;
const VELOCITY_PROJECTION_SECONDS = 0.15;

type Props = { index: number; onIndexChange: (index: number) => void; children: ReactNode };

/**
 * Shows one column and the edge of the next, and pages on a swipe. It is not a ScrollView,
 * whose offsets in a right-to-left layout differ between iOS and Android.
 */
export default function ColumnPager({ index, onIndexChange, children }: Props) {
  const { isRtl } = useServices().layoutDirection;
  const [width, setWidth] = useState(0);
  const columns = Children.toArray(children);
  const stride = width - spacing.lg - NEXT_COLUMN_VISIBLE_WIDTH;
  const forwardSign = isRtl ? 1 : -1;
  // The scroll position, in columns.
  const position = useSharedValue(index);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * stride * forwardSign }],
  }));

  useEffect(() => position.set(withTiming(index)), [index, position]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(index + (translationX * forwardSign) / stride))
    .onEnd(({ translationX, velocityX }) => {
      const distance = (translationX + velocityX * VELOCITY_PROJECTION_SECONDS) * forwardSign;
      const step = Math.abs(distance) > SWIPE_COMMIT_DISTANCE ? Math.sign(distance) : 0;
      const nextIndex = Math.min(Math.max(index + step, 0), columns.length - 1);
      position.set(withTiming(nextIndex));
      onIndexChange(nextIndex);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.viewport} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {stride > 0 && (
          <Animated.View style={[styles.row, { width: stride * columns.length }, rowStyle]}>
            {columns.map((column, columnIndex) => (
              <View
                key={columnIndex}
                aria-hidden={columnIndex !== index}
                style={[styles.column, columnIndex !== index && styles.inactive]}
              >
                {column}
              </View>
            ))}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', paddingStart: spacing.lg, paddingTop: spacing.sm },
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, paddingEnd: COLUMN_GAP },
  inactive: { pointerEvents: 'none' },
});
