import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useCurrentMember } from '../hooks/useSession';
import { useQueuedList, useQueuedMutation, useQueuedRecord } from '../offline/mutations/hooks';
import { buildRequest } from '../offline/mutations/requests';
import { useQueuedImage } from '../offline/uploads/hooks';
import type { LocalFile } from '../services/LocalFile';
import { useApiList, useApiQuery } from './hooks';
import type { Schemas } from './sendRequest';

export type Expense = Schemas['Expense'];
export type ExpenseFields = Pick<
  Expense,
  | 'category'
  | 'amount'
  | 'vatAmount'
  | 'vendorId'
  | 'expenseDate'
  | 'description'
  | 'supplierInvoiceNumber'
>;

/** An expense, with the related records that its row names while it waits in the queue. */
type ExpenseContext = Pick<Expense, 'id' | 'eventId' | 'eventName' | 'vendor'>;

const SUBMITTED_STATE = {
  status: 'pending_approval',
  canApprove: false,
  approverName: null,
  rejectionReason: null,
} satisfies Partial<Expense>;

export function useEventExpenses(eventId: string) {
  const list = useApiList('/events/{event_id}/expenses', { path: { event_id: eventId } });
  const items = useQueuedList('expense', list.items, (expense) => expense.eventId === eventId);
  return { ...list, items };
}

export function useOwnExpenses() {
  const list = useApiList('/me/expenses', {});
  return { ...list, items: useQueuedList('expense', list.items) };
}

/** Starts from the expense's row in a loaded list, so that it opens at once, and offline. */
export function useExpense(expenseId: string | undefined, mutationId?: string) {
  const queryClient = useQueryClient();
  const findListedExpense = () =>
    queryClient
      .getQueriesData<InfiniteData<Schemas['ExpensePage']>>({
        predicate: ({ queryKey: [url] }) => String(url).endsWith('/expenses'),
      })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
      .find(({ id }) => id === expenseId);
  const query = useApiQuery(
    '/expenses/{expense_id}',
    expenseId ? { path: { expense_id: expenseId } } : null,
    { initialData: findListedExpense, initialDataUpdatedAt: 0 },
  );
  return useQueuedRecord('expense', expenseId, query, mutationId);
}

export function useExpenseCategories(): string[] {
  return useApiQuery('/expense-categories', {}).data?.items ?? [];
}

function buildUpdateRequest(expenseId: string, body: Schemas['ExpensePatch']) {
  return buildRequest('patch', '/expenses/{expense_id}', { path: { expense_id: expenseId }, body });
}

function describeExpense(expenseId: string, title: string) {
  const editRoute = { name: 'ExpenseForm', params: { expenseId } } as const;
  return { recordId: expenseId, title, editRoute };
}

/** The queued writes of expenses. `amendsId` is the refused entry being corrected. */
export function useExpenseMutations(amendsId?: string) {
  const submitMutation = useQueuedMutation();
  const queueImage = useQueuedImage();
  const member = useCurrentMember();

  function createExpense(context: ExpenseContext, fields: ExpenseFields) {
    const preview: Expense = {
      ...context,
      ...fields,
      ...SUBMITTED_STATE,
      receiptId: null,
      receiptUrl: null,
      createdBy: member.id,
      creatorName: member.displayName,
    };
    return submitMutation({
      ...describeExpense(context.id, fields.category),
      resource: 'expense',
      action: 'create',
      request: buildRequest('post', '/events/{event_id}/expenses', {
        path: { event_id: context.eventId },
        body: { id: context.id, ...fields },
      }),
      preview,
      amendsId,
    });
  }

  function updateExpense(expense: Expense, changes: Partial<ExpenseFields>) {
    return submitMutation({
      ...describeExpense(expense.id, changes.category ?? expense.category),
      resource: 'expense',
      action: 'update',
      request: buildUpdateRequest(expense.id, changes),
      preview: { ...changes, ...SUBMITTED_STATE, vendor: expense.vendor },
      amendsId,
    });
  }

  /** A null `file` removes the receipt. */
  function saveReceipt(expenseId: string, category: string, file: LocalFile | null) {
    return queueImage(file, {
      ...describeExpense(expenseId, category),
      purpose: 'receipt',
      buildSaveRequest: (receiptId) => buildUpdateRequest(expenseId, { receiptId }),
    });
  }

  function deleteExpense({ id, category }: Expense) {
    return submitMutation({
      resource: 'expense',
      action: 'delete',
      recordId: id,
      title: category,
      request: buildRequest('delete', '/expenses/{expense_id}', { path: { expense_id: id } }),
    });
  }

  return { createExpense, updateExpense, saveReceipt, deleteExpense };
}
