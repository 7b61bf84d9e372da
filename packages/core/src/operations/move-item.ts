import { idSchema } from '../model/field-schemas';
import { getPathIds } from '../model/tree-queries';
import { createArgsSchema, type OperationDefinition } from './definition';
import { allocateSortKeys, itemPositionSchema, type ItemPosition } from './item-position';
import { diffItem, getItems } from './item-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface MoveItemArgs {
  itemId: string;
  parentId: string;
  position?: ItemPosition;
}

export const moveItem: OperationDefinition<MoveItemArgs> = {
  argsSchema: createArgsSchema({
    itemId: idSchema,
    parentId: idSchema,
    position: itemPositionSchema,
  }),

  async run(context, { itemId, parentId, position = 'last' }) {
    const activeItems = (await getItems(context, [itemId, parentId])).filter((row) => !row.deleted);
    const item = activeItems.find((row) => row.id === itemId);
    if (!item || !activeItems.some((row) => row.id === parentId))
      return rejectOperation('itemNotFound');
    if (
      parentId !== item.parentId &&
      (await getPathIds(context.database, parentId)).includes(itemId)
    ) {
      return rejectOperation('moveIntoItself');
    }

    const { sortKeys, siblingChanges } = await allocateSortKeys(context, {
      parentId,
      position,
      keyCount: 1,
      excludedId: itemId,
    });
    return acceptChanges([
      ...diffItem(context, item, { parentId, sortKey: sortKeys[0] }),
      ...siblingChanges,
    ]);
  },
};
