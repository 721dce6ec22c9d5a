import Big from 'big.js';
import type { TFunction } from 'i18next';

import { formatNumber } from './numbers';

// The exceptions to two decimals, from the CLDR data that the server rounds with.
const ZERO_DECIMAL_CURRENCIES = new Set(
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG
  RWF SOS SYP UGX VND VUV XAF XOF XPF YER`.split(/\s+/),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD JOD KWD LYD OMR TND'.split(' '));

/** Returns the number of decimal places in the minor unit of `currency`. */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function roundMoney(amount: Big.BigSource, currency: string): Big {
  return Big(amount).round(getCurrencyDecimals(currency), Big.roundHalfUp);
}

type AmountOptions = {
  /** Omits the decimals of a whole amount, as on a list card. It never rounds them away. */
  compact?: boolean;
};

export function createMoneyFormatters(t: TFunction) {
  const currencyLabels: Record<string, string> = t('common.currencies', { returnObjects: true });

  function getCurrencyLabel(currency: string): string {
    return currencyLabels[currency] ?? currency;
  }

  /** `57,500.00` */
  function formatAmount(amount: Big.BigSource, currency: string, options?: AmountOptions): string {
    const omitsDecimals = options?.compact && roundMoney(amount, currency).mod(1).eq(0);
    return formatNumber(amount, omitsDecimals ? 0 : getCurrencyDecimals(currency));
  }

  /** `SAR 57,500.00` or `57,500.00 ر.س` */
  function formatMoney(amount: Big.BigSource, currency: string, options?: AmountOptions): string {
    return t('common.money', {
      amount: formatAmount(amount, currency, options),
      currency: getCurrencyLabel(currency),
    });
  }

  return { getCurrencyLabel, formatAmount, formatMoney };
}
