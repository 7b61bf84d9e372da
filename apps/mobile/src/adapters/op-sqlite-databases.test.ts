import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { AccountDatabases } from '../services/types';
import { createOpSqliteDatabases } from './op-sqlite-databases';

let directory: string;
let databases: AccountDatabases;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'op-sqlite-'));
  databases = createOpSqliteDatabases(directory);
});

afterEach(() => rmSync(directory, { recursive: true }));

async function writeNote(userId: string, text: string): Promise<void> {
  const connection = await databases.openDatabase(userId);
  await connection.execute('CREATE VIRTUAL TABLE note USING fts5(text)', []);
  await connection.execute('INSERT INTO note VALUES (?)', [text]);
  await connection.close();
}

async function selectRows(userId: string, sql: string): Promise<unknown[]> {
  const connection = await databases.openDatabase(userId);
  const rows = await connection.execute(sql, []);
  await connection.close();
  return rows;
}

test('keeps rows after the database is reopened', async () => {
  await writeNote('user-1', 'Milk 🥛');

  expect(await selectRows('user-1', 'SELECT text FROM note')).toEqual([{ text: 'Milk 🥛' }]);
});

test('opens the database in WAL mode with synchronous FULL', async () => {
  const rows = await selectRows('user-1', 'SELECT * FROM pragma_journal_mode, pragma_synchronous');

  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

test('keeps temporary tables and statement journals in memory', async () => {
  expect(await selectRows('user-1', 'SELECT * FROM pragma_temp_store')).toEqual([
    { temp_store: 2 },
  ]);
});

test('sets a timeout for a locked file', async () => {
  expect(await selectRows('user-1', 'SELECT * FROM pragma_busy_timeout')).toEqual([
    { timeout: 10_000 },
  ]);
});

test('hasDatabase is true only for the userId that has written data', async () => {
  await writeNote('user-1', 'Milk');

  expect(await databases.hasDatabase('user-1')).toBe(true);
  expect(await databases.hasDatabase('user-2')).toBe(false);
});

test('hasDatabase rejects for a corrupt file instead of reporting it as missing', async () => {
  writeFileSync(join(directory, 'account-user-1.sqlite'), 'not a database'.repeat(100));

  await expect(databases.hasDatabase('user-1')).rejects.toThrow('not a database');
});

test('deleteDatabase removes the files of userId only', async () => {
  await writeNote('user-1', 'Milk');
  await writeNote('user-2', 'Eggs');

  await databases.deleteDatabase('user-1');

  expect(readdirSync(directory)).toEqual(['account-user-2.sqlite']);
});

test('deleteDatabase removes a corrupt file', async () => {
  writeFileSync(join(directory, 'account-user-1.sqlite'), 'not a database'.repeat(100));

  await databases.deleteDatabase('user-1');

  expect(readdirSync(directory)).toEqual([]);
});
