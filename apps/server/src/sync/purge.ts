import { DAY_MS } from '@planner/core/durations';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { purgeDeletedItems } from '@planner/core/model/purge';
import type { SyncedDatabase } from '@planner/core/model/tables';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/schema';
import type { EventHub } from '../realtime/event-hub';
import { deleteLists } from './delete-lists';
import { lockList } from './list-lock';

const RETENTION_MS = TRASH_RETENTION_DAYS * DAY_MS;

interface PurgeDependencies {
  database: ServerDatabase;
  eventHub: Pick<EventHub, 'publishAccessChange' | 'publishListAdvance'>;
}

type PurgeOutcome =
  | { type: 'unchanged' }
  | { type: 'itemsPurged'; changeSequence: number }
  | { type: 'listPurged'; ownerId: string };

/** Permanently removes the items, lists and conflicts whose retention had ended at `now`. */
export async function purgeExpiredData(
  { database, eventHub }: PurgeDependencies,
  now = new Date(),
): Promise<void> {
  const purgedBefore = new Date(now.getTime() - RETENTION_MS).toISOString();
  await database.deleteFrom('conflict').where('createdAt', '<', purgedBefore).execute();

  const lists = await database
    .selectFrom('item')
    .select('rootId')
    .distinct()
    .where('deletedAt', '<', purgedBefore)
    .execute();
  for (const { rootId } of lists) {
    const outcome = await database
      .transaction()
      .execute((transaction) => purgeList(transaction, rootId, purgedBefore));
    if (outcome.type === 'listPurged') eventHub.publishAccessChange([outcome.ownerId]);
    if (outcome.type === 'itemsPurged') eventHub.publishListAdvance(rootId, outcome.changeSequence);
  }
}

async function purgeList(
  transaction: ServerDatabase,
  rootId: string,
  purgedBefore: string,
): Promise<PurgeOutcome> {
  if (!(await lockList(transaction, rootId))) return { type: 'unchanged' };
  const expiredItems = transaction
    .selectFrom('item')
    .where('rootId', '=', rootId)
    .where('deletedAt', '<', purgedBefore);

  const root = await expiredItems.select('ownerId').where('id', '=', rootId).executeTakeFirst();
  if (root) {
    await deleteLists(transaction, [rootId]);
    return { type: 'listPurged', ownerId: root.ownerId };
  }

  // Values and links go with their item, so a device that has the items' last versions can purge.
  const { highestVersion } = await expiredItems
    .select(sql<number | null>`max(version)`.as('highestVersion'))
    .executeTakeFirstOrThrow();
  if (highestVersion === null) return { type: 'unchanged' };

  const expiredIds = expiredItems.select('id');
  await transaction.deleteFrom('fieldWrite').where('itemId', 'in', expiredIds).execute();
  await transaction
    .deleteFrom('conflict')
    .where('rootId', '=', rootId)
    .where('itemId', 'in', expiredIds)
    .execute();
  await purgeDeletedItems(transaction as unknown as SyncedDatabase, rootId, purgedBefore);

  const { changeSequence } = await transaction
    .updateTable('list')
    .set({
      changeSequence: sql`change_sequence + 1`,
      purgeSequence: sql`greatest(purge_sequence, ${highestVersion})`,
      purgedBefore,
    })
    .where('rootId', '=', rootId)
    .returning('changeSequence')
    .executeTakeFirstOrThrow();
  return { type: 'itemsPurged', changeSequence };
}
