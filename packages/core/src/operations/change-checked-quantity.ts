import * as yup from 'yup';
import { findSemanticDef } from '../attributes/semantic-defs';
import { NUMBER_DECIMAL_COUNT, roundToDecimals } from '../attributes/value-schema';
import { MAX_NUMERIC_VALUE } from '../limits';
import { idSchema } from '../model/field-schemas';
import { getActiveAttributeDefs, getItemValues } from './attribute-rows';
import { createArgsSchema, type OperationContext, type OperationDefinition } from './definition';
import { diffItem, getItem } from './item-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface ChangeCheckedQuantityArgs {
  itemId: string;
  /** An increment, so that the changes of two shoppers add up. */
  delta: number;
}

export const changeCheckedQuantity: OperationDefinition<ChangeCheckedQuantityArgs> = {
  argsSchema: createArgsSchema({
    itemId: idSchema,
    delta: yup.number().defined().min(-MAX_NUMERIC_VALUE).max(MAX_NUMERIC_VALUE),
  }),

  async run(context, { itemId, delta }) {
    const item = await getItem(context, itemId);
    if (!item) return rejectOperation('itemNotFound');
    const quantity = await getQuantity(context, itemId);
    const previousQuantity = item.checked ? quantity : Math.min(item.checkedQuantity, quantity);
    const unclampedQuantity = roundToDecimals(previousQuantity + delta, NUMBER_DECIMAL_COUNT);
    const checkedQuantity = Math.min(Math.max(unclampedQuantity, 0), quantity);
    return acceptChanges(
      diffItem(context, item, { checkedQuantity, checked: unclampedQuantity >= quantity }),
    );
  },
};

async function getQuantity(context: OperationContext, itemId: string): Promise<number> {
  const quantityDef = findSemanticDef(await getActiveAttributeDefs(context), 'quantity');
  const values = await getItemValues(context, [itemId]);
  const quantity = values.find((row) => row.defId === quantityDef?.id)?.value;
  return typeof quantity === 'number' ? quantity : 1;
}
