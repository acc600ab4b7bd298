import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '@/src/app-version';
import { currentSession } from '@/src/store/session';
import { hasStatus, isRefusal } from './api-error';

const CACHE_KEY = 'cache';
const KEEP_MS = 7 * 24 * 60 * 60 * 1000;
// Android holds 2 MB an entry and 6 MB in all, and the outbox must always have room.
const MAX_CHARACTERS = 900_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 60_000,
        gcTime: KEEP_MS,
        retry: (failures, error) => failures < 1 && hasStatus(error, 0, 503),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the most recently fetched queries that fit. */
function serializeNewest(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // What was last seen is worth keeping even when fetching it again has failed.
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function persistenceFor(userId: string): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    async setItem(key: string, value: string) {
      // Writes are throttled, so one can come due after its account has signed out.
      if (currentSession()?.userId === userId) await AsyncStorage.setItem(key, value);
    },
  } satisfies Partial<typeof AsyncStorage>;
  return {
    // Another release may expect answers of another shape.
    buster: `${APP_VERSION} ${userId}`,
    maxAge: KEEP_MS,
    persister: createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize: serializeNewest }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.isTransient && !isRefusal(state.error),
    },
  };
}

export function wipeQueryCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}
