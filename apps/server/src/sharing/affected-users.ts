import { getListUserIds, selectAccess } from '../access/roles';
import type { ServerDatabase } from '../database/schema';

// These functions return the recipients of `accessChanged`. Call them after adding a member and
// before removing one, so that the result includes that member.

/** Returns the members of the group and of every list that is shared with it. */
export async function getUserIdsAffectedByGroup(
  database: ServerDatabase,
  groupId: string,
): Promise<string[]> {
  const members = await database
    .selectFrom('groupMember')
    .select('userId')
    .where('groupId', '=', groupId)
    .execute();
  const shares = await database
    .selectFrom('share')
    .select('rootId')
    .where('granteeGroupId', '=', groupId)
    .where('status', '=', 'active')
    .execute();
  const rootIds = shares.map((share) => share.rootId);
  return [
    ...members.flatMap((member) => member.userId ?? []),
    ...(await getListUserIds(database, rootIds)),
  ];
}

/** Returns `userId` and everyone who has a list or a group in common with that user. */
export async function getUserIdsAffectedByUser(
  database: ServerDatabase,
  userId: string,
): Promise<string[]> {
  const members = await database
    .selectFrom('groupMember as membership')
    .innerJoin('groupMember as member', 'member.groupId', 'membership.groupId')
    .select('member.userId')
    .where('membership.userId', '=', userId)
    .execute();
  const lists = await database.selectFrom(selectAccess(userId)).select('rootId').execute();
  const rootIds = lists.map((list) => list.rootId);
  return [
    userId,
    ...members.flatMap((member) => member.userId ?? []),
    ...(await getListUserIds(database, rootIds)),
  ];
}
