import type { Page } from '@playwright/test';

import type { Account, Schemas } from './accounts';

export function createGuest(
  account: Account,
  eventId: string,
  fields: Partial<Schemas['GuestCreate']> = {},
) {
  const body = { name: 'Layla Nasser', ...fields };
  return account.post<Schemas['Guest']>(`/events/${eventId}/guests`, body);
}

export async function listGuests(account: Account, eventId: string) {
  return (await account.get<Schemas['GuestPage']>(`/events/${eventId}/guests`)).items;
}

export function buildCsvFile(content: string) {
  return { name: 'guests.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
}

/** From the Events list, in English. */
export async function openGuestsTab(page: Page, eventName = 'Riyadh Fintech Summit') {
  await page.getByRole('button', { name: eventName }).click();
  await page.getByRole('tab', { name: 'Guests' }).click();
}

export async function chooseListAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Guest list actions' }).click();
  await page.getByRole('button', { name }).click();
}
