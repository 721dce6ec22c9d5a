import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, tones, useTheme, type Tone } from '../../theme';
import AppText from './AppText';
import type { ButtonAction } from './Button';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Touchable from './Touchable';
import { useIosAnnouncement } from './useIosAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Omit<ButtonAction, 'icon'>;
  /** An edge-to-edge strip, as under a header. */
  fullWidth?: boolean;
};

export default function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  fullWidth = false,
}: Props) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  useIosAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[fullWidth ? styles.strip : styles.box, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="label" color={foreground}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="labelStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg },
  box: { paddingHorizontal: spacing.md, paddingVertical: 2, borderRadius: radius.input },
  texts: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
