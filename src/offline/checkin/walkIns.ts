import { toCachedGuest } from './toCachedGuest';
import type { CachedGuest, QueuedWalkIn } from './types';

/** The guest that the server will create from `walkIn`, before any of their scans. */
export function buildWalkInGuest(qrToken: string, walkIn: QueuedWalkIn): CachedGuest {
  return toCachedGuest({
    ...walkIn,
    qrToken,
    ticketTypeId: walkIn.ticketTypeId ?? '',
    status: 'registered',
    badgePrinted: false,
    isVip: false,
    note: null,
    rsvpStatus: null,
    hostGuestId: null,
    companionAllowance: 0,
    isWalkIn: true,
    isOverCapacity: false,
    erased: false,
    checkedInBy: null,
    checkedInByName: null,
    checkedInDeviceName: null,
    checkedInAt: null,
  });
}
