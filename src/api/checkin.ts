import type { CheckInApi, ScannerDevice } from '../offline/checkin/types';
import type { StorageScope } from '../stores/storageScope';
import { generateId } from '../utils/ids';
import { useApiList, useApiQuery } from './hooks';
import { sendRequest, type Schemas } from './sendRequest';

const LIVE_POLL_INTERVAL_MS = 10_000;
const HISTORY_LIMIT = 200;

export type LiveFigures = Schemas['LiveFigures'];
export type Scan = Schemas['Scan'];

/**
 * Sync repeats on its own schedule, so a request is not retried. The key stops a background write
 * from replacing the HTTP client's record of the user's last unconfirmed write.
 */
function getBackgroundOptions(scope: StorageScope) {
  return { scope, retryCount: 0, idempotencyKey: generateId() };
}

export function createCheckInApi(scope: StorageScope): CheckInApi {
  return {
    uploadScans: (scans, signal) =>
      sendRequest('post', '/scans/sync', {
        body: { scans },
        signal,
        ...getBackgroundOptions(scope),
      }),
    fetchChanges: (eventId, cursor, signal) =>
      sendRequest('get', '/events/{event_id}/guests/changes', {
        path: { event_id: eventId },
        query: { cursor },
        signal,
        scope,
        retryCount: 0,
      }),
    lookUpTicket: (eventId, qrToken) =>
      sendRequest('post', '/events/{event_id}/ticket-lookup', {
        path: { event_id: eventId },
        body: { qrToken },
        ...getBackgroundOptions(scope),
      }),
  };
}

export function reportScanner(scope: StorageScope, eventId: string, device: ScannerDevice) {
  return sendRequest('post', '/events/{event_id}/scanners', {
    path: { event_id: eventId },
    body: device,
    ...getBackgroundOptions(scope),
  });
}

export function useLiveFigures(eventId: string, isPolling: boolean) {
  return useApiQuery(
    '/events/{event_id}/live',
    { path: { event_id: eventId } },
    { refetchInterval: isPolling && LIVE_POLL_INTERVAL_MS },
  );
}

export function useGuestScans(guestId: string) {
  return useApiList('/guests/{guest_id}/scans', {
    path: { guest_id: guestId },
    query: { limit: HISTORY_LIMIT },
  });
}
