import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { ImagePicker } from '../ImagePicker';

const OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // Makes iOS convert HEIC photos to JPEG.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permission_denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(OPTIONS)).assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    return {
      status: 'picked',
      file: {
        uri: asset.uri,
        name: asset.fileName ?? 'photo.jpg',
        mimeType: asset.mimeType ?? 'image/jpeg',
        size: asset.fileSize,
      },
    };
  },
};
