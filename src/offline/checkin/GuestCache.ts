import { TodayTracker } from './checkInDays';
import { GuestFiles, NO_PROGRESS, type GuestFileStorage } from './GuestFiles';
import { GuestIndex } from './GuestIndex';
import { PartyIndex } from './PartyIndex';
import { applyScans } from './scanRules';
import { toCachedGuest } from './toCachedGuest';
import type {
  CachedGuest,
  GuestChanges,
  GuestCounts,
  GuestFilter,
  GuestListStatus,
  QueuedScan,
  SyncedGuest,
} from './types';
import { buildWalkInGuest } from './walkIns';

/** A sync that finds no change saves its time at most this often. */
const IDLE_SAVE_INTERVAL_MS = 60_000;
const NO_SCANS: readonly QueuedScan[] = [];

/** An event's guests: the server's list from `GuestFiles`, with this phone's scans applied. */
export class GuestCache {
  private readonly files: GuestFiles;
  private readonly index = new GuestIndex();
  private readonly scansByToken = new Map<string, QueuedScan[]>();
  private readonly parties = new PartyIndex();
  /** The tokens of queued walk-ins, by guest id. */
  private readonly walkInTokens = new Map<string, string>();
  private readonly todayTracker = new TodayTracker();
  private todayStart: string | null = null;
  private savedProgress: GuestFiles['progress'];
  private isLoaded = false;

  constructor(storage: GuestFileStorage, directory: string) {
    this.files = new GuestFiles(storage, directory);
    this.savedProgress = this.files.progress;
  }

  async load(queuedScans: readonly QueuedScan[], now: number): Promise<void> {
    await this.files.load();
    this.todayStart = this.todayTracker.getTodayStart(this.files.progress.dailyCheckIn, now);
    this.files.forEachGuest((guest) => this.indexGuest(guest));
    queuedScans.forEach((scan) => this.addScan(scan));
    this.savedProgress = this.files.progress;
    this.isLoaded = true;
  }

  get status(): GuestListStatus {
    if (!this.isLoaded) return 'loading';
    if (this.files.progress.isComplete) return 'ready';
    return this.getCounts().all > 0 ? 'partial' : 'missing';
  }

  get cursor(): string | null {
    return this.files.progress.cursor;
  }

  get syncedAt(): number | null {
    return this.files.progress.syncedAt;
  }

  get isTodayOnly(): boolean {
    return this.todayStart !== null;
  }

  /** Moves to the check-in day of `now`, by the server's clock. */
  updateDay(now: number): void {
    const todayStart = this.todayTracker.getTodayStart(this.files.progress.dailyCheckIn, now);
    if (todayStart === this.todayStart) return;
    this.todayStart = todayStart;
    this.files.forEachGuest((guest) => guest.checkedInAt && this.indexGuest(guest));
    this.scansByToken.forEach((_scans, qrToken) => this.indexTicket(qrToken));
  }

  getCounts(): GuestCounts {
    return this.index.getCounts();
  }

  findGuest(qrToken: string): CachedGuest | undefined {
    return this.index.findGuest(qrToken);
  }

  getGuest(guestId: string): CachedGuest | undefined {
    const qrToken = this.files.getGuest(guestId)?.qrToken ?? this.walkInTokens.get(guestId);
    return qrToken === undefined ? undefined : this.index.findGuest(qrToken);
  }

  /** The host and the companions of `guest`'s party, `guest` included, unless cancelled. */
  listParty(guest: CachedGuest): CachedGuest[] {
    return this.parties
      .listPartyIds(guest)
      .flatMap((guestId) => this.getGuest(guestId) ?? [])
      .filter(({ status }) => status === 'registered');
  }

  listGuests(filter: GuestFilter, search: string): CachedGuest[] {
    return this.index.listGuests(filter, search);
  }

  /** The scans of `qrToken` that the server's list does not reflect yet, oldest first. */
  listScans(qrToken: string): readonly QueuedScan[] {
    return this.scansByToken.get(qrToken) ?? NO_SCANS;
  }

