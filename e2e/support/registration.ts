import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Account, Schemas } from './accounts';
import { API_URL } from './urls';

export function createSlug(): string {
  return `event-${randomUUID().slice(0, 8)}`;
}

/** Returns the URL of the published page. */
export async function publishMicrosite(account: Account, eventId: string): Promise<string> {
  const slug = createSlug();
  await account.put(`/events/${eventId}/microsite`, {
    slug,
    published: true,
    description: {
      en: 'An evening with the people building payments across the Gulf.',
      ar: 'أمسية مع صنّاع المدفوعات في الخليج.',
    },
  });
  return `${API_URL}/e/${slug}`;
}

export async function listTicketTypes(account: Account, eventId: string) {
  const page = await account.get<Schemas['TicketTypePage']>(`/events/${eventId}/ticket-types`);
  return page.items;
}

/** Changes the "General admission" type that a new event starts with. */
export async function updateDefaultTicketType(
  account: Account,
  eventId: string,
  changes: Schemas['TicketTypePatch'],
) {
  const [ticketType] = await listTicketTypes(account, eventId);
  await account.patch(`/ticket-types/${ticketType?.id}`, changes);
}

/** Fills and submits the form of the open microsite, in either language. */
export async function submitRegistration(page: Page, name: string, email: string) {
  await page.getByLabel(/^(Full name|الاسم الكامل)$/).fill(name);
  await page.getByLabel(/^(Email|البريد الإلكتروني)$/).fill(email);
  await page.getByRole('button', { name: /^(Register|سجّل الآن)$/ }).click();
}
