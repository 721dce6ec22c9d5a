import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../theme';
import Touchable from './Touchable';

type Props = {
  children: ReactNode;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Card({ children, onPress, accessibilityLabel, style }: Props) {
  const styles = useStyles();

  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
