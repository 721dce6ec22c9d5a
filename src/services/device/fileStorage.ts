import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../FileStorage';

// expo-file-system overwrites by deleting the destination and then renaming the source. A complete
// copy therefore waits under this suffix, where reads find it after a crash between the two steps.
const STAGED_SUFFIX = '.staged';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

function findFileVersions(path: string): File[] {
  return [getFile(path), getFile(path + STAGED_SUFFIX)].filter((file) => file.exists);
}

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

export const fileStorage: FileStorage = {
  async readText(path) {
    const [file] = findFileVersions(path);
    return file ? file.text() : null;
  },

  // Every step is synchronous, so two writes cannot interleave and can share one partial file.
  async writeText(path, text) {
    createParentDirectory(path);
    const file = new File(Paths.cache, 'partial-write');
    file.write(text);
    file.moveSync(getFile(path + STAGED_SUFFIX), { overwrite: true });
    file.moveSync(getFile(path), { overwrite: true });
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    if (!directory.exists) {
      return [];
    }
    const names = directory
      .list()
      .map(({ name }) =>
        name.endsWith(STAGED_SUFFIX) ? name.slice(0, -STAGED_SUFFIX.length) : name,
      );
    return [...new Set(names)];
  },

  async deleteFile(path) {
    findFileVersions(path).forEach((file) => file.delete());
  },

  async deleteDirectory(path) {
    const directory = getDirectory(path);
    if (directory.exists) {
      directory.delete();
    }
  },

  async importFile({ uri }, path) {
    createParentDirectory(path);
    await new File(uri).copy(getFile(path), { overwrite: true });
  },

  async getFileUri(path) {
    const [file] = findFileVersions(path);
    return file?.uri ?? null;
  },

  // In a release build this copies the asset out of the app's package and needs no network.
  async readAssetAsBase64(assetModule) {
    const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri ?? uri).base64();
  },

  // React Native's FormData streams a file described by this object, which its types omit.
  async createUploadPart({ uri, name, mimeType }) {
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
