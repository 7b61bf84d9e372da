import { groupByKey } from '@planner/core/collections';
import { generateId } from '@planner/core/model/ids';
import type { LocalDatabase } from '../database/schema';
import { getItemsByIds } from '../queries/items';
import { setPreference } from '../queries/preferences';
import type { Insertion, InsertionListener } from './insert-content';

/** Stored on devices. The first release recorded only imports. */
const KEY_PREFIX = 'unfinishedImport.';

export type InsertionAction = 'import' | 'copy' | 'paste' | 'shop';

type InsertionRecord = Insertion & { action?: InsertionAction };

export interface UnfinishedInsertions {
  /** The preference rows that record them. */
  keys: string[];
  action: InsertionAction;
  /** The recorded top items that were stored and are not deleted. */
  insertions: Insertion[];
}

/**
 * Inserting content takes many transactions. Each is recorded before it starts, and the records
 * remain if `runInsertion` throws or the app is killed.
 */
export async function trackInsertion<Result>(
  database: LocalDatabase,
  action: InsertionAction,
  runInsertion: (beforeInsert: InsertionListener) => Promise<Result>,
): Promise<Result> {
  const keys: string[] = [];
  const result = await runInsertion((insertion) => {
    const key = KEY_PREFIX + generateId();
    keys.push(key);
    return setPreference(database, key, { ...insertion, action }, insertion.rootId);
  });
  await deleteInsertionRecords(database, keys);
  return result;
}

export async function getUnfinishedInsertions(
  database: LocalDatabase,
): Promise<UnfinishedInsertions> {
  const rows = await database
    .selectFrom('preference')
    .select(['key', 'json'])
    .where('key', 'like', `${KEY_PREFIX}%`)
    .execute();
  const records = rows.map((row) => JSON.parse(row.json) as InsertionRecord);
  const items = await getItemsByIds(
    database,
    records.flatMap((record) => record.topItemIds),
  );
  const insertions = [...groupByKey(items, (item) => item.rootId)].map(([rootId, topItems]) => ({
    rootId,
    topItemIds: topItems.map((item) => item.id),
  }));
  return { keys: rows.map((row) => row.key), action: records[0]?.action ?? 'import', insertions };
}

export async function deleteInsertionRecords(
  database: LocalDatabase,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) await database.deleteFrom('preference').where('key', 'in', keys).execute();
}
