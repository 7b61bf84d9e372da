import { createListWithContent } from '@planner/client/commands/create-list';
import { insertContent } from '@planner/client/commands/insert-content';
import { getChildren, getItem } from '@planner/client/queries/items';
import { getListContent } from '@planner/client/queries/list-content';
import { createListFixture } from './list-fixture';

const items = [
  { title: 'Shelf', values: { quantity: 2, store: 'Yard' }, children: ['Board', 'Screw'] },
  'Drill',
];

async function copyShelf(source, target) {
  const content = await getListContent(source.client.database, source.rootId, [source.ids.Shelf]);
  return insertContent(source.client, { rootId: target.rootId, parentId: target.rootId, content });
}

test('reuses matching attributes of the target list and creates the others', async () => {
  const source = await createListFixture({ template: 'bom', items });
  const target = await createListFixture({ template: 'shopping' }, source.client);

  await copyShelf(source, target);

  expect((await target.getDefs()).map((def) => def.name)).toEqual([
    'Aisle',
    'Category',
    'Quantity',
    'Unit',
    'Price',
    'Store',
  ]);
});

test('copies values into another list', async () => {
  const source = await createListFixture({ template: 'bom', items });
  const target = await createListFixture({}, source.client);

  await copyShelf(source, target);

  const [shelf] = await getChildren(source.client.database, target.rootId);
  expect(shelf.values).toEqual({ quantity: 2, store: 'Yard' });
});

test.each([
  ['within the subtree to the copy', 'Screw', (source, copyIds) => copyIds.get(source.ids.Screw)],
  ['out of the subtree to the original', 'Drill', (source) => source.ids.Drill],
])('points a link %s', async (_description, targetTitle, getExpectedToId) => {
  const source = await createListFixture({ template: 'bom', items });
  await source.addDependency('Board', targetTitle);

  const { itemIdsByDraftId } = await copyShelf(source, source);

  const copiedLink = (await source.getLinks()).find((link) => link.fromId !== source.ids.Board);
  expect(copiedLink.toId).toBe(getExpectedToId(source, itemIdsByDraftId));
});

test('gives a copied list the notes of the original root', async () => {
  const { client, rootId, runOperation } = await createListFixture({ template: 'bom', items });
  await runOperation('updateItem', { itemId: rootId, notes: 'Oak' });
  const content = await getListContent(client.database, rootId, [rootId]);

  const copy = await createListWithContent(client, { title: 'Copy', template: 'bom', content });

  expect((await getItem(client.database, copy.rootId)).notes).toBe('Oak');
});
