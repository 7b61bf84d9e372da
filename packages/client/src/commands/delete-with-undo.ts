import type { Operation } from '@planner/core/operations/operation';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import { getItem } from '../queries/items';
import type { PlannerClient } from '../types';
import { createDeleteOperations, createUndoDeleteOperations } from './item-batches';

export interface Deletion {
  status: 'accepted';
  /** The title of the first item. */
  title: string;
  /** Includes descendants. */
  deletedCount: number;
  /** Restores exactly what this deletion removed. */
  undoOperations: Operation[];
}

export async function deleteWithUndo(
  client: PlannerClient,
  rootId: string,
  itemIds: readonly string[],
): Promise<Deletion | Rejection> {
  const firstItem = await getItem(client.database, itemIds[0] ?? '');
  if (!firstItem) return rejectOperation('itemNotFound');
  const result = await client.executeOperations(rootId, createDeleteOperations(itemIds));
  if (result.status === 'rejected') return result;
  return {
    status: 'accepted',
    title: firstItem.title,
    deletedCount: Number(itemIds.includes(rootId)) - result.itemCountDelta,
    undoOperations: createUndoDeleteOperations(itemIds, result.operationIds),
  };
}
