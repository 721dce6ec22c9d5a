import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Chip, { CHIP_TOUCH_PADDING } from './Chip';
import type { IconName } from './Icon';
import { useScrollStrip } from './useScrollStrip';

type Props<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single-choice strip. Place it inside the screen gutter; it scrolls to the screen's edges. */
export default function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { scrollViewRef, scrollViewProps, contentStyle, measureItem, isRtl } =
    useScrollStrip(value);

  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {options.map((option) => (
          <View
            key={option.value}
            style={{ direction: isRtl ? 'rtl' : 'ltr' }}
            onLayout={(event) => measureItem(option.value, event)}
          >
            <Chip
              role="radio"
              label={option.label}
              count={option.count}
              icon={option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, marginVertical: -CHIP_TOUCH_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
