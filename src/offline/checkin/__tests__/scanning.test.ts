import { createPhone, createSyncedPhone } from '../../../testing/checkin/createSyncedPhone';
import {
  buildGuest,
  buildGuests,
  FakeCheckInServer,
} from '../../../testing/checkin/FakeCheckInServer';
import { createCodeFilter } from '../createCodeFilter';

const HOUR_MS = 3_600_000;

function listResults(server: FakeCheckInServer) {
  return [...server.scans.values()].map((scan) => scan.result);
}

afterEach(() => jest.useRealTimers());

describe('deciding a scan', () => {
  it('admits a guest once, then reports the first time', async () => {
    const { phone } = await createSyncedPhone(buildGuests(1));
    phone.isOnline = false;

    const first = await phone.event.scanCode('token-0');
    const second = await phone.event.scanCode('token-0');

    const { checkedInAt } = phone.event.getSnapshot().getGuest('guest-0') ?? {};
    expect(first?.kind).toBe('ok');
    expect(second).toMatchObject({ kind: 'duplicate', checkedInAt });
  });

  it('refuses a cancelled ticket', async () => {
    const { phone } = await createSyncedPhone([buildGuest(0, { status: 'cancelled' })]);

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'cancelled' });
    expect(phone.event.getSnapshot().counts.checkedIn).toBe(0);
  });

  it('refuses a URL without asking the server', async () => {
    const { phone, server } = await createSyncedPhone([]);
    const lookUpTicket = jest.spyOn(server, 'lookUpTicket');

    expect(await phone.event.scanCode('https://menu.example')).toEqual({ kind: 'invalid' });
    expect(lookUpTicket).not.toHaveBeenCalled();
  });

  it('admits a late registrant that the server knows', async () => {
    const { phone, server } = await createSyncedPhone([]);
    server.putGuests(buildGuest(0));

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'ok' });
  });

  it('stops waiting for a lookup after 2 s', async () => {
    const { phone, server } = await createSyncedPhone([]);
    jest.useFakeTimers();
    jest.spyOn(server, 'lookUpTicket').mockReturnValue(new Promise(() => undefined));

    const decision = phone.event.scanCode('token-0');
    await jest.advanceTimersByTimeAsync(2_000);

    expect(await decision).toEqual({ kind: 'not_in_list' });
  });

  it('admits nobody from a lookup that the next guest overtook', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(1));
    server.putGuests(buildGuest(1));

    const outcomes = await Promise.all(
      ['token-1', 'token-0'].map((code) => phone.event.scanCode(code)),
    );

    expect(outcomes.map((outcome) => outcome?.kind)).toEqual([undefined, 'ok']);
    expect(phone.event.getSnapshot().counts.checkedIn).toBe(1);
  });

  it('says that the list is missing instead of refusing a ticket', async () => {
    const phone = createPhone(new FakeCheckInServer(buildGuests(1)));
    phone.isOnline = false;

    expect(await phone.event.scanCode('token-0')).toEqual({ kind: 'list_incomplete' });
    expect(phone.queuedScanCount).toBe(0);
  });

  it('records one check-in for three simultaneous taps', async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(1));

    await Promise.all([1, 2, 3].map(() => phone.event.checkIn(buildGuest(0))));
    await phone.event.sync();

    expect(listResults(server)).toEqual(['ok']);
  });

  it('admits a guest again after an offline undo and a restart', async () => {
    const { phone } = await createSyncedPhone(buildGuests(1));
    phone.isOnline = false;
    await phone.event.scanCode('token-0');
    await phone.event.undoCheckIn(buildGuest(0));

    await phone.restart();

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'ok' });
  });

  it('undoes a check-in whose time is ahead of this phone', async () => {
    const guest = buildGuest(0, { checkedInAt: new Date(Date.now() + HOUR_MS).toISOString() });
    const { phone } = await createSyncedPhone([guest]);
    phone.isOnline = false;

    await phone.event.undoCheckIn(guest);

    expect(phone.event.getSnapshot().counts.checkedIn).toBe(0);
  });

  it('corrects a scan by the last known clock offset after a restart', async () => {
    jest.useFakeTimers({ now: Date.parse('2027-03-01T08:00:00Z') });
    const { phone, server } = await createSyncedPhone(buildGuests(1));
    server.clockOffsetMs = HOUR_MS;
    await phone.event.sync();
    phone.isOnline = false;
    await phone.restart();

    await phone.event.scanCode('token-0');

    expect(phone.event.getSnapshot().getGuest('guest-0')?.checkedInAt).toBe(
      '2027-03-01T09:00:00.000Z',
    );
  });
});

describe('uploading', () => {
  it('sends 1,100 queued scans in batches of 500', async () => {
    const guests = buildGuests(1_100);
    const { phone, server } = await createSyncedPhone(guests);
    phone.isOnline = false;
    for (const guest of guests) await phone.event.scanCode(guest.qrToken);
    await phone.restart();

    phone.isOnline = true;
    await phone.workspace.syncQueuedScans();

    expect(server.uploadSizes).toEqual([500, 500, 100]);
    expect(phone.queuedScanCount).toBe(0);
  });

  it("shows another phone's undo of this phone's uploaded scan", async () => {
    const { phone, server } = await createSyncedPhone(buildGuests(1));
    await phone.event.scanCode('token-0');
    await phone.event.sync();

    server.putGuests(buildGuest(0));
    await phone.event.sync();

    expect(phone.event.getSnapshot().counts.checkedIn).toBe(0);
  });
});

describe('createCodeFilter', () => {
  it('counts a code that stays in view once', () => {
    const isNewScan = createCodeFilter();

    expect([0, 1_500, 3_000].map((time) => isNewScan('a', time))).toEqual([true, false, false]);
  });

  it('counts a code again after 2 s out of view', () => {
    const isNewScan = createCodeFilter();

    expect([0, 2_000].map((time) => isNewScan('a', time))).toEqual([true, true]);
  });

  it('counts two codes that alternate in view once each', () => {
    const isNewScan = createCodeFilter();

    expect(['a', 'b', 'a', 'b'].filter((code, time) => isNewScan(code, time))).toEqual(['a', 'b']);
  });
});
