import type { Commit } from '@planner/core/protocol/sync';
import { convertChangesToWrites, storeWrites } from '../database/row-store';
import { addConflictNotice } from './conflict-notice';
import {
  getListState,
  updateListState,
  type ListState,
  type LocalTransaction,
} from './local-transaction';
import { rebaseList } from './rebase';

export function isNextCommit(list: ListState, commit: Commit): boolean {
  return (
    list.isDownloaded &&
    commit.syncEpoch === list.syncEpoch &&
    commit.changeSequence === list.cursor + 1
  );
}

/** Stores the rows of the commit that follows the cursor. Call it within `rebaseList`. */
export async function storeCommit(transaction: LocalTransaction, commit: Commit): Promise<void> {
  await storeWrites(
    transaction.database,
    commit.rootId,
    commit.changeSets.flatMap(convertChangesToWrites),
  );
  await updateListState(transaction.database, commit.rootId, {
    cursor: commit.changeSequence,
    // A stale fingerprint would match again once the user loses the link's target.
    ...(hasCrossListLink(commit) && { linkFingerprint: null }),
  });
  await addConflictNotice(transaction, commit.rootId, commit.conflicts);
  await deleteAcknowledgedOperations(transaction, commit.rootId, commit.changeSequence);
}

function hasCrossListLink({ rootId, changeSets }: Commit): boolean {
  return changeSets
    .flat()
    .some((change) => change.table === 'link' && change.new?.toRootId !== rootId);
}

/** Applies another device's commit. Returns false if the device has to pull instead. */
export async function applyRemoteCommit(
  transaction: LocalTransaction,
  commit: Commit,
): Promise<boolean> {
  const { rootId } = commit;
  const list = await getListState(transaction.database, rootId);
  if (!list || !isNextCommit(list, commit)) return false;

  await rebaseList(transaction, rootId, () => storeCommit(transaction, commit));
  const remoteItemIds = commit.changeSets
    .flat()
    .flatMap((change) => (change.table === 'item' && change.new ? [change.new.id] : []));
  transaction.dataChanges.push({ rootId, remoteItemIds });
  return true;
}

/** An accepted operation leaves the queue in the transaction that brings the cursor up to it. */
export async function deleteAcknowledgedOperations(
  { database }: LocalTransaction,
  rootId: string,
  cursor: number,
): Promise<void> {
  await database
    .deleteFrom('pendingOp')
    .where('rootId', '=', rootId)
    .where('acceptedSequence', '<=', cursor)
    .execute();
}
