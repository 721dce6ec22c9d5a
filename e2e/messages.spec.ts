import type { Page } from '@playwright/test';

import { createEmail, expect, STUBS_URL, test, type Account } from './support';
import { createEvent } from './support/events';
import {
  connectWhatsApp,
  countWhatsAppMessages,
  createPhone,
  openMessagesTab,
  setWhatsAppError,
  WHATSAPP_CREDENTIALS,
} from './support/messages';

const EVENT_NAME = 'Riyadh Fintech Summit';
const WORKER_TIMEOUT = { timeout: 45_000 };

async function createEventWithGuests(owner: Account, guests: object[]) {
  const event = await createEvent(owner, { name: EVENT_NAME });
  for (const guest of guests) {
    await owner.post(`/events/${event.id}/guests`, guest);
  }
}

async function openNewMessage(page: Page, channel: 'Email' | 'WhatsApp') {
  await openMessagesTab(page, EVENT_NAME);
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('radio', { name: channel }).click();
}

async function sendMessage(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Confirm and send' }).click();
}

test('a WhatsApp template to 3 guests, one without a phone, logs 2 sent and 1 skipped', async ({
  owner,
  openPhone,
}) => {
  const phones = [createPhone(), createPhone()];
  await connectWhatsApp(owner);
  await createEventWithGuests(owner, [
    { name: 'Amal Nasser', phone: phones[0] },
    { name: 'Badr Saleh', phone: phones[1] },
    { name: 'Dana Aziz' },
  ]);
  const { page } = await openPhone(owner);
  await openNewMessage(page, 'WhatsApp');
  await expect(page.getByText(/Hello .Amal Nasser/)).toBeVisible();
  await expect(page.getByRole('button', { name: /1 will be skipped/ })).toBeVisible();

  await sendMessage(page, 'Send to 2 guests');

  await expect(page.getByRole('radio', { name: 'Sent 2' })).toBeVisible(WORKER_TIMEOUT);
  await page.getByRole('radio', { name: 'Skipped 1' }).click();
  await expect(page.getByText('Amal Nasser')).toBeHidden();
  await expect(page.getByText('No phone number')).toBeVisible();
  expect(await Promise.all(phones.map(countWhatsAppMessages))).toEqual([1, 1]);
});

test('a failed message shows its reason, and Retry failed sends it', async ({
  owner,
  openPhone,
}) => {
  const phone = createPhone();
  await setWhatsAppError(phone, 131042);
  await connectWhatsApp(owner);
  await createEventWithGuests(owner, [{ name: 'Amal Nasser', phone }]);
  const { page } = await openPhone(owner);
  await openNewMessage(page, 'WhatsApp');
  await sendMessage(page, 'Send to 1 guest');
  await expect(page.getByText('has a payment problem')).toBeVisible(WORKER_TIMEOUT);

  await setWhatsAppError(phone, null);
  await page.getByRole('button', { name: 'Retry failed (1)' }).click();

  await expect(page.getByRole('radio', { name: 'Sent 1' })).toBeVisible(WORKER_TIMEOUT);
  expect(await countWhatsAppMessages(phone)).toBe(1);
});

test('a new email template reaches a guest with its variables filled', async ({
  owner,
  openPhone,
  request,
}) => {
  const email = createEmail();
  await createEventWithGuests(owner, [{ name: 'Amal Nasser', email }]);
  const { page } = await openPhone(owner);
  await openMessagesTab(page, EVENT_NAME);
  await page.getByRole('button', { name: 'Templates' }).click();
  await page.getByRole('button', { name: 'New email template' }).click();
  await page.getByLabel('Template name').fill('Directions');
  await page.getByLabel('Subject').fill('Getting to {{event_name}}');
  await page.getByRole('textbox', { name: 'Message' }).fill('Welcome, ');
  await page.getByRole('button', { name: 'Guest name' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Directions/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('button', { name: 'Template', exact: true }).click();
  await page.getByRole('radio', { name: /Directions/ }).click();
  await sendMessage(page, 'Send to 1 guest');

  await expect(page.getByRole('radio', { name: 'Sent 1' })).toBeVisible(WORKER_TIMEOUT);
  const mails = await request.get(`${STUBS_URL}/mail`, { params: { to: email } });
  expect(await mails.json()).toContainEqual(
    expect.objectContaining({
      subject: `Getting to ${EVENT_NAME}`,
      text: expect.stringContaining('Welcome, Amal Nasser'),
    }),
  );
});

test('an owner connects WhatsApp and gets the webhook address', async ({ owner, openPhone }) => {
  await createEventWithGuests(owner, []);
  const { page } = await openPhone(owner);
  await openNewMessage(page, 'WhatsApp');
  await page.getByRole('button', { name: 'Connect WhatsApp' }).click();
  await page.getByRole('button', { name: 'Enter details' }).click();

  await page.getByLabel('Phone number ID').fill(WHATSAPP_CREDENTIALS.phoneNumberId);
  await page.getByLabel('Business account ID').fill(WHATSAPP_CREDENTIALS.businessAccountId);
  await page.getByLabel('Access token').fill(WHATSAPP_CREDENTIALS.accessToken);
  await page.getByLabel('App secret').fill(WHATSAPP_CREDENTIALS.appSecret);
  await page.getByRole('button', { name: 'Check and connect' }).click();

  await expect(page.getByText('/webhooks/whatsapp/')).toBeVisible();
});

test('mapping the blanks of a WhatsApp template makes it ready', async ({ owner, openPhone }) => {
  await connectWhatsApp(owner);
  await createEventWithGuests(owner, []);
  const { page } = await openPhone(owner);
  await openMessagesTab(page, EVENT_NAME);
  await page.getByRole('button', { name: 'Templates' }).click();
  await page.getByRole('radio', { name: 'WhatsApp' }).click();
  await page.getByRole('button', { name: /Thank you.*Needs set-up/ }).click();

  for (const [field, variable] of [
    [/1.* in the heading/, 'Event name'],
    [/1.* in the message/, 'Guest name'],
    [/2.* in the message/, 'Event name'],
  ] as const) {
    await page.getByRole('button', { name: field }).click();
    await page.getByRole('radio', { name: variable }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Thank you.*Approved/ })).toBeVisible();
});

test('sending needs connection while offline', async ({ owner, openPhone }) => {
  await createEventWithGuests(owner, [{ name: 'Amal Nasser', email: createEmail() }]);
  const phone = await openPhone(owner);
  await openNewMessage(phone.page, 'Email');
  const sendButton = phone.page.getByRole('button', { name: 'Send to 1 guest' });
  await expect(sendButton).toBeEnabled();

  await phone.setOffline(true);

  await expect(phone.page.getByText('Messaging needs connection')).toBeVisible();
  await expect(sendButton).toBeDisabled();
});
