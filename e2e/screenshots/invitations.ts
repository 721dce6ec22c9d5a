import { createOwner } from '../support';
import { createGuest } from '../support/guests';
import { createWedding, getTicketUrl } from '../support/invitations';
import { publishMicrosite } from '../support/registration';
import { test } from '../support/screenshots';

const FULL_PAGE = { fullPage: true };
const SAMPLES = {
  en: {
    event: { name: 'Al-Qahtani Wedding', venue: 'Lulua Ballroom' },
    invitee: 'Hessa Al-Mutairi',
    companions: ['Amal Al-Mutairi', 'Badr Al-Mutairi'],
  },
  ar: {
    event: { name: 'زفاف آل قحطاني', venue: 'قاعة لؤلؤة' },
    invitee: 'حصة المطيري',
    companions: ['أمل المطيري', 'بدر المطيري'],
  },
};
const DESCRIPTION = {
  en: 'The Al-Qahtani family would be honored to have you at their son’s wedding.',
  ar: 'تتشرف أسرة آل قحطاني بدعوتكم لحضور حفل زفاف ابنهم.',
};

test('invitees in the app', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone('owner');
  const tapButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
  await tapButton(/زفاف آل قحطاني/);
  await page.getByRole('tab', { name: t('app.event_tabs.guests') }).click();
  await page.getByText(t('guests.rsvp.free_seats')).waitFor();
  await capture(page, 'invitations-list');

  await tapButton(t('guests.rsvp.send_invitations'));
  await capture(page, 'invitations-message');
  await tapButton(t('common.actions.back'));

  await tapButton(t('guests.rsvp.companion_count', { count: 1 }));
  await capture(page, 'invitations-guest');
  await tapButton(t('guests.rsvp.record'));
  await capture(page, 'invitations-answer');
  await tapButton(t('common.actions.close'));
  await tapButton(t('guests.form.edit_title'));
  await page.getByRole('switch', { name: t('guests.status.vip') }).scrollIntoViewIfNeeded();
  await capture(page, 'invitations-form');
});

test('invitation pages', async ({ page, capture, language }) => {
  const sample = SAMPLES[language];
  const owner = await createOwner({ name: 'Sadu Events' });
  const event = await createWedding(owner, sample.event);
  const micrositeUrl = await publishMicrosite(owner, event.id);
  await owner.patch(`/events/${event.id}/microsite`, { description: DESCRIPTION });
  const guest = await createGuest(owner, event.id, { name: sample.invitee, companionAllowance: 2 });
  const url = `${await getTicketUrl(owner, guest.id)}?lang=${language}`;
  await page.goto(url);
  await capture(page, 'invitations-page-pending', FULL_PAGE);

  const rsvpPath = `/guests/${guest.id}/rsvp`;
  await owner.put(rsvpPath, { status: 'accepted', companionNames: sample.companions });
  await page.goto(url);
  await capture(page, 'invitations-page-accepted', FULL_PAGE);

  await owner.put(rsvpPath, { status: 'declined', companionNames: [] });
  await page.goto(url);
  await capture(page, 'invitations-page-declined', FULL_PAGE);

  await page.goto(`${micrositeUrl}?lang=${language}`);
  await capture(page, 'invitations-page-microsite');
});
