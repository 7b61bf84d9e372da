import { MAX_BATCH_JSON_LENGTH, MAX_OPERATIONS_PER_BATCH } from '@planner/core/limits';
import type { QueuedOperation } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

/** After this many server failures, operations go one at a time, so those before a bad one arrive. */
const ATTEMPTS_BEFORE_ISOLATION = 3;

/** The limit after a failed push. It takes 10 seconds at 50 kbit/s. */
export const REDUCED_BATCH_BYTES = 64 * 1024;

export interface PushBatch {
  rootId: string;
  operations: QueuedOperation[];
  /** Whether the batch reached a size limit, so that more operations are likely to follow. */
  isFull: boolean;
  /** Whether the batch is one operation on which the server has failed repeatedly. */
  isIsolated: boolean;
}

/**
 * Returns the list's next operations in queue order. The batch ends before an operation that reads
 * other lists while earlier operations on those are unsent. A list on which the server fails holds
 * it back only if it is the operation's prerequisite.
 */
export async function getNextBatch(
  database: LocalDatabase,
  rootId: string,
  maxByteLength = MAX_BATCH_JSON_LENGTH,
): Promise<PushBatch> {
  const candidates = await database
    .selectFrom('pendingOp')
    .select([
      'queueIndex',
      'attempts',
      sql<number>`octet_length(payload)`.as('byteLength'),
      sql<boolean>`case when prerequisite_root_id is null then false else exists (
        select 1 from pending_op as earlier
        where earlier.queue_index < pending_op.queue_index
          and earlier.root_id != pending_op.root_id
          and earlier.accepted_sequence is null
          and (earlier.attempts = 0 or earlier.root_id = pending_op.prerequisite_root_id)
      ) end`.as('isBlocked'),
    ])
    .where('rootId', '=', rootId)
    .where('acceptedSequence', 'is', null)
    .orderBy('queueIndex')
    .limit(MAX_OPERATIONS_PER_BATCH)
    .execute();

  const queueIndexes: number[] = [];
  let byteLength = 0;
  let isFull = candidates.length === MAX_OPERATIONS_PER_BATCH;
  for (const candidate of candidates) {
    if (candidate.isBlocked) break;
    byteLength += candidate.byteLength;
    const isOverLimit =
      byteLength > maxByteLength || candidate.attempts >= ATTEMPTS_BEFORE_ISOLATION;
    if (isOverLimit && queueIndexes.length > 0) {
      isFull = true;
      break;
    }
    queueIndexes.push(candidate.queueIndex);
  }
  if (queueIndexes.length === 0)
    return { rootId, operations: [], isFull: false, isIsolated: false };

  const rows = await database
    .selectFrom('pendingOp')
    .select('payload')
    .where('queueIndex', 'in', queueIndexes)
    .orderBy('queueIndex')
    .execute();
  return {
    rootId,
    operations: rows.map((row) => JSON.parse(row.payload) as QueuedOperation),
    isFull,
    isIsolated: rows.length === 1 && (candidates[0]?.attempts ?? 0) >= ATTEMPTS_BEFORE_ISOLATION,
  };
}

export async function recordFailedAttempt(database: LocalDatabase, rootId: string): Promise<void> {
  await database
    .updateTable('pendingOp')
    .set({ attempts: sql`attempts + 1` })
    .where('rootId', '=', rootId)
    .where('acceptedSequence', 'is', null)
    .execute();
}

/** Returns the lists with an operation that `getNextBatch` may be holding back. */
export async function getDependentRootIds(database: LocalDatabase): Promise<string[]> {
  const rows = await database
    .selectFrom('pendingOp')
    .select('rootId')
    .distinct()
    .where('prerequisiteRootId', 'is not', null)
    .where('acceptedSequence', 'is', null)
    .execute();
  return rows.map((row) => row.rootId);
}
