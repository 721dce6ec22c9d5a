import { createEmail, expect, server } from '../support';
import { test } from '../support/screenshots';

test('first sign-in', async ({ openPhone, t, capture }) => {
  const { page } = await openPhone();
  const email = createEmail();

  await page.getByLabel(t('auth.sign_in.email')).fill(email);
  await capture(page, 'sign-in');

  const code = await server.captureEmailCode(email, () =>
    page.getByRole('button', { name: t('auth.sign_in.submit') }).click(),
  );
  await page.getByLabel(t('auth.code.label')).fill(code.slice(0, 4));
  await capture(page, 'sign-in-code');

  await page.getByLabel(t('auth.code.label')).fill(code);
  await page.getByLabel(t('auth.name.label')).fill('Noura Khaled');
  await capture(page, 'sign-in-name');

  await page.getByRole('button', { name: t('common.actions.continue') }).click();
  await page.getByLabel(t('auth.create_workspace.name')).fill('Sadu Events');
  await capture(page, 'create-workspace');
});

test('workspace switcher', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();

  await page.getByRole('button', { name: t('app.switch_workspace', { name: '' }) }).click();

  await expect(page.getByText(t('auth.switcher.create'))).toBeVisible();
  await capture(page, 'workspace-switcher');
});
