import type { Mutation, QueueEntry } from './types';

export function isImageMutation({ resource }: Mutation): boolean {
  return resource === 'receipt' || resource === 'logo' || resource === 'cover';
}

/** Whether `entry` refers to the record that `earlierEntry` creates. */
export function dependsOn(entry: QueueEntry, earlierEntry: QueueEntry): boolean {
  return (
    earlierEntry.action === 'create' &&
    earlierEntry.sequence < entry.sequence &&
    JSON.stringify(entry.request).includes(earlierEntry.recordId)
  );
}

/** Returns the `entries` that are roots, and those that depend on one, directly or not. */
export function selectWithDependents(
  entries: readonly QueueEntry[],
  isRoot: (entry: QueueEntry) => boolean,
): QueueEntry[] {
  const selectedEntries: QueueEntry[] = [];
  for (const entry of entries) {
    if (isRoot(entry) || selectedEntries.some((selected) => dependsOn(entry, selected))) {
      selectedEntries.push(entry);
    }
  }
  return selectedEntries;
}

/** Whether `mutation` makes the unsent image change `entry` pointless. */
export function supersedes(mutation: Mutation, entry: QueueEntry): boolean {
  return (
    isImageMutation(entry) &&
    entry.recordId === mutation.recordId &&
    (mutation.action === 'delete' || mutation.resource === entry.resource)
  );
}
