import type { RowChange } from '@planner/core/model/row-change';
import { SYNCED_COLUMNS } from '@planner/core/model/tables';
import type { Item } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { ServerDatabase } from '../database/schema';
import type { ValidatedOperation } from './push-request';

const MAX_BUFFERED_ITEM_COUNT = 1_000;

type ItemUpdate = Extract<RowChange, { table: 'item'; eventType: 'UPDATE' }>;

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

/** Lets a group of operations run with one read before it and one write after it. */
export interface ItemBuffer {
  /** The items with every applied change. */
  items: ReadonlyMap<string, Item>;
  applyChanges(changes: RowChange[]): void;
  /** Returns one update per changed item. */
  getMergedChanges(): RowChange[];
}

export async function loadItemBuffer(
  transaction: ServerDatabase,
  itemIds: string[],
): Promise<ItemBuffer> {
  const rows = await transaction
    .selectFrom('item')
    .select(SYNCED_COLUMNS.item)
    .where('id', '=', sql<string>`any(${itemIds})`)
    .execute();
  const items = new Map<string, Item>(rows.map((item) => [item.id, item]));
  const updates = new Map<string, ItemUpdate>();

  function applyChange(change: RowChange): void {
    const item = change.table === 'item' && change.new && items.get(change.new.id);
    if (!item || change.table !== 'item' || change.eventType !== 'UPDATE') {
      throw new Error(
        `${change.eventType} on "${change.table}" is not an update of a buffered item`,
      );
    }
    const earlierUpdate = updates.get(item.id);
    items.set(item.id, { ...item, ...change.new });
    updates.set(item.id, {
      ...change,
      new: { ...earlierUpdate?.new, ...change.new },
      old: { ...change.old, ...earlierUpdate?.old },
    });
  }

  return {
    items,
    applyChanges: (changes) => changes.forEach(applyChange),
    getMergedChanges: () => [...updates.values()],
  };
}
