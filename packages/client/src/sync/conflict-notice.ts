import { isWritingField } from '@planner/core/operations/conflicts';
import type { Conflict, QueuedOperation } from '@planner/core/protocol/sync';
import type { LocalTransaction } from './local-transaction';

/**
 * Reports `conflicts`, except on fields that this device has written again since: restoring the
 * replaced value would undo that write. Call it before acknowledged operations leave the queue.
 */
export async function addConflictNotice(
  { database, notices }: LocalTransaction,
  rootId: string,
  conflicts: Conflict[],
): Promise<void> {
  if (conflicts.length === 0) return;
  const rows = await database
    .selectFrom('pendingOp')
    .select(['payload', 'acceptedSequence'])
    .where('rootId', '=', rootId)
    .execute();

  let lostConflicts = conflicts;
  for (const { payload, acceptedSequence } of rows) {
    const operation = JSON.parse(payload) as QueuedOperation;
    const operationSequence = acceptedSequence ?? Infinity;
    lostConflicts = lostConflicts.filter(
      (conflict) =>
        operationSequence < conflict.changeSequence || !isWritingField(operation, conflict),
    );
  }
  if (lostConflicts.length > 0)
    notices.push({ type: 'conflictsLost', rootId, conflicts: lostConflicts });
}
