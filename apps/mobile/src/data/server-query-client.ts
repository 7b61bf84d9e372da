import {
  deletePreference,
  getPreference,
  setPreference,
} from '@planner/client/queries/preferences';
import type { PlannerClient } from '@planner/client/types';
import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type Persister } from '@tanstack/react-query-persist-client';

const PREFERENCE_KEY = 'serverQueries';
const STALE_TIME_MS = 60_000;
/** The persister cannot cancel or flush a delayed write, which is lost if the account closes first. */
const PERSIST_THROTTLE_MS = 100;

export interface PersistedQueryClient {
  queryClient: QueryClient;
  stopPersisting(): void;
}

/** Creates the cache for server reads. It is stored in the account's database and deleted with it. */
export async function createServerQueryClient(
  client: PlannerClient,
): Promise<PersistedQueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister: createDatabasePersister(client),
    maxAge: Infinity,
    buster: String(PROTOCOL_VERSION),
    // The default drops a query whose refetch failed, which is when its data is needed.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  // A cache that cannot be read is discarded, and the queries run again.
  await restoration.catch(() => {});

  // The client also emits this after every reconnect, which includes each resume.
  client.events.on('accessChange', () => void queryClient.invalidateQueries());
  client.events.on('notice', (notice) => {
    if (notice.type !== 'listRemoved') return;
    queryClient.removeQueries({ predicate: (query) => query.meta?.rootId === notice.rootId });
  });
  return { queryClient, stopPersisting };
}

function createDatabasePersister({ database }: PlannerClient): Persister {
  return createAsyncStoragePersister({
    key: PREFERENCE_KEY,
    throttleTime: PERSIST_THROTTLE_MS,
    storage: {
      getItem: (key) => getPreference<string>(database, key),
      setItem: (key, value) => setPreference(database, key, value),
      removeItem: (key) => deletePreference(database, key),
    },
  });
}
