import { deleteWithUndo } from '@planner/client/commands/delete-with-undo';
import { dropItem } from '@planner/client/commands/drop-item';
import { duplicateItems, duplicateList } from '@planner/client/commands/duplicate';
import { setDescendantsChecked } from '@planner/client/commands/set-descendants-checked';
import { getChildren, getItem } from '@planner/client/queries/items';
import { getLists } from '@planner/client/queries/lists';
import type { PlannerClient } from '@planner/client/types';
import type { Rejection } from '@planner/core/operations/outcome';
import { createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';

const SHED = { title: 'Shed', children: ['Door', { title: 'Roof', children: ['Felt'] }] };

let client: PlannerClient;

beforeEach(async () => {
  client = await createOfflineClient();
});

afterEach(() => client.close());

function getAccepted<Result extends { status: 'accepted' }>(result: Result | Rejection): Result {
  if (result.status === 'rejected') throw new Error(`result was rejected with "${result.code}"`);
  return result;
}

describe('deleteWithUndo', () => {
  test('counts each deleted item once when itemIds overlap', async () => {
    const { rootId, ids } = await createTestList(client, { items: [SHED] });

    const deletion = await deleteWithUndo(client, rootId, [ids.Shed!, ids.Roof!]);

    expect(deletion).toMatchObject({ title: 'Shed', deletedCount: 4 });
  });

  test('undoing the deletion of a parent leaves an earlier deleted child deleted', async () => {
    const { rootId, ids } = await createTestList(client, { items: [SHED] });
    await deleteWithUndo(client, rootId, [ids.Door!]);
    const deletion = getAccepted(await deleteWithUndo(client, rootId, [ids.Shed!]));

    await client.executeOperations(rootId, deletion.undoOperations);

    expect(await getChildTitles(client, ids.Shed!)).toEqual(['Roof']);
  });
});

describe('setDescendantsChecked', () => {
  test('changes every level below itemId and not the item itself', async () => {
    const { rootId, ids } = await createTestList(client, { items: [SHED, 'Gate'] });

    await setDescendantsChecked(client, { rootId, itemId: ids.Shed!, checked: true });

    const items = await client.database.selectFrom('item').selectAll().execute();
    const checkedTitles = items.filter((item) => item.checked).map((item) => item.title);
    expect(checkedTitles.sort()).toEqual(['Door', 'Felt', 'Roof']);
  });

  test.each([true, false])('undoing checked %s restores each state', async (checked) => {
    const items = [
      { title: 'Milk', checked: true },
      { title: 'Eggs', values: { quantity: 6 } },
    ];
    const { rootId, ids } = await createTestList(client, { template: 'shopping', items });
    await executeOperation(client, rootId, 'changeCheckedQuantity', {
      itemId: ids.Eggs!,
      delta: 2,
    });
    const result = await setDescendantsChecked(client, { rootId, itemId: rootId, checked });

    await client.executeOperations(rootId, getAccepted(result).undoOperations);

    expect(await getChildren(client.database, rootId)).toMatchObject([
      { checked: true },
      { checked: false, checkedQuantity: 2 },
    ]);
  });
});

describe('duplicateItems', () => {
  test('inserts the copy right after the original', async () => {
    const { rootId, ids } = await createTestList(client, { items: [SHED, 'Gate'] });

    await duplicateItems(client, rootId, [ids.Shed!]);

    expect(await getChildTitles(client, rootId)).toEqual(['Shed', 'Shed', 'Gate']);
  });

  test('copies a selected descendant only as part of its selected ancestor', async () => {
    const { rootId, ids } = await createTestList(client, { items: [SHED] });

    await duplicateItems(client, rootId, [ids.Shed!, ids.Door!]);

    expect(await getChildTitles(client, ids.Shed!)).toEqual(['Door', 'Roof']);
  });
});

test('duplicateList shortens a title of the maximum length to fit its suffix', async () => {
  const { rootId } = await createTestList(client, { title: '🛒'.repeat(120), items: [SHED] });

  const copy = getAccepted(await duplicateList(client, rootId));

  const copiedList = (await getLists(client.database)).find((list) => list.rootId === copy.rootId);
  expect(copiedList).toMatchObject({ title: `${'🛒'.repeat(115)} copy`, itemCount: 4 });
});

test.each([
  ['Dairy', { aisle: 'Dairy' }],
  ['Bakery', { aisle: 'bakery' }],
  [null, {}],
])('dropItem from "bakery" into group %j gives values %j', async (value, expectedValues) => {
  const items = [{ title: 'Rolls', values: { aisle: 'bakery' } }];
  const { rootId, ids } = await createTestList(client, { template: 'shopping', items });

  const group = { def: { id: 'aisle', type: 'text' }, value } as const;
  await dropItem(client, { rootId, itemId: ids.Rolls!, destination: null, group });

  expect((await getItem(client.database, ids.Rolls!))?.values).toEqual(expectedValues);
});
