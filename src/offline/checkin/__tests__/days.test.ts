import { createPhone } from '../../../testing/checkin/createSyncedPhone';
import { buildGuest, FakeCheckInServer } from '../../../testing/checkin/FakeCheckInServer';
import { getCheckInDay } from '../checkInDays';

const DAILY_CHECK_IN = { timezone: 'Asia/Riyadh', endAt: '2027-01-12T17:00:00+03:00' };

function setRiyadhTime(localTime: string): void {
  jest.setSystemTime(Date.parse(`${localTime}+03:00`));
}

/** An offline phone on the evening of day one. Its only guest checked in that morning. */
async function createOfflinePhone(dailyCheckIn: typeof DAILY_CHECK_IN | null = DAILY_CHECK_IN) {
  setRiyadhTime('2027-01-11T20:00:00');
  const server = new FakeCheckInServer([
    buildGuest(0, { checkedInAt: '2027-01-11T06:00:00.000Z' }),
  ]);
  server.dailyCheckIn = dailyCheckIn;
  const phone = createPhone(server);
  await phone.event.sync();
  phone.isOnline = false;
  return { phone, server };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('daily check-in', () => {
  it.each([
    ['2027-01-12T03:59:59', 'duplicate'],
    ['2027-01-12T04:00:00', 'ok'],
  ])('decides a repeat at %s as %s', async (time, kind) => {
    const { phone } = await createOfflinePhone();
    setRiyadhTime(time);

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind });
  });

  it("reports today's first time on a repeat", async () => {
    const { phone } = await createOfflinePhone();
    setRiyadhTime('2027-01-12T09:00:00');
    await phone.event.scanCode('token-0');

    expect(await phone.event.scanCode('token-0')).toMatchObject({
      kind: 'duplicate',
      checkedInAt: '2027-01-12T06:00:00.000Z',
    });
  });

  it("does not count yesterday's queued scan", async () => {
    const { phone } = await createOfflinePhone();
    await phone.event.scanCode('token-0');
    setRiyadhTime('2027-01-12T09:00:00');

    await phone.event.sync();

    expect(phone.event.getSnapshot().counts).toMatchObject({ checkedIn: 0, notYet: 1 });
  });

  it('keeps the rule after a restart', async () => {
    const { phone } = await createOfflinePhone();
    setRiyadhTime('2027-01-12T09:00:00');

    await phone.restart();

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'ok' });
  });

  it('counts the whole event after its last day', async () => {
    const { phone } = await createOfflinePhone();
    setRiyadhTime('2027-01-13T04:00:00');

    await phone.event.sync();

    expect(phone.event.getSnapshot()).toMatchObject({
      isTodayOnly: false,
      counts: { checkedIn: 1 },
    });
  });

  it('refuses a second day while the option is off', async () => {
    const { phone } = await createOfflinePhone(null);
    setRiyadhTime('2027-01-12T09:00:00');

    expect(await phone.event.scanCode('token-0')).toMatchObject({ kind: 'duplicate' });
  });

  it('stores an option that was switched on without any changed guest', async () => {
    const { phone, server } = await createOfflinePhone(null);
    server.dailyCheckIn = DAILY_CHECK_IN;
    phone.isOnline = true;
    await phone.event.sync();

    await phone.restart();

    expect(phone.event.getSnapshot().isTodayOnly).toBe(true);
  });
});

describe('getCheckInDay', () => {
  it('is 23 hours long when daylight saving time begins', () => {
    expect(getCheckInDay(Date.parse('2027-03-28T01:59:00Z'), 'Europe/Berlin')).toEqual({
      startTime: Date.parse('2027-03-27T03:00:00Z'),
      endTime: Date.parse('2027-03-28T02:00:00Z'),
    });
  });
});
