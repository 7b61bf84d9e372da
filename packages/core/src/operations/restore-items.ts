import { findPath, getReachableDependencies } from '../model/dependency-graph';
import { idSchema } from '../model/field-schemas';
import type { RowChange } from '../model/row-change';
import { SYNCED_COLUMNS } from '../model/tables';
import { selectSubtreeIds } from '../model/tree-queries';
import type { Item, Link } from '../model/types';
import {
  createArgsSchema,
  itemIdsSchema,
  type OperationContext,
  type OperationDefinition,
} from './definition';
import { DELETION_COLUMNS } from './delete-items';
import { getSelectedIds, mapItemPages } from './item-pages';
import { allocateSortKeys } from './item-position';
import { createItemUpdate, getItem, getItems } from './item-rows';
import { createLinkUpdate } from './link-rows';
import { acceptChanges, rejectOperation } from './outcome';

export interface RestoreItemsArgs {
  itemIds: string[];
  /** Only items that this `deleteItems` operation deleted are restored. */
  deletionId: string;
}

export const restoreItems: OperationDefinition<RestoreItemsArgs> = {
  argsSchema: createArgsSchema({ itemIds: itemIdsSchema, deletionId: idSchema }),

  async run(context, { itemIds, deletionId }) {
    if (itemIds.includes(context.rootId)) {
      if (context.role !== 'owner') return rejectOperation('ownerOnly');
    } else if ((await getItem(context, context.rootId))?.deleted) {
      return rejectOperation('listNotFound');
    }
    const namedItems = await getItems(context, itemIds);
    if (namedItems.length === 0) return rejectOperation('itemNotFound');
    const topItems = namedItems.filter((item) => item.deletionId === deletionId);
    if (topItems.length === 0) return acceptChanges([]);

    const topIds = topItems.map((item) => item.id);
    const subtreeIds = await getSelectedIds(context, selectSubtreeIds(topIds, deletionId));
    const orphanPositions = await getOrphanPositions(context, topItems, subtreeIds);
    const itemChanges = await mapItemPages(subtreeIds, async (pageIds) => {
      const items = await context.database
        .selectFrom('item')
        .select([...DELETION_COLUMNS, 'parentId', 'sortKey'])
        .where('id', 'in', pageIds)
        .execute();
      return items.map((item) =>
        createItemUpdate(context, item, {
          deleted: false,
          deletedAt: null,
          deletionId: null,
          ...orphanPositions.get(item.id),
        }),
      );
    });

    const dependencies = await getDependencies(context, subtreeIds);
    const linkChanges = await deleteCyclicLinks(context, dependencies, deletionId);
    return acceptChanges(
      itemChanges.concat(linkChanges),
      linkChanges.length > 0 ? 'cyclicLinkRemoved' : undefined,
    );
  },
};

/** An item whose parent stays deleted is appended to the root. */
async function getOrphanPositions(
  context: OperationContext,
  topItems: Item[],
  restoredIds: readonly string[],
): Promise<Map<string, Partial<Pick<Item, 'parentId' | 'sortKey'>>>> {
  const deletedParents = await context.database
    .selectFrom('item')
    .select('id')
    .where(
      'id',
      'in',
      topItems.map((item) => item.parentId ?? context.rootId),
    )
    .where('deleted', '=', true)
    .execute();
  const deletedParentIds = new Set<string | null>(deletedParents.map((parent) => parent.id));
  for (const id of restoredIds) deletedParentIds.delete(id);
  const orphanIds = topItems
    .filter((item) => deletedParentIds.has(item.parentId))
    .map((item) => item.id)
    .sort();
  if (orphanIds.length === 0) return new Map();

  const parentId = context.rootId;
  const { sortKeys } = await allocateSortKeys(context, {
    parentId,
    position: 'last',
    keyCount: orphanIds.length,
  });
  return new Map(orphanIds.map((id, index) => [id, { parentId, sortKey: sortKeys[index] }]));
}

/** Returns the active dependsOn links from `fromIds`, ordered by id. */
async function getDependencies(
  context: OperationContext,
  fromIds: readonly string[],
): Promise<Link[]> {
  const links = await mapItemPages(fromIds, (pageIds) =>
    context.database
      .selectFrom('link')
      .select(SYNCED_COLUMNS.link)
      .where('fromId', 'in', pageIds)
      .where('kind', '=', 'dependsOn')
      .where('deleted', '=', false)
      .execute(),
  );
  return links.sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Every new cycle leaves a restored item through one of `dependencies`, all of which are in this list. */
async function deleteCyclicLinks(
  context: OperationContext,
  dependencies: Link[],
  deletionId: string,
): Promise<RowChange[]> {
  const cyclicLinks: Link[] = [];
  for (const link of dependencies) {
    const target = await context.database
      .selectFrom('item')
      .select('deletionId')
      .where('id', '=', link.toId)
      .executeTakeFirst();
    if (!target || (target.deletionId !== null && target.deletionId !== deletionId)) continue;
    const edges = (await getReachableDependencies(context.database, link.toId, deletionId)).filter(
      (edge) =>
        !cyclicLinks.some(({ fromId, toId }) => fromId === edge.fromId && toId === edge.toId),
    );
    if (findPath(edges, link.toId, link.fromId)) cyclicLinks.push(link);
  }
  return cyclicLinks.map((link) => createLinkUpdate(link, { deleted: true }));
}
