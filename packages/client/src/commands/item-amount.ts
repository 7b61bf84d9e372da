import { createSemanticDefDraft, findSemanticDef } from '@planner/core/attributes/semantic-defs';
import { generateId } from '@planner/core/model/ids';
import type { AttributeDef, Value, ValuesByDefId } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import { rejectOperation } from '@planner/core/operations/outcome';
import {
  addQuantities,
  getAmount,
  isSameUnit,
  type Amount,
} from '@planner/core/quantity/item-quantity';
import { getAttributeDefs } from '../queries/attribute-defs';
import { getItem } from '../queries/items';
import type { ExecutionResult, PlannerClient } from '../types';

export interface PreparedAmount {
  /** Create the Unit attribute, or its option, where the list lacks it. */
  defOperations: Operation[];
  values: ValuesByDefId;
}

export function prepareAmount(defs: readonly AttributeDef[], amount: Amount): PreparedAmount {
  const quantityDef = findSemanticDef(defs, 'quantity');
  const { defOperations, values } =
    amount.unit === null ? { defOperations: [], values: {} } : prepareUnit(defs, amount.unit);
  if (!quantityDef || amount.quantity === null) return { defOperations, values };
  return { defOperations, values: { ...values, [quantityDef.id]: amount.quantity } };
}

function prepareUnit(defs: readonly AttributeDef[], unit: string): PreparedAmount {
  const def = findSemanticDef(defs, 'unit');
  if (!def) {
    const draft = createSemanticDefDraft('unit', '');
    const id = defs.some((otherDef) => otherDef.id === draft.id) ? generateId() : draft.id;
    return {
      defOperations: [{ name: 'createAttributeDef', args: { ...draft, id } }],
      values: { [id]: unit },
    };
  }
  const option = def.options.find((candidate) => isSameUnit(candidate, unit));
  const args = { defId: def.id, oldOption: null, newOption: unit };
  return {
    defOperations: def.type === 'choice' && !option ? [{ name: 'changeChoiceOption', args }] : [],
    values: { [def.id]: option ?? unit },
  };
}

export function createValueOperations(
  itemId: string,
  values: Record<string, Value | null>,
): Operation[] {
  return Object.entries(values).map(([defId, value]) => ({
    name: 'setAttributeValue',
    args: { itemIds: [itemId], defId, value },
  }));
}

export type QuantityChange = { delta: number } | { quantity: number | null };

/**
 * Changes the quantity needed. A checked item that needs more is unchecked, and keeps what was picked
 * up. It reads before it writes, so calls for one item must not overlap.
 */
export async function changeQuantity(
  client: PlannerClient,
  itemId: string,
  change: QuantityChange,
): Promise<ExecutionResult> {
  const item = await getItem(client.database, itemId);
  if (!item) return rejectOperation('itemNotFound');
  const defs = await getAttributeDefs(client.database, item.rootId);
  const def = findSemanticDef(defs, 'quantity');
  if (!def) return rejectOperation('attributeNotFound');

  const oldQuantity = getAmount(defs, item.values).quantity ?? 1;
  const quantity = 'delta' in change ? addQuantities(oldQuantity, change.delta) : change.quantity;
  const operations = createValueOperations(itemId, { [def.id]: quantity });
  if (item.checked && (quantity ?? 1) > oldQuantity) {
    operations.push(
      { name: 'setChecked', args: { itemIds: [itemId], checked: false } },
      { name: 'changeCheckedQuantity', args: { itemId, delta: oldQuantity } },
    );
  }
  return client.executeOperations(item.rootId, operations);
}

/** Null clears the unit. */
export async function setUnit(
  client: PlannerClient,
  { id, rootId }: { id: string; rootId: string },
  unit: string | null,
): Promise<ExecutionResult> {
  const defs = await getAttributeDefs(client.database, rootId);
  if (unit === null) {
    const def = findSemanticDef(defs, 'unit');
    return client.executeOperations(
      rootId,
      def ? createValueOperations(id, { [def.id]: null }) : [],
    );
  }
  const { defOperations, values } = prepareUnit(defs, unit);
  return client.executeOperations(rootId, [...defOperations, ...createValueOperations(id, values)]);
}
