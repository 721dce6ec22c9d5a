import { API_URL, createEmail, expect, test } from './support';
import { expectNoAxeViolations } from './support/accessibility';
import { createEvent } from './support/events';
import {
  publishMicrosite,
  submitRegistration,
  updateDefaultTicketType,
} from './support/registration';

test('a second registration for a quantity of 1 is refused with "Sold out"', async ({
  owner,
  page,
  context,
}) => {
  const event = await createEvent(owner);
  await updateDefaultTicketType(owner, event.id, { quantity: 1 });
  const url = await publishMicrosite(owner, event.id);
  const secondPage = await context.newPage();
  await page.goto(url);
  await secondPage.goto(url);

  await submitRegistration(page, 'Layla Nasser', createEmail());
  await expect(page.getByRole('heading', { name: 'You’re registered' })).toBeVisible();
  await submitRegistration(secondPage, 'Omar Saleh', createEmail());

  await expect(secondPage.getByRole('alert')).toContainText('Sold out');
  await expect(secondPage.getByRole('alert')).toBeInViewport();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a guest corrects an error, registers and cancels', async ({ owner, page }) => {
    await page.goto(await publishMicrosite(owner, (await createEvent(owner)).id));

    await submitRegistration(page, 'Layla Nasser', 'layla@');
    await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/Enter an email address/);
    await expect(page.getByLabel('Full name')).toHaveValue('Layla Nasser');
    await submitRegistration(page, 'Layla Nasser', createEmail());
    await page.getByRole('link', { name: 'Cancel my registration' }).click();
    await page.getByRole('button', { name: 'Yes, cancel it' }).click();

    await expect(page.getByRole('heading', { name: 'Registration cancelled' })).toBeVisible();
  });
});

test('long names do not widen the pages at 320 pixels', async ({ owner, page }) => {
  const longName = 'W'.repeat(80);
  const event = await createEvent(owner, { name: longName, venue: longName });
  await updateDefaultTicketType(owner, event.id, { name: longName, price: '125000' });
  const getPageWidth = () =>
    page.evaluate(() => Math.max(document.documentElement.scrollWidth, document.body.scrollWidth));
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(await publishMicrosite(owner, event.id));
  expect(await getPageWidth()).toBe(320);
  await submitRegistration(page, longName, createEmail());
  await page.waitForURL(/\/t\//);
  expect(await getPageWidth()).toBe(320);
});

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['ar', 'dark'],
] as const) {
  test(`the public pages pass axe in ${language} and ${colorScheme}`, async ({ owner, page }) => {
    test.slow();
    const event = await createEvent(owner, { capacity: 1 });
    await updateDefaultTicketType(owner, event.id, { price: '100' });
    for (const kind of ['text', 'email', 'phone', 'select', 'checkbox']) {
      const field = { kind, label: { en: `Extra ${kind}` }, options: ['Fish'] };
      await owner.post(`/events/${event.id}/form-fields`, field);
    }
    const eventUrl = `${await publishMicrosite(owner, event.id)}?lang=${language}`;
    await page.emulateMedia({ colorScheme });

    await page.goto(eventUrl);
    await expectNoAxeViolations(page);
    await submitRegistration(page, '', 'layla@');
    await expect(page.getByRole('alert')).toBeVisible();
    await expectNoAxeViolations(page);
    await submitRegistration(page, 'Layla Nasser', createEmail());
    await page.waitForURL(/\/t\//);

    const ticketUrl = page.url();
    const missingUrl = `${API_URL}/e/missing?lang=${language}`;
    for (const url of [
      ticketUrl,
      `${ticketUrl}/cancel`,
      `${ticketUrl}/opt-out`,
      eventUrl,
      missingUrl,
    ]) {
      await page.goto(url);
      await expectNoAxeViolations(page);
    }
  });
}
