import { Migrator, type Migration } from 'kysely/migration';
import { createDataModel } from './migrations/0001-data-model';
import { createAuthTables } from './migrations/0002-auth';
import type { ServerDatabase } from './schema';

/** Applied in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-data-model': { up: createDataModel },
  '0002-auth': { up: createAuthTables },
};

/**
 * Applies the pending migrations in one transaction, under Kysely's advisory lock. Throws without
 * changing a database that has a migration which `MIGRATIONS` lacks.
 */
export async function migrateDatabase(database: ServerDatabase): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error instanceof Error ? error : new Error('Migration failed', { cause: error });
}
