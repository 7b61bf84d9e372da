import { splitIntoChunks } from '@planner/core/collections';
import { MAX_ITEMS_PER_OPERATION } from '@planner/core/limits';
import type { Operation } from '@planner/core/operations/operation';

/** Splits a bulk action on any number of items into operations within `MAX_ITEMS_PER_OPERATION`. */
export function createBulkOperations(
  itemIds: readonly string[],
  createOperation: (itemIds: string[]) => Operation,
): Operation[] {
  return splitIntoChunks(itemIds, MAX_ITEMS_PER_OPERATION).map(createOperation);
}

export function createDeleteOperations(itemIds: readonly string[]): Operation[] {
  return createBulkOperations(itemIds, (ids) => ({ name: 'deleteItems', args: { itemIds: ids } }));
}

/** Returns the operations that undo `createDeleteOperations(itemIds)`, given the ids it ran under. */
export function createUndoDeleteOperations(
  itemIds: readonly string[],
  operationIds: readonly string[],
): Operation[] {
  const chunks = splitIntoChunks(itemIds, MAX_ITEMS_PER_OPERATION);
  return operationIds
    .map((deletionId, index): Operation => ({
      name: 'restoreItems',
      args: { itemIds: chunks[index] ?? [], deletionId },
    }))
    .reverse();
}
