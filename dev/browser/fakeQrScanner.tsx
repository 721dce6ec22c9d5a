import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPermission, QrCameraViewProps, QrScanner } from '../../src/services/QrScanner';
import { useDeviceOutput, useDeviceState } from './deviceStores';

const codeListeners = new Set<(code: string) => void>();

/** Delivers one camera frame that shows `code`. Returns false when no camera view is mounted. */
export function emitCode(code: string): boolean {
  const listeners = [...codeListeners];
  listeners.forEach((listener) => listener(code));
  return listeners.length > 0;
}

/** The simulated user accepts the system prompt, which a denied permission no longer shows. */
export async function requestCameraPermission(): Promise<CameraPermission> {
  if (useDeviceState.getState().cameraPermission === 'undetermined') {
    useDeviceState.setState({ cameraPermission: 'granted' });
  }
  return useDeviceState.getState().cameraPermission;
}

function FakeCameraView({ isTorchOn, onCodeRead, style }: QrCameraViewProps) {
  useEffect(() => {
    codeListeners.add(onCodeRead);
    return () => void codeListeners.delete(onCodeRead);
  }, [onCodeRead]);

  return <View testID="camera-view" style={[isTorchOn ? styles.lit : styles.unlit, style]} />;
}

export const fakeQrScanner: QrScanner = {
  CameraView: FakeCameraView,
  getPermission: async () => useDeviceState.getState().cameraPermission,
  requestPermission: requestCameraPermission,
  async openSettings() {
    useDeviceOutput.setState((output) => ({ settingsOpenCount: output.settingsOpenCount + 1 }));
  },
};

const styles = StyleSheet.create({
  lit: { backgroundColor: '#5A5750' },
  unlit: { backgroundColor: '#23252B' },
});
