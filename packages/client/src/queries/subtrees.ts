import { selectSubtreeIds } from '@planner/core/model/tree-queries';
import type { Item } from '@planner/core/model/types';
import { getSelectedIds, mapItemPages } from '@planner/core/operations/item-pages';
import type { LocalDatabase } from '../database/schema';
import { selectJsonElements } from './json-elements';

export type CheckedState = Pick<Item, 'id' | 'checked' | 'checkedQuantity'>;

/** Returns the state of every item below `itemId` that is not deleted. */
export async function getDescendantStates(
  database: LocalDatabase,
  itemId: string,
): Promise<CheckedState[]> {
  const subtreeIds = await getSelectedIds({ database }, selectSubtreeIds([itemId]));
  return mapItemPages(subtreeIds, (pageIds) =>
    database
      .selectFrom('item')
      .select(['id', 'checked', 'checkedQuantity'])
      .where('id', 'in', selectJsonElements(pageIds))
      .where('id', '!=', itemId)
      .execute(),
  );
}

/** False for no ids. */
export async function areAllChecked(
  database: LocalDatabase,
  itemIds: readonly string[],
): Promise<boolean> {
  const uncheckedItem = await database
    .selectFrom('item')
    .select('id')
    .where('id', 'in', selectJsonElements(itemIds))
    .where('checked', '=', false)
    .limit(1)
    .executeTakeFirst();
  return itemIds.length > 0 && !uncheckedItem;
}
