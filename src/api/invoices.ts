import { useStoreDocument } from './documents';
import { useApiList, useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type QueryParameters, type Schemas } from './sendRequest';

export type Invoice = Schemas['Invoice'];
export type InvoiceSummary = Schemas['InvoiceSummary'];
export type InvoiceFilter = NonNullable<QueryParameters<'/invoices'>['filter']>;
export type Payment = Schemas['Payment'];
export type Receivables = Schemas['Receivables'];

export function useInvoices(query: QueryParameters<'/invoices'>) {
  return useApiList('/invoices', { query }, { keepsPreviousData: true });
}

export function useReceivables() {
  return useApiQuery('/invoices/receivables', {});
}

export function useInvoice(invoiceId: string) {
  return useApiQuery('/invoices/{invoice_id}', { path: { invoice_id: invoiceId } });
}

export function usePayments(eventId: string) {
  return useApiList('/payments', { query: { eventId } });
}

export function useIssueInvoice() {
  const storeInvoice = useStoreDocument('/invoices');
  return useApiMutation((body: Schemas['InvoiceCreate']) =>
    sendRequest('post', '/invoices', { body }).then(storeInvoice),
  );
}

export function previewCreditNote(invoiceId: string, body: Schemas['CreditNoteCreate']) {
  return sendRequest('post', '/invoices/{invoice_id}/credit-notes/preview', {
    path: { invoice_id: invoiceId },
    body,
  });
}

export function useIssueCreditNote(invoiceId: string) {
  const storeCreditNote = useStoreDocument('/invoices');
  return useApiMutation((body: Schemas['CreditNoteCreate']) =>
    sendRequest('post', '/invoices/{invoice_id}/credit-notes', {
      path: { invoice_id: invoiceId },
      body,
    }).then(storeCreditNote),
  );
}

export function useRecordPayment(invoiceId: string) {
  return useApiMutation((body: Schemas['PaymentCreate']) =>
    sendRequest('post', '/invoices/{invoice_id}/payments', {
      path: { invoice_id: invoiceId },
      body,
    }),
  );
}

export function useRecordRefund(invoiceId: string) {
  return useApiMutation((body: Schemas['RefundCreate']) =>
    sendRequest('post', '/invoices/{invoice_id}/refunds', {
      path: { invoice_id: invoiceId },
      body,
    }),
  );
}

export function useReversePayment() {
  return useApiMutation(({ paymentId, reason }: { paymentId: string; reason: string }) =>
    sendRequest('post', '/payments/{payment_id}/reverse', {
      path: { payment_id: paymentId },
      body: { reason },
    }),
  );
}

export function fetchInvoiceDocument(invoiceId: string) {
  return sendRequest('get', '/invoices/{invoice_id}/document', { path: { invoice_id: invoiceId } });
}
