import { sql } from 'kysely';
import type { ServerDatabase } from '../database/schema';

/**
 * Removes lists permanently, with their rows, shares and the links into them. The caller publishes
 * the access change after the transaction has committed.
 */
export async function deleteLists(
  transaction: ServerDatabase,
  rootIds: readonly string[],
): Promise<void> {
  const anyRootId = sql<string>`any(${rootIds})`;
  await transaction.deleteFrom('list').where('rootId', '=', anyRootId).execute();
  await transaction
    .deleteFrom('link')
    .where('toRootId', '=', anyRootId)
    .whereRef('toRootId', '<>', 'rootId')
    .execute();
}
