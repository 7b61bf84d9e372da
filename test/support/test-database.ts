import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  databaseUrl: string;
  /** Ends every connection to the database, as a PostgreSQL restart would. */
  terminateConnections(): Promise<void>;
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
  return {
    databaseUrl: getDatabaseUrl(name),
    terminateConnections: () =>
      executeAdminStatement(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      ),
    drop: () => executeAdminStatement(`drop database if exists ${name} with (force)`),
  };
}

function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function executeAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
