import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import type { FileStorage } from '../services/FileStorage';
import type { Network } from '../services/Network';
import { getActiveScope } from '../stores/sessionStore';
import { getScopeDirectory, isSameScope, type StorageScope } from '../stores/storageScope';
import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { isPersisted: boolean };
  }
}

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
/** Short, because data that is not yet written is lost when the app is killed. */
const WRITE_INTERVAL_MS = 100;

/** Feeds React Query the phone's connection and foreground state. It refetches on both. */
export function connectQueryManagers(network: Network): void {
  onlineManager.setOnline(network.isOnline());
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.isOnline());
    return network.subscribe(setOnline);
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function createQueryClient(): QueryClient {
  // The HTTP client retries, and fails at once when offline. A paused query or mutation would
  // leave a skeleton or a busy button on screen until the connection returned.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the data of a query whose last refetch failed, and drops the error and expired data. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < CACHE_LIFETIME_MS)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** The cache also reports each start of a fetch and each failure, which change nothing stored. */
function skipUnchangedWrites(persister: Persister): Persister {
  let writtenVersion = '';
  return {
    ...persister,
    persistClient(client) {
      const version = client.clientState.queries
        .map(({ queryHash, state }) => `${queryHash}@${state.dataUpdateCount}`)
        .join();
      if (version === writtenVersion) return;
      writtenVersion = version;
      return persister.persistClient(client);
    },
  };
}

/** Persists the query cache to a file in the directory of `scope`. */
export function createPersistOptions(
  fileStorage: FileStorage,
  scope: StorageScope,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: `${getScopeDirectory(scope)}/queries.json`,
    serialize: serializeCache,
    throttleTime: WRITE_INTERVAL_MS,
    storage: {
      getItem: (path) => fileStorage.readText(path),
      removeItem: (path) => fileStorage.deleteFile(path),
      // Writes are throttled, so one can fall due after sign-out has erased the directory.
      setItem: (path, text) =>
        isSameScope(getActiveScope(), scope) ? fileStorage.writeText(path, text) : undefined,
    },
  });
  return {
    persister: skipUnchangedWrites(persister),
    maxAge: CACHE_LIFETIME_MS,
    // A new release may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
