import { useMutation } from '@tanstack/react-query';

import { useApiMutation, useApiQuery } from './hooks';
import { sendRequest, type RequestBody, type Schemas } from './sendRequest';

export type Microsite = Schemas['Microsite'];

export function useMicrosite(eventId: string) {
  return useApiQuery('/events/{event_id}/microsite', { path: { event_id: eventId } });
}

export function useSaveMicrosite(eventId: string) {
  return useApiMutation((body: RequestBody<'patch', '/events/{event_id}/microsite'>) =>
    sendRequest('patch', '/events/{event_id}/microsite', { path: { event_id: eventId }, body }),
  );
}

/** A null `slug` disables the query. */
export function useSlugAvailability(eventId: string, slug: string | null) {
  return useApiQuery(
    '/events/{event_id}/microsite/slug-availability',
    slug === null ? null : { path: { event_id: eventId }, query: { slug } },
    { isPersisted: false },
  );
}

/** Changes no record, so it invalidates no query. */
export function useCreatePreviewLink(eventId: string) {
  return useMutation({
    mutationFn: () =>
      sendRequest('post', '/events/{event_id}/microsite/preview-link', {
        path: { event_id: eventId },
      }),
  });
}
