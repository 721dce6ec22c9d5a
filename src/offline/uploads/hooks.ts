import { useEffect, useState } from 'react';

import { useStorageScope } from '../../hooks/useSession';
import type { LocalFile } from '../../services/LocalFile';
import { useServices } from '../../services/ServicesContext';
import { generateId } from '../../utils/ids';
import { useQueuedMutation, useQueueSnapshot } from '../mutations/hooks';
import type { MediaPurpose, Mutation, StoredRequest } from '../mutations/types';
import { getUploadPath } from './uploadFiles';

export interface ImageTarget extends Pick<Mutation, 'recordId' | 'title' | 'editRoute'> {
  purpose: MediaPurpose;
  /** Builds the request that stores `mediaId` on the record; null removes the image. */
  buildSaveRequest: (mediaId: string | null) => StoredRequest;
}

/** Returns `queueImage`, which keeps a copy of `file` until it is uploaded and on its record. */
export function useQueuedImage() {
  const scope = useStorageScope();
  const { fileStorage } = useServices();
  const submitMutation = useQueuedMutation();

  return async (file: LocalFile | null, { purpose, buildSaveRequest, ...target }: ImageTarget) => {
    const mediaId = generateId();
    if (file) await fileStorage.importFile(file, getUploadPath(scope, mediaId));
    await submitMutation({
      ...target,
      resource: purpose,
      action: 'update',
      request: buildSaveRequest(file ? mediaId : null),
      upload: file ? { mediaId, mimeType: file.mimeType } : undefined,
    });
  };
}

export type ImageSource = { mediaId: string } | { uri: string };

interface RecordImage {
  source: ImageSource | null;
  isUploadPending: boolean;
  refusalMessage?: string;
}

/** Returns the image of a record: the latest queued one, or else the saved `mediaId`. */
export function useRecordImage(
  purpose: MediaPurpose,
  recordId: string | undefined,
  mediaId: string | null,
): RecordImage {
  const { pending, refused, synced } = useQueueSnapshot();
  const entry = [...synced, ...refused, ...pending]
    .filter((candidate) => candidate.resource === purpose && candidate.recordId === recordId)
    .at(-1);
  const currentId = entry ? entry.upload?.mediaId : mediaId;
  const isLocal = entry !== undefined && !synced.includes(entry);
  const localUri = useUploadUri(isLocal ? currentId : undefined);
  const localSource = localUri ? { uri: localUri } : null;
  const remoteSource = currentId ? { mediaId: currentId } : null;

  return {
    source: isLocal ? localSource : remoteSource,
    isUploadPending: isLocal && !!currentId && !entry.refusal,
    refusalMessage: entry?.refusal?.message,
  };
}

function useUploadUri(mediaId: string | null | undefined): string | null {
  const scope = useStorageScope();
  const { fileStorage } = useServices();
  const [file, setFile] = useState<{ mediaId: string; uri: string | null }>();

  useEffect(() => {
    if (!mediaId) return;
    void fileStorage
      .getFileUri(getUploadPath(scope, mediaId))
      .then((uri) => setFile({ mediaId, uri }));
  }, [fileStorage, mediaId, scope]);

  return file && file.mediaId === mediaId ? file.uri : null;
}
