import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getUncheckedCountsByGroup } from './outline-groups';
import { getOutlineRows, type OutlineRow } from './outline-rows';
import {
  getOutlineStructure,
  type OutlineStructure,
  type StructureOptions,
} from './outline-structure';

export interface OutlineRequest extends StructureOptions {
  rootId: string;
  /** With `hidesChecked`, a change of this value removes the rows checked since the last read. */
  filterVersion: number;
  /** The entries whose rows are read. `endIndex` is exclusive. */
  range: { startIndex: number; endIndex: number };
}

export interface Outline extends OutlineStructure {
  rowsById: ReadonlyMap<string, OutlineRow>;
  uncheckedCountsByGroup: ReadonlyMap<string, number>;
}

export type OutlineReader = (database: LocalDatabase, request: OutlineRequest) => Promise<Outline>;

const NO_COUNTS: ReadonlyMap<string, number> = new Map();

/** Keeps the latest read, also while it is in flight, until `key` changes or the read fails. */
function createReadCache<Result>(): (key: string, read: () => Promise<Result>) => Promise<Result> {
  let entry: { key: string; result: Promise<Result> } | null = null;
  return (key, read) => {
    if (entry?.key !== key) {
      entry = { key, result: read() };
      entry.result.catch(() => (entry = null));
    }
    return entry.result;
  };
}

/**
 * Creates the reader of one open outline. It reuses the structure until the list's
 * `structureVersion` or the request changes, so checking an item rereads only the range's rows and
 * the groups' counts. A row that has not changed keeps its object identity.
 */
export function createOutlineReader(): OutlineReader {
  const getCachedStructure = createReadCache<OutlineStructure>();
  const getCachedCounts = createReadCache<Map<string, number>>();
  let rowsById = new Map<string, OutlineRow>();

  function reuseUnchangedRow(row: OutlineRow): OutlineRow {
    const previousRow = rowsById.get(row.id);
    return previousRow && JSON.stringify(previousRow) === JSON.stringify(row) ? previousRow : row;
  }

  return async (database, { range, ...options }) => {
    // `total_changes()` grows with every write, so scrolling alone never counts the groups again.
    const {
      rows: [versions],
    } = await sql<{ structureVersion: number; changeCount: number }>`
      select structure_version, total_changes() as change_count from list where root_id = ${options.rootId}
    `.execute(database);
    const key = JSON.stringify([versions?.structureVersion, options]);
    const structure = await getCachedStructure(key, () => getOutlineStructure(database, options));
    const { membership } = structure;
    const uncheckedCountsByGroup = membership
      ? await getCachedCounts(`${versions?.changeCount} ${key}`, () =>
          getUncheckedCountsByGroup(database, membership),
        )
      : NO_COUNTS;

    // After a bulk delete the range can lie beyond the last entry.
    const overshoot = Math.max(0, range.endIndex - structure.entries.length);
    const rangeIds = structure.entries
      .slice(Math.max(0, range.startIndex - overshoot), range.endIndex)
      .map((entry) => entry.id);
    const rows = await getOutlineRows(database, rangeIds);
    rowsById = new Map(rows.map((row) => [row.id, reuseUnchangedRow(row)]));
    return { ...structure, rowsById, uncheckedCountsByGroup };
  };
}
