import type { CachedGuest } from '../../offline/checkin/types';
import type { Tone } from '../../theme';

export type RsvpStatus = NonNullable<CachedGuest['rsvpStatus']>;

export const RSVP_STATUSES = ['accepted', 'pending', 'declined'] as const satisfies RsvpStatus[];

export const RSVP_TONES = {
  accepted: 'success',
  pending: 'warning',
  declined: 'danger',
} as const satisfies Record<RsvpStatus, Tone>;

/** Null for a guest who was not invited, or whose ticket was cancelled without their declining. */
export function getRsvpStatus({ status, rsvpStatus }: CachedGuest): RsvpStatus | null {
  return status === 'registered' || rsvpStatus === 'declined' ? rsvpStatus : null;
}
