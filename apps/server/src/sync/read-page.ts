import { packRows, type ItemValues, type RowBatch } from '@planner/core/model/row-batch';
import {
  KEY_COLUMNS,
  SYNCED_COLUMNS,
  SYNCED_TABLE_NAMES,
  type SyncedTableName,
} from '@planner/core/model/tables';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/schema';
import type { PullPosition, PullState } from './page-token';

export const MAX_PAGE_ROW_COUNT = 5_000;
/** A page ends with the row that reaches this size, measured before `packRows`. */
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;
/** Bounds the memory of one query, since an item with its values can exceed 100 kB. */
const QUERY_ROW_LIMIT = 250;

const ITEM_VALUES_COLUMN = sql`(
  select coalesce(json_object_agg(def_id, value), '{}') from attribute_value where item_id = item.id
) as item_values`;

type VersionedRow = Record<string, unknown> & { version: number; itemValues?: ItemValues };

export interface Page {
  batches: RowBatch[];
  /** Null once the pages hold every change up to `changeSequence`. */
  nextPosition: PullPosition | null;
}

export function startRound(sinceVersion: number, untilVersion: number): PullPosition {
  return { sinceVersion, untilVersion, table: SYNCED_TABLE_NAMES[0], lastRow: null };
}

/** Reads from `state.position`. `changeSequence` must come from the snapshot of `transaction`. */
export async function readPage(
  transaction: ServerDatabase,
  list: { rootId: string; changeSequence: number },
  state: Pick<PullState, 'position' | 'embedsValues'>,
): Promise<Page> {
  const rowsByTable = new Map<SyncedTableName, VersionedRow[]>();
  let rowCount = 0;
  let byteCount = 0;

  let position: PullPosition | null = state.position;
  while (position) {
    const { table } = position;
    const rows = await readRows(transaction, list.rootId, position, state.embedsValues);
    for (const row of rows) {
      // A row of a later round replaces one with the same key, so each table keeps its order.
      const tableRows = rowsByTable.get(table) ?? [];
      rowsByTable.set(table, tableRows);
      tableRows.push(row);
      rowCount += 1;
      byteCount += Buffer.byteLength(JSON.stringify(Object.values(row)));
      if (rowCount >= MAX_PAGE_ROW_COUNT || byteCount >= MAX_PAGE_BYTES) {
        return {
          batches: packTables(rowsByTable),
          nextPosition: getPositionAfterRow(position, row),
        };
      }
    }
    const lastRow = rows[QUERY_ROW_LIMIT - 1];
    position = lastRow
      ? getPositionAfterRow(position, lastRow)
      : getPositionAfterTable(position, list.changeSequence);
  }
  return { batches: packTables(rowsByTable), nextPosition: null };
}

function packTables(rowsByTable: Map<SyncedTableName, VersionedRow[]>): RowBatch[] {
  return Array.from(rowsByTable, ([table, rows]) => ({
    ...packRows(table, SYNCED_COLUMNS[table], rows),
    ...(rows[0]?.itemValues && { itemValues: rows.map((row) => row.itemValues ?? {}) }),
  }));
}

function getPositionAfterRow(position: PullPosition, row: VersionedRow): PullPosition {
  const key = KEY_COLUMNS[position.table].map((column) => String(row[column]));
  return { ...position, lastRow: { version: row.version, key } };
}

/** A row that changes between two pages leaves its round, and the next round holds it. */
function getPositionAfterTable(
  position: PullPosition,
  changeSequence: number,
): PullPosition | null {
  const nextTable = SYNCED_TABLE_NAMES[SYNCED_TABLE_NAMES.indexOf(position.table) + 1];
  if (nextTable) return { ...position, table: nextTable, lastRow: null };
  if (position.untilVersion === changeSequence) return null;
  return startRound(position.untilVersion, changeSequence);
}

async function readRows(
  transaction: ServerDatabase,
  rootId: string,
  { sinceVersion, untilVersion, table, lastRow }: PullPosition,
  embedsValues: boolean,
): Promise<VersionedRow[]> {
  if (sinceVersion === untilVersion) return [];
  // Later rounds still need the table, because a value can change while its item does not.
  if (embedsValues && table === 'attributeValue' && sinceVersion === 0) return [];
  const columns = SYNCED_COLUMNS[table].map((column) => sql.ref(column));
  if (embedsValues && table === 'item') columns.push(ITEM_VALUES_COLUMN);
  const order = sql.join(['version', ...KEY_COLUMNS[table]].map((column) => sql.ref(column)));
  const isAfterPosition = lastRow
    ? sql`(${order}) > (${sql.join([lastRow.version, ...lastRow.key])})`
    : sql`version > ${sinceVersion}`;

  const { rows } = await sql<VersionedRow>`
    select version, ${sql.join(columns)} from ${sql.table(table)}
    where root_id = ${rootId} and ${isAfterPosition} and version <= ${untilVersion}
      ${table === 'link' ? sql`and to_root_id = root_id` : sql``}
    order by ${order}
    limit ${sql.lit(QUERY_ROW_LIMIT)}
  `.execute(transaction);
  return rows;
}
