import type { Page } from '@playwright/test';

import { expect, test, type Account } from './support';

async function issuePartlyPaidInvoice(owner: Account): Promise<void> {
  await owner.patch('/workspace', { legalName: 'Test Co', vatNumber: '300000000000003' });
  const client = await owner.post('/contacts', { kind: 'client', name: 'نجم المالية' });
  const line = { description: 'Stage', qty: '2', unitPrice: '1000', vatRate: '0.15' };
  const invoice = await owner.post('/invoices', { clientId: client.id, lines: [line] });
  await owner.post(`/invoices/${invoice.id}/payments`, { amount: '1000', method: 'cash' });
}

async function openReports(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Reports' }).click();
}

test.beforeEach(({ owner }) => issuePartlyPaidInvoice(owner));

test('net cash follows the chosen period', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);
  await openReports(page);
  await expect(page.getByText(/^SAR\s1,000.00$/)).toBeVisible();

  await page.getByRole('radio', { name: 'Last quarter' }).click();

  await expect(page.getByText(/^SAR\s0.00$/)).toBeVisible();
});

test('the VAT report lists sales by rate', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);
  await openReports(page);

  await page.getByRole('button', { name: /^VAT report/ }).click();

  await expect(page.getByRole('row', { name: /15%.*2,000.00.*300.00/ })).toBeVisible();
});

test('an unpaid invoice opens from the aging report', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);
  await openReports(page);

  await page.getByRole('button', { name: /^Unpaid invoices/ }).click();
  await page.getByRole('button', { name: /INV-00001/ }).click();

  await expect(page.getByRole('button', { name: 'Record payment' })).toBeVisible();
});

test('a shared report keeps its byte order mark and Arabic text', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner);
  const { page } = phone;
  await openReports(page);

  await page.getByRole('button', { name: 'Export a report' }).click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio', { name: 'Unpaid invoices' }).click();
  await page.getByRole('button', { name: 'Share CSV file' }).click();

  const { content } = await phone.waitForSharedFile();
  expect(content.toString()).toMatch(/^\ufeff"Invoice",.*\r\n"INV-00001","نجم المالية",/);
});
