import type { SyncedTableName } from './tables';

/**
 * Rows of one table. A column that has one value throughout, such as `rootId`, is stated once, which
 * saves most of the text that a device has to parse.
 */
export interface RowBatch {
  table: SyncedTableName;
  /** Maps a column to the value that it has in every row. */
  constants: Record<string, unknown>;
  /** The other columns. Each row is an array in this order. */
  columns: string[];
  rows: unknown[][];
}

export function packRows(
  table: SyncedTableName,
  allColumns: readonly string[],
  rows: readonly Record<string, unknown>[],
): RowBatch {
  const constants: RowBatch['constants'] = {};
  const columns: string[] = [];
  for (const column of allColumns) {
    const firstValue = rows[0]?.[column];
    if (rows.every((row) => row[column] === firstValue)) constants[column] = firstValue;
    else columns.push(column);
  }
  return {
    table,
    constants,
    columns,
    rows: rows.map((row) => columns.map((column) => row[column])),
  };
}

export function unpackRows({ constants, columns, rows }: RowBatch): Record<string, unknown>[] {
  return rows.map((values) => ({
    ...constants,
    ...Object.fromEntries(columns.map((column, index) => [column, values[index]])),
  }));
}

/** Returns the first row in which `column` has `value`, without unpacking the others. */
export function findRow(
  batch: RowBatch,
  column: string,
  value: unknown,
): Record<string, unknown> | undefined {
  const index = batch.columns.indexOf(column);
  const row = batch.rows.find(
    (values) => (index < 0 ? batch.constants[column] : values[index]) === value,
  );
  return row && unpackRows({ ...batch, rows: [row] })[0];
}
