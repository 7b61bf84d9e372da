import type { AttributeDef } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getAttributeDefs } from './attribute-defs';
import { getItem, type ItemWithValues } from './items';
import { getList, type ListOverview } from './lists';

/** An item with what its page needs from its list. It has no counts, so checking a child keeps it equal. */
export interface ItemPage {
  item: ItemWithValues;
  list: Pick<ListOverview, 'rootId' | 'title' | 'template' | 'role' | 'ownerName' | 'deleted'>;
  defs: AttributeDef[];
  canEdit: boolean;
}

export interface Progress {
  itemCount: number;
  checkedCount: number;
}

/** Returns null unless the item's list is on this device. A deleted item is returned. */
export async function getItemPage(
  database: LocalDatabase,
  itemId: string,
): Promise<ItemPage | null> {
  const item = await getItem(database, itemId);
  const list = item && (await getList(database, item.rootId));
  if (!item || !list) return null;
  const { rootId, title, template, role, ownerName, deleted } = list;
  return {
    item,
    list: { rootId, title, template, role, ownerName, deleted },
    defs: await getAttributeDefs(database, rootId),
    canEdit: role !== 'view',
  };
}

/** Counts all items of a list, as Home does, and the children of any other item. */
export async function getProgress(database: LocalDatabase, itemId: string): Promise<Progress> {
  const listProgress = await database
    .selectFrom('list')
    .select(['itemCount', 'checkedCount'])
    .where('rootId', '=', itemId)
    .executeTakeFirst();
  return (
    listProgress ??
    database
      .selectFrom('item')
      .select([
        sql<number>`count(*)`.as('itemCount'),
        sql<number>`count(*) filter (where checked)`.as('checkedCount'),
      ])
      .where('parentId', '=', itemId)
      .where('deleted', '=', false)
      .executeTakeFirstOrThrow()
  );
}
