import type { Page } from '@playwright/test';

import { createEmail, createUser, expect, server, test, type Schemas } from './support';
import { createMember } from './support/members';
import { API_URL } from './support/urls';

async function openSetting(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

async function chooseMemberAction(page: Page, name: string, action: string): Promise<void> {
  await openSetting(page, 'Members');
  await page.getByRole('button', { name: `Actions for ${name}` }).click();
  await page.getByRole('button', { name: action }).click();
}

async function confirmByTyping(page: Page, text: string, action: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: action });
  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('button', { name: action }).click();
}

test('an invited user joins the workspace with the invited role', async ({ owner, openPhone }) => {
  const invitee = await createUser('Reem Aziz');
  const { page: ownerPage } = await openPhone(owner);
  await openSetting(ownerPage, 'Members');
  await ownerPage.getByRole('button', { name: 'Invite a member' }).click();
  await ownerPage.getByLabel('Email').fill(invitee.email);
  await ownerPage.getByRole('radio', { name: 'Manager' }).click();
  await ownerPage.getByRole('button', { name: 'Send invitation' }).click();
  await server.waitForMail(invitee.email, (mail) => mail.subject.includes('Join Test Co'));

  const { page } = await openPhone(invitee);
  await page.getByRole('button', { name: 'Join' }).click();

  await expect(page.getByRole('tab', { name: 'Finance' })).toBeVisible();
});

test('an owner changes the role of a member', async ({ owner, openPhone }) => {
  const member = await createMember(owner, 'staff');
  const { page } = await openPhone(owner);

  await chooseMemberAction(page, 'Omar Test', 'Change role');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Role changed')).toBeVisible();
  expect((await member.get<Schemas['Profile']>('/me')).member?.role).toBe('manager');
});

test('a removed member is signed out with the reason', async ({ owner, openPhone }) => {
  const memberPhone = await openPhone(await createMember(owner, 'staff'));
  await expect(memberPhone.page.getByRole('tab', { name: 'Events' })).toBeVisible();
  const { page } = await openPhone(owner);

  await chooseMemberAction(page, 'Omar Test', 'Remove member');
  await page
    .getByRole('dialog', { name: /^Remove/ })
    .getByRole('button', { name: 'Remove member' })
    .click();
  await expect(page.getByText(/was removed/)).toBeVisible();
  await memberPhone.restartApp();

  await expect(memberPhone.page.getByText(/no longer a member/)).toBeVisible();
});

test('transferring ownership removes the owner settings', async ({ owner, openPhone }) => {
  await createMember(owner, 'manager');
  const { page } = await openPhone(owner);

  await chooseMemberAction(page, 'Omar Test', 'Transfer ownership');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Transfer ownership' }).click();

  await expect(page.getByRole('button', { name: /^Switch workspace.*Manager/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Members' })).toBeHidden();
});

test('a member who leaves can create their own workspace', async ({ owner, openPhone }) => {
  const { page } = await openPhone(await createMember(owner, 'staff'));

  await openSetting(page, 'Leave workspace');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Leave workspace' }).click();

  await expect(page.getByLabel('Workspace name')).toBeVisible();
});

test('a wrong confirmation keeps the workspace', async ({ owner, openPhone }) => {
  const { page } = await openPhone(owner);

  await openSetting(page, 'Delete workspace');
  await confirmByTyping(page, 'Test', 'Delete workspace');

  await expect(page.getByText('That doesn’t match')).toBeVisible();
});

test('the last owner deletes the workspace, gets its export and deletes the account', async ({
  owner,
  openPhone,
}) => {
  const { page } = await openPhone(owner);

  await openSetting(page, 'Delete account');
  await expect(page.getByText('First transfer or delete the workspaces above.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete workspace' }).click();
  await confirmByTyping(page, 'Test Co', 'Delete workspace');
  await expect(page.getByLabel('Workspace name')).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/Your name and email are removed/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).last().click();
  await confirmByTyping(page, owner.email, 'Delete account');

  await expect(page.getByLabel('Work email')).toBeVisible();
  await server.waitForMail(owner.email, (mail) => mail.text.includes('/exports/'));
});

test('the public page deletes an account', async ({ page }) => {
  const user = await createUser();
  await page.goto(`${API_URL}/account/delete`);

  await page.getByLabel('Your account’s email').fill(user.email);
  const code = await server.captureEmailCode(user.email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Type your email to confirm').fill(user.email);
  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
});

test.describe('single sign-on', () => {
  async function signInAtProvider(page: Page, email: string, scenario: string): Promise<void> {
    const popupPromise = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Continue with single sign-on' }).click();
    const popup = await popupPromise;
    await popup.getByRole('textbox', { name: 'Email' }).fill(email);
    await popup.getByLabel('Scenario').selectOption(scenario);
    await popup.getByRole('button', { name: 'Sign in' }).click();
  }

  test('a verified email opens the existing account', async ({ owner, openPhone }) => {
    const { page } = await openPhone();

    await signInAtProvider(page, owner.email, 'success');

    await expect(page.getByRole('button', { name: 'Switch workspace, Test Co' })).toBeVisible();
  });

  test('an unverified email needs the emailed code', async ({ owner, openPhone }) => {
    const { page } = await openPhone();

    const code = await server.captureEmailCode(owner.email, () =>
      signInAtProvider(page, owner.email, 'unverified_email'),
    );
    await page.getByLabel('Sign-in code').fill(code);

    await expect(page.getByRole('button', { name: 'Switch workspace, Test Co' })).toBeVisible();
  });

  test('a refusal by the provider is explained', async ({ openPhone }) => {
    const { page } = await openPhone();

    await signInAtProvider(page, createEmail(), 'access_denied');

    await expect(page.getByText(/didn’t allow access/)).toBeVisible();
  });
});
