import { splitIntoChunks } from '@planner/core/collections';
import { generateId } from '@planner/core/model/ids';
import { getItemCountDelta, invertChanges } from '@planner/core/model/row-change';
import {
  canCreateDependencyCycle,
  runOperation,
  type Operation,
} from '@planner/core/operations/operation';
import {
  rejectOperation,
  type OperationOutcome,
  type Rejection,
  type WarningCode,
} from '@planner/core/operations/outcome';
import type { QueuedOperation } from '@planner/core/protocol/sync';
import { mergeWrites } from '../database/merge-writes';
import { convertChangesToWrites, storeWrites, type RowWrite } from '../database/row-store';
import type { ExecutionResult } from '../types';
import { getListState, type ListState, type LocalTransaction } from './local-transaction';

/** Each statement ends a JavaScript task, so this bounds the time for which the UI is blocked. */
const CHANGES_PER_TASK = 1_000;

/** Thrown to roll back the transaction of a rejected operation. */
export class RejectionError extends Error {
  readonly rejection: Rejection;

  constructor(rejection: Rejection) {
    super(`operation was rejected with code "${rejection.code}"`);
    this.rejection = rejection;
  }
}

/** Runs an operation on the local rows, stores its changes and keeps `list.itemCount` current. */
export async function applyOperation(
  { database, user }: LocalTransaction,
  list: ListState,
  operation: QueuedOperation,
  timestamp: string,
): Promise<{ outcome: OperationOutcome; undoWrites: string }> {
  const { rootId, role, itemCount } = list;
  const outcome = await runOperation(
    {
      database,
      operationId: operation.id,
      rootId,
      userId: user.id,
      role,
      timestamp,
      itemCount,
      canViewList: async (otherRootId) => (await getListState(database, otherRootId)) !== undefined,
    },
    operation,
  );
  if (outcome.status === 'rejected') return { outcome, undoWrites: '' };

  // An operation changes each row at most once, so its writes can be undone in any order.
  const undoLines: string[] = [];
  for (const changes of splitIntoChunks(outcome.changes, CHANGES_PER_TASK)) {
    await storeWrites(database, rootId, convertChangesToWrites(changes));
    for (const write of convertChangesToWrites(invertChanges(changes))) {
      undoLines.push(JSON.stringify(write));
    }
    list.itemCount += getItemCountDelta(changes, rootId);
  }
  return { outcome, undoWrites: undoLines.join('\n') };
}

/** Takes the `undoWrites` of consecutive operations, the latest first. */
export async function undoOperations(
  { database }: LocalTransaction,
  rootId: string,
  undoTexts: readonly string[],
): Promise<void> {
  for (const write of mergeWrites(parseWrites(undoTexts)))
    await storeWrites(database, rootId, [write]);
}

/** Parses on demand, because all lines of a large change at once would block the UI. */
function* parseWrites(undoTexts: readonly string[]): Generator<RowWrite> {
  for (const line of undoTexts.flatMap((text) => text.split('\n'))) {
    if (line !== '') yield JSON.parse(line) as RowWrite;
  }
}

/**
 * Applies and queues operations. Throws `RejectionError` at the first rejected one. Each passes
 * `prepareOperation` just before it runs, so that a bulk action is not validated in one long task.
 */
export async function enqueueOperations(
  transaction: LocalTransaction,
  rootId: string,
  operations: readonly Operation[],
  prepareOperation = (operation: Operation) => operation,
): Promise<ExecutionResult> {
  const { database } = transaction;
  if (operations[0]?.name === 'createList') await insertUnconfirmedList(transaction, rootId);
  const list = await getListState(database, rootId);
  if (!list?.isDownloaded) throw new RejectionError(rejectOperation('listNotFound'));

  const createdAt = new Date().toISOString();
  const previousItemCount = list.itemCount;
  const operationIds: string[] = [];
  let warning: WarningCode | undefined;
  for (const operation of operations) {
    const queuedOperation = {
      ...prepareOperation(operation),
      id: generateId(),
      baseVersion: list.cursor,
    };
    const { outcome, undoWrites } = await applyOperation(
      transaction,
      list,
      queuedOperation,
      createdAt,
    );
    if (outcome.status === 'rejected') throw new RejectionError(outcome);
    operationIds.push(queuedOperation.id);
    warning ??= outcome.warning;
    if (outcome.changes.length === 0) continue;

    await database
      .insertInto('pendingOp')
      .values({
        id: queuedOperation.id,
        rootId,
        payload: JSON.stringify(queuedOperation),
        prerequisiteRootId: getPrerequisiteRootId(rootId, operation),
        undoWrites,
        attempts: 0,
        createdAt,
      })
      .execute();
  }
  transaction.dataChanges.push({ rootId, remoteItemIds: [] });
  const itemCountDelta = list.itemCount - previousItemCount;
  return { status: 'accepted', operationIds, itemCountDelta, ...(warning && { warning }) };
}

async function insertUnconfirmedList(
  { database, user }: LocalTransaction,
  rootId: string,
): Promise<void> {
  await database
    .insertInto('list')
    .values({ rootId, role: 'owner', ownerName: user.displayName, isDownloaded: true, cursor: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function getPrerequisiteRootId(rootId: string, operation: Operation): string | null {
  if (operation.name === 'createLink' && operation.args.toRootId !== rootId)
    return operation.args.toRootId;
  return canCreateDependencyCycle(operation) ? rootId : null;
}
