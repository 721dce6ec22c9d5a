import { createSearchMatcher } from '../../utils/search';
import type { CachedGuest, GuestCounts, GuestFilter, GuestState } from './types';

interface Entry {
  guest: CachedGuest;
  state: GuestState;
}

function getGuestState(guest: CachedGuest): GuestState {
  if (guest.status === 'cancelled') return 'cancelled';
  return guest.checkedInAt === null ? 'notYet' : 'checkedIn';
}

/** `searchText` starts with the normalized name. */
function compareByName({ guest: first }: Entry, { guest: second }: Entry): number {
  if (first.searchText === second.searchText) return first.id < second.id ? -1 : 1;
  return first.searchText < second.searchText ? -1 : 1;
}

/** Guests in memory: by token for scanning, by name for lists, and counted by state. */
export class GuestIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly stateCounts = { checkedIn: 0, notYet: 0, cancelled: 0 };
  /** Sorted when a list is first needed, because scanning does not need it. */
  private orderedEntries: Entry[] = [];
  private isSorted = true;
  private lastListing: { filter: GuestFilter; search: string; guests: CachedGuest[] } | null = null;

  findGuest(qrToken: string): CachedGuest | undefined {
    return this.entries.get(qrToken)?.guest;
  }

  getCounts(): GuestCounts {
    return { all: this.entries.size, ...this.stateCounts };
  }

  putGuest(guest: CachedGuest): void {
    const state = getGuestState(guest);
    const entry = this.entries.get(guest.qrToken);
    if (entry) {
      this.stateCounts[entry.state] -= 1;
      this.isSorted &&= entry.guest.searchText === guest.searchText;
      entry.guest = guest;
      entry.state = state;
    } else {
      const newEntry = { guest, state };
      this.entries.set(guest.qrToken, newEntry);
      this.orderedEntries.push(newEntry);
      this.isSorted = false;
    }
    this.stateCounts[state] += 1;
    this.lastListing = null;
  }

  deleteGuests(qrTokens: readonly string[]): void {
    const deletedEntries = new Set(qrTokens.flatMap((qrToken) => this.entries.get(qrToken) ?? []));
    if (deletedEntries.size === 0) return;
    for (const { guest, state } of deletedEntries) {
      this.entries.delete(guest.qrToken);
      this.stateCounts[state] -= 1;
    }
    this.orderedEntries = this.orderedEntries.filter((entry) => !deletedEntries.has(entry));
    this.lastListing = null;
  }

  /** Returns the same array until the arguments or a guest change. */
  listGuests(filter: GuestFilter, search: string): CachedGuest[] {
    if (this.lastListing?.filter === filter && this.lastListing.search === search) {
      return this.lastListing.guests;
    }
    if (!this.isSorted) {
      this.orderedEntries.sort(compareByName);
      this.isSorted = true;
    }
    const matchesSearch = createSearchMatcher(search);
    const guests: CachedGuest[] = [];
    this.orderedEntries.forEach(({ guest, state }) => {
      if ((filter === 'all' || filter === state) && matchesSearch(guest.searchText)) {
        guests.push(guest);
      }
    });
    this.lastListing = { filter, search, guests };
    return guests;
  }
}
