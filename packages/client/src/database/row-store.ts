import { splitIntoChunks } from '@planner/core/collections';
import { groupChanges, type RowChange } from '@planner/core/model/row-change';
import {
  JSON_COLUMNS,
  KEY_COLUMNS,
  SYNCED_COLUMNS,
  type SyncedTableName,
} from '@planner/core/model/tables';
import type { RowBatch } from '@planner/core/protocol/sync';
import { CompiledQuery } from 'kysely';
import type { LocalDatabase } from './schema';

const ROWS_PER_STATEMENT = 2_000;

/** Rows to store with one statement. Each row is an array in the order of `columns`. */
export interface RowWrite {
  table: SyncedTableName;
  eventType: RowChange['eventType'];
  columns: readonly string[];
  rows: unknown[][];
}

export function convertChangesToWrites(changes: readonly RowChange[]): RowWrite[] {
  return groupChanges(changes).map(({ table, eventType, columns: changedColumns, rows }) => {
    const storedColumns: readonly string[] =
      eventType === 'DELETE' ? KEY_COLUMNS[table] : SYNCED_COLUMNS[table];
    const columns = storedColumns.filter((column) => changedColumns.includes(column));
    return {
      table,
      eventType,
      columns,
      rows: rows.map((row) => columns.map((column) => row[column])),
    };
  });
}

export function convertBatchToWrite({ table, rows }: RowBatch): RowWrite {
  return { table, eventType: 'INSERT', columns: SYNCED_COLUMNS[table], rows };
}

/** An INSERT replaces a row that has the same key. */
export async function storeWrites(
  database: LocalDatabase,
  writes: readonly RowWrite[],
): Promise<void> {
  for (const write of writes) {
    const statement = buildStatement(write);
    for (const rows of splitIntoChunks(write.rows, ROWS_PER_STATEMENT)) {
      await database.executeQuery(CompiledQuery.raw(statement, [JSON.stringify(rows)]));
    }
  }
}

export async function deleteListRows(database: LocalDatabase, rootId: string): Promise<void> {
  const itemIds = database.selectFrom('item').select('id').where('rootId', '=', rootId);
  await database.deleteFrom('attributeValue').where('itemId', 'in', itemIds).execute();
  for (const table of ['link', 'item', 'attributeDef'] as const) {
    await database.deleteFrom(table).where('rootId', '=', rootId).execute();
  }
}

/** The rows are one JSON parameter, which SQLite unpacks off the JavaScript thread. */
function buildStatement({ table, eventType, columns }: RowWrite): string {
  const keyColumns: readonly string[] = KEY_COLUMNS[table];
  const fields = columns.map((column, index) => ({
    name: convertToSnakeCase(column),
    isKey: keyColumns.includes(column),
    source: JSON_COLUMNS.has(column)
      ? `nullif(source.value -> ${index}, 'null')`
      : `source.value ->> ${index}`,
  }));
  const tableName = convertToSnakeCase(table);
  const dataFields = fields.filter((field) => !field.isKey);
  const keyFields = fields.filter((field) => field.isKey);
  const keyNames = keyFields.map((field) => field.name).join();
  const keySources = keyFields.map((field) => field.source).join();

  switch (eventType) {
    case 'INSERT':
      // `where true` keeps SQLite from parsing `on conflict` as a join condition.
      return `insert into ${tableName} (${fields.map((field) => field.name).join()})
        select ${fields.map((field) => field.source).join()} from json_each(?) as source where true
        on conflict do update set ${dataFields.map(({ name }) => `${name} = excluded.${name}`).join()}`;
    case 'UPDATE':
      return `update ${tableName} set ${dataFields.map(({ name, source }) => `${name} = ${source}`).join()}
        from json_each(?) as source
        where ${keyFields.map(({ name, source }) => `${tableName}.${name} = ${source}`).join(' and ')}`;
    case 'DELETE':
      return `delete from ${tableName} where (${keyNames}) in (select ${keySources} from json_each(?) as source)`;
  }
}

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
