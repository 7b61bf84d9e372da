import type { PushResponse } from '@planner/core/protocol/sync';
import pg from 'pg';
import type { ActiveSession } from '../access/sessions';
import type { ServerDependencies } from '../dependencies';
import type { MessageSocket } from '../realtime/message-socket';
import { commitOptimistically, commitWithLock, type BatchOutcome } from './commit-batch';
import { getBatchEditScope } from './edit-groups';
import { validateCandidate, type OperationCandidate } from './push-request';
import type { Batch } from './run-batch';

const MAX_ATTEMPT_COUNT = 3;
const UNIQUE_VIOLATION_CODE = '23505';
const DEADLOCK_CODE = '40P01';

/** Applies the operations atomically, then publishes their effects. */
export async function pushOperations(
  dependencies: ServerDependencies,
  session: ActiveSession,
  request: { rootId: string; deviceId: string; operations: OperationCandidate[] },
  sourceSocket?: MessageSocket,
): Promise<PushResponse> {
  const { rootId, deviceId, operations } = request;
  const { response, commit, accessChangeUserIds } = await commitWithRetry(dependencies, {
    rootId,
    author: { userId: session.userId, deviceId },
    sessionId: session.id,
    operations: operations.map(validateCandidate),
  });

  const { eventHub } = dependencies;
  // The access change goes first, so that the rows do not reach a user who just lost the list.
  eventHub.publishAccessChange(accessChangeUserIds);
  if (commit && response.commit) eventHub.publishCommit(commit, sourceSocket);
  else if (hasChangedRows(response)) eventHub.publishListAdvance(rootId, response.changeSequence);
  return response;
}

/** Also true for a repeated push, whose first attempt may have failed between commit and publication. */
function hasChangedRows({ changeSequence, results }: PushResponse): boolean {
  return (
    changeSequence > 0 &&
    results.some((result) => result.status === 'accepted' && result.changeSequence !== null)
  );
}

/**
 * An optimistic attempt can lose a race, or fail because of another batch in its statement. It is then
 * repeated alone and under the lock, so neither a busy list nor another device's batch can starve it.
 *
 * The list lock does not exclude a push to another list that uses the same item id or operation id.
 * The next attempt sees that push's rows, and rejects or skips the operation.
 */
async function commitWithRetry(
  { database, batchStore }: ServerDependencies,
  batch: Batch,
): Promise<BatchOutcome> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const isOptimistic = attemptCount === 1 && getBatchEditScope(batch.operations) !== null;
    try {
      return await (isOptimistic
        ? commitOptimistically(database, batchStore, batch)
        : commitWithLock(database, batch));
    } catch (error) {
      const canRetry = isOptimistic || (isWriteRace(error) && attemptCount < MAX_ATTEMPT_COUNT);
      if (!canRetry) throw error;
    }
  }
}

function isWriteRace(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === UNIQUE_VIOLATION_CODE || error.code === DEADLOCK_CODE)
  );
}
