import type { Page } from '@playwright/test';

import { createEmail, decodeQrCode, expect, server, test, type Schemas } from './support';
import { createEvent } from './support/events';
import { chooseListAction, createGuest, listGuests, openGuestsTab } from './support/guests';
import { createMember } from './support/members';

async function confirmGuestAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name }).click();
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

test('an added guest is listed and is emailed their ticket', async ({ owner, openPhone }) => {
  await createEvent(owner);
  const email = createEmail();
  const { page } = await openPhone(owner);
  await openGuestsTab(page);

  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByLabel('Full name').fill('نورة العتيبي');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Add guest' }).click();

  await expect(page.getByRole('button', { name: /نورة العتيبي/ })).toBeVisible();
  expect((await server.waitForMail(email)).subject).toContain('Riyadh Fintech Summit');
});

test('a guest who does not fit is refused and the form keeps its text', async ({
  owner,
  openPhone,
}) => {
  const event = await createEvent(owner, { capacity: 1 });
  await createGuest(owner, event.id);
  const { page } = await openPhone(owner);
  await openGuestsTab(page);

  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByLabel('Full name').fill('Omar Saleh');
  await page.getByRole('button', { name: 'Add guest' }).click();

  await expect(page.getByText('Sold out').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('Full name')).toHaveValue('Omar Saleh');
});

test('search and the ticket QR code work after a restart offline', async ({ owner, openPhone }) => {
  const event = await createEvent(owner);
  const guest = await createGuest(owner, event.id, { name: 'أسامة يحيى' });
  await createGuest(owner, event.id, { name: 'Jörg Müller' });
  const phone = await openPhone(owner);
  const { page } = phone;
  await openGuestsTab(page);
  await expect(page.getByText('Jörg Müller')).toBeVisible();
  await phone.setOffline(true);
  await phone.restartApp();
  await openGuestsTab(page);

  await page.getByPlaceholder('Name, email or phone').fill('اسامه يحيي');

  await expect(page.getByText('Jörg Müller')).toBeHidden();
  await page.getByRole('button', { name: /أسامة يحيى/ }).click();
  expect(await decodeQrCode(page.getByRole('img', { name: 'Ticket QR code' }))).toBe(guest.qrToken);
});

test('an edited answer and company show on the guest', async ({ owner, openPhone }) => {
  const event = await createEvent(owner);
  const fieldsPath = `/events/${event.id}/form-fields`;
  const company = await owner.post(fieldsPath, { label: { en: 'Company' }, kind: 'text' });
  const meal = await owner.post(fieldsPath, {
    label: { en: 'Meal' },
    kind: 'select',
    options: ['Fish', 'Lamb'],
  });
  const guest = await createGuest(owner, event.id, { answers: { [meal.id]: 'Fish' } });
  const { page } = await openPhone(owner);
  await openGuestsTab(page);
  await page.getByRole('button', { name: /Layla Nasser/ }).click();

  await page.getByRole('button', { name: 'Edit guest' }).click();
  await page.getByRole('textbox', { name: 'Company' }).fill('Najm Capital');
  await page.getByRole('button', { name: /^Meal/ }).click();
  await page.getByRole('radio', { name: 'Lamb' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Layla Nasser' })).toBeVisible();
  await expect(page.getByText('Lamb')).toBeVisible();
  const { answers } = await owner.get<Schemas['Guest']>(`/guests/${guest.id}`);
  expect(answers).toEqual({ [company.id]: 'Najm Capital', [meal.id]: 'Lamb' });
});

test('a cancelled ticket can be restored', async ({ owner, openPhone }) => {
  await createGuest(owner, (await createEvent(owner)).id);
  const { page } = await openPhone(owner);
  await openGuestsTab(page);
  await page.getByRole('button', { name: /Layla Nasser/ }).click();

  await confirmGuestAction(page, 'Cancel ticket');
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeHidden();
  await page.getByRole('button', { name: 'Restore ticket' }).click();

  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('an erased guest leaves the list', async ({ owner, openPhone }) => {
  await createGuest(owner, (await createEvent(owner)).id);
  const { page } = await openPhone(owner);
  await openGuestsTab(page);
  await page.getByRole('button', { name: /Layla Nasser/ }).click();

  await confirmGuestAction(page, 'Erase guest');

  await expect(page.getByRole('heading', { name: 'No guests yet' })).toBeVisible();
});

test('a shared ticket link opens the ticket page', async ({ owner, openPhone, page }) => {
  await createGuest(owner, (await createEvent(owner)).id);
  const phone = await openPhone(owner);
  await openGuestsTab(phone.page);
  await phone.page.getByRole('button', { name: /Layla Nasser/ }).click();

  await phone.page.getByRole('button', { name: 'Share ticket' }).click();

  await page.goto((await phone.waitForSharedText()).split('\n')[1] ?? '');
  await expect(page.getByText('Layla Nasser').first()).toBeVisible();
});

test('contacts are added as guests', async ({ owner, openPhone }) => {
  const event = await createEvent(owner);
  const contact = await owner.post('/contacts', { kind: 'client', name: 'Sara Al-Dossari' });
  const { page } = await openPhone(owner);
  await openGuestsTab(page);

  await chooseListAction(page, 'Add from contacts');
  await page.getByRole('checkbox', { name: /Sara Al-Dossari/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Add 1 guest' }).click();

  await expect(page.getByRole('button', { name: /Sara Al-Dossari/ })).toBeVisible();
  expect(await listGuests(owner, event.id)).toMatchObject([{ contactId: contact.id }]);
});

test('the shared export keeps its byte order mark', async ({ owner, openPhone }) => {
  await createGuest(owner, (await createEvent(owner)).id, { name: 'سلمان الدوسري' });
  const phone = await openPhone(owner);
  await openGuestsTab(phone.page);
  await expect(phone.page.getByText('سلمان الدوسري')).toBeVisible();

  await chooseListAction(phone.page, 'Export as CSV');

  const { content } = await phone.waitForSharedFile();
  expect(content.toString()).toMatch(/^\ufeff"Name".*\r\n"سلمان الدوسري"/);
});

test('staff are offered neither export nor erasure', async ({ owner, openPhone }) => {
  await createGuest(owner, (await createEvent(owner)).id);
  const { page } = await openPhone(await createMember(owner, 'staff'));
  await openGuestsTab(page);

  await page.getByRole('button', { name: 'Guest list actions' }).click();
  await expect(page.getByRole('dialog')).toContainText('Print badges');
  await expect(page.getByRole('dialog')).not.toContainText('Export');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /Layla Nasser/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByRole('dialog')).toContainText('Cancel ticket');
  await expect(page.getByRole('dialog')).not.toContainText('Erase');
});
