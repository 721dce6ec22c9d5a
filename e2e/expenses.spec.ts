import { expect, test } from './support';
import { createEvent } from './support/events';

test('an expense is saved with a vendor that is added from its form', async ({
  owner,
  openPhone,
}) => {
  const event = await createEvent(owner);
  const { page } = await openPhone(owner);
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Expenses' }).click();
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount before VAT' }).fill('١٢٥٠٫٥٠');
  await page.getByRole('textbox', { name: 'Category' }).fill('Stage flowers');

  await page.getByRole('button', { name: 'Vendor', exact: true }).click();
  await page.getByRole('button', { name: 'New vendor' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Ward Florist');
  await page.getByRole('button', { name: 'Save contact' }).click();
  await page.getByRole('dialog', { name: 'New vendor' }).waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(
    page.getByRole('button', { name: /Ward Florist.*1,250.50.*Approved/ }),
  ).toBeVisible();
  expect(await owner.get(`/events/${event.id}/expenses`)).toMatchObject({
    items: [{ amount: '1250.50', vendor: { name: 'Ward Florist' } }],
  });
});
