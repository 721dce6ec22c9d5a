import type { LocalFile } from './LocalFile';

export interface FileContent {
  /** The file name that the recipient sees, with its extension. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** The system share sheet. Dismissing the sheet is not an error. */
export interface ShareService {
  /** Shares a message or a URL. */
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  shareContent(file: FileContent): Promise<void>;
}
