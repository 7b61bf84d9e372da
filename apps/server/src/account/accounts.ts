import {
  PASSWORD_RESET_WINDOW_MINUTES,
  type Account,
  type SetPasswordRequest,
} from '@planner/core/protocol/account';
import { createUnauthorizedError, type ActiveSession } from '../access/sessions';
import { hashNewPassword, verifyPassword } from '../auth/passwords';
import type { ServerDatabase } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { getUserIdsAffectedByUser } from '../sharing/affected-users';
import { deleteLists } from '../sync/delete-lists';
import { lockEmail } from './users';

const PASSWORD_RESET_WINDOW_MS = PASSWORD_RESET_WINDOW_MINUTES * 60_000;

export async function getAccount(
  database: ServerDatabase,
  session: ActiveSession,
): Promise<Account> {
  return (await getCredentials(database, session)).account;
}

export async function setDisplayName(
  { database, eventHub }: ServerDependencies,
  userId: string,
  displayName: string,
): Promise<void> {
  await database.updateTable('userAccount').set({ displayName }).where('id', '=', userId).execute();
  eventHub.publishAccessChange(await getUserIdsAffectedByUser(database, userId));
}

/** Ends the user's other sessions and cancels their unused codes and links. */
export async function setPassword(
  { database, eventHub }: ServerDependencies,
  session: ActiveSession,
  { currentPassword = '', newPassword }: SetPasswordRequest,
): Promise<void> {
  const { account, passwordHash } = await getCredentials(database, session);
  const { email } = account.user;
  if (
    account.requiresCurrentPassword &&
    !(await verifyPassword(database, { email, passwordHash }, currentPassword))
  ) {
    throw new HttpError(400, {
      code: 'wrongPassword',
      message: "That isn't your current password.",
      field: 'currentPassword',
    });
  }

  const newPasswordHash = await hashNewPassword(newPassword, email, 'newPassword');
  const endedSessions = await database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    // A concurrent password change may have ended this session while the hash was computed.
    await getCredentials(transaction, session);
    await transaction
      .updateTable('userAccount')
      .set({ passwordHash: newPasswordHash })
      .where('id', '=', session.userId)
      .execute();
    await transaction.deleteFrom('authAttempt').where('email', '=', email).execute();
    return transaction
      .deleteFrom('session')
      .where('userId', '=', session.userId)
      .where('id', '<>', session.id)
      .returning('id')
      .execute();
  });
  eventHub.publishSessionEnd(endedSessions.map(({ id }) => id));
}

/** Items that the user added to other people's lists stay. */
export async function deleteAccount(
  { database, eventHub }: ServerDependencies,
  session: ActiveSession,
): Promise<void> {
  const { id: userId, email } = (await getAccount(database, session)).user;
  const { affectedUserIds, endedSessions } = await database
    .transaction()
    .execute(async (transaction) => {
      await lockEmail(transaction, email);
      const affectedUserIds = await getUserIdsAffectedByUser(transaction, userId);
      const endedSessions = await transaction
        .deleteFrom('session')
        .where('userId', '=', userId)
        .returning('id')
        .execute();
      await deleteUserRows(transaction, userId, email);
      return { affectedUserIds, endedSessions };
    });
  eventHub.publishSessionEnd(endedSessions.map(({ id }) => id));
  eventHub.publishAccessChange(affectedUserIds);
}

async function deleteUserRows(
  transaction: ServerDatabase,
  userId: string,
  email: string,
): Promise<void> {
  const lists = await transaction
    .selectFrom('list')
    .select('rootId')
    .where('ownerId', '=', userId)
    .execute();
  await deleteLists(
    transaction,
    lists.map((list) => list.rootId),
  );
  await transaction.deleteFrom('conflict').where('userId', '=', userId).execute();
  await transaction.deleteFrom('operationResult').where('userId', '=', userId).execute();
  await transaction.deleteFrom('authAttempt').where('email', '=', email).execute();
  // Groups, memberships and shares are deleted by cascade.
  await transaction.deleteFrom('userAccount').where('id', '=', userId).execute();
}

async function getCredentials(
  database: ServerDatabase,
  session: ActiveSession,
): Promise<{ account: Account; passwordHash: string | null }> {
  const { passwordHash, mailVerifiedAt, ...user } = await database
    .selectFrom('session')
    .innerJoin('userAccount', 'userAccount.id', 'session.userId')
    .select(['userAccount.id', 'email', 'displayName', 'passwordHash', 'mailVerifiedAt'])
    .where('session.id', '=', session.id)
    .executeTakeFirstOrThrow(createUnauthorizedError);
  const hasPassword = passwordHash !== null;
  const isRecentlyVerified =
    mailVerifiedAt !== null && Date.now() - Date.parse(mailVerifiedAt) < PASSWORD_RESET_WINDOW_MS;
  return {
    account: { user, hasPassword, requiresCurrentPassword: hasPassword && !isRecentlyVerified },
    passwordHash,
  };
}
