import { randomUUID } from 'node:crypto';

import { decodeQrCode, expect, renderPrintJob, test, type Schemas } from './support';
import {
  AMBER,
  buildDailyFields,
  createEventWithGuests,
  DAY_MS,
  expectResult,
  getLiveFigures,
  GREEN,
  openCommandCenter,
  openScanner,
} from './support/checkin';
import { createMember } from './support/members';

test('day two of a conference admits a returning guest and an offline walk-in', async ({
  owner,
  openPhone,
  page,
}) => {
  const fields = { ...buildDailyFields(1), capacity: 3 };
  const { event, guests } = await createEventWithGuests(owner, ['Amal', 'Bandar'], fields);
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();
  await owner.post('/scans/sync', {
    scans: guests.map(({ qrToken }) => ({
      id: randomUUID(),
      eventId: event.id,
      deviceId: 'day-one',
      scannedAt: yesterday,
      qrToken,
    })),
  });
  const door = await openPhone(await createMember(owner, 'staff'));
  await openScanner(door.page, event.name);
  await expect(door.page.getByRole('button', { name: /^0 \/ 3 arrived today/ })).toBeVisible();
  await door.setOffline(true);

  await door.scanCode(guests[0].qrToken);
  await expectResult(door.page, GREEN, 'Amal');
  await door.scanCode(guests[0].qrToken);
  await expectResult(door.page, AMBER, 'Already checked in');

  await owner.post(`/events/${event.id}/guests`, { name: 'Takes the last seat' });
  await door.page.getByRole('button', { name: 'Add a walk-in' }).click();
  await door.page.getByRole('textbox', { name: 'Full name' }).fill('Rana Haddad');
  await door.page.getByRole('textbox', { name: 'Mobile' }).fill('055 000 0123');
  await door.page.getByRole('button', { name: 'Register and check in' }).click();
  await expectResult(door.page, GREEN, 'Rana Haddad');
  await door.page.getByRole('button', { name: 'Print badge' }).click();
  await renderPrintJob(page, await door.waitForPrintJob());
  const badgeToken = await decodeQrCode(page.getByRole('article'));

  await door.restartApp();
  await openScanner(door.page, event.name);
  await door.scanCode(badgeToken);
  await expectResult(door.page, AMBER, 'Rana Haddad');
  await door.setOffline(false);

  const office = await openPhone(owner);
  await openCommandCenter(office.page, event.name);
  await expect(office.page.getByRole('group', { name: '2 guests arrived today' })).toBeVisible();
  await expect(office.page.getByText('Walk-ins over capacity')).toBeVisible();
  const { overCapacityWalkIns, registeredCount } = await getLiveFigures(owner, event.id);
  expect(registeredCount).toBe(4);
  await expect
    .poll(() => owner.get(`/guests/${overCapacityWalkIns[0]?.id}`))
    .toMatchObject({ name: 'Rana Haddad', phone: '+966550000123', badgePrinted: true });
  const { checkedInAt } = await owner.get<Schemas['Guest']>(`/guests/${guests[0].id}`);
  expect(Date.parse(checkedInAt ?? '')).toBe(Date.parse(yesterday));
});
