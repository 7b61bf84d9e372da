import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { waitUntil } from './wait-until';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  databaseUrl: string;
  /** Ends every connection to the database, as a PostgreSQL restart would. */
  terminateConnections(): Promise<void>;
  /** With false, ends every connection and refuses new ones. */
  setAvailable(isAvailable: boolean): Promise<void>;
  /** Waits until `backendCount` connections wait for a lock, and returns their process ids. */
  waitForBlockedBackends(backendCount: number): Promise<number[]>;
  drop(): Promise<void>;
}

/**
 * Creates an empty database on the PostgreSQL server at `DATABASE_URL`. Its default collation is
 * ICU en-US, so that a column which lacks `COLLATE "C"` sorts wrongly in tests.
 */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `planner_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(
    `create database ${name} template template0 encoding 'UTF8' locale_provider icu icu_locale 'en-US'`,
  );
  const backends = `pg_stat_activity where datname = '${name}'`;

  async function terminateConnections(): Promise<void> {
    await executeAdminStatement(`select pg_terminate_backend(pid, 5000) from ${backends}`);
  }

  return {
    databaseUrl: getDatabaseUrl(name),
    terminateConnections,
    async setAvailable(isAvailable) {
      await executeAdminStatement(`alter database ${name} allow_connections ${isAvailable}`);
      if (!isAvailable) await terminateConnections();
    },
    waitForBlockedBackends: (backendCount) =>
      waitUntil(`${backendCount} connections to wait for a lock`, async () => {
        const { rows } = await executeAdminStatement(
          `select pid from ${backends} and wait_event_type = 'Lock'`,
        );
        return rows.length === backendCount ? rows.map((row) => row.pid as number) : null;
      }),
    async drop() {
      await executeAdminStatement(`drop database if exists ${name} with (force)`);
    },
  };
}

/** Runs `task` while no other process runs one under `lockName`. A crash releases the lock. */
export async function runExclusively<Result>(
  lockName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    return await task();
  } finally {
    await client.end();
  }
}

function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function executeAdminStatement(statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}
