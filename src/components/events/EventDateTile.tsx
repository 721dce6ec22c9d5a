import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing, tones, useTheme } from '../../theme';
import { AppText } from '../ui';
import { EVENT_TYPE_TONES } from './eventOptions';

type Props = { event: Event };

export default function EventDateTile({ event }: Props) {
  const { colors } = useTheme();
  const { formatMonth, formatDatePattern } = useFormatters();
  const { foreground, container } = tones[EVENT_TYPE_TONES[event.type]];

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[container] }]}>
      <AppText variant="tiny" color={foreground} align="center" style={styles.month}>
        {formatMonth(event.startAt, event.timezone)}
      </AppText>
      <AppText variant="subtitle" color={foreground} align="center">
        {formatDatePattern(event.startAt, 'd', event.timezone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 52, padding: spacing.xs, paddingTop: 6, borderRadius: radius.input },
  month: { textTransform: 'uppercase' },
});
