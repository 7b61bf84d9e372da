import type { ImportedList } from './types';

export function countItems(lists: readonly ImportedList[]): number {
  return lists.reduce((sum, list) => sum + list.content.items.length, 0);
}
