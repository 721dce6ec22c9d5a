import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, ProgressBar, Row } from '../ui';

type Bar = { key: string; label: string; value: number; valueText: string };

type Props = {
  bars: Bar[];
  /** The value of a full bar. The default is the largest value. */
  max?: number;
  emptyText: string;
  note?: string;
};

/** Labelled horizontal bars with their figures. */
export default function BarList({ bars, max, emptyText, note }: Props) {
  const fullValue = max ?? Math.max(...bars.map((bar) => bar.value));
  const footnote = bars.length === 0 ? emptyText : note;

  return (
    <View style={styles.list}>
      {bars.map(({ key, label, value, valueText }) => (
        <View key={key} style={styles.bar}>
          <Row spread>
            <AppText variant="label" numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="labelStrong">{valueText}</AppText>
          </Row>
          <ProgressBar value={value} max={fullValue} label={label} />
        </View>
      ))}
      {footnote && (
        <AppText variant="small" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  bar: { gap: spacing.xs },
  label: { flexShrink: 1 },
});
