import type { Role } from '@planner/core/model/types';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import type { ServerDatabase } from '../database/schema';

/** One row per way in which a user reaches a list: as owner, by a share, or through a group. */
const LIST_GRANTS = sql`(
  select root_id, owner_id as user_id, 'owner' as role from list
  union all
  select root_id, grantee_user_id, role from share where status = 'active'
  union all
  select share.root_id, group_member.user_id, share.role
  from share join group_member on group_member.group_id = share.grantee_group_id
  where share.status = 'active'
) as list_grant`;

const HIGHEST_ROLE = sql`case
  when bool_or(role = 'owner') then 'owner'
  when bool_or(role = 'edit') then 'edit'
  else 'view' end`;

/**
 * Returns the subquery `access`, with one row per list that `userId` can view. The highest role
 * wins, and a deleted list is accessible to its owner only.
 */
export function selectAccess(
  userId: string | RawBuilder<string>,
): AliasedRawBuilder<{ rootId: string; role: Role }, 'access'> {
  return sql<{ rootId: string; role: Role }>`(
    select root_id, ${HIGHEST_ROLE} as role
    from ${LIST_GRANTS}
    where user_id = ${userId}
      and (role = 'owner' or not (select deleted from list where root_id = list_grant.root_id))
    group by root_id
  )`.as('access');
}

/** Returns the subquery `listRole`, with one row for the owner and for each grantee of `rootId`. */
export function selectListRoles(
  rootId: string,
): AliasedRawBuilder<{ userId: string; role: Role }, 'listRole'> {
  return sql<{ userId: string; role: Role }>`(
    select user_id, ${HIGHEST_ROLE} as role
    from ${LIST_GRANTS}
    where root_id = ${rootId} and user_id is not null
    group by user_id
  )`.as('listRole');
}

/** Returns null if the list does not exist or `userId` cannot view it. */
export async function getRole(
  database: ServerDatabase,
  userId: string,
  rootId: string,
): Promise<Role | null> {
  const access = await database
    .selectFrom(selectAccess(userId))
    .select('role')
    .where('rootId', '=', rootId)
    .executeTakeFirst();
  return access?.role ?? null;
}

/** Returns the owners and grantees of `rootIds`, those of deleted lists included. */
export async function getListUserIds(
  database: ServerDatabase,
  rootIds: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select distinct user_id from ${LIST_GRANTS}
    where root_id = any(${rootIds}) and user_id is not null
  `.execute(database);
  return rows.map((row) => row.userId);
}
