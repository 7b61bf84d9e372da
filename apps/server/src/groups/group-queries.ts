import type { Group, GroupMember } from '@planner/core/protocol/sharing';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';

/** A group, and the signed-in user who asks for it. The owner of a group is also a member. */
export interface GroupScope {
  groupId: string;
  userId: string;
}

/** Returns the groups of `userId`, without the addresses that this user must not see. */
export async function getGroups(database: ServerDatabase, userId: string): Promise<Group[]> {
  const rows = await database
    .selectFrom('groupMember as membership')
    .innerJoin('userGroup', 'userGroup.id', 'membership.groupId')
    .innerJoin('groupMember as member', 'member.groupId', 'userGroup.id')
    .leftJoin('userAccount', 'userAccount.id', 'member.userId')
    .select([
      'member.groupId',
      'userGroup.name',
      'userGroup.ownerId',
      'member.id',
      'member.userId',
      'member.inviteEmail',
      'userAccount.displayName',
      'userAccount.email',
    ])
    .where('membership.userId', '=', userId)
    .orderBy('userGroup.name')
    .orderBy('userGroup.id')
    .orderBy('member.createdAt')
    .execute();

  const groupsById = new Map<string, Group>();
  for (const { groupId, name, ownerId, ...memberRow } of rows) {
    const group = groupsById.get(groupId) ?? { id: groupId, name, ownerId, members: [] };
    groupsById.set(groupId, group);
    const member = createMember(memberRow, userId === ownerId || userId === memberRow.userId);
    if (member) group.members.push(member);
  }
  return [...groupsById.values()];
}

export async function getGroup(
  database: ServerDatabase,
  { groupId, userId }: GroupScope,
): Promise<Group> {
  const group = (await getGroups(database, userId)).find(({ id }) => id === groupId);
  if (!group) throw createGroupNotFoundError();
  return group;
}

/** Locks the group's row. Throws a 404 `HttpError` unless `scope.userId` is a member. */
export async function lockGroup(transaction: ServerDatabase, scope: GroupScope): Promise<Group> {
  await transaction
    .selectFrom('userGroup')
    .select('id')
    .where('id', '=', scope.groupId)
    .forNoKeyUpdate()
    .execute();
  // A separate statement, so that it sees what the previous holder of the lock committed.
  return getGroup(transaction, scope);
}

function createMember(
  row: { id: string } & Record<'userId' | 'inviteEmail' | 'displayName' | 'email', string | null>,
  isAddressVisible: boolean,
): GroupMember | null {
  const { id, userId, inviteEmail, displayName, email } = row;
  if (userId !== null && displayName !== null) {
    return { id, status: 'active', userId, displayName, email: isAddressVisible ? email : null };
  }
  return inviteEmail !== null && isAddressVisible
    ? { id, status: 'pending', email: inviteEmail }
    : null;
}

function createGroupNotFoundError(): HttpError {
  return new HttpError(404, { code: 'groupNotFound', message: "This group isn't available." });
}
