import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

it('shows the Finance tab to a manager', async () => {
  await renderApp({ role: 'manager' });

  expect(screen.getByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
});

it('shows no Finance tab to a staff member', async () => {
  await renderApp({ role: 'staff' });

  expect(screen.getByRole('tab', { name: 'Events' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Finance' })).toBeNull();
});
