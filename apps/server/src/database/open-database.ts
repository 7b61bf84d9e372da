import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { ServerDatabase } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees the list locks of an instance that stops responding without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export interface DatabaseOptions {
  databaseUrl: string;
  poolSize?: number;
  onConnectionError?(error: Error): void;
}

export function openDatabase(options: DatabaseOptions): ServerDatabase {
  const pool = new pg.Pool({
    connectionString: options.databaseUrl,
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // Recursive queries have high cost estimates, and compiling one takes longer than running it.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // An `error` event without a listener ends the process. The pool listens to idle clients only,
  // and emits their errors again.
  pool.on('connect', (client) => client.on('error', (error) => options.onConnectionError?.(error)));
  pool.on('error', () => {});

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) => parseDate(text).toISOString());
  return parsers;
}
