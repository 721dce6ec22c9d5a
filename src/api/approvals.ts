import { useApiList, useApiMutation } from './hooks';
import { sendRequest, type Schemas } from './sendRequest';

export type Approval = Schemas['Approval'];
export type ApprovalTarget = Pick<Approval, 'kind' | 'id'>;

const REFETCH_INTERVAL_MS = 60_000;

export function useApprovals({ eventId, enabled = true }: { eventId?: string; enabled?: boolean }) {
  return useApiList(
    '/approvals',
    { query: { eventId } },
    { enabled, refetchInterval: REFETCH_INTERVAL_MS },
  );
}

export function useApproveItem() {
  return useApiMutation(({ kind, id }: ApprovalTarget): Promise<unknown> => {
    switch (kind) {
      case 'quotation':
        return sendRequest('post', '/quotations/{quotation_id}/approve', {
          path: { quotation_id: id },
        });
      case 'expense':
        return sendRequest('post', '/expenses/{expense_id}/approve', { path: { expense_id: id } });
      case 'task':
        return sendRequest('post', '/tasks/{task_id}/approve', { path: { task_id: id } });
    }
  });
}

export function useRejectItem() {
  return useApiMutation(
    ({ kind, id, reason }: ApprovalTarget & { reason: string }): Promise<unknown> => {
      const body = { reason };
      switch (kind) {
        case 'quotation':
          return sendRequest('post', '/quotations/{quotation_id}/reject', {
            path: { quotation_id: id },
            body,
          });
        case 'expense':
          return sendRequest('post', '/expenses/{expense_id}/reject', {
            path: { expense_id: id },
            body,
          });
        case 'task':
          return sendRequest('post', '/tasks/{task_id}/reject', { path: { task_id: id }, body });
      }
    },
  );
}
