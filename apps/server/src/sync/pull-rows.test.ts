import { generateId } from '@planner/core/model/ids';
import type { Value } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import { buildDelete, buildRename, getPulledRows } from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { MAX_PAGE_BYTES, MAX_PAGE_ROW_COUNT } from './read-page';
import { changeSyncEpoch } from './sync-epoch';

const fixture = setUpProtocolFixture();

function buildSetValue(itemId: string, defId: string, value: Value | null): Operation {
  return { name: 'setAttributeValue', args: { itemIds: [itemId], defId, value } };
}

describe('a pull', () => {
  test('from cursor 0 returns the whole list as a snapshot', async () => {
    const { owner, rootId, itemId } = fixture;

    const { isSnapshot, changeSequence, pages } = await owner.pull(rootId);

    expect({ isSnapshot, changeSequence }).toEqual({ isSnapshot: true, changeSequence: 2 });
    expect(getPulledRows(pages, 'item').map((item) => item.id)).toEqual([rootId, itemId]);
    expect(getPulledRows(pages, 'attributeDef')).toHaveLength(3);
  });

  test('returns only the rows that changed after the cursor, deleted ones included', async () => {
    const { owner, rootId, itemId } = fixture;
    await owner.push(rootId, buildDelete(itemId));

    const { isSnapshot, pages } = await owner.pull(rootId, { cursor: 2 });

    expect(isSnapshot).toBe(false);
    expect(getPulledRows(pages, 'item')).toMatchObject([{ id: itemId, deleted: true }]);
  });

  test('returns no rows at the current sequence', async () => {
    const page = await fixture.owner.pullPage(fixture.rootId, { cursor: 2 });

    expect(page).toMatchObject({ batches: [], completion: { changeSequence: 2 } });
  });

  test.each([
    ['ahead of the server', { cursor: 3 }],
    ['of another epoch', { cursor: 2, syncEpoch: 'other' }],
  ])('returns a snapshot for a cursor %s', async (_description, options) => {
    const { isSnapshot, pages } = await fixture.owner.pull(fixture.rootId, options);

    expect(isSnapshot).toBe(true);
    expect(getPulledRows(pages, 'item')).toHaveLength(2);
  });

  test("returns the device's own results after the cursor", async () => {
    const { owner, rootId, itemId } = fixture;
    const { results } = await owner.push(rootId, buildRename(itemId, 'A'));
    await (await fixture.addUser('edit')).push(rootId, buildRename(itemId, 'B'));

    expect((await owner.pull(rootId, { cursor: 2 })).results).toEqual(results);
  });

  test('needs only rootId', async () => {
    const { server, owner, rootId } = fixture;

    const response = await fetch(`${server.url}/items?rootId=${rootId}`, {
      headers: { authorization: `Bearer ${owner.session.token}` },
    });

    expect(await response.json()).toMatchObject({ isSnapshot: true, nextPageToken: null });
  });

  test('answers 404 without access', async () => {
    const stranger = await fixture.addUser();

    await expect(stranger.pull(fixture.rootId)).rejects.toMatchObject({
      status: 404,
      code: 'listNotFound',
    });
  });
});

describe('a pull of a list with values', () => {
  beforeEach(async () => {
    const { owner, rootId, itemId } = fixture;
    await owner.push(
      rootId,
      buildSetValue(itemId, 'quantity', 2),
      buildSetValue(itemId, 'aisle', '7'),
      buildSetValue(itemId, 'aisle', null),
    );
  });

  test('sends values as itemValues with acceptsItemValues, cleared ones included', async () => {
    const { batches } = await fixture.owner.pullPage(fixture.rootId, { acceptsItemValues: true });

    expect(batches.map(({ table, itemValues }) => [table, itemValues])).toEqual([
      ['attributeDef', undefined],
      ['item', [{}, { quantity: 2, aisle: null }]],
    ]);
  });

  test.each([
    ['without acceptsItemValues', {}],
    ['after a cursor', { acceptsItemValues: true, cursor: 2 }],
  ])('sends values as a batch of their own %s', async (_description, options) => {
    const { batches } = await fixture.owner.pullPage(fixture.rootId, options);

    expect(batches.find((batch) => batch.table === 'attributeValue')?.rows).toHaveLength(2);
    expect(batches.filter((batch) => batch.itemValues)).toEqual([]);
  });
});

