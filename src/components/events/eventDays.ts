import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import type { Event } from '../../api/events';
import { getCheckInDay } from '../../offline/checkin/checkInDays';
import { toIsoDate } from '../../utils/dates';

type Schedule = Pick<Event, 'startAt' | 'endAt' | 'timezone'>;

/** The first and last ISO dates of the event in its time zone. Midnight ends the day before. */
function getEventDayRange({ startAt, endAt, timezone }: Schedule) {
  return {
    firstDay: toIsoDate(startAt, timezone),
    lastDay: toIsoDate(parseISO(endAt).getTime() - 1, timezone),
  };
}

/** Groups `events` under each of their ISO dates from `firstDay` to `lastDay`. */
export function groupEventsByDay<Item extends Schedule>(
  events: readonly Item[],
  firstDay: string,
  lastDay: string,
): Map<string, Item[]> {
  const eventsByDay = new Map<string, Item[]>();
  for (const event of events) {
    const range = getEventDayRange(event);
    let day = range.firstDay > firstDay ? range.firstDay : firstDay;
    while (day <= range.lastDay && day <= lastDay) {
      eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
      day = toIsoDate(addDays(parseISO(day), 1));
    }
  }
  return eventsByDay;
}

/** `dayNumber` is 1 on the first day, 0 on the day before, and above `dayCount` afterwards. */
export function getEventDayPosition(event: Schedule, now: number) {
  const { firstDay, lastDay } = getEventDayRange(event);
  const getDayNumber = (day: string) =>
    differenceInCalendarDays(parseISO(day), parseISO(firstDay)) + 1;
  return {
    dayNumber: getDayNumber(toIsoDate(now, event.timezone)),
    dayCount: getDayNumber(lastDay),
  };
}

/** A check-in day starts at 04:00, so an evening event that ends after midnight has one. */
export function hasSeveralCheckInDays({ startAt, endAt, timezone }: Schedule): boolean {
  if (!startAt || !endAt) return false;
  return getCheckInDay(Date.parse(startAt), timezone).endTime < Date.parse(endAt);
}
