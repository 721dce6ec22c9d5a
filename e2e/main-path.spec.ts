import type { Page } from '@playwright/test';

import { createEmail, decodeQrCode, expect, server, test, type Phone } from './support';
import { submitRegistration } from './support/registration';

const EVENT_NAME = 'Najm Partners Dinner';
const CLIENT_NAME = 'Faisal Al-Harbi';
const GUEST_NAME = 'Layla Nasser';
const GREEN = 'rgb(21, 128, 61)';
const AMBER = 'rgb(255, 193, 7)';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function signUp(page: Page) {
  const email = createEmail();
  await page.getByLabel('Work email').fill(email);
  const code = await server.captureEmailCode(email, () => pressButton(page, 'Send code'));
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Full name').fill('Noura Khaled');
  await pressButton(page, 'Continue');
}

async function createWorkspace(page: Page) {
  await page.getByLabel('Workspace name').fill('Test Co');
  await pressButton(page, /^Country/);
  await page.getByRole('searchbox').fill('Saudi');
  await page.getByRole('radio', { name: 'Saudi Arabia' }).click();
  await pressButton(page, 'Create workspace');
  await expect(page.getByText('Create your first event')).toBeVisible();
}

async function enterLegalDetails(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Legal details/);
  await page.getByLabel('Legal name').fill('شركة ليالي نجد');
  await page.getByLabel('VAT number').fill('310122393500003');
  await pressButton(page, 'Save');
}

async function addClient(page: Page) {
  await openTab(page, 'CRM');
  await page.getByRole('radio', { name: /^Clients/ }).click();
  await pressButton(page, 'New contact');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(CLIENT_NAME);
  await pressButton(page, 'Save contact');
  await expect(page.getByRole('button', { name: 'Add note' })).toBeVisible();
  await pressButton(page, 'Back');
}

async function createEvent(phone: Phone) {
  const { page } = phone;
  await openTab(page, 'Events');
  await pressButton(page, 'New event');
  await page.getByLabel('Event name').fill(EVENT_NAME);
  await page.getByLabel('Venue').fill('Al Nakheel Hall');
  await phone.pickDateTime(page.getByRole('button', { name: /^Starts, date/ }), '2040-02-10');
  await page.getByLabel('Capacity').fill('80');
  await pressButton(page, /^Client/);
  await page.getByRole('radio', { name: CLIENT_NAME }).click();
  await pressButton(page, 'Create event');
}

async function writeQuotation(page: Page) {
  await openTab(page, 'Finance');
  await pressButton(page, 'New quotation');
  await pressButton(page, 'Add line');
  await page.getByLabel('Description').fill('Stage and lighting');
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Unit price before VAT').fill('1000');
  await pressButton(page, 'Save line');
  await pressButton(page, 'Save quotation');
}

async function convertQuotation(page: Page) {
  await pressButton(page, 'Submit for approval');
  await pressButton(page, 'Mark sent');
  await pressButton(page, 'Accepted');
  await pressButton(page, 'Convert to invoice');
  await expect(page.getByRole('heading', { name: /INV-00001/ })).toBeVisible();
}

async function recordFullPayment(page: Page) {
  await pressButton(page, 'Record payment');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Amount', { exact: true }).fill('2300');
  await sheet.getByRole('button', { name: 'Record payment' }).click();
  await expect(page.getByText('Paid', { exact: true }).filter({ visible: true })).toBeVisible();
}

/** Returns the address that the app shares. */
async function publishMicrosite(phone: Phone) {
  const { page } = phone;
  await phone.restartApp();
  await expect(page.getByRole('button', { name: new RegExp(EVENT_NAME) })).toContainText('2,300');
  await pressButton(page, new RegExp(EVENT_NAME));
  await openTab(page, 'Microsite');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Share');
  return phone.waitForSharedText();
}

/** Returns the content of the QR image on the page that the ticket email links to. */
async function registerGuest(page: Page, micrositeUrl: string) {
  const email = createEmail();
  await page.goto(micrositeUrl);
  await submitRegistration(page, GUEST_NAME, email);
  await expect(page.getByRole('heading', { name: 'You’re registered' })).toBeVisible();
  expect((await server.waitForMail(email)).text).toContain(page.url());
  return decodeQrCode(page.getByRole('img', { name: 'Ticket QR code' }));
}

async function scanTwice(phone: Phone, code: string) {
  const result = phone.page.getByRole('alert').filter({ hasText: GUEST_NAME });
  await pressButton(phone.page, 'Open the scanner');
  await expect(phone.page.getByText(/Guest list (is up to date|updated)/)).toBeVisible();

  await phone.scanCode(code);
  await expect(result).toHaveCSS('background-color', GREEN);

  await phone.scanCode(code);
  await expect(result).toHaveCSS('background-color', AMBER);
  await expect(result).toContainText('Already checked in at');
}

test('a new user runs an event from quotation to check-in', async ({ openPhone, page }) => {
  test.slow();
  const phone = await openPhone();

  await test.step('sign in with the emailed code', () => signUp(phone.page));
  await test.step('create a workspace', () => createWorkspace(phone.page));
  await test.step('enter its legal details', () => enterLegalDetails(phone.page));
  await test.step('add a client', () => addClient(phone.page));
  await test.step('create an event', () => createEvent(phone));
  await test.step('write a quotation', () => writeQuotation(phone.page));
  await test.step('accept and convert it', () => convertQuotation(phone.page));
  await test.step('record the payment', () => recordFullPayment(phone.page));
  const url = await test.step('publish the microsite', () => publishMicrosite(phone));
  const code = await test.step('register as a guest', () => registerGuest(page, url));
  await test.step('scan green, then amber', () => scanTwice(phone, code));
});
