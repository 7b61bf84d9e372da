import type { ListSharing, Share } from '@planner/core/protocol/sharing';
import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useServerQuery } from '../../data/use-server-query';
import { useServices } from '../../services/services-context';

const QUERY_KEY_PREFIX = 'listSharing';

function getQueryKey(rootId: string): QueryKey {
  return [QUERY_KEY_PREFIX, rootId];
}

export function useListSharing(rootId: string): UseQueryResult<ListSharing> {
  const { sharingApi } = useServices();
  return useServerQuery({
    queryKey: getQueryKey(rootId),
    rootId,
    queryFn: (token) => sharingApi.getListSharing(token, rootId),
  });
}

/** Returns a function that caches the server's response to a change. */
export function useStoreListSharing(rootId: string): (sharing: ListSharing) => void {
  const queryClient = useQueryClient();
  return (sharing) => void queryClient.setQueryData(getQueryKey(rootId), sharing);
}

/** Returns the cached shares of every list but `excludedRootId`, as they were at mount. */
export function useCachedShares(excludedRootId: string): Share[] {
  const queryClient = useQueryClient();
  const [shares] = useState(() =>
    queryClient
      .getQueriesData<ListSharing>({ queryKey: [QUERY_KEY_PREFIX] })
      .flatMap(([[, rootId], sharing]) =>
        rootId === excludedRootId ? [] : (sharing?.shares ?? []),
      ),
  );
  return shares;
}
