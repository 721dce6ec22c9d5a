import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { createEmail, createOwner, expect, test, type Account, type Schemas } from './support';
import { createEvent } from './support/events';
import {
  createSlug,
  listTicketTypes,
  publishMicrosite,
  submitRegistration,
  updateDefaultTicketType,
} from './support/registration';

async function openEventTab(page: Page, tab: string) {
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: tab }).click();
}

async function listFieldLabels(owner: Account, eventId: string) {
  const { items } = await owner.get<Schemas['FormFieldPage']>(`/events/${eventId}/form-fields`);
  return items.map(({ label }) => label.en);
}

async function createEventWithFields(owner: Account) {
  const event = await createEvent(owner);
  for (const label of ['Company', 'Job title', 'City']) {
    await owner.post(`/events/${event.id}/form-fields`, { kind: 'text', label: { en: label } });
  }
  return event;
}

test('a sales start is entered and shown in the event’s time zone, not the phone’s', async ({
  owner,
  openPhone,
}) => {
  const event = await createEvent(owner, {
    startAt: '2099-03-01T06:00:00Z',
    endAt: '2099-03-01T14:00:00Z',
  });
  const phone = await openPhone(owner);
  const { page } = phone;
  await openEventTab(page, 'Registration');

  await page.getByRole('button', { name: 'Add ticket type' }).click();
  await page.getByLabel('Ticket name').fill('Early bird');
  await page.getByLabel('Price before VAT').fill('200');
  await expect(page.getByText(/Guests pay .*230\.00/)).toBeVisible();
  await page.getByLabel('Quantity').fill('20');
  await phone.pickDateTime(page.getByRole('button', { name: /Sales start, date/ }), '2099-02-10');
  await phone.pickDateTime(page.getByRole('button', { name: /Sales start, time/ }), '09:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Early bird/ })).toContainText(/10 Feb.*9:00.AM/);
  const [, ticketType] = await listTicketTypes(owner, event.id);
  expect(ticketType?.salesStart).toBe('2099-02-10T06:00:00+00:00');
});

test('a required select field appears on the public page', async ({ owner, openPhone, page }) => {
  const url = await publishMicrosite(owner, (await createEvent(owner)).id);
  const { page: app } = await openPhone(owner);
  await openEventTab(app, 'Registration');

  await app.getByRole('button', { name: 'Add field' }).click();
  await app.getByRole('radio', { name: 'Select' }).click();
  await app.getByLabel('Label in English').fill('Meal');
  await app.getByLabel('Label in Arabic').fill('الوجبة');
  await app.getByLabel('Options').fill('Lamb\nFish');
  await app.getByRole('button', { name: 'Save' }).click();
  await app.getByRole('switch', { name: 'Require Meal' }).click();

  await expect(async () => {
    await page.goto(`${url}?lang=ar`);
    expect(await page.getByLabel('الوجبة').getAttribute('required')).toBe('');
  }).toPass();
  await expect(page.getByRole('option')).toHaveText(['اختر…', 'Lamb', 'Fish']);
});

test('a field moves up without a drag', async ({ owner, openPhone }) => {
  const event = await createEventWithFields(owner);
  const { page } = await openPhone(owner);
  await openEventTab(page, 'Registration');

  await page.getByRole('button', { name: 'Move City' }).click();
  await page.getByRole('button', { name: 'Move up' }).click();

  await expect(page.getByText('Field 2 of 3')).toBeVisible();
  await expect
    .poll(() => listFieldLabels(owner, event.id))
    .toEqual(['Company', 'City', 'Job title']);
});

test('a field is dragged to another position', async ({ owner, openPhone }) => {
  const event = await createEventWithFields(owner);
  const { page } = await openPhone(owner);
  await openEventTab(page, 'Registration');

  await page.getByRole('button', { name: 'Move Company' }).hover();
  const target = await page.getByRole('button', { name: 'Move City' }).boundingBox();
  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(target!.x + target!.width / 2, target!.y + target!.height / 2, {
    steps: 40,
  });
  await page.mouse.up();

  await expect
    .poll(() => listFieldLabels(owner, event.id))
    .toEqual(['Job title', 'City', 'Company']);
});

test('a slug that another workspace holds shows "Slug in use" while typing', async ({
  owner,
  openPhone,
}) => {
  const otherOwner = await createOwner();
  const slug = createSlug();
  await otherOwner.put(`/events/${(await createEvent(otherOwner)).id}/microsite`, { slug });
  await createEvent(owner);
  const { page } = await openPhone(owner);
  await openEventTab(page, 'Microsite');
  await page.getByRole('button', { name: 'Edit page' }).click();

  await page.getByLabel('Page address').fill(slug);
  await expect(page.getByText('Slug in use')).toBeVisible();

  await page.getByLabel('Page address').fill(`${slug}-2`);
  await expect(page.getByText(/is available/)).toBeVisible();
});

test('the preview shows the cover before publishing', async ({ owner, openPhone }) => {
  await createEvent(owner);
  const phone = await openPhone(owner);
  const { page } = phone;
  await openEventTab(page, 'Microsite');
  const buffer = PNG.sync.write(new PNG({ width: 160, height: 90 }));
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await phone.pickFile(page.getByRole('button', { name: 'Choose image: Cover image' }), {
    name: 'cover.png',
    mimeType: 'image/png',
    buffer,
  });
  await saveResponse;

  const previewPromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Preview' }).click();
  const preview = await previewPromise;

  await expect(preview.getByRole('heading', { name: 'Riyadh Fintech Summit' })).toBeVisible();
  await expect(preview.locator('img.cover')).toHaveJSProperty('naturalWidth', 160);
});

test('a published address is shared, and stops working after Unpublish', async ({
  owner,
  openPhone,
  request,
}) => {
  const url = await publishMicrosite(owner, (await createEvent(owner)).id);
  const phone = await openPhone(owner);
  const { page } = phone;
  await openEventTab(page, 'Microsite');

  await page.getByRole('button', { name: 'Share' }).click();
  expect(await phone.waitForSharedText()).toBe(url);
  await page.getByRole('button', { name: 'Unpublish' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Unpublish' }).click();

  await expect(page.getByText('Not published')).toBeVisible();
  expect((await request.get(url)).status()).toBe(404);
});

test('a paid ticket goes from registration to a paid invoice', async ({
  owner,
  openPhone,
  page,
}) => {
  await owner.patch('/workspace', { legalName: 'Test Co', vatNumber: '310122393500003' });
  const event = await createEvent(owner);
  await updateDefaultTicketType(owner, event.id, { price: '400' });
  await page.goto(await publishMicrosite(owner, event.id));
  await submitRegistration(page, 'Layla Nasser', createEmail());
  await expect(page.getByText(/Payment due: SAR.460\.00/)).toBeVisible();
  const { page: app } = await openPhone(owner);
  await openEventTab(app, 'Guests');

  await app.getByRole('button', { name: /Layla Nasser/ }).click();
  await app.getByRole('button', { name: 'Record payment' }).click();
  await app.getByRole('button', { name: 'Record and issue invoice' }).click();

  await expect(app.getByRole('button', { name: /INV-00001/ })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Payment received')).toBeVisible();
});
