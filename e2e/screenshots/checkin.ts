import type { Page } from '@playwright/test';

import { expect, type Schemas } from '../support';
import type { Account } from '../support/accounts';
import { buildDailyFields, createEventWithGuests } from '../support/checkin';
import { test } from '../support/screenshots';

const EVENT_NAME = 'Riyadh Fintech Summit';
const WEDDING_NAME = 'زفاف آل قحطاني';

async function listGuests(account: Account, eventName: string) {
  const { items: events } = await account.get<Schemas['EventPage']>('/events');
  const eventId = events.find((event) => event.name === eventName)?.id;
  return (await account.get<Schemas['GuestChanges']>(`/events/${eventId}/guests/changes`)).items;
}

function openEvent(page: Page, eventName: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(eventName) }).click();
}

test('scanner', async ({ openSeededPhone, capture, t }) => {
  const { page, phone, account } = await openSeededPhone('owner');
  const guests = await listGuests(account, EVENT_NAME);
  const waitingGuests = guests.filter(
    (guest) => !guest.checkedInAt && guest.status === 'registered',
  );
  const results = {
    'checked-in': waitingGuests.find((guest) => !guest.paymentDue && guest.company),
    'payment-due': waitingGuests.find((guest) => guest.paymentDue),
    duplicate: guests.find((guest) => guest.checkedInAt && !guest.paymentDue),
    cancelled: guests.find((guest) => guest.status === 'cancelled'),
    'wrong-event': (await listGuests(account, 'Gulf Build Expo'))[0],
  };
  await openEvent(page, EVENT_NAME);
  await page.getByRole('button', { name: t('app.event_home.open_scanner') }).click();
  await expect(page.getByText(t('checkin.list.current'))).toBeVisible();
  await capture(page, 'checkin-scanner');

  await page.getByRole('button', { name: t('checkin.device.title') }).click();
  await page.getByRole('textbox').fill('North door');
  await capture(page, 'checkin-phone-name');
  await page.getByRole('button', { name: t('common.actions.save') }).click();
  await expect(page.getByText(t('checkin.device.saved'))).toBeHidden();

  for (const [name, guest] of Object.entries(results)) {
    await phone.scanCode(guest?.qrToken ?? '');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(page, `checkin-${name}`);
  }

  await phone.setOffline(true);
  await phone.scanCode('unknown-token');
  await capture(page, 'checkin-offline');

  await page.getByRole('button', { name: t('checkin.scanner.search') }).click();
  await page.getByRole('searchbox').fill('lay');
  await capture(page, 'checkin-search');
});

test('scanner without a camera or a list', async ({ openSeededPhone, capture, t }) => {
  const { page, phone } = await openSeededPhone('staff');
  await openEvent(page, EVENT_NAME);
  await phone.setOffline(true);
  await page.getByRole('button', { name: t('app.event_home.open_scanner') }).click();
  await phone.scanCode('unknown-token');
  await capture(page, 'checkin-no-list');

  await page.getByRole('button', { name: t('checkin.scanner.close') }).click();
  await phone.setOffline(false);
  await phone.setCameraPermission('denied');
  await page.getByRole('button', { name: t('app.event_home.open_scanner') }).click();
  await expect(page.getByText(t('checkin.list.current'))).toBeVisible();
  await capture(page, 'checkin-camera-denied');
});

test('command center', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone('manager');
  await openEvent(page, EVENT_NAME);
  await page.getByRole('button', { name: t('events.command_center') }).click();
  await expect(page.getByText(t('checkin.command_center.of_capacity'))).toBeVisible();
  await capture(page, 'checkin-command-center');

  await page.getByRole('button', { name: t('checkin.command_center.scanners') }).click();
  await capture(page, 'checkin-scanners');
});

test('party', async ({ openSeededPhone, capture, t }) => {
  const { page, phone, account } = await openSeededPhone('owner');
  const guests = await listGuests(account, WEDDING_NAME);
  const host = guests.find(
    ({ id, isVip }) => isVip && guests.some(({ hostGuestId }) => hostGuestId === id),
  );
  await openEvent(page, WEDDING_NAME);
  await page.getByRole('button', { name: t('app.event_home.open_scanner') }).click();
  await expect(page.getByText(t('checkin.list.current'))).toBeVisible();
  await phone.setOffline(true);

  await phone.scanCode(host?.qrToken ?? '');
  await expect(page.getByText(t('checkin.result.vip'))).toBeVisible();
  await capture(page, 'checkin-party');
});

test('walk-in', async ({ openSeededPhone, capture, t }) => {
  const { page, phone } = await openSeededPhone('staff');
  await openEvent(page, EVENT_NAME);
  await page.getByRole('button', { name: t('app.event_home.open_scanner') }).click();
  await expect(page.getByText(t('checkin.list.current'))).toBeVisible();
  await phone.setOffline(true);

  await page.getByRole('button', { name: t('checkin.walk_in.title') }).click();
  await page.getByRole('textbox', { name: t('guests.form.name') }).fill('Reem Al-Faraj');
  await page.getByRole('textbox', { name: t('guests.form.company') }).fill('Sanad Bank');
  await capture(page, 'checkin-walk-in-form');

  await page.getByRole('button', { name: t('checkin.walk_in.submit') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(page, 'checkin-walk-in');
});

test('walk-in at a full event', async ({ owner, openPhone, capture, t }) => {
  const { event } = await createEventWithGuests(owner, ['Amal Haddad'], {
    ...buildDailyFields(1),
    capacity: 1,
  });
  const { page } = await openPhone(owner);
  await openEvent(page, event.name);
  await page.getByRole('button', { name: t('app.event_home.open_scanner') }).click();
  await expect(page.getByText(t('checkin.list.current'))).toBeVisible();

  await page.getByRole('button', { name: t('checkin.walk_in.title') }).click();
  await page.getByRole('textbox', { name: t('guests.form.name') }).fill('Reem Al-Faraj');
  await capture(page, 'checkin-walk-in-full');

  await page.getByRole('button', { name: t('checkin.walk_in.submit_full') }).click();
  await expect(page.getByText(t('checkin.scanner.all_synced'))).toBeVisible();
  await page.getByRole('button', { name: t('checkin.scanner.close') }).click();
  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('events.command_center') })
    .click();
  await expect(page.getByText(t('checkin.command_center.over_capacity'))).toBeVisible();
  await capture(page, 'checkin-walk-in-flagged');
});
