import type { LocalFile } from './LocalFile';

export type ImagePickerResult =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' } | { status: 'permission_denied' };

export interface ImagePicker {
  /** Only `camera` needs a permission, which is the same as the `QrScanner`'s. */
  pickImage(source: 'camera' | 'library'): Promise<ImagePickerResult>;
}
