import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type ColorName } from '../../theme';
import AppText from './AppText';
import Row from './Row';

const MAX_AXIS_LABELS = 6;
const MIN_BAR_HEIGHT = 2;
const AXIS_LABEL_WIDTH = 60;

type BarGroup = {
  label: string;
  /** One value per series. A negative value is drawn as an empty bar. */
  values: readonly number[];
  /** Draws the group in the accent color, as for the current interval. */
  highlighted?: boolean;
};

type Props = {
  groups: readonly BarGroup[];
  /** The series' names, read by screen readers, and shown as a legend when there are several. */
  series: readonly string[];
  formatValue: (value: number) => string;
  height?: number;
};

function getSeriesColor(seriesIndex: number): ColorName {
  return seriesIndex === 0 ? 'primary' : 'chartAccent';
}

/** A bar chart of one or two series. It is laid out with flexbox, so it mirrors in Arabic. */
export default function BarChart({ groups, series, formatValue, height = 120 }: Props) {
  const { colors } = useTheme();
  const maxValue = Math.max(0, ...groups.flatMap((group) => group.values)) || 1;
  const labelInterval = Math.ceil(groups.length / MAX_AXIS_LABELS);
  const isGrouped = series.length > 1;
  const groupGap = isGrouped && labelInterval === 1 ? spacing.lg : spacing.xs;

  function describeGroup({ label, values }: BarGroup): string {
    const descriptions = values.map((value, index) => `${series[index]} ${formatValue(value)}`);
    return `${label}: ${descriptions.join(', ')}`;
  }

  return (
    <View style={styles.chart}>
      {isGrouped && (
        <Row aria-hidden gap="md" style={styles.legend}>
          {series.map((name, index) => (
            <Row key={name} gap="xs">
              <View style={[styles.swatch, { backgroundColor: colors[getSeriesColor(index)] }]} />
              <AppText variant="small" color="textSecondary">
                {name}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
      <View style={[styles.groups, { gap: groupGap }]}>
        {groups.map((group, groupIndex) => (
          <View
            key={groupIndex}
            accessible
            role="img"
            aria-label={describeGroup(group)}
            style={styles.group}
          >
            <View style={[styles.bars, { height }]}>
              {group.values.map((value, seriesIndex) => (
                <View
                  key={seriesIndex}
                  style={[
                    styles.bar,
                    {
                      height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height),
                      backgroundColor:
                        colors[group.highlighted ? 'chartAccent' : getSeriesColor(seriesIndex)],
                    },
                  ]}
                />
              ))}
            </View>
            {groupIndex % labelInterval === 0 && (
              <View style={styles.axisLabel}>
                <AppText
                  variant="tiny"
                  color="textSecondary"
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {group.label}
                </AppText>
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 8, height: 8, borderRadius: 2 },
  groups: { flexDirection: 'row' },
  group: { flex: 1, minWidth: 0, gap: spacing.xs + 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 3 },
  bar: { flex: 1, maxWidth: 40, borderTopStartRadius: 5, borderTopEndRadius: 5 },
  axisLabel: { width: AXIS_LABEL_WIDTH, alignSelf: 'center' },
});
