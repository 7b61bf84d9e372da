import type { SyncApi } from '@planner/client/api/sync-api';
import { convertChangesToWrites, storeWrites } from '@planner/client/database/row-store';
import type { LocalDatabase } from '@planner/client/database/schema';
import { packRows, type RowBatch } from '@planner/core/model/row-batch';
import type { RowChange } from '@planner/core/model/row-change';
import { SYNCED_COLUMNS, SYNCED_TABLE_NAMES } from '@planner/core/model/tables';
import type { Link, User } from '@planner/core/model/types';
import { runOperation, validateOperation } from '@planner/core/operations/operation';
import { rejectOperation, type OperationOutcome } from '@planner/core/operations/outcome';
import type {
  ListSummary,
  OperationResult,
  PullRequest,
  PullResponse,
  PushRequest,
  PushResponse,
  QueuedOperation,
} from '@planner/core/protocol/sync';
import {
  createNotFoundError,
  getRole,
  requireAccount,
  type FakeStore,
  type FakeTransaction,
} from './fake-store';

interface UserTransaction extends FakeTransaction {
  user: User;
}

/** Runs core's real operations. It detects no conflicts, and every pull is a one-page snapshot. */
export function createFakeSyncApi(store: FakeStore): SyncApi {
  function runAsUser<Result>(
    token: string,
    work: (transaction: UserTransaction) => Promise<Result>,
  ): Promise<Result> {
    return store.runTransaction((transaction) =>
      work({ ...transaction, user: requireAccount(transaction.state, token).user }),
    );
  }

  return {
    getLists: (token) =>
      runAsUser(token, async (transaction) => ({
        syncEpoch: transaction.state.syncEpoch,
        lists: await getListSummaries(transaction),
      })),
    pushOperations: (token, request) =>
      runAsUser(token, (transaction) => applyBatch(transaction, request)),
    pullRows: (token, request) =>
      runAsUser(token, (transaction) => getSnapshot(transaction, request)),
  };
}

async function getListSummaries(transaction: UserTransaction): Promise<ListSummary[]> {
  const { database, state, user } = transaction;
  const summaries: ListSummary[] = [];
  for (const { rootId, ownerId, changeSequence } of state.lists) {
    const role = getRole(state, user, rootId);
    const root = await database
      .selectFrom('item')
      .select('deleted')
      .where('id', '=', rootId)
      .executeTakeFirst();
    if (!role || !root || (root.deleted && role !== 'owner')) continue;
    summaries.push({
      rootId,
      role,
      ownerName: requireAccount(state, ownerId).user.displayName,
      changeSequence,
      itemCount: await countItems(database, rootId),
      linkFingerprint: getLinkFingerprint(await getCrossListLinks(transaction, rootId)),
    });
  }
  return summaries;
}

async function applyBatch(
  transaction: UserTransaction,
  { rootId, deviceId, operations }: PushRequest,
): Promise<PushResponse> {
  const { state, user } = transaction;
  const { syncEpoch } = state;
  let list = state.lists.find((candidate) => candidate.rootId === rootId);
  if (!list) {
    list = { rootId, ownerId: user.id, changeSequence: 0, lastResultsByDeviceId: {} };
    state.lists.push(list);
  }

  const changeSequence = list.changeSequence + 1;
  const changeSets: RowChange[][] = [];
  const results: OperationResult[] = [];
  for (const operation of operations) {
    const operationId = operation.id;
    const storedResult = list.lastResultsByDeviceId[deviceId]?.find(
      (result) => result.operationId === operationId,
    );
    if (storedResult) {
      results.push(storedResult);
      continue;
    }
    const outcome = await applyOperation(transaction, rootId, operation);
    if (outcome.status === 'rejected') {
      results.push({ ...outcome, operationId });
      continue;
    }
    const { changes, ...acceptance } = outcome;
    if (changes.length > 0) changeSets.push(changes);
    results.push({
      ...acceptance,
      operationId,
      changeSequence: changes.length > 0 ? changeSequence : null,
    });
  }

  list.lastResultsByDeviceId[deviceId] = results;
  if (changeSets.length === 0) {
    return { syncEpoch, changeSequence: list.changeSequence, results, commit: null };
  }
  list.changeSequence = changeSequence;
  const commit = { rootId, syncEpoch, changeSequence, changeSets, conflicts: [] };
  return { syncEpoch, changeSequence, results, commit };
}

async function applyOperation(
  { database, state, user }: UserTransaction,
  rootId: string,
  operation: QueuedOperation,
): Promise<OperationOutcome> {
  const role = getRole(state, user, rootId);
  if (!role) return rejectOperation('listNotFound');
  const context = {
    database,
    operationId: operation.id,
    rootId,
    userId: user.id,
    role,
    timestamp: new Date().toISOString(),
    itemCount: await countItems(database, rootId),
    canViewList: async (otherRootId: string) => getRole(state, user, otherRootId) !== null,
  };
  const outcome = validateOperation(operation) ?? (await runOperation(context, operation));
  if (outcome.status === 'accepted')
    await storeWrites(database, rootId, convertChangesToWrites(outcome.changes));
  return outcome;
}

async function getSnapshot(
  transaction: UserTransaction,
  { rootId, deviceId }: PullRequest,
): Promise<PullResponse> {
  const { database, state, user } = transaction;
  const list = state.lists.find((candidate) => candidate.rootId === rootId);
  if (!list || !getRole(state, user, rootId)) throw createNotFoundError();

  const batches: RowBatch[] = [];
  for (const table of SYNCED_TABLE_NAMES) {
    const rows: Record<string, unknown>[] = await database
      .selectFrom(table)
      .selectAll()
      .where('rootId', '=', rootId)
      .execute();
    const ownRows = rows.filter((row) => table !== 'link' || row.toRootId === rootId);
    if (ownRows.length > 0) batches.push(packRows(table, SYNCED_COLUMNS[table], ownRows));
  }
  const crossListLinks = await getCrossListLinks(transaction, rootId);
  return {
    isSnapshot: true,
    batches,
    nextPageToken: null,
    completion: {
      syncEpoch: state.syncEpoch,
      changeSequence: list.changeSequence,
      purgedBefore: null,
      crossListLinks,
      linkFingerprint: getLinkFingerprint(crossListLinks),
      results: list.lastResultsByDeviceId[deviceId] ?? [],
      conflicts: [],
    },
  };
}

async function countItems(database: LocalDatabase, rootId: string): Promise<number> {
  const { itemCount } = await database
    .selectFrom('item')
    .select(({ fn }) => fn.countAll<number>().as('itemCount'))
    .where('rootId', '=', rootId)
    .where('id', '!=', rootId)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow();
  return itemCount;
}

async function getCrossListLinks(
  { database, state, user }: UserTransaction,
  rootId: string,
): Promise<Link[]> {
  const links = await database
    .selectFrom('link')
    .selectAll()
    .where('rootId', '=', rootId)
    .where('toRootId', '!=', rootId)
    .orderBy('id')
    .execute();
  return links.filter((link) => getRole(state, user, link.toRootId) !== null);
}

function getLinkFingerprint(links: Link[]): string {
  return links.map((link) => `${link.id}:${link.deleted}`).join();
}
