import { isImageMutation } from './dependencies';
import type { Queued, QueueEntry, QueueSnapshot, Resource } from './types';

/** Returns `items` as they will be once the queue is empty. New records come first. */
export function overlayEntries<Item extends { id: string }>(
  items: readonly Item[],
  resource: Resource,
  { pending, synced }: Pick<QueueSnapshot, 'pending' | 'synced'>,
): Queued<Item>[] {
  let result: Queued<Item>[] = [...items];
  for (const entry of [...synced, ...pending]) {
    const isPending = !synced.includes(entry);
    if (entry.resource === resource) {
      result = applyEntry(result, entry, isPending ? { syncState: 'waiting' } : {});
    } else if (isImageMutation(entry) && isPending) {
      result = result.map((item) =>
        item.id === entry.recordId ? { syncState: 'upload_pending', ...item } : item,
      );
    }
  }
  return result;
}

function applyEntry<Item extends { id: string }>(
  items: Item[],
  { action, recordId, preview }: QueueEntry,
  marker: Queued<object>,
): Item[] {
  if (action === 'delete') {
    return items.filter(({ id }) => id !== recordId);
  }
  if (action === 'create' && !items.some(({ id }) => id === recordId)) {
    return [{ ...(preview as Item), ...marker }, ...items];
  }
  // The server's copy of a created record is more complete than its preview.
  const changes = action === 'update' ? preview : undefined;
  return items.map((item) => (item.id === recordId ? { ...item, ...changes, ...marker } : item));
}
