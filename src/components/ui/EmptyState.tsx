import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import AppText from './AppText';
import Button, { type ButtonAction } from './Button';
import Icon, { type IconName } from './Icon';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  actionVariant?: 'primary' | 'secondary';
  /** A smaller version for a section of a screen. */
  compact?: boolean;
};

export default function EmptyState({
  icon,
  title,
  message,
  action,
  actionVariant = 'primary',
  compact = false,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const scale = compact ? 0.55 : 1;

  return (
    <View style={[styles.container, !compact && styles.fullHeight]}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={116 * scale} height={132 * scale} viewBox="0 0 116 132">
          <Path
            d="M0 132V74C0 38 24 16 58 0C92 16 116 38 116 74V132Z"
            fill={colors.primaryContainer}
          />
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.icon, { paddingTop: 26 * scale }]}>
          <Icon name={icon} size={48 * scale} color="primaryText" />
        </View>
      </View>
      <AppText role="heading" variant={compact ? 'heading' : 'subtitle'} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant={actionVariant} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  fullHeight: { flexGrow: 1, paddingVertical: spacing.xxl },
  illustration: { marginBottom: spacing.md },
  icon: { alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.sm },
});
