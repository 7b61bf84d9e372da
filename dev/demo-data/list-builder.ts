import { splitIntoChunks } from '@planner/core/collections';
import { MAX_ITEMS_PER_OPERATION } from '@planner/core/limits';
import type { ItemDraft } from '@planner/core/model/drafts';
import { generateId } from '@planner/core/model/ids';
import { getTemplateAttributeDefs } from '@planner/core/model/templates';
import type { Operation } from '@planner/core/operations/operation';
import type { DemoList } from './types';

const DEMO_CURRENCY_CODE = 'EUR';

/** A `DemoList` with generated ids. */
export interface BuiltList {
  source: DemoList;
  rootId: string;
  /** In preorder. */
  items: ItemDraft[];
}

export interface ItemReference {
  rootId: string;
  itemId: string;
}

export function buildList(source: DemoList): BuiltList {
  const rootId = generateId();
  const items: ItemDraft[] = [];
  const stack = source.items.map((item) => ({ item, parentId: rootId })).reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { children = [], ...fields } =
      typeof entry.item === 'string' ? { title: entry.item } : entry.item;
    const id = generateId();
    items.push({ ...fields, id, parentId: entry.parentId });
    for (const child of [...children].reverse()) stack.push({ item: child, parentId: id });
  }
  return { source, rootId, items };
}

/** Finds a list by title, or with `itemTitle` the first item of that title in it. */
export function findItem(
  lists: readonly BuiltList[],
  listTitle: string,
  itemTitle?: string,
): ItemReference {
  const list = lists.find(({ source }) => source.title === listTitle);
  if (!list) throw new Error(`No list has listTitle "${listTitle}"`);
  if (itemTitle === undefined) return { rootId: list.rootId, itemId: list.rootId };
  const item = list.items.find(({ title }) => title === itemTitle);
  if (!item) throw new Error(`No item of "${listTitle}" has itemTitle "${itemTitle}"`);
  return { rootId: list.rootId, itemId: item.id };
}

/** Returns the operations that create `list`. Its links can point into `otherLists`. */
export function getListOperations(list: BuiltList, otherLists: readonly BuiltList[]): Operation[] {
  const { title, template, notes, extraAttributeDefs = [], links = [] } = list.source;
  const attributeDefs = [
    ...getTemplateAttributeDefs(template, DEMO_CURRENCY_CODE),
    ...extraAttributeDefs,
  ];
  const operations: Operation[] = [
    { name: 'createList', args: { title, template, attributeDefs } },
  ];
  if (notes) operations.push({ name: 'updateItem', args: { itemId: list.rootId, notes } });
  for (const items of splitIntoChunks(list.items, MAX_ITEMS_PER_OPERATION)) {
    operations.push({ name: 'createItems', args: { items } });
  }
  for (const { from, kind, to, toList = title } of links) {
    const fromId = findItem([list], title, from).itemId;
    const target = findItem([list, ...otherLists], toList, to);
    operations.push({
      name: 'createLink',
      args: { fromId, kind, toId: target.itemId, toRootId: target.rootId },
    });
  }
  return operations;
}
