import type { KeyValueStorage } from './types';

const STORAGE_KEY = 'server_clock_offset';
/** A smaller correction is not worth a write. */
const SAVE_THRESHOLD_MS = 500;

/** The server's time, estimated from the phone's clock and its last known offset. */
export class ServerClock {
  private offsetMs = 0;
  private savedOffsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly getDeviceTime: () => number,
  ) {}

  async load(): Promise<void> {
    this.savedOffsetMs = Number(await this.storage.getItem(STORAGE_KEY)) || 0;
    this.offsetMs = this.savedOffsetMs;
  }

  getTime(): number {
    return this.getDeviceTime() + this.offsetMs;
  }

  /**
   * Takes the `serverTime` of a response that has just arrived. The server read its clock between
   * `sentAt` and now, so an offset that agrees with that is kept: a slow response cannot spoil it.
   */
  observe(serverTime: string, sentAt: number): void {
    const minOffsetMs = Date.parse(serverTime) - this.getDeviceTime();
    const maxOffsetMs = Date.parse(serverTime) - sentAt;
    if (this.offsetMs < minOffsetMs || this.offsetMs > maxOffsetMs) {
      this.offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
    }
  }

  async save(): Promise<void> {
    const { offsetMs } = this;
    if (Math.abs(offsetMs - this.savedOffsetMs) < SAVE_THRESHOLD_MS) return;
    await this.storage.setItem(STORAGE_KEY, String(offsetMs));
    this.savedOffsetMs = offsetMs;
  }
}
