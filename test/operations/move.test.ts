import { insertContent } from '@planner/client/commands/insert-content';
import { createListFixture } from './list-fixture';

const items = [{ title: 'A', children: [{ title: 'B', children: ['C'] }] }, 'D'];

test('moves an item under another parent', async () => {
  const { ids, runOperation, getTitles } = await createListFixture({ items });

  await runOperation('moveItem', { itemId: ids.D, parentId: ids.A, position: 'first' });

  expect(await getTitles(ids.A)).toEqual(['D', 'B']);
});

test.each(['A', 'B', 'C'])('rejects a move of A into %s', async (parentTitle) => {
  const { ids, runOperation } = await createListFixture({ items });

  const result = await runOperation('moveItem', { itemId: ids.A, parentId: ids[parentTitle] });

  expect(result).toEqual({ status: 'rejected', code: 'moveIntoItself' });
});

test('rejects a move into a descendant 10,000 levels below', async () => {
  const { client, rootId, ids, runOperation } = await createListFixture({ items: ['Top'] });
  const drafts = Array.from({ length: 10_000 }, (_, index) => ({
    id: `${index}`,
    parentId: `${index - 1}`,
    title: 'Level',
  }));
  const content = { attributeDefs: [], items: drafts, links: [] };
  const { itemIdsByDraftId } = await insertContent(client, { rootId, parentId: ids.Top, content });

  const result = await runOperation('moveItem', {
    itemId: ids.Top,
    parentId: itemIdsByDraftId.get('9999'),
  });

  expect(result).toEqual({ status: 'rejected', code: 'moveIntoItself' });
});

test('rejects a move into a deleted item', async () => {
  const { ids, runOperation, deleteItem } = await createListFixture({ items });
  await deleteItem('A');

  const result = await runOperation('moveItem', { itemId: ids.D, parentId: ids.B });

  expect(result).toEqual({ status: 'rejected', code: 'itemNotFound' });
});

test('moves an item between two siblings with equal sortKeys', async () => {
  const { client, rootId, ids, runOperation, getTitles } = await createListFixture({
    items: ['A', 'B', 'C'],
  });
  await client.database
    .updateTable('item')
    .set({ sortKey: 'a0' })
    .where('id', '=', ids.B)
    .execute();
  const [firstTitle, secondTitle] = await getTitles();

  await runOperation('moveItem', {
    itemId: ids.C,
    parentId: rootId,
    position: { afterId: ids[firstTitle] },
  });

  expect(await getTitles()).toEqual([firstTitle, 'C', secondTitle]);
});

test('orders sortKeys by code unit', async () => {
  const sortKeys = ['a1', 'aa', 'Zx', 'aB'];
  const { client, ids, getTitles } = await createListFixture({ items: sortKeys });

  for (const sortKey of sortKeys) {
    await client.database
      .updateTable('item')
      .set({ sortKey })
      .where('id', '=', ids[sortKey])
      .execute();
  }

  expect(await getTitles()).toEqual(['Zx', 'a1', 'aB', 'aa']);
});
