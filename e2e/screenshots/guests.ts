import { buildCsvFile } from '../support/guests';
import { test } from '../support/screenshots';

const SAMPLE_LIST = `Name,Email,Mobile,City
نورة العتيبي,noura@example.com,0550000123,Riyadh
Renée Marin,renee@example.com,,Lyon
علي حسن,,0550000456,Jeddah
Renée Marin,renee@example.com,,Lyon
Omar Nasser,omar@example,,Riyadh
Huda Saleh,,9.6655E+11,Dammam`;

test('guests and badges', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone('owner');
  const tapButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await tapButton(/Riyadh Fintech Summit/);
  await page.getByRole('tab', { name: t('app.event_tabs.guests') }).click();
  await page.getByText('Aaron Whitfield').waitFor();
  await capture(page, 'guests-list');

  await tapButton(/Aaron Whitfield/);
  await capture(page, 'guests-detail');
  await tapButton(t('badges.print'));
  await capture(page, 'guests-badge');
  await tapButton(t('common.actions.close'));
  await tapButton(t('guests.form.edit_title'));
  await capture(page, 'guests-form');
  await tapButton(t('common.actions.back'));
  await page.getByRole('heading', { name: 'Aaron Whitfield' }).waitFor();
  await tapButton(t('common.actions.back'));

  await tapButton(t('guests.list.menu'));
  await tapButton(t('badges.batch.title'));
  await capture(page, 'guests-badge-batch');
  await tapButton(t('common.actions.back'));

  await tapButton(t('guests.list.menu'));
  await tapButton(t('guests.contacts.title'));
  await page.getByRole('checkbox').first().click();
  await capture(page, 'guests-contacts');
});

test('guest import', async ({ openSeededPhone, capture, t }) => {
  const { page, phone } = await openSeededPhone('owner');
  await page.getByRole('button', { name: /Design Leaders Workshop/ }).click();
  await page.getByRole('tab', { name: t('app.event_tabs.guests') }).click();
  await capture(page, 'guests-empty');

  await page.getByRole('button', { name: t('guests.list.empty_action') }).click();
  await capture(page, 'guests-import');
  const chooseButton = page.getByRole('button', { name: t('guest_import.choose_file') });
  await phone.pickFile(chooseButton, buildCsvFile(SAMPLE_LIST));
  await page.getByText('Omar Nasser').waitFor();
  await capture(page, 'guests-import-preview');
  await page.getByRole('button', { name: t('guest_import.mapping.title') }).click();
  await capture(page, 'guests-import-columns');
});
