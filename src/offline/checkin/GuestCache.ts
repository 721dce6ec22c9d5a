import { GuestFiles, type GuestFileStorage } from './GuestFiles';
import { GuestIndex } from './GuestIndex';
import { applyScan } from './scanRules';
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

/** A sync that finds no change saves its time at most this often. */
const IDLE_SAVE_INTERVAL_MS = 60_000;

/** An event's guests: the server's list from `GuestFiles`, with this phone's scans applied. */
export class GuestCache {
  private readonly files: GuestFiles;
  private readonly index = new GuestIndex();
  private readonly scansByToken = new Map<string, QueuedScan[]>();
  private savedProgress: GuestFiles['progress'];
  private isLoaded = false;

  constructor(storage: GuestFileStorage, directory: string) {
    this.files = new GuestFiles(storage, directory);
    this.savedProgress = this.files.progress;
  }

  async load(queuedScans: readonly QueuedScan[]): Promise<void> {
    await this.files.load();
    this.files.forEachGuest((guest) => this.index.putGuest(guest));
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

  getCounts(): GuestCounts {
    return this.index.getCounts();
  }

  findGuest(qrToken: string): CachedGuest | undefined {
    return this.index.findGuest(qrToken);
  }

  getGuest(guestId: string): CachedGuest | undefined {
    const storedGuest = this.files.getGuest(guestId);
    return storedGuest && this.index.findGuest(storedGuest.qrToken);
  }

  listGuests(filter: GuestFilter, search: string): CachedGuest[] {
    return this.index.listGuests(filter, search);
  }

  /** The scans of `qrToken` that the server's list does not reflect yet, oldest first. */
  listScans(qrToken: string): readonly QueuedScan[] {
    return this.scansByToken.get(qrToken) ?? [];
  }

  addScan(scan: QueuedScan): void {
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
  applyChanges({ items, nextCursor, hasMore, isReset }: GuestChanges, now: number): void {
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
      this.files.progress = { ...this.files.progress, cursor: nextCursor };
    } else {
      this.deleteStaleGuests();
      this.files.progress = { cursor: nextCursor, isComplete: true, syncedAt: now };
    }
  }

  /** Forgets every guest, as for an event that has been deleted. */
  clear(): void {
    this.files.markAllStale();
    this.deleteStaleGuests();
    this.files.progress = { cursor: null, isComplete: false, syncedAt: null };
  }

  async save(): Promise<void> {
    const { progress } = this.files;
    const { cursor, isComplete, syncedAt } = this.savedProgress;
    const isCurrent =
      progress.cursor === cursor &&
      progress.isComplete === isComplete &&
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
    const guestId = this.index.findGuest(qrToken)?.id;
    const storedGuest = guestId && this.files.getGuest(guestId);
    if (storedGuest) this.indexGuest(storedGuest);
  }

  private indexGuest(guest: CachedGuest): void {
    this.index.putGuest(this.listScans(guest.qrToken).reduce(applyScan, guest));
  }
}
