import { test } from '../support/screenshots';

test('expenses', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone();
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await page.getByRole('tab', { name: t('app.tabs.contacts') }).click();
  await getButton(/هند العمري/).click();
  await capture(page, 'contacts-vendor');

  await getButton(/8,250/).click();
  await capture(page, 'expenses-detail');

  await getButton(t('common.actions.more')).click();
  await getButton(t('expenses.form.edit_title')).click();
  await capture(page, 'expenses-form');
});
