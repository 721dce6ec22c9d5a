import type Big from 'big.js';

import { useFormatters } from '../../hooks/useFormatters';
import { useWorkspace } from '../../hooks/useSession';

/** The money formatters, bound to the workspace's currency. */
export function useWorkspaceMoney() {
  const { currency } = useWorkspace();
  const { formatAmount, formatMoney } = useFormatters();
  return {
    currency,
    formatAmount: (amount: Big.BigSource) => formatAmount(amount, currency),
    formatMoney: (amount: Big.BigSource) => formatMoney(amount, currency),
  };
}
