import { expect, test } from './support';
import { createEventWithClient, createInvoice, payInvoice, STAGE_LINE } from './support/billing';
import { createMember } from './support/members';

test('the Tasks tab counts the items that the member can approve', async ({ owner, openPhone }) => {
  const staff = await createMember(owner, 'staff');
  const { eventId } = await createEventWithClient(owner);
  await staff.post(`/events/${eventId}/expenses`, { category: 'Catering', amount: '500' });
  await owner.post(`/events/${eventId}/expenses`, { category: 'Flowers', amount: '200' });

  const { page } = await openPhone(owner);

  await expect(page.getByRole('tab', { name: /^Tasks/ }).getByText('1')).toBeVisible();
});

test('Needs attention lists only the invoice that is due a refund', async ({
  owner,
  openPhone,
}) => {
  const invoice = await createInvoice(owner);
  await owner.post('/invoices', { clientId: invoice.clientId, lines: [STAGE_LINE] });
  await payInvoice(owner, invoice, '2300');
  await owner.post(`/invoices/${invoice.id}/credit-notes`, { reason: 'Event cancelled' });
  const { page } = await openPhone(owner);
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await expect(page.getByRole('button', { name: 'INV-00002' })).toBeVisible();

  await page.getByRole('radio', { name: /^Needs attention/ }).click();

  await expect(page.getByRole('button', { name: 'INV-00002' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'INV-00001' })).toBeVisible();
});
