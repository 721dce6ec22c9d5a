import { test } from '../support/screenshots';

test('contacts', async ({ openSeededPhone, capture, t }) => {
  const { page, phone } = await openSeededPhone();
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const getInput = (name: string) => page.getByRole('textbox', { name, exact: true });
  await page.getByRole('tab', { name: t('app.tabs.contacts') }).click();
  await capture(page, 'contacts-list');

  await getButton(/Sara Al-Dossari/).click();
  await capture(page, 'contacts-detail');
  await getButton(t('contacts.note.add')).click();
  await capture(page, 'contacts-note');
  await getButton(t('common.actions.close')).click();
  await getButton(t('common.actions.back')).click();

  await phone.setOffline(true);
  await getButton(t('contacts.form.new_title')).click();
  await page.getByRole('radio', { name: t('contacts.kind.lead'), exact: true }).click();
  await getInput(t('contacts.fields.name')).fill('Hessa Al-Mutairi');
  await getInput(t('contacts.fields.phone')).fill('0550104');
  await capture(page, 'contacts-form');
  await getButton(t('contacts.form.save')).click();
  await getButton(t('contacts.convert.action')).waitFor();
  await capture(page, 'contacts-queued');

  await phone.setOffline(false);
  await getButton(t('sync.refused.review')).click();
  await capture(page, 'sync-refused');
});
