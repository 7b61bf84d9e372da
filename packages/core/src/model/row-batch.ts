import type { SyncedTableName } from './tables';
import type { Value } from './types';

/** Maps a defId to the item's value, or to null if that was cleared. */
export type ItemValues = Record<string, Value | null>;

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
  /**
   * In a batch of items, the `attributeValue` rows of each item, in the order of `rows`. As a batch of
   * their own they would repeat the ids, which are random and make up most of a compressed page.
   */
  itemValues?: ItemValues[];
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

export function countItemRows(batches: readonly RowBatch[]): number {
  return batches.reduce(
    (count, { table, rows }) => count + (table === 'item' ? rows.length : 0),
    0,
  );
}

export function getColumnValues(batch: RowBatch, column: string): unknown[] {
  const index = batch.columns.indexOf(column);
  return batch.rows.map((values) => (index < 0 ? batch.constants[column] : values[index]));
}

/** Returns the first row in which `column` has `value`, without unpacking the others. */
export function findRow(
  batch: RowBatch,
  column: string,
  value: unknown,
): Record<string, unknown> | undefined {
  const row = batch.rows[getColumnValues(batch, column).indexOf(value)];
  return row && unpackRows({ ...batch, rows: [row] })[0];
}
