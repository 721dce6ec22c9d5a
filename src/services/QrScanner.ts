import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `undetermined`: the system can still prompt. `denied`: only the system settings can grant it. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface QrCameraViewProps {
  isTorchOn: boolean;
  /** Called repeatedly, at least twice a second, for as long as a code stays in view. */
  onCodeRead(code: string): void;
  /** Called when the camera cannot start, for example because another app is using it. */
  onError?(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  /** Mount it only while the permission is granted and its screen is focused. */
  CameraView: ComponentType<QrCameraViewProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
