import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsScreenVisible } from '../navigation/screen-visibility';
import { useSession } from '../session/account-context';

export interface ServerQueryOptions<Data> {
  /** `useQueryClient().setQueryData(queryKey, data)` updates the same entry. */
  queryKey: QueryKey;
  /** The list that the data is about. The entry is dropped when the user loses that list. */
  rootId?: string;
  queryFn: (token: string) => Promise<Data>;
  enabled?: boolean;
}

/** Reads from the server. The last result stays available offline and after a restart. */
export function useServerQuery<Data>({
  queryKey,
  rootId,
  queryFn,
  enabled = true,
}: ServerQueryOptions<Data>): UseQueryResult<Data> {
  const { token } = useSession();
  const isScreenVisible = useIsScreenVisible();
  return useQuery({
    queryKey,
    queryFn: () => queryFn(token),
    meta: { rootId },
    enabled: enabled && isScreenVisible,
  });
}
