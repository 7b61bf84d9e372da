import type { PlannerClient } from '@planner/client/types';
import { createSemanticDefDraft } from '@planner/core/attributes/semantic-defs';
import { generateId } from '@planner/core/model/ids';
import type { OperationArgs, OperationName, Operation } from '@planner/core/operations/operation';
import type { Random } from './random';

/** Only `changeCheckedQuantity` with a delta of 1 touches this item, so it counts those operations. */
export const COUNTER_TITLE = 'Counter';

const OPTIONS = ['High', 'Medium', 'Low', 'Urgent'];
const DEF_DRAFTS = [
  { id: 'priority', name: 'Priority', type: 'choice', options: OPTIONS.slice(0, 3) },
  { id: 'store', name: 'Store', type: 'text' },
  createSemanticDefDraft('price', 'EUR'),
  createSemanticDefDraft('price', 'USD'),
];

const OPERATION_WEIGHTS: Record<Exclude<OperationName, 'createList'>, number> = {
  createItems: 10,
  updateItem: 6,
  setChecked: 5,
  changeCheckedQuantity: 8,
  moveItem: 14,
  deleteItems: 4,
  restoreItems: 4,
  setAttributeValue: 6,
  createLink: 10,
  deleteLink: 2,
  createAttributeDef: 3,
  updateAttributeDef: 1,
  reorderAttributeDefs: 1,
  deleteAttributeDef: 1,
  changeChoiceOption: 2,
};

/** Returns an operation on rows that the device has in the list `rootId`. It may be rejected. */
export async function generateOperation(
  { database }: PlannerClient,
  rootId: string,
  random: Random,
): Promise<Operation> {
  const allItems = await database.selectFrom('item').selectAll().orderBy('title').execute();
  const links = await database
    .selectFrom('link')
    .select('id')
    .where('rootId', '=', rootId)
    .execute();
  const linkTargets = allItems.filter((item) => !item.deleted && item.title !== COUNTER_TITLE);
  const parents = linkTargets.filter((item) => item.rootId === rootId);
  const items = parents.filter((item) => item.id !== rootId);
  const deletedItems = allItems.filter((item) => item.rootId === rootId && item.deleted);
  const counter = allItems.find((item) => item.rootId === rootId && item.title === COUNTER_TITLE);

  const pickId = (candidates: { id: string }[]) =>
    random.pickElement(candidates)?.id ?? generateId();
  const pickPosition = () =>
    random.pickElement(['first', 'last', { afterId: pickId(items) }] as const);
  const pickOption = () => random.pickElement([...OPTIONS, null]);
  const generateText = () => `Text ${random.getInteger(1_000_000)}`;
  const def = random.pickElement(DEF_DRAFTS);
  const generateValue = () =>
    ({ choice: pickOption(), text: generateText(), currency: random.getInteger(1000) / 100 })[
      def.type
    ];

  const generators: { [Name in OperationName]?: () => OperationArgs<Name> } = {
    createItems() {
      const top = {
        id: generateId(),
        parentId: pickId(parents),
        title: generateText(),
        values: { quantity: 2 },
      };
      const child = { id: generateId(), parentId: top.id, title: generateText() };
      return { items: random.hasChance(0.3) ? [top, child] : [top], position: pickPosition() };
    },
    updateItem: () => ({
      itemId: pickId(parents),
      [random.pickElement(['title', 'notes'])]: generateText(),
    }),
    setChecked: () => ({ itemIds: [pickId(items), pickId(items)], checked: random.hasChance(0.6) }),
    changeCheckedQuantity: () => ({ itemId: counter?.id ?? generateId(), delta: 1 }),
    moveItem: () => ({
      itemId: pickId(items),
      parentId: pickId(parents),
      position: pickPosition(),
    }),
    deleteItems: () => ({ itemIds: [random.hasChance(0.05) ? rootId : pickId(items)] }),
    restoreItems() {
      const item = deletedItems.find(({ id }) => id === rootId) ?? random.pickElement(deletedItems);
      return { itemIds: [item?.id ?? generateId()], deletionId: item?.deletionId ?? generateId() };
    },
    setAttributeValue: () => ({
      itemIds: [pickId(items)],
      defId: def.id,
      value: random.hasChance(0.2) ? null : generateValue(),
    }),
    createLink() {
      const target = random.pickElement(random.hasChance(0.5) ? items : linkTargets);
      const kind = random.hasChance(0.8) ? 'dependsOn' : 'uses';
      return {
        fromId: pickId(items),
        toId: target?.id ?? rootId,
        toRootId: target?.rootId ?? rootId,
        kind,
      };
    },
    deleteLink: () => ({ linkId: pickId(links) }),
    createAttributeDef: () => def,
    updateAttributeDef: () => ({
      defId: def.id,
      name: generateText(),
      groupOrder: [generateText()],
    }),
    reorderAttributeDefs: () => ({ defIds: [def.id] }),
    deleteAttributeDef: () => ({ defId: def.id }),
    changeChoiceOption: () => ({
      defId: 'priority',
      oldOption: pickOption(),
      newOption: pickOption(),
    }),
  };
  const name = random.pickWeighted(
    Object.entries(OPERATION_WEIGHTS).map(([key, weight]) => [weight, key]),
  );
  return { name, args: generators[name]() };
}
