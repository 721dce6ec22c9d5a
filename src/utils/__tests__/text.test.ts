import { joinDetails } from '../bidi';
import { generateId } from '../ids';
import { getInitials } from '../initials';
import { formatPhone } from '../phones';

test('a Saudi mobile number is grouped inside a left-to-right isolate', () => {
  expect(formatPhone('+966550000123')).toBe('\u2066+966\u00a055\u00a0000\u00a00123\u2069');
});

test('a phone number with no known grouping keeps its digits', () => {
  expect(formatPhone('+4915112345678')).toBe('\u2066+4915112345678\u2069');
});

test('joinDetails isolates each part and skips empty ones', () => {
  expect(joinDetails(['VIP', null, '', 'نجم'])).toBe('\u2068VIP\u2069 · \u2068نجم\u2069');
});

test.each([
  ['Sara Al-Dossari', 'SD'],
  ['"zoë"', 'Z'],
  ['أمل الزهراني', 'أ'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('generateId returns a version 4 UUID', () => {
  expect(generateId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
