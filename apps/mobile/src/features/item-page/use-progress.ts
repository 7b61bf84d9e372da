import { getProgress, type Progress } from '@planner/client/queries/item-page';
import type { Item } from '@planner/core/model/types';
import { useLocalQuery } from '../../data/use-local-query';

export function useProgress({ id, rootId }: Item): Progress | undefined {
  return useLocalQuery({
    queryKey: ['progress', id],
    rootId,
    queryFn: (database) => getProgress(database, id),
  }).data;
}
