import type { RowChange } from '../model/row-change';
import { SYNCED_COLUMNS } from '../model/tables';
import type { Item } from '../model/types';
import type { OperationContext } from './definition';
import type { WarningCode } from './outcome';

/** Returns the items of this list among `itemIds`, deleted ones included. */
export async function getItems(
  context: OperationContext,
  itemIds: readonly string[],
): Promise<Item[]> {
  const { database, preloadedRows } = context;
  const items = preloadedRows
    ? [...new Set(itemIds)].flatMap((id) => preloadedRows.items.get(id) ?? [])
    : await database
        .selectFrom('item')
        .select(SYNCED_COLUMNS.item)
        .where('id', 'in', itemIds)
        .execute();
  // With rootId in the query, a planner that has stale statistics scans the whole list.
  return items.filter((item) => item.rootId === context.rootId);
}

export async function getItem(
  context: OperationContext,
  itemId: string,
): Promise<Item | undefined> {
  const [item] = await getItems(context, [itemId]);
  return item;
}

type StampedItem = Pick<Item, 'id' | 'updatedAt' | 'updatedBy'>;

/** Returns the update that stamps `item` with the time and user, and sets `fields` where they differ. */
export function createItemUpdate<Row extends StampedItem & Partial<Item>>(
  context: OperationContext,
  item: Row,
  fields: Partial<Row> = {},
): RowChange {
  const newRow = { id: item.id, updatedAt: context.timestamp, updatedBy: context.userId } as Row;
  const oldRow = { id: item.id, updatedAt: item.updatedAt, updatedBy: item.updatedBy } as Row;
  for (const field of getChangedFields(item, fields)) {
    newRow[field] = (fields as Row)[field];
    oldRow[field] = item[field];
  }
  return { table: 'item', eventType: 'UPDATE', new: newRow, old: oldRow };
}

/** Like `createItemUpdate`, but returns no change if `item` already has `fields`. */
export function diffItem(
  context: OperationContext,
  item: Item,
  fields: Partial<Item>,
): RowChange[] {
  return getChangedFields(item, fields).length > 0 ? [createItemUpdate(context, item, fields)] : [];
}

function getChangedFields<Row extends object>(row: Row, fields: Partial<Row>): (keyof Row)[] {
  return (Object.keys(fields) as (keyof Row)[]).filter(
    (field) => fields[field] !== undefined && fields[field] !== row[field],
  );
}

export function getTrashWarning(items: readonly Pick<Item, 'deleted'>[]): WarningCode | undefined {
  return items.some((item) => item.deleted) ? 'savedToTrash' : undefined;
}
