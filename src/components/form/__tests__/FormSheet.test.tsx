import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Modal } from 'react-native';
import { z } from 'zod';

import { FormMoneyField, FormSelectField, FormSheet, FormVatNumberField } from '..';
import { renderScreen } from '../../../testing/renderScreen';
import { optionalText, optionalVatNumber, requiredAmount } from '../rules';

const schema = z.object({
  amount: requiredAmount('SAR'),
  method: optionalText(),
  vatNumber: optionalVatNumber('SA'),
});

const onSubmit = jest.fn();
const onClose = jest.fn();

function PaymentSheet() {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: '', method: '', vatNumber: '' },
  });
  return (
    <FormSheet form={form} title="Payment" submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
      <FormMoneyField control={form.control} name="amount" label="Amount" currency="SAR" />
      <FormSelectField
        control={form.control}
        name="method"
        label="Method"
        options={[{ value: 'cash', label: 'Cash' }]}
      />
      <FormVatNumberField control={form.control} name="vatNumber" label="VAT number" />
    </FormSheet>
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));
const enterText = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(async () => {
  onSubmit.mockReset();
  await renderScreen(<PaymentSheet />);
});

test('submits the values that the schema outputs', async () => {
  await enterText('Amount', '١٢٥٠٫٥٠');
  await pressButton('Method');
  await userEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ amount: '1250.50', method: 'cash', vatNumber: null });
});

test('shows a validation error and does not submit', async () => {
  await pressButton('Save');

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('submits once for a double tap', async () => {
  await enterText('Amount', '10');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('attaches a server field error to its field', async () => {
  onSubmit.mockRejectedValue({ message: 'Invalid input', fieldErrors: { amount: ['Too high'] } });
  await enterText('Amount', '10');
  await pressButton('Save');

  expect(screen.getByLabelText('Amount')).toHaveProp('accessibilityHint', 'Too high');
});

test('shows a server error for a field that the form lacks', async () => {
  onSubmit.mockRejectedValue({ message: 'Invalid input', fieldErrors: { paidAt: 'Too early' } });
  await enterText('Amount', '10');
  await pressButton('Save');

  expect(await screen.findByText('Too early')).toBeOnTheScreen();
});

test('resubmits the same input after a failure', async () => {
  onSubmit.mockRejectedValueOnce(new Error('No connection'));
  await enterText('Amount', '10');
  await pressButton('Save');
  await screen.findByText('No connection');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenNthCalledWith(2, expect.objectContaining({ amount: '10' }));
});

test('closes without a prompt when nothing was edited', async () => {
  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

test('draws the discard prompt inside its own Modal', async () => {
  await enterText('Amount', '10');
  await pressButton('Close');

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('answering "%s" closes the sheet %d times', async (answer, expectedCallCount) => {
  await enterText('Amount', '10');
  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('the VAT number mask keeps Arabic-Indic digits and drops other characters', async () => {
  await enterText('VAT number', '٣١٠-000 000 000 003 99');

  expect(screen.getByLabelText('VAT number')).toHaveDisplayValue('310000000000003');
});
