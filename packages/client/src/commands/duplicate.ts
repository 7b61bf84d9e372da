import { MAX_LIST_TITLE_LENGTH } from '@planner/core/limits';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import { takeCodePoints } from '@planner/core/text/truncate-text';
import { getItem } from '../queries/items';
import { getListContent } from '../queries/list-content';
import { getList } from '../queries/lists';
import type { PlannerClient } from '../types';
import { createListWithContent } from './create-list';
import { insertContent, type InsertedContent } from './insert-content';

const COPY_SUFFIX = ' copy';

/**
 * Inserts a copy of each subtree right after its original. `itemIds` are in outline order, and one
 * inside another's subtree is copied only as part of it.
 */
export async function duplicateItems(
  client: PlannerClient,
  rootId: string,
  itemIds: readonly string[],
): Promise<{ status: 'accepted'; copyIds: string[] } | Rejection> {
  const copyIds: string[] = [];
  const copiedIds = new Set<string>();
  for (const itemId of itemIds) {
    if (copiedIds.has(itemId)) continue;
    const item = await getItem(client.database, itemId);
    if (!item?.parentId || item.deleted) return rejectOperation('itemNotFound');
    const result = await insertContent(client, {
      rootId,
      parentId: item.parentId,
      position: { afterId: itemId },
      content: await getListContent(client.database, rootId, [itemId]),
    });
    if (result.status === 'rejected') return result;
    copyIds.push(...result.topItemIds);
    for (const copiedId of result.itemIdsByDraftId.keys()) copiedIds.add(copiedId);
  }
  return { status: 'accepted', copyIds };
}

/** The copy belongs to the client's user and is not shared. */
export async function duplicateList(
  client: PlannerClient,
  rootId: string,
): Promise<InsertedContent | Rejection> {
  const list = await getList(client.database, rootId);
  if (!list) return rejectOperation('listNotFound');
  const titleStart = takeCodePoints(list.title, MAX_LIST_TITLE_LENGTH - COPY_SUFFIX.length);
  return createListWithContent(client, {
    title: titleStart + COPY_SUFFIX,
    template: list.template,
    content: await getListContent(client.database, rootId, [rootId]),
  });
}
