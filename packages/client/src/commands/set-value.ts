import { createSemanticDefDraft, findSemanticDef } from '@planner/core/attributes/semantic-defs';
import type { AttributeDef, Value } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import type { Rejection } from '@planner/core/operations/outcome';
import { getImpliedPackSize } from '@planner/core/quantity/item-quantity';
import { getAttributeDefs } from '../queries/attribute-defs';
import { getItemsByIds, type ItemWithValues } from '../queries/items';
import type { ExecutionResult, PlannerClient } from '../types';
import { createValueOperations } from './item-amount';
import { createBulkOperations } from './item-batches';
import { mergeAttributeDefs } from './merge-attribute-defs';

/** Sets a value that the user entered. A first price also sets the pack size that it implies. */
export async function setValue(
  client: PlannerClient,
  { rootId, id: defId, semanticType }: AttributeDef,
  itemIds: readonly string[],
  value: Value | null,
): Promise<ExecutionResult> {
  const isPrice = semanticType === 'price' && value !== null;
  return client.executeOperations(rootId, [
    ...(isPrice ? await createPackSizeOperations(client, rootId, itemIds) : []),
    ...createBulkOperations(itemIds, (ids) => ({
      name: 'setAttributeValue',
      args: { itemIds: ids, defId, value },
    })),
  ]);
}

/** Like `setValue`. `undoOperations` also revert its effects on other values and on `checked`. */
export async function setValueWithUndo(
  client: PlannerClient,
  def: AttributeDef,
  itemIds: readonly string[],
  value: Value | null,
): Promise<{ status: 'accepted'; undoOperations: Operation[] } | Rejection> {
  const oldItems = await getItemsByIds(client.database, itemIds);
  const result = await setValue(client, def, itemIds, value);
  if (result.status === 'rejected') return result;
  const newItems = await getItemsByIds(client.database, itemIds);
  const newItemsById = new Map(newItems.map((item) => [item.id, item]));
  const undoOperations = oldItems.flatMap((oldItem) =>
    createRevertOperations(oldItem, newItemsById.get(oldItem.id) ?? oldItem),
  );
  return { ...result, undoOperations };
}

function createRevertOperations(oldItem: ItemWithValues, newItem: ItemWithValues): Operation[] {
  const { id: itemId, values, checked, checkedQuantity } = oldItem;
  const oldValues = Object.keys({ ...values, ...newItem.values })
    .filter((defId) => values[defId] !== newItem.values[defId])
    .map((defId) => [defId, values[defId] ?? null] as const);
  const operations = createValueOperations(itemId, Object.fromEntries(oldValues));
  if (newItem.checked && !checked) {
    operations.push(
      { name: 'setChecked', args: { itemIds: [itemId], checked: false } },
      { name: 'changeCheckedQuantity', args: { itemId, delta: checkedQuantity } },
    );
  }
  return operations;
}

async function createPackSizeOperations(
  { database }: PlannerClient,
  rootId: string,
  itemIds: readonly string[],
): Promise<Operation[]> {
  const defs = await getAttributeDefs(database, rootId);
  if (!findSemanticDef(defs, 'unit')) return [];
  const draft = createSemanticDefDraft('packSize', '');
  const merge = mergeAttributeDefs(defs, [draft]);
  const defId = merge.defIdsByDraftId.get(draft.id) ?? draft.id;
  const operations = (await getItemsByIds(database, itemIds)).flatMap((item) => {
    const packSize = getImpliedPackSize(defs, item.values);
    return packSize === null ? [] : createValueOperations(item.id, { [defId]: packSize });
  });
  return operations.length > 0 ? [...merge.operations, ...operations] : [];
}
