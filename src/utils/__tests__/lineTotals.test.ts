import cases from '../../../server/tests/cases/line_totals.json';
import { calculateTotals } from '../lineTotals';

test.each(cases)('$name', ({ lines, currency, subtotal, vatTotal, total }) => {
  expect(calculateTotals(lines, currency)).toEqual({ subtotal, vatTotal, total });
});
