import type { ApiError } from '../../api/ApiError';
import type { GuestCache } from './GuestCache';
import type { ScanQueue } from './ScanQueue';
import type { ServerClock } from './ServerClock';
import type { CheckInApi, GuestChanges, QueuedScan, UploadedScan } from './types';

const MAX_UPLOAD_SIZE = 500;

export interface SyncContext {
  eventId: string;
  api: CheckInApi;
  cache: GuestCache;
  queue: ScanQueue;
  clock: ServerClock;
  signal: AbortSignal;
  onPageApplied(changes: GuestChanges): void;
}

export interface SyncResult {
  /** Why scans are still queued although the list is current. */
  uploadError: ApiError | null;
  /** Why the list is current in memory only. */
  storageError: unknown;
}

/**
 * Uploads the event's queued scans, then downloads the changes, which include their outcomes.
 * A scan leaves storage only after the cache is saved, so an interruption at any point repeats an
 * upload at worst. Rejects with an `ApiError` when the list could not be brought up to date.
 */
export async function syncGuestCache(context: SyncContext): Promise<SyncResult> {
  const { uploadedScans, uploadError } = await uploadQueuedScans(context);
  try {
    await downloadChanges(context);
  } catch (error) {
    const isEventDeleted = (error as ApiError).code === 'not_found';
    if (isEventDeleted) {
      context.cache.clear();
      await settleScans(context, uploadedScans);
    }
    throw error;
  }
  return { uploadError, storageError: await settleScans(context, uploadedScans) };
}

async function uploadQueuedScans({ eventId, api, queue, signal }: SyncContext) {
  const scans = queue.listPending(eventId);
  for (let start = 0; start < scans.length; start += MAX_UPLOAD_SIZE) {
    const batch = scans.slice(start, start + MAX_UPLOAD_SIZE);
    try {
      await api.uploadScans(batch.map(toUploadedScan), signal);
    } catch (error) {
      return { uploadedScans: scans.slice(0, start), uploadError: error as ApiError };
    }
  }
  return { uploadedScans: scans, uploadError: null };
}

function toUploadedScan({ memberId, memberName, walkIn, ...scan }: QueuedScan): UploadedScan {
  if (!walkIn) return scan;
  const { paymentDue, ...uploadedWalkIn } = walkIn;
  return { ...scan, walkIn: uploadedWalkIn };
}

async function downloadChanges(context: SyncContext): Promise<void> {
  const { cache, clock } = context;
  let changes: GuestChanges;
  do {
    const sentAt = clock.getDeviceTime();
    changes = await fetchNextPage(context);
    clock.observe(changes.serverTime, sentAt);
    cache.applyChanges(changes, clock.getDeviceTime());
    context.onPageApplied(changes);
    // This makes the download resumable. `settleScans` saves again and reports a full disk.
    if (changes.hasMore) await cache.save().catch(() => undefined);
  } while (changes.hasMore);
}

async function fetchNextPage({ eventId, api, cache, signal }: SyncContext): Promise<GuestChanges> {
  try {
    return await api.fetchChanges(eventId, cache.cursor, signal);
  } catch (error) {
    const isCursorRefused = (error as ApiError).status === 422;
    if (isCursorRefused) return api.fetchChanges(eventId, null, signal);
    throw error;
  }
}

/** Resolves to the storage error, or to null. */
async function settleScans(
  { eventId, cache, queue, clock }: SyncContext,
  uploadedScans: QueuedScan[],
): Promise<unknown> {
  uploadedScans.forEach((scan) => cache.removeScan(scan));
  queue.acknowledge(uploadedScans);
  try {
    await cache.save();
    await queue.deleteAcknowledged(eventId);
    await clock.save();
    return null;
  } catch (error) {
    return error;
  }
}
