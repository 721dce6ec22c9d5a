import { expect, test } from './support';
import {
  addLegalDetails,
  createAcceptedQuotation,
  createEventWithClient,
  openQuotation,
  STAGE_LINE,
} from './support/billing';
import { createMember } from './support/members';

test('Convert turns an accepted 2 × 1,000 at 15% into an invoice of 2,300 and is then greyed out', async ({
  owner,
  openPhone,
}) => {
  await addLegalDetails(owner);
  await createAcceptedQuotation(owner);
  const { page } = await openPhone(owner);
  await openQuotation(page);

  await page.getByRole('button', { name: 'Convert to invoice' }).click();

  await expect(page.getByRole('heading', { name: 'INV-00001' })).toBeVisible();
  await expect(page.getByText('Total 2,300.00')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Already invoiced')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Convert to invoice' })).toBeDisabled();
});

test('a quotation is written with live totals, then submitted, sent and accepted', async ({
  owner,
  openPhone,
}) => {
  await createEventWithClient(owner);
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('button', { name: 'New quotation' }).click();
  await page.getByRole('button', { name: /^Event/ }).click();
  await page.getByRole('dialog').getByText('Riyadh Fintech Summit').click();

  await page.getByRole('button', { name: 'Add line' }).click();
  await page.getByLabel('Description').fill('Stage production');
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Unit price').fill('1000');
  await expect(page.getByRole('dialog').getByText('SAR 2,300.00')).toBeVisible();
  await page.getByRole('button', { name: 'Save and add another' }).click();
  await page.getByLabel('Description').fill('Catering');
  await page.getByLabel('Unit price').fill('١٢٥٠٫٥٠');
  await page.getByRole('button', { name: 'Save line' }).click();
  await expect(page.getByText('SAR 3,738.08')).toBeVisible();
  await page.getByRole('button', { name: 'Save quotation' }).click();

  await page.getByRole('button', { name: 'Submit for approval' }).click();
  await expect(page.getByText('No approval needed')).toBeVisible();
  await page.getByRole('button', { name: 'Mark sent' }).click();
  await page.getByRole('button', { name: 'Accepted', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Convert to invoice' })).toBeEnabled();
  await expect(page.getByText('SAR 3,738.08')).toBeVisible();
});

test('Convert without a VAT number opens the legal form and then continues', async ({
  owner,
  openPhone,
}) => {
  await createAcceptedQuotation(owner);
  const { page } = await openPhone(owner);
  await openQuotation(page);

  await page.getByRole('button', { name: 'Convert to invoice' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('VAT number');
  await page.getByRole('button', { name: 'Add details' }).click();
  await page.getByLabel('Legal name').fill('Test Co LLC');
  await page.getByLabel('VAT number').fill('300000000000003');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'INV-00001' })).toBeVisible();
});

test('Convert offline fails at once with "needs connection"', async ({ owner, openPhone }) => {
  await createAcceptedQuotation(owner);
  const phone = await openPhone(owner);
  await openQuotation(phone.page);
  const convertButton = phone.page.getByRole('button', { name: 'Convert to invoice' });
  await expect(convertButton).toBeEnabled();
  await phone.setOffline(true);

  await convertButton.click();

  await expect(phone.page.getByText('needs connection')).toBeVisible();
});

test('editing with a suggested line returns an accepted quotation to draft', async ({
  owner,
  openPhone,
}) => {
  await createAcceptedQuotation(owner);
  const { page } = await openPhone(owner);
  await openQuotation(page);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await page.getByRole('button', { name: 'Add line' }).click();
  await page.getByRole('dialog').getByText('Stage production').click();
  await page.getByRole('button', { name: 'Save line' }).click();
  await page.getByRole('button', { name: 'Save quotation' }).click();

  await expect(page.getByRole('button', { name: 'Submit for approval' })).toBeVisible();
  await expect(page.getByText('SAR 3,450.00')).toHaveCount(1);
});

test('an approver returns a quotation to draft with a reason', async ({ owner, openPhone }) => {
  const manager = await createMember(owner, 'manager');
  const references = await createEventWithClient(owner);
  const { id } = await manager.post('/quotations', { ...references, lines: [STAGE_LINE] });
  await manager.post(`/quotations/${id}/submit`);
  const { page } = await openPhone(owner);
  await openQuotation(page);

  await page.getByRole('button', { name: 'Reject QUO-00001' }).click();
  await page.getByLabel('Reason').fill('Add the lighting');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await expect(page.getByText('Returned for changes')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Add the lighting')).toBeVisible();
});
