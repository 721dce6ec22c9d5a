import type { Account, Schemas } from './accounts';
import { createEvent } from './events';

export function createWedding(account: Account, fields: Partial<Schemas['EventCreate']> = {}) {
  return createEvent(account, {
    name: 'Al-Qahtani Wedding',
    type: 'wedding',
    venue: 'Lulua Ballroom',
    isInvitationOnly: true,
    ...fields,
  });
}

export async function getTicketUrl(account: Account, guestId: string): Promise<string> {
  return (await account.get<Schemas['TicketLink']>(`/guests/${guestId}/ticket-link`)).url;
}
