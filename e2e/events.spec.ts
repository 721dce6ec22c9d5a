import type { Locator, Page } from '@playwright/test';

import { expect, test, type Schemas } from './support';
import { createEvent } from './support/events';
import { createMember } from './support/members';

const TWO_DAY_DATES = { startAt: '2040-02-10T06:00:00Z', endAt: '2040-02-11T14:00:00Z' };

function getEventCard(page: Page, name = 'Riyadh Fintech Summit') {
  return page.getByRole('button', { name: new RegExp(name) });
}

async function getHorizontalPosition(locator: Locator): Promise<number> {
  await expect(locator).toBeVisible();
  return (await locator.boundingBox())?.x ?? Number.NaN;
}

async function chooseMenuAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

test('switching to Arabic mirrors the Events list and shows Arabic labels', async ({
  owner,
  openPhone,
}) => {
  await createEvent(owner);
  const { page } = await openPhone(owner);
  const getOffset = async (status: string, profit: string) =>
    (await getHorizontalPosition(getEventCard(page).getByText(profit))) -
    (await getHorizontalPosition(getEventCard(page).getByText(status)));
  expect(await getOffset('Draft', 'Profit')).toBeGreaterThan(0);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('tab', { name: 'الفعاليات' }).click();

  await expect(page.getByRole('heading', { name: 'القادمة' })).toBeVisible();
  expect(await getOffset('مسودة', 'الربح')).toBeLessThan(0);
});

test('a new event keeps the times of its own time zone', async ({ owner, openPhone }) => {
  await createEvent(owner, { name: 'Earlier event', venue: 'Lulua Ballroom' });
  const phone = await openPhone(owner);
  const { page } = phone;

  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Event name').fill('Partners Dinner');
  await page.getByRole('button', { name: 'Lulua Ballroom', exact: true }).click();
  await phone.pickDateTime(page.getByRole('button', { name: /^Starts, date/ }), '2040-02-10');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('Dubai');
  await page.getByRole('radio', { name: 'Dubai' }).click();
  await page.getByLabel('Capacity').fill('٨٠');
  await page.getByRole('button', { name: 'Create event' }).click();

  await expect(page.getByText('Fri 10 Feb 2040, 9:00 AM – 1:00 PM')).toBeVisible();
  const { items } = await owner.get<Schemas['EventPage']>('/events?search=partners');
  expect(items).toMatchObject([
    { startAt: '2040-02-10T05:00:00+00:00', venue: 'Lulua Ballroom', capacity: 80 },
  ]);
});

test('the status chips and the search narrow the list', async ({ owner, openPhone }) => {
  await createEvent(owner, { name: 'Design Workshop' });
  const { id } = await createEvent(owner);
  await owner.patch(`/events/${id}`, { status: 'published' });
  const { page } = await openPhone(owner);

  await page.getByRole('radio', { name: /^Published/ }).click();
  await expect(getEventCard(page, 'Design Workshop')).toBeHidden();
  await expect(getEventCard(page)).toBeVisible();

  await page.getByRole('button', { name: 'Search events' }).click();
  await page.getByRole('searchbox').fill('design');
  await expect(page.getByText('No results')).toBeVisible();
});

for (const locale of ['ar-SA', 'en-SA']) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });
    const isArabic = locale === 'ar-SA';

    test('the calendar shows Gregorian dates', async ({ owner, openPhone }) => {
      await createEvent(owner);
      const { page } = await openPhone(owner);
      const monthTitle = new Intl.DateTimeFormat(isArabic ? 'ar-EG' : 'en-US', {
        month: 'long',
        year: 'numeric',
        calendar: 'gregory',
        numberingSystem: 'latn',
        timeZone: 'Asia/Riyadh',
      }).format(new Date());

      await page.getByRole('button', { name: isArabic ? 'عرض التقويم' : 'Show calendar' }).click();

      await expect(page.getByRole('heading', { name: monthTitle, exact: true })).toBeVisible();
    });
  });
}

