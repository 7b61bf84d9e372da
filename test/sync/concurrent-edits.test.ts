import { getItem } from '@planner/client/queries/items';
import { generateId } from '@planner/core/model/ids';
import { createRevertOperation } from '@planner/core/operations/conflicts';
import { executeOperation, getChildTitles } from '../support/list-builder';
import { setUpSyncTests, syncInOrder } from './sync-fixture';

const { createSharedList } = setUpSyncTests();

async function createOfflinePair(options) {
  const sharedList = await createSharedList(options);
  sharedList.owner.network.setOnline(false);
  sharedList.editor.network.setOnline(false);
  return sharedList;
}

async function createTitleConflict() {
  const sharedList = await createOfflinePair({ items: ['Milk'] });
  const { owner, editor, rootId, ids } = sharedList;
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, title: 'Soy milk' });
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  await syncInOrder(owner, editor);
  return sharedList;
}

test('the later arrival wins, although it was written first', async () => {
  const { owner, rootId } = await createTitleConflict();

  expect(await getChildTitles(owner, rootId)).toEqual(['Soy milk']);
});

test("the later arrival wins, although the other device's clock is 2 hours fast", async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['Milk'] });
  const futureTimestamp = new Date(Date.now() + 2 * 3_600_000).toISOString();
  const toISOString = jest.spyOn(Date.prototype, 'toISOString').mockReturnValue(futureTimestamp);
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  toISOString.mockRestore();
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, title: 'Soy milk' });

  await syncInOrder(owner, editor);

  expect(await getChildTitles(owner, rootId)).toEqual(['Soy milk']);
});

test('only the losing device gets a conflict notice', async () => {
  const { owner, editor } = await createTitleConflict();

  expect(owner.notices).toMatchObject([
    { type: 'conflictsLost', conflicts: [{ field: 'title', replacedValue: 'Oat milk' }] },
  ]);
  expect(editor.notices).toEqual([]);
});

test('the losing device can restore its value', async () => {
  const { owner, editor, rootId } = await createTitleConflict();

  await owner.executeOperations(rootId, owner.notices[0].conflicts.map(createRevertOperation));
  await syncInOrder(owner, editor);

  expect(await getChildTitles(editor, rootId)).toEqual(['Oat milk']);
});

test('an edit of a value that the device had seen is no conflict', async () => {
  const { owner, editor, rootId, ids } = await createSharedList({ items: ['Milk'] });
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  await syncInOrder(owner, editor);

  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, title: 'Soy milk' });
  await syncInOrder(editor, owner);

  expect(owner.notices).toEqual([]);
});

test('keeps concurrent edits of different fields', async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['Milk'] });
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, notes: 'Barista' });

  await syncInOrder(owner, editor);

  expect(await getItem(owner.database, ids.Milk)).toMatchObject({
    title: 'Oat milk',
    notes: 'Barista',
  });
});

test('adds up the checkedQuantity increments of two devices', async () => {
  const items = [{ title: 'Eggs', values: { quantity: 6 } }];
  const { owner, editor, rootId, ids } = await createOfflinePair({ template: 'shopping', items });
  for (const device of [owner, editor]) {
    await executeOperation(device, rootId, 'changeCheckedQuantity', { itemId: ids.Eggs, delta: 1 });
  }

  await syncInOrder(owner, editor);

  expect((await getItem(owner.database, ids.Eggs)).checkedQuantity).toBe(2);
});

test('puts an item added under a deleted parent in the same deletion, and warns its author', async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['Shed'] });
  const hingeId = generateId();
  const { operationIds } = await executeOperation(owner, rootId, 'deleteItems', {
    itemIds: [ids.Shed],
  });
  await executeOperation(editor, rootId, 'createItems', {
    items: [{ id: hingeId, parentId: ids.Shed, title: 'Hinge' }],
  });

  await syncInOrder(owner, editor);

  expect((await getItem(owner.database, hingeId)).deletionId).toBe(operationIds[0]);
  expect(editor.notices).toEqual([{ type: 'operationWarning', rootId, code: 'savedToTrash' }]);
});

test('rolls back the second of two opposite moves', async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['A', 'B'] });
  await executeOperation(owner, rootId, 'moveItem', { itemId: ids.A, parentId: ids.B });
  await executeOperation(editor, rootId, 'moveItem', { itemId: ids.B, parentId: ids.A });

  await syncInOrder(owner, editor);

  expect(await getChildTitles(editor, rootId)).toEqual(['B']);
  expect(editor.notices).toMatchObject([{ type: 'operationsRejected', code: 'moveIntoItself' }]);
});

test('gives both devices one order after concurrent appends and a move between them', async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['Moved'] });
  const firstId = generateId();
  await executeOperation(owner, rootId, 'createItems', {
    items: [{ id: firstId, parentId: rootId, title: 'A' }],
  });
  await executeOperation(editor, rootId, 'createItems', {
    items: [{ id: generateId(), parentId: rootId, title: 'B' }],
  });
  await syncInOrder(owner, editor);

  await executeOperation(owner, rootId, 'moveItem', {
    itemId: ids.Moved,
    parentId: rootId,
    position: { afterId: firstId },
  });
  await syncInOrder(owner, editor);

  expect(await getChildTitles(editor, rootId)).toEqual(['A', 'Moved', 'B']);
});

test('stores one link when two devices add the same link', async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['A', 'B'] });
  for (const device of [owner, editor]) {
    await executeOperation(device, rootId, 'createLink', {
      fromId: ids.A,
      toId: ids.B,
      toRootId: rootId,
      kind: 'uses',
    });
  }

  await syncInOrder(owner, editor);

  expect(await editor.database.selectFrom('link').select('id').execute()).toHaveLength(1);
});

test('a device that has since rewritten the field gets no conflict notice', async () => {
  const { owner, editor, rootId, ids } = await createOfflinePair({ items: ['Milk'] });
  await executeOperation(editor, rootId, 'updateItem', { itemId: ids.Milk, title: 'Soy milk' });
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Oat milk' });
  await syncInOrder(owner);
  owner.network.setOnline(false);
  await syncInOrder(editor);
  await executeOperation(owner, rootId, 'updateItem', { itemId: ids.Milk, title: 'Rice milk' });

  await syncInOrder(owner);

  expect(owner.notices).toEqual([]);
});
