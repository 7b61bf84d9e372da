import assert from 'node:assert/strict';
import { KEY_COLUMNS, SYNCED_COLUMNS, SYNCED_TABLE_NAMES } from '@planner/core/model/tables';
import type { Operation } from '@planner/core/operations/operation';
import type { ServerDatabase } from '@planner/server/database/schema';
import { COUNTER_TITLE } from './generate-operation';
import type { SimulatedDevice } from './simulated-device';

/** An operation that entered a device's queue. */
export interface OperationRecord {
  id: string;
  rootId: string;
  operation: Operation;
  device: SimulatedDevice;
}

/** Asserts that the device holds exactly the server's rows of its lists. */
export async function assertEqualsServer(
  { client }: SimulatedDevice,
  serverDatabase: ServerDatabase,
): Promise<void> {
  const rootIds = (await client.database.selectFrom('list').select('rootId').execute()).map(
    (list) => list.rootId,
  );
  for (const table of SYNCED_TABLE_NAMES) {
    const selectRows = (database) =>
      KEY_COLUMNS[table].reduce(
        (query, column) => query.orderBy(column),
        database.selectFrom(table).select(SYNCED_COLUMNS[table]),
      );
    const serverRows = await selectRows(serverDatabase)
      .where('rootId', 'in', ['', ...rootIds])
      .execute();
    const expectedRows = serverRows.filter(
      (row) => table !== 'link' || rootIds.includes(row.toRootId),
    );
    // The round trip gives both sides the prototypes of this realm.
    const [actual, expected] = JSON.parse(
      JSON.stringify([await selectRows(client.database).execute(), expectedRows]),
    );
    assert.deepEqual(actual, expected);
  }
}

/**
 * Asserts that no operation vanished without a result or a notice, and that each counter equals its
 * accepted increments. Returns the number of accepted operations.
 */
export async function assertExactlyOnce(
  records: OperationRecord[],
  serverDatabase: ServerDatabase,
  rootIds: string[],
): Promise<number> {
  const results = await serverDatabase
    .selectFrom('operationResult')
    .selectAll()
    .where('rootId', 'in', rootIds)
    .execute();
  const resultsById = new Map(results.map((result) => [result.operationId, result]));
  const counters = await serverDatabase
    .selectFrom('item')
    .selectAll()
    .where('rootId', 'in', rootIds)
    .where('title', '=', COUNTER_TITLE)
    .execute();

  // A purged list has neither a counter nor results.
  for (const { rootId, checkedQuantity } of counters) {
    const listRecords = records.filter((record) => record.rootId === rootId);
    for (const { id, operation, device } of listRecords) {
      assert.ok(
        resultsById.has(id) || device.abandonedRootIds.has(rootId),
        `${operation.name} "${id}" was lost`,
      );
    }
    const increments = listRecords.filter(
      ({ id, operation }) =>
        operation.name === 'changeCheckedQuantity' && resultsById.get(id)?.rejectionCode === null,
    );
    assert.equal(checkedQuantity, increments.length, `the counter of rootId "${rootId}"`);
  }
  return results.filter((result) => result.rejectionCode === null).length;
}
