import { test } from '../support/screenshots';

test('settings', async ({ openSeededPhone, t, capture }) => {
  const { page, phone } = await openSeededPhone();

  await page.getByRole('tab', { name: t('app.tabs.settings') }).click();
  await capture(page, 'settings');

  await page.getByRole('button', { name: t('settings.legal.title') }).click();
  await capture(page, 'settings-legal-details');
  await page.getByRole('button', { name: t('common.actions.back') }).click();

  await page.getByRole('button', { name: t('settings.workspace.details') }).click();
  await capture(page, 'settings-workspace-details');
  await page.getByRole('button', { name: t('common.actions.back') }).click();

  await phone.setOffline(true);
  await capture(page, 'settings-offline');
});
