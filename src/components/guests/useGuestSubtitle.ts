import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { GuestCacheSnapshot } from '../../offline/checkin/EventCheckIn';
import type { CachedGuest } from '../../offline/checkin/types';
import { isolateText, joinDetails } from '../../utils/bidi';
import { useTicketTypeName } from './useTicketTypeName';

/**
 * Returns a function that gives a guest's note or ticket type, and one detail that tells namesakes
 * apart. With `cache`, that detail is the guest's party where they have one.
 */
export function useGuestSubtitle(eventId: string, cache?: GuestCacheSnapshot) {
  const { t } = useTranslation();
  const getTicketTypeName = useTicketTypeName(eventId);
  const { formatPhone } = useFormatters();

  function describeParty(guest: CachedGuest): string | undefined {
    if (!cache || !guest.rsvpStatus) return undefined;
    if (guest.hostGuestId) {
      const host = cache.listParty(guest).find(({ id }) => id === guest.hostGuestId);
      return host && t('guests.rsvp.companion_of', { name: isolateText(host.name) });
    }
    const count = cache.listParty(guest).filter(({ hostGuestId }) => hostGuestId).length;
    return count > 0 ? t('guests.rsvp.companion_count', { count }) : undefined;
  }

  return (guest: CachedGuest) => {
    const { ticketTypeId, note, company, email, phone } = guest;
    return joinDetails([
      note ?? getTicketTypeName(ticketTypeId),
      describeParty(guest) ?? company ?? email ?? (phone && formatPhone(phone)),
    ]);
  };
}
