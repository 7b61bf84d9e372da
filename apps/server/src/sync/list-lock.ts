import { sql, type Selectable } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ListRow, ServerDatabase } from '../database/schema';

/** Any key that no other advisory lock in the database uses. */
const DEPENDENCY_LOCK_KEY = 7_401_001;

export type ListState = Pick<Selectable<ListRow>, 'changeSequence' | 'itemCount' | 'deleted'>;

/**
 * Serializes the cycle checks of dependsOn links, which can span lists. Take it before a list lock,
 * so that two transactions never wait for each other.
 */
export async function lockDependencyGraph(transaction: ServerDatabase): Promise<void> {
  await sql`select pg_advisory_xact_lock(${sql.lit(DEPENDENCY_LOCK_KEY)})`.execute(transaction);
}

/** Only later statements see all that the previous lock holder committed. Undefined without a list. */
export function lockList(
  transaction: ServerDatabase,
  rootId: string,
): Promise<ListState | undefined> {
  return transaction
    .selectFrom('list')
    .select(['changeSequence', 'itemCount', 'deleted'])
    .where('rootId', '=', rootId)
    .forNoKeyUpdate()
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}

/** Inserts a list with changeSequence 0. If another transaction inserts it first, locks that one. */
export async function createAndLockList(
  transaction: ServerDatabase,
  rootId: string,
  ownerId: string,
): Promise<ListState | undefined> {
  await transaction
    .insertInto('list')
    .values({ rootId, ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return lockList(transaction, rootId);
}
