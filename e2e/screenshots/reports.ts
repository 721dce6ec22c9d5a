import { test } from '../support/screenshots';

test('reports', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  const getSection = (name: 'cash' | 'revenue' | 'attendance' | 'team' | 'vat' | 'aging') =>
    page.getByRole('button', { name: t(`reports.names.${name}`) });

  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
  await page.getByRole('radio', { name: t('reports.title') }).click();
  await capture(page, 'reports');

  for (const name of ['cash', 'attendance', 'team', 'vat', 'aging'] as const) {
    await getSection(name).click();
  }
  for (const name of ['cash', 'vat'] as const) {
    await getSection(name).evaluate((element) => element.scrollIntoView());
    await capture(page, `reports-${name}`);
  }

  await page.getByRole('button', { name: t('reports.export.title') }).click();
  await capture(page, 'reports-export');
});
