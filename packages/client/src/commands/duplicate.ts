import { MAX_LIST_TITLE_LENGTH } from '@planner/core/limits';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import { takeCodePoints } from '@planner/core/text/truncate-text';
import { getItem } from '../queries/items';
import { getListContent } from '../queries/list-content';
import { getList } from '../queries/lists';
import type { PlannerClient } from '../types';
import { createListWithContent } from './create-list';
import {
  deleteInsertions,
  insertContent,
  type InsertContentRequest,
  type InsertedContent,
  type ProgressListener,
} from './insert-content';
import { trackInsertion } from './unfinished-insertions';

const COPY_SUFFIX = ' copy';

/**
 * Inserts a copy of each subtree right after its original. `itemIds` are in outline order, and one
 * inside another's subtree is copied only as part of it. After a rejection, the copies so far go to Trash.
 */
export function duplicateItems(
  client: PlannerClient,
  rootId: string,
  itemIds: readonly string[],
  onProgress?: ProgressListener,
): Promise<{ status: 'accepted'; copyIds: string[] } | Rejection> {
  return trackInsertion(client.database, 'copy', async (beforeInsert) => {
    const copyIds: string[] = [];
    const copiedIds = new Set<string>();
    for (const [index, itemId] of itemIds.entries()) {
      if (copiedIds.has(itemId)) continue;
      const result = await duplicateItem(client, itemId, {
        rootId,
        beforeInsert,
        onProgress: (fraction) => onProgress?.((index + fraction) / itemIds.length),
      });
      if (result.status === 'rejected') {
        await deleteInsertions(client, [{ rootId, topItemIds: copyIds }]);
        return result;
      }
      copyIds.push(...result.topItemIds);
      for (const copiedId of result.itemIdsByDraftId.keys()) copiedIds.add(copiedId);
    }
    return { status: 'accepted', copyIds };
  });
}

async function duplicateItem(
  client: PlannerClient,
  itemId: string,
  request: Pick<InsertContentRequest, 'rootId' | 'beforeInsert' | 'onProgress'>,
): Promise<InsertedContent | Rejection> {
  const item = await getItem(client.database, itemId);
  if (!item?.parentId || item.deleted) return rejectOperation('itemNotFound');
  return insertContent(client, {
    ...request,
    parentId: item.parentId,
    position: { afterId: itemId },
    content: await getListContent(client.database, request.rootId, [itemId]),
  });
}

/** The copy belongs to the client's user and is not shared. */
export async function duplicateList(
  client: PlannerClient,
  rootId: string,
  onProgress?: ProgressListener,
): Promise<InsertedContent | Rejection> {
  const list = await getList(client.database, rootId);
  if (!list) return rejectOperation('listNotFound');
  const titleStart = takeCodePoints(list.title, MAX_LIST_TITLE_LENGTH - COPY_SUFFIX.length);
  const content = await getListContent(client.database, rootId, [rootId]);
  return trackInsertion(client.database, 'copy', (beforeInsert) =>
    createListWithContent(client, {
      title: titleStart + COPY_SUFFIX,
      template: list.template,
      content,
      onProgress,
      beforeInsert,
    }),
  );
}
