import type { Account, Schemas } from './accounts';

const HOUR_MS = 60 * 60 * 1000;

/** A draft that starts in 30 days and lasts 8 hours, unless `fields` say otherwise. */
export function createEvent(account: Account, fields: Partial<Schemas['EventCreate']> = {}) {
  const startMs = Date.now() + 30 * 24 * HOUR_MS;
  return account.post<Schemas['Event']>('/events', {
    name: 'Riyadh Fintech Summit',
    type: 'conference',
    venue: 'Al Nakheel Hall',
    startAt: new Date(startMs).toISOString(),
    endAt: new Date(startMs + 8 * HOUR_MS).toISOString(),
    timezone: 'Asia/Riyadh',
    capacity: 100,
    ...fields,
  });
}
