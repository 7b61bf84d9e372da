import type { ListsResponse, ListSummary } from '@planner/core/protocol/sync';
import { updateListState, type ListState, type LocalTransaction } from './local-transaction';
import { requeueLostLists } from './lost-lists';
import { removeList } from './remove-list';

/**
 * Makes the device's lists match `response`. `confirmedLists` are the lists that the server had
 * confirmed before the request began: only those can be missing from it.
 */
export async function applyLists(
  transaction: LocalTransaction,
  response: ListsResponse,
  confirmedLists: readonly ListState[],
): Promise<void> {
  const localLists = await transaction.database.selectFrom('list').selectAll().execute();
  const localListsById = new Map(localLists.map((list) => [list.rootId, list]));
  for (const summary of response.lists) {
    await storeSummary(
      transaction,
      summary,
      response.syncEpoch,
      localListsById.get(summary.rootId),
    );
  }

  const serverRootIds = new Set(response.lists.map((summary) => summary.rootId));
  const lostRootIds: string[] = [];
  for (const { rootId, role, syncEpoch } of confirmedLists) {
    if (serverRootIds.has(rootId) || !localListsById.has(rootId)) continue;
    if (role === 'owner' && syncEpoch !== response.syncEpoch) lostRootIds.push(rootId);
    else await removeList(transaction, rootId);
  }
  await requeueLostLists(transaction, lostRootIds);
}

async function storeSummary(
  { database, dataChanges }: LocalTransaction,
  { rootId, role, ownerName }: ListSummary,
  syncEpoch: string,
  list: ListState | undefined,
): Promise<void> {
  if (!list) {
    await database
      .insertInto('list')
      .values({ rootId, role, ownerName, isDownloaded: false, cursor: 0, syncEpoch })
      .execute();
  } else if (list.role !== role || list.ownerName !== ownerName) {
    await updateListState(database, rootId, { role, ownerName });
    dataChanges.push({ rootId, remoteItemIds: [] });
  }
}
