import type { RowChange } from '../model/row-change';
import { SYNCED_COLUMNS } from '../model/tables';
import type { AttributeDef, AttributeValue, Value } from '../model/types';
import type { OperationContext } from './definition';

/** Returns the list's definitions in display order, deleted ones included. */
export function getAllAttributeDefs(context: OperationContext): Promise<AttributeDef[]> {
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
export function getItemValues(
  context: OperationContext,
  itemIds: readonly string[],
): Promise<AttributeValue[]> {
  return context.database
    .selectFrom('attributeValue')
    .select(SYNCED_COLUMNS.attributeValue)
    .where('itemId', 'in', itemIds)
    .execute();
}

/** Returns every value of `defId` in the list, those of deleted items included. */
export function getDefValues(context: OperationContext, defId: string): Promise<AttributeValue[]> {
  return context.database
    .selectFrom('item')
    .crossJoin('attributeValue')
    .select(['itemId', 'defId', 'attributeValue.rootId', 'value'])
    .where('item.rootId', '=', context.rootId)
    .whereRef('itemId', '=', 'item.id')
    .where('defId', '=', defId)
    .where('value', 'is not', null)
    .execute();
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
