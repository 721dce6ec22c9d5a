import { GuestCache } from './GuestCache';
import type { GuestFileStorage } from './GuestFiles';
import { identifyCode } from './identifyCode';
import type { ScanQueue } from './ScanQueue';
import { decideScan } from './scanRules';
import type { ServerClock } from './ServerClock';
import { syncGuestCache } from './syncGuestCache';
import type {
  CachedGuest,
  CheckInApi,
  GuestCounts,
  GuestFilter,
  GuestListStatus,
  QueuedScan,
  QueuedWalkIn,
  ScanOutcome,
  WalkInDetails,
} from './types';
import { buildWalkInGuest } from './walkIns';

const MAX_CODE_LENGTH = 200;

export type ScanAuthor = Pick<QueuedScan, 'deviceId' | 'deviceName' | 'memberId' | 'memberName'>;

export interface EventCheckInDependencies {
  api: CheckInApi;
  fileStorage: GuestFileStorage;
  directory: string;
  queue: ScanQueue;
  clock: ServerClock;
  /** Resolves once `queue`, `clock` and `getAuthor` can be used. */
  loadSharedState(): Promise<void>;
  getAuthor(): ScanAuthor;
  generateId(): string;
  generateToken(): string;
  reportError(error: unknown): void;
}

/** An immutable view of the guest list. Each change produces a new one. */
export interface GuestCacheSnapshot {
  status: GuestListStatus;
  counts: GuestCounts;
  /** Whether `counts` and the guests' check-ins cover today only. */
  isTodayOnly: boolean;
  /** When the list was last current, by the phone's clock. */
  syncedAt: number | null;
  unsyncedCount: number;
  /** Increases whenever a sync receives a changed guest. */
  changeCount: number;
  /** Why the last sync failed. */
  error: Error | null;
  /** Whether the list could not be saved, and so would be older after a restart. */
  hasStorageError: boolean;
  listGuests(filter: GuestFilter, search: string): CachedGuest[];
  getGuest(guestId: string): CachedGuest | undefined;
  listParty(guest: CachedGuest): CachedGuest[];
  listQueuedScans(qrToken: string): readonly QueuedScan[];
  /** Resolves after a sync that started after the call. It never rejects; see `error`. */
  sync(): Promise<void>;
}

/** Check-in at one event on this phone: deciding scans, recording them and syncing. */
export class EventCheckIn {
  private readonly listeners = new Set<() => void>();
  private cache: GuestCache;
  private snapshot: GuestCacheSnapshot;
  private syncState = { changeCount: 0, error: null as Error | null, hasStorageError: false };
  private loading: Promise<void> | null = null;
  private activeSync: { finished: Promise<void>; controller: AbortController } | null = null;
  private nextSync: Promise<void> | null = null;
  private lastRecording: Promise<unknown> = Promise.resolve();
  private readCount = 0;

  constructor(
    private readonly eventId: string,
    private readonly dependencies: EventCheckInDependencies,
  ) {
    this.cache = this.createCache();
    this.snapshot = this.createSnapshot();
  }

  getSnapshot = (): GuestCacheSnapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get isWatched(): boolean {
    return this.listeners.size > 0;
  }

