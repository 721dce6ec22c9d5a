import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import Touchable from './Touchable';

type Props = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Content before the track that is part of the press area. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function Switch({
  label,
  value,
  onChange,
  disabled = false,
  children,
  style,
}: Props) {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
    >
      {children}
      <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.45 },
}));
