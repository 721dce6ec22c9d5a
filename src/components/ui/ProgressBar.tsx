import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useTheme, type ColorName } from '../../theme';

type Props = {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
  /** Uses the colors of a SummaryCard. */
  onBrand?: boolean;
  color?: ColorName;
};

export default function ProgressBar({
  value,
  max,
  label,
  onBrand = false,
  color = onBrand ? 'accent' : 'primary',
}: Props) {
  const { colors } = useTheme();
  const fraction = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      {/* Not animated: a recycled list row would slide from another record's value. */}
      <Bar
        animated={false}
        progress={fraction}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors[color]}
        unfilledColor={onBrand ? colors.onBrandContainer : colors.surfaceVariant}
      />
    </View>
  );
}
