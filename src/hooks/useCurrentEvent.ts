import { createContext, useContext } from 'react';

import type { Event } from '../api/events';

export const CurrentEventContext = createContext<Event | null>(null);

/** The event of the surrounding Event home. It is loaded before any tab renders. */
export function useCurrentEvent(): Event {
  const event = useContext(CurrentEventContext);
  if (!event) {
    throw new Error('useCurrentEvent must be called inside Event home.');
  }
  return event;
}
