import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing, tones } from '../../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import type { ToastMessage } from './OverlayContext';

const TONE_ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  info: 'information',
} as const;

// Clears a tab bar or a footer.
const BOTTOM_OFFSET = 84;

export default function Toast({ text, tone }: ToastMessage) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.toast}>
        {/* The toast inverts the theme, so the container color is the one that contrasts. */}
        <Icon name={TONE_ICONS[tone]} color={tones[tone].container} />
        <AppText color="surface" style={styles.text}>
          {text}
        </AppText>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  },
  text: { flexShrink: 1 },
}));
