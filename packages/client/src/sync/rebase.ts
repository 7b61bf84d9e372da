import { splitIntoChunks } from '@planner/core/collections';
import type { QueuedOperation } from '@planner/core/protocol/sync';
import { applyOperation, undoOperations } from './local-execution';
import { getListState, type LocalTransaction } from './local-transaction';

const OPERATIONS_PER_QUERY = 50;

/**
 * Reverts the list's pending operations, lets `updateConfirmedRows` change the rows and the queue,
 * and runs the operations that are still queued again. An operation that fails now stays queued
 * without an effect, because only the server's result counts.
 */
export async function rebaseList(
  transaction: LocalTransaction,
  rootId: string,
  updateConfirmedRows: () => Promise<void>,
): Promise<void> {
  const hasPendingOperations = await revertPendingOperations(transaction, rootId);
  await updateConfirmedRows();
  if (hasPendingOperations) await replayPendingOperations(transaction, rootId);
}

/** Returns the queue in chunks of indexes, so that a large import is never in memory at once. */
async function getQueueChunks({ database }: LocalTransaction, rootId: string): Promise<number[][]> {
  const rows = await database
    .selectFrom('pendingOp')
    .select('queueIndex')
    .where('rootId', '=', rootId)
    .orderBy('queueIndex')
    .execute();
  return splitIntoChunks(
    rows.map((row) => row.queueIndex),
    OPERATIONS_PER_QUERY,
  );
}

/** Returns whether the list has pending operations. */
async function revertPendingOperations(
  transaction: LocalTransaction,
  rootId: string,
): Promise<boolean> {
  const { database } = transaction;
  const chunks = await getQueueChunks(transaction, rootId);
  for (const queueIndexes of chunks.reverse()) {
    const rows = await database
      .selectFrom('pendingOp')
      .select('undoWrites')
      .where('queueIndex', 'in', queueIndexes)
      .orderBy('queueIndex', 'desc')
      .execute();
    await undoOperations(
      transaction,
      rootId,
      rows.map((row) => row.undoWrites),
    );
  }
  return chunks.length > 0;
}

async function replayPendingOperations(
  transaction: LocalTransaction,
  rootId: string,
): Promise<void> {
  const { database } = transaction;
  const chunks = await getQueueChunks(transaction, rootId);
  const list = chunks.length > 0 && (await getListState(database, rootId));
  if (!list) return;

  for (const queueIndexes of chunks) {
    const rows = await database
      .selectFrom('pendingOp')
      .select(['queueIndex', 'payload', 'undoWrites', 'createdAt'])
      .where('queueIndex', 'in', queueIndexes)
      .orderBy('queueIndex')
      .execute();
    for (const row of rows) {
      const operation = JSON.parse(row.payload) as QueuedOperation;
      const { undoWrites } = await applyOperation(transaction, list, operation, row.createdAt);
      if (undoWrites !== row.undoWrites) {
        await database
          .updateTable('pendingOp')
          .set({ undoWrites })
          .where('queueIndex', '=', row.queueIndex)
          .execute();
      }
    }
  }
}
