import { purgeDeletedItems } from '@planner/core/model/purge';
import { countItemRows, getColumnValues, type RowBatch } from '@planner/core/model/row-batch';
import type { RowChange } from '@planner/core/model/row-change';
import type { PullCompletion } from '@planner/core/protocol/sync';
import {
  convertChangesToWrites,
  deleteListRows,
  storeBatches,
  storeWrites,
} from '../database/row-store';
import { deleteAcknowledgedOperations } from './apply-commit';
import { addConflictNotice } from './conflict-notice';
import { getListState, updateListState, type LocalTransaction } from './local-transaction';
import { getContentOfReuploadedList, requeueMissingContent } from './lost-lists';
import { markAccepted } from './operation-results';
import { rebaseList } from './rebase';

const MAX_HIGHLIGHTED_ITEMS = 50;

export interface CompletedPull {
  rootId: string;
  /** Whether `batches` replace all rows of the list. */
  replacesRows: boolean;
  batches: RowBatch[];
  completion: PullCompletion;
}

/**
 * Applies all pages of a pull at once, since the rows of some pages alone may not form a tree.
 * Returns false and changes nothing if realtime commits have overtaken the pull.
 */
export async function applyPull(
  transaction: LocalTransaction,
  pull: CompletedPull,
): Promise<boolean> {
  const { database } = transaction;
  const { rootId, batches, completion } = pull;
  const { syncEpoch, changeSequence, linkFingerprint } = completion;
  const list = await getListState(database, rootId);
  if (!list) return false;
  const isSameEpoch = list.syncEpoch === syncEpoch;
  if (isSameEpoch && list.cursor > changeSequence && !pull.replacesRows) return false;

  if (!isSameEpoch) {
    // The restored server may have lost operations that it had accepted. They are sent again.
    await database
      .updateTable('pendingOp')
      .set({ acceptedSequence: null })
      .where('rootId', '=', rootId)
      .execute();
  }
  await markAccepted(transaction, rootId, completion.results, changeSequence);
  if (list.isDownloaded && isSameEpoch) {
    const conflicts = completion.conflicts.filter(
      (conflict) => conflict.changeSequence > list.cursor,
    );
    await addConflictNotice(transaction, rootId, conflicts);
  }
  const formerContent = isSameEpoch
    ? null
    : await getContentOfReuploadedList(database, list, batches);

  await rebaseList(transaction, rootId, async () => {
    if (pull.replacesRows) await deleteListRows(database, rootId);
    await storeBatches(database, rootId, batches);
    await replaceCrossListLinks(transaction, pull);
    if (completion.purgedBefore) await purgeDeletedItems(database, rootId, completion.purgedBefore);
    await updateListState(database, rootId, {
      isDownloaded: true,
      cursor: changeSequence,
      syncEpoch,
      linkFingerprint,
    });
    await deleteAcknowledgedOperations(transaction, rootId, changeSequence);
  });

  if (formerContent) await requeueMissingContent(transaction, rootId, formerContent);

  const hasOnlyRemoteRows =
    list.isDownloaded && !pull.replacesRows && completion.results.length === 0;
  transaction.dataChanges.push({
    rootId,
    remoteItemIds: hasOnlyRemoteRows ? getHighlightedItemIds(batches) : [],
  });
  return true;
}

async function replaceCrossListLinks(
  { database }: LocalTransaction,
  { rootId, completion }: CompletedPull,
): Promise<void> {
  await database
    .deleteFrom('link')
    .where('rootId', '=', rootId)
    .where('toRootId', '!=', rootId)
    .execute();
  const changes = completion.crossListLinks.map((link): RowChange => ({
    table: 'link',
    eventType: 'INSERT',
    new: link,
    old: null,
  }));
  await storeWrites(database, rootId, convertChangesToWrites(changes));
}

function getHighlightedItemIds(batches: RowBatch[]): string[] {
  if (countItemRows(batches) > MAX_HIGHLIGHTED_ITEMS) return [];
  const itemBatches = batches.filter((batch) => batch.table === 'item');
  return itemBatches.flatMap((batch) => getColumnValues(batch, 'id') as string[]);
}
