import type { RowChange } from '@planner/core/model/row-change';
import type { Item } from '@planner/core/model/types';
import { isItemEdit, type VersionedItemEdit } from './item-statements';
import type { ValidatedOperation } from './push-request';

const MAX_BUFFERED_ITEM_COUNT = 1_000;

/** Consecutive operations. Those with `itemIds` read and update these items and nothing else. */
export interface OperationGroup {
  operations: ValidatedOperation[];
  itemIds: string[] | null;
}

/** Joins consecutive edits of item fields, which make up most of an offline queue. */
export function groupOperations(operations: ValidatedOperation[]): OperationGroup[] {
  const groups: OperationGroup[] = [];
  for (const operation of operations) {
    const itemIds = getEditedItemIds(operation);
    const group = groups.at(-1);
    if (itemIds && group?.itemIds && group.itemIds.length < MAX_BUFFERED_ITEM_COUNT) {
      group.operations.push(operation);
      group.itemIds.push(...itemIds);
    } else {
      groups.push({ operations: [operation], itemIds });
    }
  }
  return groups;
}

function getEditedItemIds({ operation }: ValidatedOperation): string[] | null {
  if (operation?.name === 'updateItem') return [operation.args.itemId];
  if (operation?.name === 'setChecked') return [...operation.args.itemIds];
  return null;
}

/** Returns the items that `operations` edit, or null unless they form one group of item edits. */
export function getBufferedItemIds(operations: ValidatedOperation[]): string[] | null {
  const groups = groupOperations(operations);
  return groups.length === 1 ? (groups[0]?.itemIds ?? null) : null;
}

/** Lets a group of operations run with one read before it and one write after it. */
export interface ItemBuffer {
  /** The items with every applied change. */
  items: ReadonlyMap<string, Item>;
  applyChanges(changes: RowChange[]): void;
  /** Returns the id and the changed columns of each changed item. */
  getEdits(): VersionedItemEdit[];
}

/** The edits are stamped with `version`. */
export function createItemBuffer(rows: Item[], version: number): ItemBuffer {
  const items = new Map(rows.map((row) => [row.id, row]));
  const edits = new Map<string, VersionedItemEdit>();

  function applyChange(change: RowChange): void {
    const edit = change.table === 'item' && change.eventType === 'UPDATE' ? change.new : null;
    const item = edit && items.get(edit.id);
    if (!item || !isItemEdit(edit)) {
      throw new Error(`${change.eventType} on "${change.table}" is not an edit of a buffered item`);
    }
    items.set(item.id, { ...item, ...edit });
    edits.set(item.id, { ...edits.get(item.id), ...edit, version });
  }

  return {
    items,
    applyChanges: (changes) => changes.forEach(applyChange),
    getEdits: () => [...edits.values()],
  };
}
