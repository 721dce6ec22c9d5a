/** The keychain or keystore. Keys match `[\w.-]+`, and values stay under 2,048 bytes. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
