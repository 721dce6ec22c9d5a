import { randomUUID } from 'node:crypto';

import type { CheckInApi } from '../src/offline/checkin/types';
import { SimulatedPhone } from '../src/testing/checkin/SimulatedPhone';
import { expect, test, type Schemas } from './support';
import type { Account } from './support/accounts';
import { createEventWithGuests, getLiveFigures } from './support/checkin';

const GUEST_COUNT = 25;
const PHONE_COUNT = 4;
const STEP_COUNT = 140;
const CLOCK_ERROR_STEP_MS = 20 * 60_000;

/** A linear congruential generator, so that a seed always gives the same steps. */
function createPicker(seed: number) {
  let state = seed;
  return <Item>(items: readonly Item[]): Item => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return items[Math.floor((state / 2 ** 32) * items.length)] as Item;
  };
}

/** The real server, behind a connection that sends each upload reversed and then again. */
function createRepeatingApi(account: Account): CheckInApi {
  return {
    async uploadScans(scans) {
      await account.post('/scans/sync', { scans: [...scans].reverse() });
      await account.post('/scans/sync', { scans });
    },
    fetchChanges: (eventId, cursor) =>
      account.get<Schemas['GuestChanges']>(
        `/events/${eventId}/guests/changes?cursor=${cursor ?? ''}`,
      ),
    lookUpTicket: (eventId, qrToken) =>
      account.post<Schemas['TicketLookupResult']>(`/events/${eventId}/ticket-lookup`, { qrToken }),
  };
}

for (const seed of [1, 2, 3]) {
  test(`phones that go offline, restart and upload twice lose no scan (seed ${seed})`, async ({
    owner,
  }) => {
    const pick = createPicker(seed);
    const names = Array.from({ length: GUEST_COUNT }, (_item, index) => `Guest ${index}`);
    const { event, guests } = await createEventWithGuests(owner, names);
    const phones = Array.from(
      { length: PHONE_COUNT },
      (_item, index) =>
        new SimulatedPhone({
          api: createRepeatingApi(owner),
          eventId: event.id,
          generateId: randomUUID,
          getDeviceTime: () => Date.now() + (index - 1) * CLOCK_ERROR_STEP_MS,
        }),
    );
    for (const phone of phones) await phone.event.sync();
    const scanCounts = new Map<string, number>();

    for (let step = 0; step < STEP_COUNT; step += 1) {
      const phone = pick(phones);
      const action = pick(['scan', 'scan', 'scan', 'toggleNetwork', 'restart', 'kill', 'sync']);
      if (action === 'scan') {
        const guest = pick(guests);
        await phone.event.scanCode(guest.qrToken);
        scanCounts.set(guest.id, (scanCounts.get(guest.id) ?? 0) + 1);
      }
      if (action === 'toggleNetwork') phone.isOnline = !phone.isOnline;
      if (action === 'kill') phone.remainingOperationCount = pick([0, 1, 2, 3, 4, 5, 6]);
      if (action === 'kill' || action === 'sync') await phone.event.sync();
      if (action === 'kill' || action === 'restart') await phone.restart();
    }
    for (const phone of [...phones, ...phones]) {
      phone.isOnline = true;
      await phone.event.sync();
    }

    for (const [guestId, scanCount] of scanCounts) {
      const { items } = await owner.get<Schemas['ScanPage']>(`/guests/${guestId}/scans`);
      const [earliest, ...later] = items.reverse();
      expect(earliest?.result).toBe('ok');
      expect(later.map((scan) => scan.result)).toEqual(Array(scanCount - 1).fill('duplicate'));
      for (const phone of phones) {
        const checkedInAt = phone.event.getSnapshot().getGuest(guestId)?.checkedInAt;
        expect(checkedInAt).toBe(new Date(earliest?.scannedAt ?? '').toISOString());
      }
    }
    expect((await getLiveFigures(owner, event.id)).arrivedCount).toBe(scanCounts.size);
    expect(phones.map((phone) => phone.queuedScanCount)).toEqual(Array(PHONE_COUNT).fill(0));
  });
}
