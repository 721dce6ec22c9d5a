import { useTicketTypes } from '../../api/registration';

/** Returns a function from a ticket type's id to its name, which is null until the types load. */
export function useTicketTypeName(eventId: string) {
  const ticketTypes = useTicketTypes(eventId).data?.items;
  return (ticketTypeId: string) => ticketTypes?.find(({ id }) => id === ticketTypeId)?.name ?? null;
}
