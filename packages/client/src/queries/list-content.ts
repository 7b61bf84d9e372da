import { groupByKey, splitIntoChunks } from '@planner/core/collections';
import type { ItemDraft, LinkDraft, ListContent } from '@planner/core/model/drafts';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getAttributeDefs } from './attribute-defs';
import { VALUES_COLUMN } from './items';
import { selectPreorder } from './preorder';

const IDS_PER_QUERY = 1_000;

/** The `parentId` of a list's root item in `ListContent`. */
export const NO_PARENT_ID = '';

/**
 * Reads the subtrees at `topIds`, inclusive and without deleted items, with the list's definitions
 * and the items' active outgoing links. Pass `[rootId]` for the whole list.
 */
export async function getListContent(
  database: LocalDatabase,
  rootId: string,
  topIds: readonly string[],
): Promise<ListContent> {
  const items: ItemDraft[] = [];
  for (const ids of splitIntoChunks(await getPreorderIds(database, topIds), IDS_PER_QUERY)) {
    const { rows } = await sql<ItemDraft>`
      select item.id, coalesce(parent_id, ${NO_PARENT_ID}) as parent_id,
        title, notes, checked, checked_quantity, ${VALUES_COLUMN}
      from json_each(${JSON.stringify(ids)}) as requested
      cross join item on item.id = requested.value
      order by requested.key
    `.execute(database);
    items.push(...rows);
  }

  const linksByFromId = groupByKey(await getActiveLinks(database, rootId), (link) => link.fromId);
  const defs = await getAttributeDefs(database, rootId);
  return {
    attributeDefs: defs.map(
      ({ id, name, type, semanticType, options, currencyCode, groupOrder }) => ({
        id,
        name,
        type,
        semanticType,
        options,
        currencyCode,
        groupOrder,
      }),
    ),
    items,
    links: items.flatMap((item) => linksByFromId.get(item.id) ?? []),
  };
}

/** In `topIds`, an ancestor must precede its descendants, as in the outline. Each id appears once. */
export async function getPreorderIds(
  database: LocalDatabase,
  topIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ idsJson: string }>`
    select json_group_array(id) as ids_json from ${selectPreorder(topIds)}
  `.execute(database);
  return [...new Set(JSON.parse(rows[0]?.idsJson ?? '[]') as string[])];
}

function getActiveLinks(database: LocalDatabase, rootId: string): Promise<LinkDraft[]> {
  return database
    .selectFrom('link')
    .innerJoin('item as target', 'target.id', 'link.toId')
    .select(['fromId', 'toId', 'toRootId', 'kind'])
    .where('link.rootId', '=', rootId)
    .where('link.deleted', '=', false)
    .where('target.deleted', '=', false)
    .orderBy('link.createdAt')
    .orderBy('link.id')
    .execute();
}
