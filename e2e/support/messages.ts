import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { STUBS_URL } from './urls';

export const WHATSAPP_CREDENTIALS = {
  phoneNumberId: '800',
  businessAccountId: '900',
  accessToken: 'test-access-token',
  appSecret: 'test-app-secret',
};

/** A number outside the seeded range. Parallel tests share the stub, so each needs its own. */
export function createPhone(): string {
  return `+96656${randomInt(1_000_000, 10_000_000)}`;
}

export function connectWhatsApp(owner: Account) {
  return owner.put('/whatsapp/settings', WHATSAPP_CREDENTIALS);
}

/** Makes the stub refuse `phone` with Meta's `errorCode`, or accept it again for null. */
export async function setWhatsAppError(phone: string, errorCode: number | null): Promise<void> {
  await fetch(`${STUBS_URL}/whatsapp/scenarios/${encodeURIComponent(phone)}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ error_code: errorCode }),
  });
}

export async function countWhatsAppMessages(phone: string): Promise<number> {
  const response = await fetch(`${STUBS_URL}/whatsapp/messages?to=${encodeURIComponent(phone)}`);
  return ((await response.json()) as unknown[]).length;
}

export async function openMessagesTab(page: Page, eventName: string, tabName = 'Messages') {
  await page.getByText(eventName).first().click();
  await page.getByRole('tab', { name: tabName }).click();
}
