import { parseISO } from 'date-fns';
import { z } from 'zod';

import type { Event } from '../../api/events';
import { i18n } from '../../locales';
import { toIsoDate, toIsoInstant, toIsoTime } from '../../utils/dates';
import { optionalText, requiredInteger, requiredText } from '../form';
import { hasSeveralCheckInDays } from './eventDays';
import { EVENT_TYPES } from './eventOptions';

const MAX_NAME_LENGTH = 150;
const MAX_CAPACITY = 100_000;
const DEFAULT_DURATION_MS = 4 * 60 * 60 * 1000;

export const eventFormSchema = z
  .object({
    name: requiredText(MAX_NAME_LENGTH),
    type: z.enum(EVENT_TYPES),
    venue: requiredText(),
    startAt: requiredText(),
    endAt: requiredText(),
    timezone: requiredText(),
    capacity: requiredInteger({ max: MAX_CAPACITY }),
    clientId: optionalText(),
    isInvitationOnly: z.boolean(),
    isDailyCheckIn: z.boolean(),
  })
  .refine(({ startAt, endAt }) => !startAt || !endAt || parseISO(endAt) > parseISO(startAt), {
    path: ['endAt'],
    error: () => i18n.t('events.form.end_before_start'),
  })
  .transform((values) => ({
    ...values,
    isDailyCheckIn: values.isDailyCheckIn && hasSeveralCheckInDays(values),
  }));

export const duplicateEventSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  startDate: requiredText(),
});

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;

export function toEventFormValues(event: Event): EventFormValues {
  return {
    name: event.name,
    type: event.type,
    venue: event.venue,
    startAt: event.startAt,
    endAt: event.endAt,
    timezone: event.timezone,
    capacity: String(event.capacity),
    clientId: event.clientId ?? '',
    isInvitationOnly: event.isInvitationOnly,
    isDailyCheckIn: event.isDailyCheckIn,
  };
}

/** Returns the end that keeps the event's duration when its start moves to `startAt`. */
export function getEndForStart(
  startAt: string,
  previous: Pick<EventFormValues, 'startAt' | 'endAt'>,
): string {
  const startMs = parseISO(startAt).getTime();
  const previousEndMs = parseISO(previous.endAt).getTime();
  if (!previous.startAt && previousEndMs > startMs) return previous.endAt;
  const durationMs = previousEndMs - parseISO(previous.startAt).getTime();
  return new Date(startMs + (durationMs > 0 ? durationMs : DEFAULT_DURATION_MS)).toISOString();
}

/** Returns the instant at which `toTimeZone` shows the date and time of `instant` in `fromTimeZone`. */
export function moveToTimeZone(instant: string, fromTimeZone: string, toTimeZone: string): string {
  if (!instant) return instant;
  const isoDate = toIsoDate(instant, fromTimeZone);
  return toIsoInstant(isoDate, toIsoTime(instant, fromTimeZone), toTimeZone);
}
