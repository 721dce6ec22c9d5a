import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useState } from 'react';
import { useStore } from 'zustand';

import type { MutationQueue } from './MutationQueue';
import { MutationQueueContext } from './MutationQueueContext';
import { overlayEntries } from './overlay';
import type { Mutation, Queued, QueueEntry, QueueSnapshot, Resource } from './types';

type RecordQuery<Item> = Pick<UseQueryResult<Item>, 'data' | 'error' | 'refetch'>;

export function useMutationQueue(): MutationQueue {
  const queue = useContext(MutationQueueContext);
  if (!queue) throw new Error('useMutationQueue was called outside MutationQueueProvider.');
  return queue;
}

export function useQueueSnapshot(): QueueSnapshot {
  return useStore(useMutationQueue().store);
}

/** Returns `submitMutation`, which also works offline. See `MutationQueue.submit`. */
export function useQueuedMutation() {
  const queue = useMutationQueue();
  return ({ amendsId, ...mutation }: Mutation & { amendsId?: string }) =>
    queue.submit(mutation, amendsId);
}

/** Returns the refused entry `mutationId` as it was when the calling form opened. */
export function useRefusedEntry(mutationId: string | undefined): QueueEntry | undefined {
  const { store } = useMutationQueue();
  const [entry] = useState(() => store.getState().refused.find(({ id }) => id === mutationId));
  return entry;
}

/** Whether the create of `recordId` is still queued, so that requests for it are bound to fail. */
export function useIsNewRecord(recordId: string | undefined): boolean {
  const { pending, synced } = useQueueSnapshot();
  return [...synced, ...pending].some(
    (entry) => entry.action === 'create' && entry.recordId === recordId,
  );
}

/** Applies the queued writes to `items`. `belongsToList` filters the new and changed records. */
export function useQueuedList<Item extends { id: string }>(
  resource: Resource,
  items: readonly Item[],
  belongsToList: (item: Item) => boolean = () => true,
): Queued<Item>[] {
  const serverItems = new Set(items);
  return overlayEntries(items, resource, useQueueSnapshot()).filter(
    (item) => serverItems.has(item) || belongsToList(item),
  );
}

/** Applies the queued writes, and the refused entry `mutationId`, to the record of `query`. */
export function useQueuedRecord<Item extends { id: string }>(
  resource: Resource,
  recordId: string | undefined,
  { data, error, refetch }: RecordQuery<Item>,
  mutationId?: string,
): RecordQuery<Queued<Item>> {
  const snapshot = useQueueSnapshot();
  const refusedEntry = useRefusedEntry(mutationId);
  const pending = refusedEntry ? [refusedEntry, ...snapshot.pending] : snapshot.pending;
  const isNewRecord = useIsNewRecord(recordId) || refusedEntry?.action === 'create';
  const records = overlayEntries(data ? [data] : [], resource, { ...snapshot, pending });
  return {
    // A deleted record stays on its screen while that screen closes.
    data: records.find(({ id }) => id === recordId) ?? data,
    error: isNewRecord ? null : error,
    refetch,
  };
}
