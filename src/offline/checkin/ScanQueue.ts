import { parseJson } from './parseJson';
import type { KeyValueStorage, QueuedScan } from './types';

/**
 * The scans of one workspace that the guest caches on disk do not reflect yet. Each has its own
 * storage key, so adding one costs the same at any length.
 */
export class ScanQueue {
  private readonly pendingScans = new Map<string, Map<string, QueuedScan>>();
  /** Scans that the server has, kept in storage until their event's cache is saved. */
  private acknowledgedScans: QueuedScan[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly onCountChange: (pendingCount: number) => void,
  ) {}

  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const entries = await this.storage.multiGet(keys);
    entries
      .flatMap(([, text]) => parseJson<QueuedScan>(text) ?? [])
      .sort((first, second) => Date.parse(first.scannedAt) - Date.parse(second.scannedAt))
      .forEach((scan) => this.getEventScans(scan.eventId).set(scan.id, scan));
    this.reportCount();
  }

  /** The scans of `eventId` that wait for upload, oldest first. */
  listPending(eventId: string): QueuedScan[] {
    return [...this.getEventScans(eventId).values()];
  }

  countPending(eventId: string): number {
    return this.getEventScans(eventId).size;
  }

  hasPendingWalkIns(): boolean {
    return this.listEventIds().some((id) => this.listPending(id).some((scan) => scan.walkIn));
  }

  /** The events that have a scan in storage. */
  listEventIds(): string[] {
    const pendingIds = [...this.pendingScans.keys()].filter((id) => this.countPending(id) > 0);
    return [...new Set([...pendingIds, ...this.acknowledgedScans.map((scan) => scan.eventId)])];
  }

  /** Resolves once `scan` is in storage. */
  async add(scan: QueuedScan): Promise<void> {
    await this.storage.setItem(this.keyPrefix + scan.id, JSON.stringify(scan));
    this.getEventScans(scan.eventId).set(scan.id, scan);
    this.reportCount();
  }

  acknowledge(scans: readonly QueuedScan[]): void {
    if (scans.length === 0) return;
    scans.forEach((scan) => this.getEventScans(scan.eventId).delete(scan.id));
    this.acknowledgedScans = this.acknowledgedScans.concat(scans);
    this.reportCount();
  }

  async deleteAcknowledged(eventId: string): Promise<void> {
    const scans = this.acknowledgedScans.filter((scan) => scan.eventId === eventId);
    if (scans.length === 0) return;
    await this.storage.multiRemove(scans.map((scan) => this.keyPrefix + scan.id));
    this.acknowledgedScans = this.acknowledgedScans.filter((scan) => scan.eventId !== eventId);
  }

  private getEventScans(eventId: string): Map<string, QueuedScan> {
    const scans = this.pendingScans.get(eventId) ?? new Map<string, QueuedScan>();
    this.pendingScans.set(eventId, scans);
    return scans;
  }

  private reportCount(): void {
    this.onCountChange([...this.pendingScans.values()].reduce((sum, { size }) => sum + size, 0));
  }
}
