import { MAX_DISPLAY_NAME_LENGTH } from '@planner/core/limits';
import type { Session } from '@planner/core/protocol/auth';
import { sql } from 'kysely';
import { createSession, hashToken } from '../access/sessions';
import { createUser, findUserByEmail, lockEmail } from '../account/users';
import type { AuthAttemptRow, ServerDatabase } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { getUserIdsAffectedByUser } from '../sharing/affected-users';
import { consumeQuota, refundQuota, type Quota } from './quotas';
import { verifySecret } from './secrets';

/** Counted per address and not per attempt, so a new code does not reset it. */
export const CODE_FAILURE_QUOTA: Quota = {
  name: 'codeFailures',
  limit: 10,
  windowMinutes: 60,
  message: 'Too many wrong codes. Sign in with a mailed link or your password, or wait an hour.',
};

export async function verifyCode(
  dependencies: ServerDependencies,
  attemptSecret: string,
  code: string,
): Promise<Session> {
  const { database } = dependencies;
  const attempt = await getAttempt(database, 'secretHash', attemptSecret);
  await consumeQuota(database, CODE_FAILURE_QUOTA, attempt.email);
  if (!(await verifySecret(attempt.codeHash, code))) {
    throw new HttpError(400, {
      code: 'wrongCode',
      message: "That code isn't right. Use the latest one.",
      field: 'code',
    });
  }
  await refundQuota(database, CODE_FAILURE_QUOTA, attempt.email);
  return redeemAttempt(dependencies, attempt);
}

export async function verifyLinkToken(
  dependencies: ServerDependencies,
  linkToken: string,
): Promise<Session> {
  const attempt = await getAttempt(dependencies.database, 'linkTokenHash', linkToken);
  return redeemAttempt(dependencies, attempt);
}

async function getAttempt(
  database: ServerDatabase,
  hashColumn: 'secretHash' | 'linkTokenHash',
  token: string,
): Promise<AuthAttemptRow> {
  return database
    .selectFrom('authAttempt')
    .selectAll()
    .where(hashColumn, '=', hashToken(token))
    .where('expiresAt', '>', sql<string>`now()`)
    .executeTakeFirstOrThrow(createExpiredError);
}

/** Opens a session for the attempt's address. An existing account keeps its name and password. */
async function redeemAttempt(
  { database, eventHub }: ServerDependencies,
  { secretHash, email, displayName, passwordHash }: AuthAttemptRow,
): Promise<Session> {
  const { session, affectedUserIds } = await database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    // Of two concurrent redemptions, only one deletes the row.
    await transaction
      .deleteFrom('authAttempt')
      .where('secretHash', '=', secretHash)
      .returning('secretHash')
      .executeTakeFirstOrThrow(createExpiredError);

    const existingUser = await findUserByEmail(transaction, email);
    const user =
      existingUser ??
      (await createUser(transaction, {
        email,
        displayName: displayName ?? deriveDisplayName(email),
        passwordHash,
      }));
    const token = await createSession(transaction, user.id, new Date().toISOString());
    return {
      session: { token, user },
      affectedUserIds: existingUser ? [] : await getUserIdsAffectedByUser(transaction, user.id),
    };
  });
  eventHub.publishAccessChange(affectedUserIds);
  return session;
}

/** Returns "Pat" for pat.lee+shop@example.com. Other members see the name but not the address. */
function deriveDisplayName(email: string): string {
  const firstWord = /^[^@]*?([a-z]+)/.exec(email)?.[1] ?? 'member';
  return (firstWord.charAt(0).toUpperCase() + firstWord.slice(1)).slice(0, MAX_DISPLAY_NAME_LENGTH);
}

function createExpiredError(): HttpError {
  return new HttpError(400, {
    code: 'attemptExpired',
    message: 'That code or link has expired or was already used. Ask for a new one.',
  });
}
