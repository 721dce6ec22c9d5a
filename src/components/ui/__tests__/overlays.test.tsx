import { screen, userEvent } from '@testing-library/react-native';

import { ActionMenu, SelectField, useConfirm, useToast } from '..';
import { renderScreen } from '../../../testing/renderScreen';

function GuestMenu() {
  const confirm = useConfirm();
  const showToast = useToast();

  async function removeGuest() {
    if (await confirm({ title: 'Remove Layla?', confirmLabel: 'Remove' })) showToast('Removed');
  }

  return (
    <ActionMenu
      title="Layla"
      actions={[
        { label: 'Remove guest', icon: 'delete-outline', onPress: removeGuest },
        { label: 'Resend', icon: 'send', onPress: jest.fn(), disabledReason: 'No email address' },
      ]}
    />
  );
}

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));

test('a menu action can ask for confirmation and then show a toast', async () => {
  await renderScreen(<GuestMenu />);

  await pressButton('More actions');
  await pressButton('Remove guest');
  await pressButton('Remove');

  expect(await screen.findByText('Removed')).toBeOnTheScreen();
});

test('a menu action with a disabledReason is disabled', async () => {
  await renderScreen(<GuestMenu />);

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: /No email address/ })).toBeDisabled();
});

test('a long select list is filtered by its search field', async () => {
  const labels = ['Jörg Müller', ...Array.from({ length: 9 }, (_, index) => `Client ${index}`)];
  const options = labels.map((label) => ({ value: label, label }));
  await renderScreen(
    <SelectField label="Client" options={options} value="" onChange={jest.fn()} />,
  );

  await pressButton('Client');
  await userEvent.type(screen.getByLabelText('Search'), 'muller');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Jörg Müller');
});
