import type { Item, ValuesByDefId } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

export interface ItemWithValues extends Item {
  values: ValuesByDefId;
}

export interface Ancestor {
  id: string;
  title: string;
}

/** Selects the `values` of each row of the table named `item`. */
export const VALUES_COLUMN = sql<ValuesByDefId>`(
  select json_group_object(def_id, json(value)) from attribute_value
  where item_id = item.id and value is not null
)`.as('values');

/** Returns null unless the item's list is downloaded. A deleted item is returned. */
export async function getItem(
  database: LocalDatabase,
  itemId: string,
): Promise<ItemWithValues | null> {
  const item = await database
    .selectFrom('item')
    .innerJoin('list', 'list.rootId', 'item.rootId')
    .selectAll('item')
    .select(VALUES_COLUMN)
    .where('id', '=', itemId)
    .where('isDownloaded', '=', true)
    .executeTakeFirst();
  return item ?? null;
}

/** Returns the items that are not deleted, in the order of `itemIds`. */
export async function getItemsByIds(
  database: LocalDatabase,
  itemIds: readonly string[],
): Promise<ItemWithValues[]> {
  const { rows } = await sql<ItemWithValues>`
    select item.*, ${VALUES_COLUMN} from json_each(${JSON.stringify(itemIds)}) as element
    cross join item on item.id = element.value where not item.deleted order by element.key
  `.execute(database);
  return rows;
}

/** Returns the ancestors from the root down to the parent of `itemId`, or only the last `limit`. */
export async function getAncestors(
  database: LocalDatabase,
  itemId: string,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<Ancestor[]> {
  const { rows } = await sql<Ancestor>`
    with recursive path(id, parent_id, title, distance) as (
      select id, parent_id, title, 0 from item where id = ${itemId}
      union all
      select item.id, item.parent_id, item.title, distance + 1
      from path join item on item.id = path.parent_id where distance < ${limit}
    )
    select id, title from path where distance > 0 order by distance desc
  `.execute(database);
  return rows;
}

/** Returns the children that are not deleted, in order. */
export function getChildren(database: LocalDatabase, parentId: string): Promise<ItemWithValues[]> {
  return database
    .selectFrom('item')
    .selectAll()
    .select(VALUES_COLUMN)
    .where('parentId', '=', parentId)
    .where('deleted', '=', false)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}
