import pg from 'pg';
import { SetupError } from './setup-error';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/nested_list_planner';

const CONNECTION_TIMEOUT_MS = 5_000;
// https://www.postgresql.org/docs/current/errcodes-appendix.html
const UNKNOWN_DATABASE_CODE = '3D000';
const AUTHORIZATION_ERROR_CLASS = '28';

/** Creates the database that `databaseUrl` names unless it exists. Rejects with `SetupError`. */
export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const url = URL.parse(databaseUrl);
  if (!url || !/^postgres(ql)?:$/.test(url.protocol) || url.pathname.length <= 1) {
    throw new SetupError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  try {
    await executeStatement(url, 'select 1').catch((error: unknown) => {
      if (getErrorCode(error) !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(url);
    });
  } catch (cause) {
    throw new SetupError(describeFailure(url, cause), { cause });
  }
}

function createDatabase(url: URL): Promise<void> {
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = 'postgres';
  const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  return executeStatement(
    maintenanceUrl,
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

async function executeStatement(url: URL, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getErrorCode(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

function describeFailure(url: URL, error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  const code = getErrorCode(error);
  // pg itself reports a missing password, as a SASL error without a code.
  if (code?.startsWith(AUTHORIZATION_ERROR_CLASS) || message.startsWith('SASL')) {
    return `PostgreSQL at ${url.host} refused the user "${url.username}" or its password. Set DATABASE_URL=postgres://USER:PASSWORD@${url.host}${url.pathname}`;
  }
  if (code) {
    return `PostgreSQL at ${url.host} answered "${message}". Create ${url.pathname.slice(1)} yourself, or set DATABASE_URL to another database.`;
  }
  return `PostgreSQL is not reachable at ${url.host}. Start it, or set DATABASE_URL to its address.`;
}
