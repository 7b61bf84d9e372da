import type { PushResponse } from '@planner/core/protocol/sync';
import pg from 'pg';
import type { ServerDatabase } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { commitOptimistically, commitWithLock, type BatchOutcome } from './commit-batch';
import { getBufferedItemIds } from './item-buffer';
import { StaleListError } from './list-lock';
import { validateCandidate, type OperationCandidate } from './push-request';
import type { Batch } from './run-batch';

const MAX_ATTEMPT_COUNT = 3;
const UNIQUE_VIOLATION_CODE = '23505';
const DEADLOCK_CODE = '40P01';

/** Applies the operations in one transaction, then publishes its effects. */
export async function pushOperations(
  { database, eventHub }: Pick<ServerDependencies, 'database' | 'eventHub'>,
  userId: string,
  request: { rootId: string; deviceId: string; operations: OperationCandidate[] },
): Promise<PushResponse> {
  const { response, commit, accessChangeUserIds } = await commitWithRetry(database, {
    rootId: request.rootId,
    author: { userId, deviceId: request.deviceId },
    operations: request.operations.map(validateCandidate),
  });

  // The access change goes first, so that the rows do not reach a user who just lost the list.
  eventHub.publishAccessChange(accessChangeUserIds);
  if (commit && response.commit) eventHub.publishCommit(commit);
  else if (commit) eventHub.publishListAdvance(commit.rootId, commit.changeSequence);
  return response;
}

/**
 * An optimistic attempt that loses a race is repeated under the lock, so a busy list cannot starve it.
 *
 * The list lock does not exclude a push to another list that uses the same item id or operation id.
 * The next attempt sees that push's rows, and rejects or skips the operation.
 */
async function commitWithRetry(database: ServerDatabase, batch: Batch): Promise<BatchOutcome> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      const isOptimistic = attemptCount === 1 && getBufferedItemIds(batch.operations) !== null;
      return await (isOptimistic ? commitOptimistically : commitWithLock)(database, batch);
    } catch (error) {
      if (!isWriteRace(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

function isWriteRace(error: unknown): boolean {
  if (error instanceof StaleListError) return true;
  return (
    error instanceof pg.DatabaseError &&
    (error.code === UNIQUE_VIOLATION_CODE || error.code === DEADLOCK_CODE)
  );
}
