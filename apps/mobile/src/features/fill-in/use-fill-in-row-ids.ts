import type { LocalDatabase } from '@planner/client/database/schema';
import type { ItemPage } from '@planner/client/queries/item-page';
import { getPreorderIds } from '@planner/client/queries/list-content';
import { getGroupMembers } from '@planner/client/queries/outline-groups';
import { getRollup } from '@planner/client/queries/rollup';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import { useOutlineSettings } from '../outline/use-outline-settings';

/** `ungrouped` selects the rows that the page's outline shows under Ungrouped. */
export type RowFilter = 'unpriced' | 'ungrouped';

async function getUnpricedIds(database: LocalDatabase, itemId: string): Promise<string[]> {
  const occurrences = (await getRollup(database, itemId))?.occurrences ?? [];
  return occurrences.filter(({ price }) => price === null).map((occurrence) => occurrence.itemId);
}

/**
 * Returns the descendants of the page's item in preorder, or those that `filter` selects. They are
 * read once, so that no row moves while the user types.
 */
export function useFillInRowIds(
  page: ItemPage,
  filter: RowFilter | undefined,
): string[] | undefined {
  const itemId = page.item.id;
  const locale = useServices().locale.languageTag;
  const { groupDef, includesAllLeaves, isLoaded } = useOutlineSettings(page);

  async function getRowIds(database: LocalDatabase): Promise<string[]> {
    if (filter === 'unpriced') return getUnpricedIds(database, itemId);
    if (filter === 'ungrouped' && groupDef) {
      const grouping = { def: groupDef, includesAllLeaves, locale };
      const { ids, values } = await getGroupMembers(database, itemId, grouping, false);
      return ids.filter((_id, index) => values[index] === null);
    }
    return (await getPreorderIds(database, [itemId])).slice(1);
  }

  return useLocalQuery({
    queryKey: ['fillInRowIds', itemId, filter],
    queryFn: getRowIds,
    enabled: isLoaded,
    ignoresDataChanges: true,
    structuralSharing: false,
  }).data;
}
