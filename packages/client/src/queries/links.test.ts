import type { LinkKind } from '@planner/core/model/types';
import { createTestList, executeOperation } from '../../../../test/support/list-builder';
import { createOfflineClient } from '../../../../test/support/offline-client';
import type { PlannerClient } from '../types';
import { getDependencyCycleTitles, getItemLinks } from './links';

interface ItemReference {
  rootId: string;
  id: string;
}

let client: PlannerClient;
let a: ItemReference;
let b: ItemReference;
let c: ItemReference;

async function createItemInNewList(title: string): Promise<ItemReference> {
  const { rootId, ids } = await createTestList(client, { title: `List ${title}`, items: [title] });
  return { rootId, id: ids[title]! };
}

function createLink(from: ItemReference, kind: LinkKind, to: ItemReference) {
  return executeOperation(client, from.rootId, 'createLink', {
    fromId: from.id,
    toId: to.id,
    toRootId: to.rootId,
    kind,
  });
}

beforeEach(async () => {
  client = await createOfflineClient();
  a = await createItemInNewList('A');
  b = await createItemInNewList('B');
  c = await createItemInNewList('C');
});

afterEach(() => client.close());

describe('getItemLinks', () => {
  test('returns outgoing and incoming links with their other ends', async () => {
    await createLink(a, 'needs', b);
    await createLink(b, 'uses', c);
    expect(await getItemLinks(client.database, [b.id])).toMatchObject([
      {
        direction: 'outgoing',
        kind: 'uses',
        otherTitle: 'C',
        otherListTitle: 'List C',
        isOtherChecked: false,
      },
      { direction: 'incoming', kind: 'needs', otherTitle: 'A', rootId: a.rootId },
    ]);
  });

  test('orders links with the same createdAt by the sortKey of their other ends', async () => {
    const titles = ['P', 'Q', 'R', 'S', 'T', 'U'];
    const { rootId, ids } = await createTestList(client, { items: titles });
    await client.executeOperations(
      a.rootId,
      titles.map((title) => ({
        name: 'createLink',
        args: { fromId: a.id, toId: ids[title]!, toRootId: rootId, kind: 'uses' },
      })),
    );

    const links = await getItemLinks(client.database, [a.id]);

    expect(links.map((link) => link.otherTitle)).toEqual(titles);
  });

  test('returns one link after the same link is added twice', async () => {
    await createLink(a, 'uses', b);
    await createLink(a, 'uses', b);
    expect(await getItemLinks(client.database, [a.id])).toHaveLength(1);
  });

  test.each([
    ['target', () => [a, b]],
    ['source', () => [b, a]],
  ])('hides a link whose %s is deleted', async (_end, getEnds) => {
    const [shownItem, deletedItem] = getEnds() as [ItemReference, ItemReference];
    await createLink(a, 'uses', b);
    await executeOperation(client, deletedItem.rootId, 'deleteItems', {
      itemIds: [deletedItem.id],
    });
    expect(await getItemLinks(client.database, [shownItem.id])).toEqual([]);
  });

  test("hides a link while its target's list is still downloading", async () => {
    await createLink(a, 'uses', b);
    await client.database
      .updateTable('list')
      .set({ isDownloaded: false })
      .where('rootId', '=', b.rootId)
      .execute();
    expect(await getItemLinks(client.database, [a.id])).toEqual([]);
  });
});

describe('getDependencyCycleTitles', () => {
  test('returns the chain across three lists', async () => {
    await createLink(a, 'dependsOn', b);
    await createLink(b, 'dependsOn', c);
    const titles = await getDependencyCycleTitles(client.database, { fromId: c.id, toId: a.id });
    expect(titles).toEqual(['A', 'B', 'C']);
  });

  test('returns the item alone for a dependency on itself', async () => {
    const titles = await getDependencyCycleTitles(client.database, { fromId: a.id, toId: a.id });
    expect(titles).toEqual(['A']);
  });

  test('ignores links of other kinds', async () => {
    await createLink(a, 'needs', b);
    const titles = await getDependencyCycleTitles(client.database, { fromId: b.id, toId: a.id });
    expect(titles).toBeNull();
  });

  test('ignores a chain through a deleted item', async () => {
    await createLink(a, 'dependsOn', b);
    await createLink(b, 'dependsOn', c);
    await executeOperation(client, b.rootId, 'deleteItems', { itemIds: [b.id] });
    const titles = await getDependencyCycleTitles(client.database, { fromId: c.id, toId: a.id });
    expect(titles).toBeNull();
  });
});
