import { randomUUID } from 'node:crypto';

import type { CheckInApi } from '../src/offline/checkin/types';
import { buildWalkInDetails } from '../src/testing/checkin/FakeCheckInServer';
import { SimulatedPhone } from '../src/testing/checkin/SimulatedPhone';
import { expect, test, type Schemas } from './support';
import type { Account } from './support/accounts';
import { buildDailyFields, createEventWithGuests, DAY_MS, getLiveFigures } from './support/checkin';

const GUEST_COUNT = 25;
const PHONE_COUNT = 4;
const CAPACITY = GUEST_COUNT + 2;
const DAY_COUNT = 2;
const STEPS_PER_DAY = 80;
const START_TIME_MS = 9 * 3_600_000;
const ACTIONS = ['scan', 'scan', 'scan', 'walkIn', 'toggleNetwork', 'restart', 'kill', 'sync'];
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
function createRepeatingApi(account: Account, getTime: () => number): CheckInApi {
  return {
    async uploadScans(scans) {
      await account.post('/scans/sync', { scans: [...scans].reverse() });
      await account.post('/scans/sync', { scans });
    },
    async fetchChanges(eventId, cursor) {
      const changes = await account.get<Schemas['GuestChanges']>(
        `/events/${eventId}/guests/changes?cursor=${cursor ?? ''}`,
      );
      return { ...changes, serverTime: new Date(getTime()).toISOString() };
    },
    lookUpTicket: (eventId, qrToken) =>
      account.post<Schemas['TicketLookupResult']>(`/events/${eventId}/ticket-lookup`, { qrToken }),
  };
}

/** Takes random steps on `phones`, and returns how often each guest was scanned. */
async function simulateDay(phones: SimulatedPhone[], pick: ReturnType<typeof createPicker>) {
  const scanCounts = new Map<string, number>();
  for (let step = 0; step < STEPS_PER_DAY; step += 1) {
    const phone = pick(phones);
    const action = pick(ACTIONS);
    if (action === 'scan' || action === 'walkIn') {
      const guests = phone.event.getSnapshot().listGuests('all', '');
      const outcome = await (action === 'scan'
        ? phone.event.scanCode(pick(guests).qrToken)
        : phone.event.registerWalkIn(buildWalkInDetails({ name: `Walk-in ${step}` })));
      const guestId = outcome && 'guest' in outcome ? outcome.guest.id : 'refused';
      scanCounts.set(guestId, (scanCounts.get(guestId) ?? 0) + 1);
    }
    if (action === 'toggleNetwork') phone.isOnline = !phone.isOnline;
    if (action === 'kill') phone.remainingOperationCount = pick([0, 1, 2, 3, 4, 5, 6]);
    if (action === 'kill' || action === 'sync') await phone.event.sync();
    if (action === 'kill' || action === 'restart') await phone.restart();
  }
  return scanCounts;
}

for (const [seed, isDailyCheckIn] of [
  [1, false],
  [2, false],
  [3, true],
  [4, true],
] as const) {
  test(`phones that go offline, restart and upload twice lose no scan or walk-in (seed ${seed})`, async ({
    owner,
  }) => {
    const pick = createPicker(seed);
    const names = Array.from({ length: GUEST_COUNT }, (_item, index) => `Guest ${index}`);
    const fields = { ...buildDailyFields(DAY_COUNT + 1), isDailyCheckIn, capacity: CAPACITY };
    const { event, guests } = await createEventWithGuests(owner, names, fields);
    // The simulated days are in the past, because the server clamps a future time.
    let offsetMs = START_TIME_MS - (Date.now() % DAY_MS) - (DAY_COUNT + 1) * DAY_MS;
    const getTime = () => Date.now() + offsetMs;
    const phones = Array.from(
      { length: PHONE_COUNT },
      (_item, index) =>
        new SimulatedPhone({
          api: createRepeatingApi(owner, getTime),
          eventId: event.id,
          generateId: randomUUID,
          getDeviceTime: () => getTime() + (index - 1) * CLOCK_ERROR_STEP_MS,
        }),
    );
    for (const phone of phones) await phone.event.sync();
    const expectedResults = new Map<string, string[]>();
    let scanCounts = new Map<string, number>();

    for (let day = 0; day < DAY_COUNT; day += 1) {
      await Promise.all(phones.map((phone) => phone.event.sync()));
      offsetMs += DAY_MS;
      scanCounts = await simulateDay(phones, pick);
      for (const [guestId, scanCount] of scanCounts) {
        const results = expectedResults.get(guestId) ?? [];
        const firstResult = isDailyCheckIn || results.length === 0 ? 'ok' : 'duplicate';
        const repeats = Array<string>(scanCount - 1).fill('duplicate');
        expectedResults.set(guestId, [...results, firstResult, ...repeats]);
      }
    }
    for (const phone of [...phones, ...phones]) {
      phone.isOnline = true;
      await phone.event.sync();
    }

    for (const [guestId, results] of expectedResults) {
      const { items } = await owner.get<Schemas['ScanPage']>(`/guests/${guestId}/scans`);
      const latestCheckIn = items.find((scan) => scan.result === 'ok');
      const isCheckedIn = !isDailyCheckIn || scanCounts.has(guestId);
      expect(items.map((scan) => scan.result).reverse()).toEqual(results);
      for (const phone of phones) {
        expect(phone.event.getSnapshot().getGuest(guestId)?.checkedInAt).toBe(
          isCheckedIn ? new Date(latestCheckIn?.scannedAt ?? '').toISOString() : null,
        );
      }
    }
    const guestCount = new Set([...guests.map(({ id }) => id), ...expectedResults.keys()]).size;
    expect(await owner.get(`/events/${event.id}`)).toMatchObject({
      arrivedCount: expectedResults.size,
      registeredCount: guestCount,
    });
    const { overCapacityWalkIns } = await getLiveFigures(owner, event.id);
    expect(overCapacityWalkIns).toHaveLength(guestCount - CAPACITY);
    expect(phones.map((phone) => phone.queuedScanCount)).toEqual(Array(PHONE_COUNT).fill(0));
  });
}
