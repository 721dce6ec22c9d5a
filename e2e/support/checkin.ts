import { expect, type Page } from '@playwright/test';

import type { Account, Schemas } from './accounts';
import { createEvent } from './events';

export const GREEN = 'rgb(21, 128, 61)';
export const AMBER = 'rgb(255, 193, 7)';
export const RED = 'rgb(198, 40, 40)';
export const DAY_MS = 86_400_000;

export async function expectResult(
  page: Page,
  color: string,
  text: string | RegExp,
): Promise<void> {
  await expect(page.getByRole('alert').filter({ hasText: text })).toHaveCSS(
    'background-color',
    color,
  );
}

/** The fields of an event with daily check-in that started `dayCount` days ago. */
export function buildDailyFields(dayCount: number) {
  return {
    isDailyCheckIn: true,
    startAt: new Date(Date.now() - dayCount * DAY_MS).toISOString(),
    endAt: new Date(Date.now() + DAY_MS / 4).toISOString(),
  };
}

/** An event with one guest for each of `names`, in the same order. */
export async function createEventWithGuests<const Names extends readonly string[]>(
  account: Account,
  names: Names,
  fields?: Parameters<typeof createEvent>[1],
) {
  const event = await createEvent(account, fields);
  const guests: Schemas['Guest'][] = [];
  for (const name of names) {
    guests.push(await account.post<Schemas['Guest']>(`/events/${event.id}/guests`, { name }));
  }
  return { event, guests: guests as { [Index in keyof Names]: Schemas['Guest'] } };
}

export function getLiveFigures(account: Account, eventId: string) {
  return account.get<Schemas['LiveFigures']>(`/events/${eventId}/live`);
}

/** Opens the scanner from the Events list, and waits until the phone has the guest list. */
export async function openScanner(page: Page, eventName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(eventName) }).click();
  await page.getByRole('button', { name: 'Open the scanner' }).click();
  await expect(page.getByText(/Guest list (is up to date|updated)/)).toBeVisible();
}

export async function openCommandCenter(page: Page, eventName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(eventName) }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Command center' }).click();
  await expect(page.getByText('of capacity')).toBeVisible();
}
