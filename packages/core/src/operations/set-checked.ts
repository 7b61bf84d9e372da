import * as yup from 'yup';
import { createArgsSchema, itemIdsSchema, type OperationDefinition } from './definition';
import { diffItem, getItems } from './item-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface SetCheckedArgs {
  itemIds: string[];
  checked: boolean;
}

export const setChecked: OperationDefinition<SetCheckedArgs> = {
  argsSchema: createArgsSchema({ itemIds: itemIdsSchema, checked: yup.boolean().defined() }),

  async run(context, { itemIds, checked }) {
    const items = await getItems(context, itemIds);
    if (items.length === 0) return rejectOperation('itemNotFound');
    const fields = checked ? { checked } : { checked, checkedQuantity: 0 };
    return acceptChanges(items.flatMap((item) => diffItem(context, item, fields)));
  },
};
