import { createEvent } from '../support/events';
import { test } from '../support/screenshots';

test('event list', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone();
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).waitFor();
  await capture(page, 'events-list');

  await page.getByRole('button', { name: t('events.list.show_calendar') }).click();
  await capture(page, 'events-calendar');

  await page.getByRole('button', { name: t('events.form.new_title') }).click();
  await page.getByLabel(t('events.form.name')).waitFor();
  await capture(page, 'events-form');

  await page.getByText(t('events.form.invitation_only_hint')).scrollIntoViewIfNeeded();
  await capture(page, 'events-form-options');
});

test('event overview', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone();
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByText(t('events.attention.title')).waitFor();
  await capture(page, 'events-overview');

  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await capture(page, 'events-menu');

  await page.getByRole('button', { name: t('events.duplicate.title') }).click();
  await page.getByText(t('events.duplicate.message')).waitFor();
  await capture(page, 'events-duplicate');
});

test('first event', async ({ owner, openPhone, capture, t }) => {
  const phone = await openPhone(owner);
  const { page } = phone;
  await page.getByText(t('events.list.empty_title')).waitFor();
  await capture(page, 'events-empty');

  await createEvent(owner);
  await phone.restartApp();
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByText(t('events.steps.title')).waitFor();
  await capture(page, 'events-next-steps');
});
