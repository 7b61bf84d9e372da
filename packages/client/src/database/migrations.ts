import { sql } from 'kysely';
import { CREATE_TABLES } from './migrations/0001-create-tables';
import type { LocalDatabase } from './schema';

/** Each migration is a list of statements. A released migration never changes: append a new one. */
const MIGRATIONS: readonly (readonly string[])[] = [CREATE_TABLES];

export class DatabaseTooNewError extends Error {
  constructor(version: number) {
    super(`user_version ${version} is newer than the latest migration, ${MIGRATIONS.length}`);
    this.name = 'DatabaseTooNewError';
  }
}

/** `user_version` counts the applied migrations and changes in the same transaction. */
export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  const { rows } = await sql<{ userVersion: number }>`pragma user_version`.execute(database);
  const version = rows[0]?.userVersion ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseTooNewError(version);
  if (version === MIGRATIONS.length) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(MIGRATIONS.length)}`.execute(transaction);
  });
}
