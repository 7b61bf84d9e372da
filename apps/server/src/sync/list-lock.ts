import { sql, type Selectable } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ListRow, ServerDatabase } from '../database/schema';

/** Any key that no other advisory lock in the database uses. */
const DEPENDENCY_LOCK_KEY = 7_401_001;

export type ListState = Pick<
  Selectable<ListRow>,
  'changeSequence' | 'shareSequence' | 'itemCount' | 'deleted'
>;

/** The list's rows or shares changed between a read and a write that did not hold the lock. */
export class StaleListError extends Error {}

/**
 * Serializes the cycle checks of dependsOn links, which can span lists. Take it before a list lock,
 * so that two transactions never wait for each other.
 */
export async function lockDependencyGraph(transaction: ServerDatabase): Promise<void> {
  await sql`select pg_advisory_xact_lock(${sql.lit(DEPENDENCY_LOCK_KEY)})`.execute(transaction);
}

/** Only later statements see all that the previous lock holder committed. False without a list. */
export async function lockList(transaction: ServerDatabase, rootId: string): Promise<boolean> {
  const list = await transaction
    .selectFrom('list')
    .select('rootId')
    .where('rootId', '=', rootId)
    .forNoKeyUpdate()
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return list !== undefined;
}

/** Inserts a list with changeSequence 0. If another transaction inserts it first, locks that one. */
export async function createAndLockList(
  transaction: ServerDatabase,
  rootId: string,
  ownerId: string,
): Promise<boolean> {
  await transaction
    .insertInto('list')
    .values({ rootId, ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return lockList(transaction, rootId);
}
