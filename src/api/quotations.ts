import { useStoreDocument } from './documents';
import { useApiList, useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type QueryParameters, type Schemas } from './sendRequest';

export type Quotation = Schemas['Quotation'];
export type QuotationSummary = Schemas['QuotationSummary'];
export type QuotationStatus = Quotation['status'];
export type QuotationAction = 'submit' | 'withdraw' | 'send' | 'accept' | 'duplicate';

export function useQuotations(query: QueryParameters<'/quotations'>) {
  return useApiList('/quotations', { query }, { keepsPreviousData: true });
}

export function useQuotation(quotationId: string | undefined, refetchInterval?: number) {
  return useApiQuery(
    '/quotations/{quotation_id}',
    quotationId ? { path: { quotation_id: quotationId } } : null,
    { refetchInterval },
  );
}

function useQuotationMutation<Variables>(sendWrite: (variables: Variables) => Promise<Quotation>) {
  const storeQuotation = useStoreDocument('/quotations');
  return useApiMutation((variables: Variables) => sendWrite(variables).then(storeQuotation));
}

/** Changes the quotation `quotationId`, or creates one without it. */
export function useSaveQuotation(quotationId: string | undefined) {
  return useQuotationMutation((body: Schemas['QuotationCreate']) =>
    quotationId
      ? sendRequest('patch', '/quotations/{quotation_id}', {
          path: { quotation_id: quotationId },
          body,
        })
      : sendRequest('post', '/quotations', { body }),
  );
}

export function useQuotationAction(quotationId: string) {
  return useQuotationMutation((action: QuotationAction) =>
    sendRequest('post', `/quotations/{quotation_id}/${action}`, {
      path: { quotation_id: quotationId },
    }),
  );
}

export function useDeclineQuotation(quotationId: string) {
  return useQuotationMutation((reason: string) =>
    sendRequest('post', '/quotations/{quotation_id}/decline', {
      path: { quotation_id: quotationId },
      body: { reason },
    }),
  );
}

export function useConvertQuotation(quotationId: string) {
  const storeInvoice = useStoreDocument('/invoices');
  return useApiMutation(() =>
    sendRequest('post', '/quotations/{quotation_id}/convert', {
      path: { quotation_id: quotationId },
    }).then(storeInvoice),
  );
}

export function fetchQuotationDocument(quotationId: string) {
  return sendRequest('get', '/quotations/{quotation_id}/document', {
    path: { quotation_id: quotationId },
  });
}