  /** Reads the list from storage once. After a failure, the next call tries again. */
  load(): Promise<void> {
    this.loading ??= this.readCache().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  /** Frees the list's memory, unless it is in use. The next operation loads it again. */
  unloadIfIdle(): void {
    const hasScans = this.dependencies.queue.listEventIds().includes(this.eventId);
    if (this.isWatched || this.activeSync || this.nextSync || hasScans) return;
    this.cache = this.createCache();
    this.loading = null;
    this.publish();
  }

  /**
   * Decides `code` and resolves once the scan is in storage. Resolves to null, and records
   * nothing, when another code is read while the server is being asked about this one.
   */
  async scanCode(code: string): Promise<ScanOutcome | null> {
    const readNumber = ++this.readCount;
    await this.load();
    if (!this.cache.findGuest(code)) {
      const refusal = await identifyCode(this.dependencies.api, this.eventId, this.cache, code);
      if (readNumber !== this.readCount) return null;
      if (refusal?.kind === 'list_incomplete') return refusal;
      if (refusal) {
        await this.runInOrder(() => this.recordScan(code.slice(0, MAX_CODE_LENGTH), 'invalid'));
        return refusal;
      }
    }
    return this.runInOrder(() => this.recordTicketScan(code));
  }

  /** Checks in a guest from a list. Only an admission is recorded, so extra taps are harmless. */
  checkIn({ qrToken }: Pick<CachedGuest, 'qrToken'>): Promise<ScanOutcome> {
    return this.runInOrder(async () => {
      const guest = this.cache.findGuest(qrToken);
      const outcome = guest && decideScan(guest);
      return outcome && outcome.kind !== 'ok' ? outcome : this.recordTicketScan(qrToken);
    });
  }

  /** Registers a guest under a new token and checks them in, as one queued scan. */
  registerWalkIn(details: WalkInDetails): Promise<ScanOutcome> {
    const { generateId, generateToken } = this.dependencies;
    return this.runInOrder(async () => {
      const qrToken = generateToken();
      const walkIn = { ...details, id: generateId() };
      await this.recordScan(qrToken, 'ok', { walkIn });
      return { kind: 'ok', guest: buildWalkInGuest(qrToken, walkIn) };
    });
  }

  undoCheckIn({ qrToken }: Pick<CachedGuest, 'qrToken'>): Promise<void> {
    return this.runInOrder(async () => {
      const checkedInAt = this.cache.findGuest(qrToken)?.checkedInAt;
      if (!checkedInAt) return;
      // The undo must follow the check-in, even if another phone's clock runs ahead.
      await this.recordScan(qrToken, 'undo', { minTime: Date.parse(checkedInAt) + 1 });
    });
  }

  sync = (): Promise<void> => {
    this.nextSync ??= Promise.resolve(this.activeSync?.finished).then(() => {
      const controller = new AbortController();
      this.nextSync = null;
      this.activeSync = { controller, finished: this.runSync(controller.signal) };
      return this.activeSync.finished;
    });
    return this.nextSync;
  };

  /** Cancels a request in progress, which after a network change would wait for its timeout. */
  abortSync(): void {
    this.activeSync?.controller.abort();
  }

  private async readCache(): Promise<void> {
    await this.dependencies.loadSharedState();
    const cache = this.createCache();
    const queuedScans = this.dependencies.queue.listPending(this.eventId);
    await cache.load(queuedScans, this.dependencies.clock.getTime());
    this.cache = cache;
    this.publish();
  }

  private async runSync(signal: AbortSignal): Promise<void> {
    const { api, queue, clock, reportError } = this.dependencies;
    try {
      await this.load();
      const { uploadError, storageError } = await syncGuestCache({
        eventId: this.eventId,
        cache: this.cache,
        api,
        queue,
        clock,
        signal,
        onPageApplied: ({ items, hasMore }) => {
          this.syncState.changeCount += items.length;
          if (hasMore) this.publish();
        },
      });
      if (storageError && !this.syncState.hasStorageError) reportError(storageError);
      this.syncState.hasStorageError = storageError !== null;
      this.syncState.error = uploadError;
    } catch (error) {
      this.syncState.error = error as Error;
    }
    this.activeSync = null;
    this.publish();
  }

  /** Runs `record` after the previous one, so that each decision sees the scans before it. */
  private runInOrder<Result>(record: () => Promise<Result>): Promise<Result> {
    const recording = this.lastRecording.then(async () => {
      await this.load();
      this.cache.updateDay(this.dependencies.clock.getTime());
      return record();
    });
    this.lastRecording = recording.catch(() => undefined);
    return recording;
  }

  private async recordTicketScan(qrToken: string): Promise<ScanOutcome> {
    const guest = this.cache.findGuest(qrToken);
    if (!guest) return { kind: 'invalid' };
    const outcome = decideScan(guest);
    await this.recordScan(qrToken, outcome.kind);
    return outcome;
  }

  private async recordScan(
    qrToken: string,
    result: QueuedScan['result'],
    { minTime = 0, walkIn }: { minTime?: number; walkIn?: QueuedWalkIn } = {},
  ) {
    const { queue, clock, generateId, getAuthor } = this.dependencies;
    const previousScan = this.cache.listScans(qrToken).at(-1);
    const previousTime = previousScan ? Date.parse(previousScan.scannedAt) : 0;
    // Scans of one ticket keep their order even if the clock is corrected between them.
    const time = Math.max(clock.getTime(), previousTime + 1, minTime);
    const scan: QueuedScan = {
      ...getAuthor(),
      id: generateId(),
      eventId: this.eventId,
      scannedAt: new Date(time).toISOString(),
      qrToken,
      result,
      walkIn: walkIn ?? previousScan?.walkIn,
    };
    await queue.add(scan);
    this.cache.addScan(scan);
    this.publish();
    void this.sync();
  }

  private createCache(): GuestCache {
    const { fileStorage, directory } = this.dependencies;
    return new GuestCache(fileStorage, `${directory}/${this.eventId}`);
  }

  private createSnapshot(): GuestCacheSnapshot {
    const { cache } = this;
    return {
      ...this.syncState,
      status: cache.status,
      counts: cache.getCounts(),
      isTodayOnly: cache.isTodayOnly,
      syncedAt: cache.syncedAt,
      unsyncedCount: this.dependencies.queue.countPending(this.eventId),
      listGuests: (filter, search) => cache.listGuests(filter, search),
      getGuest: (guestId) => cache.getGuest(guestId),
      listParty: (guest) => cache.listParty(guest),
      listQueuedScans: (qrToken) => cache.listScans(qrToken),
      sync: () => this.sync(),
    };
  }

  private publish(): void {
    this.cache.updateDay(this.dependencies.clock.getTime());
    this.snapshot = this.createSnapshot();
    this.listeners.forEach((listener) => listener());
  }
}
