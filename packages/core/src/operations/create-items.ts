import { generateNKeysBetween } from 'fractional-indexing';
import { createValueValidator } from '../attributes/value-schema';
import { groupByKey, hasDuplicates } from '../collections';
import type { ItemDraft } from '../model/drafts';
import type { RowChange } from '../model/row-change';
import type { AttributeDef, Item } from '../model/types';
import { createValueInsert, getAllAttributeDefs } from './attribute-rows';
import { createArgsSchema, type OperationContext, type OperationDefinition } from './definition';
import { itemDraftsSchema } from './item-draft';
import { allocateSortKeys, itemPositionSchema, type ItemPosition } from './item-position';
import { getItems, getTrashWarning } from './item-rows';
import { acceptChanges, rejectOperation, type OperationOutcome } from './outcome';

export interface CreateItemsArgs {
  /** Each `parentId` names an existing item or an earlier element. */
  items: ItemDraft[];
  /** Among existing siblings. `afterId` applies under its own parent, and means `last` under others. */
  position?: ItemPosition;
}

export const createItems: OperationDefinition<CreateItemsArgs> = {
  argsSchema: createArgsSchema({
    items: itemDraftsSchema,
    position: itemPositionSchema,
  }),

  async run(context, { items, position = 'last' }) {
    const itemIds = items.map((draft) => draft.id);
    if (hasDuplicates(itemIds)) return rejectOperation('invalid', 'items contains a duplicate id');
    const existingItems = await context.database
      .selectFrom('item')
      .select(['id', 'rootId'])
      .where('id', 'in', itemIds)
      .execute();
    if (existingItems.some((item) => item.rootId !== context.rootId)) {
      return rejectOperation('invalid', 'items contains the id of an item in another list');
    }
    // Existing ids are skipped: two devices can both upload a list that a server restore lost.
    const existingIds = new Set(existingItems.map((item) => item.id));
    const drafts = items.filter((draft) => !existingIds.has(draft.id));
    if (drafts.length === 0) return acceptChanges([]);

    const itemOutcome = await insertItems(context, drafts, position);
    if (itemOutcome.status === 'rejected') return itemOutcome;
    const valueOutcome = await insertValues(context, drafts);
    if (valueOutcome.status === 'rejected') return valueOutcome;
    return acceptChanges([...itemOutcome.changes, ...valueOutcome.changes], itemOutcome.warning);
  },
};

async function insertItems(
  context: OperationContext,
  drafts: ItemDraft[],
  position: ItemPosition,
): Promise<OperationOutcome> {
  const draftsByParentId = groupByKey(drafts, (draft) => draft.parentId);
  const existingParents = await getItems(context, [...draftsByParentId.keys()]);
  const itemsById = new Map(existingParents.map((parent) => [parent.id, parent]));

  const changes: RowChange[] = [];
  const sortKeysById = new Map<string, string | undefined>();
  for (const [parentId, children] of draftsByParentId) {
    const { sortKeys, siblingChanges } = itemsById.has(parentId)
      ? await allocateSortKeys(context, {
          parentId,
          position,
          keyCount: children.length,
        })
      : { sortKeys: generateNKeysBetween(null, null, children.length), siblingChanges: [] };
    children.forEach((child, index) => sortKeysById.set(child.id, sortKeys[index]));
    changes.push(...siblingChanges);
  }

  for (const draft of drafts) {
    const parent = itemsById.get(draft.parentId);
    const sortKey = sortKeysById.get(draft.id);
    if (!parent || !sortKey) return rejectOperation('itemNotFound');
    const item = buildItem(context, draft, parent, sortKey);
    itemsById.set(item.id, item);
    changes.push({ table: 'item', eventType: 'INSERT', new: item, old: null });
  }
  return acceptChanges(changes, getTrashWarning(existingParents));
}

/** A child of a deleted parent joins the parent's deletion, and is restored with it. */
function buildItem(
  context: OperationContext,
  draft: ItemDraft,
  parent: Item,
  sortKey: string,
): Item {
  return {
    id: draft.id,
    rootId: context.rootId,
    parentId: parent.id,
    ownerId: parent.ownerId,
    title: draft.title,
    notes: draft.notes ?? '',
    checked: draft.checked ?? false,
    checkedQuantity: draft.checkedQuantity ?? 0,
    template: null,
    sortKey,
    deleted: parent.deleted,
    deletedAt: parent.deletedAt,
    deletionId: parent.deletionId,
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
    updatedBy: context.userId,
  };
}

async function insertValues(
  context: OperationContext,
  drafts: ItemDraft[],
): Promise<OperationOutcome> {
  if (!drafts.some((draft) => draft.values)) return acceptChanges([]);
  const defsById = new Map((await getAllAttributeDefs(context)).map((def) => [def.id, def]));

  const getValueError = createValueValidator();
  const changes: RowChange[] = [];
  for (const draft of drafts) {
    let hasPrice = false;
    for (const [defId, value] of Object.entries(draft.values ?? {})) {
      const def = defsById.get(defId);
      if (!def) return rejectOperation('attributeNotFound');
      if (isValueObsolete(def, value)) continue;
      const error = getValueError(def, value);
      if (error)
        return rejectOperation('invalid', `values.${defId} of item "${draft.id}": ${error}`);
      if (def.semanticType === 'price') {
        if (hasPrice) continue;
        hasPrice = true;
      }
      changes.push(createValueInsert({ itemId: draft.id, defId, rootId: context.rootId, value }));
    }
  }
  return acceptChanges(changes);
}

/** Another user can remove a definition or option first. The item is then created without the value. */
function isValueObsolete(def: AttributeDef, value: unknown): boolean {
  return (
    def.deleted ||
    (def.type === 'choice' && typeof value === 'string' && !def.options.includes(value))
  );
}
