import {
  MAX_GROUPS_PER_OWNER,
  MAX_MEMBERS_PER_GROUP,
  type Group,
  type GroupMember,
} from '@planner/core/protocol/sharing';
import { findUserByEmail, lockEmail } from '../account/users';
import type { ServerDatabase } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { enqueueInviteMail } from '../jobs/invite-mail-jobs';
import { getUserIdsAffectedByGroup } from '../sharing/affected-users';
import { getGroups, lockGroup, type GroupScope } from './group-queries';

/** Returns the id of the new group. */
export async function createGroup(
  { database, eventHub }: ServerDependencies,
  ownerId: string,
  name: string,
): Promise<string> {
  const groupId = await database.transaction().execute(async (transaction) => {
    const groups = await getGroups(transaction, ownerId);
    if (groups.filter((group) => group.ownerId === ownerId).length >= MAX_GROUPS_PER_OWNER) {
      throw new HttpError(409, {
        code: 'tooManyGroups',
        message: `You can have up to ${MAX_GROUPS_PER_OWNER} groups.`,
      });
    }
    const { id } = await transaction
      .insertInto('userGroup')
      .values({ ownerId, name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction.insertInto('groupMember').values({ groupId: id, userId: ownerId }).execute();
    return id;
  });
  eventHub.publishAccessChange([ownerId]);
  return groupId;
}

export function renameGroup(
  dependencies: ServerDependencies,
  scope: GroupScope,
  name: string,
): Promise<void> {
  return changeGroup(dependencies, scope, async (transaction) => {
    await lockOwnedGroup(transaction, scope);
    await transaction
      .updateTable('userGroup')
      .set({ name })
      .where('id', '=', scope.groupId)
      .execute();
  });
}

/** Its memberships and shares are deleted by cascade. */
export function deleteGroup(dependencies: ServerDependencies, scope: GroupScope): Promise<void> {
  return changeGroup(dependencies, scope, async (transaction) => {
    await lockOwnedGroup(transaction, scope);
    await transaction.deleteFrom('userGroup').where('id', '=', scope.groupId).execute();
  });
}

export function addGroupMember(
  dependencies: ServerDependencies,
  scope: GroupScope,
  email: string,
): Promise<void> {
  return changeGroup(dependencies, scope, async (transaction) => {
    await lockEmail(transaction, email);
    const { members } = await lockOwnedGroup(transaction, scope);
    if (members.some((member) => member.email === email)) {
      throw new HttpError(409, {
        code: 'alreadyMember',
        message: 'That address is already in this group.',
        field: 'email',
      });
    }
    if (members.length >= MAX_MEMBERS_PER_GROUP) {
      throw new HttpError(409, {
        code: 'tooManyMembers',
        message: `A group can have up to ${MAX_MEMBERS_PER_GROUP} members.`,
      });
    }
    const user = await findUserByEmail(transaction, email);
    const member = await transaction
      .insertInto('groupMember')
      .values({ groupId: scope.groupId, ...(user ? { userId: user.id } : { inviteEmail: email }) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueInviteMail(transaction, dependencies.config, scope.userId, {
      task: 'sendGroupInvite',
      payload: { memberId: member.id },
    });
  });
}

export function removeGroupMember(
  dependencies: ServerDependencies,
  scope: GroupScope,
  memberId: string,
): Promise<void> {
  return changeGroup(dependencies, scope, async (transaction) => {
    const group = await lockOwnedGroup(transaction, scope);
    const member = group.members.find(({ id }) => id === memberId);
    await deleteMember(transaction, group, member);
  });
}

export function leaveGroup(dependencies: ServerDependencies, scope: GroupScope): Promise<void> {
  return changeGroup(dependencies, scope, async (transaction) => {
    const group = await lockGroup(transaction, scope);
    const ownMember = group.members.find(
      (member) => member.status === 'active' && member.userId === scope.userId,
    );
    await deleteMember(transaction, group, ownMember);
  });
}

/** Also revokes the member's own shares with the group, whose members they can no longer see. */
async function deleteMember(
  transaction: ServerDatabase,
  group: Group,
  member: GroupMember | undefined,
): Promise<void> {
  if (!member) {
    throw new HttpError(404, {
      code: 'memberNotFound',
      message: 'They are no longer in this group.',
    });
  }
  if (member.status === 'active' && member.userId === group.ownerId) {
    throw new HttpError(409, {
      code: 'memberIsOwner',
      message: "You own this group, so you can't leave it. Delete it instead.",
    });
  }

  await transaction.deleteFrom('groupMember').where('id', '=', member.id).execute();
  if (member.status === 'pending') return;
  await transaction
    .updateTable('share')
    .set({ status: 'revoked' })
    .where('granteeGroupId', '=', group.id)
    .where(
      'rootId',
      'in',
      transaction.selectFrom('list').select('rootId').where('ownerId', '=', member.userId),
    )
    .execute();
}

/** Runs `applyChange` in a transaction, then notifies the users affected before and after it. */
async function changeGroup(
  { database, eventHub }: ServerDependencies,
  { groupId }: GroupScope,
  applyChange: (transaction: ServerDatabase) => Promise<void>,
): Promise<void> {
  const affectedUserIds = await database.transaction().execute(async (transaction) => {
    const formerUserIds = await getUserIdsAffectedByGroup(transaction, groupId);
    await applyChange(transaction);
    return [...formerUserIds, ...(await getUserIdsAffectedByGroup(transaction, groupId))];
  });
  eventHub.publishAccessChange(affectedUserIds);
}

async function lockOwnedGroup(transaction: ServerDatabase, scope: GroupScope): Promise<Group> {
  const group = await lockGroup(transaction, scope);
  if (group.ownerId === scope.userId) return group;
  throw new HttpError(403, { code: 'forbidden', message: 'Only the owner can change this group.' });
}
