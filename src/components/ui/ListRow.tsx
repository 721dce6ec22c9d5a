import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** The maximum line count of the subtitle; 0 is unlimited. */
  subtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
  /** Bold text at the end, such as an amount. */
  value?: string;
  /** Secondary text at the end, such as a date or a current setting. */
  detail?: string;
  /** Non-interactive content at the end, under `value` when both are set. */
  trailing?: ReactNode;
  /** A control at the end. It is outside the row's press area. */
  control?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `value`, `trailing` or `control`. */
  showChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
};

export default function ListRow({
  title,
  subtitle,
  subtitleLines = 2,
  icon,
  tone = 'primary',
  leading,
  value,
  detail,
  trailing,
  control,
  onPress,
  destructive = false,
  showChevron = !!onPress && !destructive && !value && !trailing && !control,
  disabled = false,
  accessibilityLabel,
}: Props) {
  const enabledTitleColor = destructive ? 'danger' : 'text';
  const enabledTone = destructive ? 'danger' : tone;

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={disabled ? 'neutral' : enabledTone} />)}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={disabled ? 'textSecondary' : enabledTitleColor}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary" numberOfLines={subtitleLines || undefined}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value || detail || trailing ? (
        <View style={styles.trailing}>
          {value ? (
            <AppText variant="bodyStrong" align="end">
              {value}
            </AppText>
          ) : null}
          {detail ? (
            <AppText variant="small" color="textSecondary" align="end">
              {detail}
            </AppText>
          ) : null}
          {trailing}
        </View>
      ) : null}
      {showChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  control: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
});
