import type { FileStorage } from '../../services/FileStorage';
import { parseJson } from './parseJson';
import type { CachedGuest, DailyCheckIn } from './types';

/** Increment it when `CachedGuest` gains a field, so that phones download their lists again. */
const FORMAT_VERSION = 2;
const SEGMENT_SIZE = 500;
const MANIFEST_NAME = 'manifest.json';

export type GuestFileStorage = Pick<
  FileStorage,
  'readText' | 'writeText' | 'listDirectory' | 'deleteFile'
>;

interface Segment {
  id: number;
  /** The guests in the file, including those that a later segment supersedes. */
  guestIds: string[];
  currentCount: number;
}

interface SyncProgress {
  cursor: string | null;
  /** Whether a full download has finished. */
  isComplete: boolean;
  syncedAt: number | null;
  /** The rule by which the server derived the guests' check-ins. */
  dailyCheckIn: DailyCheckIn | null;
}

export const NO_PROGRESS: SyncProgress = {
  cursor: null,
  isComplete: false,
  syncedAt: null,
  dailyCheckIn: null,
};

interface Manifest extends SyncProgress {
  version: number;
  segmentIds: number[];
  firstFreshSegmentId: number;
}

/**
 * An event's guests as the server sent them, stored as a log of segment files.
 *
 * A changed guest is appended to the last segment and supersedes its copy in an earlier one. The
 * manifest is written last, so its cursor is never ahead of the segments.
 */
export class GuestFiles {
  progress = NO_PROGRESS;

  private readonly rows = new Map<string, { guest: CachedGuest; segment: Segment }>();
  private readonly dirtySegments = new Set<Segment>();
  private segments: Segment[] = [];
  private nextSegmentId = 0;
  /** Segments with a lower id predate the latest full download. */
  private firstFreshSegmentId = 0;

  constructor(
    private readonly storage: GuestFileStorage,
    private readonly directory: string,
  ) {}

  /** Reads the files. If one is damaged, the others stay usable and the download restarts. */
  async load(): Promise<void> {
    const manifest = await this.readJson<Manifest>(MANIFEST_NAME);
    const names = await this.storage.listDirectory(this.directory);
    const storedIds = names.map((name) => parseInt(name, 10)).filter(Number.isInteger);
    const segmentIds = [...new Set([...storedIds, ...(manifest?.segmentIds ?? [])])];
    let isIntact = manifest?.version === FORMAT_VERSION;
    for (const id of segmentIds.sort((first, second) => first - second)) {
      const guests = await this.readJson<CachedGuest[]>(`${id}.json`);
      const segment = this.addSegment(id);
      isIntact &&= guests !== null;
      guests?.forEach((guest) => this.assignGuest(guest, segment));
    }

    if (manifest && isIntact) {
      const { cursor, isComplete, syncedAt, dailyCheckIn, firstFreshSegmentId } = manifest;
      this.progress = { cursor, isComplete, syncedAt, dailyCheckIn };
      this.firstFreshSegmentId = firstFreshSegmentId;
      this.nextSegmentId = Math.max(this.nextSegmentId, firstFreshSegmentId);
    } else {
      this.progress = { ...NO_PROGRESS, dailyCheckIn: manifest?.dailyCheckIn ?? null };
      this.markAllStale();
    }
  }

  getGuest(guestId: string): CachedGuest | undefined {
    return this.rows.get(guestId)?.guest;
  }

  forEachGuest(visitGuest: (guest: CachedGuest) => void): void {
    this.rows.forEach((row) => visitGuest(row.guest));
  }

  putGuest(guest: CachedGuest): void {
    const segment = this.findOpenSegment() ?? this.addSegment(this.nextSegmentId);
    this.assignGuest(guest, segment);
    this.dirtySegments.add(segment);
  }

  /** The next `save` also removes the guest's superseded copies, so that no file names them. */
  deleteGuest(guestId: string): void {
    const row = this.rows.get(guestId);
    if (!row) return;
    row.segment.currentCount -= 1;
    this.rows.delete(guestId);
    this.segments
      .filter((segment) => segment.guestIds.includes(guestId))
      .forEach((segment) => this.dirtySegments.add(segment));
  }

