import { createListFixture } from '../../../../test/operations/list-fixture';
import { getItemPage, getProgress } from './item-page';
import { getItem } from './items';

const options = {
  title: 'Garden',
  items: [{ title: 'Shed', children: [{ title: 'Door', checked: true }, 'Roof'] }, 'Fence'],
};

describe('getItemPage', () => {
  test('returns the item with its list', async () => {
    const { client, rootId, ids } = await createListFixture(options);

    const page = await getItemPage(client.database, ids.Shed);

    expect([page.item, page.list]).toEqual([
      await getItem(client.database, ids.Shed),
      {
        rootId,
        title: 'Garden',
        template: 'blank',
        role: 'owner',
        ownerName: client.user.displayName,
        deleted: false,
      },
    ]);
  });

  test('tells a deleted item from a deleted list', async () => {
    const { client, ids, deleteItem } = await createListFixture(options);
    await deleteItem('Shed');

    const page = await getItemPage(client.database, ids.Shed);

    expect(page).toMatchObject({ item: { deleted: true }, list: { deleted: false } });
  });

  test('returns null while the list is not downloaded', async () => {
    const { client, rootId } = await createListFixture(options);
    await client.database.updateTable('list').set({ isDownloaded: false }).execute();

    expect(await getItemPage(client.database, rootId)).toBeNull();
  });
});

describe('getProgress', () => {
  test('counts all items for a root', async () => {
    const { client, rootId } = await createListFixture(options);

    expect(await getProgress(client.database, rootId)).toEqual({ itemCount: 4, checkedCount: 1 });
  });

  test.each([
    ['Shed', { itemCount: 2, checkedCount: 1 }],
    ['Fence', { itemCount: 0, checkedCount: 0 }],
  ])('counts the children of %s', async (title, expectedProgress) => {
    const { client, ids } = await createListFixture(options);

    expect(await getProgress(client.database, ids[title])).toEqual(expectedProgress);
  });
});
