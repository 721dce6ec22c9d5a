import { expect, test, type Schemas } from './support';
import {
  AMBER,
  createEventWithGuests,
  expectResult,
  getLiveFigures,
  GREEN,
  openCommandCenter,
  openScanner,
  RED,
} from './support/checkin';
import { createMember } from './support/members';

const SLOW_RESPONSE_MS = 4_000;

function formatRiyadhTime(time: string): string {
  const options = { timeZone: 'Asia/Riyadh', timeStyle: 'short' } as const;
  return new Date(time).toLocaleTimeString('en-US', options).replace(/\s/, ' ');
}

test('a valid ticket is green and counted, then amber with the first check-in time', async ({
  owner,
  openPhone,
}) => {
  const { event, guests } = await createEventWithGuests(owner, ['Hessa Al-Mutairi']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);

  await phone.scanCode(guests[0].qrToken);
  await expectResult(phone.page, GREEN, 'Hessa Al-Mutairi');
  await expect(
    phone.page.getByRole('button', { name: /^1 \/ 100.*all scans synced/ }),
  ).toBeVisible();

  await phone.scanCode(guests[0].qrToken);
  const { checkedInAt } = await owner.get<Schemas['Guest']>(`/guests/${guests[0].id}`);
  await expectResult(
    phone.page,
    AMBER,
    `Already checked in at ${formatRiyadhTime(checkedInAt ?? '')}`,
  );
  expect(await phone.getOutput()).toMatchObject({
    haptics: ['success', 'warning'],
    sounds: ['success', 'warning'],
  });
});

test('three scans in airplane mode reach the command center within 10 s of reconnecting', async ({
  owner,
  openPhone,
}) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal', 'Bandar', 'Dana']);
  const door = await openPhone(await createMember(owner, 'staff'));
  const office = await openPhone(owner);
  await openScanner(door.page, event.name);
  await openCommandCenter(office.page, event.name);

  await door.setOffline(true);
  for (const guest of guests) {
    await door.scanCode(guest.qrToken);
    await expectResult(door.page, GREEN, guest.name);
  }
  await expect(door.page.getByText('3 scans to sync')).toBeVisible();
  await door.setOffline(false);

  await expect(office.page.getByRole('group', { name: '3 guests arrived' })).toBeVisible({
    timeout: 10_000,
  });
  for (const { name } of guests) {
    await expect(office.page.getByRole('button', { name: `${name} ` })).toContainText('Checked in');
  }
});

test('a denied camera permission shows the explanation and manual search', async ({
  owner,
  openPhone,
}) => {
  const { event } = await createEventWithGuests(owner, ['Layla Nasser', 'Omar Bakr']);
  const phone = await openPhone(owner, { cameraPermission: 'denied' });
  const { page } = phone;
  await openScanner(page, event.name);

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await page.getByRole('button', { name: 'Open Settings' }).click();
  expect((await phone.getOutput()).settingsOpenCount).toBe(1);

  await page.getByRole('searchbox', { name: 'Find a guest by name' }).fill('lay');
  await expect(page.getByText('Omar Bakr')).toBeHidden();
  await page.getByRole('button', { name: 'Check in Layla Nasser' }).click();
  await expectResult(page, GREEN, 'Layla Nasser');
});

test('a menu URL is red, and the next ticket is green', async ({ owner, openPhone }) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);

  await phone.scanCode('https://menu.example/table/4');
  await expectResult(phone.page, RED, 'Invalid ticket');

  await phone.scanCode(guests[0].qrToken);
  await expectResult(phone.page, GREEN, 'Amal');
});

test("another event's ticket is red and names that event", async ({ owner, openPhone }) => {
  const { event } = await createEventWithGuests(owner, []);
  const wedding = await createEventWithGuests(owner, ['Amal'], { name: 'Al-Qahtani Wedding' });
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);

  await phone.scanCode(wedding.guests[0].qrToken);

  await expectResult(phone.page, RED, /Wrong event.*Al-Qahtani Wedding/);
});

test('one token read five times and then another are two green scans', async ({
  owner,
  openPhone,
}) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal', 'Bandar']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);

  const frames = [...Array<string>(5).fill(guests[0].qrToken), guests[1].qrToken];
  await phone.page.evaluate(
    (codes) => codes.map((code) => window.testBridge.emitCode(code)),
    frames,
  );

  await expectResult(phone.page, GREEN, 'Bandar');
  await expect(phone.page.getByText('all scans synced')).toBeVisible();
  const { recentScans } = await getLiveFigures(owner, event.id);
  expect(recentScans.map((scan) => scan.result)).toEqual(['ok', 'ok']);
});

test('three taps on Check in while responses take 4 s are one check-in', async ({
  owner,
  openPhone,
}) => {
  const { event } = await createEventWithGuests(owner, ['Amal']);
  const { page } = await openPhone(owner, { cameraPermission: 'denied' });
  await openScanner(page, event.name);
  await page.route('**/scans/sync', async (route) => {
    await page.waitForTimeout(SLOW_RESPONSE_MS);
    await route.fallback();
  });

  await page.getByRole('button', { name: 'Check in Amal' }).evaluate((button: HTMLElement) => {
    for (let tap = 0; tap < 3; tap += 1) button.click();
  });

  await expectResult(page, GREEN, 'Amal');
  await expect
    .poll(async () => (await getLiveFigures(owner, event.id)).recentScans)
    .toHaveLength(1);
});

