import { readFileSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseTooNewError } from '@planner/client/database/migrations';
import { getListContent } from '@planner/client/queries/list-content';
import { getLists } from '@planner/client/queries/lists';
import { createSession } from '@planner/server/access/sessions';
import { migrateDatabase } from '@planner/server/database/migrate-database';
import { openDatabase } from '@planner/server/database/open-database';
import { sql } from 'kysely';
import { createOfflineClient } from '../support/offline-client';
import { openSqliteConnection } from '../support/sqlite-connection';
import { createTestDatabase } from '../support/test-database';
import { startTestDevice } from '../support/test-device';
import { startTestServer } from '../support/test-server';
import { copyDeviceFixture, getFormatNames, loadServerFixture, OWNER_EMAIL } from './fixture-files';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

function createDeviceFile(formatName) {
  const databasePath = copyDeviceFixture(formatName);
  cleanups.push(() => rmSync(dirname(databasePath), { recursive: true }));
  return databasePath;
}

async function createServerDatabase(formatName?) {
  const { databaseUrl, drop } = await createTestDatabase();
  if (formatName) await loadServerFixture(formatName, databaseUrl);
  const database = openDatabase({ databaseUrl });
  cleanups.push(drop, () => database.destroy());
  return { database, databaseUrl };
}

async function getDeviceRows(connection) {
  const tables = await connection.execute(
    "select name from pragma_table_list where schema = 'main' and type != 'shadow' and name not like 'sqlite%'",
    [],
  );
  const rowsByTable = {};
  for (const { name } of tables)
    rowsByTable[name] = await connection.execute(`select * from ${name}`, []);
  return rowsByTable;
}

async function getServerRows(database) {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`.execute(
      database,
    );
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = (
      await sql`select * from ${sql.table(tablename)} as entry order by entry::text`.execute(
        database,
      )
    ).rows;
  }
  return rowsByTable;
}

async function getDeviceSchema(connection) {
  const client = await createOfflineClient(connection);
  cleanups.push(client.close);
  return connection.execute('select name, sql from sqlite_schema order by name', []);
}

async function getServerSchema(database) {
  await migrateDatabase(database);
  const { rows } = await sql`
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, collation_name) as definition
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public' order by 1`.execute(
    database,
  );
  return rows;
}

async function getContents({ database }) {
  const lists = (await getLists(database)).sort((first, second) =>
    first.title.localeCompare(second.title),
  );
  return Promise.all(lists.map(({ rootId }) => getListContent(database, rootId, [rootId])));
}

describe.each(getFormatNames())('%s', (formatName) => {
  test('keeps every SQLite row', async () => {
    const connection = openSqliteConnection(createDeviceFile(formatName));
    const expectedRows = await getDeviceRows(connection);

    const client = await createOfflineClient(connection);
    cleanups.push(client.close);

    expect(expectedRows.pending_op).not.toEqual([]);
    expect(await getDeviceRows(connection)).toMatchObject(expectedRows);
  });

  test('keeps every PostgreSQL row', async () => {
    const { database } = await createServerDatabase(formatName);
    const expectedRows = await getServerRows(database);

    await migrateDatabase(database);

    expect(expectedRows.item).not.toEqual([]);
    expect(await getServerRows(database)).toMatchObject(expectedRows);
  });

  test('migrates to the schema of a new SQLite database', async () => {
    const schema = await getDeviceSchema(openSqliteConnection(createDeviceFile(formatName)));

    expect(schema).toEqual(await getDeviceSchema(openSqliteConnection()));
  });

  test('migrates to the schema of a new PostgreSQL database', async () => {
    const schema = await getServerSchema((await createServerDatabase(formatName)).database);

    expect(schema).toEqual(await getServerSchema((await createServerDatabase()).database));
  });

  test('sends its queued operations with the effect that they had on the device', async () => {
    const databasePath = createDeviceFile(formatName);
    const offlineClient = await createOfflineClient(openSqliteConnection(databasePath));
    const expectedContents = await getContents(offlineClient).finally(offlineClient.close);
    const server = await startTestServer({
      databaseUrl: (await createServerDatabase(formatName)).databaseUrl,
    });
    const user = await server.database
      .selectFrom('userAccount')
      .selectAll()
      .where('email', '=', OWNER_EMAIL)
      .executeTakeFirstOrThrow();
    const session = { user, token: await createSession(server.database, user.id) };

    const device = await startTestDevice({
      serverUrl: server.url,
      session,
      connection: openSqliteConnection(databasePath),
    });
    cleanups.push(server.close, device.close);
    await device.waitUntilSynced();

    expect(await getContents(device)).toEqual(expectedContents);
  });
});

test('refuses a SQLite database from a newer version and leaves its file unchanged', async () => {
  const databasePath = createDeviceFile(getFormatNames()[0]);
  const connection = openSqliteConnection(databasePath);
  await connection.execute('pragma user_version = 1000', []);
  await connection.close();
  const expectedBytes = readFileSync(databasePath);

  await expect(createOfflineClient(openSqliteConnection(databasePath))).rejects.toThrow(
    DatabaseTooNewError,
  );

  expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
});