test('the calendar marks every day of a three-day event', async ({ owner, openPhone }) => {
  const riyadhNow = new Date(Date.now() + 3 * 60 * 60 * 1000);
  const getNoonNextMonth = (day: number) =>
    new Date(
      Date.UTC(riyadhNow.getUTCFullYear(), riyadhNow.getUTCMonth() + 1, day, 9),
    ).toISOString();
  await createEvent(owner, { startAt: getNoonNextMonth(14), endAt: getNoonNextMonth(16) });
  const { page } = await openPhone(owner);

  await page.getByRole('button', { name: 'Show calendar' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();

  await expect(page.getByRole('radio', { name: /1 event$/ })).toHaveText(['14', '15', '16']);
  await page.getByRole('radio', { name: /^15 / }).click();
  await expect(getEventCard(page)).toBeVisible();
});

test('a cancelled event says so on its Overview', async ({ owner, openPhone }) => {
  await createEvent(owner);
  const { page } = await openPhone(owner);
  await getEventCard(page).click();

  await chooseMenuAction(page, 'Cancel event');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel event' }).click();

  await expect(page.getByText(/^This event is cancelled/)).toBeVisible();
});

test('deleting the only event returns to the empty list', async ({ owner, openPhone }) => {
  await createEvent(owner);
  const { page } = await openPhone(owner);
  await getEventCard(page).click();

  await chooseMenuAction(page, 'Delete event');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete event' }).click();

  await expect(page.getByText('Create your first event')).toBeVisible();
});

test('staff see events without profit and cannot add one', async ({ owner, openPhone }) => {
  await createEvent(owner);
  const { page } = await openPhone(await createMember(owner, 'staff'));

  await expect(getEventCard(page)).toBeVisible();
  await expect(page.getByText('Profit')).toBeHidden();
  await expect(page.getByRole('button', { name: 'New event' })).toBeHidden();
});

test('the client and the options chosen in the form are saved', async ({ owner, openPhone }) => {
  const client = await owner.post('/contacts', { kind: 'client', name: 'Sara Al-Dossari' });
  const { id } = await createEvent(owner, TWO_DAY_DATES);
  const { page } = await openPhone(owner);
  await getEventCard(page).click();
  await chooseMenuAction(page, 'Edit event');

  await page.getByRole('button', { name: /^Client/ }).click();
  await page.getByRole('radio', { name: 'Sara Al-Dossari' }).click();
  await page.getByRole('switch', { name: 'Invitation only' }).click();
  await page.getByRole('switch', { name: 'Check in every day' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Event saved')).toBeVisible();
  expect(await owner.get(`/events/${id}`)).toMatchObject({
    clientId: client.id,
    isInvitationOnly: true,
    isDailyCheckIn: true,
  });
});

test('Duplicate event copies the tickets and tasks to the new date', async ({
  owner,
  openPhone,
}) => {
  const { id } = await createEvent(owner, TWO_DAY_DATES);
  await owner.post(`/events/${id}/ticket-types`, { name: 'VIP', price: '500', quantity: 20 });
  await owner.post(`/events/${id}/tasks`, {
    title: 'Book the hall',
    dueAt: '2040-02-01T09:00:00Z',
  });
  const phone = await openPhone(owner);
  const { page } = phone;
  await getEventCard(page).click();

  await chooseMenuAction(page, 'Duplicate event');
  await page.getByLabel('Event name').fill('Summer Summit');
  await phone.pickDateTime(page.getByRole('button', { name: /^First day/ }), '2040-07-10');
  await page.getByRole('button', { name: 'Duplicate', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Summer Summit' })).toBeVisible();
  await page.getByRole('tab', { name: 'Registration' }).click();
  await expect(page.getByRole('button', { name: /^VIP/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Tasks', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Book the hall/ })).toContainText('1 Jul');
});
