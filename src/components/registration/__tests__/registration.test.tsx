import { fireEvent, screen } from '@testing-library/react-native';

import type { FormField } from '../../../api/registration';
import FormBuilder from '../FormBuilder';
import TicketPaymentCard from '../TicketPaymentCard';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { renderScreen } from '../../../testing/renderScreen';

const COMPANY_FIELD: FormField = {
  id: 'field-1',
  eventId: 'event-1',
  label: { en: 'Company', ar: null },
  kind: 'text',
  options: [],
  required: false,
  order: 0,
};
const GUEST = { id: 'guest-1', paymentDue: true };
const PAYMENT_URL = '/guests/guest-1/payment';
const UNPAID_TICKET = { price: '115.00', amountDue: '115.00', invoice: null };

it('undoes a required toggle that the server refuses, and says why', async () => {
  const api = new FakeApi().setResponder('patch', '/form-fields/field-1', () =>
    createErrorResponse(403, 'forbidden', 'Your role doesn’t allow this.'),
  );
  await renderScreen(
    <FormBuilder
      eventId="event-1"
      savedFields={[COMPANY_FIELD]}
      header={null}
      onRefresh={jest.fn()}
    />,
    { api },
  );

  fireEvent.press(await screen.findByRole('switch', { name: 'Require Company' }));
  expect(screen.getByRole('switch', { name: 'Require Company' })).toBeChecked();

  expect(await screen.findByText('Your role doesn’t allow this.')).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('shows a manager the amount due on a ticket', async () => {
  const api = new FakeApi().setBody('get', PAYMENT_URL, UNPAID_TICKET);

  await renderScreen(<TicketPaymentCard guest={GUEST} />, { api, role: 'manager' });

  expect(await screen.findByText(/115\.00/)).toBeOnTheScreen();
});

it('requests no ticket amount for staff', async () => {
  const api = new FakeApi().setBody('get', PAYMENT_URL, UNPAID_TICKET);

  await renderScreen(<TicketPaymentCard guest={GUEST} />, { api, role: 'staff' });

  expect(api.getRequests('get', PAYMENT_URL)).toEqual([]);
});
