import {
  differenceInCalendarDays,
  differenceInSeconds,
  format,
  isSameDay,
  isSameMonth,
  isSameYear,
} from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import type { TFunction } from 'i18next';

import { toZonedDate, type DateInput } from './dates';

const LANGUAGE_FORMATS = {
  en: { locale: enUS, month: 'MMM', weekday: 'EEE' },
  ar: { locale: ar, month: 'MMMM', weekday: 'EEEE' },
};

const JUST_NOW_SECONDS = 3;
const MAX_RELATIVE_DAYS = 7;

/** Gregorian dates with Western digits. An omitted `timeZone` is the device's. */
export function createDateFormatters(language: keyof typeof LANGUAGE_FORMATS, t: TFunction) {
  const { locale, month, weekday } = LANGUAGE_FORMATS[language];

  /** Formats with a date-fns `pattern` in the current language. */
  function formatDatePattern(value: DateInput, pattern: string, timeZone?: string): string {
    return format(toZonedDate(value, timeZone), pattern, { locale });
  }

  /** `25 Jan 2027` */
  function formatDate(value: DateInput, timeZone?: string): string {
    return formatDatePattern(value, `d ${month} yyyy`, timeZone);
  }

  /** `25 Jan`, with the year when it is not the current one */
  function formatShortDate(value: DateInput, timeZone?: string): string {
    const isCurrentYear = isSameYear(toZonedDate(value, timeZone), Date.now());
    return isCurrentYear
      ? formatDatePattern(value, `d ${month}`, timeZone)
      : formatDate(value, timeZone);
  }

  /** `Mon 25 Jan` */
  function formatWeekdayDate(value: DateInput, timeZone?: string): string {
    return `${formatDatePattern(value, weekday, timeZone)} ${formatShortDate(value, timeZone)}`;
  }

  /** `Jan` */
  function formatMonth(value: DateInput, timeZone?: string): string {
    return formatDatePattern(value, month, timeZone);
  }

  /** `9:21 AM` */
  function formatTime(value: DateInput, timeZone?: string): string {
    return formatDatePattern(value, 'h:mm\u00a0a', timeZone);
  }

  /** `Today`, `Tomorrow`, `Yesterday` or `25 Jan` */
  function formatRelativeDay(value: DateInput, timeZone?: string): string {
    const dayOffset = differenceInCalendarDays(toZonedDate(value, timeZone), Date.now());
    if (dayOffset === 0) return t('common.dates.today');
    if (dayOffset === 1) return t('common.dates.tomorrow');
    if (dayOffset === -1) return t('common.dates.yesterday');
    return formatShortDate(value, timeZone);
  }

  function appendTime(dateText: string, value: DateInput, timeZone?: string): string {
    return t('common.dates.pair', { first: dateText, second: formatTime(value, timeZone) });
  }

  /** `Today, 11:00 AM` or `25 Jan, 11:00 AM` */
  function formatDateTime(value: DateInput, timeZone?: string): string {
    return appendTime(formatRelativeDay(value, timeZone), value, timeZone);
  }

  /** `22 Jan`, `11–12 Jan` or `30 Jan – 2 Feb` */
  function formatDateRange(start: DateInput, end: DateInput, timeZone?: string): string {
    const startDate = toZonedDate(start, timeZone);
    const endDate = toZonedDate(end, timeZone);
    const endText = formatShortDate(end, timeZone);
    if (isSameDay(startDate, endDate)) return endText;
    if (isSameMonth(startDate, endDate)) return `${startDate.getDate()}–${endText}`;
    return `${formatShortDate(start, timeZone)} – ${endText}`;
  }

  /** `Mon 11 Jan, 8:00 AM – 5:00 PM`, with the second date when it differs */
  function formatDateTimeRange(start: DateInput, end: DateInput, timeZone?: string): string {
    const formatEndpoint = (value: DateInput) =>
      appendTime(formatWeekdayDate(value, timeZone), value, timeZone);
    const isOneDay = isSameDay(toZonedDate(start, timeZone), toZonedDate(end, timeZone));
    return `${formatEndpoint(start)} – ${isOneDay ? formatTime(end, timeZone) : formatEndpoint(end)}`;
  }

  /** `Just now`, `5 min ago`, `2 days ago`, and the date after a week */
  function formatRelativeTime(value: DateInput, now: DateInput = Date.now()): string {
    const seconds = differenceInSeconds(toZonedDate(now), toZonedDate(value));
    const minutes = Math.floor(seconds / 60);
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    if (seconds < JUST_NOW_SECONDS) return t('common.dates.just_now');
    if (minutes < 1) return t('common.dates.seconds_ago', { count: seconds });
    if (hours < 1) return t('common.dates.minutes_ago', { count: minutes });
    if (days < 1) return t('common.dates.hours_ago', { count: hours });
    if (days < MAX_RELATIVE_DAYS) return t('common.dates.days_ago', { count: days });
    return formatShortDate(value);
  }

  return {
    formatDatePattern,
    formatDate,
    formatShortDate,
    formatWeekdayDate,
    formatMonth,
    formatTime,
    formatRelativeDay,
    formatDateTime,
    formatDateRange,
    formatDateTimeRange,
    formatRelativeTime,
  };
}
