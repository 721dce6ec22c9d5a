import { getPresetPeriod } from '../periods';

it.each([
  ['last_6_months', '2026-10-01', '2027-03-31'],
  ['this_year', '2027-01-01', '2027-03-31'],
  ['last_month', '2027-02-01', '2027-02-28'],
  ['last_quarter', '2026-10-01', '2026-12-31'],
] as const)('on 31 March 2027, %s is from %s to %s', (preset, from, to) => {
  expect(getPresetPeriod(preset, '2027-03-31')).toEqual({ from, to });
});
