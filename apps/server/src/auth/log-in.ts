import type { LoginRequest, Session } from '@planner/core/protocol/auth';
import { createSession } from '../access/sessions';
import { USER_COLUMNS } from '../account/users';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';
import { verifyPassword } from './passwords';

/** An unknown address, an account without a password and a wrong password are indistinguishable. */
export async function logIn(
  database: ServerDatabase,
  { email, password }: LoginRequest,
): Promise<Session> {
  const account = await database
    .selectFrom('userAccount')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  const passwordHash = account?.passwordHash ?? null;
  if (!(await verifyPassword(database, { email, passwordHash }, password))) {
    throw createWrongCredentialsError();
  }

  return database.transaction().execute(async (transaction) => {
    // The row lock keeps a concurrent password change from missing the new session.
    const user = await transaction
      .selectFrom('userAccount')
      .select(USER_COLUMNS)
      .where('email', '=', email)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createWrongCredentialsError);
    return { token: await createSession(transaction, user.id), user };
  });
}

// Not 401, which tells the app that its session has ended.
function createWrongCredentialsError(): HttpError {
  return new HttpError(400, {
    code: 'wrongCredentials',
    message: "That e-mail and password don't match.",
    field: 'password',
  });
}
