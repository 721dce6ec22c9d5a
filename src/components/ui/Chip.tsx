import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

/** The transparent padding that extends a chip's touch target to 44 points. */
export const CHIP_TOUCH_PADDING = 5;

type Props = {
  label: string;
  onPress: () => void;
  count?: number;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
};

export default function Chip({
  label,
  onPress,
  count,
  icon,
  selected = false,
  role = 'button',
}: Props) {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="small" color={selected ? 'onPrimary' : 'textSecondary'}>
            {formatNumber(count)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: 280, paddingVertical: CHIP_TOUCH_PADDING },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
