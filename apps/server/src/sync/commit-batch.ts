import type { Role } from '@planner/core/model/types';
import { canCreateDependencyCycle } from '@planner/core/operations/operation';
import type { Commit, OperationResult, PushResponse } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { getListUserIds, getRole, selectAccess } from '../access/roles';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import { filterCommit, getLinkedRootId, isSmallCommit, type UnfilteredCommit } from './commit';
import { createAndLockList, lockDependencyGraph, lockList, type ListState } from './list-lock';
import { decodeResult, type StoredResult } from './operation-results';
import { recordBatch } from './record-batch';
import { runBatch, type Batch } from './run-batch';

const MISSING_LIST: ListState = { changeSequence: 0, itemCount: 0, deleted: false };

export interface BatchOutcome {
  response: PushResponse;
  /** Null if the batch changed nothing. */
  commit: UnfilteredCommit | null;
  /** The users who gained or lost the list, because the batch created, deleted or restored it. */
  accessChangeUserIds: string[];
}

/** The body of a push's transaction. It increments the list's changeSequence at most once. */
export async function commitBatch(
  transaction: ServerDatabase,
  batch: Batch,
): Promise<BatchOutcome> {
  const { rootId, author } = batch;
  const list = await acquireLocks(transaction, batch);
  const { syncEpoch, role, storedResults } = await readBatchContext(transaction, batch);

  // A list that another request created after the lock attempt is not locked, so it counts as missing.
  const newBatch = removeRepeatedOperations(batch, storedResults);
  const effects = await runBatch(transaction, newBatch, list ?? MISSING_LIST, list ? role : null);
  const results = orderResults(batch, [...storedResults, ...effects.results]);
  const { changeSequence, deleted } = effects.list;
  const response = { syncEpoch, changeSequence: role ? changeSequence : 0, results, commit: null };
  const unchangedOutcome = { response, commit: null, accessChangeUserIds: [] };
  if (!list) return unchangedOutcome;
  if (changeSequence === 0) {
    // The list was inserted for a createList operation that was then rejected or repeated.
    await transaction.deleteFrom('list').where('rootId', '=', rootId).execute();
    return unchangedOutcome;
  }

  const conflicts = await recordBatch(transaction, batch, effects);
  const { changeSets } = effects;
  if (changeSets.length === 0) return unchangedOutcome;

  const commit = { rootId, syncEpoch, changeSequence, changeSets, author, conflicts };
  const authorCommit = isSmallCommit(commit) ? await filterForAuthor(transaction, commit) : null;
  const isAccessChanged = list.changeSequence === 0 || list.deleted !== deleted;
  return {
    response: { ...response, commit: authorCommit },
    commit,
    accessChangeUserIds: isAccessChanged ? await getListUserIds(transaction, [rootId]) : [],
  };
}

async function acquireLocks(
  transaction: ServerDatabase,
  { rootId, author, operations }: Batch,
): Promise<ListState | undefined> {
  if (operations.some(({ operation }) => operation && canCreateDependencyCycle(operation))) {
    await lockDependencyGraph(transaction);
  }
  if (operations.some(({ operation }) => operation?.name === 'createList')) {
    return createAndLockList(transaction, rootId, author.userId);
  }
  return lockList(transaction, rootId);
}

/** Runs after the lock is held, so that it sees the results of a concurrent copy of this request. */
async function readBatchContext(
  transaction: ServerDatabase,
  { rootId, author: { userId }, operations }: Batch,
): Promise<{ syncEpoch: string; role: Role | null; storedResults: OperationResult[] }> {
  const operationIdsJson = JSON.stringify(operations.map(({ id }) => id));
  const { syncEpoch, role, resultRows } = await transaction
    .selectFrom('syncState')
    .select([
      'syncEpoch',
      sql<Role | null>`(select role from ${selectAccess(userId)} where root_id = ${rootId})`.as(
        'role',
      ),
      sql<StoredResult[] | null>`(
        select json_agg(json_build_object(
          'operationId', operation_id, 'changeSequence', change_sequence,
          'rejectionCode', rejection_code, 'warningCode', warning_code))
        from json_array_elements_text(${operationIdsJson}) as id, lateral (
          select * from operation_result where user_id = ${userId} and operation_id = id limit 1
        ) as result
      )`.as('resultRows'),
    ])
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  return { syncEpoch, role, storedResults: (resultRows ?? []).map(decodeResult) };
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
  transaction: ServerDatabase,
  commit: UnfilteredCommit,
): Promise<Commit> {
  const linkedRootIds = new Set(
    commit.changeSets.flat().flatMap((change) => getLinkedRootId(change, commit.rootId) ?? []),
  );
  const viewableRootIds = new Set<string>();
  for (const rootId of linkedRootIds) {
    if (await getRole(transaction, commit.author.userId, rootId)) viewableRootIds.add(rootId);
  }
  return filterCommit(commit, commit.author, viewableRootIds);
}
