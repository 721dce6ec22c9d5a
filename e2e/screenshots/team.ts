import { test } from '../support/screenshots';
import { API_URL } from '../support/urls';

test('team', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  const clickButton = (name: string) => page.getByRole('button', { name }).last().click();

  await page.getByRole('tab', { name: t('app.tabs.settings') }).click();
  await clickButton(t('team.members.title'));
  await capture(page, 'team-members');
  await clickButton(t('team.invite.title'));
  await capture(page, 'team-invite');
  await clickButton(t('common.actions.close'));
  await clickButton(t('team.actions_for', { name: 'Omar Saleh' }));
  await clickButton(t('team.remove.action'));
  await page.getByText(t('team.remove.message')).waitFor();
  await capture(page, 'team-remove');
  await clickButton(t('common.actions.close'));
  await clickButton(t('common.actions.back'));

  await clickButton(t('settings.about.title'));
  await capture(page, 'team-about');
  await clickButton(t('common.actions.close'));
  await clickButton(t('team.deletion.account_action'));
  await capture(page, 'team-delete-account');
  await clickButton(t('team.deletion.workspace_action'));
  await capture(page, 'team-delete-workspace');
});

test('account pages', async ({ page, capture }) => {
  await page.goto(`${API_URL}/account/delete`);
  await capture(page, 'team-page-deletion', { fullPage: true });
  await page.goto(`${API_URL}/privacy`);
  await capture(page, 'team-page-privacy', { fullPage: true });
});
