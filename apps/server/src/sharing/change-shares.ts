import type { ShareRole } from '@planner/core/model/types';
import { MAX_SHARES_PER_LIST } from '@planner/core/protocol/sharing';
import { sql } from 'kysely';
import { getListUserIds } from '../access/roles';
import { findUserByEmail, lockEmail } from '../account/users';
import type { ServerDatabase } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { lockGroup } from '../groups/group-queries';
import { HttpError } from '../http/errors';
import { enqueueInviteMail } from '../jobs/invite-mail-jobs';
import { requireRole, type ListScope } from './list-sharing';

interface GranteeKey {
  column: 'granteeUserId' | 'granteeGroupId' | 'inviteEmail';
  value: string;
}

export function shareWithEmail(
  dependencies: ServerDependencies,
  scope: ListScope,
  email: string,
  role: ShareRole,
): Promise<void> {
  return changeShares(dependencies, scope, async (transaction) => {
    await lockEmail(transaction, email);
    await lockOwnedList(transaction, scope);
    const user = await findUserByEmail(transaction, email);
    if (user?.id === scope.userId) {
      throw new HttpError(400, {
        code: 'granteeIsOwner',
        message: "That's your own address.",
        field: 'email',
      });
    }
    const granteeKey: GranteeKey = user
      ? { column: 'granteeUserId', value: user.id }
      : { column: 'inviteEmail', value: email };
    const shareId = await saveShare(transaction, scope.rootId, granteeKey, role);
    if (shareId === null) return;
    await enqueueInviteMail(transaction, dependencies.config, scope.userId, {
      task: 'sendListInvite',
      payload: { shareId },
    });
  });
}

/** The list's owner must be a member of the group. */
export function shareWithGroup(
  dependencies: ServerDependencies,
  scope: ListScope,
  groupId: string,
  role: ShareRole,
): Promise<void> {
  return changeShares(dependencies, scope, async (transaction) => {
    await lockOwnedList(transaction, scope);
    await lockGroup(transaction, { groupId, userId: scope.userId });
    await saveShare(transaction, scope.rootId, { column: 'granteeGroupId', value: groupId }, role);
  });
}

export function setShareRole(
  dependencies: ServerDependencies,
  scope: ListScope,
  shareId: string,
  role: ShareRole,
): Promise<void> {
  return changeShares(dependencies, scope, async (transaction) => {
    await lockOwnedList(transaction, scope);
    await transaction
      .updateTable('share')
      .set({ role })
      .where('id', '=', shareId)
      .where('rootId', '=', scope.rootId)
      .where('status', '<>', 'revoked')
      .returning('id')
      .executeTakeFirstOrThrow(createShareNotFoundError);
  });
}

export function revokeShare(
  dependencies: ServerDependencies,
  scope: ListScope,
  shareId: string,
): Promise<void> {
  return changeShares(dependencies, scope, async (transaction) => {
    await lockOwnedList(transaction, scope);
    const { inviteEmail } = await transaction
      .updateTable('share')
      .set({ status: 'revoked' })
      .where('id', '=', shareId)
      .where('rootId', '=', scope.rootId)
      .returning('inviteEmail')
      .executeTakeFirstOrThrow(createShareNotFoundError);
    // The address of someone without an account is kept only while it is invited.
    if (inviteEmail !== null) {
      await transaction.deleteFrom('share').where('id', '=', shareId).execute();
    }
  });
}

export function leaveList(dependencies: ServerDependencies, scope: ListScope): Promise<void> {
  return changeShares(dependencies, scope, async (transaction) => {
    const role = await requireRole(transaction, scope);
    const { numUpdatedRows } = await transaction
      .updateTable('share')
      .set({ status: 'revoked' })
      .where('rootId', '=', scope.rootId)
      .where('granteeUserId', '=', scope.userId)
      .where('status', '=', 'active')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) return;
    throw new HttpError(409, {
      code: 'noOwnShare',
      message:
        role === 'owner'
          ? "You own this list, so you can't leave it."
          : 'You have this list through a group. Leave the group instead.',
    });
  });
}

/** Runs `applyChange` in a transaction, then notifies the list's former and current members. */
async function changeShares(
  { database, eventHub }: ServerDependencies,
  { rootId }: ListScope,
  applyChange: (transaction: ServerDatabase) => Promise<void>,
): Promise<void> {
  const affectedUserIds = await database.transaction().execute(async (transaction) => {
    const formerUserIds = await getListUserIds(transaction, [rootId]);
    await applyChange(transaction);
    return [...formerUserIds, ...(await getListUserIds(transaction, [rootId]))];
  });
  eventHub.publishAccessChange(affectedUserIds);
}

/** A push takes the same lock and checks shareSequence, so none commits under an earlier role. */
async function lockOwnedList(
  transaction: ServerDatabase,
  { rootId, userId }: ListScope,
): Promise<void> {
  const list = await transaction
    .updateTable('list')
    .set({ shareSequence: sql`share_sequence + 1` })
    .where('rootId', '=', rootId)
    .where('ownerId', '=', userId)
    .returning('rootId')
    .executeTakeFirst();
  if (list) return;
  await requireRole(transaction, { rootId, userId });
  throw new HttpError(403, { code: 'forbidden', message: 'Only the owner can share this list.' });
}

/** Returns the id of the new share, or null if the grantee had one and only its role changed. */
async function saveShare(
  transaction: ServerDatabase,
  rootId: string,
  { column, value }: GranteeKey,
  role: ShareRole,
): Promise<string | null> {
  const shares = await transaction
    .selectFrom('share')
    .selectAll()
    .where('rootId', '=', rootId)
    .where('status', '<>', 'revoked')
    .execute();
  const existingShare = shares.find((share) => share[column] === value);
  if (existingShare) {
    await transaction
      .updateTable('share')
      .set({ role })
      .where('id', '=', existingShare.id)
      .execute();
    return null;
  }
  if (shares.length >= MAX_SHARES_PER_LIST) {
    throw new HttpError(409, {
      code: 'tooManyShares',
      message: `A list can be shared with up to ${MAX_SHARES_PER_LIST} people and groups.`,
    });
  }

  const status = column === 'inviteEmail' ? 'pending' : 'active';
  const { id } = await transaction
    .insertInto('share')
    .values({ rootId, [column]: value, role, status })
    .onConflict((conflict) =>
      conflict.columns([column, 'rootId']).doUpdateSet({ role, status, createdAt: sql`now()` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function createShareNotFoundError(): HttpError {
  return new HttpError(404, { code: 'shareNotFound', message: 'They no longer have this list.' });
}
