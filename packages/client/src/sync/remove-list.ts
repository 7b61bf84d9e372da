import type { QueuedOperation } from '@planner/core/protocol/sync';
import { deleteListRows } from '../database/row-store';
import { getListState, type LocalTransaction } from './local-transaction';
import { getListTitle, recordRejections, type RejectedOperation } from './rejected-operations';

/** Removes everything of a list from the device, except the text of operations that were not accepted. */
export async function removeList(transaction: LocalTransaction, rootId: string): Promise<void> {
  const { database } = transaction;
  const list = await getListState(database, rootId);
  const title = await getListTitle(transaction, rootId);
  const unsentRows = await database
    .selectFrom('pendingOp')
    .select('payload')
    .where('rootId', '=', rootId)
    .where('acceptedSequence', 'is', null)
    .execute();
  const rejections = unsentRows.map(({ payload }): RejectedOperation => ({
    operation: JSON.parse(payload) as QueuedOperation,
    code: 'listNotFound',
  }));
  await recordRejections(transaction, rootId, rejections);

  for (const table of ['list', 'pendingOp', 'preference', 'itemHistory'] as const) {
    await database.deleteFrom(table).where('rootId', '=', rootId).execute();
  }
  await deleteListRows(database, rootId);
  transaction.dataChanges.push({ rootId, remoteItemIds: [] });
  if (list?.isDownloaded) transaction.notices.push({ type: 'listRemoved', rootId, title });
}
