import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(async () => 'stored-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'this-device-only' };

test('stores a value for this device only', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', OPTIONS);
});

test('reads a stored value', async () => {
  expect(await secureStorage.getItem('token')).toBe('stored-token');
});

test('deletes a value', async () => {
  await secureStorage.removeItem('token');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', OPTIONS);
});
