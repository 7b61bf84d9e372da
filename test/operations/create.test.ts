import { getList } from '@planner/client/queries/lists';
import { generateId } from '@planner/core/model/ids';
import { createListFixture } from './list-fixture';

describe('createList', () => {
  test.each([
    ['blank', []],
    ['shopping', ['Aisle', 'Category', 'Quantity']],
    ['travel', ['Date', 'Place', 'Quantity']],
    ['brain', ['Category', 'Priority']],
    ['bom', ['Quantity', 'Unit', 'Price', 'Store']],
  ])('presets the attributes of template %s', async (template, expectedNames) => {
    const { getDefs } = await createListFixture({ template });

    expect((await getDefs()).map((def) => def.name)).toEqual(expectedNames);
  });

  test('accepts a title of 120 emoji', async () => {
    const title = '🥕'.repeat(120);

    const { client, rootId } = await createListFixture({ title });

    expect((await getList(client.database, rootId)).title).toBe(title);
  });
});

describe('createItems', () => {
  test.each([
    ['last', () => 'last', ['A', 'B', 'New']],
    ['first', () => 'first', ['New', 'A', 'B']],
    ['after a sibling', (ids) => ({ afterId: ids.A }), ['A', 'New', 'B']],
    ['last when afterId does not exist', () => ({ afterId: generateId() }), ['A', 'B', 'New']],
  ])('inserts %s', async (_description, getPosition, expectedTitles) => {
    const { rootId, ids, runOperation, getTitles } = await createListFixture({ items: ['A', 'B'] });

    await runOperation('createItems', {
      items: [{ id: generateId(), parentId: rootId, title: 'New' }],
      position: getPosition(ids),
    });

    expect(await getTitles()).toEqual(expectedTitles);
  });

  test('keeps the order of 1,000 appended items', async () => {
    const titles = Array.from({ length: 1_000 }, (_, index) => `Item ${index}`);

    const { getTitles } = await createListFixture({ items: titles });

    expect(await getTitles()).toEqual(titles);
  });

  test('removes NUL and replaces a lone surrogate in a title', async () => {
    const { getTitles } = await createListFixture({ items: ['Mi\0lk \uD83E'] });

    expect(await getTitles()).toEqual(['Milk \uFFFD']);
  });

  test('rejects a parentId from another list', async () => {
    const otherList = await createListFixture({ items: ['Other'] });
    const { runOperation } = await createListFixture({}, otherList.client);

    const result = await runOperation('createItems', {
      items: [{ id: generateId(), parentId: otherList.ids.Other, title: 'New' }],
    });

    expect(result).toEqual({ status: 'rejected', code: 'itemNotFound' });
  });

  test('rejects items that are parents of each other', async () => {
    const { runOperation } = await createListFixture();
    const [firstId, secondId] = [generateId(), generateId()];

    const result = await runOperation('createItems', {
      items: [
        { id: firstId, parentId: secondId, title: 'A' },
        { id: secondId, parentId: firstId, title: 'B' },
      ],
    });

    expect(result.status).toBe('rejected');
  });

  test('creates the item without a value whose definition was deleted', async () => {
    const { rootId, runOperation, getTitles } = await createListFixture({ template: 'shopping' });
    await runOperation('deleteAttributeDef', { defId: 'aisle' });

    await runOperation('createItems', {
      items: [{ id: generateId(), parentId: rootId, title: 'Milk', values: { aisle: '4' } }],
    });

    expect(await getTitles()).toEqual(['Milk']);
  });
});

test('stores none of several operations when one is rejected', async () => {
  const { client, rootId, ids, getTitles } = await createListFixture({ items: ['A'] });

  await client.executeOperations(rootId, [
    { name: 'updateItem', args: { itemId: ids.A, title: 'Renamed' } },
    { name: 'moveItem', args: { itemId: ids.A, parentId: ids.A } },
  ]);

  expect(await getTitles()).toEqual(['A']);
});
