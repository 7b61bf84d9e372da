import DataLoader from 'dataloader';
import type { ServerDatabase } from '../database/schema';
import type { AddressedConflict } from './commit';
import { readBatchContexts, type BatchContext } from './read-batch-contexts';
import { recordBatches, type BatchRecord } from './record-batches';
import type { Batch } from './run-batch';

const LOADER_OPTIONS = {
  cache: false,
  // Several statements are then in flight under load, so the server and PostgreSQL work in parallel.
  maxBatchSize: 32,
  batchScheduleFn: setImmediate,
};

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
  const contextLoader = new DataLoader<Batch, BatchContext>(
    (batches) => readBatchContexts(database, batches),
    LOADER_OPTIONS,
  );
  const recordLoader = new DataLoader<BatchRecord, AddressedConflict[]>(
    (records) => recordBatches(database, records),
    LOADER_OPTIONS,
  );
  return {
    readContext: (batch) => contextLoader.load(batch),
    recordBatch: (record) => recordLoader.load(record),
  };
}
