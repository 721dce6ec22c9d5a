import { ActivityIndicator } from 'react-native';

import { createThemedStyles, radius, sizes, useTheme, type ColorName } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  /** The accessible name. It is not displayed. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'square' | 'onBrand';
  color?: ColorName;
  busy?: boolean;
  disabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'onBrand' ? 'onBrand' : 'text',
  busy = false,
  disabled = false,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.plain, styles[variant], disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outline = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    plain: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    outlined: outline,
    square: {
      ...outline,
      width: sizes.control,
      height: sizes.control,
      borderRadius: radius.button,
    },
    onBrand: { backgroundColor: colors.onBrandContainer },
    disabled: { opacity: 0.45 },
  };
});
