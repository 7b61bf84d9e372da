import { findSemanticDef } from '@planner/core/attributes/semantic-defs';
import type { ItemDraft, ListContent } from '@planner/core/model/drafts';
import type { AttributeDef, ValuesByDefId } from '@planner/core/model/types';
import type { ItemPosition } from '@planner/core/operations/item-position';
import type { Operation } from '@planner/core/operations/operation';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import { getAmount } from '@planner/core/quantity/item-quantity';
import {
  createLiteralEntry,
  parseQuickAddText,
  type QuickAddEntry,
} from '@planner/core/quick-add/parse-quick-add-text';
import { getRaisedQuantity, getReusableValues } from '@planner/core/quick-add/reuse-values';
import { forEachInSlices } from '@planner/core/scheduling';
import { indexNextBatch } from '../database/search-index';
import { getAttributeDefs } from '../queries/attribute-defs';
import { findListedItem, foldTitle, getHistoryEntries } from '../queries/item-history';
import { getItem } from '../queries/items';
import { getListedItemSuggestion, type Suggestion } from '../queries/suggestions';
import type { PlannerClient } from '../types';
import { insertContent, type InsertedContent, type ProgressListener } from './insert-content';
import { createValueOperations, prepareAmount } from './item-amount';
import { trackInsertion } from './unfinished-insertions';

export interface Destination {
  rootId: string;
  parentId: string;
  position: ItemPosition;
  /** Values that every new top-level item gets, such as the aisle of a group. */
  presetValues?: ValuesByDefId;
  /** Gives each new item the values of the list's latest item of the same title. */
  reusesValues: boolean;
}

export interface Addition {
  status: 'accepted';
  /** Set if the parent already had an item of that title, into which the entry can be merged. */
  duplicate: Suggestion | null;
}

export async function addEntry(
  client: PlannerClient,
  destination: Destination,
  itemId: string,
  entry: QuickAddEntry,
): Promise<Addition | Rejection> {
  const { database } = client;
  const { rootId, parentId, position, presetValues } = destination;
  const defs = await getAttributeDefs(database, rootId);
  const foldedTitle = foldTitle(entry.title);
  const previousValues = (await getPreviousValues(client, destination, [entry])).get(foldedTitle);
  const scope = { rootId, parentId, includesOtherParents: false };
  const listedItem = previousValues && (await findListedItem(database, scope, foldedTitle));

  const amount = prepareAmount(defs, entry);
  const values = {
    ...getReusableValues(defs, previousValues ?? {}, entry),
    ...presetValues,
    ...amount.values,
  };
  const items = [{ id: itemId, parentId, title: entry.title, values }];
  const result = await client.executeOperations(rootId, [
    ...amount.defOperations,
    { name: 'createItems', args: { items, position } },
  ]);
  if (result.status === 'rejected') return result;
  const duplicate = listedItem ? getListedItemSuggestion(defs, listedItem, entry) : null;
  return { ...result, duplicate };
}

export interface Merge {
  status: 'accepted';
  undoOperations: Operation[];
}

/**
 * Adds `entry` to an item that is already on the list. An unchecked item's quantity rises. A checked
 * item is unchecked and takes the typed amount, since its old amount has been bought.
 */
