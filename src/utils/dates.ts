import { TZDate } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

/** A Date, epoch milliseconds, an ISO 8601 instant, or an ISO date such as `2027-01-11`. */
export type DateInput = Date | number | string;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/**
 * Returns a Date whose fields read in `timeZone`, by default the device's.
 * An ISO date is a calendar day, so it is the same day in every time zone.
 */
export function toZonedDate(value: DateInput, timeZone?: string): Date {
  const date = typeof value === 'string' ? parseISO(value) : new Date(value);
  if (!timeZone) return date;
  if (typeof value === 'string' && ISO_DATE_PATTERN.test(value)) {
    return new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), timeZone);
  }
  return new TZDate(date.getTime(), timeZone);
}

/** Returns the calendar day of `value` in `timeZone`, as `2027-01-11`. */
export function toIsoDate(value: DateInput, timeZone?: string): string {
  return format(toZonedDate(value, timeZone), 'yyyy-MM-dd');
}

/** Returns the wall-clock time of `value` in `timeZone`, as `09:00`. */
export function toIsoTime(value: DateInput, timeZone?: string): string {
  return format(toZonedDate(value, timeZone), 'HH:mm');
}

/** Returns the UTC instant at which clocks in `timeZone` show `isoTime` on `isoDate`. */
export function toIsoInstant(isoDate: string, isoTime: string, timeZone: string): string {
  const [hours = 0, minutes = 0] = isoTime.split(':').map(Number);
  const day = parseISO(isoDate);
  const date = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hours,
    minutes,
    timeZone,
  );
  return new Date(date.getTime()).toISOString();
}
