import type { ListedEvent } from '../api/events';

export function buildEvent(overrides: Partial<ListedEvent> = {}): ListedEvent {
  return {
    id: 'event-1',
    name: 'Riyadh Fintech Summit',
    type: 'conference',
    venue: 'Al Nakheel Hall',
    startAt: '2040-02-10T06:00:00Z',
    endAt: '2040-02-10T14:00:00Z',
    timezone: 'Asia/Riyadh',
    capacity: 2000,
    status: 'published',
    section: 'upcoming',
    clientId: null,
    client: null,
    registeredCount: 1704,
    isInvitationOnly: false,
    isDailyCheckIn: false,
    arrivedCount: 0,
    profit: '148250.00',
    ...overrides,
  };
}
