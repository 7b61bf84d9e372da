import type { ItemDraft } from '../model/drafts';
import { computeWorkPlan, type Dependency } from './work-plan';

function createItem(id: string, fields: Partial<ItemDraft> = {}): ItemDraft {
  return { id, parentId: 'top', title: id, ...fields };
}

function createDependency(fromId: string, toId: string, isMet = false): Dependency {
  return { fromId, toId, toTitle: toId, isMet };
}

async function getStepIds(
  items: ItemDraft[],
  dependencies: Dependency[],
  retainedItemIds?: string[],
) {
  const { readySteps, blockedSteps } = await computeWorkPlan(items, {
    topItemId: 'top',
    dependencies,
    retainedItemIds,
  });
  return {
    readyIds: readySteps.map((step) => step.item.id),
    blockedIds: blockedSteps.map((step) => step.item.id),
  };
}

const items = ['a', 'b', 'c'].map((id) => createItem(id));

test('lists a blocked item after the items that it depends on', async () => {
  const stepIds = await getStepIds(items, [createDependency('a', 'b'), createDependency('b', 'c')]);
  expect(stepIds).toEqual({ readyIds: ['c'], blockedIds: ['b', 'a'] });
});

test('an item is ready once its dependencies are checked', async () => {
  const stepIds = await getStepIds(
    [createItem('a'), createItem('b', { checked: true })],
    [createDependency('a', 'b', true)],
  );
  expect(stepIds).toEqual({ readyIds: ['a'], blockedIds: [] });
});

test('lists the ready items that others depend on first', async () => {
  const { readyIds } = await getStepIds(items, [createDependency('b', 'c')]);
  expect(readyIds).toEqual(['c', 'a']);
});

test('leaves out the descendants of a checked item', async () => {
  const subtree = [createItem('a', { checked: true }), createItem('nail', { parentId: 'a' })];
  expect((await getStepIds(subtree, [])).readyIds).toEqual([]);
});

test('gives each step the title of its parent, unless that is the top item', async () => {
  const subtree = [
    createItem('top', { parentId: '' }),
    createItem('a'),
    createItem('nail', { parentId: 'a' }),
    createItem('tip', { parentId: 'nail' }),
    createItem('glue', { parentId: 'a' }),
    createItem('b'),
  ];
  const { readySteps } = await computeWorkPlan(subtree, { topItemId: 'top', dependencies: [] });
  expect(readySteps.map((step) => step.parentTitle)).toEqual([null, 'a', 'nail', 'a', null]);
});

test('keeps a checked item that is in retainedItemIds', async () => {
  const { readyIds } = await getStepIds([createItem('a', { checked: true })], [], ['a']);
  expect(readyIds).toEqual(['a']);
});

test('orders two items that depend on each other through another list', async () => {
  const { blockedIds } = await getStepIds(items, [
    createDependency('a', 'external'),
    createDependency('external', 'b'),
    createDependency('b', 'c'),
  ]);
  expect(blockedIds).toEqual(['b', 'a']);
});

test('lists each item of a cycle once', async () => {
  const { blockedIds } = await getStepIds(items, [
    createDependency('a', 'b'),
    createDependency('b', 'a'),
  ]);
  expect(blockedIds).toEqual(['b', 'a']);
});

test('orders a chain of 10,000 dependencies', async () => {
  const ids = Array.from({ length: 10_000 }, (_, index) => String(index));
  const { blockedIds } = await getStepIds(
    ids.map((id) => createItem(id)),
    ids.map((id) => createDependency(id, String(Number(id) + 1))),
  );
  expect(blockedIds).toEqual([...ids].reverse());
});
