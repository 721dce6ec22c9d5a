import { useFormatters } from '../../hooks/useFormatters';
import type { CachedGuest } from '../../offline/checkin/types';
import { joinDetails } from '../../utils/bidi';
import { useTicketTypeName } from './useTicketTypeName';

type GuestDetails = Pick<CachedGuest, 'ticketTypeId' | 'company' | 'email' | 'phone'>;

/** Returns a function that gives the ticket type and one detail that tells namesakes apart. */
export function useGuestSubtitle(eventId: string) {
  const getTicketTypeName = useTicketTypeName(eventId);
  const { formatPhone } = useFormatters();
  return ({ ticketTypeId, company, email, phone }: GuestDetails) =>
    joinDetails([
      getTicketTypeName(ticketTypeId),
      company ?? email ?? (phone && formatPhone(phone)),
    ]);
}