test('the first and last of 120 guests are green after a restart in airplane mode', async ({
  owner,
  openPhone,
}) => {
  const names = Array.from({ length: 120 }, (_item, index) => `Guest ${index + 101}`);
  const { event, guests } = await createEventWithGuests(owner, names, { capacity: 120 });
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);

  await phone.setOffline(true);
  await phone.restartApp();
  await openScanner(phone.page, event.name);

  for (const guest of [...guests.slice(0, 1), ...guests.slice(-1)]) {
    await phone.scanCode(guest.qrToken);
    await expectResult(phone.page, GREEN, guest.name);
  }
});

test('offline scans around an invalid code upload after the scanner is closed', async ({
  owner,
  openPhone,
}) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal', 'Bandar']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);
  await phone.setOffline(true);
  for (const [index, code] of [guests[0].qrToken, 'not-a-token', guests[1].qrToken].entries()) {
    await phone.scanCode(code);
    await expect(phone.page.getByText(new RegExp(`${index + 1} scans? to sync`))).toBeVisible();
  }
  await phone.page.getByRole('button', { name: 'Close scanner' }).click();

  await phone.setOffline(false);

  await expect
    .poll(async () => (await getLiveFigures(owner, event.id)).recentScans)
    .toMatchObject([{ result: 'ok' }, { result: 'invalid' }, { result: 'ok' }]);
  await phone.page.getByRole('button', { name: 'Open the scanner' }).click();
  await expect(phone.page.getByText('all scans synced')).toBeVisible();
});

test('a queued scan and the session survive switching to Arabic and back', async ({
  owner,
  openPhone,
}) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal']);
  const phone = await openPhone(owner);
  const { page } = phone;
  await openScanner(page, event.name);
  await phone.setOffline(true);
  await phone.scanCode(guests[0].qrToken);
  await expectResult(page, GREEN, 'Amal');
  await page.getByRole('button', { name: 'Close scanner' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('tab', { name: 'الفعاليات', selected: true })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await page.getByRole('tab', { name: 'الإعدادات' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('tab', { name: 'Events', selected: true })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');

  await expect(page.getByText(/1 change will sync/)).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(async () => (await getLiveFigures(owner, event.id)).arrivedCount).toBe(1);
});

test('a repeat at another door names the first door', async ({ owner, openPhone }) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal']);
  const northDoor = await openPhone(await createMember(owner, 'staff', 'Omar Saleh'));
  const mainDoor = await openPhone(owner);
  await openScanner(northDoor.page, event.name);
  await openScanner(mainDoor.page, event.name);
  await northDoor.page.getByRole('button', { name: /Name this phone/ }).click();
  await northDoor.page.getByRole('textbox', { name: 'Phone name' }).fill('North door');
  await northDoor.page.getByRole('button', { name: 'Save' }).click();
  await expect(northDoor.page.getByRole('dialog')).toBeHidden();

  await northDoor.scanCode(guests[0].qrToken);
  await expect(mainDoor.page.getByRole('button', { name: /^1 \/ 100/ })).toBeVisible();
  await mainDoor.scanCode(guests[0].qrToken);

  await expectResult(mainDoor.page, AMBER, /North door.*by.*Omar Saleh/);
});

test('an undo lets the ticket be used again', async ({ owner, openPhone }) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);
  await phone.scanCode(guests[0].qrToken);

  await phone.page.getByRole('button', { name: 'Undo' }).click();
  await expect(phone.page.getByRole('button', { name: /^0 \/ 100/ })).toBeVisible();
  await phone.scanCode(guests[0].qrToken);

  await expectResult(phone.page, GREEN, 'Amal');
  await expect
    .poll(async () => (await getLiveFigures(owner, event.id)).recentScans)
    .toMatchObject([{ result: 'ok' }, { result: 'undo' }, { result: 'voided' }]);
});

test('a badge prints from the result in airplane mode', async ({ owner, openPhone }) => {
  const { event, guests } = await createEventWithGuests(owner, ['Amal Haddad']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);
  await phone.setOffline(true);
  await phone.scanCode(guests[0].qrToken);

  await phone.page.getByRole('button', { name: 'Print badge' }).click();

  expect((await phone.waitForPrintJob()).html).toContain('Amal Haddad');
});

test('the command center polls for a change that no scan announces', async ({
  owner,
  openPhone,
}) => {
  const { event } = await createEventWithGuests(owner, ['Amal']);
  const { page } = await openPhone(owner);
  await openCommandCenter(page, event.name);
  const openTasks = page.getByText('Open tasks').filter({ visible: true }).last().locator('..');
  await expect(openTasks).toHaveText('Open tasks0');

  await owner.post(`/events/${event.id}/tasks`, { title: 'Refill the water station' });

  await expect(openTasks).toHaveText('Open tasks1', { timeout: 30_000 });
});
