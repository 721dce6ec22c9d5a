import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, signInAsSeeded, test } from './support';
import { createInvoice, payInvoice } from './support/billing';
import { createEvent } from './support/events';

async function openEventFinance(page: Page, t: TFunction) {
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
}

test('an event with 2,300 paid and an approved expense of 500 net shows profit 1,800', async ({
  owner,
  openPhone,
  t,
}) => {
  const invoice = await createInvoice(owner);
  await payInvoice(owner, invoice, '2300');
  await owner.post(`/events/${invoice.eventId}/expenses`, {
    category: 'Catering',
    amount: '500',
    vatAmount: '75',
  });
  const { page } = await openPhone(owner);

  await openEventFinance(page, t);

  await expect(page.getByText('SAR 1,800.00', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('Profit after the VAT you collected: SAR 1,500.00')).toBeVisible();
});

test('a staff member sees no Finance tab, at the root or in an event', async ({ openPhone }) => {
  const { page } = await openPhone(await signInAsSeeded('staff'));
  const financeTab = page.getByRole('tab', { name: 'Finance' });

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await expect(financeTab).toHaveCount(0);

  await page.getByRole('button', { name: /Design Leaders Workshop/ }).click();
  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await expect(financeTab).toHaveCount(0);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('the sign of a loss stays at the left of its number', async ({ owner, openPhone, t }) => {
    const event = await createEvent(owner);
    await owner.post(`/events/${event.id}/expenses`, { category: 'ضيافة', amount: '1250' });
    const { page } = await openPhone(owner);
    await openEventFinance(page, t);
    await expect(page.getByText(t('finance.profit.revenue'), { exact: true }).last()).toBeVisible();

    const gapFromSignToDigit = await page
      .getByText('−1,250.00')
      .last()
      .evaluate(({ firstChild, textContent }) => {
        const measureCharacter = (index: number) => {
          const range = document.createRange();
          range.setStart(firstChild as Text, index);
          range.setEnd(firstChild as Text, index + 1);
          return range.getBoundingClientRect();
        };
        const signIndex = textContent.indexOf('−');
        return measureCharacter(signIndex + 1).left - measureCharacter(signIndex).right;
      });

    expect(gapFromSignToDigit).toBeCloseTo(0, 0);
  });
});
