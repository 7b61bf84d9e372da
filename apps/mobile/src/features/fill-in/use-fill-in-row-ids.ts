import type { LocalDatabase } from '@planner/client/database/schema';
import { getPreorderIds } from '@planner/client/queries/list-content';
import { getRollup } from '@planner/client/queries/rollup';
import { useLocalQuery } from '../../data/use-local-query';

async function getUnpricedIds(database: LocalDatabase, itemId: string): Promise<string[]> {
  const occurrences = (await getRollup(database, itemId))?.occurrences ?? [];
  return occurrences.filter(({ price }) => price === null).map((occurrence) => occurrence.itemId);
}

/**
 * Returns the descendants of `itemId` in preorder, or only the parts among them that have no price.
 * They are read once, so that no row moves while the user types.
 */
export function useFillInRowIds(itemId: string, isUnpricedOnly: boolean): string[] | undefined {
  return useLocalQuery({
    queryKey: ['fillInRowIds', itemId, isUnpricedOnly],
    queryFn: async (database) =>
      isUnpricedOnly
        ? getUnpricedIds(database, itemId)
        : (await getPreorderIds(database, [itemId])).slice(1),
    ignoresDataChanges: true,
    structuralSharing: false,
  }).data;
}
