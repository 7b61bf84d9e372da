import type { PlannerClient } from '@planner/client/types';
import { QueryClient, type Query } from '@tanstack/react-query';

/** Creates the cache for SQLite reads, which `client`'s `dataChange` events keep current. */
export function createLocalQueryClient(client: Pick<PlannerClient, 'events'>): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With `gcTime: 0`, a screen never opens on rows that an earlier screen read.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
  let changedRootIds = new Set<string>();
  let isRefreshing = false;

  /** Changes that arrive during one refresh share the next one. */
  async function refreshChangedQueries(): Promise<void> {
    isRefreshing = true;
    while (changedRootIds.size > 0) {
      const rootIds = changedRootIds;
      changedRootIds = new Set();
      const filters = { predicate: (query: Query) => isAffectedQuery(query, rootIds) };
      // Invalidation alone keeps a first read that is in flight, although it predates the change.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }
    isRefreshing = false;
  }

  client.events.on('dataChange', ({ rootId }) => {
    changedRootIds.add(rootId);
    if (!isRefreshing) void refreshChangedQueries();
  });
  return queryClient;
}

function isAffectedQuery({ meta }: Query, changedRootIds: ReadonlySet<string>): boolean {
  if (meta?.ignoresDataChanges) return false;
  return typeof meta?.rootId !== 'string' || changedRootIds.has(meta.rootId);
}
