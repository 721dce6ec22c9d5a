import { test } from '../support/screenshots';

test('task board', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone();
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: t('app.event_tabs.tasks'), exact: true }).click();
  await page.getByRole('button', { name: /^Stage lighting check/ }).waitFor();
  await capture(page, 'tasks-board');

  await page.getByRole('radio', { name: t('tasks.status.in_progress') }).click();
  await capture(page, 'tasks-board-in-progress');

  await page.getByRole('button', { name: /^تجهيز ركن/ }).click();
  await capture(page, 'tasks-detail');

  await page.getByRole('button', { name: t('tasks.form.edit_title') }).click();
  await capture(page, 'tasks-form');
});

test('my tasks and approvals', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone();
  await page.getByRole('tab', { name: t('app.tabs.tasks') }).click();
  await capture(page, 'tasks-mine');

  await page.getByRole('radio', { name: t('approvals.title') }).click();
  await capture(page, 'tasks-approvals');

  const title = 'Sign off the floor plan';
  await page.getByRole('button', { name: t('approvals.reject_item', { title }) }).click();
  await capture(page, 'tasks-approvals-reject');
});

test('tasks of a staff member', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone('staff');
  await page.getByRole('tab', { name: t('app.tabs.tasks') }).click();
  await page.getByRole('radio', { name: t('tasks.my_expenses') }).click();
  await capture(page, 'tasks-my-expenses');
});
