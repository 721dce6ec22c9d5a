import { useApiList, useApiMutation, useApiQuery, useCachedListItem } from './hooks';
import { sendRequest, type QueryParameters, type RequestBody, type Schemas } from './sendRequest';

export type Event = Schemas['Event'];
export type ListedEvent = Schemas['ListedEvent'];
export type EventOverview = Schemas['EventOverview'];
export type EventStatus = Event['status'];

export function useEvents(query: QueryParameters<'/events'>) {
  return useApiList('/events', { query }, { keepsPreviousData: true });
}

/** Starts from the event's card in the list, so that Event home opens at once, and offline. */
export function useEvent(eventId: string | undefined) {
  const findListedEvent = useCachedListItem<Event>('/events', eventId);
  return useApiQuery('/events/{event_id}', eventId ? { path: { event_id: eventId } } : null, {
    initialData: findListedEvent,
    initialDataUpdatedAt: 0,
  });
}

export function useEventOverview(eventId: string) {
  return useApiQuery('/events/{event_id}/overview', { path: { event_id: eventId } });
}

export function useVenues() {
  return useApiQuery('/venues', {});
}

export function useCreateEvent() {
  return useApiMutation((body: RequestBody<'post', '/events'>) =>
    sendRequest('post', '/events', { body }),
  );
}

export function useUpdateEvent(eventId: string) {
  return useApiMutation((body: RequestBody<'patch', '/events/{event_id}'>) =>
    sendRequest('patch', '/events/{event_id}', { path: { event_id: eventId }, body }),
  );
}

export function useDuplicateEvent(eventId: string) {
  return useApiMutation((body: RequestBody<'post', '/events/{event_id}/duplicate'>) =>
    sendRequest('post', '/events/{event_id}/duplicate', { path: { event_id: eventId }, body }),
  );
}

export function useDeleteEvent(eventId: string) {
  return useApiMutation(() =>
    sendRequest('delete', '/events/{event_id}', { path: { event_id: eventId } }),
  );
}
