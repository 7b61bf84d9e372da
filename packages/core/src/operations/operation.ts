import { MAX_ITEMS_PER_LIST } from '../limits';
import { getValidationError } from '../model/field-schemas';
import { getItemCountDelta } from '../model/row-change';
import { changeCheckedQuantity } from './change-checked-quantity';
import { changeChoiceOption } from './change-choice-option';
import { createAttributeDef } from './create-attribute-def';
import { createItems } from './create-items';
import { createLink } from './create-link';
import { createList } from './create-list';
import type { OperationContext, OperationDefinition } from './definition';
import { deleteAttributeDef } from './delete-attribute-def';
import { deleteItems } from './delete-items';
import { deleteLink } from './delete-link';
import { moveItem } from './move-item';
import { rejectOperation, type OperationOutcome, type Rejection } from './outcome';
import { reorderAttributeDefs } from './reorder-attribute-defs';
import { restoreItems } from './restore-items';
import { setAttributeValue } from './set-attribute-value';
import { setChecked } from './set-checked';
import { updateAttributeDef } from './update-attribute-def';
import { updateItem } from './update-item';

export const OPERATION_DEFINITIONS = {
  changeCheckedQuantity,
  changeChoiceOption,
  createAttributeDef,
  createItems,
  createLink,
  createList,
  deleteAttributeDef,
  deleteItems,
  deleteLink,
  moveItem,
  reorderAttributeDefs,
  restoreItems,
  setAttributeValue,
  setChecked,
  updateAttributeDef,
  updateItem,
};

export type OperationName = keyof typeof OPERATION_DEFINITIONS;

export type OperationArgs<Name extends OperationName> =
  (typeof OPERATION_DEFINITIONS)[Name] extends OperationDefinition<infer Args> ? Args : never;

/** A named intent on one list. */
export type Operation = {
  [Name in OperationName]: { name: Name; args: OperationArgs<Name> };
}[OperationName];

/** Returns a rejection unless `candidate` is an `Operation`. Its text must have passed `cleanJson`. */
export function validateOperation(candidate: { name: string; args: unknown }): Rejection | null {
  if (!Object.hasOwn(OPERATION_DEFINITIONS, candidate.name)) {
    return rejectOperation('invalid', 'name is not the name of an operation');
  }
  const { argsSchema } = OPERATION_DEFINITIONS[candidate.name as OperationName];
  const error = getValidationError(argsSchema, candidate.args);
  return error === null ? null : rejectOperation('invalid', error);
}

/** Computes the row changes of a validated operation. The caller stores them. */
export async function runOperation(
  context: OperationContext,
  operation: Operation,
): Promise<OperationOutcome> {
  if (context.role === 'view') return rejectOperation('forbidden');
  const definition: OperationDefinition<unknown> = OPERATION_DEFINITIONS[operation.name];
  const outcome = await definition.run(context, operation.args);
  if (outcome.status === 'rejected') return outcome;

  const itemCountDelta = getItemCountDelta(outcome.changes, context.rootId);
  if (itemCountDelta > 0 && context.itemCount + itemCountDelta > MAX_ITEMS_PER_LIST) {
    return rejectOperation('tooManyItems');
  }
  return outcome;
}

/** Whether the operation can activate a dependsOn link. The server runs these under one global lock. */
export function canCreateDependencyCycle(operation: Operation): boolean {
  return (
    operation.name === 'restoreItems' ||
    (operation.name === 'createLink' && operation.args.kind === 'dependsOn')
  );
}
