import type { SyncedDatabase } from './tables';

/**
 * Removes the items of `rootId` that were deleted before `purgedBefore`, with their values and
 * outgoing links. The server and each device run it with the same argument, so a purge sends no rows.
 */
export async function purgeDeletedItems(
  database: SyncedDatabase,
  rootId: string,
  purgedBefore: string,
): Promise<void> {
  const expiredIds = database
    .selectFrom('item')
    .select('id')
    .where('rootId', '=', rootId)
    .where('deletedAt', '<', purgedBefore);
  await database.deleteFrom('attributeValue').where('itemId', 'in', expiredIds).execute();
  await database.deleteFrom('link').where('fromId', 'in', expiredIds).execute();
  await database.deleteFrom('item').where('id', 'in', expiredIds).execute();
}
