import { renderPrintJob } from '../support';
import { addLegalDetails, createSentQuotation, STAGE_LINE } from '../support/billing';
import { test } from '../support/screenshots';

test('quotations', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  const backButton = page.getByRole('button', { name: t('common.actions.back') });
  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
  await capture(page, 'billing-quotations');

  await page.getByRole('button', { name: 'QUO-00009' }).click();
  await capture(page, 'billing-quotation-approval');
  await backButton.click();

  await page.getByRole('button', { name: 'QUO-00008' }).click();
  await capture(page, 'billing-quotation-sent');
  await backButton.click();

  await page.getByRole('button', { name: 'QUO-00007' }).click();
  await capture(page, 'billing-quotation');

  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await page.getByRole('button', { name: t('common.actions.edit'), exact: true }).click();
  await capture(page, 'billing-quotation-form');

  await page.getByRole('button', { name: t('finance.lines.add') }).click();
  await capture(page, 'billing-line');
});

test('invoices', async ({ openSeededPhone, t, capture, page: printPage }) => {
  const { page, phone } = await openSeededPhone();
  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
  await page.getByRole('radio', { name: t('finance.home.invoices') }).click();
  await capture(page, 'billing-invoices');

  await page.getByRole('button', { name: t('invoices.new') }).click();
  await capture(page, 'billing-invoice-form');
  await page.getByRole('button', { name: t('common.actions.back') }).click();

  await page.getByRole('button', { name: 'INV-00005' }).click();
  await capture(page, 'billing-invoice');
  await page.getByText(t('invoices.detail.related')).scrollIntoViewIfNeeded();
  await capture(page, 'billing-invoice-payments');

  await page.getByRole('button', { name: t('finance.share_pdf') }).click();
  const { printJob } = await phone.waitForSharedFile();
  if (printJob) await renderPrintJob(printPage, printJob);
  await capture(printPage, 'document-invoice', { fullPage: true });

  await page.getByRole('button', { name: t('common.actions.more') }).click();
  await page.getByRole('button', { name: t('invoices.credit_note.issue') }).click();
  await page.getByRole('radio', { name: t('invoices.credit_note.partial') }).click();
  await capture(page, 'billing-credit-note-form');
});

test('event finance', async ({ openSeededPhone, t, capture }) => {
  const { page } = await openSeededPhone();
  await page.getByRole('button', { name: /Riyadh Fintech Summit/ }).click();
  await page.getByRole('tab', { name: t('app.tabs.finance') }).click();
  for (const segment of ['payments', 'expenses', 'documents'] as const) {
    await page.getByRole('radio', { name: t(`finance.event.${segment}`) }).click();
    await capture(page, `billing-event-${segment}`);
  }

  await page.getByRole('button', { name: 'INV-00005' }).click();
  await page.getByRole('button', { name: t('invoices.payment.record') }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', { name: t('invoices.payment.amount') }).fill('60000');
  await sheet.getByRole('button', { name: t('invoices.payment.record') }).click();
  await capture(page, 'billing-payment');
});

test('public quotation page', async ({ owner, page, capture }) => {
  await addLegalDetails(owner);
  const { publicUrl } = await createSentQuotation(owner, {
    lines: [
      STAGE_LINE,
      { ...STAGE_LINE, description: 'الضيافة، لكل ضيف', qty: '1600', unitPrice: '45' },
    ],
    notes: 'Set-up starts the evening before.',
  });
  await page.goto(publicUrl);
  await page.locator('summary').click();
  await capture(page, 'quotation-page', { fullPage: true });

  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 800 });
  await capture(page, 'quotation-page-desktop', { fullPage: true });
  if (viewport) await page.setViewportSize(viewport);

  await page.locator('#name').fill('Sara Al-Dossari');
  await page.locator('#name').press('Enter');
  await page.getByRole('status').waitFor();
  await capture(page, 'quotation-page-accepted');
});
