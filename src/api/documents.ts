import { useQueryClient } from '@tanstack/react-query';

import { useApiQuery } from './hooks';
import type { Schemas } from './sendRequest';

export type Line = Schemas['Line'];
export type LineInput = Required<Schemas['LineInput']>;
export type Totals = Schemas['Totals'];

export function useLineSuggestions() {
  return useApiQuery('/line-suggestions', {});
}

export function useVatExemptions() {
  return useApiQuery('/vat-exemptions', {});
}

/** Returns a function that caches a write's response, so that no screen shows the old status. */
export function useStoreDocument(collectionUrl: '/quotations' | '/invoices') {
  const queryClient = useQueryClient();
  return <Document extends { id: string }>(document: Document): Document => {
    queryClient.setQueryData([`${collectionUrl}/${document.id}`, 'record', {}], document);
    return document;
  };
}
