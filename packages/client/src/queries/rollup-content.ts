import { splitIntoChunks } from '@planner/core/collections';
import type { ItemDraft, ListContent } from '@planner/core/model/drafts';
import type { ValuesByDefId } from '@planner/core/model/types';
import { findRollupDefs, getRollupDefIds } from '@planner/core/rollup/rollup-defs';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getAttributeDefs } from './attribute-defs';
import { NO_PARENT_ID } from './list-content';
import { selectPreorder } from './preorder';

/** Parsing one page takes a few milliseconds, and a write can run between two pages. */
const PAGE_ITEM_COUNT = 4_000;

export interface RollupContent extends Pick<ListContent, 'attributeDefs' | 'items'> {
  rootId: string;
}

/** The items of a subtree in preorder, as arrays of equal length. */
interface SubtreeColumns {
  ids: string[];
  depths: number[];
  titles: string[];
  checkedFlags: (0 | 1)[];
  checkedQuantities: (number | null)[];
}

/** One JSON text with an array per column is several times faster to read than a row per item. */
async function getSubtreeColumns(database: LocalDatabase, itemId: string): Promise<SubtreeColumns> {
  const { rows } = await sql<{ columnsJson: string }>`
    select json_object(
      'ids', json_group_array(item.id),
      'depths', json_group_array(depth),
      'titles', json_group_array(title),
      'checkedFlags', json_group_array(item.checked),
      'checkedQuantities', json_group_array(nullif(checked_quantity, 0))
    ) as columns_json
    from ${selectPreorder([itemId])} cross join item on item.rowid = item_rowid
  `.execute(database);
  return JSON.parse(rows[0]?.columnsJson ?? '') as SubtreeColumns;
}

/**
 * Returns one object per item, with at least the values of `defIds`. Concatenation avoids reparsing
 * the values, which are stored as JSON; ids need no escaping. `instr` is faster than `in` here.
 */
async function getValues(
  database: LocalDatabase,
  itemIds: readonly string[],
  defIds: readonly string[],
): Promise<ValuesByDefId[]> {
  const { rows } = await sql<{ valuesJson: string }>`
    select '[{' || group_concat(coalesce((
      select group_concat('"' || def_id || '":' || attribute_value.value) from attribute_value
      where item_id = page.value and instr(${defIds.join()}, def_id)
    ), ''), '},{') || '}]' as values_json
    from json_each(${JSON.stringify(itemIds)}) as page
  `.execute(database);
  return JSON.parse(rows[0]?.valuesJson ?? '') as ValuesByDefId[];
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
  const { ids, depths, titles, checkedFlags, checkedQuantities } = await getSubtreeColumns(
    database,
    itemId,
  );
  const items: ItemDraft[] = [];
  const parentIdsByDepth = [NO_PARENT_ID];
  for (const pageIds of splitIntoChunks(ids, PAGE_ITEM_COUNT)) {
    if (signal?.aborted) throw new Error(`Reading the subtree of itemId "${itemId}" was aborted`);
    for (const values of await getValues(database, pageIds, defIds)) {
      const index = items.length;
      const id = ids[index] as string;
      const depth = depths[index] as number;
      parentIdsByDepth[depth + 1] = id;
      items.push({
        id,
        parentId: parentIdsByDepth[depth] as string,
        title: titles[index] as string,
        checked: checkedFlags[index] === 1,
        checkedQuantity: checkedQuantities[index] ?? 0,
        values,
      });
    }
  }
  return { rootId: topItem.rootId, attributeDefs, items };
}
