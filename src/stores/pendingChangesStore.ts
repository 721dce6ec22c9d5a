import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { isSameScope, type StorageScope } from './storageScope';

interface QueueReport {
  scope: StorageScope;
  queueName: string;
  count: number;
}

interface PendingChangesState {
  reports: QueueReport[];
}

/**
 * How many unsynced changes each offline queue holds. It is persisted because signing out also
 * erases the queues of workspaces that are not open.
 */
export const usePendingChangesStore = create<PendingChangesState>()(
  persist((): PendingChangesState => ({ reports: [] }), {
    name: 'pending_changes',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A queue calls this once it has loaded, and again whenever its length changes. */
export function reportPendingCount(scope: StorageScope, queueName: string, count: number): void {
  usePendingChangesStore.setState(({ reports }) => {
    const otherReports = reports.filter(
      (report) => report.queueName !== queueName || !isSameScope(report.scope, scope),
    );
    return { reports: count > 0 ? [...otherReports, { scope, queueName, count }] : otherReports };
  });
}

export function clearPendingCounts(scope: StorageScope): void {
  usePendingChangesStore.setState(({ reports }) => ({
    reports: reports.filter((report) => !isSameScope(report.scope, scope)),
  }));
}

/** Sums over all of the user's workspaces when `workspaceId` is omitted. */
export function selectPendingCount(
  { reports }: PendingChangesState,
  userId: string,
  workspaceId?: string,
): number {
  return reports
    .filter(({ scope }) => scope.userId === userId)
    .filter(({ scope }) => workspaceId === undefined || scope.workspaceId === workspaceId)
    .reduce((total, report) => total + report.count, 0);
}
