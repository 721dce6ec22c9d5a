import { i18n, initializeI18n } from '../../locales';
import { createDateFormatters } from '../dateFormatters';
import { toIsoDate, toIsoInstant } from '../dates';

const RIYADH = 'Asia/Riyadh';

const getFormatters = (language: 'ar' | 'en') =>
  createDateFormatters(language, i18n.getFixedT(language));

beforeAll(async () => {
  await initializeI18n('en');
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T22:00:00Z'));
});

test.each([
  ['2027-02-10', RIYADH, '2027-02-10T06:00:00.000Z'],
  ['2027-07-10', 'Europe/London', '2027-07-10T08:00:00.000Z'],
])('09:00 on %s in %s is %s', (isoDate, timeZone, expected) => {
  expect(toIsoInstant(isoDate, '09:00', timeZone)).toBe(expected);
});

test('an instant takes the calendar day of the time zone', () => {
  expect(toIsoDate('2027-03-31T22:30:00Z', RIYADH)).toBe('2027-04-01');
});

test('an ISO date is the same day in a time zone behind UTC', () => {
  expect(getFormatters('en').formatDate('2027-01-25', 'America/Los_Angeles')).toBe('25 Jan 2027');
});

test('Arabic dates are Gregorian with Western digits', () => {
  expect(getFormatters('ar').formatDateTime('2027-03-01T07:12:00Z', RIYADH)).toBe(
    '1 مارس، 10:12\u00a0ص',
  );
});

test('a short date in another year includes the year', () => {
  expect(getFormatters('en').formatShortDate('2026-12-12')).toBe('12 Dec 2026');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', '14 Jan'],
])('after midnight in Riyadh, %s is "%s"', (isoDate, expected) => {
  expect(getFormatters('en').formatRelativeDay(isoDate, RIYADH)).toBe(expected);
});

test.each([
  ['2027-01-22T05:00:00Z', '2027-01-22T14:00:00Z', '22 Jan'],
  ['2027-01-11T05:00:00Z', '2027-01-11T22:00:00Z', '11–12 Jan'],
  ['2027-01-30T05:00:00Z', '2027-02-02T14:00:00Z', '30 Jan – 2 Feb'],
])('the range from %s to %s is %s in Riyadh', (start, end, expected) => {
  expect(getFormatters('en').formatDateRange(start, end, RIYADH)).toBe(expected);
});

test('a time range within one day names the day once', () => {
  const text = getFormatters('en').formatDateTimeRange(
    '2027-01-11T05:00:00Z',
    '2027-01-11T14:00:00Z',
    RIYADH,
  );

  expect(text).toBe('Mon 11 Jan, 8:00\u00a0AM – 5:00\u00a0PM');
});

test.each([
  ['2027-01-11T22:00:30Z', 'Just now'],
  ['2027-01-11T21:59:56Z', '4 s ago'],
  ['2027-01-11T21:55:00Z', '5 min ago'],
  ['2027-01-11T19:00:00Z', '3 h ago'],
  ['2027-01-09T22:00:00Z', '2 days ago'],
])('the relative time of %s is "%s"', (instant, expected) => {
  expect(getFormatters('en').formatRelativeTime(instant)).toBe(expected);
});
