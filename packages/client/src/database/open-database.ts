import { JSON_COLUMNS } from '@planner/core/model/tables';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';
import { migrateDatabase } from './migrations';
import type { LocalDatabase, LocalTables } from './schema';
import type { SqlConnection, SqlParameter } from './sql-connection';

/** Ids are random, so a bulk write touches most pages of an index. The cache fills only on use. */
const MAX_CACHE_KIB = 16_384;
const BOOLEAN_COLUMN_PATTERN = /^(checked$|deleted$|is[A-Z]|has[A-Z])/;

/** Migrates the database. If that fails, it closes `connection` and rejects. */
export async function openLocalDatabase(connection: SqlConnection): Promise<LocalDatabase> {
  const database = new Kysely<LocalTables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
    plugins: [new RowDecodingPlugin()],
  });
  try {
    await connection.execute(`pragma cache_size = -${MAX_CACHE_KIB}`, []);
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return database;
}

/** Kysely gives the one connection to one query or transaction at a time. */
function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await connection.execute(sql, parameters.map(encodeParameter))) as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await databaseConnection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    // SQLite rolls back by itself on a full disk. The error of a second rollback would hide that cause.
    rollbackTransaction: () => executeStatement('rollback').catch(() => undefined),
    destroy: () => connection.close(),
  };
}

function encodeParameter(parameter: unknown): SqlParameter {
  return typeof parameter === 'boolean' ? Number(parameter) : (parameter as SqlParameter);
}

/** Makes SQLite rows equal to PostgreSQL rows: camelCase keys, booleans and parsed JSON. */
class RowDecodingPlugin extends CamelCasePlugin {
  override transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const sqlRows = result.rows;
    const rows = sqlRows.map((): UnknownRow => ({}));
    // Without a JIT, an indexed loop per column is several times faster than an iterator per row.
    for (const sqlName of Object.keys(sqlRows[0] ?? {})) {
      const name = this.camelCase(sqlName);
      const decodeValue = getDecoder(name);
      for (let index = 0; index < rows.length; index += 1) {
        const value = (sqlRows[index] as UnknownRow)[sqlName];
        (rows[index] as UnknownRow)[name] =
          decodeValue && value !== null ? decodeValue(value as string) : value;
      }
    }
    return Promise.resolve({ rows });
  }
}

function getDecoder(columnName: string): ((value: string) => unknown) | undefined {
  if (JSON_COLUMNS.has(columnName) || columnName === 'values') return JSON.parse;
  return BOOLEAN_COLUMN_PATTERN.test(columnName) ? Boolean : undefined;
}
