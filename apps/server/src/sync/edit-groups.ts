// An edit is an operation that only sets fields and values of the items that it names. Edits make up
// most of the traffic, and consecutive ones run with one read before them and one write after them.
import type { ValidatedOperation } from './push-request';

const MAX_GROUP_ITEM_COUNT = 1_000;

/** The rows that edits read. */
export interface EditScope {
  itemIds: string[];
  /** Whether they also read these items' values and the list's attribute definitions. */
  readsAttributes: boolean;
}

/** Consecutive edits with their scope, or one other operation. */
export interface OperationGroup {
  operations: ValidatedOperation[];
  scope: EditScope | null;
}

export function groupOperations(operations: ValidatedOperation[]): OperationGroup[] {
  const groups: OperationGroup[] = [];
  for (const operation of operations) {
    const scope = getEditScope(operation);
    const group = groups.at(-1);
    if (scope && group?.scope && group.scope.itemIds.length < MAX_GROUP_ITEM_COUNT) {
      group.operations.push(operation);
      group.scope.itemIds.push(...scope.itemIds);
      group.scope.readsAttributes ||= scope.readsAttributes;
    } else {
      groups.push({ operations: [operation], scope });
    }
  }
  return groups;
}

/** Returns null unless `operations` form one group of edits. */
export function getBatchEditScope(operations: ValidatedOperation[]): EditScope | null {
  const groups = groupOperations(operations);
  return groups.length === 1 ? (groups[0]?.scope ?? null) : null;
}

function getEditScope({ operation }: ValidatedOperation): EditScope | null {
  switch (operation?.name) {
    case 'updateItem':
      return { itemIds: [operation.args.itemId], readsAttributes: false };
    case 'setChecked':
      return { itemIds: [...operation.args.itemIds], readsAttributes: false };
    case 'changeCheckedQuantity':
      return { itemIds: [operation.args.itemId], readsAttributes: true };
    case 'setAttributeValue':
      return { itemIds: [...operation.args.itemIds], readsAttributes: true };
    default:
      return null;
  }
}
