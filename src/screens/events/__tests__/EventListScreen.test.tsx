import { fireEvent, screen } from '@testing-library/react-native';

import type { ListedEvent } from '../../../api/events';
import { buildEvent } from '../../../testing/eventFixtures';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { renderScreen } from '../../../testing/renderScreen';
import EventListScreen from '../EventListScreen';

function createApi(items: ListedEvent[]): FakeApi {
  const statusCounts = { draft: 0, published: items.length, live: 0, closed: 0, cancelled: 0 };
  return new FakeApi().setBody('get', '/events', { items, statusCounts, nextCursor: null });
}

describe('EventListScreen', () => {
  it('shows the registered count and the profit on a card', async () => {
    await renderScreen(<EventListScreen />, { api: createApi([buildEvent()]) });

    const card = await screen.findByRole('button', { name: /Riyadh Fintech Summit/ });

    expect(card).toHaveTextContent(/1,704 \/ 2,000.*SAR\s148,250/);
  });

  it('offers check-in on a live event', async () => {
    const api = createApi([buildEvent({ status: 'live', section: 'live' })]);

    await renderScreen(<EventListScreen />, { api });

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('does not ask staff to create the first event', async () => {
    await renderScreen(<EventListScreen />, { api: createApi([]), role: 'staff' });

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  it('shows an error in place of the empty state when loading fails', async () => {
    const api = new FakeApi().setResponder('get', '/events', () =>
      createErrorResponse(403, 'forbidden'),
    );

    await renderScreen(<EventListScreen />, { api });

    expect(await screen.findByText('We couldn’t load your events')).toBeOnTheScreen();
  });

  it('marks an event of today in the calendar', async () => {
    const startAt = new Date().toISOString();
    const endAt = new Date(Date.now() + 1000).toISOString();
    await renderScreen(<EventListScreen />, { api: createApi([buildEvent({ startAt, endAt })]) });

    fireEvent.press(await screen.findByRole('button', { name: 'Show calendar' }));

    expect(await screen.findByRole('radio', { name: /1 event$/, checked: true })).toBeOnTheScreen();
  });
});
