import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { ImagePicker } from '../ImagePicker';
import type { LocalFile } from '../LocalFile';
import { hasErrorCode } from './hasErrorCode';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Makes iOS convert HEIC photos to JPEG.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

// Android 9 and older also ask for the storage permission when the camera opens.
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function toLocalFile({ uri, fileName, mimeType, fileSize }: ImagePickerAsset): LocalFile {
  return { uri, name: fileName ?? 'photo.jpg', mimeType: mimeType ?? 'image/jpeg', size: fileSize };
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permission_denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const asset = (await launchPicker(OPTIONS)).assets?.[0];
      return asset ? { status: 'picked', file: toLocalFile(asset) } : { status: 'cancelled' };
    } catch (error) {
      if (hasErrorCode(error, PERMISSION_ERROR_CODE)) {
        return { status: 'permission_denied' };
      }
      throw error;
    }
  },
};
