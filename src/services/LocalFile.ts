/** A file on this device. `uri` works as an image source, but only until the app restarts. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes. Absent when the system does not report it. */
  size?: number;
}
