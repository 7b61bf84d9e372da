import type { Group } from '@planner/core/protocol/sharing';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../data/use-server-query';
import { useServices } from '../../services/services-context';

const QUERY_KEY = ['groups'];

export function useGroups(): UseQueryResult<Group[]> {
  const { sharingApi } = useServices();
  return useServerQuery({ queryKey: QUERY_KEY, queryFn: (token) => sharingApi.getGroups(token) });
}

interface GroupCache {
  storeGroup(group: Group): void;
  removeGroup(groupId: string): void;
}

/** Applies the server's response to a change at once. The next fetch restores the order by name. */
export function useGroupCache(): GroupCache {
  const queryClient = useQueryClient();

  function updateGroups(getNewGroups: (groups: Group[]) => Group[]): void {
    queryClient.setQueryData<Group[]>(QUERY_KEY, (groups = []) => getNewGroups(groups));
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }

  return {
    storeGroup: (newGroup) =>
      updateGroups((groups) =>
        groups.some(({ id }) => id === newGroup.id)
          ? groups.map((group) => (group.id === newGroup.id ? newGroup : group))
          : [...groups, newGroup],
      ),
    removeGroup: (groupId) => updateGroups((groups) => groups.filter(({ id }) => id !== groupId)),
  };
}
