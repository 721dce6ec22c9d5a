import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileStorage } from '../../services/FileStorage';
import { getScopeKeyPrefix, type StorageScope } from '../../stores/storageScope';
import { getUploadPath } from '../uploads/uploadFiles';
import type { QueueEntry } from './types';

/** Keeps one AsyncStorage key per position in the queue, so amending an entry is one write. */
export class QueueStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly scope: StorageScope,
    private readonly fileStorage: FileStorage,
  ) {
    this.keyPrefix = `${getScopeKeyPrefix(scope)}mutation:`;
  }

  async loadEntries(): Promise<QueueEntry[]> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.flatMap(([, json]) => (json ? [JSON.parse(json) as QueueEntry] : []));
  }

  saveEntry(entry: QueueEntry): Promise<void> {
    return AsyncStorage.setItem(this.keyPrefix + entry.sequence, JSON.stringify(entry));
  }

  async deleteEntry({ sequence, upload }: QueueEntry): Promise<void> {
    await AsyncStorage.removeItem(this.keyPrefix + sequence);
    if (upload) {
      await this.fileStorage.deleteFile(getUploadPath(this.scope, upload.mediaId));
    }
  }
}
