import { addDays, subDays } from 'date-fns';

import { toIsoDate, toIsoInstant, toZonedDate } from '../../utils/dates';
import type { DailyCheckIn } from './types';

const DAY_START_HOUR = 4;

/** From 04:00 to 04:00 in the event's time zone, in epoch milliseconds. The end is exclusive. */
export interface CheckInDay {
  startTime: number;
  endTime: number;
}

export function getCheckInDay(time: number, timeZone: string): CheckInDay {
  const zonedTime = toZonedDate(time, timeZone);
  const day = zonedTime.getHours() < DAY_START_HOUR ? subDays(zonedTime, 1) : zonedTime;
  const getStartTime = (date: Date) =>
    Date.parse(toIsoInstant(toIsoDate(date, timeZone), `${DAY_START_HOUR}:00`, timeZone));
  return { startTime: getStartTime(day), endTime: getStartTime(addDays(day, 1)) };
}

/** Tracks which check-ins count now. Time zone arithmetic is slow, so it runs once a day. */
export class TodayTracker {
  private cached: (CheckInDay & { timezone: string }) | null = null;

  /**
   * Returns the ISO time before which a check-in does not count. It is null when all of them count:
   * without `dailyCheckIn`, and after the event's last day.
   */
  getTodayStart(dailyCheckIn: DailyCheckIn | null, now: number): string | null {
    if (!dailyCheckIn) return null;
    const { timezone, endAt } = dailyCheckIn;
    let day = this.cached;
    if (!day || day.timezone !== timezone || now < day.startTime || now >= day.endTime) {
      day = { ...getCheckInDay(now, timezone), timezone };
      this.cached = day;
    }
    return day.startTime > Date.parse(endAt) ? null : new Date(day.startTime).toISOString();
  }
}
