import { expect, test, type Schemas } from './support';

test('an owner saves the legal details', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Legal details/ }).click();

  await page.getByLabel('Legal name').fill('شركة ليالي نجد');
  await page.getByLabel('VAT number').fill('٣١٠١٢٢٣٩٣٥٠٠٠٠٣');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Shown on quotations and invoices')).toBeVisible();
  expect(await owner.get<Schemas['Workspace']>('/workspace')).toMatchObject({
    legalName: 'شركة ليالي نجد',
    vatNumber: '310122393500003',
  });
});

test('a member changes their name', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Noura Test/ }).click();

  await page.getByLabel('Full name').fill('Reem Aziz');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Reem Aziz/ })).toBeVisible();
});

test('choosing Arabic mirrors the tab bar and keeps the session', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('tab', { name: 'الفعاليات', selected: true })).toBeVisible();
  const eventsTab = await page.getByRole('tab', { name: 'الفعاليات' }).boundingBox();
  const settingsTab = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
  expect(eventsTab?.x).toBeGreaterThan(settingsTab?.x ?? Infinity);
});
