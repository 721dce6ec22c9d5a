import { useApiQuery } from './hooks';
import type { Schemas } from './sendRequest';

export type EventFinance = Schemas['EventFinance'];

export function useEventFinance(eventId: string) {
  return useApiQuery('/events/{event_id}/finance', { path: { event_id: eventId } });
}
