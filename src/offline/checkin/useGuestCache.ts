import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useWorkspaceCheckIn } from './CheckInContext';
import type { GuestCacheSnapshot } from './EventCheckIn';

const SYNC_INTERVAL_MS = 10_000;
const LIVE_SYNC_INTERVAL_MS = 3_000;

/**
 * An event's guests, online and offline. While the screen is focused, they sync periodically and
 * after every write. `isLive` shortens the period, for the scanner and the command center.
 */
export function useGuestCache(eventId: string, { isLive = false } = {}): GuestCacheSnapshot {
  const workspaceCheckIn = useWorkspaceCheckIn();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const event = workspaceCheckIn.getEvent(eventId);
  const snapshot = useSyncExternalStore(event.subscribe, event.getSnapshot);

  useEffect(() => {
    if (!isFocused) return undefined;
    workspaceCheckIn.unloadIdleEvents();
    void event.sync();
    const interval = setInterval(event.sync, isLive ? LIVE_SYNC_INTERVAL_MS : SYNC_INTERVAL_MS);
    const unsubscribe = queryClient.getMutationCache().subscribe((change) => {
      if (change.type === 'updated' && change.action.type === 'success') void event.sync();
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [event, isFocused, isLive, queryClient, workspaceCheckIn]);

  return snapshot;
}
