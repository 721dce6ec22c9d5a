import type { Page } from '@playwright/test';

import { createEmail, expect, server, test } from './support';
import { expectNoAxeViolations } from './support/accessibility';
import { getLiveFigures } from './support/checkin';
import { buildCsvFile, createGuest, listGuests, openGuestsTab } from './support/guests';
import { createWedding, getTicketUrl } from './support/invitations';

const EVENT_NAME = 'Al-Qahtani Wedding';

async function openInvitation(page: Page, email: string) {
  const mail = await server.waitForMail(email, ({ text }) => text.includes('accept or decline'));
  await page.goto(mail.text.match(/http\S+\/t\/[\w-]+/)?.[0] ?? '');
}

test('a wedding runs from the imported list to the check-in of a party', async ({
  owner,
  openPhone,
  page: guestPage,
}) => {
  test.slow();
  const event = await createWedding(owner);
  const [hessaEmail, omarEmail] = [createEmail(), createEmail()];
  const phone = await openPhone(owner);
  const { page } = phone;

  await test.step('import the list', async () => {
    await openGuestsTab(page, EVENT_NAME);
    await page.getByRole('button', { name: 'Import guests' }).click();
    const file = buildCsvFile(`Name,Email,Companions,Table,VIP
Hessa Al-Mutairi,${hessaEmail},2,7,yes
Omar Saleh,${omarEmail},1,9,
Rana Aziz,,,,`);
    await phone.pickFile(page.getByRole('button', { name: 'Choose a file' }), file);
    await page.getByRole('button', { name: 'Import 3 guests' }).click();
    await expect(page.getByRole('radio', { name: 'Pending 3' })).toBeVisible();
  });

  await test.step('send the invitations', async () => {
    await page.getByRole('button', { name: 'Invite or remind pending guests' }).click();
    await page.getByRole('button', { name: 'Send to 2 guests' }).click();
    await page.getByRole('button', { name: 'Confirm and send' }).click();
    await expect(page.getByRole('radio', { name: 'Skipped 1' })).toBeVisible();
  });

  await test.step('accept with two companions', async () => {
    await openInvitation(guestPage, hessaEmail);
    await guestPage.getByLabel('Companion 1').fill('Amal Al-Mutairi');
    await guestPage.getByLabel('Companion 2').fill('Badr Al-Mutairi');
    await guestPage.getByRole('button', { name: 'Accept invitation' }).click();
    await expect(guestPage.getByRole('img', { name: /QR code/ })).toHaveCount(3);
  });

  await test.step('decline', async () => {
    await openInvitation(guestPage, omarEmail);
    await guestPage.getByRole('button', { name: 'I can’t attend' }).click();
    await expect(guestPage.getByText('You declined this invitation')).toBeVisible();
  });

  await test.step('filter the list by answer', async () => {
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('radio', { name: 'Confirmed 3' })).toBeVisible();
    await page.getByRole('radio', { name: 'Declined 1' }).click();
    await expect(page.getByRole('button', { name: /Omar Saleh/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Rana Aziz/ })).toBeHidden();
  });

  await test.step('check in the party', async () => {
    const hessa = (await listGuests(owner, event.id)).find(({ email }) => email === hessaEmail);
    await page.getByRole('button', { name: 'Open the scanner' }).click();
    await expect(page.getByText(/Guest list (is up to date|updated)/)).toBeVisible();
    await phone.scanCode(hessa?.qrToken ?? '');
    await expect(page.getByText('Table 7').last()).toBeVisible();
    await page.getByRole('button', { name: 'Check in the rest of the party (2)' }).click();
    await expect
      .poll(() => getLiveFigures(owner, event.id))
      .toMatchObject({ arrivedCount: 3, registeredCount: 4 });
  });
});

test('an invitee removes a companion by changing their answer', async ({ owner, page }) => {
  const event = await createWedding(owner);
  const invitee = await createGuest(owner, event.id, { companionAllowance: 2 });
  const answer = { status: 'accepted', companionNames: ['Amal', 'Badr'] };
  await owner.put(`/guests/${invitee.id}/rsvp`, answer);
  await page.goto(await getTicketUrl(owner, invitee.id));

  await page.getByRole('link', { name: 'Change my answer' }).click();
  await page.getByLabel('Companion 1').clear();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('img', { name: /QR code of/ })).toHaveAccessibleName(/Badr/);
});

test('the team records an answer that was given by phone', async ({ owner, openPhone }) => {
  const event = await createWedding(owner);
  await createGuest(owner, event.id, { companionAllowance: 1 });
  const { page } = await openPhone(owner);
  await openGuestsTab(page, EVENT_NAME);
  await page.getByRole('button', { name: /Layla Nasser/ }).click();

  await page.getByRole('button', { name: 'Record answer' }).click();
  await page.getByLabel('Companion 1').fill('Amal Nasser');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Attendance confirmed')).toBeVisible();
  await expect(page.getByRole('button', { name: /Amal Nasser.*Companion/ })).toBeVisible();
});

test('the form sets the allowance, the table and the VIP mark', async ({ owner, openPhone }) => {
  const event = await createWedding(owner);
  const { page } = await openPhone(owner);
  await openGuestsTab(page, EVENT_NAME);

  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByLabel('Full name').fill('Hessa Al-Mutairi');
  await page.getByLabel('Companions allowed').fill('3');
  await page.getByLabel('Table or note').fill('Table 7');
  await page.getByRole('switch', { name: 'VIP' }).click();
  await page.getByRole('button', { name: 'Add guest' }).last().click();

  await expect(page.getByRole('button', { name: /VIP.*Hessa.*Table 7.*Pending/ })).toBeVisible();
  expect(await listGuests(owner, event.id)).toMatchObject([{ companionAllowance: 3 }]);
});

for (const language of ['en', 'ar']) {
  test(`the invitation has no accessibility violations in ${language}`, async ({ owner, page }) => {
    const event = await createWedding(owner);
    const invitee = await createGuest(owner, event.id, { companionAllowance: 2 });

    await page.goto(`${await getTicketUrl(owner, invitee.id)}?lang=${language}`);

    await expectNoAxeViolations(page);
  });
}
