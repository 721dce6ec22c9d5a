import type { FileStorage } from '../services/FileStorage';
import type { Network } from '../services/Network';
import type { SecureStorage } from '../services/SecureStorage';
import type { Services } from '../services/Services';

export interface FakeServices extends Services {
  fileStorage: FileStorage & { files: Map<string, string> };
  network: Network & { setOnline(isOnline: boolean): void };
}

function createFakeFileStorage(): FakeServices['fileStorage'] {
  const files = new Map<string, string>();
  const listDescendants = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    files,
    readText: async (path) => files.get(path) ?? null,
    writeText: async (path, text) => void files.set(path, text),
    listDirectory: async (directory) => [
      ...new Set(
        listDescendants(directory).map((path) =>
          path.slice(directory.length + 1).replace(/\/.*/, ''),
        ),
      ),
    ],
    deleteFile: async (path) => void files.delete(path),
    deleteDirectory: async (directory) =>
      listDescendants(directory).forEach((path) => files.delete(path)),
    importFile: async (file, path) => void files.set(path, file.uri),
    getFileUri: async (path) => (files.has(path) ? `file:///${path}` : null),
    readAssetAsBase64: async () => btoa('asset'),
    createUploadPart: async (file) => new Blob([file.uri], { type: file.mimeType }),
  };
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeNetwork(): FakeServices['network'] {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** In-memory storage and network, and a Jest mock for every other capability. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const createAsyncMock = () => jest.fn(async () => undefined);
  return {
    authBrowser: {
      returnUri: 'tarhab://auth',
      openAuthSession: jest.fn(async () => null),
      getLaunchUrl: jest.fn(() => null),
      openPage: createAsyncMock(),
    },
    crashReporter: { recordError: jest.fn() },
    DateTimePicker: () => null,
    documentPicker: { pickDocument: jest.fn(async () => null) },
    fileStorage: createFakeFileStorage(),
    imagePicker: { pickImage: jest.fn(async () => ({ status: 'cancelled' as const })) },
    layoutDirection: { isRtl: false, textAlignStart: 'left', setRtl: createAsyncMock() },
    network: createFakeNetwork(),
    printer: {
      printHtml: jest.fn(async () => true),
      createPdf: jest.fn(async (_html, _pageSize, name) => ({
        uri: `file:///${name}`,
        name,
        mimeType: 'application/pdf',
      })),
    },
    qrScanner: {
      CameraView: () => null,
      getPermission: jest.fn(async () => 'granted' as const),
      requestPermission: jest.fn(async () => 'granted' as const),
      openSettings: createAsyncMock(),
    },
    scanFeedback: { playHaptic: jest.fn(), playSound: jest.fn() },
    secureStorage: createFakeSecureStorage(),
    shareService: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      shareContent: createAsyncMock(),
    },
    ...overrides,
  };
}
