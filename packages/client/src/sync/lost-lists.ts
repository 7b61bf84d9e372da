import type { ListContent } from '@planner/core/model/drafts';
import type { Operation } from '@planner/core/operations/operation';
import {
  createLinkOperation,
  createRootOperations,
  splitItemDrafts,
} from '../commands/content-operations';
import { deleteListRows } from '../database/row-store';
import { getListContent } from '../queries/list-content';
import { getList, type ListOverview } from '../queries/lists';
import { enqueueOperations, RejectionError } from './local-execution';
import { updateListState, type LocalTransaction } from './local-transaction';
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
    for (const link of content.links) {
      await enqueueOperations(transaction, list.rootId, [createLinkOperation(link)]).catch(
        (error: unknown) => {
          if (!(error instanceof RejectionError)) throw error;
        },
      );
    }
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
    ...Array.from(splitItemDrafts(items), (chunk): Operation => ({
      name: 'createItems',
      args: { items: chunk },
    })),
  ];
}