test('a page ends at MAX_PAGE_BYTES', async () => {
  const { owner, rootId } = fixture;
  const notes = 'x'.repeat(5_000);
  const items = Array.from({ length: 500 }, () => ({
    id: generateId(),
    parentId: rootId,
    title: 'Milk',
    notes,
  }));
  await owner.push(rootId, { name: 'createItems', args: { items } });

  const { batches } = await owner.pullPage(rootId);

  expect(JSON.stringify(batches).length).toBeLessThan(MAX_PAGE_BYTES + 2 * notes.length);
});

describe('a pull of several pages', () => {
  let itemIds: string[];

  beforeEach(async () => {
    itemIds = await fixture.owner.createItems(fixture.rootId, MAX_PAGE_ROW_COUNT + 100);
  });

  async function getFirstPageToken(): Promise<string> {
    return (await fixture.owner.pullPage(fixture.rootId)).nextPageToken!;
  }

  test('returns each row once', async () => {
    const { pages } = await fixture.owner.pull(fixture.rootId, { cursor: 2 });

    const rowCounts = pages.map((page) => page.batches.flatMap((batch) => batch.rows).length);
    expect(rowCounts).toEqual([MAX_PAGE_ROW_COUNT, 100]);
    expect(getPulledRows(pages, 'item')).toHaveLength(itemIds.length);
  });

  test('ends at the current state when rows change between pages', async () => {
    const { owner, rootId, itemId } = fixture;
    const firstPage = await owner.pullPage(rootId);
    const { changeSequence } = await owner.push(
      rootId,
      buildRename(itemId, 'Already pulled'),
      buildRename(itemIds.at(-1)!, 'Not pulled yet'),
    );

    const rest = await owner.pull(rootId, { pageToken: firstPage.nextPageToken! });

    const expectedItems = getPulledRows((await owner.pull(rootId)).pages, 'item');
    const items = getPulledRows([firstPage, ...rest.pages], 'item');
    expect(rest.changeSequence).toBe(changeSequence);
    expect(new Map(items.map((item) => [item.id, item]))).toEqual(
      new Map(expectedItems.map((item) => [item.id, item])),
    );
  });

  test('with acceptsItemValues ends at the current values when rows change between pages', async () => {
    const { owner, rootId, itemId } = fixture;
    const lastId = itemIds.at(-1)!;
    await owner.push(rootId, buildSetValue(itemId, 'aisle', '7'));
    // Pages are in version order, so this leaves itemId within the first page.
    await owner.push(rootId, {
      name: 'setChecked',
      args: { itemIds: itemIds.slice(0, 200), checked: true },
    });
    await owner.push(rootId, buildSetValue(lastId, 'quantity', 2));
    const firstPage = await owner.pullPage(rootId, { acceptsItemValues: true });
    await owner.push(
      rootId,
      { name: 'deleteAttributeDef', args: { defId: 'aisle' } },
      buildRename(lastId, 'Renamed'),
    );

    const rest = await owner.pull(rootId, { pageToken: firstPage.nextPageToken! });

    const expectedValues = getPulledRows((await owner.pull(rootId)).pages, 'attributeValue');
    const values = getPulledRows([firstPage, ...rest.pages], 'attributeValue');
    expect(new Set(values)).toEqual(new Set(expectedValues));
  });

  test('authorizes each page', async () => {
    const pageToken = await getFirstPageToken();
    const stranger = await fixture.addUser();

    await expect(stranger.pullPage(fixture.rootId, { pageToken })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('answers 409 after the epoch changes', async () => {
    const pageToken = await getFirstPageToken();

    await changeSyncEpoch(fixture.server.database);

    await expect(fixture.owner.pullPage(fixture.rootId, { pageToken })).rejects.toMatchObject({
      status: 409,
    });
  });
});
