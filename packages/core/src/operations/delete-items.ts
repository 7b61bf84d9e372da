import { selectSubtreeIds } from '../model/tree-queries';
import { createArgsSchema, itemIdsSchema, type OperationDefinition } from './definition';
import { getSelectedIds, mapItemPages } from './item-pages';
import { createItemUpdate, getItems } from './item-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface DeleteItemsArgs {
  itemIds: string[];
}

export const DELETION_COLUMNS = [
  'id',
  'deleted',
  'deletedAt',
  'deletionId',
  'updatedAt',
  'updatedBy',
] as const;

/** Soft-deletes subtrees. The operation's id becomes their `deletionId`. Deleting the root deletes the list. */
export const deleteItems: OperationDefinition<DeleteItemsArgs> = {
  argsSchema: createArgsSchema({ itemIds: itemIdsSchema }),

  async run(context, { itemIds }) {
    if (itemIds.includes(context.rootId) && context.role !== 'owner')
      return rejectOperation('ownerOnly');
    const topIds = (await getItems(context, itemIds)).map((item) => item.id);
    if (topIds.length === 0) return rejectOperation('itemNotFound');

    const fields = { deleted: true, deletedAt: context.timestamp, deletionId: context.operationId };
    const subtreeIds = await getSelectedIds(context, selectSubtreeIds(topIds));
    const changes = await mapItemPages(subtreeIds, async (pageIds) => {
      const items = await context.database
        .selectFrom('item')
        .select(DELETION_COLUMNS)
        .where('id', 'in', pageIds)
        .execute();
      return items.map((item) => createItemUpdate(context, item, fields));
    });
    return acceptChanges(changes);
  },
};
