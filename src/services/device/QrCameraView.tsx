import { CameraView, type BarcodeSettings } from 'expo-camera';

import type { QrCameraViewProps } from '../QrScanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export default function QrCameraView({ isTorchOn, onCodeRead, onError, style }: QrCameraViewProps) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeRead(data)}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
