import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody, type Schemas } from './sendRequest';

export type Guest = Schemas['Guest'];

const EXPORT_TIMEOUT_MS = 120_000;

// Personal data is not saved with the queries: only the guest cache learns of an erasure.
const UNSAVED = { isPersisted: false };

export function useGuest(guestId: string | undefined) {
  return useApiQuery(
    '/guests/{guest_id}',
    guestId ? { path: { guest_id: guestId } } : null,
    UNSAVED,
  );
}

export function useGuestContactIds(eventId: string) {
  return useApiQuery('/events/{event_id}/guests/contacts', { path: { event_id: eventId } });
}

export function useCreateGuest(eventId: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/guests'>) =>
    sendRequest('post', '/events/{event_id}/guests', { path: { event_id: eventId }, body }),
  );
}

export function useUpdateGuest() {
  return useApiMutation(
    ({ id, ...body }: { id: string } & RequestBody<'patch', '/guests/{guest_id}'>) =>
      sendRequest('patch', '/guests/{guest_id}', { path: { guest_id: id }, body }),
  );
}

export function useRecordRsvp(guestId: string) {
  return useApiMutation((body: RequestBody<'put', '/guests/{guest_id}/rsvp'>) =>
    sendRequest('put', '/guests/{guest_id}/rsvp', { path: { guest_id: guestId }, body }),
  );
}

export function useAddContactsAsGuests(eventId: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/guests/contacts'>) =>
    sendRequest('post', '/events/{event_id}/guests/contacts', {
      path: { event_id: eventId },
      body,
    }),
  );
}

export type GuestAction = 'cancel' | 'restore' | 'resend-ticket' | 'erase';

export function useGuestAction(guestId: string) {
  const path = { guest_id: guestId };
  return useApiMutation(async (action: GuestAction) => {
    await (action === 'erase'
      ? sendRequest('delete', '/guests/{guest_id}', { path })
      : sendRequest('post', `/guests/{guest_id}/${action}`, { path }));
  });
}

export function fetchTicketLink(guestId: string) {
  return sendRequest('get', '/guests/{guest_id}/ticket-link', { path: { guest_id: guestId } });
}

/** Bytes, because decoding to text would drop the byte order mark that Excel needs for Arabic. */
export async function fetchGuestExport(eventId: string): Promise<Uint8Array> {
  const content = await sendRequest('get', '/events/{event_id}/guests/export', {
    path: { event_id: eventId },
    responseType: 'arraybuffer',
    timeoutMs: EXPORT_TIMEOUT_MS,
  });
  return new Uint8Array(content);
}
