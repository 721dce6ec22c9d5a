import { expect, test } from './support';
import { createEventWithGuests, openScanner } from './support/checkin';

test('a red result has its own vibration and sound', async ({ owner, openPhone }) => {
  const { event } = await createEventWithGuests(owner, ['Hessa Al-Mutairi']);
  const phone = await openPhone(owner);
  await openScanner(phone.page, event.name);

  await phone.scanCode('https://example.com/menu');

  await expect
    .poll(() => phone.getOutput())
    .toMatchObject({ haptics: ['failure'], sounds: ['failure'] });
});
