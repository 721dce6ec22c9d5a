import { decodeQrCode, expect, renderPrintJob, test } from './support';
import {
  createEventWithClient,
  createInvoice,
  openInvoice,
  payInvoice,
  STAGE_LINE,
  addLegalDetails,
} from './support/billing';
import { onboardWorkspace } from './support/einvoicing';

test('a payment of 1,000 on 2,300 sets Partially paid, and a further 1,500 is refused', async ({
  owner,
  openPhone,
}) => {
  await createInvoice(owner);
  const { page } = await openPhone(owner);
  await openInvoice(page);
  const sheet = page.getByRole('dialog');

  async function recordPayment(amount: string) {
    await page.getByRole('button', { name: 'Record payment' }).click();
    await sheet.getByLabel('Amount').fill(amount);
    await sheet.getByRole('button', { name: 'Record payment' }).click();
  }

  await recordPayment('1000');
  await expect(page.getByText('Partially paid').last()).toBeVisible();
  await expect(page.getByText('Paid 1,000.00')).toBeVisible();
  await recordPayment('1500');

  await expect(sheet.getByText('Amount exceeds balance')).toBeVisible();
});

test('a mistyped payment is reversed with a reason', async ({ owner, openPhone }) => {
  await payInvoice(owner, await createInvoice(owner), '230');
  const { page } = await openPhone(owner);
  await openInvoice(page);

  await page.getByRole('button', { name: /^Reverse SAR/ }).click();
  await page.getByLabel('Reason').fill('Wrong invoice');
  await page.getByRole('button', { name: 'Reverse entry' }).click();

  await expect(page.getByText('Paid 0.00')).toBeVisible();
});

test('crediting 400 net of a paid invoice leads to a refund of 460', async ({
  owner,
  openPhone,
}) => {
  await payInvoice(owner, await createInvoice(owner), '2300');
  const { page } = await openPhone(owner);
  await openInvoice(page);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Issue credit note' }).click();

  await page.getByLabel('Reason').fill('Smaller stage');
  await page.getByRole('radio', { name: 'Part of it' }).click();
  await page.getByLabel('Stage production').fill('400');
  await page.getByRole('button', { name: 'Issue credit note' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('460.00');
  await page.getByRole('button', { name: 'Issue', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'CN-00001' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Record refund' }).click();
  await page.getByRole('button', { name: 'Full amount' }).click();
  await page.getByLabel('Reason').fill('Credit note');
  await page.getByRole('dialog').getByRole('button', { name: 'Record refund' }).click();
  await expect(page.getByText('Paid 1,840.00')).toBeVisible();
});

test('an invoice without a quotation asks why a line has 0% VAT', async ({ owner, openPhone }) => {
  await addLegalDetails(owner);
  await createEventWithClient(owner);
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await page.getByRole('button', { name: 'New invoice' }).click();
  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByRole('dialog').getByText('Sara Al-Dossari').click();
  await page.getByRole('button', { name: 'Add line' }).click();
  await page.getByLabel('Description').fill('Planning abroad');
  await page.getByLabel('Unit price').fill('5000');
  await page.getByLabel('VAT rate').fill('0');

  await page.getByRole('button', { name: 'Save line' }).click();
  await expect(page.getByText('This field is required')).toBeVisible();
  await page.getByRole('button', { name: /^VAT category/ }).click();
  await page.getByText('Export of services').click();
  await page.getByRole('button', { name: 'Save line' }).click();
  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await page.getByRole('button', { name: 'Issue', exact: true }).click();

  await expect(page.getByText('Total 5,000.00')).toBeVisible();
  await expect(page.getByText('Export of services')).toBeVisible();
});

test('Share PDF gives a 60-line invoice on several pages, with its QR code', async ({
  owner,
  openPhone,
  page: printPage,
}) => {
  const invoice = await createInvoice(owner, Array(60).fill(STAGE_LINE));
  const phone = await openPhone(owner);
  await openInvoice(phone.page);

  await phone.page.getByRole('button', { name: 'Share PDF' }).click();

  const { name, printJob } = await phone.waitForSharedFile();
  if (!printJob) throw new Error(`The shared file ${name} did not come from the printer.`);
  await renderPrintJob(printPage, printJob);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(name).toBe('INV-00001.pdf');
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  expect(await decodeQrCode(printPage.getByAltText('QR code'))).toBe(invoice.einvoice?.qrBase64);
});

test('an invoice refused for the client’s details opens the client and keeps its lines', async ({
  owner,
  openPhone,
}) => {
  await onboardWorkspace(owner);
  const { clientId } = await createEventWithClient(owner);
  await owner.patch(`/contacts/${clientId}`, { vatNumber: '310000000000003' });
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await page.getByRole('button', { name: 'New invoice' }).click();
  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByRole('dialog').getByText('Sara Al-Dossari').click();
  await page.getByRole('button', { name: 'Add line' }).click();
  await page.getByLabel('Description').fill('Stage production');
  await page.getByLabel('Unit price').fill('5000');
  await page.getByRole('button', { name: 'Save line' }).click();
  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await page.getByRole('button', { name: 'Issue', exact: true }).click();

  await page.getByRole('alertdialog').getByRole('button', { name: 'Edit client' }).click();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue(
    'Sara Al-Dossari',
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('SAR 5,750.00')).toBeVisible();
});
