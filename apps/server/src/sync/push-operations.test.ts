import { MAX_ITEMS_PER_LIST, MAX_OPERATIONS_PER_BATCH } from '@planner/core/limits';
import { generateId } from '@planner/core/model/ids';
import type { Operation } from '@planner/core/operations/operation';
import {
  buildCreateItem,
  buildCreateList,
  buildDelete,
  buildRename,
  getResultCodes,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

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
