import type { ItemDraft } from '../../model/drafts';
import { forEachInSlices, mapInSlices } from '../../scheduling';
import { getParentItemNumber } from './hierarchy-cells';

export interface TreeNode {
  item: ItemDraft;
  level: number | null;
  itemNumber: string | null;
}

/** Sets each `parentId` to the nearest earlier item with a lower level. A null level is top-level. */
export function nestByLevel(nodes: readonly TreeNode[]): Promise<ItemDraft[]> {
  const ancestors: { id: string; level: number }[] = [];
  return mapInSlices(nodes, ({ item, level }) => {
    if (level === null) {
      ancestors.length = 0;
      return item;
    }
    while ((ancestors.at(-1)?.level ?? -Infinity) >= level) ancestors.pop();
    item.parentId = ancestors.at(-1)?.id ?? item.parentId;
    ancestors.push({ id: item.id, level });
    return item;
  });
}

/**
 * Sets each `parentId` from dotted item numbers and returns the items in preorder. Rows can be in
 * any order. An item whose parent is missing goes to its nearest ancestor.
 */
export async function nestByItemNumber<Node extends TreeNode>(
  nodes: readonly Node[],
  reportMissingParent: (node: Node, parentNumber: string) => void,
): Promise<ItemDraft[]> {
  // A repeated number starts at its first row. Later rows replace it as they pass.
  const itemsByNumber = new Map<string | null, ItemDraft>();
  await forEachInSlices(nodes, ({ itemNumber, item }) => {
    if (!itemsByNumber.has(itemNumber)) itemsByNumber.set(itemNumber, item);
  });
  const childrenByParent = new Map<ItemDraft | undefined, ItemDraft[]>();
  await forEachInSlices(nodes, (node) => {
    itemsByNumber.set(node.itemNumber, node.item);
    let parentNumber = getParentItemNumber(node.itemNumber ?? '');
    if (parentNumber && !itemsByNumber.has(parentNumber)) reportMissingParent(node, parentNumber);
    while (parentNumber && !itemsByNumber.has(parentNumber)) {
      parentNumber = getParentItemNumber(parentNumber);
    }
    const parent = itemsByNumber.get(parentNumber);
    if (parent) node.item.parentId = parent.id;
    const siblings = childrenByParent.get(parent);
    if (siblings) siblings.push(node.item);
    else childrenByParent.set(parent, [node.item]);
  });

  const items: ItemDraft[] = [];
  const stack = childrenByParent.get(undefined)?.reverse() ?? [];
  for (let item = stack.pop(); item; item = stack.pop()) {
    items.push(item);
    for (const child of childrenByParent.get(item)?.reverse() ?? []) stack.push(child);
  }
  return items;
}
