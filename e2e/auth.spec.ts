import type { Page } from '@playwright/test';

import { createEmail, expect, server, test } from './support';

async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('Work email').fill(email);
  return server.captureEmailCode(email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
}

async function signIn(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(code);
}

function getSwitcherButton(page: Page, workspaceName: string) {
  return page.getByRole('button', { name: `Switch workspace, ${workspaceName}` });
}

const SECOND_WORKSPACE = { name: 'Layali Najd', country: 'SA', currency: 'SAR', locale: 'en' };

test('creating the workspace "Test Co" on a fresh install shows "Create your first event"', async ({
  openPhone,
}) => {
  const { page } = await openPhone();

  await signIn(page, createEmail());
  await page.getByLabel('Full name').fill('Noura Khaled');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Workspace name').fill('Test Co');
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('searchbox').fill('Saudi');
  await page.getByRole('radio', { name: 'Saudi Arabia' }).click();
  await page.getByRole('button', { name: 'Create workspace' }).click();

  await expect(page.getByRole('tab', { name: 'Events', selected: true })).toBeVisible();
  await expect(getSwitcherButton(page, 'Test Co')).toBeVisible();
  await expect(page.getByText('Create your first event')).toBeVisible();
});

test('the right code signs in after a wrong one', async ({ owner, openPhone }) => {
  const { page } = await openPhone();
  const code = await requestCode(page, owner.email);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(code);

  await expect(getSwitcherButton(page, 'Test Co')).toBeVisible();
});

test('a member of two workspaces chooses one after signing in', async ({ owner, openPhone }) => {
  await owner.post('/workspaces', SECOND_WORKSPACE);
  const { page } = await openPhone();

  await signIn(page, owner.email);
  await page.getByRole('button', { name: /Layali Najd/ }).click();

  await expect(getSwitcherButton(page, 'Layali Najd')).toBeVisible();
});

test('the workspace name opens the switcher', async ({ owner, openPhone }) => {
  await owner.post('/workspaces', SECOND_WORKSPACE);
  const { page } = await openPhone(owner);

  await getSwitcherButton(page, 'Test Co').click();
  await page.getByRole('button', { name: /Layali Najd/ }).click();

  await expect(getSwitcherButton(page, 'Layali Najd')).toBeVisible();
});

test('a cold start in airplane mode reaches the signed-in app', async ({ owner, openPhone }) => {
  const phone = await openPhone(owner);
  await expect(getSwitcherButton(phone.page, 'Test Co')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();

  await expect(getSwitcherButton(phone.page, 'Test Co')).toBeVisible();
  await expect(phone.page.getByText('Showing what’s saved on this phone')).toBeVisible();
});

test('signing out revokes the session on the server', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Sign in or start free')).toBeVisible();
  await expect(owner.get('/me')).rejects.toThrow('401');
});
