import type { SyncedGuest } from './types';

/** The ids of each host's companions. An id can outlive its guest, so callers look each one up. */
export class PartyIndex {
  private readonly companionIdsByHost = new Map<string, Set<string>>();

  addGuest({ id, hostGuestId }: SyncedGuest): void {
    if (!hostGuestId) return;
    const companionIds = this.companionIdsByHost.get(hostGuestId) ?? new Set<string>();
    this.companionIdsByHost.set(hostGuestId, companionIds.add(id));
  }

  /** The host first, then the companions. */
  listPartyIds({ id, hostGuestId }: SyncedGuest): string[] {
    const hostId = hostGuestId ?? id;
    return [hostId, ...(this.companionIdsByHost.get(hostId) ?? [])];
  }
}
