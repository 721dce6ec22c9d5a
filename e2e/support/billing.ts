import type { Page } from '@playwright/test';

import type { Account, Schemas } from './accounts';
import { createEvent } from './events';

/** Totals 2,300. */
export const STAGE_LINE = {
  description: 'Stage production',
  qty: '2',
  unitPrice: '1000',
  vatRate: '0.15',
};

export function addLegalDetails(owner: Account) {
  return owner.patch('/workspace', { legalName: 'شركة ليالي نجد', vatNumber: '300000000000003' });
}

export async function createEventWithClient(owner: Account) {
  const client = await owner.post('/contacts', { kind: 'client', name: 'Sara Al-Dossari' });
  const event = await createEvent(owner, { clientId: client.id });
  return { clientId: client.id, eventId: event.id };
}

export async function createSentQuotation(
  owner: Account,
  fields: Partial<Schemas['QuotationCreate']> = {},
) {
  const references = await createEventWithClient(owner);
  const { id } = await owner.post('/quotations', { ...references, lines: [STAGE_LINE], ...fields });
  await owner.post(`/quotations/${id}/submit`);
  const quotation = await owner.post<Schemas['Quotation']>(`/quotations/${id}/send`);
  return { ...quotation, publicUrl: String(quotation.publicUrl) };
}

export async function createAcceptedQuotation(owner: Account): Promise<void> {
  const { id } = await createSentQuotation(owner);
  await owner.post(`/quotations/${id}/accept`);
}

export async function createInvoice(owner: Account, lines = [STAGE_LINE]) {
  await addLegalDetails(owner);
  const references = await createEventWithClient(owner);
  return owner.post<Schemas['Invoice']>('/invoices', { ...references, lines });
}

export function payInvoice(owner: Account, invoice: Schemas['Invoice'], amount: string) {
  return owner.post(`/invoices/${invoice.id}/payments`, { amount, method: 'transfer' });
}

export async function openQuotation(page: Page, number = 'QUO-00001'): Promise<void> {
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('button', { name: number }).click();
}

export async function openInvoice(page: Page, number = 'INV-00001'): Promise<void> {
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await page.getByRole('button', { name: number }).click();
}
