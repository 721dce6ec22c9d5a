import {
  completeLegalDetails,
  issueInvoice,
  onboardWorkspace,
  setZatcaMode,
  STUB_OTP,
} from '../support/einvoicing';
import { test } from '../support/screenshots';

test('e-invoicing onboarding', async ({ owner, openPhone, t, capture }) => {
  const vatNumber = await completeLegalDetails(owner);
  await owner.patch('/workspace', { crNumber: null, postalCode: null });
  await setZatcaMode(vatNumber, 'offline', 'CHECK-4');
  const { page } = await openPhone(owner);
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await page.getByRole('tab', { name: t('app.tabs.settings') }).click();
  await pressButton(t('einvoicing.title'));
  await capture(page, 'einvoicing-checklist');

  await pressButton(t('einvoicing.actions.complete_details'));
  await page.getByRole('textbox', { name: t('settings.legal.cr_number') }).fill('1010000001');
  await page.getByRole('textbox', { name: t('settings.legal.postal_code') }).fill('12211');
  await pressButton(t('common.actions.save'));
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture(page, 'einvoicing-ready');

  await pressButton(t('einvoicing.actions.connect'));
  await page.getByRole('textbox', { name: t('einvoicing.otp.label') }).fill(STUB_OTP);
  await capture(page, 'einvoicing-otp');

  await pressButton(t('common.actions.continue'));
  await page.getByText(t('einvoicing.failures.unavailable.title')).waitFor();
  await capture(page, 'einvoicing-interrupted');

  await setZatcaMode(vatNumber, 'normal', 'CHECK-4');
  await pressButton(t('common.actions.retry'));
  await page.getByText(t('einvoicing.certificate.expires')).waitFor();
  await capture(page, 'einvoicing-connected');
});

test('e-invoice statuses', async ({ owner, openPhone, t, capture }) => {
  const vatNumber = await onboardWorkspace(owner);
  const invoices = [
    { number: 'INV-00001', mode: 'warn', buyer: 'business', state: 'cleared' },
    { number: 'INV-00002', mode: 'reject', buyer: 'business', state: 'rejected' },
    { number: 'INV-00003', mode: 'offline', buyer: 'consumer', state: 'pending' },
  ] as const;
  for (const { number, mode, buyer } of invoices) {
    await setZatcaMode(vatNumber, mode, number);
    await issueInvoice(owner, buyer);
  }
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
  await page.getByRole('radio', { name: t('finance.home.invoices') }).click();

  for (const { number, state } of invoices) {
    await page.getByRole('button', { name: number }).click();
    await page.getByText(t('einvoicing.title')).waitFor();
    await page.getByText(t('einvoicing.card.descriptions.pending')).waitFor({ state: 'hidden' });
    await capture(page, `einvoicing-invoice-${state}`);
    await page.getByRole('button', { name: t('common.actions.back') }).click();
  }
});
