import { z } from 'zod';

import type { Expense } from '../../api/expenses';
import type { LocalFile } from '../../services/LocalFile';
import { allowBlank, optionalText, requiredAmount, requiredText } from '../form';

export function createExpenseSchema(currency: string) {
  return z.object({
    eventId: requiredText(),
    amount: requiredAmount(currency),
    vatAmount: allowBlank(requiredAmount(currency, { allowZero: true })).transform(
      (amount) => amount ?? '0',
    ),
    category: requiredText(60),
    vendorId: optionalText(),
    expenseDate: requiredText(),
    supplierInvoiceNumber: optionalText(60),
    description: optionalText(500),
    receipt: z.custom<LocalFile | 'unchanged' | 'removed'>(),
  });
}

type ExpenseSchema = ReturnType<typeof createExpenseSchema>;
export type ExpenseFormValues = z.input<ExpenseSchema>;
export type ExpenseFormOutput = z.output<ExpenseSchema>;

export function toExpenseFormValues(
  defaults: { eventId: string; expenseDate: string },
  formatAmount: (amount: string) => string,
  expense?: Expense,
): ExpenseFormValues {
  return {
    eventId: expense?.eventId ?? defaults.eventId,
    amount: expense ? formatAmount(expense.amount) : '',
    vatAmount: expense ? formatAmount(expense.vatAmount) : '',
    category: expense?.category ?? '',
    vendorId: expense?.vendorId ?? '',
    expenseDate: expense?.expenseDate ?? defaults.expenseDate,
    supplierInvoiceNumber: expense?.supplierInvoiceNumber ?? '',
    description: expense?.description ?? '',
    receipt: 'unchanged',
  };
}
