import { canCreateDependencyCycle } from '@planner/core/operations/operation';
import type { Commit, OperationResult, PushResponse } from '@planner/core/protocol/sync';
import { getListUserIds, getRole } from '../access/roles';
import { createUnauthorizedError } from '../access/sessions';
import type { ServerDatabase } from '../database/schema';
import { createBatchStore, type BatchStore } from './batch-store';
import { filterCommit, getLinkedRootId, isSmallCommit, type UnfilteredCommit } from './commit';
import { createAndLockList, lockDependencyGraph, lockList, type ListState } from './list-lock';
import type { BatchContext } from './read-batch-contexts';
import { runBatch, type Batch } from './run-batch';

const MISSING_LIST: ListState = {
  changeSequence: 0,
  shareSequence: 0,
  itemCount: 0,
  deleted: false,
};

export interface BatchOutcome {
  response: PushResponse;
  /** Null if the batch changed nothing. */
  commit: UnfilteredCommit | null;
  /** The users who gained or lost the list, because the batch created, deleted or restored it. */
  accessChangeUserIds: string[];
}

/** Commits any batch, in a transaction that holds the list lock from its first read. */
export function commitWithLock(database: ServerDatabase, batch: Batch): Promise<BatchOutcome> {
  return database.transaction().execute(async (transaction) => {
    const isLocked = await acquireLocks(transaction, batch);
    const batchStore = createBatchStore(transaction);
    const context = await batchStore.readContext(batch);
    // A list that another request created after the lock attempt is not locked, so it counts as missing.
    return commitBatch(
      transaction,
      batchStore,
      batch,
      isLocked ? context : { ...context, list: null },
    );
  });
}

/**
 * Commits one group of edits with one read and one write, and no transaction around them.
 * Throws `StaleListError`, with nothing stored, if the list changed between the two.
 */
export async function commitOptimistically(
  database: ServerDatabase,
  batchStore: BatchStore,
  batch: Batch,
): Promise<BatchOutcome> {
  return commitBatch(database, batchStore, batch, await batchStore.readContext(batch));
}

/** Increments the list's changeSequence at most once. */
async function commitBatch(
  database: ServerDatabase,
  batchStore: BatchStore,
  batch: Batch,
  { syncEpoch, hasSession, list, role, storedResults, scopeRows }: BatchContext,
): Promise<BatchOutcome> {
  if (!hasSession) throw createUnauthorizedError();
  const { rootId, author } = batch;
  const effects = await runBatch(database, removeRepeatedOperations(batch, storedResults), {
    list: list ?? MISSING_LIST,
    role: list ? role : null,
    scopeRows,
  });
  const results = orderResults(batch, [...storedResults, ...effects.results]);
  const { changeSequence, deleted } = effects.list;
  const response = { syncEpoch, changeSequence: role ? changeSequence : 0, results, commit: null };
  const unchangedOutcome = { response, commit: null, accessChangeUserIds: [] };
  if (!list) return unchangedOutcome;
  if (changeSequence === 0) {
    // The list was inserted for a createList operation that was then rejected or repeated.
    await database.deleteFrom('list').where('rootId', '=', rootId).execute();
    return unchangedOutcome;
  }

  const conflicts = await batchStore.recordBatch({ batch, previousList: list, effects });
  const { changeSets } = effects;
  if (changeSets.length === 0) return unchangedOutcome;

  const commit = { rootId, syncEpoch, changeSequence, changeSets, author, conflicts };
  const authorCommit = isSmallCommit(commit) ? await filterForAuthor(database, commit) : null;
  const isAccessChanged = list.changeSequence === 0 || list.deleted !== deleted;
  return {
    response: { ...response, commit: authorCommit },
    commit,
    accessChangeUserIds: isAccessChanged ? await getListUserIds(database, [rootId]) : [],
  };
}

async function acquireLocks(
  transaction: ServerDatabase,
  { rootId, author, operations }: Batch,
): Promise<boolean> {
  if (operations.some(({ operation }) => operation && canCreateDependencyCycle(operation))) {
    await lockDependencyGraph(transaction);
  }
  if (operations.some(({ operation }) => operation?.name === 'createList')) {
    return createAndLockList(transaction, rootId, author.userId);
  }
  return lockList(transaction, rootId);
}

/** Keeps the first occurrence of each operation id that has no stored result. */
function removeRepeatedOperations(batch: Batch, storedResults: OperationResult[]): Batch {
  const seenIds = new Set(storedResults.map((result) => result.operationId));
  const operations = [];
  for (const operation of batch.operations) {
    if (!seenIds.has(operation.id)) operations.push(operation);
    seenIds.add(operation.id);
  }
  return { ...batch, operations };
}

function orderResults({ operations }: Batch, results: OperationResult[]): OperationResult[] {
  const resultsById = new Map(results.map((result) => [result.operationId, result]));
  return operations.flatMap(({ id }) => resultsById.get(id) ?? []);
}

/** Restoring items can remove a link into a list that the author cannot view. */
async function filterForAuthor(
  database: ServerDatabase,
  commit: UnfilteredCommit,
): Promise<Commit> {
  const linkedRootIds = new Set(
    commit.changeSets.flat().flatMap((change) => getLinkedRootId(change, commit.rootId) ?? []),
  );
  const viewableRootIds = new Set<string>();
  for (const rootId of linkedRootIds) {
    if (await getRole(database, commit.author.userId, rootId)) viewableRootIds.add(rootId);
  }
  return filterCommit(commit, commit.author, viewableRootIds);
}
