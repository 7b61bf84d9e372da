import { MAX_ITEMS_PER_LIST } from '@planner/core/limits';
import { generateId } from '@planner/core/model/ids';
import { getTemplateAttributeDefs } from '@planner/core/model/templates';
import type { Template } from '@planner/core/model/types';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import { NO_PARENT_ID } from '../queries/list-content';
import type { PlannerClient } from '../types';
import { createRootOperations } from './content-operations';
import { insertContent, type InsertContentRequest, type InsertedContent } from './insert-content';

interface NewList {
  title: string;
  template: Template;
}

/** Creates an empty list with the attributes of its template. */
export async function createList(
  client: PlannerClient,
  { title, template, currencyCode }: NewList & { currencyCode: string },
): Promise<{ status: 'accepted'; rootId: string } | Rejection> {
  const rootId = generateId();
  const attributeDefs = getTemplateAttributeDefs(template, currencyCode);
  const result = await client.executeOperations(rootId, [
    { name: 'createList', args: { title, template, attributeDefs } },
  ]);
  return result.status === 'rejected' ? result : { status: 'accepted', rootId };
}

/**
 * Creates a list with the attributes and items of `content`. If the first item is a list's root
 * (`NO_PARENT_ID`), its notes, values and links go to the new root.
 */
export async function createListWithContent(
  client: PlannerClient,
  {
    title,
    template,
    content,
    onProgress,
    beforeInsert,
  }: NewList & Pick<InsertContentRequest, 'content' | 'onProgress' | 'beforeInsert'>,
): Promise<InsertedContent | Rejection> {
  const rootDraft = content.items[0]?.parentId === NO_PARENT_ID ? content.items[0] : undefined;
  const items = rootDraft ? content.items.slice(1) : content.items;
  if (items.length > MAX_ITEMS_PER_LIST) return rejectOperation('tooManyItems');

  const rootId = generateId();
  await beforeInsert?.({ rootId, topItemIds: [rootId] });
  const listResult = await client.executeOperations(rootId, [
    { name: 'createList', args: { title, template, attributeDefs: content.attributeDefs } },
    ...(rootDraft ? createRootOperations(rootId, rootDraft) : []),
  ]);
  if (listResult.status === 'rejected') return listResult;

  const result = await insertContent(client, {
    rootId,
    parentId: rootId,
    parentDraftId: rootDraft?.id,
    content: { attributeDefs: [], items, links: content.links },
    onProgress,
  });
  if (result.status === 'rejected') {
    await client.executeOperations(rootId, [{ name: 'deleteItems', args: { itemIds: [rootId] } }]);
  }
  return result;
}
