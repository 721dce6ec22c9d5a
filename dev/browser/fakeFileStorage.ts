import { Asset } from 'expo-asset';

import type { FileStorage } from '../../src/services/FileStorage';
import { encodeBase64, readLocalFile } from './localFiles';

// One IndexedDB record per file, keyed by its path. localStorage would hold only about 5 MB.
const STORE_NAME = 'files';

const databasePromise = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('dev.file-storage');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

async function runRequest<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const transaction = (await databasePromise).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

function readRecord(path: string): Promise<string | ArrayBuffer | undefined> {
  return runRequest('readonly', (store) => store.get(path));
}

async function writeRecord(path: string, content: string | ArrayBuffer): Promise<void> {
  await runRequest('readwrite', (store) => store.put(content, path));
}

function toPrefix(directoryPath: string): string {
  return directoryPath === '' || directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`;
}

function toKeyRange(directoryPath: string): IDBKeyRange {
  const prefix = toPrefix(directoryPath);
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const fakeFileStorage: FileStorage = {
  async readText(path) {
    const content = await readRecord(path);
    return content instanceof ArrayBuffer ? new TextDecoder().decode(content) : (content ?? null);
  },

  writeText: writeRecord,

  async listDirectory(path) {
    const keys = await runRequest('readonly', (store) => store.getAllKeys(toKeyRange(path)));
    const names = keys.map((key) => String(key).slice(toPrefix(path).length).replace(/\/.*/, ''));
    return [...new Set(names)];
  },

  deleteFile: (path) => runRequest('readwrite', (store) => store.delete(path)),

  deleteDirectory: (path) => runRequest('readwrite', (store) => store.delete(toKeyRange(path))),

  async importFile(file, path) {
    await writeRecord(path, await (await readLocalFile(file)).arrayBuffer());
  },

  async getFileUri(path) {
    const content = await readRecord(path);
    return content === undefined ? null : URL.createObjectURL(new Blob([content]));
  },

  async readAssetAsBase64(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return encodeBase64(await response.blob());
  },

  createUploadPart: readLocalFile,
};
