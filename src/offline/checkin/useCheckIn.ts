import { useMemo } from 'react';

import { useCurrentMember } from '../../hooks/useSession';
import { useWorkspaceCheckIn } from './CheckInContext';
import type { CachedGuest, WalkInDetails } from './types';

/** Records scans on this phone, online or offline. Each action rejects if storage is full. */
export function useCheckIn(eventId: string) {
  const event = useWorkspaceCheckIn().getEvent(eventId);
  const member = useCurrentMember();

  return useMemo(
    () => ({
      scanCode: (code: string) => event.scanCode(code),
      checkIn: (guest: CachedGuest) => event.checkIn(guest),
      registerWalkIn: (details: WalkInDetails) => event.registerWalkIn(details),
      undoCheckIn: (guest: CachedGuest) => event.undoCheckIn(guest),
      canUndo: ({ checkedInAt, checkedInBy }: CachedGuest) =>
        checkedInAt !== null && (member.role !== 'staff' || checkedInBy === member.id),
    }),
    [event, member],
  );
}