  /** Starts a full download. The present guests stay readable until it ends. */
  markAllStale(): void {
    this.firstFreshSegmentId = this.nextSegmentId;
  }

  /** Deletes and returns the guests that have not been put since `markAllStale`. */
  deleteStaleGuests(): CachedGuest[] {
    const staleSegments = this.segments.filter(({ id }) => id < this.firstFreshSegmentId);
    const staleGuests = staleSegments.flatMap((segment) => this.listCurrentGuests(segment));
    staleGuests.forEach((guest) => this.rows.delete(guest.id));
    for (const segment of staleSegments) {
      segment.currentCount = 0;
      this.dirtySegments.add(segment);
    }
    return staleGuests;
  }

  get hasUnsavedGuests(): boolean {
    return this.dirtySegments.size > 0;
  }

  /** Writes what changed. After a failure, the next call writes the rest. */
  async save(): Promise<void> {
    const sparseSegment = this.segments.find(
      ({ currentCount, guestIds }) => currentCount > 0 && currentCount * 2 < guestIds.length,
    );
    if (sparseSegment) this.dirtySegments.add(sparseSegment);

    const segments = [...this.segments];
    // Newest first: a superseded copy is dropped only once its replacement is on disk.
    for (const segment of [...segments].reverse()) {
      if (segment.currentCount === 0) {
        await this.deleteSegment(segment);
      } else if (this.dirtySegments.has(segment)) {
        await this.writeSegment(segment);
      }
    }
    const manifest: Manifest = {
      ...this.progress,
      version: FORMAT_VERSION,
      segmentIds: segments
        .filter((segment) => segment.currentCount > 0)
        .map((segment) => segment.id),
      firstFreshSegmentId: this.firstFreshSegmentId,
    };
    await this.storage.writeText(this.getPath(MANIFEST_NAME), JSON.stringify(manifest));
  }

  /** An empty segment is not open, because `save` may be deleting its file. */
  private findOpenSegment(): Segment | undefined {
    const last = this.segments.at(-1);
    const isFresh = last && last.id >= this.firstFreshSegmentId && last.currentCount > 0;
    return isFresh && last.guestIds.length < SEGMENT_SIZE ? last : undefined;
  }

  private addSegment(id: number): Segment {
    const segment: Segment = { id, guestIds: [], currentCount: 0 };
    this.segments.push(segment);
    this.nextSegmentId = id + 1;
    return segment;
  }

  private assignGuest(guest: CachedGuest, segment: Segment): void {
    const previousSegment = this.rows.get(guest.id)?.segment;
    this.rows.set(guest.id, { guest, segment });
    if (previousSegment === segment) return;
    if (previousSegment) previousSegment.currentCount -= 1;
    segment.currentCount += 1;
    segment.guestIds.push(guest.id);
  }

  private listCurrentGuests(segment: Segment): CachedGuest[] {
    const guests: CachedGuest[] = [];
    for (const guestId of segment.guestIds) {
      const row = this.rows.get(guestId);
      if (row?.segment === segment) guests.push(row.guest);
    }
    return guests;
  }

  private async writeSegment(segment: Segment): Promise<void> {
    const guests = this.listCurrentGuests(segment);
    const previousCount = segment.guestIds.length;
    await this.storage.writeText(this.getPath(`${segment.id}.json`), JSON.stringify(guests));
    const idsAddedMeanwhile = segment.guestIds.slice(previousCount);
    segment.guestIds = [...guests.map((guest) => guest.id), ...idsAddedMeanwhile];
    if (idsAddedMeanwhile.length === 0) this.dirtySegments.delete(segment);
  }

  private async deleteSegment(segment: Segment): Promise<void> {
    await this.storage.deleteFile(this.getPath(`${segment.id}.json`));
    this.segments = this.segments.filter((other) => other !== segment);
    this.dirtySegments.delete(segment);
  }

  /** A file that ends inside a multi-byte character fails to read, and counts as truncated. */
  private async readJson<Value>(name: string): Promise<Value | null> {
    return parseJson<Value>(await this.storage.readText(this.getPath(name)).catch(() => null));
  }

  private getPath(name: string): string {
    return `${this.directory}/${name}`;
  }
}
