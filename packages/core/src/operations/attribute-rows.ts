import type { RowChange } from '../model/row-change';
import { SYNCED_COLUMNS } from '../model/tables';
import type { AttributeDef, AttributeValue, Value } from '../model/types';
import type { OperationContext } from './definition';
import { getSelectedIds, mapItemPages } from './item-pages';

/** Returns the list's definitions in display order, deleted ones included. */
export async function getAllAttributeDefs(context: OperationContext): Promise<AttributeDef[]> {
  if (context.preloadedRows) return context.preloadedRows.attributeDefs;
  return context.database
    .selectFrom('attributeDef')
    .select(SYNCED_COLUMNS.attributeDef)
    .where('rootId', '=', context.rootId)
    .orderBy('position')
    .orderBy('id')
    .execute();
}

export async function getActiveAttributeDefs(context: OperationContext): Promise<AttributeDef[]> {
  return (await getAllAttributeDefs(context)).filter((def) => !def.deleted);
}

export async function getActiveAttributeDef(
  context: OperationContext,
  defId: string,
): Promise<AttributeDef | undefined> {
  return (await getActiveAttributeDefs(context)).find((def) => def.id === defId);
}

/** Returns the value rows of `itemIds`, tombstones included. */
export async function getItemValues(
  { database, preloadedRows }: OperationContext,
  itemIds: readonly string[],
): Promise<AttributeValue[]> {
  if (preloadedRows)
    return [...new Set(itemIds)].flatMap((id) => preloadedRows.valuesByItemId.get(id) ?? []);
  return database
    .selectFrom('attributeValue')
    .select(SYNCED_COLUMNS.attributeValue)
    .where('itemId', 'in', itemIds)
    .execute();
}

/**
 * Returns the updates that set values of `defId` to `newValue`, those of deleted items included.
 * With `oldValue`, only equal values change.
 */
export async function replaceDefValues(
  context: OperationContext,
  { defId, oldValue, newValue }: { defId: string; oldValue?: Value; newValue: Value | null },
): Promise<RowChange[]> {
  const { database, rootId } = context;
  const itemIdQuery = database.selectFrom('item').select('id').where('rootId', '=', rootId);
  return mapItemPages(await getSelectedIds(context, itemIdQuery), async (itemIds) => {
    const rows = await database
      .selectFrom('attributeValue')
      .select(SYNCED_COLUMNS.attributeValue)
      .where('itemId', 'in', itemIds)
      .where('defId', '=', defId)
      .where('value', 'is not', null)
      .execute();
    return rows
      .filter((row) => oldValue === undefined || row.value === oldValue)
      .map((row) => createValueUpdate(row, newValue));
  });
}

export function createValueInsert(row: AttributeValue): RowChange {
  return { table: 'attributeValue', eventType: 'INSERT', new: row, old: null };
}

export function createValueUpdate(row: AttributeValue, value: Value | null): RowChange {
  const key = { itemId: row.itemId, defId: row.defId };
  return {
    table: 'attributeValue',
    eventType: 'UPDATE',
    new: { ...key, value },
    old: { ...key, value: row.value },
  };
}

/** Returns the update that sets `fields` on `def`, or no change if it already has them. */
export function diffAttributeDef(def: AttributeDef, fields: Partial<AttributeDef>): RowChange[] {
  const newRow = { ...def, ...fields };
  if (JSON.stringify(newRow) === JSON.stringify(def)) return [];
  return [{ table: 'attributeDef', eventType: 'UPDATE', new: newRow, old: def }];
}
