import { createEmail, createOwner, server, API_URL, STUBS_URL } from '../support';
import { createEvent } from '../support/events';
import {
  publishMicrosite,
  submitRegistration,
  updateDefaultTicketType,
} from '../support/registration';
import { test } from '../support/screenshots';

const FULL_PAGE = { fullPage: true };

test('registration setup and microsite', async ({ openSeededPhone, capture, t }) => {
  const { page } = await openSeededPhone('owner');
  const closeButton = page.getByRole('button', { name: t('common.actions.close') });
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: t('app.event_tabs.registration') }).click();
  await capture(page, 'registration-setup');

  await page.getByRole('button', { name: /^VIP/ }).click();
  await capture(page, 'registration-ticket-type');
  await closeButton.click();

  await page.getByRole('button', { name: t('registration.form.add') }).click();
  await capture(page, 'registration-form-field');
  await closeButton.click();

  await page.getByRole('tab', { name: t('app.event_tabs.microsite') }).click();
  await capture(page, 'microsite-published');

  await page.getByRole('button', { name: t('microsite.edit') }).click();
  await page.getByLabel(t('microsite.editor.slug')).fill('gulf-build');
  await page.getByText(t('microsite.editor.slug_in_use')).waitFor();
  await capture(page, 'microsite-editor');
});

test('public event page', async ({ page, capture, language }) => {
  await page.goto(`${API_URL}/e/gulf-build?lang=${language}`);
  await capture(page, 'public-ended');

  await page.goto(`${API_URL}/e/unpublished?lang=${language}`);
  await capture(page, 'public-unavailable');

  await page.goto(`${API_URL}/e/riyadh-fintech?lang=${language}`);
  await capture(page, 'public-event');
  await submitRegistration(page, 'Layla Nasser', 'layla@');
  await capture(page, 'public-event-errors');

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${API_URL}/e/riyadh-fintech?lang=${language}`);
  await capture(page, 'public-desktop', FULL_PAGE);
});

test('paid ticket', async ({ page, openPhone, capture, language, t }) => {
  const owner = await createOwner({ name: 'Sadu Events' });
  await owner.patch('/workspace', { paymentInstructions: 'IBAN SA00 0000 0000 0000 0000 0000' });
  const event = await createEvent(owner, { name: 'Najm Partners Dinner' });
  await updateDefaultTicketType(owner, event.id, { price: '400' });
  const guestName = language === 'ar' ? 'ليلى ناصر' : 'Layla Nasser';
  const email = createEmail();
  await page.goto(`${await publishMicrosite(owner, event.id)}?lang=${language}`);

  await submitRegistration(page, guestName, email);
  await page.waitForURL(/\/t\//);
  await capture(page, 'public-ticket', FULL_PAGE);

  await page.goto(`${page.url()}/cancel`);
  await capture(page, 'public-ticket-cancel');

  const mail = await server.waitForMail(email);
  await page.goto(`${STUBS_URL}/mail/${mail.id}`);
  await capture(page, 'public-ticket-email', FULL_PAGE);

  const { page: app } = await openPhone(owner);
  await app.getByRole('button', { name: /Najm Partners Dinner/ }).click();
  await app.getByRole('tab', { name: t('app.event_tabs.guests') }).click();
  await app.getByRole('button', { name: guestName }).click();
  await app.getByRole('button', { name: t('registration.payment.record') }).click();
  await capture(app, 'registration-ticket-payment');
});
