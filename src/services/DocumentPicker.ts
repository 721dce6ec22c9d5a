import type { LocalFile } from './LocalFile';

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
}
