import { groupByKey } from '@planner/core/collections';
import { generateId } from '@planner/core/model/ids';
import type { LocalDatabase } from '../database/schema';
import { getItemsByIds } from '../queries/items';
import { setPreference } from '../queries/preferences';
import type { Insertion, InsertionListener } from './insert-content';

const KEY_PREFIX = 'unfinishedImport.';

export interface UnfinishedImport {
  /** The preference rows that record it. */
  keys: string[];
  /** The recorded top items that were stored and are not deleted. */
  insertions: Insertion[];
}

/**
 * A large import takes many transactions. Each is recorded before it starts, and the records
 * remain if `runImport` throws or the app is killed.
 */
export async function trackImport<Result>(
  database: LocalDatabase,
  runImport: (beforeInsert: InsertionListener) => Promise<Result>,
): Promise<Result> {
  const keys: string[] = [];
  const result = await runImport((insertion) => {
    const key = KEY_PREFIX + generateId();
    keys.push(key);
    return setPreference(database, key, insertion, insertion.rootId);
  });
  await forgetImport(database, keys);
  return result;
}

export async function getUnfinishedImport(database: LocalDatabase): Promise<UnfinishedImport> {
  const rows = await database
    .selectFrom('preference')
    .select(['key', 'json'])
    .where('key', 'like', `${KEY_PREFIX}%`)
    .execute();
  const recordedIds = rows.flatMap((row) => (JSON.parse(row.json) as Insertion).topItemIds);
  const items = await getItemsByIds(database, recordedIds);
  const insertions = [...groupByKey(items, (item) => item.rootId)].map(([rootId, topItems]) => ({
    rootId,
    topItemIds: topItems.map((item) => item.id),
  }));
  return { keys: rows.map((row) => row.key), insertions };
}

export async function forgetImport(database: LocalDatabase, keys: string[]): Promise<void> {
  if (keys.length > 0) await database.deleteFrom('preference').where('key', 'in', keys).execute();
}
