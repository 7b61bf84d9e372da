import type { ListSharing } from '@planner/core/protocol/sharing';
import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../data/use-server-query';
import { useServices } from '../../services/services-context';

function getQueryKey(rootId: string): QueryKey {
  return ['listSharing', rootId];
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
