import { expect, test } from './support';
import { createSentQuotation, openQuotation } from './support/billing';

test('Duplicate opens a draft with the next number', async ({ owner, openPhone }) => {
  await createSentQuotation(owner);
  const { page } = await openPhone(owner);
  await openQuotation(page);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByText('Duplicate').click();

  await expect(page.getByRole('heading', { name: 'QUO-00002' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit for approval' })).toBeVisible();
});

test('Share PDF gives the quotation under its number', async ({ owner, openPhone }) => {
  await createSentQuotation(owner);
  const phone = await openPhone(owner);
  await openQuotation(phone.page);

  await phone.page.getByRole('button', { name: 'More actions' }).click();
  await phone.page.getByRole('dialog').getByText('Share PDF').click();

  const { name, printJob } = await phone.waitForSharedFile();
  expect(name).toBe('QUO-00001.pdf');
  expect(printJob?.html).toContain('Stage production');
});
