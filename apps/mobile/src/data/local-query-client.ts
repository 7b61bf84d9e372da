import type { DataChange, PlannerClient } from '@planner/client/types';
import { QueryClient, type Query } from '@tanstack/react-query';

/** The screen already shows a confirmed edit, so its refresh can wait and share that of the next edit. */
export const CONFIRMATION_DELAY_MS = 3_000;

export interface RefreshedQueryClient {
  queryClient: QueryClient;
  stopRefreshing(): void;
}

/** Creates the cache for SQLite reads, which `client`'s `dataChange` events keep current. */
export function createLocalQueryClient(
  client: Pick<PlannerClient, 'events'>,
): RefreshedQueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With `gcTime: 0`, a screen never opens on rows that an earlier screen read.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
  let changedRootIds = new Set<string>();
  let isRefreshing = false;
  const confirmationTimersByRootId = new Map<string, ReturnType<typeof setTimeout>>();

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

  function refreshList(rootId: string): void {
    clearTimeout(confirmationTimersByRootId.get(rootId));
    confirmationTimersByRootId.delete(rootId);
    changedRootIds.add(rootId);
    if (!isRefreshing) void refreshChangedQueries();
  }

  function handleDataChange({ rootId, isConfirmation }: DataChange): void {
    if (!isConfirmation) return refreshList(rootId);
    if (confirmationTimersByRootId.has(rootId)) return;
    confirmationTimersByRootId.set(
      rootId,
      setTimeout(() => refreshList(rootId), CONFIRMATION_DELAY_MS),
    );
  }

  client.events.on('dataChange', handleDataChange);
  return {
    queryClient,
    stopRefreshing() {
      client.events.off('dataChange', handleDataChange);
      for (const timer of confirmationTimersByRootId.values()) clearTimeout(timer);
    },
  };
}

function isAffectedQuery({ meta }: Query, changedRootIds: ReadonlySet<string>): boolean {
  if (meta?.ignoresDataChanges) return false;
  return typeof meta?.rootId !== 'string' || changedRootIds.has(meta.rootId);
}
