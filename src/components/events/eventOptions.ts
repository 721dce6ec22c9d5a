import type { Event, EventStatus } from '../../api/events';
import type { Tone } from '../../theme';

export const EVENT_TYPE_TONES: Record<Event['type'], Tone> = {
  conference: 'primary',
  exhibition: 'success',
  wedding: 'danger',
  corporate: 'info',
  workshop: 'warning',
  other: 'neutral',
};

export const EVENT_STATUS_TONES: Record<EventStatus, Tone> = {
  live: 'success',
  published: 'info',
  draft: 'neutral',
  closed: 'neutral',
  cancelled: 'danger',
};

export const EVENT_TYPES = [
  'conference',
  'exhibition',
  'wedding',
  'corporate',
  'workshop',
  'other',
] as const satisfies Event['type'][];
