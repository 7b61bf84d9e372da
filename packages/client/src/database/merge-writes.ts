import { unpackRows } from '@planner/core/model/row-batch';
import type { RowChange } from '@planner/core/model/row-change';
import { KEY_COLUMNS } from '@planner/core/model/tables';
import { convertChangesToWrites, type RowWrite } from './row-store';

/**
 * Yields writes with the effect of `writes` in fewer statements. Consecutive updates of single rows,
 * which are what most edits make, become one statement for each set of columns.
 */
export function* mergeWrites(writes: Iterable<RowWrite>): Generator<RowWrite> {
  const updatesByKey = new Map<string, RowChange>();

  function* flushUpdates(): Generator<RowWrite> {
    yield* convertChangesToWrites([...updatesByKey.values()]);
    updatesByKey.clear();
  }

  for (const write of writes) {
    const { table, eventType } = write;
    if (eventType !== 'UPDATE' || write.rows.length > 1) {
      yield* flushUpdates();
      yield write;
      continue;
    }
    const [row = {}] = unpackRows(write);
    const key = [table, ...KEY_COLUMNS[table].map((column) => row[column])].join();
    const newRow = { ...updatesByKey.get(key)?.new, ...row };
    updatesByKey.set(key, { table, eventType, new: newRow, old: {} } as RowChange);
  }
  yield* flushUpdates();
}
