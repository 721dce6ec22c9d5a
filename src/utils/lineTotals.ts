import Big from 'big.js';

import { getCurrencyDecimals, roundMoney } from './money';

const MAX_VAT_DECIMALS = 2;

/** Decimal strings. `vatRate` is a fraction, such as `0.15`. */
type Line = { qty: string; unitPrice: string; vatRate: string };
type Totals = { subtotal: string; vatTotal: string; total: string };

/**
 * Rounds each line's amount half up, then its VAT, and sums the lines.
 * `server/tarhab/core/money.py` is the server's copy, tested with the same cases.
 */
export function calculateTotals(lines: readonly Line[], currency: string): Totals {
  const decimals = getCurrencyDecimals(currency);
  const vatDecimals = Math.min(decimals, MAX_VAT_DECIMALS);
  let subtotal = Big(0);
  let vatTotal = Big(0);

  for (const { qty, unitPrice, vatRate } of lines) {
    const netAmount = roundMoney(Big(qty).times(unitPrice), currency);
    subtotal = subtotal.plus(netAmount);
    vatTotal = vatTotal.plus(netAmount.times(vatRate).round(vatDecimals, Big.roundHalfUp));
  }
  return {
    subtotal: subtotal.toFixed(decimals),
    vatTotal: vatTotal.toFixed(decimals),
    total: subtotal.plus(vatTotal).toFixed(decimals),
  };
}
