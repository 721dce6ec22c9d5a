import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Chip, { CHIP_TOUCH_PADDING } from './Chip';
import type { IconName } from './Icon';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            count={option.count}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, marginVertical: -CHIP_TOUCH_PADDING },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
