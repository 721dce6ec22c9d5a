import Big from 'big.js';

import type { ColorName } from '../../theme';

export function getProfitColor(profit: string): ColorName {
  if (Big(profit).eq(0)) return 'text';
  return Big(profit).gt(0) ? 'success' : 'danger';
}
