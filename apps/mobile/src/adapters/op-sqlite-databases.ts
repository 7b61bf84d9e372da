import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '@planner/client/database/sql-connection';
import type { AccountDatabases } from '../services/types';

// Android recreates the activity after a change of font size. The new React root then opens the file
// while the old one is still closing it, and op-sqlite sets no timeout for a locked file.
const BUSY_TIMEOUT_PRAGMA = 'PRAGMA busy_timeout = 10000';

const CONNECTION_PRAGMAS = [
  BUSY_TIMEOUT_PRAGMA,
  'PRAGMA journal_mode = WAL',
  // With NORMAL, a power loss can roll back commits that the user has already seen.
  'PRAGMA synchronous = FULL',
  // On iOS, a plain fsync leaves the data in the drive's cache.
  'PRAGMA checkpoint_fullfsync = ON',
  // op-sqlite sets no temporary directory, and none of SQLite's defaults is writable on Android.
  'PRAGMA temp_store = MEMORY',
];

/** `directory` defaults to op-sqlite's private directory for the platform. */
export function createOpSqliteDatabases(directory?: string): AccountDatabases {
  // op-sqlite reads `location` whenever the key exists, so it must be absent, not undefined.
  const openFile = (userId: string) =>
    open({ name: `account-${userId}.sqlite`, ...(directory && { location: directory }) });

  async function openDatabase(userId: string): Promise<SqlConnection> {
    const database = openFile(userId);
    try {
      for (const pragma of CONNECTION_PRAGMAS) await database.execute(pragma);
    } catch (error) {
      database.close();
      throw error;
    }
    return {
      execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
      close: async () => database.close(),
    };
  }

  async function deleteDatabase(userId: string): Promise<void> {
    openFile(userId).delete();
  }

  // op-sqlite reports a missing file and an unreadable one with the same error code. Looking for
  // tables tells them apart: only an unreadable file rejects.
  async function hasDatabase(userId: string): Promise<boolean> {
    const database = openFile(userId);
    try {
      await database.execute(BUSY_TIMEOUT_PRAGMA);
      const { rows } = await database.execute('SELECT 1 FROM sqlite_master LIMIT 1');
      return rows.length > 0;
    } finally {
      database.close();
    }
  }

  return { openDatabase, hasDatabase, deleteDatabase };
}
