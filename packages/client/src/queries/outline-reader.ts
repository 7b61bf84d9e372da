import type { LocalDatabase } from '../database/schema';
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
}

export type OutlineReader = (database: LocalDatabase, request: OutlineRequest) => Promise<Outline>;

/**
 * Creates the reader of one open outline. It reuses the structure until the list's
 * `structureVersion` or the request changes, so checking an item rereads only the range's rows.
 * A row that has not changed keeps its object identity.
 */
export function createOutlineReader(): OutlineReader {
  let cache: { key: string; structure: OutlineStructure } | null = null;
  let rowsById = new Map<string, OutlineRow>();

  function reuseUnchangedRow(row: OutlineRow): OutlineRow {
    const previousRow = rowsById.get(row.id);
    return previousRow && JSON.stringify(previousRow) === JSON.stringify(row) ? previousRow : row;
  }

  return async (database, { range, ...options }) => {
    const list = await database
      .selectFrom('list')
      .select('structureVersion')
      .where('rootId', '=', options.rootId)
      .executeTakeFirst();
    const key = JSON.stringify([list?.structureVersion, options]);
    const structure =
      cache?.key === key ? cache.structure : await getOutlineStructure(database, options);
    cache = { key, structure };

    // After a bulk delete the range can lie beyond the last entry.
    const overshoot = Math.max(0, range.endIndex - structure.entries.length);
    const rangeIds = structure.entries
      .slice(Math.max(0, range.startIndex - overshoot), range.endIndex)
      .map((entry) => entry.id);
    const rows = await getOutlineRows(database, rangeIds);
    rowsById = new Map(rows.map((row) => [row.id, reuseUnchangedRow(row)]));
    return { ...structure, rowsById };
  };
}
