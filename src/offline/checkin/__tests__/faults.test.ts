import { createSyncedPhone } from '../../../testing/checkin/createSyncedPhone';
import { buildGuest, buildGuests } from '../../../testing/checkin/FakeCheckInServer';
import type { SimulatedPhone } from '../../../testing/checkin/SimulatedPhone';

function truncateFile(phone: SimulatedPhone, name: string): void {
  const path = `scope/guests/event-1/${name}`;
  phone.files.set(path, phone.files.get(path)?.slice(0, 20) ?? '');
}

describe('a full disk', () => {
  it('fails a scan that cannot be stored, and checks nobody in', async () => {
    const { phone } = await createSyncedPhone(buildGuests(1));
    phone.isItemStorageFull = true;

    await expect(phone.event.scanCode('token-0')).rejects.toThrow();

    phone.isItemStorageFull = false;
    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'ok' });
  });

  it('keeps an uploaded scan until the cache can be saved', async () => {
    const { phone } = await createSyncedPhone(buildGuests(1));
    phone.isFileStorageFull = true;
    await phone.event.scanCode('token-0');
    await phone.event.sync();
    expect(phone.event.getSnapshot().hasStorageError).toBe(true);

    phone.isOnline = false;
    await phone.restart();

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'duplicate' });
  });

  it('catches up once there is space', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(1));
    phone.isFileStorageFull = true;
    server.putGuests(buildGuest(1));
    await phone.event.scanCode('token-0');
    await phone.event.sync();

    phone.isFileStorageFull = false;
    await phone.event.sync();

    await phone.restart();
    expect(phone.event.getSnapshot().counts).toMatchObject({ all: 2, checkedIn: 1 });
    expect(phone.queuedScanCount).toBe(0);
  });
});

describe('a truncated file', () => {
  it('leaves the other guests scannable, and refuses none of the lost ones', async () => {
    const { phone } = await createSyncedPhone(buildGuests(600));
    truncateFile(phone, '0.json');
    phone.isOnline = false;

    await phone.restart();

    expect(await phone.event.scanCode('token-599')).toMatchObject({ kind: 'ok' });
    expect(await phone.event.scanCode('token-0')).toEqual({ kind: 'list_incomplete' });
  });

  it.each(['0.json', '1.json', 'manifest.json'])(
    'is repaired by the next sync, which loses no queued scan (%s)',
    async (name) => {
      const { phone, server } = await createSyncedPhone(buildGuests(600));
      phone.isOnline = false;
      await phone.event.scanCode('token-0');
      truncateFile(phone, name);
      await phone.restart();

      phone.isOnline = true;
      await phone.event.sync();

      await phone.restart();
      expect(server.scans.size).toBe(1);
      expect(phone.event.getSnapshot()).toMatchObject({
        status: 'ready',
        counts: { all: 600, checkedIn: 1 },
      });
    },
  );
});

describe('a kill during a sync', () => {
  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'after %i operations loses no scan and no guest',
    async (operationCount) => {
      const { phone, server } = await createSyncedPhone(buildGuests(990));
      phone.isOnline = false;
      await phone.event.scanCode('token-0');
      await phone.event.scanCode('token-989');
      await phone.event.sync();
      server.putGuests(...buildGuests(300).slice(1));
      phone.isOnline = true;
      phone.remainingOperationCount = operationCount;
      await phone.event.sync();

      await phone.restart();

      const expectedCounts = { all: 990, checkedIn: 2 };
      expect(phone.event.getSnapshot()).toMatchObject({ status: 'ready', counts: expectedCounts });
      await phone.event.sync();
      expect(phone.event.getSnapshot().counts).toMatchObject(expectedCounts);
      expect([server.scans.size, phone.queuedScanCount]).toEqual([2, 0]);
    },
  );
});
