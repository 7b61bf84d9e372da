import { MAX_ITEMS_PER_LIST, MAX_OPERATIONS_PER_BATCH } from '@planner/core/limits';
import { generateId } from '@planner/core/model/ids';
import type { Item } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import {
  buildCreateItem,
  buildCreateList,
  buildDelete,
  buildRename,
  getPulledRows,
  getResultCodes,
  queueOperation,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

async function getStoredItem(itemId: string): Promise<Item | undefined> {
  const { pages } = await fixture.owner.pull(fixture.rootId);
  return getPulledRows(pages, 'item').find((item) => item.id === itemId);
}

describe('a batch', () => {
  test('increments changeSequence once', async () => {
    const { owner, rootId, itemId } = fixture;

    const response = await owner.push(rootId, buildRename(itemId, 'A'), buildRename(itemId, 'B'));

    expect(response).toMatchObject({
      changeSequence: 3,
      results: [{ changeSequence: 3 }, { changeSequence: 3 }],
      commit: { changeSequence: 3 },
    });
  });

  test('returns the changes of each operation in order', async () => {
    const { owner, rootId, itemId } = fixture;

    const { commit } = await owner.push(rootId, buildRename(itemId, 'A'), buildRename(itemId, 'B'));

    expect(commit?.changeSets).toMatchObject([
      [{ eventType: 'UPDATE', old: { title: 'Milk' }, new: { title: 'A' } }],
      [{ eventType: 'UPDATE', old: { title: 'A' }, new: { title: 'B' } }],
    ]);
  });

  test('keeps changeSequence when it changes nothing', async () => {
    const { owner, rootId, itemId } = fixture;

    const response = await owner.push(rootId, buildRename(itemId, 'Milk'));

    expect(response).toMatchObject({
      changeSequence: 2,
      results: [{ status: 'accepted', changeSequence: null }],
      commit: null,
    });
  });

  test('returns no rows when it changes more than 500', async () => {
    const { owner, rootId, itemId } = fixture;
    await owner.createItems(rootId, 500);

    const response = await owner.push(rootId, buildRename(itemId, 'A'), buildDelete(rootId));

    expect(response).toMatchObject({ changeSequence: 4, commit: null });
  });

  test.each([
    ['an unknown name', { name: 'dropTable', args: {} }],
    ['a name that is not a string', { name: 7, args: {} }],
    ['null args', { name: 'updateItem', args: null }],
    ['a malformed itemId', { name: 'updateItem', args: { itemId: 'x' } }],
    ['a negative baseVersion', { ...buildRename(generateId(), 'A'), baseVersion: -1 }],
  ])('rejects only the operation with %s', async (_description, invalidOperation) => {
    const { owner, rootId, itemId } = fixture;

    const response = await owner.push(
      rootId,
      buildRename(itemId, 'A'),
      invalidOperation as Operation,
      buildRename(itemId, 'B'),
    );

    expect(getResultCodes(response)).toEqual(['accepted', 'invalid', 'accepted']);
  });

  test('is accepted with MAX_OPERATIONS_PER_BATCH operations', async () => {
    const { owner, rootId, itemId } = fixture;
    const operations = Array(MAX_OPERATIONS_PER_BATCH).fill(buildRename(itemId, 'A'));

    const { results } = await owner.push(rootId, ...operations);

    expect(results).toHaveLength(MAX_OPERATIONS_PER_BATCH);
  });

  test('is refused with more than MAX_OPERATIONS_PER_BATCH operations', async () => {
    const { owner, rootId, itemId } = fixture;
    const operations = Array(MAX_OPERATIONS_PER_BATCH + 1).fill(buildRename(itemId, 'A'));

    await expect(owner.push(rootId, ...operations)).rejects.toMatchObject({
      status: 400,
      field: 'operations',
    });
  });
});

describe('stored rows', () => {
  test('hold every field that consecutive operations changed', async () => {
    const { owner, rootId, itemId } = fixture;

    await owner.push(
      rootId,
      buildRename(itemId, 'A'),
      { name: 'setChecked', args: { itemIds: [itemId, itemId], checked: true } },
      { name: 'updateItem', args: { itemId, notes: 'B' } },
    );

    expect(await getStoredItem(itemId)).toMatchObject({ title: 'A', checked: true, notes: 'B' });
  });

  test('are visible to the next operation of the batch, whatever its kind', async () => {
    const { owner, rootId } = fixture;
    const itemId = generateId();

    await owner.push(
      rootId,
      buildCreateItem(itemId, rootId),
      { name: 'setAttributeValue', args: { itemIds: [itemId], defId: 'quantity', value: 5 } },
      { name: 'changeCheckedQuantity', args: { itemId, delta: 2 } },
      { name: 'setChecked', args: { itemIds: [itemId], checked: false } },
      { name: 'changeCheckedQuantity', args: { itemId, delta: 1 } },
    );

    expect(await getStoredItem(itemId)).toMatchObject({ checkedQuantity: 1 });
  });

  test('equal the rows of the commit', async () => {
    const { owner, rootId } = fixture;
    const id = generateId();
    const draft = { id, parentId: rootId, title: '"\\ 🥛', notes: 'a\nb', checkedQuantity: 0.125 };

    const { commit } = await owner.push(rootId, { name: 'createItems', args: { items: [draft] } });

    expect(await getStoredItem(id)).toEqual(commit?.changeSets[0]?.[0]?.new);
  });

  test.each([
    ['aisle', '12'],
    ['aisle', 'null'],
    ['aisle', '{"a_b": 1}'],
    ['quantity', 0.125],
  ])('keep the JSON type of %s = %j', async (defId, value) => {
    const { owner, rootId, itemId } = fixture;

    await owner.push(rootId, {
      name: 'setAttributeValue',
      args: { itemIds: [itemId], defId, value },
    });

    const { pages } = await owner.pull(rootId);
    expect(getPulledRows(pages, 'attributeValue')).toEqual([{ itemId, defId, rootId, value }]);
  });

  test('hold cleaned text', async () => {
    const { owner, rootId, itemId } = fixture;

    await owner.push(rootId, buildRename(itemId, 'a\0b\uD800'));

    expect(await getStoredItem(itemId)).toMatchObject({ title: 'ab\uFFFD' });
  });

  test('sort by code unit in a database with an ICU collation', async () => {
    const { server, owner, rootId } = fixture;
    const itemIds = await owner.createItems(rootId, 4);
    for (const [index, sortKey] of ['a1', 'aa', 'Zx', 'aB'].entries()) {
      await server.database
        .updateTable('item')
        .set({ sortKey })
        .where('id', '=', itemIds[index]!)
        .execute();
    }

    const rows = await server.database
      .selectFrom('item')
      .select('sortKey')
      .where('id', 'in', itemIds)
      .orderBy('sortKey')
      .execute();

    expect(rows.map((row) => row.sortKey)).toEqual(['Zx', 'a1', 'aB', 'aa']);
  });

  test('keep the order of 100 single appends', async () => {
    const { owner, rootId } = fixture;
    const itemIds = Array.from({ length: 100 }, generateId);

    await owner.push(rootId, ...itemIds.map((id) => buildCreateItem(id, rootId)));

    const items = getPulledRows((await owner.pull(rootId, { cursor: 2 })).pages, 'item');
    items.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
    expect(items.map((item) => item.id)).toEqual(itemIds);
  });
});

describe('a repeated operation', () => {
  test('returns its stored result and changes nothing', async () => {
    const { owner, rootId, itemId } = fixture;
    const operation = queueOperation(buildRename(itemId, 'A'));
    const { results } = await owner.push(rootId, operation);
    await owner.push(rootId, buildRename(itemId, 'B'));

    expect(await owner.push(rootId, operation)).toMatchObject({ results, commit: null });
  });

  test('runs once within one batch', async () => {
    const { owner, rootId, itemId } = fixture;
    const operation = queueOperation(buildRename(itemId, 'A'));

    await owner.push(rootId, operation, buildRename(itemId, 'B'), operation);

    expect(await getStoredItem(itemId)).toMatchObject({ title: 'B' });
  });

  test('stays rejected after the user gains the edit role', async () => {
    const { server, rootId, itemId } = fixture;
    const viewer = await fixture.addUser('view');
    const operation = queueOperation(buildRename(itemId, 'A'));
    await viewer.push(rootId, operation);
    await server.grantShare(rootId, viewer.userId, 'edit');

    expect(getResultCodes(await viewer.push(rootId, operation))).toEqual(['forbidden']);
  });

  test('stays accepted after the user loses access', async () => {
    const { server, rootId, itemId } = fixture;
    const editor = await fixture.addUser('edit');
    const operation = queueOperation(buildRename(itemId, 'A'));
    await editor.push(rootId, operation);
    await server.revokeShare(rootId, editor.userId);

    expect(getResultCodes(await editor.push(rootId, operation))).toEqual(['accepted']);
  });

  test("does not match another user's operation id", async () => {
    const { owner, rootId, itemId } = fixture;
    const editor = await fixture.addUser('edit');
    const id = generateId();
    await owner.push(rootId, { ...queueOperation(buildRename(itemId, 'A')), id });

    await editor.push(rootId, { ...queueOperation(buildRename(itemId, 'B')), id });

    expect(await getStoredItem(itemId)).toMatchObject({ title: 'B' });
  });
});

describe('authorization', () => {
  test.each([
    ['edit', 'accepted'],
    ['view', 'forbidden'],
    [undefined, 'listNotFound'],
  ] as const)('answers the role %s with %s', async (role, expectedCode) => {
    const device = await fixture.addUser(role);

    const response = await device.push(fixture.rootId, buildRename(fixture.itemId, 'A'));

    expect(getResultCodes(response)).toEqual([expectedCode]);
  });

  test('hides changeSequence from a user without access', async () => {
    const stranger = await fixture.addUser();

    expect(await stranger.push(fixture.rootId)).toMatchObject({ changeSequence: 0 });
  });

  test("rejects an editor's operation on a deleted list", async () => {
    const { owner, rootId, itemId } = fixture;
    const editor = await fixture.addUser('edit');
    await owner.push(rootId, buildDelete(rootId));

    const response = await editor.push(rootId, buildRename(itemId, 'A'));

    expect(getResultCodes(response)).toEqual(['listNotFound']);
  });

  test('rejects an operation on an item of another list', async () => {
    const stranger = await fixture.addUser();

    const response = await stranger.push(
      await stranger.createList(),
      buildRename(fixture.itemId, 'A'),
    );

    expect(getResultCodes(response)).toEqual(['itemNotFound']);
  });
});

describe('createList', () => {
  test('lets later operations of its batch use the list, and not earlier ones', async () => {
    const rootId = generateId();

    const response = await fixture.owner.push(
      rootId,
      buildCreateItem(generateId(), rootId),
      buildCreateList(),
      buildCreateItem(generateId(), rootId),
    );

    expect(getResultCodes(response)).toEqual(['listNotFound', 'accepted', 'accepted']);
  });

  test('leaves no list when it is rejected', async () => {
    const { owner, itemId } = fixture;

    await owner.push(itemId, buildCreateList());

    expect(await owner.getLists()).toHaveLength(1);
  });

  test("is rejected for the rootId of another user's list", async () => {
    const stranger = await fixture.addUser();

    const response = await stranger.push(fixture.rootId, buildCreateList());

    expect(getResultCodes(response)).toEqual(['listNotFound']);
  });

  test('gives the list to one of two users who create it together', async () => {
    const devices = [fixture.owner, await fixture.addUser()];
    const rootId = generateId();

    const responses = await Promise.all(
      devices.map((device) => device.push(rootId, buildCreateList())),
    );

    expect(getResultCodes(...responses).sort()).toEqual(['accepted', 'listNotFound']);
  });
});

test.each([
  [MAX_ITEMS_PER_LIST - 1, 'accepted'],
  [MAX_ITEMS_PER_LIST, 'tooManyItems'],
])('answers createItems at an itemCount of %i with %s', async (itemCount, expectedCode) => {
  const { server, owner, rootId } = fixture;
  await server.database
    .updateTable('list')
    .set({ itemCount })
    .where('rootId', '=', rootId)
    .execute();

  const response = await owner.push(rootId, buildCreateItem(generateId(), rootId));

  expect(getResultCodes(response)).toEqual([expectedCode]);
});
