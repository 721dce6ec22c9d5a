import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';

import { qrScanner } from '../qrScanner';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'the permission is $expected when granted is $granted and canAskAgain is $canAskAgain',
  async ({ expected, ...response }) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

    expect(await qrScanner.getPermission()).toBe(expected);
  },
);

test('a refused request is denied even when the system could ask again', async () => {
  const response = { granted: false, canAskAgain: true } as PermissionResponse;
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await qrScanner.requestPermission()).toBe('denied');
});

test('configures the camera for QR codes and the torch', () => {
  render(<qrScanner.CameraView isTorchOn onCodeRead={jest.fn()} />);

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test("reports a scanned code's content", () => {
  const onCodeRead = jest.fn();
  render(<qrScanner.CameraView isTorchOn={false} onCodeRead={onCodeRead} />);

  screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: 'qr', data: 'token' });

  expect(onCodeRead).toHaveBeenCalledWith('token');
});
