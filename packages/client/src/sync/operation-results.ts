import { groupByKey } from '@planner/core/collections';
import type { OperationResult, PushResponse, QueuedOperation } from '@planner/core/protocol/sync';
import { deleteAcknowledgedOperations, isNextCommit, storeCommit } from './apply-commit';
import { getListState, updateListState, type LocalTransaction } from './local-transaction';
import type { PushBatch } from './push-batch';
import { rebaseList } from './rebase';
import { recordRejections, type RejectedOperation } from './rejected-operations';
import { removeList } from './remove-list';

/** Records the server's answer to `batch`. The response must be of the list's epoch. */
export async function applyPushResponse(
  transaction: LocalTransaction,
  { rootId, operations, isFull }: PushBatch,
  response: PushResponse,
): Promise<void> {
  const { database } = transaction;
  const list = await getListState(database, rootId);
  if (!list) return;

  const acceptedSequences = await markAccepted(
    transaction,
    rootId,
    response.results,
    response.changeSequence,
  );
  if (acceptedSequences.length > 0 && list.syncEpoch === null) {
    list.syncEpoch = response.syncEpoch;
    await updateListState(database, rootId, { syncEpoch: response.syncEpoch });
  }
  const rejections = getRejections(operations, response.results);
  await recordRejections(transaction, rootId, rejections);

  // A long queue is pulled once at its end, since a rebase per batch would take quadratic time.
  const commit =
    response.commit && !isFull && isNextCommit(list, response.commit) ? response.commit : null;
  const isAnyAcknowledged = acceptedSequences.some((sequence) => sequence <= list.cursor);
  if (!commit && rejections.length === 0 && !isAnyAcknowledged) return;

  await rebaseList(transaction, rootId, async () => {
    const rejectedIds = rejections.map(({ operation }) => operation.id);
    if (rejectedIds.length > 0)
      await database.deleteFrom('pendingOp').where('id', 'in', rejectedIds).execute();
    if (commit) await storeCommit(transaction, commit);
    else await deleteAcknowledgedOperations(transaction, rootId, list.cursor);
  });
  const isConfirmation =
    commit !== null &&
    response.results.every((result) => result.status === 'accepted' && !result.warning);
  transaction.dataChanges.push({ rootId, remoteItemIds: [], isConfirmation });

  const isListRejected =
    list.syncEpoch === null && rejections.some(({ operation }) => operation.name === 'createList');
  if (isListRejected) await removeList(transaction, rootId);
}

/** Rejects the operations of a request that the server cannot accept, and so gives no results for. */
export async function rejectBatch(transaction: LocalTransaction, batch: PushBatch): Promise<void> {
  const results = batch.operations.map(({ id }): OperationResult => ({
    operationId: id,
    status: 'rejected',
    code: 'invalid',
  }));
  // Only an accepted result reads the epoch and the sequence.
  await applyPushResponse(transaction, batch, {
    results,
    commit: null,
    syncEpoch: '',
    changeSequence: 0,
  });
}

/**
 * Marks the accepted operations among `results`, reports their warnings once, and returns their
 * sequences. One that changed nothing waits for `listSequence`, the state in which it was a no-op.
 */
export async function markAccepted(
  { database, notices }: LocalTransaction,
  rootId: string,
  results: readonly OperationResult[],
  listSequence: number,
): Promise<number[]> {
  const acceptedResults = results.filter((result) => result.status === 'accepted');
  const resultsBySequence = groupByKey(
    acceptedResults,
    (result) => result.changeSequence ?? listSequence,
  );
  const markedIds = new Set<string>();
  for (const [acceptedSequence, group] of resultsBySequence) {
    const rows = await database
      .updateTable('pendingOp')
      .set({ acceptedSequence })
      .where(
        'id',
        'in',
        group.map((result) => result.operationId),
      )
      .where('acceptedSequence', 'is', null)
      .returning('id')
      .execute();
    for (const { id } of rows) markedIds.add(id);
  }

  const warnings = acceptedResults.flatMap(({ operationId, warning }) =>
    warning && markedIds.has(operationId) ? [warning] : [],
  );
  for (const code of new Set(warnings)) notices.push({ type: 'operationWarning', rootId, code });
  return [...resultsBySequence.keys()];
}

function getRejections(
  operations: QueuedOperation[],
  results: OperationResult[],
): RejectedOperation[] {
  const resultsById = new Map(results.map((result) => [result.operationId, result]));
  return operations.flatMap((operation) => {
    const result = resultsById.get(operation.id);
    return result?.status === 'rejected' ? [{ operation, code: result.code }] : [];
  });
}
