import { createSyncedPhone } from '../../../testing/checkin/createSyncedPhone';
import { buildGuest, buildWalkInDetails } from '../../../testing/checkin/FakeCheckInServer';
import type { CachedGuest } from '../types';

async function registerOfflineWalkIn() {
  const { phone, server } = await createSyncedPhone([]);
  phone.isOnline = false;
  await phone.event.registerWalkIn(buildWalkInDetails({ name: 'Rana Haddad' }));
  const [guest] = phone.event.getSnapshot().listGuests('all', 'rana');
  return { phone, server, guest: guest as CachedGuest };
}

describe('an offline walk-in', () => {
  it('is counted as checked in', async () => {
    const { phone } = await registerOfflineWalkIn();

    expect(phone.event.getSnapshot().counts).toMatchObject({ all: 1, checkedIn: 1 });
  });

  it('is a duplicate when the badge is scanned after a restart', async () => {
    const { phone, guest } = await registerOfflineWalkIn();

    await phone.restart();

    expect(await phone.event.scanCode(guest.qrToken)).toMatchObject({ kind: 'duplicate' });
  });

  it('stays registered after an undo', async () => {
    const { phone, guest } = await registerOfflineWalkIn();

    await phone.event.undoCheckIn(guest);

    expect(phone.event.getSnapshot().counts).toMatchObject({ all: 1, notYet: 1 });
  });

  it('is one guest after the upload', async () => {
    const { phone, guest } = await registerOfflineWalkIn();
    phone.isOnline = true;

    await phone.event.sync();

    const guests = phone.event.getSnapshot().listGuests('checkedIn', '');
    expect(guests.map(({ id }) => id)).toEqual([guest.id]);
  });

  it('is reported as uploaded only once the server has it', async () => {
    const { phone } = await registerOfflineWalkIn();
    expect(await phone.workspace.uploadWalkIns()).toBe(false);

    phone.isOnline = true;

    expect(await phone.workspace.uploadWalkIns()).toBe(true);
  });
});

describe('a party', () => {
  it('lists the host first, without cancelled companions or other guests', async () => {
    const { phone } = await createSyncedPhone([
      buildGuest(1, { hostGuestId: 'guest-0' }),
      buildGuest(2, { hostGuestId: 'guest-0', status: 'cancelled' }),
      buildGuest(0),
      buildGuest(3),
    ]);
    const { getGuest, listParty } = phone.event.getSnapshot();

    const party = listParty(getGuest('guest-1') as CachedGuest);

    expect(party.map(({ id }) => id)).toEqual(['guest-0', 'guest-1']);
  });
});
