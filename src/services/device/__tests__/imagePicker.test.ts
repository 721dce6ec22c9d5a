import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type PermissionResponse,
} from 'expo-image-picker';

import { imagePicker } from '../imagePicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function answerCameraPrompt(granted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

test('names a camera photo that has no file name', async () => {
  answerCameraPrompt(true);
  const asset = { uri: 'file:///cache/1.jpg', width: 4, height: 3, fileName: null };
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await imagePicker.pickImage('camera')).toEqual({
    status: 'picked',
    file: { uri: asset.uri, name: 'photo.jpg', mimeType: 'image/jpeg' },
  });
});

test('does not open the camera without the permission', async () => {
  answerCameraPrompt(false);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permission_denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('reports a storage permission that is refused on Android 9 as denied', async () => {
  answerCameraPrompt(true);
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  jest.mocked(launchCameraAsync).mockRejectedValueOnce(error);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permission_denied' });
});

test('the library opens without the camera permission and can be cancelled', async () => {
  answerCameraPrompt(false);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});
