import type { LocalDatabase } from '../database/schema';
import { getAncestors, getItem } from './items';
import { getList } from './lists';
import { DEFAULT_RESULT_LIMIT, searchItems, type SearchResult } from './search';

/** The list's title and the two nearest ancestors, as in a search result. */
const MAX_PATH_LENGTH = 3;

/** Returns the siblings of an item, which are the likeliest targets, or the children of a root. */
async function getNearbyItems(database: LocalDatabase, itemId: string): Promise<SearchResult[]> {
  const item = await getItem(database, itemId);
  const list = item && (await getList(database, item.rootId));
  if (!item || !list) return [];

  const ancestors = await getAncestors(database, itemId, MAX_PATH_LENGTH + 1);
  const titles = ancestors.map((ancestor) => ancestor.title).slice(1);
  const path =
    titles.length < MAX_PATH_LENGTH
      ? [list.title, ...titles]
      : [list.title, '…', ...titles.slice(1 - MAX_PATH_LENGTH)];
  const rows = await database
    .selectFrom('item')
    .select(['id', 'rootId', 'title', 'checked'])
    .where('parentId', '=', item.parentId ?? item.id)
    .where('deleted', '=', false)
    .orderBy('sortKey')
    .orderBy('id')
    .limit(DEFAULT_RESULT_LIMIT)
    .execute();
  return rows.map((row) => ({ ...row, notes: '', template: list.template, role: list.role, path }));
}

async function searchEditableListsFirst(
  database: LocalDatabase,
  text: string,
): Promise<SearchResult[]> {
  const results = await searchItems(database, { text, isEditable: true });
  // A search that no list can satisfy would still visit every match.
  const viewOnlyList = await database
    .selectFrom('list')
    .select('rootId')
    .where('role', '=', 'view')
    .limit(1)
    .executeTakeFirst();
  if (!viewOnlyList) return results;
  return results.concat(await searchItems(database, { text, isEditable: false }));
}

/**
 * Returns the items that `itemId` can link to: matches in lists that the user can edit, then in
 * view-only lists. For blank `text` it returns nearby items.
 */
export async function findLinkTargets(
  database: LocalDatabase,
  itemId: string,
  text: string,
): Promise<SearchResult[]> {
  const results =
    text.trim() === ''
      ? await getNearbyItems(database, itemId)
      : await searchEditableListsFirst(database, text);
  return results.filter((result) => result.id !== itemId);
}
