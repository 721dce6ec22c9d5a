import { EventCheckIn, type ScanAuthor } from './EventCheckIn';
import type { GuestFileStorage } from './GuestFiles';
import { ScanQueue } from './ScanQueue';
import { ServerClock } from './ServerClock';
import type { CheckInApi, KeyValueStorage } from './types';

/** It identifies the phone and not the user, so signing out keeps it. */
const DEVICE_ID_KEY = 'scanner_device_id';

export interface WorkspaceCheckInOptions {
  api: CheckInApi;
  fileStorage: GuestFileStorage;
  /** The directory of the open user and workspace. */
  directory: string;
  keyValueStorage: KeyValueStorage;
  /** The key prefix of the open user and workspace. */
  keyPrefix: string;
  getAuthor(): Omit<ScanAuthor, 'deviceId'>;
  getDeviceTime(): number;
  generateId(): string;
  generateToken(): string;
  onPendingCountChange(count: number): void;
  reportError(error: unknown): void;
}

/** The scan queue of one workspace, and an `EventCheckIn` for each event that has been opened. */
export class WorkspaceCheckIn {
  private readonly events = new Map<string, EventCheckIn>();
  private readonly queue: ScanQueue;
  private readonly clock: ServerClock;
  private deviceId = '';
  private loading: Promise<void> | null = null;

  constructor(private readonly options: WorkspaceCheckInOptions) {
    const { keyValueStorage, keyPrefix, onPendingCountChange, getDeviceTime } = options;
    this.queue = new ScanQueue(keyValueStorage, `${keyPrefix}scan:`, onPendingCountChange);
    this.clock = new ServerClock(keyValueStorage, getDeviceTime);
  }

  getEvent(eventId: string): EventCheckIn {
    const event = this.events.get(eventId) ?? this.createEvent(eventId);
    this.events.set(eventId, event);
    return event;
  }

  async getDeviceId(): Promise<string> {
    await this.load();
    return this.deviceId;
  }

  /** Syncs each event that has queued scans, whether or not its scanner is open. */
  async syncQueuedScans(): Promise<void> {
    await this.load();
    await Promise.all(this.queue.listEventIds().map((eventId) => this.getEvent(eventId).sync()));
  }

  /** Resolves to whether the server now has every walk-in, as a write that names one needs. */
  async uploadWalkIns(): Promise<boolean> {
    await this.load();
    if (this.queue.hasPendingWalkIns()) await this.syncQueuedScans();
    return !this.queue.hasPendingWalkIns();
  }

  /** Syncs every event that is on screen or has queued scans, as after a reconnection. */
  async restartSync(): Promise<void> {
    this.abortSync();
    const watchedEvents = [...this.events.values()].filter((event) => event.isWatched);
    await Promise.all([this.syncQueuedScans(), ...watchedEvents.map((event) => event.sync())]);
  }

  abortSync(): void {
    this.events.forEach((event) => event.abortSync());
  }

  unloadIdleEvents(): void {
    this.events.forEach((event) => event.unloadIfIdle());
  }

  /** Reads storage once. After a failure, the next call tries again. */
  private load(): Promise<void> {
    this.loading ??= this.readStorage().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  private async readStorage(): Promise<void> {
    const { keyValueStorage, generateId, reportError } = this.options;
    await Promise.all([this.queue.load(), this.clock.load()]);
    const storedDeviceId = await keyValueStorage.getItem(DEVICE_ID_KEY);
    this.deviceId = storedDeviceId ?? generateId();
    if (!storedDeviceId) {
      await keyValueStorage.setItem(DEVICE_ID_KEY, this.deviceId).catch(reportError);
    }
  }

  private createEvent(eventId: string): EventCheckIn {
    return new EventCheckIn(eventId, {
      ...this.options,
      directory: `${this.options.directory}/guests`,
      queue: this.queue,
      clock: this.clock,
      loadSharedState: () => this.load(),
      getAuthor: () => ({ ...this.options.getAuthor(), deviceId: this.deviceId }),
    });
  }
}
