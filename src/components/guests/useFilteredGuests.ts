import { useMemo } from 'react';

import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import type { CachedGuest, GuestFilter } from '../../offline/checkin/types';
import { getRsvpStatus, type RsvpStatus } from './rsvp';

export type GuestListFilter = GuestFilter | RsvpStatus;

/** The cache's own filters, plus RSVP status. A declined invitee is not listed as cancelled. */
export function useFilteredGuests(
  cache: GuestCacheSnapshot,
  filter: GuestListFilter,
  search: string,
  isInvitationOnly: boolean,
) {
  const counts = useMemo((): Record<GuestListFilter, number> => {
    const rsvpCounts = countRsvpStatuses(isInvitationOnly ? cache.listGuests('all', '') : []);
    const cancelled = cache.counts.cancelled - rsvpCounts.declined;
    return { ...cache.counts, ...rsvpCounts, cancelled };
  }, [cache, isInvitationOnly]);

  const guests = useMemo(() => {
    if (filter === 'accepted' || filter === 'pending' || filter === 'declined') {
      return cache.listGuests('all', search).filter((guest) => getRsvpStatus(guest) === filter);
    }
    const matches = cache.listGuests(filter, search);
    return filter === 'cancelled' && isInvitationOnly
      ? matches.filter((guest) => guest.rsvpStatus !== 'declined')
      : matches;
  }, [cache, filter, search, isInvitationOnly]);

  return { guests, counts };
}

function countRsvpStatuses(guests: readonly CachedGuest[]): Record<RsvpStatus, number> {
  const counts = { accepted: 0, pending: 0, declined: 0 };
  for (const guest of guests) {
    const status = getRsvpStatus(guest);
    if (status) counts[status] += 1;
  }
  return counts;
}
