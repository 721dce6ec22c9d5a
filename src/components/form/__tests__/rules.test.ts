import type { z } from 'zod';

import { initializeI18n } from '../../../locales';
import {
  optionalEmail,
  optionalPhone,
  optionalVatNumber,
  requiredAmount,
  requiredInteger,
  requiredText,
} from '../rules';

function getErrorMessage(rule: z.ZodType, text: string): string | undefined {
  return rule.safeParse(text).error?.issues[0]?.message;
}

beforeEach(() => initializeI18n('en'));

test('required text rejects whitespace', () => {
  expect(getErrorMessage(requiredText(), '  ')).toBe('This field is required');
});

test('a message uses the language at validation time', async () => {
  const rule = requiredText();

  await initializeI18n('ar');

  expect(getErrorMessage(rule, '')).toBe('هذا الحقل مطلوب');
});

test('an optional rule outputs null for blank text', () => {
  expect(optionalEmail().parse(' ')).toBeNull();
});

test('an optional rule validates text that is present', () => {
  expect(getErrorMessage(optionalEmail(), 'noura@')).toBe('Enter an email like name@company.com');
});

test('an amount accepts Arabic-Indic digits and the Arabic decimal separator', () => {
  expect(requiredAmount('SAR').parse('١٢٥٠٫٥٠')).toBe('1250.50');
});

test.each([
  ['', 'This field is required'],
  ['abc', 'Enter a valid number'],
  ['0', 'Must be more than zero'],
  ['1.005', 'Too many decimal places. The limit is 2'],
  ['1000000000', 'Must be at most 999,999,999'],
])('the amount "%s" is rejected with "%s"', (text, expected) => {
  expect(getErrorMessage(requiredAmount('SAR'), text)).toBe(expected);
});

test('an integer rule outputs a number', () => {
  expect(requiredInteger().parse('٢٠٠')).toBe(200);
});

test('an integer rule rejects a fraction', () => {
  expect(getErrorMessage(requiredInteger(), '2.5')).toBe('Enter a whole number');
});

test('a phone number loses its separators and direction marks', () => {
  expect(optionalPhone().parse('\u202a٠٥٥ 000-0123\u202c')).toBe('0550000123');
});

test.each([
  ['SA', '310000000000003', true],
  ['SA', '310000000000001', false],
  ['GB', 'GB123456789', true],
])('in %s the validity of VAT number %s is %s', (country, text, expected) => {
  expect(optionalVatNumber(country).safeParse(text).success).toBe(expected);
});
