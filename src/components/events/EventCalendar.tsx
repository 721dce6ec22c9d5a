import { addDays, addMonths, endOfMonth, parseISO, startOfMonth } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useEvents } from '../../api/events';
import { MAX_PAGE_SIZE, useRemainingPages } from '../../api/useRemainingPages';
import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { toIsoDate } from '../../utils/dates';
import { Card, ListSkeleton, PagedList, SectionHeader } from '../ui';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';
import EventCard from './EventCard';
import { groupEventsByDay } from './eventDays';

// The month starts up to 26 hours apart on the phone and in an event's time zone.
const TIME_ZONE_MARGIN_DAYS = 2;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

type Props = { onOpenEvent: (eventId: string) => void };

export default function EventCalendar({ onOpenEvent }: Props) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const today = toIsoDate(new Date(), useWorkspace().timezone);
  const [selectedDay, setSelectedDay] = useState(today);
  const monthStart = startOfMonth(parseISO(selectedDay));
  const monthEnd = endOfMonth(monthStart);
  const events = useEvents({
    endsAfter: addDays(monthStart, -TIME_ZONE_MARGIN_DAYS).toISOString(),
    startsBefore: addDays(monthEnd, TIME_ZONE_MARGIN_DAYS).toISOString(),
    limit: MAX_PAGE_SIZE,
  });
  useRemainingPages(events);
  const eventsByDay = groupEventsByDay(events.items, toIsoDate(monthStart), toIsoDate(monthEnd));

  function renderDay({ date }: { date?: DateData }) {
    if (!date) return null;
    return (
      <CalendarDay
        day={date.dateString}
        events={eventsByDay.get(date.dateString) ?? []}
        isSelected={date.dateString === selectedDay}
        isToday={date.dateString === today}
        onPress={() => setSelectedDay(date.dateString)}
      />
    );
  }

  const header = (
    <>
      <Card style={styles.card}>
        <CalendarHeader
          day={selectedDay}
          onAddMonths={(count) => setSelectedDay(toIsoDate(addMonths(monthStart, count)))}
          onSelectToday={() => setSelectedDay(today)}
        />
        <Calendar
          hideExtraDays
          initialDate={toIsoDate(monthStart)}
          customHeader={renderNothing}
          dayComponent={renderDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </Card>
      <SectionHeader title={formatWeekdayDate(selectedDay)} />
    </>
  );

  return (
    <PagedList
      {...events}
      items={eventsByDay.get(selectedDay) ?? []}
      variant="cards"
      header={header}
      skeleton={<ListSkeleton variant="cards" count={1} />}
      errorTitle={t('events.list.error')}
      keyExtractor={(event) => event.id}
      renderItem={(event) => <EventCard event={event} onPress={() => onOpenEvent(event.id)} />}
      empty={{ compact: true, icon: 'calendar-blank-outline', title: t('events.calendar.empty') }}
    />
  );
}

function renderNothing() {
  return null;
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  grid: { paddingStart: 0, paddingEnd: 0 },
});
