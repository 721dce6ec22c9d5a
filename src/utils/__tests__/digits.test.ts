import { parseDecimal, toAsciiDigits } from '../digits';

test.each([
  ['٤٨٢٩١٠', '482910'],
  ['۴۸۲', '482'],
  ['Hall ٣', 'Hall 3'],
])('toAsciiDigits converts %s to %s', (text, expected) => {
  expect(toAsciiDigits(text)).toBe(expected);
});

test.each([
  ['١٢٥٠٫٥٠', '1250.50'],
  ['١٬٢٥٠', '1250'],
  ['1,250.50', '1250.50'],
  ['12,5', '12.5'],
  ['0,125', '0.125'],
  [' .5', '0.5'],
  ['12.', '12'],
])('parseDecimal reads %s as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', 'abc', '-5', '1e3', '1.2.3', '1,25,0'])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
