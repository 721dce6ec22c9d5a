import { getRandomValues } from 'expo-crypto';

/** Returns a walk-in's `qrToken`: 128 random bits in hexadecimal. */
export function generateToken(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
