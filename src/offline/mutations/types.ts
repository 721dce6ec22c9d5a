import type { HttpMethod } from '../../api/httpClient';
import type { RootStackParamList } from '../../navigation/types';

export type MediaPurpose = 'receipt' | 'logo' | 'cover';

/** A write to a `MediaPurpose` resource sets or removes that image of the record. */
export type Resource = 'contact' | 'note' | 'task' | 'expense' | 'badge' | MediaPurpose;

export interface StoredRequest {
  method: Exclude<HttpMethod, 'get'>;
  url: string;
  body?: object;
}

export interface StoredUpload {
  mediaId: string;
  mimeType: string;
}

type Route = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export interface Mutation {
  request: StoredRequest;
  resource: Resource;
  action: 'create' | 'update' | 'delete';
  recordId: string;
  /** Names the record in the list of unsynced changes. */
  title: string;
  /** The fields that screens show until the write is synced; the whole record for a create. */
  preview?: object;
  /** The form that corrects a refused write. It is opened with an added `mutationId`. */
  editRoute?: Route;
  /** A file that is uploaded before `request` is sent. */
  upload?: StoredUpload;
}

export interface QueueEntry extends Mutation {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  refusal?: { code: string; message: string; fieldErrors: Record<string, string> };
}

export interface QueueSnapshot {
  /** Entries that will be sent, in order. */
  pending: readonly QueueEntry[];
  /** Refused entries, and the entries that depend on them, in order. */
  refused: readonly QueueEntry[];
  /** Accepted entries that the cached queries do not show yet. */
  synced: readonly QueueEntry[];
}

export type MutationOutcome = 'saved' | 'queued';

export type SyncState = 'waiting' | 'upload_pending';

export type Queued<Item> = Item & { syncState?: SyncState };
