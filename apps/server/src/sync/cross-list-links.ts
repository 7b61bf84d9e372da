import { SYNCED_COLUMNS } from '@planner/core/model/tables';
import type { Link } from '@planner/core/model/types';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { selectAccess } from '../access/roles';
import type { ServerDatabase } from '../database/schema';

/** The condition on `link`: it leaves the list `rootId` for a list that `userId` can view. */
function buildVisibilityCondition(
  userId: string,
  rootId: Expression<string> | string,
): RawBuilder<boolean> {
  return sql<boolean>`
    link.root_id = ${rootId} and link.to_root_id <> link.root_id
    and exists (select from ${selectAccess(userId)} where access.root_id = link.to_root_id)
  `;
}

export function getCrossListLinks(
  database: ServerDatabase,
  userId: string,
  rootId: string,
): Promise<Link[]> {
  return database
    .selectFrom('link')
    .select(SYNCED_COLUMNS.link)
    .where(buildVisibilityCondition(userId, rootId))
    .execute();
}

/** Returns a subquery for a checksum of the ids and versions of what `getCrossListLinks` returns. */
export function selectLinkFingerprint(
  userId: string,
  rootId: Expression<string> | string,
): RawBuilder<string> {
  return sql<string>`(
    select coalesce(sum(hashtextextended(link.id, link.version)), 0)::text
    from link where ${buildVisibilityCondition(userId, rootId)}
  )`;
}
