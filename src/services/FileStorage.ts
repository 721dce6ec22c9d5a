import type { LocalFile } from './LocalFile';

/**
 * The app's durable private files. A path is relative and slash-separated (`guests/42/0.json`),
 * and writes create missing parent directories.
 */
export interface FileStorage {
  /** Resolves to null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  /** Atomic: after a crash, the file holds either the previous text or the new text. */
  writeText(path: string, text: string): Promise<void>;
  /** The names of the files and subdirectories in `path`. Empty for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. Does nothing for a missing directory. */
  deleteDirectory(path: string): Promise<void>;
  /** Copies a picked file, which the system may purge from its cache, to `path`. */
  importFile(file: LocalFile, path: string): Promise<void>;
  /**
   * The `LocalFile.uri` of the file at `path`, or null when it is missing. Persist the path and
   * not the URI: iOS moves the app's directory during an update.
   */
  getFileUri(path: string): Promise<string | null>;
  /** The content of a bundled file, such as a font. `assetModule` is the result of `require`. */
  readAssetAsBase64(assetModule: number): Promise<string>;
  /** The value for `formData.append('file', part)`. It carries the file's name and MIME type. */
  createUploadPart(file: LocalFile): Promise<Blob>;
}
