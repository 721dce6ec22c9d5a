import { useApiQuery, useCachedListItem } from './hooks';
import type { Schemas } from './sendRequest';

export type Event = Schemas['Event'];

/** Starts from the event's card in the list, so that Event home opens at once, and offline. */
export function useEvent(eventId: string) {
  const findListedEvent = useCachedListItem<Event>('/events', eventId);
  return useApiQuery(
    '/events/{event_id}',
    { path: { event_id: eventId } },
    { initialData: findListedEvent, initialDataUpdatedAt: 0 },
  );
}
