import type { SyncedGuest } from '../../offline/checkin/types';
import { FakeCheckInServer } from './FakeCheckInServer';
import { SimulatedPhone } from './SimulatedPhone';

let idCount = 0;

export function createPhone(server: FakeCheckInServer): SimulatedPhone {
  return new SimulatedPhone({ api: server, eventId: 'event-1', generateId: () => `${++idCount}` });
}

/** A phone that has downloaded `guests` from a new server. */
export async function createSyncedPhone(guests: SyncedGuest[]) {
  const server = new FakeCheckInServer([...guests]);
  const phone = createPhone(server);
  await phone.event.sync();
  return { server, phone };
}
