import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStorage } from '../services/FileStorage';

/**
 * The owner of data on the phone. Every cache and queue keeps its AsyncStorage keys under
 * `getScopeKeyPrefix(scope)` and its files under `getScopeDirectory(scope)`, so that erasing a
 * scope needs no knowledge of features.
 */
export interface StorageScope {
  userId: string;
  workspaceId: string;
}

export function getScopeKeyPrefix({ userId, workspaceId }: StorageScope): string {
  return `scope:${userId}:${workspaceId}:`;
}

export function getScopeDirectory({ userId, workspaceId }: StorageScope): string {
  return `scopes/${userId}/${workspaceId}`;
}

export function isSameScope(first: StorageScope | null, second: StorageScope): boolean {
  return first?.userId === second.userId && first.workspaceId === second.workspaceId;
}

export async function eraseScopeData(fileStorage: FileStorage, scope: StorageScope): Promise<void> {
  const keyPrefix = getScopeKeyPrefix(scope);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
  await fileStorage.deleteDirectory(getScopeDirectory(scope));
}
