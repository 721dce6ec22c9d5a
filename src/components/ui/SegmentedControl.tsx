import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

type Props<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.input - 3,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)',
  },
}));
