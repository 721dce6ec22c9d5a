import { i18n, initializeI18n } from '../../locales';
import { isolateLtr } from '../bidi';
import { createMoneyFormatters } from '../money';
import { formatPercent } from '../numbers';

const getFormatters = (language: string) => createMoneyFormatters(i18n.getFixedT(language));

beforeAll(() => initializeI18n('en'));

test.each([
  ['57500', 'SAR', '57,500.00'],
  ['1.005', 'SAR', '1.01'],
  ['-0.001', 'SAR', '0.00'],
  ['12.5', 'KWD', '12.500'],
  ['1200', 'JPY', '1,200'],
  ['9007199254740993.10', 'SAR', '9,007,199,254,740,993.10'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(getFormatters('en').formatAmount(amount, currency)).toBe(expected);
});

test.each([
  ['61900.00', '61,900'],
  ['61900.50', '61,900.50'],
])('the compact form of %s is %s', (amount, expected) => {
  expect(getFormatters('en').formatAmount(amount, 'SAR', { compact: true })).toBe(expected);
});

test('English puts the currency code first', () => {
  expect(getFormatters('en').formatMoney('1250', 'SAR')).toBe('SAR\u00a01,250.00');
});

test('Arabic keeps the sign with its number, before the currency label', () => {
  expect(getFormatters('ar').formatMoney('-1250', 'SAR')).toBe(
    `${isolateLtr('−1,250.00')}\u00a0ر.س`,
  );
});

test('a currency without a translated label shows its code', () => {
  expect(getFormatters('ar').getCurrencyLabel('CHF')).toBe('CHF');
});

test('a fraction is formatted as a percentage', () => {
  expect(formatPercent('0.075', 2)).toBe('7.5%');
});
