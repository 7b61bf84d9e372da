import { sql, type RawBuilder } from 'kysely';
import type { SyncedDatabase } from './tables';

/** Returns the ids from the root down to `itemId`, inclusive. Empty if `itemId` does not exist. */
export async function getPathIds(database: SyncedDatabase, itemId: string): Promise<string[]> {
  const rows = await database
    .withRecursive('path', (query) =>
      query
        .selectFrom('item')
        .select(['id', 'parentId', sql<number>`0`.as('distance')])
        .where('id', '=', itemId)
        .unionAll(
          query
            .selectFrom('path')
            .innerJoin('item', 'item.id', 'path.parentId')
            .select(['item.id', 'item.parentId', sql<number>`path.distance + 1`.as('distance')]),
        ),
    )
    .selectFrom('path')
    .select('id')
    .orderBy('distance', 'desc')
    .execute();
  return rows.map((row) => row.id);
}

/**
 * Returns a subquery for the ids of the subtrees at `topIds`, inclusive. It visits only items that
 * the operation `deletionId` deleted, or with null only items that are not deleted.
 */
export function selectSubtreeIds(
  topIds: readonly string[],
  deletionId: string | null = null,
): RawBuilder<string> {
  const isVisited =
    deletionId === null ? sql`item.deleted = false` : sql`item.deletion_id = ${deletionId}`;
  return sql<string>`(
    with recursive subtree(id) as (
      select id from item where id in (${sql.join(topIds)}) and ${isVisited}
      union
      select item.id from subtree cross join item where item.parent_id = subtree.id and ${isVisited}
    )
    select id from subtree
  )`;
}
