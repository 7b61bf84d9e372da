import * as yup from 'yup';
import { getValueSchema } from '../attributes/value-schema';
import { groupByKey } from '../collections';
import { defIdSchema, getValidationError } from '../model/field-schemas';
import type { RowChange } from '../model/row-change';
import type { AttributeDef, AttributeValue, Item, Value } from '../model/types';
import {
  createValueInsert,
  createValueUpdate,
  getActiveAttributeDefs,
  getItemValues,
} from './attribute-rows';
import { createArgsSchema, itemIdsSchema, type OperationDefinition } from './definition';
import { createItemUpdate, getItems, getTrashWarning } from './item-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface SetAttributeValueArgs {
  itemIds: string[];
  defId: string;
  /** Null clears the value. */
  value: Value | null;
}

export const setAttributeValue: OperationDefinition<SetAttributeValueArgs> = {
  argsSchema: createArgsSchema({
    itemIds: itemIdsSchema,
    defId: defIdSchema,
    value: yup.mixed().defined().nullable(),
  }),

  async run(context, { itemIds, defId, value }) {
    const defs = await getActiveAttributeDefs(context);
    const def = defs.find((candidate) => candidate.id === defId);
    if (!def) return rejectOperation('attributeNotFound');
    const error = value === null ? null : getValidationError(getValueSchema(def), value);
    if (error) return rejectOperation('invalid', `value: ${error}`);
    const items = await getItems(context, itemIds);
    if (items.length === 0) return rejectOperation('itemNotFound');

    const rowsByItemId = groupByKey(await getItemValues(context, itemIds), (row) => row.itemId);
    const changes: RowChange[] = [];
    for (const item of items) {
      const rows = rowsByItemId.get(item.id) ?? [];
      const row = rows.find((candidate) => candidate.defId === defId);
      if ((row?.value ?? null) === value) continue;
      changes.push(
        row
          ? createValueUpdate(row, value)
          : createValueInsert({ itemId: item.id, defId, rootId: context.rootId, value }),
        createItemUpdate(context, item, getCheckedFields(item, def, value)),
      );
      if (def.semanticType === 'price' && value !== null)
        changes.push(...clearOtherPrices(rows, defs, defId));
    }
    return acceptChanges(changes, getTrashWarning(items));
  },
};

/** Lowering the quantity to what is already picked up checks the item. */
function getCheckedFields(item: Item, def: AttributeDef, value: Value | null): Partial<Item> {
  const isComplete =
    def.semanticType === 'quantity' &&
    item.checkedQuantity > 0 &&
    item.checkedQuantity >= Number(value ?? 1);
  return isComplete ? { checked: true } : {};
}

function clearOtherPrices(
  rows: AttributeValue[],
  defs: AttributeDef[],
  keptDefId: string,
): RowChange[] {
  const otherPriceDefIds = defs
    .filter((def) => def.semanticType === 'price' && def.id !== keptDefId)
    .map((def) => def.id);
  return rows
    .filter((row) => row.value !== null && otherPriceDefIds.includes(row.defId))
    .map((row) => createValueUpdate(row, null));
}
