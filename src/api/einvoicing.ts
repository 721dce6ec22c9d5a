import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../services/ServicesContext';
import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type Schemas } from './sendRequest';

const ONBOARDING_POLL_INTERVAL_MS = 1_000;
const SUBMISSION_POLL_INTERVAL_MS = 2_000;
const DELAYED_SUBMISSION_POLL_INTERVAL_MS = 60_000;

export type EInvoice = Schemas['EInvoice'];
export type EInvoicingSetup = Schemas['EInvoicingSetup'];
export type Onboarding = Schemas['Onboarding'];

/** Invalidates every query when `isWorking` turns false, because the worker has then written. */
function useInvalidationAfter(isWorking: boolean): void {
  const queryClient = useQueryClient();
  const wasWorking = useRef(isWorking);
  useEffect(() => {
    if (wasWorking.current && !isWorking) void queryClient.invalidateQueries();
    wasWorking.current = isWorking;
  }, [isWorking, queryClient]);
}

/** Polls while an onboarding runs, then refetches the workspace, whose status it changes. */
export function useEInvoicingSetup() {
  const setupQuery = useApiQuery('/einvoicing', {});
  const isRunning = setupQuery.data?.onboarding?.failure === null;
  useApiQuery(
    '/einvoicing',
    {},
    { enabled: isRunning, refetchInterval: ONBOARDING_POLL_INTERVAL_MS },
  );
  useInvalidationAfter(isRunning);
  return setupQuery;
}

export function useStartOnboarding() {
  return useApiMutation((otp: string) =>
    sendRequest('post', '/einvoicing/onboarding', { body: { otp } }),
  );
}

export function useResumeOnboarding() {
  return useApiMutation(() => sendRequest('post', '/einvoicing/onboarding/resume'));
}

/** Refetches a pending invoice until ZATCA answers, then the lists that show its status. */
export function useSubmissionPolling(invoiceId: string, einvoice: EInvoice): void {
  const isPending = einvoice.submissionStatus === 'pending';
  useApiQuery(
    '/invoices/{invoice_id}',
    { path: { invoice_id: invoiceId } },
    {
      enabled: isPending,
      refetchInterval: einvoice.delayReason
        ? DELAYED_SUBMISSION_POLL_INTERVAL_MS
        : SUBMISSION_POLL_INTERVAL_MS,
    },
  );
  useInvalidationAfter(isPending);
}

export function useResubmitInvoice(invoiceId: string) {
  return useApiMutation(() =>
    sendRequest('post', '/invoices/{invoice_id}/resubmit', { path: { invoice_id: invoiceId } }),
  );
}

export function useShareInvoiceXml(invoiceId: string) {
  const { shareService } = useServices();
  return useMutation({
    mutationFn: async (fileName: string) => {
      // Bytes, because decoding and encoding could change the signed document.
      const xml = await sendRequest('get', '/invoices/{invoice_id}/xml', {
        path: { invoice_id: invoiceId },
        responseType: 'arraybuffer',
      });
      await shareService.shareContent({
        name: fileName,
        mimeType: 'application/xml',
        content: new Uint8Array(xml),
      });
    },
  });
}
