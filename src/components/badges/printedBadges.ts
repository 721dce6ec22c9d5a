import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useQueuedMutation, useQueueSnapshot } from '../../offline/mutations/hooks';
import { buildRequest } from '../../offline/mutations/requests';

const requestBodySchema = z.object({ guestIds: z.array(z.string()) });

/** The record goes through the offline queue, so a badge printed offline is reported later. */
export function useRecordPrintedBadges(eventId: string) {
  const { t } = useTranslation();
  const submitMutation = useQueuedMutation();
  // As a mutation, its success makes the guest cache sync.
  const { mutateAsync } = useMutation({ mutationFn: submitMutation });

  return (guestIds: string[]) =>
    mutateAsync({
      request: buildRequest('post', '/events/{event_id}/guests/badges', {
        path: { event_id: eventId },
        body: { guestIds },
      }),
      resource: 'badge',
      action: 'update',
      recordId: eventId,
      title: t('badges.printed'),
    });
}

/** The guests whose badges this phone printed, while their `badgePrinted` may still be false. */
export function usePrintedGuestIds(): Set<string> {
  const { pending, synced } = useQueueSnapshot();

  return useMemo(() => {
    const entries = [...pending, ...synced].filter(({ resource }) => resource === 'badge');
    return new Set(
      entries.flatMap(({ request }) => requestBodySchema.parse(request.body).guestIds),
    );
  }, [pending, synced]);
}
