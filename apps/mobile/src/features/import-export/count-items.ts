import type { ImportedList } from '@planner/core/import/types';

export function countItems(lists: readonly ImportedList[]): number {
  return lists.reduce((sum, list) => sum + list.content.items.length, 0);
}
