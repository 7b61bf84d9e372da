import type { KEY_COLUMNS, SyncedTableName, SyncedTables } from './tables';

type KeyColumn<Table extends SyncedTableName> = (typeof KEY_COLUMNS)[Table][number] &
  keyof SyncedTables[Table];

/** A row's key columns and any number of its other columns. */
export type PartialRow<Table extends SyncedTableName> = Pick<
  SyncedTables[Table],
  KeyColumn<Table>
> &
  Partial<SyncedTables[Table]>;

/**
 * An UPDATE holds the key and the changed columns, with the same columns in `new` and `old`.
 * A link's UPDATE also holds `toRootId`, which decides who may receive it.
 * Operations soft-delete, so DELETE occurs only as the inverse of an INSERT.
 */
export type TableChange<Table extends SyncedTableName> =
  | { table: Table; eventType: 'INSERT'; new: SyncedTables[Table]; old: null }
  | { table: Table; eventType: 'UPDATE'; new: PartialRow<Table>; old: PartialRow<Table> }
  | { table: Table; eventType: 'DELETE'; new: null; old: PartialRow<Table> };

export type RowChange = { [Table in SyncedTableName]: TableChange<Table> }[SyncedTableName];

/** Returns the changes that undo `changes`. */
export function invertChanges(changes: readonly RowChange[]): RowChange[] {
  const inverseEventTypes = { INSERT: 'DELETE', UPDATE: 'UPDATE', DELETE: 'INSERT' } as const;
  return changes
    .map(
      ({ table, eventType, new: newRow, old: oldRow }) =>
        ({ table, eventType: inverseEventTypes[eventType], new: oldRow, old: newRow }) as RowChange,
    )
    .reverse();
}

/** Changes that one SQL statement can store. */
export interface ChangeGroup {
  table: SyncedTableName;
  eventType: RowChange['eventType'];
  columns: string[];
  rows: Record<string, unknown>[];
}

/** Groups the changes of one operation, which changes each row at most once. */
export function groupChanges(changes: readonly RowChange[]): ChangeGroup[] {
  const groups = new Map<string, ChangeGroup>();
  for (const change of changes) {
    const row = (change.new ?? change.old) as Record<string, unknown>;
    // Only an UPDATE has a choice of columns.
    const columnNames = change.eventType === 'UPDATE' ? Object.keys(row).join() : '';
    const signature = `${change.table} ${change.eventType} ${columnNames}`;
    const group = groups.get(signature);
    if (group) group.rows.push(row);
    else
      groups.set(signature, {
        table: change.table,
        eventType: change.eventType,
        columns: Object.keys(row),
        rows: [row],
      });
  }
  return [...groups.values()];
}

/** Returns how `changes` alter the number of items that are neither deleted nor a root. */
export function getItemCountDelta(changes: readonly RowChange[], rootId: string): number {
  let delta = 0;
  for (const change of changes) {
    if (change.table !== 'item' || (change.new ?? change.old).id === rootId) continue;
    if (change.new?.deleted === false) delta += 1;
    if (change.old?.deleted === false) delta -= 1;
  }
  return delta;
}
