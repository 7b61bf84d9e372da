import { splitIntoChunks } from '@planner/core/collections';
import type { ItemDraft, ListContent } from '@planner/core/model/drafts';
import { findRollupDefs, getRollupDefIds } from '@planner/core/rollup/rollup-defs';
import { yieldToEventLoop } from '@planner/core/scheduling';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getAttributeDefs } from './attribute-defs';

/** Parsing one page takes a few milliseconds, and a write can run between two pages. */
const PAGE_ITEM_COUNT = 2_500;

export interface RollupContent extends Pick<ListContent, 'attributeDefs' | 'items'> {
  rootId: string;
}

/**
 * Returns what `getPreorderIds` returns for one id, without its pass that removes duplicates. It
 * never re-enters the top item, so it ends even if the parent ids form a cycle.
 */
async function getSubtreeIds(database: LocalDatabase, itemId: string): Promise<string[]> {
  const { rows } = await sql<{ idsJson: string }>`
    with recursive subtree(id, depth, sort_key) as (
      select ${itemId}, 0, ''
      union all
      select item.id, subtree.depth + 1, item.sort_key
      from subtree cross join item
      where item.parent_id = subtree.id and item.deleted = false and item.id <> ${itemId}
      order by 2 desc, 3, 1
    )
    select json_group_array(id) as ids_json from subtree
  `.execute(database);
  return JSON.parse(rows[0]?.idsJson ?? '[]') as string[];
}

/**
 * SQLite returns the page as one JSON text, which is several times faster than mapping each row.
 * Concatenation avoids reparsing the values, which are stored as JSON; ids need no escaping. The
 * unary plus makes SQLite scan an item's values once instead of searching for each of `defIds`.
 */
async function getRollupDrafts(
  database: LocalDatabase,
  itemIds: readonly string[],
  defIds: readonly string[],
): Promise<ItemDraft[]> {
  const { rows } = await sql<{ itemsJson: string | null }>`
    select '[' || group_concat(concat(
      '{"id":"', item.id,
      '","parentId":"', item.parent_id,
      '","title":', json_quote(item.title),
      iif(item.checked, ',"checked":true', ''),
      iif(item.checked_quantity, ',"checkedQuantity":' || item.checked_quantity, ''),
      ',"values":{', (
        select group_concat('"' || def_id || '":' || attribute_value.value)
        from attribute_value
        where item_id = item.id and +def_id in (${sql.join(defIds)})
      ), '}}'
    )) || ']' as items_json
    from json_each(${JSON.stringify(itemIds)}) as page cross join item on item.id = page.value
  `.execute(database);
  return JSON.parse(rows[0]?.itemsJson ?? '[]') as ItemDraft[];
}

/** Returns what a rollup reads of the subtree at `itemId`, or null if that item is deleted. */
export async function getRollupContent(
  database: LocalDatabase,
  itemId: string,
  signal?: AbortSignal,
): Promise<RollupContent | null> {
  const topItem = await database
    .selectFrom('item')
    .select('rootId')
    .where('id', '=', itemId)
    .where('deleted', '=', false)
    .executeTakeFirst();
  if (!topItem) return null;

  const attributeDefs = await getAttributeDefs(database, topItem.rootId);
  const defIds = getRollupDefIds(findRollupDefs(attributeDefs));
  const items: ItemDraft[] = [];
  for (const itemIds of splitIntoChunks(await getSubtreeIds(database, itemId), PAGE_ITEM_COUNT)) {
    if (items.length > 0) await yieldToEventLoop();
    if (signal?.aborted) throw new Error(`Reading the subtree of itemId "${itemId}" was aborted`);
    items.push(...(await getRollupDrafts(database, itemIds, defIds)));
  }
  return { rootId: topItem.rootId, attributeDefs, items };
}
