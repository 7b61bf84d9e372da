import type { Operation } from '@planner/core/operations/operation';
import type { Rejection } from '@planner/core/operations/outcome';
import { getDescendantStates } from '../queries/subtrees';
import type { PlannerClient } from '../types';
import { createBulkOperations } from './item-batches';

export function createSetCheckedOperations(ids: readonly string[], checked: boolean): Operation[] {
  return createBulkOperations(ids, (itemIds) => ({
    name: 'setChecked',
    args: { itemIds, checked },
  }));
}

interface BulkCheck {
  status: 'accepted';
  changedCount: number;
  undoOperations: Operation[];
}

/** "Tick all" and "Untick all". Unchecking also resets partly checked quantities. */
export async function setDescendantsChecked(
  client: PlannerClient,
  { rootId, itemId, checked }: { rootId: string; itemId: string; checked: boolean },
): Promise<BulkCheck | Rejection> {
  const states = (await getDescendantStates(client.database, itemId)).filter(
    (state) => state.checked !== checked || (!checked && state.checkedQuantity > 0),
  );
  const changedIds = states.map((state) => state.id);
  const result = await client.executeOperations(
    rootId,
    createSetCheckedOperations(changedIds, checked),
  );
  if (result.status === 'rejected') return result;

  const toggledIds = states.filter((state) => state.checked !== checked).map((state) => state.id);
  const quantityOperations = states
    .filter((state) => !state.checked && state.checkedQuantity > 0)
    .map((state): Operation => ({
      name: 'changeCheckedQuantity',
      args: { itemId: state.id, delta: state.checkedQuantity },
    }));
  return {
    status: 'accepted',
    changedCount: states.length,
    undoOperations: [...createSetCheckedOperations(toggledIds, !checked), ...quantityOperations],
  };
}
