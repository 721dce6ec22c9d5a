/** The fakes' localStorage keys. Browser tests fill them before the app loads. */
export const DEVICE_STATE_KEY = 'dev.device-state';
export const SECURE_STORAGE_PREFIX = 'dev.secure-storage.';
