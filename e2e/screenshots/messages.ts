import { createEvent } from '../support/events';
import { openMessagesTab } from '../support/messages';
import { test } from '../support/screenshots';

const EVENT_NAME = 'Riyadh Fintech Summit';

test('messages', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();
  const selectWhatsApp = () =>
    page.getByRole('radio', { name: t('messages.channel.whatsapp') }).click();

  await openMessagesTab(page, EVENT_NAME, t('app.event_tabs.messages'));
  await capture(page, 'messages');
  await pressButton(/Ticket reminder/);
  await capture(page, 'messages-log');
  await pressButton(t('common.actions.back'));

  await pressButton(t('messages.compose.title'));
  await capture(page, 'messages-new-email');
  await selectWhatsApp();
  await capture(page, 'messages-new-whatsapp');
  await pressButton(/No phone number|لا يوجد رقم جوال/);
  await capture(page, 'messages-skipped');
  await pressButton(t('common.actions.close'));
  await pressButton(t('common.actions.back'));

  await pressButton(t('messages.templates.title'));
  await pressButton(/تذكير/);
  await capture(page, 'messages-template-editor');
  await pressButton(t('common.actions.back'));
  await selectWhatsApp();
  await capture(page, 'messages-templates');
  await pressButton(/Thank you/);
  await capture(page, 'messages-template-mapping');
});

test('connecting WhatsApp', async ({ owner, openPhone, t, capture }) => {
  await createEvent(owner, { name: EVENT_NAME });
  const { page } = await openPhone(owner);
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await openMessagesTab(page, EVENT_NAME, t('app.event_tabs.messages'));
  await capture(page, 'messages-empty');
  await pressButton(t('messages.compose.title'));
  await page.getByRole('radio', { name: t('messages.channel.whatsapp') }).click();
  await pressButton(t('messages.whatsapp.connect'));
  await capture(page, 'messages-whatsapp-guide');

  await pressButton(t('messages.whatsapp.enter_credentials'));
  await page.getByLabel(t('messages.credentials.phone_number_id')).fill('100200300400501');
  await page.getByLabel(t('messages.credentials.business_account_id')).fill('900800700600501');
  await page.getByLabel(t('messages.credentials.access_token')).fill('sample-access-token');
  await page.getByLabel(t('messages.credentials.app_secret')).fill('sample-app-secret');
  await capture(page, 'messages-whatsapp-credentials');
  await pressButton(t('messages.credentials.submit'));
  await capture(page, 'messages-whatsapp-connected');
});
