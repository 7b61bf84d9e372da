import { getLists, type ListOverview } from '@planner/client/queries/lists';
import { useLocalQuery } from '../../data/use-local-query';
import { useIsScreenVisible } from '../../navigation/screen-visibility';

/**
 * Returns the lists, most recently edited first. An edit that arrives while Home is visible moves
 * no row: the order is read again only on a return to Home, and when a list is added or removed.
 */
export function useHomeLists(): ListOverview[] | undefined {
  const isScreenVisible = useIsScreenVisible();
  const { data: lists } = useLocalQuery({ queryKey: ['lists'], queryFn: getLists });
  const { data: orderedRootIds = [] } = useLocalQuery({
    queryKey: ['listOrder', isScreenVisible, lists?.length],
    queryFn: async (database) => (await getLists(database)).map((list) => list.rootId),
    enabled: lists !== undefined,
    ignoresDataChanges: true,
    keepPreviousData: true,
  });

  const indexesByRootId = new Map(orderedRootIds.map((rootId, index) => [rootId, index]));
  const getIndex = ({ rootId }: ListOverview) => indexesByRootId.get(rootId) ?? -1;
  return lists && [...lists].sort((first, second) => getIndex(first) - getIndex(second));
}
