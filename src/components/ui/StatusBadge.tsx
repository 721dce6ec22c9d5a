import { StyleSheet, View } from 'react-native';

import { radius, tones, useTheme, type Tone } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

type Props = {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
};

export default function StatusBadge({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];

  // The outer row stops the pill from stretching in a column.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[container] }]}>
        {icon ? (
          <Icon name={icon} size={14} color={foreground} />
        ) : (
          <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />
        )}
        <AppText variant="label" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.input,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1, fontSize: 12 },
});
