import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getItemLinks, type ItemLink } from './links';

const MAX_CHILD_COUNT = 24;
// Grandchildren share this budget, so that a few children can each show more of theirs.
const MAX_GRANDCHILD_COUNT = 48;
const MIN_GRANDCHILDREN_PER_CHILD = 3;
const MAX_GRANDCHILDREN_PER_CHILD = 8;

export interface MapItem {
  id: string;
  title: string;
  checked: boolean;
  quantity: number | null;
  unit: string | null;
  /** Can exceed the length of `children`. */
  childCount: number;
  children: MapItem[];
}

export interface MapGraph {
  rootId: string;
  topItem: MapItem;
  /** The links of every item in the tree. A link within the tree appears once from each end. */
  links: ItemLink[];
}

function selectSemanticValue<Value>(semanticType: 'quantity' | 'unit') {
  return sql<Value | null>`(
    select attribute_value.value ->> '$'
    from attribute_def cross join attribute_value
    where attribute_def.root_id = item.root_id
      and attribute_def.semantic_type = ${semanticType}
      and attribute_def.deleted = false
      and attribute_value.item_id = item.id
      and attribute_value.def_id = attribute_def.id
  )`;
}

async function getMapItems(
  database: LocalDatabase,
  column: 'id' | 'parentId',
  id: string,
  limit: number,
): Promise<MapItem[]> {
  const rows = await database
    .selectFrom('item')
    .select([
      'id',
      'title',
      'checked',
      selectSemanticValue<number>('quantity').as('quantity'),
      selectSemanticValue<string>('unit').as('unit'),
      sql<number>`(
        select count(*) from item as child where child.parent_id = item.id and child.deleted = false
      )`.as('childCount'),
    ])
    .where(column, '=', id)
    .where('deleted', '=', false)
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, children: [] }));
}

/** A "+1 more" node would take the same space as the item that it hides. */
function getChildLimit(item: MapItem, maxCount: number): number {
  return item.childCount > maxCount ? maxCount - 1 : maxCount;
}

/** Returns an item, two levels of its first children and their links, or null if it is deleted. */
export async function getMapGraph(
  database: LocalDatabase,
  rootId: string,
  itemId: string,
): Promise<MapGraph | null> {
  const [topItem] = await getMapItems(database, 'id', itemId, 1);
  if (!topItem) return null;
  const childLimit = getChildLimit(topItem, MAX_CHILD_COUNT);
  topItem.children = await getMapItems(database, 'parentId', itemId, childLimit);

  const parents = topItem.children.filter((child) => child.childCount > 0);
  const maxCountPerParent = Math.min(
    Math.max(Math.floor(MAX_GRANDCHILD_COUNT / parents.length), MIN_GRANDCHILDREN_PER_CHILD),
    MAX_GRANDCHILDREN_PER_CHILD,
  );
  for (const parent of parents) {
    const limit = getChildLimit(parent, maxCountPerParent);
    parent.children = await getMapItems(database, 'parentId', parent.id, limit);
  }

  const items = [topItem, ...topItem.children.flatMap((child) => [child, ...child.children])];
  const links = await getItemLinks(
    database,
    items.map((item) => item.id),
  );
  return { rootId, topItem, links };
}
