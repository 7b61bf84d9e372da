import { findSemanticDef } from '@planner/core/attributes/semantic-defs';
import type { AttributeDef, ValuesByDefId } from '@planner/core/model/types';
import { getAmount } from '@planner/core/quantity/item-quantity';
import type { QuickAddEntry } from '@planner/core/quick-add/parse-quick-add-text';
import { getRaisedQuantity, getReusableValues } from '@planner/core/quick-add/reuse-values';
import type { LocalDatabase } from '../database/schema';
import { indexNextBatch } from '../database/search-index';
import { getAttributeDefs } from './attribute-defs';
import {
  findListedItem,
  findMatchingTitles,
  findRemovedTitles,
  getHistoryEntries,
  type ListedItem,
} from './item-history';

const MAX_MATCHING_SUGGESTIONS = 6;
const MAX_REMOVED_SUGGESTIONS = 40;

export type Suggestion =
  | { type: 'create'; title: string; values: ValuesByDefId; isRemovable: boolean }
  | { type: 'uncheck'; title: string; item: ListedItem }
  | { type: 'raise'; title: string; item: ListedItem; raisedQuantity: number };

export interface SuggestionRequest {
  rootId: string;
  parentId: string;
  /** In a shopping list a title names one product, wherever it is and whenever it is added. */
  isShoppingList: boolean;
  entry: QuickAddEntry;
}

/** With an empty title, a shopping list suggests what was cleared from it. */
export async function getSuggestions(
  database: LocalDatabase,
  { rootId, parentId, isShoppingList, entry }: SuggestionRequest,
): Promise<Suggestion[]> {
  if (entry.title === '' && !isShoppingList) return [];
  // One batch covers recent edits. The backlog of a large download must not delay typing.
  await indexNextBatch(database);
  const titles =
    entry.title === ''
      ? await findRemovedTitles(database, rootId, MAX_REMOVED_SUGGESTIONS)
      : await findMatchingTitles(database, rootId, entry.title, MAX_MATCHING_SUGGESTIONS);
  if (titles.length === 0) return [];

  const defs = await getAttributeDefs(database, rootId);
  const scope = { rootId, parentId, includesOtherParents: isShoppingList };
  const suggestions: Suggestion[] = [];
  for (const historyEntry of await getHistoryEntries(database, rootId, titles)) {
    const { foldedTitle, title, values, isDeleted } = historyEntry;
    const item = entry.title === '' ? null : await findListedItem(database, scope, foldedTitle);
    suggestions.push(
      (item && getListedItemSuggestion(defs, item, entry)) ?? {
        type: 'create',
        title,
        values: getReusableValues(defs, values, entry),
        isRemovable: isDeleted,
      },
    );
  }
  return suggestions;
}

/** Returns how `entry` can be merged into `item`, or null if it cannot. */
export function getListedItemSuggestion(
  defs: readonly AttributeDef[],
  item: ListedItem,
  entry: QuickAddEntry,
): Suggestion | null {
  const { title } = item;
  if (item.checked) return { type: 'uncheck', title, item };
  if (!findSemanticDef(defs, 'quantity')) return null;
  const raisedQuantity = getRaisedQuantity(getAmount(defs, item.values), entry);
  return raisedQuantity === null ? null : { type: 'raise', title, item, raisedQuantity };
}
