import { sql } from 'kysely';
import { createTestDatabase, type TestDatabase } from '../../../../test/support/test-database';
import { migrateDatabase } from './migrate-database';
import { openDatabase } from './open-database';
import type { ServerDatabase } from './schema';

let testDatabase: TestDatabase;
let database: ServerDatabase;

beforeEach(async () => {
  testDatabase = await createTestDatabase();
  database = openDatabase({ databaseUrl: testDatabase.databaseUrl });
});

afterEach(async () => {
  await database.destroy();
  await testDatabase.drop();
});

async function getMigrationRows(): Promise<unknown[]> {
  return (await sql`select * from kysely_migration order by name`.execute(database)).rows;
}

test('applies each migration once when three instances start together', async () => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database)));

  expect(await database.selectFrom('syncState').selectAll().execute()).toHaveLength(1);
});

test('refuses a database from a newer version and leaves it unchanged', async () => {
  await migrateDatabase(database);
  await sql`insert into kysely_migration values ('9999-future', '2999-01-01T00:00:00Z')`.execute(
    database,
  );
  const expectedRows = await getMigrationRows();

  await expect(migrateDatabase(database)).rejects.toThrow('9999-future');

  expect(await getMigrationRows()).toEqual(expectedRows);
});
