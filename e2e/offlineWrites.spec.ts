import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { API_URL, expect, test, type Schemas } from './support';
import { submitNewContact, submitNote } from './support/contacts';
import { createEvent } from './support/events';

const RECEIPT = {
  name: 'receipt.png',
  mimeType: 'image/png',
  buffer: readFileSync(path.resolve(__dirname, '../server/tarhab/static/favicon.png')),
};

/**
 * Lets the first request to each URL that changes data reach the server, and then drops its
 * response. Returns the URLs whose response was dropped.
 */
async function dropFirstResponses(page: Page): Promise<Set<string>> {
  const droppedUrls = new Set<string>();
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    const isDropped = ['POST', 'PATCH'].includes(request.method) && !droppedUrls.has(request.url);
    if (isDropped) droppedUrls.add(request.url);
    const command = isDropped
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueRequest', { requestId });
    // The app may have cancelled the request meanwhile.
    command.catch(() => undefined);
  });
  // Playwright's own routing cannot forward the file of a multipart request.
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: `${API_URL}/*`, requestStage: 'Response' }],
  });
  return droppedUrls;
}

async function openEventExpenses(page: Page) {
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Expenses' }).click();
}

test('an offline contact, note and expense with a receipt survive a restart and arrive once, even when the first responses are lost', async ({
  owner,
  openPhone,
}) => {
  test.slow();
  const event = await createEvent(owner);
  const phone = await openPhone(owner);
  const { page } = phone;
  await openEventExpenses(page);
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await phone.setOffline(true);
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount before VAT' }).fill('500');
  await page.getByRole('button', { name: 'Add 15%' }).click();
  await page.getByRole('button', { name: 'Catering' }).click();
  await phone.pickFile(page.getByRole('button', { name: 'Take photo' }), RECEIPT);
  await expect(page.getByRole('button', { name: 'Remove image: Receipt' })).toBeVisible();
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByRole('button', { name: /Catering.*Waiting to sync/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).first().click();
  await submitNewContact(page, 'Layla Hassan', '055 000 0123');
  await submitNote(page, 'Met at the summit');

  await phone.restartApp();

  await openEventExpenses(page);
  await page.getByRole('button', { name: /Catering.*Waiting to sync/ }).click();
  await expect(page.getByText('Upload pending')).toBeVisible();

  const droppedUrls = await dropFirstResponses(page);
  await phone.setOffline(false);

  await expect(page.getByText('Upload pending')).toHaveCount(0, { timeout: 60_000 });
  await expect(page.getByRole('img', { name: 'Receipt' })).toBeVisible();
  expect(droppedUrls.size).toBe(5);
  const contacts = await owner.get<Schemas['ContactPage']>('/contacts');
  expect(contacts.items).toMatchObject([{ name: 'Layla Hassan', phone: '+966550000123' }]);
  expect(await owner.get(`/contacts/${contacts.items[0]?.id}/timeline`)).toMatchObject({
    items: [{ text: 'Met at the summit' }],
  });
  expect(await owner.get(`/events/${event.id}/expenses`)).toMatchObject({
    items: [{ amount: '500.00', vatAmount: '75.00', receiptId: expect.any(String) }],
  });
});

test('a refused contact is listed with its note, and both arrive once it is corrected', async ({
  owner,
  openPhone,
}) => {
  const phone = await openPhone(owner);
  const { page } = phone;
  await expect(page.getByRole('tab', { name: 'CRM' })).toBeVisible();
  await phone.setOffline(true);
  await submitNewContact(page, 'Layla Hassan', '1234567');
  await submitNote(page, 'Met at the summit');
  await phone.setOffline(false);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText(/Enter a valid phone number/)).toBeVisible();
  await expect(page.getByText(/Waiting for a change above/)).toBeVisible();
  await page.getByRole('button', { name: /Edit .?Layla Hassan/ }).click();
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill('0550000123');
  await page.getByRole('button', { name: 'Save contact' }).click();

  await expect(page.getByText('Nothing needs your attention')).toBeVisible();
  const [contact] = (await owner.get<Schemas['ContactPage']>('/contacts')).items;
  await expect
    .poll(() => owner.get(`/contacts/${contact?.id}/timeline`))
    .toMatchObject({ items: [{ text: 'Met at the summit' }] });
});
