import { MAX_ITEMS_PER_LIST } from '@planner/core/limits';
import type { ItemDraft, LinkDraft, ListContent } from '@planner/core/model/drafts';
import { generateId } from '@planner/core/model/ids';
import type { ItemPosition } from '@planner/core/operations/item-position';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import { createYieldPoint } from '@planner/core/scheduling';
import { getAttributeDefs } from '../queries/attribute-defs';
import { getList } from '../queries/lists';
import type { PlannerClient } from '../types';
import { createLinkOperation, splitItemDrafts } from './content-operations';
import { createDeleteOperations } from './item-batches';
import { mergeAttributeDefs } from './merge-attribute-defs';

/** New items of one list. Deleting them deletes everything that was inserted with them. */
export interface Insertion {
  rootId: string;
  topItemIds: string[];
}

export type InsertionListener = (insertion: Insertion) => Promise<void>;

/** Receives the fraction of the items that is stored. */
export type ProgressListener = (fraction: number) => void;

export interface InsertContentRequest {
  rootId: string;
  parentId: string;
  content: ListContent;
  position?: ItemPosition;
  /** An id that `content` uses for the item `parentId`, as a copied list does for its root. */
  parentDraftId?: string;
  onProgress?: ProgressListener;
  /** Awaited before each transaction that creates children of `parentId`. See `trackInsertion`. */
  beforeInsert?: InsertionListener;
}

export interface InsertedContent {
  status: 'accepted';
  rootId: string;
  /** The new children of `parentId`. Deleting them undoes the insertion. */
  topItemIds: string[];
  itemIdsByDraftId: Map<string, string>;
  /** Links that were left out because their target is missing or they would close a cycle. */
  skippedLinkCount: number;
}

/**
 * Creates `content` under an item with new ids, and adds the attributes that the list lacks. Large
 * content takes several transactions. After a rejection, the items created so far go to Trash.
 */
export async function insertContent(
  client: PlannerClient,
  request: InsertContentRequest,
): Promise<InsertedContent | Rejection> {
  const { rootId, parentId, content, parentDraftId, onProgress, beforeInsert } = request;
  const list = await getList(client.database, rootId);
  if (!list) return rejectOperation('listNotFound');
  if (list.itemCount + content.items.length > MAX_ITEMS_PER_LIST)
    return rejectOperation('tooManyItems');

  const merge = mergeAttributeDefs(
    await getAttributeDefs(client.database, rootId),
    content.attributeDefs,
  );
  const mergeResult = await client.executeOperations(rootId, merge.operations);
  if (mergeResult.status === 'rejected') return mergeResult;

  const itemIdsByDraftId = new Map<string, string>(
    parentDraftId ? [[parentDraftId, parentId]] : [],
  );
  function* assignIds(): Generator<ItemDraft> {
    for (const draft of content.items) {
      const id = generateId();
      const values = Object.entries(draft.values ?? {}).map(
        ([defId, value]) => [merge.defIdsByDraftId.get(defId) ?? defId, value] as const,
      );
      const newParentId = itemIdsByDraftId.get(draft.parentId) ?? parentId;
      itemIdsByDraftId.set(draft.id, id);
      yield { ...draft, id, parentId: newParentId, values: Object.fromEntries(values) };
    }
  }

  const yieldIfDue = createYieldPoint();
  const topItemIds: string[] = [];
  let storedCount = 0;
  for (const items of splitItemDrafts(assignIds())) {
    const previousTopId = topItemIds.at(-1);
    const position = previousTopId ? { afterId: previousTopId } : request.position;
    const newTopIds = items.filter((item) => item.parentId === parentId).map((item) => item.id);
    if (newTopIds.length > 0) await beforeInsert?.({ rootId, topItemIds: newTopIds });
    const result = await client.executeOperations(rootId, [
      { name: 'createItems', args: { items, position } },
    ]);
    if (result.status === 'rejected') {
      await deleteInsertions(client, [{ rootId, topItemIds }]);
      return result;
    }
    topItemIds.push(...newTopIds);
    storedCount += items.length;
    onProgress?.(storedCount / content.items.length);
    await yieldIfDue();
  }

  const links = content.links.map((link) => redirectLink(link, rootId, itemIdsByDraftId));
  const skippedLinkCount = await insertLinks(client, rootId, links);
  return { status: 'accepted', rootId, topItemIds, itemIdsByDraftId, skippedLinkCount };
}

/** Moves everything that `insertions` created to Trash. */
export async function deleteInsertions(
  client: PlannerClient,
  insertions: readonly Insertion[],
): Promise<Rejection | null> {
  for (const { rootId, topItemIds } of insertions) {
    const result = await client.executeOperations(rootId, createDeleteOperations(topItemIds));
    if (result.status === 'rejected') return result;
  }
  return null;
}

/** Creates the links that can be created, and returns the number of the others. */
export async function insertLinks(
  client: PlannerClient,
  rootId: string,
  links: LinkDraft[],
): Promise<number> {
  const yieldIfDue = createYieldPoint();
  let skippedLinkCount = 0;
  for (const link of links) {
    const result = await client.executeOperations(rootId, [createLinkOperation(link)]);
    if (result.status === 'rejected') skippedLinkCount += 1;
    await yieldIfDue();
  }
  return skippedLinkCount;
}

/** A link within the content points to the copy of its target, and any other link to the original. */
function redirectLink(
  link: LinkDraft,
  rootId: string,
  itemIdsByDraftId: Map<string, string>,
): LinkDraft {
  const fromId = itemIdsByDraftId.get(link.fromId) ?? link.fromId;
  const toId = itemIdsByDraftId.get(link.toId);
  return toId ? { ...link, fromId, toId, toRootId: rootId } : { ...link, fromId };
}
