import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'accent' | 'onBrand' | 'text';
type VariantColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<Variant, VariantColors> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  accent: { foreground: 'onAccent', background: 'accent' },
  onBrand: { foreground: 'onBrand', background: 'onBrandContainer' },
  text: { foreground: 'primaryText' },
};

export type ButtonAction = { label: string; onPress: () => void; icon?: IconName };

type Props = ButtonAction & {
  variant?: Variant;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !busy && <Icon name={icon} color={foreground} size={compact ? 18 : 22} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
