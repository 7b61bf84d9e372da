import { DAY_MS } from '@planner/core/durations';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import {
  buildDelete,
  buildLink,
  buildRename,
  getPulledRows,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { purgeExpiredData } from './purge';
import { MAX_PAGE_ROW_COUNT } from './read-page';

const fixture = setUpProtocolFixture();

function purgeAfterDays(dayCount = TRASH_RETENTION_DAYS + 1): Promise<void> {
  const { database, getEventHub } = fixture.server;
  const now = new Date(Date.now() + dayCount * DAY_MS);
  return purgeExpiredData({ database, eventHub: getEventHub() }, now);
}

function getListRows(
  table: 'item' | 'attributeValue' | 'link' | 'fieldWrite' | 'conflict' | 'list',
): Promise<unknown[]> {
  const { server, rootId } = fixture;
  return server.database.selectFrom(table).selectAll().where('rootId', '=', rootId).execute();
}

describe('a deleted item', () => {
  const DELETION_SEQUENCE = 3;

  beforeEach(async () => {
    const { owner, rootId, itemId } = fixture;
    await owner.push(
      rootId,
      { name: 'setAttributeValue', args: { itemIds: [itemId], defId: 'aisle', value: '1' } },
      buildLink(itemId, rootId),
      buildDelete(itemId),
    );
  });

  test('stays within the retention period', async () => {
    await purgeAfterDays(TRASH_RETENTION_DAYS - 1);

    expect(await getListRows('item')).toHaveLength(2);
  });

  test('is removed after the retention period', async () => {
    await purgeAfterDays();

    expect(await getListRows('item')).toMatchObject([{ id: fixture.rootId }]);
  });

  test.each(['attributeValue', 'link', 'fieldWrite'] as const)(
    'is removed with its rows in %s',
    async (table) => {
      await purgeAfterDays();

      expect(await getListRows(table)).toEqual([]);
    },
  );

  test('causes a snapshot for a cursor before its deletion', async () => {
    await purgeAfterDays();

    const pull = await fixture.owner.pull(fixture.rootId, { cursor: DELETION_SEQUENCE - 1 });

    expect(pull.isSnapshot).toBe(true);
    expect(getPulledRows(pull.pages, 'item')).toHaveLength(1);
  });

  test('causes only purgedBefore for a cursor at its deletion', async () => {
    await purgeAfterDays();

    expect(await fixture.owner.pull(fixture.rootId, { cursor: DELETION_SEQUENCE })).toMatchObject({
      isSnapshot: false,
      purgedBefore: expect.stringMatching(/Z$/),
    });
  });

  test('advances the list for subscribers when it is removed', async () => {
    const { owner, rootId } = fixture;
    const socket = await owner.connect(rootId);

    await purgeAfterDays();

    const { lists } = await socket.takeMessage('listsAdvanced');
    expect(lists).toEqual([{ rootId, changeSequence: DELETION_SEQUENCE + 1 }]);
  });

  test('invalidates a pageToken when it is removed', async () => {
    const { owner, rootId } = fixture;
    await owner.createItems(rootId, MAX_PAGE_ROW_COUNT);
    const { nextPageToken } = await owner.pullPage(rootId);

    await purgeAfterDays();

    await expect(owner.pullPage(rootId, { pageToken: nextPageToken! })).rejects.toMatchObject({
      status: 409,
    });
  });
});

test('removes an expired list entirely', async () => {
  await fixture.owner.push(fixture.rootId, buildDelete(fixture.rootId));

  await purgeAfterDays();

  expect([...(await getListRows('list')), ...(await getListRows('item'))]).toEqual([]);
});

test('removes the links into an expired list', async () => {
  const { owner, rootId } = fixture;
  const expiredRootId = await owner.createList();
  await owner.push(rootId, buildLink(rootId, expiredRootId));
  await owner.push(expiredRootId, buildDelete(expiredRootId));

  await purgeAfterDays();

  expect(await getListRows('link')).toEqual([]);
});

test.each([
  [TRASH_RETENTION_DAYS - 1, 1],
  [TRASH_RETENTION_DAYS + 1, 0],
])('after %i days keeps %i conflicts', async (dayCount, expectedCount) => {
  const { owner, rootId, itemId } = fixture;
  await owner.push(rootId, buildRename(itemId, 'A'));
  await (await fixture.addUser('edit')).push(rootId, buildRename(itemId, 'B'));

  await purgeAfterDays(dayCount);

  expect(await getListRows('conflict')).toHaveLength(expectedCount);
});
