import { generateNKeysBetween } from 'fractional-indexing';
import * as yup from 'yup';
import { idSchema } from '../model/field-schemas';
import type { RowChange } from '../model/row-change';
import type { OperationContext } from './definition';
import { createItemUpdate, getItem } from './item-rows';

/**
 * Where an item goes among its siblings. The sortKey is derived each time the operation runs, so it
 * fits the siblings that exist then. If `afterId` has left the parent, the item goes last.
 */
export type ItemPosition = 'first' | 'last' | { afterId: string };

export const itemPositionSchema = yup.lazy((position: unknown) =>
  typeof position === 'string'
    ? yup.string().oneOf(['first', 'last'])
    : yup.object({ afterId: idSchema }).noUnknown(),
);

interface SortKeyRequest {
  parentId: string;
  position: ItemPosition;
  keyCount: number;
  /** The item being moved, which is not its own neighbour. */
  excludedId?: string;
}

interface SortKeyAllocation {
  sortKeys: string[];
  /** New keys for siblings that share the preceding sibling's sortKey and so leave no gap. */
  siblingChanges: RowChange[];
}

export async function allocateSortKeys(
  context: OperationContext,
  { parentId, position, keyCount, excludedId = '' }: SortKeyRequest,
): Promise<SortKeyAllocation> {
  // Deleted siblings count as neighbours, so that they return to their index when restored.
  const siblings = context.database
    .selectFrom('item')
    .select(['id', 'sortKey', 'updatedAt', 'updatedBy'])
    .where('parentId', '=', parentId)
    .where('id', '!=', excludedId);

  if (position === 'first') {
    const first = await siblings.orderBy('sortKey').limit(1).executeTakeFirst();
    return { sortKeys: generateNKeysBetween(null, first?.sortKey, keyCount), siblingChanges: [] };
  }

  const previous = position === 'last' ? undefined : await getItem(context, position.afterId);
  if (previous?.parentId !== parentId) {
    const last = await siblings.orderBy('sortKey', 'desc').limit(1).executeTakeFirst();
    return { sortKeys: generateNKeysBetween(last?.sortKey, null, keyCount), siblingChanges: [] };
  }

  const next = await siblings
    .where('sortKey', '>', previous.sortKey)
    .orderBy('sortKey')
    .limit(1)
    .executeTakeFirst();
  const tiedSiblings = await siblings
    .where('sortKey', '=', previous.sortKey)
    .where('id', '>', previous.id)
    .orderBy('id')
    .execute();
  const sortKeys = generateNKeysBetween(
    previous.sortKey,
    next?.sortKey,
    keyCount + tiedSiblings.length,
  );
  return {
    sortKeys: sortKeys.slice(0, keyCount),
    siblingChanges: tiedSiblings.map((sibling, index) =>
      createItemUpdate(context, sibling, { sortKey: sortKeys[keyCount + index] }),
    ),
  };
}
