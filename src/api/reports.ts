import { useServices } from '../services/ServicesContext';
import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type QueryParameters, type Schemas } from './sendRequest';

/** ISO dates; both days are included. */
export type Period = QueryParameters<'/reports/activity'>;
export type ActivityReport = Schemas['ActivityReport'];

export function useActivityReport(period: Period) {
  return useApiQuery('/reports/activity', { query: period });
}

export function useVatReport(period: Period | null) {
  return useApiQuery('/reports/vat', period && { query: period });
}

export function useAgingReport() {
  return useApiQuery('/reports/aging', {});
}

export function useShareReport() {
  const { shareService } = useServices();
  return useApiMutation(async (query: QueryParameters<'/reports/export'>) => {
    // As text, the byte order mark that Excel needs would be lost.
    const content = await sendRequest('get', '/reports/export', {
      query,
      responseType: 'arraybuffer',
    });
    await shareService.shareContent({
      name: `tarhab-${query.report}-${query.from}-${query.to}.csv`,
      mimeType: 'text/csv',
      content: new Uint8Array(content),
    });
  });
}
