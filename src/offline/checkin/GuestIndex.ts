import { normalizeSearchText } from '../../utils/search';
import { TextFinder } from './TextFinder';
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

function mergeByName(entries: Entry[], otherEntries: Entry[]): Entry[] {
  const merged: Entry[] = [];
  let otherIndex = 0;
  for (const entry of entries) {
    let other = otherEntries[otherIndex];
    while (other && compareByName(other, entry) < 0) {
      merged.push(other);
      other = otherEntries[++otherIndex];
    }
    merged.push(entry);
  }
  return merged.concat(otherEntries.slice(otherIndex));
}

/** Guests in memory: by token for scanning, by name for lists, and counted by state. */
export class GuestIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly stateCounts = { checkedIn: 0, notYet: 0, cancelled: 0 };
  private sortedEntries: Entry[] = [];
  /** These are sorted when a list is next needed, because scanning does not need one. */
  private newEntries: Entry[] = [];
  private finder: TextFinder | null = null;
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
    if (entry?.guest.searchText === guest.searchText) {
      this.stateCounts[entry.state] -= 1;
      entry.guest = guest;
      entry.state = state;
    } else {
      if (entry) this.deleteGuests([guest.qrToken]);
      const newEntry = { guest, state };
      this.entries.set(guest.qrToken, newEntry);
      this.newEntries.push(newEntry);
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
    this.sortedEntries = this.sortedEntries.filter((entry) => !deletedEntries.has(entry));
    this.newEntries = this.newEntries.filter((entry) => !deletedEntries.has(entry));
    this.finder = null;
    this.lastListing = null;
  }

  /** Returns the same array until the arguments or a guest change. */
  listGuests(filter: GuestFilter, search: string): CachedGuest[] {
    if (this.lastListing?.filter === filter && this.lastListing.search === search) {
      return this.lastListing.guests;
    }
    if (this.newEntries.length > 0) {
      this.sortedEntries = mergeByName(this.sortedEntries, this.newEntries.sort(compareByName));
      this.newEntries = [];
      this.finder = null;
    }
    const matches = this.searchEntries(search);
    const entries = filter === 'all' ? matches : matches.filter(({ state }) => state === filter);
    this.lastListing = { filter, search, guests: entries.map((entry) => entry.guest) };
    return this.lastListing.guests;
  }

  /** The entries that contain every word of `search`. */
  private searchEntries(search: string): Entry[] {
    const { sortedEntries } = this;
    const [longestWord, ...otherWords] = normalizeSearchText(search)
      .split(' ')
      .sort((first, second) => second.length - first.length);
    if (!longestWord) return sortedEntries;

    this.finder ??= new TextFinder(sortedEntries.map((entry) => entry.guest.searchText));
    let matches = this.finder
      .findIndexes(longestWord)
      .map((index) => sortedEntries[index] as Entry);
    for (const word of otherWords) {
      matches = matches.filter((entry) => entry.guest.searchText.includes(word));
    }
    return matches;
  }
}
