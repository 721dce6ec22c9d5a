import { ApiError } from '../../api/ApiError';
import { sendRequest } from '../../api/sendRequest';
import { i18n } from '../../locales';
import type { FileStorage } from '../../services/FileStorage';
import { getScopeDirectory, type StorageScope } from '../../stores/storageScope';
import type { Resource, StoredUpload } from '../mutations/types';

const UPLOAD_TIMEOUT_MS = 120_000;
const GONE_STATUS = 410;

export function getUploadPath(scope: StorageScope, mediaId: string): string {
  return `${getScopeDirectory(scope)}/uploads/${mediaId}`;
}

/** Sends a stored file to `POST /media`. Its id is the idempotency key, so a repeat is harmless. */
export async function uploadFile(
  fileStorage: FileStorage,
  scope: StorageScope,
  purpose: Resource,
  { mediaId, mimeType }: StoredUpload,
): Promise<void> {
  const uri = await fileStorage.getFileUri(getUploadPath(scope, mediaId));
  if (uri === null) {
    const message = i18n.t('media.file_missing');
    throw new ApiError({ code: 'file_missing', status: GONE_STATUS, message });
  }
  const body = new FormData();
  body.append('id', mediaId);
  body.append('purpose', purpose);
  body.append('file', await fileStorage.createUploadPart({ uri, name: 'image', mimeType }));
  await sendRequest('post', '/media', {
    body,
    scope,
    idempotencyKey: mediaId,
    retryCount: 0,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}
