import type { Locator } from '@playwright/test';

import { expect, test, type Schemas } from './support';
import { submitNewContact, submitNote } from './support/contacts';

/** Returns the digits and signs of `element` in the order in which they are drawn, from the left. */
function readVisualOrder(element: Locator): Promise<string> {
  return element.evaluate(({ firstChild }) => {
    const characters = [...(firstChild?.textContent ?? '')].map((character, index) => {
      const range = document.createRange();
      range.setStart(firstChild as Node, index);
      range.setEnd(firstChild as Node, index + 1);
      return { character, x: range.getBoundingClientRect().x };
    });
    return characters
      .filter(({ character }) => /[+\d]/.test(character))
      .sort((first, second) => first.x - second.x)
      .map(({ character }) => character)
      .join('');
  });
}

test('a lead gets a note and is converted to a client', async ({ owner, openPhone }) => {
  const lead = await owner.post('/contacts', { kind: 'lead', name: 'Munira Subaie' });
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'CRM' }).click();
  await page.getByRole('radio', { name: /Leads\s*1/ }).click();
  await page.getByRole('button', { name: /Munira Subaie/ }).click();

  await submitNote(page, 'Wants a launch in April');
  await page.getByRole('button', { name: 'Convert to client' }).click();

  await expect(page.getByText('Converted to a client')).toBeVisible();
  await expect(page.getByText('Wants a launch in April')).toBeVisible();
  expect(await owner.get(`/contacts/${lead.id}`)).toMatchObject({ kind: 'client' });
});

test('the server’s refusal appears beside its field', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);

  await submitNewContact(page, 'Layla Hassan', '1234567');

  await expect(page.getByText(/Enter a valid phone number, with its country code/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue(
    'Layla Hassan',
  );
});

test('an edit sends only the changed fields', async ({ owner, openPhone }) => {
  await owner.post('/contacts', { kind: 'client', name: 'Layla Hassan', phone: '0550000123' });
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'CRM' }).click();
  await page.getByRole('button', { name: /Layla Hassan/ }).click();
  await page.getByRole('button', { name: 'Edit contact' }).click();
  await page.getByRole('textbox', { name: 'Tags' }).fill('VIP');

  const [request] = await Promise.all([
    page.waitForRequest((candidate) => candidate.method() === 'PATCH'),
    page.getByRole('button', { name: 'Save contact' }).click(),
  ]);

  expect(request.postDataJSON()).toEqual({ tags: ['VIP'] } satisfies Schemas['ContactPatch']);
});

test('search finds a saved contact by its local phone number offline', async ({
  owner,
  openPhone,
}) => {
  await owner.post('/contacts', { kind: 'client', name: 'Layla Hassan', phone: '+966550000123' });
  await owner.post('/contacts', { kind: 'vendor', name: 'Adel Mansour' });
  const phone = await openPhone(owner);
  await phone.page.getByRole('tab', { name: 'CRM' }).click();
  await expect(phone.page.getByText('Adel Mansour')).toBeVisible();
  await phone.setOffline(true);

  await phone.page.getByPlaceholder('Name, company or phone').fill('0550000123');

  await expect(phone.page.getByText('Adel Mansour')).toBeHidden();
  await expect(phone.page.getByText('Layla Hassan')).toBeVisible();
});

test('a phone number reads in order in Arabic', async ({ owner, openPhone }) => {
  await owner.post('/contacts', { kind: 'client', name: 'سارة الدوسري', phone: '055 000 0123' });
  const { page } = await openPhone(owner, { language: 'ar' });
  await page.getByRole('tab').nth(1).click();

  expect(await readVisualOrder(page.getByText(/966/))).toBe('+966550000123');
});
