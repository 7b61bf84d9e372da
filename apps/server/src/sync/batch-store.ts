import { groupCalls } from '../database/group-calls';
import type { ServerDatabase } from '../database/schema';
import type { AddressedConflict } from './commit';
import { readBatchContexts, type BatchContext } from './read-batch-contexts';
import { recordBatches, type BatchRecord } from './record-batches';
import type { Batch } from './run-batch';

/** The read before a batch runs and the write after it. */
export interface BatchStore {
  readContext(batch: Batch): Promise<BatchContext>;
  /** Rejects with `StaleListError`, with nothing stored, unless the list is as it was read. */
  recordBatch(record: BatchRecord): Promise<AddressedConflict[]>;
}

/**
 * Group commit: the calls of one event loop iteration share one statement, and so one round trip and
 * one WAL flush. If that statement fails, all of them reject.
 */
export function createBatchStore(database: ServerDatabase): BatchStore {
  return {
    readContext: groupCalls((batches) => readBatchContexts(database, batches)),
    recordBatch: groupCalls((records) => recordBatches(database, records)),
  };
}
