import { SEEDED_WORKSPACE_NAME } from '../dev/seededUsers';
import { createEmail, expect, server, test } from './support';

test('one tap in the dev menu signs in to the seeded workspace', async ({ openPhone }) => {
  const { page } = await openPhone(undefined, { isMenuHidden: false });

  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: 'Sign in as staff' }).click();

  await expect(page.getByRole('button', { name: 'Close dev menu' })).toBeHidden();
  await expect(page.getByText(SEEDED_WORKSPACE_NAME).first()).toBeVisible();
});

test('the dev menu shows captured mail', async ({ openPhone }) => {
  const { page } = await openPhone(undefined, { isMenuHidden: false });
  const email = createEmail();
  await server.signIn(email);

  await page.getByRole('button', { name: 'Dev menu' }).click();

  await expect(page.getByText(`To ${email}`)).toBeVisible();
});
