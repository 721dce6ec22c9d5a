import { expect, test } from './support';
import { expectNoAxeViolations } from './support/accessibility';
import { createSentQuotation, openQuotation, STAGE_LINE } from './support/billing';

test('a quotation is accepted by its client from the copied link', async ({
  owner,
  openPhone,
  page: clientPage,
}) => {
  await createSentQuotation(owner);
  const { page } = await openPhone(owner);
  await openQuotation(page);
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();

  await clientPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await clientPage.getByLabel('Full name').fill('Huda Nasser');
  await clientPage.getByRole('button', { name: 'Accept quotation' }).click();

  await expect(clientPage.getByRole('status')).toContainText('Quotation accepted');
  await expect(page.getByText(/^Accepted online by .Huda Nasser/)).toBeVisible({ timeout: 20_000 });
  await page.getByRole('button', { name: /Sara Al-Dossari/ }).click();
  await expect(page.getByRole('button', { name: /Quotation accepted/ })).toBeVisible();
});

test('Share link sends the address of the page', async ({ owner, openPhone }) => {
  const { publicUrl } = await createSentQuotation(owner);
  const phone = await openPhone(owner);
  await openQuotation(phone.page);

  await phone.page.getByRole('button', { name: 'Share link' }).click();

  expect(await phone.waitForSharedText()).toContain(publicUrl);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a client declines with a reason', async ({ owner, page }) => {
    const { id, publicUrl } = await createSentQuotation(owner);
    await page.goto(publicUrl);

    await page.getByText('Decline this quotation').click();
    await page.getByLabel('Why are you declining?').fill('Over our budget');
    await page.getByRole('button', { name: 'Decline quotation' }).click();

    await expect(page.getByRole('status')).toContainText('Quotation declined');
    expect(await owner.get(`/quotations/${id}`)).toMatchObject({
      declineReason: 'Over our budget',
    });
  });
});

test('a quotation revised while its page is open is shown again', async ({ owner, page }) => {
  const { id, publicUrl } = await createSentQuotation(owner);
  await page.goto(publicUrl);
  await owner.patch(`/quotations/${id}`, { lines: [{ ...STAGE_LINE, qty: '4' }] });
  await owner.post(`/quotations/${id}/submit`);
  await owner.post(`/quotations/${id}/send`);

  await page.getByLabel('Full name').fill('Huda Nasser');
  await page.getByRole('button', { name: 'Accept quotation' }).click();

  await expect(page.getByRole('alert')).toContainText('changed after you opened it');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByRole('definition').last()).toHaveText('SAR 4,600.00');
});

test('long text and large amounts do not widen the page at 320 pixels', async ({ owner, page }) => {
  const line = { ...STAGE_LINE, description: 'W'.repeat(80), unitPrice: '99000000' };
  const { publicUrl } = await createSentQuotation(owner, { lines: [line] });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(publicUrl);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test(`the quotation page passes axe in ${language} and ${colorScheme}`, async ({
    owner,
    page,
  }) => {
    const { id, publicUrl } = await createSentQuotation(owner, { notes: 'Set-up is included.' });
    await page.emulateMedia({ colorScheme });
    await page.goto(`${publicUrl}?lang=${language}`);
    await expectNoAxeViolations(page);

    await page.locator('summary').click();
    await page.getByRole('group').getByRole('button').click();
    await expect(page.locator('#reason')).toHaveAttribute('aria-invalid', 'true');
    await expectNoAxeViolations(page);

    await page.locator('#name').fill('Huda Nasser');
    await page.locator('#name').press('Enter');
    await expect(page.getByRole('status')).toBeVisible();
    await expectNoAxeViolations(page);

    await owner.patch(`/quotations/${id}`, { notes: 'Set-up is extra.' });
    await page.reload();
    await expectNoAxeViolations(page);
  });
}
