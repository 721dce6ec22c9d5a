import { ApiError } from '../../api/ApiError';
import { sendHttpRequest } from '../../api/httpClient';
import type { FileStorage } from '../../services/FileStorage';
import type { StorageScope } from '../../stores/storageScope';
import { uploadFile } from '../uploads/uploadFiles';
import type { QueueEntry } from './types';

/** The server keeps idempotency keys for 7 days. After that, a repeated create reports its id. */
function ignoreRepeatedCreate(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'id_in_use')) throw error;
}

/** Resolves once the server holds the change of `entry`, from this attempt or an earlier one. */
export async function sendEntry(
  fileStorage: FileStorage,
  scope: StorageScope,
  entry: QueueEntry,
): Promise<void> {
  if (entry.upload) {
    await uploadFile(fileStorage, scope, entry.resource, entry.upload).catch(ignoreRepeatedCreate);
  }
  try {
    await sendHttpRequest({ ...entry.request, scope, idempotencyKey: entry.id, retryCount: 0 });
  } catch (error) {
    const isAlreadyDeleted =
      entry.action === 'delete' && error instanceof ApiError && error.status === 404;
    if (!isAlreadyDeleted) ignoreRepeatedCreate(error);
  }
}
