import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { AppText, Icon, Touchable, type ButtonAction } from '../ui';

const TINT = 'rgba(0, 0, 0, 0.14)';

type Props = Required<ButtonAction> & {
  /** The card's text color, for a tinted button. Without it the button is white. */
  color?: ColorName;
  disabled?: boolean;
};

/** A button on the colored result card, where the theme's button colors have no contrast. */
export default function ScanResultButton({ label, icon, onPress, color, disabled }: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: color ? TINT : colors.white }]}
    >
      <Icon name={icon} color={color ?? 'black'} />
      <AppText variant="bodyStrong" color={color ?? 'black'} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
