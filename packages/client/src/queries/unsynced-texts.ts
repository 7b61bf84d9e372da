import type { LocalDatabase, UnsyncedTextRow } from '../database/schema';

export function getUnsyncedTexts(database: LocalDatabase): Promise<UnsyncedTextRow[]> {
  return database.selectFrom('unsyncedText').selectAll().orderBy('createdAt', 'desc').execute();
}

export async function deleteUnsyncedText(database: LocalDatabase, id: string): Promise<void> {
  await database.deleteFrom('unsyncedText').where('id', '=', id).execute();
}
