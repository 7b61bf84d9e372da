import { splitIntoChunks } from '@planner/core/collections';
import { groupChanges, type ChangeGroup, type RowChange } from '@planner/core/model/row-change';
import { convertToSnakeCase, KEY_COLUMNS } from '@planner/core/model/tables';
import { CompiledQuery } from 'kysely';
import type { ServerDatabase } from '../database/schema';

/** Bounds the time for which serializing a large subtree delays other requests. */
const MAX_ROWS_PER_STATEMENT = 2_000;

/** Stores the changes of one operation and stamps the rows with `version`. */
export async function storeChanges(
  transaction: ServerDatabase,
  changes: readonly RowChange[],
  version: number,
): Promise<void> {
  for (const chunk of splitIntoChunks(changes, MAX_ROWS_PER_STATEMENT)) {
    for (const group of groupChanges(chunk)) {
      const parameters = [serializeRows(group), version];
      await transaction.executeQuery(CompiledQuery.raw(buildStatement(group), parameters));
    }
  }
}

/** The rows travel as one JSON parameter, so the statement is the same for any number of rows. */
function serializeRows({ columns, rows }: ChangeGroup): string {
  const columnNames = columns.map((column) => [column, convertToSnakeCase(column)] as const);
  return JSON.stringify(
    rows.map((row) => {
      const record: Record<string, unknown> = {};
      for (const [key, name] of columnNames) record[name] = row[key];
      return record;
    }),
  );
}

/** Table and column names come from core's operations, never from a request. */
function buildStatement(group: ChangeGroup): string {
  const table = convertToSnakeCase(group.table);
  const columns = group.columns.map(convertToSnakeCase);
  const source = `json_populate_recordset(null::${table}, $1) as source`;

  switch (group.eventType) {
    case 'INSERT':
      return `insert into ${table} (${columns.join()}, version)
              select ${columns.join()}, $2 from ${source}`;
    case 'UPDATE': {
      const keyColumns = KEY_COLUMNS[group.table].map(convertToSnakeCase);
      const assignments = columns
        .filter((column) => !keyColumns.includes(column))
        .map((column) => `${column} = source.${column}`);
      const conditions = keyColumns.map((column) => `${table}.${column} = source.${column}`);
      return `update ${table} set ${[...assignments, 'version = $2'].join()}
              from ${source} where ${conditions.join(' and ')}`;
    }
    case 'DELETE':
      throw new Error(`An operation returned a DELETE on "${table}", which no pull could convey`);
  }
}
