import type { Role } from '@planner/core/model/types';
import type { ListMember, ListSharing, Share } from '@planner/core/protocol/sharing';
import { getRole, selectListRoles } from '../access/roles';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';

/** A list, and the signed-in user who asks for it. */
export interface ListScope {
  rootId: string;
  userId: string;
}

/** Throws the same 404 `HttpError` for a missing list and for one that `userId` cannot view. */
export async function requireRole(
  database: ServerDatabase,
  { rootId, userId }: ListScope,
): Promise<Role> {
  const role = await getRole(database, userId, rootId);
  if (role !== null) return role;
  throw new HttpError(404, { code: 'listNotFound', message: "This list isn't available." });
}

export async function getListSharing(
  database: ServerDatabase,
  { rootId, userId }: ListScope,
): Promise<ListSharing> {
  const role = await requireRole(database, { rootId, userId });
  return {
    members: await getMembers(database, rootId),
    shares: await getShares(database, rootId, role === 'owner' ? null : userId),
  };
}

function getMembers(database: ServerDatabase, rootId: string): Promise<ListMember[]> {
  return database
    .selectFrom(selectListRoles(rootId))
    .innerJoin('userAccount', 'userAccount.id', 'listRole.userId')
    .select(['userId', 'displayName', 'role'])
    .orderBy((expression) => expression('role', '<>', 'owner'))
    .orderBy('displayName')
    .orderBy('userId')
    .execute();
}

/** Returns the shares that give `granteeId` access, or every share if `granteeId` is null. */
async function getShares(
  database: ServerDatabase,
  rootId: string,
  granteeId: string | null,
): Promise<Share[]> {
  const rows = await database
    .selectFrom('share')
    .leftJoin('userAccount', 'userAccount.id', 'share.granteeUserId')
    .leftJoin('userGroup', 'userGroup.id', 'share.granteeGroupId')
    .select((expression) => [
      'share.id',
      'share.role',
      'share.granteeUserId as userId',
      'share.granteeGroupId as groupId',
      expression.fn
        .coalesce('userAccount.email', 'share.inviteEmail', expression.val(''))
        .as('email'),
      expression.fn
        .coalesce('userAccount.displayName', 'userGroup.name', expression.val(''))
        .as('name'),
      expression
        .selectFrom('groupMember')
        .select((member) => member.fn.count<number>('groupMember.userId').as('count'))
        .whereRef('groupMember.groupId', '=', 'share.granteeGroupId')
        .$asScalar()
        .$notNull()
        .as('memberCount'),
    ])
    .where('share.rootId', '=', rootId)
    .where('share.status', '<>', 'revoked')
    .$if(granteeId !== null, (query) =>
      query.where((expression) =>
        expression('share.granteeUserId', '=', granteeId).or(
          'share.granteeGroupId',
          'in',
          expression.selectFrom('groupMember').select('groupId').where('userId', '=', granteeId),
        ),
      ),
    )
    .orderBy('share.createdAt')
    .orderBy('share.id')
    .execute();

  return rows.map(({ id, role, userId, groupId, email, name, memberCount }): Share => {
    if (groupId !== null)
      return { id, role, grantee: { type: 'group', groupId, name, memberCount } };
    if (userId !== null)
      return { id, role, grantee: { type: 'user', userId, displayName: name, email } };
    return { id, role, grantee: { type: 'pending', email } };
  });
}
