import { getColumnValues, packRows, type RowBatch } from '@planner/core/model/row-batch';
import { groupChanges, type RowChange } from '@planner/core/model/row-change';
import {
  convertToSnakeCase,
  JSON_COLUMNS,
  KEY_COLUMNS,
  SYNCED_COLUMNS,
} from '@planner/core/model/tables';
import { CompiledQuery } from 'kysely';
import type { LocalDatabase } from './schema';

/** Rows to store with one statement. */
export interface RowWrite extends RowBatch {
  eventType: RowChange['eventType'];
}

export function convertChangesToWrites(changes: readonly RowChange[]): RowWrite[] {
  return groupChanges(changes).map(({ table, eventType, columns, rows }) => ({
    ...packRows(table, eventType === 'DELETE' ? KEY_COLUMNS[table] : columns, rows),
    eventType,
  }));
}

/** Stores rows of the list `rootId`. An INSERT replaces a row that has the same key. */
export async function storeWrites(
  database: LocalDatabase,
  rootId: string,
  writes: readonly RowWrite[],
): Promise<void> {
  for (const write of writes) {
    await database.executeQuery(compileWrite(write));
    if (write.itemValues) await database.executeQuery(compileValueInsert(rootId, write));
  }

  // Values decide the grouping. A trigger, as on `item`, would double the time to store them.
  if (writes.some((write) => write.table === 'attributeValue' || write.itemValues)) {
    await database.executeQuery(
      CompiledQuery.raw(
        'update list set structure_version = structure_version + 1 where root_id = ?',
        [rootId],
      ),
    );
  }
}

export function storeBatches(
  database: LocalDatabase,
  rootId: string,
  batches: readonly RowBatch[],
): Promise<void> {
  return storeWrites(
    database,
    rootId,
    batches.map((batch) => ({ ...batch, eventType: 'INSERT' })),
  );
}

export async function deleteListRows(database: LocalDatabase, rootId: string): Promise<void> {
  const itemIds = database.selectFrom('item').select('id').where('rootId', '=', rootId);
  await database.deleteFrom('attributeValue').where('itemId', 'in', itemIds).execute();
  for (const table of ['link', 'item', 'attributeDef'] as const) {
    await database.deleteFrom(table).where('rootId', '=', rootId).execute();
  }
}

function compileWrite(write: RowWrite): CompiledQuery {
  const { table, eventType, constants } = write;
  // Only known names reach the SQL, so a column that a newer server sends is ignored.
  const columns = SYNCED_COLUMNS[table].filter(
    (column) => column in constants || write.columns.includes(column),
  );
  const source = compileSource(write, columns);
  const tableName = convertToSnakeCase(table);
  const names = columns.map(convertToSnakeCase);
  const keyNames = KEY_COLUMNS[table].map(convertToSnakeCase);
  const dataNames = names.filter((name) => !keyNames.includes(name));

  function buildStatement(): string {
    switch (eventType) {
      case 'INSERT':
        // `where true` keeps SQLite from parsing `on conflict` as a join condition.
        return `insert into ${tableName} (${names.join()}) select * from source where true
          on conflict do update set ${dataNames.map((name) => `${name} = excluded.${name}`).join()}`;
      case 'UPDATE':
        return `update ${tableName} set ${dataNames.map((name) => `${name} = source.${name}`).join()}
          from source where ${keyNames.map((name) => `${tableName}.${name} = source.${name}`).join(' and ')}`;
      case 'DELETE':
        return `delete from ${tableName} where (${names.join()}) in (select * from source)`;
    }
  }

  return CompiledQuery.raw(
    `with source (${names.join()}) as (${source.sql}) ${buildStatement()}`,
    source.parameters,
  );
}

/** Inserts `batch.itemValues` in key order, which visits each page of the table once. */
function compileValueInsert(rootId: string, batch: RowBatch): CompiledQuery {
  const entries = getColumnValues(batch, 'id').map((id, index) => [id, batch.itemValues?.[index]]);
  return CompiledQuery.raw(
    `with entry as materialized (
      select value ->> '$[0]' as item_id, jsonb_extract(value, '$[1]') as item_values
      from jsonb_each(?) order by item_id
    )
    insert into attribute_value (item_id, def_id, root_id, value)
    select item_id, def.key, ?, nullif(item_values -> def.key, 'null')
    from entry, jsonb_each(item_values) as def where true
    on conflict do update set value = excluded.value`,
    [JSON.stringify(entries), rootId],
  );
}

/** Selects `columns` of the batch. Its rows are one JSON parameter, which SQLite unpacks natively. */
function compileSource(
  batch: RowBatch,
  columns: readonly string[],
): { sql: string; parameters: unknown[] } {
  const parameters: unknown[] = [];
  const expressions = columns.map((column) => {
    const isJson = JSON_COLUMNS.has(column);
    const index = batch.columns.indexOf(column);
    // SQLite would convert a bare index to this path for each row.
    const path = `'$[${index}]'`;
    if (index >= 0) return isJson ? `nullif(value -> ${path}, 'null')` : `value ->> ${path}`;

    const constant = batch.constants[column];
    parameters.push(isJson && constant !== null ? JSON.stringify(constant) : constant);
    return '?';
  });
  return {
    sql: `select ${expressions.join()} from jsonb_each(?)`,
    parameters: [...parameters, JSON.stringify(batch.rows)],
  };
}
