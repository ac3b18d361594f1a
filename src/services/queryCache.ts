import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydratedState, type InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isTransientError } from '@/api/ApiError';
import { DAY_MS, SECOND_MS } from '@/utils/time';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isEssential` exempts a query from the persisted cache's age and count limits. */
    queryMeta: { isEssential?: boolean };
  }
}

type StoredQuery = DehydratedState['queries'][number];

const MAX_QUERY_AGE_MS = 7 * DAY_MS;
// Android's AsyncStorage cannot read a value above 2 MB.
const MAX_QUERY_COUNT = 30;
const MAX_PAGE_COUNT = 2;

export function createSessionQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // Unused queries stay in memory, because only what is in memory is persisted.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // By default a mutation pauses offline and is sent on reconnecting, at a different price.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** `isSignedIn` stops a throttled write from recreating the cache after sign-out. */
export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => (isSignedIn() ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
    serialize: (client) => {
      const queries = pruneQueries(client.clientState.queries, client.timestamp);
      return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
    },
  });
  return {
    persister,
    maxAge: Infinity,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    // The default drops a query's data as soon as one refetch fails.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}

export function removePersistedQueries(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

/** Keeps the essential and the most recent queries, each with its first pages and no error. */
export function pruneQueries(queries: StoredQuery[], now: number): StoredQuery[] {
  const essentialQueries = queries.filter((query) => query.meta?.isEssential);
  const recentQueries = queries
    .filter(({ meta, state }) => !meta?.isEssential && now - state.dataUpdatedAt < MAX_QUERY_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT);
  return [...essentialQueries, ...recentQueries].map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
    },
  }));
}

function truncatePages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function getStorageKey(userId: string): string {
  return `pipkin.queries.${userId}`;
}
