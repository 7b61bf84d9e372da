import type { User } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/schema';

export const USER_COLUMNS = ['id', 'email', 'displayName'] as const;

/** The first key of the two-key advisory lock on an address. */
const EMAIL_LOCK_CLASS = 7_201;

export function findUserByEmail(
  database: ServerDatabase,
  email: string,
): Promise<User | undefined> {
  return database
    .selectFrom('userAccount')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
}

/**
 * Serializes the transactions that create, delete or invite the account of `email`. Without it, an
 * invite that runs during a sign-up would stay pending. Take it before any row lock.
 */
export async function lockEmail(transaction: ServerDatabase, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${EMAIL_LOCK_CLASS}, hashtext(${email}))`.execute(
    transaction,
  );
}

/** Creates a user and activates the address's pending invites. The caller holds `lockEmail`. */
export async function createUser(
  transaction: ServerDatabase,
  fields: { email: string; displayName: string; passwordHash: string | null },
): Promise<User> {
  const user = await transaction
    .insertInto('userAccount')
    .values(fields)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('share')
    .set({ granteeUserId: user.id, inviteEmail: null, status: 'active' })
    .where('inviteEmail', '=', user.email)
    .where('status', '=', 'pending')
    .execute();
  await transaction
    .updateTable('groupMember')
    .set({ userId: user.id, inviteEmail: null })
    .where('inviteEmail', '=', user.email)
    .execute();
  return user;
}
