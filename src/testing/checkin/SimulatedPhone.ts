import type { EventCheckIn } from '../../offline/checkin/EventCheckIn';
import type { CheckInApi } from '../../offline/checkin/types';
import { WorkspaceCheckIn } from '../../offline/checkin/WorkspaceCheckIn';

interface SimulatedPhoneOptions {
  api: CheckInApi;
  eventId: string;
  generateId(): string;
  getDeviceTime?(): number;
}

/** The check-in modules over in-memory storage, with a network, a disk and a process that fail. */
export class SimulatedPhone {
  readonly files = new Map<string, string>();
  readonly items = new Map<string, string>();
  isOnline = true;
  isFileStorageFull = false;
  isItemStorageFull = false;
  writtenCharacterCount = 0;
  /** The process is killed once it has made this many more requests and writes. */
  remainingOperationCount = Infinity;
  workspace: WorkspaceCheckIn;

  private processId = 0;

  constructor(private readonly options: SimulatedPhoneOptions) {
    this.workspace = this.startProcess();
  }

  get event(): EventCheckIn {
    return this.workspace.getEvent(this.options.eventId);
  }

  get queuedScanCount(): number {
    return [...this.items.keys()].filter((key) => key.includes('scan:')).length;
  }

  /** A cold start: memory is lost, and storage is kept. */
  async restart(): Promise<void> {
    this.remainingOperationCount = Infinity;
    this.workspace = this.startProcess();
    await this.event.load();
  }

  private startProcess(): WorkspaceCheckIn {
    const { files, items } = this;
    const { api, generateId, getDeviceTime = () => Date.now() } = this.options;
    const processId = ++this.processId;

    const beginOperation = (isPossible: boolean) => {
      if (processId !== this.processId || this.remainingOperationCount-- <= 0) {
        throw new Error('The process was killed.');
      }
      if (!isPossible) throw new Error('The disk is full or the network is unavailable.');
    };
    const sendRequest = async <Result>(send: () => Promise<Result>) => {
      beginOperation(this.isOnline);
      const result = await send();
      // The server has applied the request, and the response can still be lost.
      beginOperation(this.isOnline);
      return result;
    };

    return new WorkspaceCheckIn({
      api: {
        uploadScans: (...parameters) => sendRequest(() => api.uploadScans(...parameters)),
        fetchChanges: (...parameters) => sendRequest(() => api.fetchChanges(...parameters)),
        lookUpTicket: (...parameters) => sendRequest(() => api.lookUpTicket(...parameters)),
      },
      fileStorage: {
        readText: async (path) => files.get(path) ?? null,
        listDirectory: async (directory) =>
          [...files.keys()].map((path) => path.slice(directory.length + 1)),
        writeText: async (path, text) => {
          beginOperation(!this.isFileStorageFull);
          this.writtenCharacterCount += text.length;
          files.set(path, text);
        },
        deleteFile: async (path) => {
          beginOperation(true);
          files.delete(path);
        },
      },
      keyValueStorage: {
        getAllKeys: async () => [...items.keys()],
        getItem: async (key) => items.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null] as const),
        setItem: async (key, value) => {
          beginOperation(!this.isItemStorageFull);
          items.set(key, value);
        },
        multiRemove: async (keys) => {
          beginOperation(true);
          keys.forEach((key) => items.delete(key));
        },
      },
      directory: 'scope',
      keyPrefix: 'scope:',
      getAuthor: () => ({ memberId: 'member-1', memberName: 'Omar Saleh', deviceName: null }),
      getDeviceTime,
      generateId,
      generateToken: () => generateId().replaceAll('-', ''),
      onPendingCountChange: () => undefined,
      reportError: () => undefined,
    });
  }
}
