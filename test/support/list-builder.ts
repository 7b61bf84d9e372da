import { createList } from '@planner/client/commands/create-list';
import { insertContent } from '@planner/client/commands/insert-content';
import { getChildren } from '@planner/client/queries/items';
import type { PlannerClient } from '@planner/client/types';
import type { ItemDraft } from '@planner/core/model/drafts';
import { generateId } from '@planner/core/model/ids';
import type { Template, ValuesByDefId } from '@planner/core/model/types';
import type { OperationArgs, OperationName, Operation } from '@planner/core/operations/operation';

/** A title, or an item with details. */
export type TestItem =
  | string
  | {
      title: string;
      notes?: string;
      checked?: boolean;
      values?: ValuesByDefId;
      children?: TestItem[];
    };

export interface TestListOptions {
  title?: string;
  template?: Template;
  items?: TestItem[];
}

/** Creates a list through real operations. `ids` maps each title to the id of its last item. */
export async function createTestList(
  client: PlannerClient,
  { title = 'Test list', template = 'blank', items = [] }: TestListOptions = {},
) {
  const list = await createList(client, { title, template, currencyCode: 'EUR' });
  if (list.status === 'rejected')
    throw new Error(`createList was rejected: ${JSON.stringify(list)}`);
  const { rootId } = list;

  const drafts: ItemDraft[] = [];
  appendDrafts(drafts, items, rootId);
  const content = { attributeDefs: [], items: drafts, links: [] };
  const result = await insertContent(client, { rootId, parentId: rootId, content });
  if (result.status === 'rejected')
    throw new Error(`insertContent was rejected: ${JSON.stringify(result)}`);
  const ids = Object.fromEntries(
    drafts.map((draft) => [draft.title, result.itemIdsByDraftId.get(draft.id)!]),
  );
  return { rootId, ids };
}

function appendDrafts(drafts: ItemDraft[], items: TestItem[], parentId: string): void {
  for (const item of items) {
    const { children = [], ...fields } = typeof item === 'string' ? { title: item } : item;
    const id = String(drafts.length);
    drafts.push({ ...fields, id, parentId });
    appendDrafts(drafts, children, id);
  }
}

export function executeOperation<Name extends OperationName>(
  client: PlannerClient,
  rootId: string,
  name: Name,
  args: OperationArgs<Name>,
) {
  return client.executeOperations(rootId, [{ name, args } as Operation]);
}

/** Appends an item to the root of the list. */
export function addItem(client: PlannerClient, rootId: string, title: string, notes?: string) {
  const items = [{ id: generateId(), parentId: rootId, title, notes }];
  return executeOperation(client, rootId, 'createItems', { items });
}

export async function getChildTitles(client: PlannerClient, parentId: string): Promise<string[]> {
  return (await getChildren(client.database, parentId)).map((item) => item.title);
}
