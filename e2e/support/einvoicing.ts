import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Account, Schemas } from './accounts';
import { STAGE_LINE } from './billing';
import { STUBS_URL } from './urls';

export const STUB_OTP = '123345';

const NATIONAL_ADDRESS = {
  street: 'Olaya Street',
  buildingNumber: '2410',
  district: 'Al Olaya',
  city: 'Riyadh',
  postalCode: '12211',
};

/** Returns the VAT number, which is unique so that the stub's modes affect only this seller. */
export async function completeLegalDetails(owner: Account): Promise<string> {
  const vatNumber = `3${randomInt(10 ** 12, 10 ** 13)}3`;
  const details = { legalName: 'شركة ليالي نجد', crNumber: '1010000001', vatNumber };
  await owner.patch('/workspace', { ...details, ...NATIONAL_ADDRESS });
  return vatNumber;
}

/** Returns the seller's VAT number. */
export async function onboardWorkspace(owner: Account): Promise<string> {
  const vatNumber = await completeLegalDetails(owner);
  await owner.post('/einvoicing/onboarding', { otp: STUB_OTP });
  await expect
    .poll(async () => (await owner.get<Schemas['Workspace']>('/workspace')).einvoiceStatus)
    .toBe('active');
  return vatNumber;
}

/** `number` limits `mode` to one document. */
export async function setZatcaMode(vatNumber: string, mode: string, number?: string) {
  const response = await fetch(`${STUBS_URL}/zatca/modes/${vatNumber}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ mode, number }),
  });
  expect(response.status).toBe(204);
}

/** A business buyer gets a standard invoice, and a consumer a simplified one. */
export async function issueInvoice(owner: Account, buyer: 'business' | 'consumer') {
  const business = { company: 'Najm Capital', vatNumber: '310000000000003', ...NATIONAL_ADDRESS };
  const client = await owner.post('/contacts', {
    kind: 'client',
    name: 'Sara Al-Dossari',
    ...(buyer === 'business' && business),
  });
  return owner.post<Schemas['Invoice']>('/invoices', { clientId: client.id, lines: [STAGE_LINE] });
}
