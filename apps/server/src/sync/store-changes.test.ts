import { generateId } from '@planner/core/model/ids';
import type { Item } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import {
  buildCreateItem,
  buildRename,
  getPulledRows,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';

const fixture = setUpProtocolFixture();

async function getStoredItem(itemId: string): Promise<Item | undefined> {
  const { pages } = await fixture.owner.pull(fixture.rootId);
  return getPulledRows(pages, 'item').find((item) => item.id === itemId);
}

function buildSetQuantity(itemId: string, value: number | null): Operation {
  return { name: 'setAttributeValue', args: { itemIds: [itemId], defId: 'quantity', value } };
}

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

  test.each([
    [[1, 2], 2],
    [[1, null], null],
    [[1, null, 1], 1],
  ])('hold the last of the consecutive values %j', async (values, expectedValue) => {
    const { owner, rootId, itemId } = fixture;
    const { changeSequence } = await owner.push(rootId, buildSetQuantity(itemId, 9));

    await owner.push(rootId, ...values.map((value) => buildSetQuantity(itemId, value)));

    const { pages } = await owner.pull(rootId, { cursor: changeSequence });
    expect(getPulledRows(pages, 'attributeValue')).toMatchObject([{ value: expectedValue }]);
  });

  test('hold edits that precede an operation of another kind', async () => {
    const { owner, rootId, itemId } = fixture;

    await owner.push(rootId, buildSetQuantity(itemId, 5), buildCreateItem(generateId(), rootId), {
      name: 'changeCheckedQuantity',
      args: { itemId, delta: 9 },
    });

    expect(await getStoredItem(itemId)).toMatchObject({ checkedQuantity: 5 });
  });

  test('are visible to the next operation of the batch, whatever its kind', async () => {
    const { owner, rootId } = fixture;
    const itemId = generateId();

    await owner.push(
      rootId,
      buildCreateItem(itemId, rootId),
      buildSetQuantity(itemId, 5),
      { name: 'changeCheckedQuantity', args: { itemId, delta: 2 } },
      { name: 'setChecked', args: { itemIds: [itemId], checked: false } },
      { name: 'changeCheckedQuantity', args: { itemId, delta: 1 } },
    );

    expect(await getStoredItem(itemId)).toMatchObject({ checkedQuantity: 1 });
  });

  test('supply the old updatedAt of an edit in the format of a pull', async () => {
    const { owner, rootId, itemId } = fixture;
    const previousItem = await getStoredItem(itemId);

    const { commit } = await owner.push(rootId, buildRename(itemId, 'Oat milk'));

    expect(commit?.changeSets).toMatchObject([[{ old: { updatedAt: previousItem?.updatedAt } }]]);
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
