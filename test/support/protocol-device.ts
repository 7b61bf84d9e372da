import { createHttpClient } from '@planner/client/api/http-client';
import { createSyncApi } from '@planner/client/api/sync-api';
import { splitIntoChunks } from '@planner/core/collections';
import { MAX_ITEMS_PER_OPERATION } from '@planner/core/limits';
import { generateId } from '@planner/core/model/ids';
import { unpackRows, type RowBatch } from '@planner/core/model/row-batch';
import { KEY_COLUMNS, type SyncedTableName, type SyncedTables } from '@planner/core/model/tables';
import { getTemplateAttributeDefs } from '@planner/core/model/templates';
import type { LinkKind } from '@planner/core/model/types';
import type { Operation } from '@planner/core/operations/operation';
import type { Session } from '@planner/core/protocol/auth';
import type {
  ListSummary,
  PullCompletion,
  PullRequest,
  PullResponse,
  PushResponse,
  QueuedOperation,
} from '@planner/core/protocol/sync';
import { openProtocolSocket, type ProtocolSocket } from './protocol-socket';

type PullOptions = Partial<Omit<PullRequest, 'rootId' | 'deviceId'>>;

export type PullResult = PullCompletion & { isSnapshot: boolean; pages: PullResponse[] };

/** Speaks the sync protocol directly, with no local database, queue or retry. */
export interface ProtocolDevice {
  session: Session;
  userId: string;
  deviceId: string;
  /** An operation gets a new id and a baseVersion of 0, unless it has its own. */
  push(rootId: string, ...operations: (Operation | QueuedOperation)[]): Promise<PushResponse>;
  pullPage(rootId: string, options?: PullOptions): Promise<PullResponse>;
  /** Pulls to the last page. */
  pull(rootId: string, options?: PullOptions): Promise<PullResult>;
  getLists(): Promise<ListSummary[]>;
  /** Creates a shopping list and returns its rootId. */
  createList(): Promise<string>;
  createItem(rootId: string, parentId?: string): Promise<string>;
  /** Appends `itemCount` children to the root. */
  createItems(rootId: string, itemCount: number): Promise<string[]>;
  /** Returns an authenticated socket that is subscribed to `rootIds`. */
  connect(...rootIds: string[]): Promise<ProtocolSocket>;
}

export function queueOperation(operation: Operation, baseVersion = 0): QueuedOperation {
  return { id: generateId(), baseVersion, ...operation };
}

export function buildCreateList(): Operation {
  const attributeDefs = getTemplateAttributeDefs('shopping', 'EUR');
  return { name: 'createList', args: { title: 'Weekly', template: 'shopping', attributeDefs } };
}

export function buildCreateItem(id: string, parentId: string): Operation {
  return { name: 'createItems', args: { items: [{ id, parentId, title: 'Milk' }] } };
}

export function buildRename(itemId: string, title: string): Operation {
  return { name: 'updateItem', args: { itemId, title } };
}

export function buildDelete(...itemIds: string[]): Operation {
  return { name: 'deleteItems', args: { itemIds } };
}

/** Links `fromId` to the root item of `toRootId`. */
export function buildLink(fromId: string, toRootId: string, kind: LinkKind = 'related'): Operation {
  return { name: 'createLink', args: { fromId, toId: toRootId, toRootId, kind } };
}

/** Returns "accepted" or the rejection code of each result. */
export function getResultCodes(...responses: PushResponse[]): string[] {
  return responses
    .flatMap((response) => response.results)
    .map((result) => (result.status === 'accepted' ? result.status : result.code));
}

/** Returns the last version of each row of `table` in `pages`. */
export function getPulledRows<Table extends SyncedTableName>(
  pages: PullResponse[],
  table: Table,
): SyncedTables[Table][] {
  const rowsByKey = new Map<string, unknown>();
  const batches = pages.flatMap((page) => page.batches);
  for (const row of batches.flatMap((batch) => getBatchRows(batch, table))) {
    rowsByKey.set(KEY_COLUMNS[table].map((name) => row[name]).join(), row);
  }
  return [...rowsByKey.values()] as SyncedTables[Table][];
}

function getBatchRows(batch: RowBatch, table: SyncedTableName): Record<string, unknown>[] {
  if (batch.table === table) return unpackRows(batch);
  const { itemValues } = batch;
  if (table !== 'attributeValue' || !itemValues) return [];
  return unpackRows(batch).flatMap(({ id: itemId, rootId }, index) =>
    Object.entries(itemValues[index] ?? {}).map(([defId, value]) => ({
      itemId,
      defId,
      rootId,
      value,
    })),
  );
}

export function createProtocolDevice(serverUrl: string, session: Session): ProtocolDevice {
  const syncApi = createSyncApi(createHttpClient({ serverUrl, fetch }));
  const { token } = session;
  const deviceId = generateId();

  async function pushAccepted(rootId: string, operation: Operation): Promise<void> {
    const [code] = getResultCodes(await device.push(rootId, operation));
    if (code !== 'accepted') throw new Error(`${operation.name} was rejected with "${code}"`);
  }

  const device: ProtocolDevice = {
    session,
    userId: session.user.id,
    deviceId,
    push: (rootId, ...operations) =>
      syncApi.pushOperations(token, {
        rootId,
        deviceId,
        operations: operations.map((operation) => queueOperation(operation)),
      }),
    pullPage: (rootId, options) =>
      syncApi.pullRows(token, { rootId, deviceId, cursor: 0, ...options }),
    async pull(rootId, options) {
      let page = await device.pullPage(rootId, options);
      const pages = [page];
      while (page.completion === null) {
        page = await device.pullPage(rootId, { ...options, pageToken: page.nextPageToken });
        pages.push(page);
      }
      return { ...page.completion, isSnapshot: page.isSnapshot, pages };
    },
    getLists: async () => (await syncApi.getLists(token)).lists,
    async createList() {
      const rootId = generateId();
      await pushAccepted(rootId, buildCreateList());
      return rootId;
    },
    async createItem(rootId, parentId = rootId) {
      const itemId = generateId();
      await pushAccepted(rootId, buildCreateItem(itemId, parentId));
      return itemId;
    },
    async createItems(rootId, itemCount) {
      const itemIds = Array.from({ length: itemCount }, generateId);
      for (const ids of splitIntoChunks(itemIds, MAX_ITEMS_PER_OPERATION)) {
        const items = ids.map((id) => ({ id, parentId: rootId, title: 'Milk' }));
        await pushAccepted(rootId, { name: 'createItems', args: { items } });
      }
      return itemIds;
    },
    async connect(...rootIds) {
      const socket = await openProtocolSocket(serverUrl);
      await socket.authenticate(token, deviceId);
      await socket.subscribe(rootIds);
      return socket;
    },
  };
  return device;
}
