import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { AppText, Button, IconButton, Row } from '../ui';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

type Props = {
  /** Any ISO date of the displayed month. */
  day: string;
  onAddMonths: (monthCount: number) => void;
  onSelectToday: () => void;
};

export default function CalendarHeader({ day, onAddMonths, onSelectToday }: Props) {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();

  return (
    <View>
      <Row gap="xs">
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.month}>
          {formatDatePattern(day, 'MMMM yyyy')}
        </AppText>
        <Button compact variant="text" label={t('common.dates.today')} onPress={onSelectToday} />
        <IconButton
          icon="chevron-left"
          label={t('events.calendar.previous_month')}
          onPress={() => onAddMonths(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('events.calendar.next_month')}
          onPress={() => onAddMonths(1)}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="tiny"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            style={styles.weekday}
          >
            {t(`events.calendar.weekday.${weekday}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, paddingStart: spacing.md },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1 },
});
