import { NetworkError } from '@planner/client/api/errors';
import type { SqlConnection } from '@planner/client/database/sql-connection';
import { getChildren } from '@planner/client/queries/items';
import { getList } from '@planner/client/queries/lists';
import { DOWNLOAD_PAGES_PER_TRANSACTION } from '@planner/client/sync/list-puller';
import { DAY_MS } from '@planner/core/durations';
import { generateId } from '@planner/core/model/ids';
import type { PullRequest } from '@planner/core/protocol/sync';
import {
  MAX_ITEMS_PER_OPERATION,
  MAX_NOTES_LENGTH,
  TRASH_RETENTION_DAYS,
} from '@planner/core/limits';
import { purgeExpiredData } from '@planner/server/sync/purge';
import { MAX_PAGE_BYTES } from '@planner/server/sync/read-page';
import { buildDelete, createProtocolDevice, type ProtocolDevice } from '../support/protocol-device';
import { openSqliteConnection } from '../support/sqlite-connection';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests } from './sync-fixture';

const ITEMS_PER_PAGE = Math.ceil(MAX_PAGE_BYTES / MAX_NOTES_LENGTH);
const PAGE_COUNT = DOWNLOAD_PAGES_PER_TRANSACTION + 1;
const ITEM_COUNT = PAGE_COUNT * ITEMS_PER_PAGE;

const { getServer, startDevice } = setUpSyncTests();

/** Starts a device whose first download takes more than one transaction. */
async function startLargeDownload(connection?: SqlConnection) {
  const session = await getServer().createTestUser();
  const author = createProtocolDevice(getServer().url, session);
  const rootId = await author.createList();
  const fields = { parentId: rootId, title: 'Milk', notes: 'x'.repeat(MAX_NOTES_LENGTH) };
  for (let index = 0; index < PAGE_COUNT; index += 1) {
    const items = Array.from({ length: ITEMS_PER_PAGE }, () => ({ id: generateId(), ...fields }));
    await author.push(rootId, { name: 'createItems', args: { items } });
  }
  return { device: await startDevice(session, { connection }), author, rootId };
}

/** Returns once the first transaction of the download is stored. Every later request fails. */
async function interruptLargeDownload(connection?: SqlConnection) {
  const download = await startLargeDownload(connection);
  let requestCount = 0;
  download.device.network.interceptors.pullRows = (sendRequest) => {
    requestCount += 1;
    return requestCount <= DOWNLOAD_PAGES_PER_TRANSACTION
      ? sendRequest()
      : Promise.reject(new NetworkError('the download is interrupted'));
  };
  await waitUntil('a request has failed', () => requestCount > DOWNLOAD_PAGES_PER_TRANSACTION);
  return download;
}

async function purgeItems(author: ProtocolDevice, rootId: string, itemIds: string[]) {
  const { database, getEventHub } = getServer();
  await author.push(rootId, buildDelete(...itemIds));
  const now = new Date(Date.now() + (TRASH_RETENTION_DAYS + 1) * DAY_MS);
  await purgeExpiredData({ database, eventHub: getEventHub() }, now);
}

test('a download resumes at the failed page and stores every item', async () => {
  const { device, rootId } = await startLargeDownload();
  const pageTokens: (string | undefined)[] = [];
  device.network.interceptors.pullRows = (sendRequest, request) => {
    const { pageToken } = request as PullRequest;
    const isRetry = pageTokens.includes(pageToken);
    pageTokens.push(pageToken);
    return isRetry ? sendRequest() : Promise.reject(new NetworkError('the first attempt fails'));
  };

  await device.waitUntilSynced();

  expect(await getList(device.database, rootId)).toMatchObject({ itemCount: ITEM_COUNT });
  expect(pageTokens).toHaveLength(2 * new Set(pageTokens).size);
});

test('hides a list of which only some pages are stored', async () => {
  const { device, rootId } = await interruptLargeDownload();

  expect(await getList(device.database, rootId)).toBeNull();
});

test.each([
  ['several transactions', 1],
  ['one transaction', MAX_ITEMS_PER_OPERATION],
])(
  'a restarted download of %s removes stored items that were purged since',
  async (_description, purgedCount) => {
    const sqlite = openSqliteConnection();
    const { device, author, rootId } = await interruptLargeDownload({
      execute: sqlite.execute,
      close: async () => {},
    });
    const storedItems = await getChildren(device.database, rootId);
    await device.close();
    await purgeItems(
      author,
      rootId,
      storedItems.slice(0, purgedCount).map((item) => item.id),
    );

    const restartedDevice = await startDevice(author.session, { connection: sqlite });
    await restartedDevice.waitUntilSynced();

    expect(await getList(restartedDevice.database, rootId)).toMatchObject({
      itemCount: ITEM_COUNT - purgedCount,
    });
  },
);

test('downloadProgress rises with each page', async () => {
  const { device } = await startLargeDownload();
  const fractions = new Set<number | null>();
  device.events.on('statusChange', (status) => fractions.add(status.downloadProgress));

  await waitUntil('the download has ended', () => fractions.has(null));

  const percentages = [...fractions].map((fraction) => fraction && Math.round(fraction * 10) * 10);
  expect(percentages).toEqual([0, 20, 40, 60, 80, 100, null]);
});
