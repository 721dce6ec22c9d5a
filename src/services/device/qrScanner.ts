import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraPermission, QrScanner } from '../QrScanner';
import QrCameraView from './QrCameraView';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

export const qrScanner: QrScanner = {
  CameraView: QrCameraView,
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  // Android allows a second prompt after one refusal, but this request was still refused.
  requestPermission: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
};
