import { countItems } from '@planner/core/import/count-items';
import type { ImportedList } from '@planner/core/import/types';
import type { LinkDraft } from '@planner/core/model/drafts';
import type { Rejection } from '@planner/core/operations/outcome';
import { NO_PARENT_ID } from '../queries/list-content';
import type { PlannerClient } from '../types';
import { createListWithContent } from './create-list';
import {
  deleteInsertions,
  insertContent,
  insertLinks,
  type InsertedContent,
  type Insertion,
  type InsertionListener,
  type ProgressListener,
} from './insert-content';
import { trackInsertion } from './unfinished-insertions';

export interface ImportReceipt {
  status: 'accepted';
  /** The top items that the import created, per list. The top item of a new list is its root. */
  insertions: Insertion[];
  skippedLinkCount: number;
}

/** Appends the items of `list` to the children of `parent`. */
export async function importUnderItem(
  client: PlannerClient,
  list: ImportedList,
  parent: { id: string; rootId: string },
  onProgress?: ProgressListener,
): Promise<ImportReceipt | Rejection> {
  const { id: parentId, rootId } = parent;
  const result = await trackInsertion(client.database, 'import', (beforeInsert) =>
    insertContent(client, { rootId, parentId, content: list.content, onProgress, beforeInsert }),
  );
  if (result.status === 'rejected') return result;
  const { topItemIds, skippedLinkCount } = result;
  return { status: 'accepted', insertions: [{ rootId, topItemIds }], skippedLinkCount };
}

/** Creates one new list per element of `lists`. After a rejection, those created so far go to Trash. */
export function importAsNewLists(
  client: PlannerClient,
  lists: readonly ImportedList[],
  onProgress?: ProgressListener,
): Promise<ImportReceipt | Rejection> {
  return trackInsertion(client.database, 'import', (beforeInsert) =>
    createImportedLists(client, lists, beforeInsert, onProgress),
  );
}

async function createImportedLists(
  client: PlannerClient,
  lists: readonly ImportedList[],
  beforeInsert: InsertionListener,
  onProgress?: ProgressListener,
): Promise<ImportReceipt | Rejection> {
  const receipt: ImportReceipt = { status: 'accepted', insertions: [], skippedLinkCount: 0 };
  const totalCount = countItems(lists);
  const resultsByListId = new Map<string, InsertedContent>();
  let storedCount = 0;
  for (const list of lists) {
    const itemCount = list.content.items.length;
    const result = await createImportedList(client, list, beforeInsert, (fraction) =>
      onProgress?.((storedCount + fraction * itemCount) / totalCount),
    );
    if (result.status === 'rejected') {
      await deleteInsertions(client, receipt.insertions);
      return result;
    }
    storedCount += itemCount;
    resultsByListId.set(list.id, result);
    receipt.insertions.push({ rootId: result.rootId, topItemIds: [result.rootId] });
  }

  // Links follow all lists, because a link's target can be in a later list.
  for (const { id, content } of lists) {
    const source = resultsByListId.get(id);
    if (!source) continue;
    const links = content.links.flatMap(
      (link) => redirectLink(link, source, resultsByListId) ?? [],
    );
    receipt.skippedLinkCount += content.links.length - links.length;
    receipt.skippedLinkCount += await insertLinks(client, source.rootId, links);
  }
  return receipt;
}

function createImportedList(
  client: PlannerClient,
  { id, title, notes, values, template, content }: ImportedList,
  beforeInsert: InsertionListener,
  onProgress: ProgressListener,
): Promise<InsertedContent | Rejection> {
  const root = { id, parentId: NO_PARENT_ID, title, notes, values };
  return createListWithContent(client, {
    title,
    template,
    content: { attributeDefs: content.attributeDefs, items: [root, ...content.items], links: [] },
    onProgress,
    beforeInsert,
  });
}

function redirectLink(
  link: LinkDraft,
  source: InsertedContent,
  resultsByListId: Map<string, InsertedContent>,
): LinkDraft | null {
  const target = resultsByListId.get(link.toRootId);
  const fromId = source.itemIdsByDraftId.get(link.fromId);
  const toId = target?.itemIdsByDraftId.get(link.toId);
  return target && fromId && toId
    ? { fromId, toId, toRootId: target.rootId, kind: link.kind }
    : null;
}
