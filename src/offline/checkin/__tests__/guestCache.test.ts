import { createPhone, createSyncedPhone } from '../../../testing/checkin/createSyncedPhone';
import {
  buildGuest,
  buildGuests,
  FakeCheckInServer,
} from '../../../testing/checkin/FakeCheckInServer';
import type { SimulatedPhone } from '../../../testing/checkin/SimulatedPhone';
import type { GuestFilter } from '../types';

const CHECKED_IN_AT = '2027-01-11T06:00:00.000Z';

function listNames(phone: SimulatedPhone, filter: GuestFilter = 'all', search = '') {
  return phone.event
    .getSnapshot()
    .listGuests(filter, search)
    .map((guest) => guest.name);
}

function readAllFiles(phone: SimulatedPhone): string {
  return [...phone.files.values()].join('');
}

describe('listing', () => {
  it.each([
    ['اسامه يحيي', 'أسامة يحيى'],
    ['علي', 'عَلِي حسن'],
    ['muller', 'Jörg Müller'],
    ['mu jo', 'Jörg Müller'],
  ])('finds %s offline', async (search, expectedName) => {
    const names = ['أسامة يحيى', 'عَلِي حسن', 'Jörg Müller'];
    const { phone } = await createSyncedPhone(
      names.map((name, index) => buildGuest(index, { name })),
    );
    phone.isOnline = false;
    await phone.restart();

    expect(listNames(phone, 'all', search)).toEqual([expectedName]);
  });

  it.each(['0550000123', '+966 55 000 0123', '٠٥٥٠٠٠٠١٢٣'])(
    'finds a phone number written as %s',
    async (search) => {
      const guest = buildGuest(1, { phone: '+966550000123' });
      const { phone } = await createSyncedPhone([buildGuest(0), guest]);

      expect(listNames(phone, 'all', search)).toEqual(['Guest 1']);
    },
  );

  it('keeps the list in name order when a guest is renamed', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(2));
    expect(listNames(phone)).toEqual(['Guest 0', 'Guest 1']);

    server.putGuests(buildGuest(1, { name: 'Amal' }));
    await phone.event.sync();

    expect(listNames(phone)).toEqual(['Amal', 'Guest 0']);
  });

  it('counts and filters a queued scan as checked in', async () => {
    const { phone } = await createSyncedPhone([
      ...buildGuests(2),
      buildGuest(2, { status: 'cancelled' }),
    ]);
    phone.isOnline = false;

    await phone.event.scanCode('token-1');

    expect(phone.event.getSnapshot().counts).toEqual({
      all: 3,
      checkedIn: 1,
      notYet: 1,
      cancelled: 1,
    });
    expect(listNames(phone, 'checkedIn')).toEqual(['Guest 1']);
  });
});

describe('syncing', () => {
  it('resumes an interrupted download where it stopped', async () => {
    const server = new FakeCheckInServer(buildGuests(30), 10);
    const phone = createPhone(server);
    // The device id, then a request, its response, a segment and the manifest.
    phone.remainingOperationCount = 5;
    await phone.event.sync();
    await phone.restart();
    expect(phone.event.getSnapshot().status).toBe('partial');

    await phone.event.sync();

    expect(phone.event.getSnapshot()).toMatchObject({ status: 'ready', counts: { all: 30 } });
    expect(server.sentGuestCount).toBe(30);
  });

  it('writes a small part of the list for 10 changed guests', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(5_000));
    const listSize = readAllFiles(phone).length;
    phone.writtenCharacterCount = 0;

    for (let index = 0; index < 5_000; index += 500) {
      server.putGuests(buildGuest(index, { checkedInAt: CHECKED_IN_AT }));
    }
    await phone.event.sync();

    expect(phone.writtenCharacterCount).toBeLessThan(listSize / 100);
  });

  it('writes nothing when nothing changed', async () => {
    const { phone } = await createSyncedPhone(buildGuests(10));
    phone.writtenCharacterCount = 0;

    await phone.event.sync();

    expect(phone.writtenCharacterCount).toBe(0);
  });

  it('does not grow without bound as guests change', async () => {
    const guests = buildGuests(1_200);
    const { phone, server } = await createSyncedPhone(guests);
    const listSize = readAllFiles(phone).length;

    for (let round = 0; round < 50; round += 1) {
      server.putGuests(...guests.filter((_guest, index) => index % 11 === round % 10));
      await phone.event.sync();
    }

    expect(readAllFiles(phone).length).toBeLessThan(listSize * 2);
  });

  it('removes every copy of an erased guest from the files', async () => {
    const guest = buildGuest(0, { name: 'Layla Nasser' });
    const { phone, server } = await createSyncedPhone([guest, ...buildGuests(600).slice(1)]);
    server.putGuests({ ...guest, checkedInAt: CHECKED_IN_AT });
    await phone.event.sync();

    server.putGuests(buildGuest(0, { name: '', qrToken: 'replaced', erased: true }));
    await phone.event.sync();

    expect(readAllFiles(phone)).not.toContain('Layla');
    expect(phone.event.getSnapshot().counts).toMatchObject({ all: 599, checkedIn: 0 });
  });

  it('drops the guests that a restored backup lacks', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(3));

    server.restoreBackup(buildGuests(1));
    await phone.event.sync();

    expect(listNames(phone)).toEqual(['Guest 0']);
    await phone.restart();
    expect(listNames(phone)).toEqual(['Guest 0']);
  });

  it('erases the list of a deleted event', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(3));
    jest.spyOn(server, 'fetchChanges').mockRejectedValue({ status: 404, code: 'not_found' });

    await phone.event.sync();

    expect(readAllFiles(phone)).not.toContain('Guest');
  });
});
