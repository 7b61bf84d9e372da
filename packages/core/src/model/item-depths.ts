import type { ItemDraft } from './drafts';

/** Returns the depth of each element of `items`, which are in preorder. Top-level items have depth 1. */
export function getItemDepths(items: readonly ItemDraft[]): number[] {
  const ancestorIds: string[] = [];
  return items.map((item) => {
    ancestorIds.length = ancestorIds.lastIndexOf(item.parentId) + 1;
    return ancestorIds.push(item.id);
  });
}
