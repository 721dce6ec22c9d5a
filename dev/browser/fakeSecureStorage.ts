import type { SecureStorage } from '../../src/services/SecureStorage';
import { SECURE_STORAGE_PREFIX } from './storageKeys';

function toStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`expo-secure-store would reject the key "${key}": it must match [\\w.-]+.`);
  }
  return SECURE_STORAGE_PREFIX + key;
}

export const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(toStorageKey(key)),
  setItem: async (key, value) => localStorage.setItem(toStorageKey(key), value),
  removeItem: async (key) => localStorage.removeItem(toStorageKey(key)),
};
