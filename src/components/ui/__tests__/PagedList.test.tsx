import { screen, userEvent } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { ListRow, PagedList } from '..';
import { renderScreen } from '../../../testing/renderScreen';

function renderList(props: Partial<ComponentProps<typeof PagedList<string>>>) {
  return renderScreen(
    <PagedList<string>
      items={[]}
      keyExtractor={(name) => name}
      renderItem={(name) => <ListRow title={name} />}
      empty={{ icon: 'account-outline', title: 'No guests yet' }}
      {...props}
    />,
  );
}

test('shows a skeleton while loading', async () => {
  await renderList({ isLoading: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state when there are no items', async () => {
  await renderList({});

  expect(screen.getByText('No guests yet')).toBeOnTheScreen();
});

test('shows "No results" when a filter leaves no items', async () => {
  await renderList({ isFiltered: true });

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('retries a failed load through onRefresh', async () => {
  const onRefresh = jest.fn();
  await renderList({ error: new Error('No connection'), onRefresh });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});

test('keeps loaded items when a later request fails', async () => {
  await renderList({ items: ['Layla Nasser'], error: new Error('No connection') });

  expect(await screen.findByText('Layla Nasser')).toBeOnTheScreen();
});
