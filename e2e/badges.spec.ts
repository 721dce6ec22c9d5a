import type { Page } from '@playwright/test';

import { decodeQrCode, expect, renderPrintJob, test } from './support';
import { createEvent } from './support/events';
import { chooseListAction, createGuest, listGuests, openGuestsTab } from './support/guests';

const LONG_ARABIC_NAME = 'عبدالرحمن بن عبدالعزيز بن محمد بن إبراهيم الشمري';
const LONG_EVENT_NAME =
  'The Fourteenth International Conference and Exhibition on Sustainable Water Management and Desalination Technology, 2027';
const DIFFICULT_NAMES = [
  LONG_ARABIC_NAME,
  'شمس شمس صفصاف ضيف شخص بشيش',
  'MOHAMMED WAMWAMBA-MWANGI',
  'W'.repeat(120),
  'Wolfeschlegelsteinhausenbergerdorff '.repeat(3),
  '<img src=x> & "Zo" Marín',
  'Li',
];

// About 300 dpi, a printer's resolution. At 96 dpi a QR module is under 4 pixels wide.
test.use({ deviceScaleFactor: 3 });

async function countPdfPages(page: Page): Promise<number> {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

/** Returns the text of each box whose content does not stay inside it. */
function listOverflowingTexts(page: Page): Promise<(string | null)[]> {
  return page.locator('.box').evaluateAll((boxes) =>
    boxes
      .filter((box) => {
        const heights = [...box.children].map((child) => child.getBoundingClientRect().height);
        const contentHeight = heights.reduce((total, height) => total + height, 0);
        return contentHeight > box.clientHeight + 1 || box.scrollWidth > box.clientWidth + 1;
      })
      .map((box) => box.textContent),
  );
}

test('a long Arabic name prints on one page with a QR code that decodes', async ({
  owner,
  openPhone,
  page,
}) => {
  const event = await createEvent(owner, { name: LONG_EVENT_NAME });
  const guest = await createGuest(owner, event.id, { name: LONG_ARABIC_NAME });
  const phone = await openPhone(owner);
  await openGuestsTab(phone.page, LONG_EVENT_NAME);
  await phone.page.getByRole('button', { name: LONG_ARABIC_NAME }).click();

  await phone.page.getByRole('button', { name: 'Print badge' }).click();
  await phone.page.getByRole('button', { name: 'Print', exact: true }).click();

  await renderPrintJob(page, await phone.waitForPrintJob());
  await expect(page.getByRole('article')).toContainText(LONG_ARABIC_NAME);
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    'loaded',
    'loaded',
  ]);
  expect(await listOverflowingTexts(page)).toEqual([]);
  expect(await decodeQrCode(page.getByRole('article'))).toBe(guest.qrToken);
  expect(await countPdfPages(page)).toBe(1);
});

test('difficult names fit every badge size on A4 sheets', async ({ owner, openPhone, page }) => {
  const event = await createEvent(owner, { name: LONG_EVENT_NAME });
  for (const name of DIFFICULT_NAMES) {
    await createGuest(owner, event.id, { name, company: name });
  }
  const phone = await openPhone(owner);
  await openGuestsTab(phone.page, LONG_EVENT_NAME);
  await expect(phone.page.getByRole('radio', { name: /All.*7/ })).toBeVisible();
  await chooseListAction(phone.page, 'Print badges');
  await phone.page.getByRole('radio', { name: 'Everyone' }).click();
  const sheetCounts = { '4 × 3 in': 2, '100 × 62 mm': 1, '86 × 54 mm': 1, 'A6 portrait': 2 };

  for (const [index, [size, sheetCount]] of Object.entries(sheetCounts).entries()) {
    await phone.page.getByRole('button', { name: /^Badge size/ }).click();
    await phone.page.getByRole('radio', { name: size }).click();
    await phone.page.getByRole('button', { name: 'Print 7 badges' }).click();

    await renderPrintJob(page, await phone.waitForPrintJob(index));
    expect(await listOverflowingTexts(page), size).toEqual([]);
    expect(await countPdfPages(page), size).toBe(sheetCount);
  }
});

test('a badge printed offline is recorded after a restart and a reconnect', async ({
  owner,
  openPhone,
}) => {
  const event = await createEvent(owner);
  await createGuest(owner, event.id);
  const phone = await openPhone(owner);
  await openGuestsTab(phone.page);
  await phone.page.getByRole('button', { name: /Layla Nasser/ }).click();
  await phone.setOffline(true);

  await phone.page.getByRole('button', { name: 'Print badge' }).click();
  await phone.page.getByRole('button', { name: 'Print', exact: true }).click();
  await expect(phone.page.getByText('Badge printed')).toBeVisible();
  await phone.restartApp();
  await phone.setOffline(false);

  await expect.poll(() => listGuests(owner, event.id)).toMatchObject([{ badgePrinted: true }]);
});
