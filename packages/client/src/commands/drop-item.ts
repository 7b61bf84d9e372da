import { getGroupKey } from '@planner/core/grouping/group-by-value';
import type { AttributeDef, Value } from '@planner/core/model/types';
import type { MoveItemArgs } from '@planner/core/operations/move-item';
import type { Operation } from '@planner/core/operations/operation';
import type { ExecutionResult, PlannerClient } from '../types';

interface ItemDrop {
  rootId: string;
  itemId: string;
  /** Null leaves the item where it is in the tree. */
  destination: Omit<MoveItemArgs, 'itemId'> | null;
  group: { def: Pick<AttributeDef, 'id' | 'type'>; value: Value | null } | null;
}

/** Moves the item and gives it the group's value, unless its own value is in that group already. */
export async function dropItem(
  client: PlannerClient,
  { rootId, itemId, destination, group }: ItemDrop,
): Promise<ExecutionResult> {
  const operations: Operation[] = [];
  if (destination) operations.push({ name: 'moveItem', args: { itemId, ...destination } });
  if (group) {
    const { def, value } = group;
    const current = await client.database
      .selectFrom('attributeValue')
      .select('value')
      .where('itemId', '=', itemId)
      .where('defId', '=', def.id)
      .executeTakeFirst();
    if (getGroupKey(def, current?.value ?? null) !== getGroupKey(def, value)) {
      operations.push({
        name: 'setAttributeValue',
        args: { itemIds: [itemId], defId: def.id, value },
      });
    }
  }
  return client.executeOperations(rootId, operations);
}
