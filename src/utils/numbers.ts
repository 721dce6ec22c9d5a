import Big from 'big.js';

import { isolateLtr } from './bidi';

/**
 * Formats `value` with thousands separators and Western digits. With `decimalPlaces` it rounds
 * half up and pads. A negative result is a left-to-right isolate, so its sign stays in front.
 */
export function formatNumber(value: Big.BigSource, decimalPlaces?: number): string {
  const rounded =
    decimalPlaces === undefined ? Big(value) : Big(value).round(decimalPlaces, Big.roundHalfUp);
  const [integerPart = '', fractionPart] = rounded.abs().toFixed(decimalPlaces).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const magnitude = fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
  return rounded.lt(0) ? isolateLtr(`−${magnitude}`) : magnitude;
}

/** Formats a fraction as a percentage without trailing zeros: `0.15` gives `15%`. */
export function formatPercent(fraction: Big.BigSource, maxDecimalPlaces = 0): string {
  return `${formatNumber(Big(fraction).times(100).round(maxDecimalPlaces, Big.roundHalfUp))}%`;
}
