import type { LocalDatabase } from '@planner/client/database/schema';
import {
  keepPreviousData as getPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsScreenVisible } from '../navigation/screen-visibility';
import { useAccount } from '../session/account-context';

export interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** The only list that the query reads. Without it, a change to any list refreshes the query. */
  rootId?: string;
  /** Must not resolve to undefined. `signal` aborts when the result is no longer needed. */
  queryFn: (database: LocalDatabase, signal: AbortSignal) => Promise<Data>;
  enabled?: boolean;
  /** Keeps showing the last result while a new `queryKey` loads. */
  keepPreviousData?: boolean;
  /** Set to false for a result that is too large to compare with the previous one. */
  structuralSharing?: boolean;
  /** For a slow query that refreshes on its own schedule, so that it delays no other query. */
  ignoresDataChanges?: boolean;
}

/**
 * Reads from SQLite, and again after each change. A covered screen reads again only once it is
 * visible. A failed read goes to the screen's error boundary.
 */
export function useLocalQuery<Data>({
  queryKey,
  rootId,
  queryFn,
  enabled = true,
  keepPreviousData = false,
  structuralSharing = true,
  ignoresDataChanges = false,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { client, localQueryClient } = useAccount();
  const isScreenVisible = useIsScreenVisible();
  return useQuery<Data>(
    {
      queryKey,
      queryFn: ({ signal }) => queryFn(client.database, signal),
      meta: { rootId, ignoresDataChanges },
      // A screen that mounts covered reads once, since a back swipe reveals it before it is visible.
      enabled: (query) => enabled && (isScreenVisible || query.state.data === undefined),
      placeholderData: keepPreviousData ? getPreviousData : undefined,
      structuralSharing,
      throwOnError: true,
    },
    localQueryClient,
  );
}
