import type { Page } from '@playwright/test';

/** Fills the contact form from the CRM tab, and submits it. */
export async function submitNewContact(page: Page, name: string, phoneNumber = '') {
  await page.getByRole('tab', { name: 'CRM' }).click();
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill(phoneNumber);
  await page.getByRole('button', { name: 'Save contact' }).click();
}

/** Adds a note on the open Contact detail screen. */
export async function submitNote(page: Page, text: string) {
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await page.getByRole('button', { name: 'Save note' }).click();
  await page.getByRole('dialog', { name: 'Add note' }).waitFor({ state: 'detached' });
}
