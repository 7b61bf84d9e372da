import type { ItemDraft, ListContent } from '@planner/core/model/drafts';
import { findRow, type RowBatch } from '@planner/core/model/row-batch';
import type { Operation } from '@planner/core/operations/operation';
import {
  createLinkOperation,
  createRootOperations,
  splitItemDrafts,
} from '../commands/content-operations';
import { deleteListRows } from '../database/row-store';
import type { LocalDatabase } from '../database/schema';
import { getListContent } from '../queries/list-content';
import { getList, type ListOverview } from '../queries/lists';
import { enqueueOperations, RejectionError } from './local-execution';
import { updateListState, type ListState, type LocalTransaction } from './local-transaction';
import { removeList } from './remove-list';

/**
 * Queues the upload of owned lists that a restored server lacks. Their rows, with the effects of
 * pending operations, become new operations with the same item ids. Trash is not uploaded.
 */
export async function requeueLostLists(
  transaction: LocalTransaction,
  rootIds: readonly string[],
): Promise<void> {
  const { database } = transaction;
  const lostLists: { list: ListOverview; content: ListContent }[] = [];
  for (const rootId of rootIds) {
    const list = await getList(database, rootId);
    if (!list || list.deleted) await removeList(transaction, rootId);
    else lostLists.push({ list, content: await getListContent(database, rootId, [rootId]) });
  }

  for (const { list, content } of lostLists) {
    await database.deleteFrom('pendingOp').where('rootId', '=', list.rootId).execute();
    await deleteListRows(database, list.rootId);
    await updateListState(database, list.rootId, { cursor: 0, syncEpoch: null });
    await enqueueOperations(transaction, list.rootId, createUploadOperations(list, content));
  }

  // Links follow the items of all lists, because a link can point into another lost list.
  for (const { list, content } of lostLists) {
    await enqueueUnlessRejected(transaction, list.rootId, content.links.map(createLinkOperation));
  }
}

/**
 * Returns the device's content of `list` if `snapshot` is another device's upload of it, and
 * otherwise null. The root of such an upload has a new `createdAt`.
 */
export async function getContentOfReuploadedList(
  database: LocalDatabase,
  { rootId, role, isDownloaded, syncEpoch }: ListState,
  snapshot: readonly RowBatch[],
): Promise<ListContent | null> {
  if (role !== 'owner' || !isDownloaded || syncEpoch === null) return null;
  const serverRoot = snapshot
    .filter((batch) => batch.table === 'item')
    .map((batch) => findRow(batch, 'id', rootId))
    .find(Boolean);
  const localRoot = await database
    .selectFrom('item')
    .select('createdAt')
    .where('id', '=', rootId)
    .executeTakeFirst();
  if (localRoot?.createdAt === serverRoot?.createdAt) return null;
  return getListContent(database, rootId, [rootId]);
}

/** Queues the definitions, items and links of `content` that the list lacks. Existing ids change nothing. */
export function requeueMissingContent(
  transaction: LocalTransaction,
  rootId: string,
  content: ListContent,
): Promise<void> {
  return enqueueUnlessRejected(transaction, rootId, [
    ...content.attributeDefs.map((args): Operation => ({ name: 'createAttributeDef', args })),
    ...createItemOperations(content.items.slice(1)),
    ...content.links.map(createLinkOperation),
  ]);
}

async function enqueueUnlessRejected(
  transaction: LocalTransaction,
  rootId: string,
  operations: readonly Operation[],
): Promise<void> {
  for (const operation of operations) {
    await enqueueOperations(transaction, rootId, [operation]).catch((error: unknown) => {
      if (!(error instanceof RejectionError)) throw error;
    });
  }
}

function createUploadOperations(
  { rootId, title, template }: ListOverview,
  content: ListContent,
): Operation[] {
  const [root, ...items] = content.items;
  return [
    { name: 'createList', args: { title, template, attributeDefs: content.attributeDefs } },
    ...(root ? createRootOperations(rootId, root) : []),
    ...createItemOperations(items),
  ];
}

function createItemOperations(items: ItemDraft[]): Operation[] {
  return Array.from(splitItemDrafts(items), (chunk) => ({
    name: 'createItems',
    args: { items: chunk },
  }));
}