  addScan(scan: QueuedScan): void {
    if (scan.walkIn) this.walkInTokens.set(scan.walkIn.id, scan.qrToken);
    this.setScans(scan.qrToken, [...this.listScans(scan.qrToken), scan]);
  }

  /** Call it once the server's list reflects `scan`. */
  removeScan({ id, qrToken }: QueuedScan): void {
    this.setScans(
      qrToken,
      this.listScans(qrToken).filter((scan) => scan.id !== id),
    );
  }

  /** Adds a guest that a lookup found, unless a sync has delivered the guest meanwhile. */
  addLateGuest(guest: SyncedGuest): void {
    if (!this.files.getGuest(guest.id)) this.putGuest(guest);
  }

  /** Changes memory only; `save` writes the result. */
  applyChanges(changes: GuestChanges, now: number): void {
    const { items, nextCursor, hasMore, isReset, dailyCheckIn } = changes;
    if (isReset) this.files.markAllStale();
    const obsoleteTokens: string[] = [];
    for (const guest of items) {
      const previousToken = this.files.getGuest(guest.id)?.qrToken;
      if (previousToken && (guest.erased || previousToken !== guest.qrToken)) {
        obsoleteTokens.push(previousToken);
      }
      if (guest.erased) {
        this.files.deleteGuest(guest.id);
      } else {
        this.putGuest(guest);
      }
    }
    this.index.deleteGuests(obsoleteTokens);

    if (hasMore) {
      this.files.progress = { ...this.files.progress, cursor: nextCursor, dailyCheckIn };
    } else {
      this.deleteStaleGuests();
      this.files.progress = { cursor: nextCursor, isComplete: true, syncedAt: now, dailyCheckIn };
    }
  }

  /** Forgets every guest, as for an event that has been deleted. */
  clear(): void {
    this.files.markAllStale();
    this.deleteStaleGuests();
    this.files.progress = NO_PROGRESS;
  }

  async save(): Promise<void> {
    const { progress } = this.files;
    const { cursor, isComplete, syncedAt, dailyCheckIn } = this.savedProgress;
    const isCurrent =
      progress.cursor === cursor &&
      progress.isComplete === isComplete &&
      JSON.stringify(progress.dailyCheckIn) === JSON.stringify(dailyCheckIn) &&
      Math.abs((progress.syncedAt ?? 0) - (syncedAt ?? 0)) < IDLE_SAVE_INTERVAL_MS;
    if (isCurrent && !this.files.hasUnsavedGuests) return;
    await this.files.save();
    this.savedProgress = progress;
  }

  private putGuest(syncedGuest: SyncedGuest): void {
    const guest = toCachedGuest(syncedGuest);
    this.files.putGuest(guest);
    this.indexGuest(guest);
  }

  private deleteStaleGuests(): void {
    this.index.deleteGuests(this.files.deleteStaleGuests().map((guest) => guest.qrToken));
  }

  private setScans(qrToken: string, scans: QueuedScan[]): void {
    if (scans.length > 0) {
      this.scansByToken.set(qrToken, scans);
    } else {
      this.scansByToken.delete(qrToken);
    }
    this.indexTicket(qrToken);
  }

  /** Indexes the server's guest for `qrToken`, or else the walk-in that its scans carry. */
  private indexTicket(qrToken: string): void {
    const guestId = this.index.findGuest(qrToken)?.id;
    const walkIn = this.listScans(qrToken)[0]?.walkIn;
    const storedGuest = guestId === undefined ? undefined : this.files.getGuest(guestId);
    const guest = storedGuest ?? (walkIn && buildWalkInGuest(qrToken, walkIn));
    if (guest) {
      this.indexGuest(guest);
    } else {
      this.index.deleteGuests([qrToken]);
    }
  }

  private indexGuest(guest: CachedGuest): void {
    this.parties.addGuest(guest);
    this.index.putGuest(applyScans(guest, this.listScans(guest.qrToken), this.todayStart));
  }
}
