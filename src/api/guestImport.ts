import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { FileStorage } from '../services/FileStorage';
import type { LocalFile } from '../services/LocalFile';
import { useServices } from '../services/ServicesContext';
import { useApiMutation } from './hooks';
import { sendRequest, type Schemas } from './sendRequest';

export type ImportReport = Schemas['ImportReport'];
export type ImportRow = Schemas['ImportRow'];

export interface ImportOptions {
  /** Each column's target, in order. Without it the server goes by the header. */
  columns?: string[];
  hasHeader?: boolean;
  sheet?: string;
  ticketTypeId?: string;
  sendTickets?: boolean;
}

// Uploading 20 MB on a mobile network alone takes longer than the default timeout.
const UPLOAD_TIMEOUT_MS = 180_000;

async function uploadGuestList(
  fileStorage: FileStorage,
  eventId: string,
  file: LocalFile,
  options: ImportOptions,
  { dryRun, signal }: { dryRun: boolean; signal?: AbortSignal },
): Promise<ImportReport> {
  const body = new FormData();
  for (const [name, values] of Object.entries(options)) {
    [values ?? []].flat().forEach((value) => body.append(name, String(value)));
  }
  body.append('file', await fileStorage.createUploadPart(file));
  return sendRequest('post', '/events/{event_id}/guests/import', {
    path: { event_id: eventId },
    query: { dryRun },
    body,
    signal,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    retryCount: 0,
  });
}

export function useImportPreview(eventId: string, file: LocalFile, options: ImportOptions) {
  const { fileStorage } = useServices();
  return useQuery({
    queryKey: ['import-preview', eventId, file.uri, options],
    queryFn: ({ signal }) =>
      uploadGuestList(fileStorage, eventId, file, options, { dryRun: true, signal }),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file, so neither a write nor a return to the app repeats it.
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    meta: { isPersisted: false },
  });
}

export function useImportGuests(eventId: string, file: LocalFile) {
  const { fileStorage } = useServices();
  return useApiMutation((options: ImportOptions) =>
    uploadGuestList(fileStorage, eventId, file, options, { dryRun: false }),
  );
}
