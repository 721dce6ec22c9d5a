import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '../../api/events';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, sizes, tones, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';
import { EVENT_TYPE_TONES } from './eventOptions';

const MAX_DOT_COUNT = 3;

type Props = {
  /** An ISO date. */
  day: string;
  events: readonly Event[];
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
};

export default function CalendarDay({ day, events, isSelected, isToday, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate, formatDatePattern } = useFormatters();
  const date = formatDate(day);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        events.length > 0 ? t('events.calendar.day_label', { date, count: events.length }) : date
      }
      onPress={() => onPress()}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant={isSelected || events.length > 0 ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {formatDatePattern(day, 'd')}
      </AppText>
      <View style={styles.dots}>
        {events.slice(0, MAX_DOT_COUNT).map((event) => {
          const color = isSelected ? 'onPrimary' : tones[EVENT_TYPE_TONES[event.type]].foreground;
          return <View key={event.id} style={[styles.dot, { backgroundColor: colors[color] }]} />;
        })}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  dots: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
}));
