import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';
import { renderScreen } from '../../testing/renderScreen';
import EventTabNavigator from '../EventTabNavigator';

// Overview is the only tab that mounts, and these tests provide no event for it.
jest.mock('../../screens/events/EventOverviewScreen', () => () => null);

describe('root tabs', () => {
  it('shows the Finance tab to a manager', async () => {
    await renderApp({ role: 'manager' });

    expect(screen.getByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
  });

  it('shows no Finance tab to a staff member', async () => {
    await renderApp({ role: 'staff' });

    expect(screen.getByRole('tab', { name: 'Events' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Finance' })).toBeNull();
  });
});

describe('Event home tabs', () => {
  it('shows seven tabs to a manager', async () => {
    await renderScreen(<EventTabNavigator />, { role: 'manager' });

    expect(screen.getAllByRole('tab')).toHaveLength(7);
  });

  it('shows only Overview, Guests and Tasks to a staff member', async () => {
    await renderScreen(<EventTabNavigator />, { role: 'staff' });

    const expectedTabs = ['Overview', 'Guests', 'Tasks'].map((name) =>
      screen.getByRole('tab', { name }),
    );
    expect(screen.getAllByRole('tab')).toHaveLength(expectedTabs.length);
  });
});
