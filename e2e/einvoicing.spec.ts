import type { Page } from '@playwright/test';

import { decodeQrCode, expect, test, type Schemas } from './support';
import { openInvoice } from './support/billing';
import {
  completeLegalDetails,
  issueInvoice,
  onboardWorkspace,
  setZatcaMode,
  STUB_OTP,
} from './support/einvoicing';

async function openEInvoicing(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'E-invoicing' }).click();
}

async function submitOtp(page: Page, buttonName: string, otp: string): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('textbox', { name: 'Code from Fatoora' }).fill(otp);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('an owner completes the checklist and connects with the second code', async ({
  owner,
  openPhone,
}) => {
  await completeLegalDetails(owner);
  await owner.patch('/workspace', { postalCode: null });
  const { page } = await openPhone(owner);
  await openEInvoicing(page);
  await expect(page.getByLabel('Postal code (5 digits), needed')).toBeVisible();

  await page.getByRole('button', { name: 'Complete legal details' }).click();
  await page.getByRole('textbox', { name: 'Postal code' }).fill('12211');
  await page.getByRole('button', { name: 'Save' }).click();
  await submitOtp(page, 'Connect to ZATCA', '000000');
  await expect(page.getByText('ZATCA didn’t accept the code')).toBeVisible();
  await submitOtp(page, 'Enter a new code', STUB_OTP);

  await expect(page.getByRole('button', { name: 'Renew certificate' })).toBeVisible();
  await expect(page.getByText('Valid until')).toBeVisible();
});

test('onboarding continues where an outage stopped it', async ({ owner, openPhone }) => {
  const vatNumber = await completeLegalDetails(owner);
  await setZatcaMode(vatNumber, 'offline', 'CHECK-4');
  const { page } = await openPhone(owner);
  await openEInvoicing(page);
  await submitOtp(page, 'Connect to ZATCA', STUB_OTP);
  await expect(page.getByText('ZATCA didn’t answer')).toBeVisible();
  await expect(page.getByText('3 of 6')).toBeVisible();

  await setZatcaMode(vatNumber, 'normal', 'CHECK-4');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Valid until')).toBeVisible();
});

test('a cleared invoice shows ZATCA’s QR code and shares its XML', async ({ owner, openPhone }) => {
  const vatNumber = await onboardWorkspace(owner);
  const { id } = await issueInvoice(owner, 'business');
  const phone = await openPhone(owner);
  await openInvoice(phone.page);
  await expect(phone.page.getByText(/^Cleared by ZATCA on/)).toBeVisible();

  await phone.page.getByRole('button', { name: 'Enlarge the QR code' }).click();
  const qrSheet = phone.page.getByRole('dialog', { name: 'E-invoice QR code' });
  const qrContent = await decodeQrCode(qrSheet.getByRole('img', { name: 'E-invoice QR code' }));
  await qrSheet.getByRole('button', { name: 'Close' }).click();
  await phone.page.getByRole('button', { name: 'Share XML' }).click();

  const file = await phone.waitForSharedFile();
  const { einvoice } = await owner.get<Schemas['Invoice']>(`/invoices/${id}`);
  expect(qrContent).toBe(einvoice?.qrBase64);
  expect(file.content.toString()).toContain(qrContent);
  expect(file.name).toMatch(new RegExp(`^${vatNumber}_\\d{8}T\\d{6}_INV-00001\\.xml$`));
});

test('a rejected invoice is cleared after correcting the client', async ({ owner, openPhone }) => {
  const vatNumber = await onboardWorkspace(owner);
  await setZatcaMode(vatNumber, 'reject');
  await issueInvoice(owner, 'business');
  const { page } = await openPhone(owner);
  await openInvoice(page);
  await expect(page.getByText(/BR-KSA-44/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share XML' })).toBeHidden();

  await setZatcaMode(vatNumber, 'normal');
  await page.getByRole('button', { name: 'Edit client' }).click();
  await page.getByRole('textbox', { name: 'VAT number' }).fill('311111111111113');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Retry submission' }).click();

  await expect(page.getByText(/^Cleared by ZATCA on/)).toBeVisible();
  await expect(page.getByText('311111111111113')).toBeVisible();
  await expect(page.getByText(/BR-KSA-44/)).toBeHidden();
});

test('an invoice issued during an outage waits, and is reported on request', async ({
  owner,
  openPhone,
}) => {
  const vatNumber = await onboardWorkspace(owner);
  await setZatcaMode(vatNumber, 'offline');
  await issueInvoice(owner, 'consumer');
  const { page } = await openPhone(owner);
  await openInvoice(page);
  await expect(page.getByText(/try again every 15 minutes/)).toBeVisible();

  await setZatcaMode(vatNumber, 'normal');
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByText(/^Reported to ZATCA on/)).toBeVisible();
});
