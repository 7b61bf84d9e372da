import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

export async function getPreference<T>(database: LocalDatabase, key: string): Promise<T | null> {
  const {
    rows: [row],
  } = await sql<{ json: string }>`select json from preference where key = ${key}`.execute(database);
  return row ? (JSON.parse(row.json) as T) : null;
}

/** Stores a JSON value on this device only. With `rootId`, it is removed together with that list. */
export async function setPreference(
  database: LocalDatabase,
  key: string,
  value: unknown,
  rootId: string | null = null,
): Promise<void> {
  await database
    .replaceInto('preference')
    .values({ key, rootId, json: JSON.stringify(value) })
    .execute();
}

export async function deletePreference(database: LocalDatabase, key: string): Promise<void> {
  await database.deleteFrom('preference').where('key', '=', key).execute();
}
