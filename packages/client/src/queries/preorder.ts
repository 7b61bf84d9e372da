import { sql, type RawBuilder } from 'kysely';

/**
 * Returns a subquery for the subtrees at `topIds` in preorder, inclusive and without deleted items.
 * It reads only indexes. Its columns are `id`, `parent_id`, `checked`, `item_rowid` and `depth`,
 * which is 0 for a top item. A subtree never re-enters its top item, so the query ends even if the
 * parent ids form a cycle.
 */
export function selectPreorder(topIds: readonly string[]): RawBuilder<unknown> {
  // Ordering the recursion's queue by depth, deepest first, makes the traversal depth-first.
  return sql`(
    with recursive preorder(id, depth, sort_key, parent_id, checked, item_rowid, top_rowid) as (
      select item.id, 0, top.key, parent_id, checked, item.rowid, item.rowid
      from json_each(${JSON.stringify(topIds)}) as top cross join item on item.id = top.value
      where not item.deleted
      union all
      select item.id, depth + 1, item.sort_key, item.parent_id, item.checked, item.rowid, top_rowid
      from preorder cross join item on item.parent_id = preorder.id
      where not item.deleted and item.rowid != top_rowid
      order by 2 desc, 3, 1
    )
    select id, parent_id, checked, item_rowid, depth from preorder
  )`;
}
