import { expect, test } from './support';
import { createEvent } from './support/events';
import { publishMicrosite } from './support/registration';

test('Copy puts the public address on the clipboard', async ({ owner, openPhone }) => {
  const event = await createEvent(owner);
  const url = await publishMicrosite(owner, event.id);
  const { page } = await openPhone(owner);
  await page.getByRole('button', { name: event.name }).click();
  await page.getByRole('tab', { name: 'Microsite' }).click();

  await page.getByRole('button', { name: 'Copy' }).click();

  await expect(page.getByText('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});