export async function mergeEntry(
  client: PlannerClient,
  itemId: string,
  entry: QuickAddEntry,
  /** An item that `addEntry` created for the same entry, which the merge replaces. */
  duplicateItemId?: string,
): Promise<Merge | Rejection> {
  const item = await getItem(client.database, itemId);
  if (!item || item.deleted) return rejectOperation('itemNotFound');
  const defs = await getAttributeDefs(client.database, item.rootId);
  const raisedQuantity = getRaisedQuantity(getAmount(defs, item.values), entry);
  const amount = prepareAmount(
    defs,
    item.checked ? entry : { quantity: raisedQuantity, unit: null },
  );

  const unitDef = findSemanticDef(defs, 'unit');
  const replacesUnit = item.checked && entry.quantity !== null && unitDef;
  const values = { ...(replacesUnit && { [unitDef.id]: null }), ...amount.values };
  const oldValues = Object.keys(values).map(
    (defId) => [defId, item.values[defId] ?? null] as const,
  );
  const createCheckedOperations = (checked: boolean): Operation[] =>
    item.checked ? [{ name: 'setChecked', args: { itemIds: [itemId], checked } }] : [];

  const operations = [
    ...amount.defOperations,
    ...createCheckedOperations(false),
    ...createValueOperations(itemId, values),
  ];
  if (duplicateItemId)
    operations.push({ name: 'deleteItems', args: { itemIds: [duplicateItemId] } });
  const result = await client.executeOperations(item.rootId, operations);
  if (result.status === 'rejected') return result;
  return {
    status: 'accepted',
    undoOperations: [
      ...createValueOperations(itemId, Object.fromEntries(oldValues)),
      ...createCheckedOperations(true),
    ],
  };
}

/** Inserts pasted items, and reads each title as if it had been typed. */
export async function addPastedContent(
  client: PlannerClient,
  destination: Destination,
  content: ListContent,
  locale: string,
  onProgress?: ProgressListener,
): Promise<InsertedContent | Rejection> {
  const { rootId, parentId, position, presetValues } = destination;
  let defs = await getAttributeDefs(client.database, rootId);
  const lines: { draft: ItemDraft; entry: QuickAddEntry }[] = [];
  await forEachInSlices(content.items, (draft) => {
    lines.push({ draft, entry: parseDraftTitle(defs, draft, locale) });
  });

  const entries = lines.map((line) => line.entry);
  for (const unit of new Set(entries.flatMap((entry) => entry.unit ?? []))) {
    const { defOperations } = prepareAmount(defs, { quantity: null, unit });
    if (defOperations.length === 0) continue;
    const result = await client.executeOperations(rootId, defOperations);
    if (result.status === 'rejected') return result;
    defs = await getAttributeDefs(client.database, rootId);
  }

  const previousValuesByTitle = await getPreviousValues(client, destination, entries);
  const draftIds = new Set(content.items.map((draft) => draft.id));
  const items: ItemDraft[] = [];
  await forEachInSlices(lines, ({ draft, entry }) => {
    const values = {
      ...getReusableValues(defs, previousValuesByTitle.get(foldTitle(entry.title)) ?? {}, entry),
      ...(!draftIds.has(draft.parentId) && presetValues),
      ...prepareAmount(defs, entry).values,
      ...draft.values,
    };
    items.push({ ...draft, title: entry.title, values });
  });
  return trackInsertion(client.database, 'paste', (beforeInsert) =>
    insertContent(client, {
      rootId,
      parentId,
      position,
      content: { ...content, items },
      onProgress,
      beforeInsert,
    }),
  );
}

/** A line with explicit values comes from an export, in which the title is already final. */
function parseDraftTitle(defs: AttributeDef[], draft: ItemDraft, locale: string): QuickAddEntry {
  const hasValues = Object.keys(draft.values ?? {}).length > 0;
  return findSemanticDef(defs, 'quantity') && !hasValues
    ? parseQuickAddText(draft.title, locale)
    : createLiteralEntry(draft.title);
}

async function getPreviousValues(
  { database }: PlannerClient,
  { rootId, reusesValues }: Destination,
  entries: readonly QuickAddEntry[],
): Promise<Map<string, ValuesByDefId>> {
  if (!reusesValues) return new Map();
  await indexNextBatch(database);
  const foldedTitles = new Set(entries.map((entry) => foldTitle(entry.title)));
  const historyEntries = await getHistoryEntries(database, rootId, [...foldedTitles]);
  return new Map(historyEntries.map(({ foldedTitle, values }) => [foldedTitle, values]));
}
