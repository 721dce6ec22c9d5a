import { sendRequest } from '../../api/sendRequest';

export function useRecordPrintedBadges(eventId: string) {
  return (guestIds: string[]) =>
    sendRequest('post', '/events/{event_id}/guests/badges', {
      path: { event_id: eventId },
      body: { guestIds },
    });
}

export function usePrintedGuestIds(): Set<string> {
  return new Set();
}
