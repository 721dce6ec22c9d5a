import type { Page } from '@playwright/test';

import { expect, test, type Schemas } from './support';
import type { Account } from './support/accounts';
import { createEvent } from './support/events';
import { createMember } from './support/members';

const TITLE = 'Stage lighting check';

async function createTask(owner: Account, fields: Partial<Schemas['TaskCreate']> = {}) {
  const event = await createEvent(owner);
  return owner.post<Schemas['Task']>(`/events/${event.id}/tasks`, { title: TITLE, ...fields });
}

/** A staff member, and a task of theirs that requires approval. */
async function createStaffTask(owner: Account) {
  const staff = await createMember(owner, 'staff');
  const { member } = await staff.get<{ member: Schemas['Member'] }>('/me');
  const task = await createTask(owner, { assigneeId: member.id, requiresApproval: true });
  return { staff, task };
}

async function openBoard(page: Page): Promise<void> {
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: 'Tasks', exact: true }).click();
}

function getTaskCard(page: Page, title = TITLE) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

test('a manager adds a task with an assignee and a due date', async ({ owner, openPhone }) => {
  await createEvent(owner);
  await createMember(owner, 'staff', 'Omar Saleh');
  const phone = await openPhone(owner);
  const { page } = phone;
  await openBoard(page);

  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByLabel('What needs doing').fill(TITLE);
  await page.getByRole('button', { name: /^Assignee/ }).click();
  await page.getByRole('radio', { name: 'Omar Saleh' }).click();
  await phone.pickDateTime(page.getByRole('button', { name: /^Due, date/ }), '2040-02-10');
  await page.getByRole('switch', { name: /Requires approval/ }).click();
  await page.getByRole('button', { name: 'Add task' }).click();

  await expect(getTaskCard(page)).toContainText(/Omar Saleh.*10 Feb 2040.*Requires approval/);
});

test('a started task moves to the In progress column', async ({ owner, openPhone }) => {
  await createTask(owner);
  const { page } = await openPhone(owner);
  await openBoard(page);

  await getTaskCard(page).click();
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getTaskCard(page)).toBeHidden();
  await page.getByRole('radio', { name: /^In progress/ }).click();
  await expect(getTaskCard(page)).toBeVisible();
});

test('swiping the board shows the next column', async ({ owner, openPhone }) => {
  await createTask(owner);
  const { page } = await openPhone(owner);
  await openBoard(page);
  await expect(getTaskCard(page)).toBeVisible();

  // Below the cards, because a browser also turns a mouse drag on a card into a click.
  await page.mouse.move(280, 500);
  await page.mouse.down();
  await page.mouse.move(20, 500, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: /^In progress/ })).toBeChecked();
});

test('deleting the only task returns to the empty board', async ({ owner, openPhone }) => {
  await createTask(owner);
  const { page } = await openPhone(owner);
  await openBoard(page);

  await getTaskCard(page).click();
  await page.getByRole('button', { name: 'Delete task' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete task' }).click();

  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('staff cannot move the task of someone else', async ({ owner, openPhone }) => {
  await createTask(owner);
  const { page } = await openPhone(await createMember(owner, 'staff'));
  await openBoard(page);

  await getTaskCard(page).click();

  await expect(page.getByText(/^Only its assignee or a manager/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start' })).toBeHidden();
});

test('a task that staff submit is approved from the inbox', async ({ owner, openPhone }) => {
  const { staff, task } = await createStaffTask(owner);
  const { page: staffPage } = await openPhone(staff);
  await staffPage.getByRole('tab', { name: 'Tasks' }).click();
  await getTaskCard(staffPage).click();
  await staffPage.getByRole('button', { name: 'Submit for approval' }).click();
  await expect(staffPage.getByRole('button', { name: 'Back to In progress' })).toBeEnabled();

  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Tasks, awaiting approval: 1' }).click();
  await page.getByRole('radio', { name: 'Approvals · 1' }).click();
  await page.getByRole('button', { name: `Approve ${TITLE}` }).click();

  await expect(page.getByText('Nothing to approve')).toBeVisible();
  expect(await owner.get(`/tasks/${task.id}`)).toMatchObject({ status: 'done' });
});

test('a rejected task shows its reason to the assignee', async ({ owner, openPhone }) => {
  const { staff, task } = await createStaffTask(owner);
  await staff.patch(`/tasks/${task.id}`, { status: 'done' });
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: /^Tasks/ }).click();
  await page.getByRole('radio', { name: /^Approvals/ }).click();

  await page.getByRole('button', { name: `Reject ${TITLE}` }).click();
  await page.getByLabel('Reason').fill('Too dark');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByText('Nothing to approve')).toBeVisible();

  const { page: staffPage } = await openPhone(staff);
  await staffPage.getByRole('tab', { name: 'Tasks' }).click();
  await expect(getTaskCard(staffPage)).toContainText(/In progress.*Rejected: .?Too dark/);
});

test('the inbox explains why a manager cannot approve their own task', async ({
  owner,
  openPhone,
}) => {
  await createMember(owner, 'manager');
  const task = await createTask(owner, { requiresApproval: true });
  await owner.patch(`/tasks/${task.id}`, { status: 'done' });
  const { page } = await openPhone(owner);

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('radio', { name: 'Approvals' }).click();

  await expect(page.getByText('Another manager approves your own items.')).toBeVisible();
});

test('an offline edit survives a restart and syncs only the changed field', async ({
  owner,
  openPhone,
}) => {
  const task = await createTask(owner);
  const phone = await openPhone(owner);
  const { page } = phone;
  await openBoard(page);
  await expect(getTaskCard(page)).toBeVisible();
  await phone.setOffline(true);

  await getTaskCard(page).click();
  await page.getByRole('button', { name: 'Edit task' }).click();
  await page.getByLabel('What needs doing').fill('Sound check');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Sound check' })).toBeVisible();
  await phone.restartApp();
  await openBoard(page);
  await expect(getTaskCard(page, 'Sound check')).toContainText('Waiting to sync');

  await owner.patch(`/tasks/${task.id}`, { requiresApproval: true });
  await phone.setOffline(false);

  await expect(getTaskCard(page, 'Sound check')).not.toContainText('Waiting to sync');
  expect(await owner.get(`/tasks/${task.id}`)).toMatchObject({
    title: 'Sound check',
    requiresApproval: true,
  });
});

test('a task added and finished offline arrives done', async ({ owner, openPhone }) => {
  const { eventId } = await createTask(owner);
  const phone = await openPhone(owner);
  const { page } = phone;
  await openBoard(page);
  await expect(getTaskCard(page)).toBeVisible();
  await phone.setOffline(true);

  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByLabel('What needs doing').fill('Sound check');
  await page.getByRole('button', { name: 'Add task' }).click();
  await getTaskCard(page, 'Sound check').click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeEnabled();
  await phone.setOffline(false);

  await expect
    .poll(() => owner.get(`/events/${eventId}/tasks`))
    .toMatchObject({ items: [{ title: TITLE }, { title: 'Sound check', status: 'done' }] });
});
