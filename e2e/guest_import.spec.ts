import { expect, test } from './support';
import { createEvent } from './support/events';
import { buildCsvFile, listGuests, openGuestsTab } from './support/guests';
import type { Phone } from './support/Phone';

async function previewFile(phone: Phone, content: string) {
  await openGuestsTab(phone.page);
  await phone.page.getByRole('button', { name: 'Import guests' }).click();
  const button = phone.page.getByRole('button', { name: 'Choose a file' });
  await phone.pickFile(button, buildCsvFile(content));
}

test('the preview shows problems, and the import adds the other rows', async ({
  owner,
  openPhone,
}) => {
  await createEvent(owner);
  const phone = await openPhone(owner);
  const { page } = phone;

  await previewFile(phone, 'Name,Phone\nنورة العتيبي,0550000123\nHuda Saleh,9.6655E+11\nعلي حسن,');
  await expect(page.getByText('Excel shortened this number')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 guests' }).click();

  await expect(page.getByRole('button', { name: /نورة العتيبي/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /All.*2/ })).toBeVisible();
});

test('a file without a header is imported after matching its columns', async ({
  owner,
  openPhone,
}) => {
  const event = await createEvent(owner);
  const phone = await openPhone(owner);
  const { page } = phone;
  await previewFile(phone, 'Huda Saleh,Riyadh\nOmar Nasser,Jeddah');

  await page.getByRole('button', { name: 'Match the columns' }).click();
  await page.getByRole('button', { name: /^Columns/ }).click();
  await page.getByRole('switch', { name: 'The list has a header row' }).click();
  await page.getByRole('button', { name: /^Huda Saleh/ }).click();
  await page.getByRole('radio', { name: 'Full name' }).click();
  await page.getByRole('button', { name: 'Update preview' }).click();
  await page.getByRole('button', { name: 'Import 2 guests' }).click();

  await expect(page.getByText('2 guests added')).toBeVisible();
  expect(await listGuests(owner, event.id)).toMatchObject([
    { name: 'Huda Saleh' },
    { name: 'Omar Nasser' },
  ]);
});

test('a list that exceeds capacity cannot be imported', async ({ owner, openPhone }) => {
  await createEvent(owner, { capacity: 1 });
  const phone = await openPhone(owner);

  await previewFile(phone, 'Name\nHuda Saleh\nOmar Nasser');

  await expect(phone.page.getByText('2 needed, 1 free')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Import 2 guests' })).toBeDisabled();
});
