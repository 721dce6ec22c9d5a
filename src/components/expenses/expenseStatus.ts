import type { Expense } from '../../api/expenses';

export const EXPENSE_STATUS_TONES = {
  pending_approval: 'warning',
  approved: 'success',
  rejected: 'danger',
} as const satisfies Record<Expense['status'], string>;
