import type { SharingApi } from '@planner/client/api/sharing-api';
import type { Operation } from '@planner/core/operations/operation';
import { startTestServer, type TestServer } from '../../test/support/test-server';
import { DEMO_ACCOUNTS } from '../demo-data/accounts';
import {
  buildList,
  findItem,
  getListOperations,
  type ItemReference,
} from '../demo-data/list-builder';
import { pushOperations } from '../demo-data/push-operations';
import { createDemoAccount, seedServer } from '../demo-data/seed-server';
import type { DemoList } from '../demo-data/types';

/** Kim has no lists and no groups. */
export const ACCOUNTS = {
  ...DEMO_ACCOUNTS,
  kim: { email: 'kim@example.com', displayName: 'Kim' },
};

export type AccountName = keyof typeof ACCOUNTS;

/** A real server with a database and a mailbox of its own, holding the demo data. */
export interface DemoBackend {
  server: TestServer;
  sharingApi: SharingApi;
  /** Session tokens for `sharingApi`. */
  tokens: Record<AccountName, string>;
  /** Knows the demo lists and those from `addList`. Without `itemTitle` it returns the root. */
  findItem(listTitle: string, itemTitle?: string): ItemReference;
  addList(owner: AccountName, list: DemoList): Promise<ItemReference>;
  /** Edits a list from another device of `account` that has seen every earlier change. */
  executeAs(account: AccountName, rootId: string, operations: Operation[]): Promise<void>;
}

export async function startDemoBackend(previewUrl: string): Promise<DemoBackend> {
  const server = await startTestServer({ corsOrigins: [previewUrl] });
  try {
    return await seedBackend(server);
  } catch (error) {
    await server.close();
    throw error;
  }
}

async function seedBackend(server: TestServer): Promise<DemoBackend> {
  const { syncApi, sharingApi, lists, tokens: demoTokens } = await seedServer(server);
  const tokens = { ...demoTokens, kim: await createDemoAccount(server.database, ACCOUNTS.kim) };

  return {
    server,
    sharingApi,
    tokens,
    findItem: (listTitle, itemTitle) => findItem(lists, listTitle, itemTitle),
    async addList(owner, source) {
      const list = buildList(source);
      const { rootId } = list;
      const operations = getListOperations(list, lists);
      await pushOperations(syncApi, { token: tokens[owner], rootId, operations });
      lists.unshift(list);
      return { rootId, itemId: rootId };
    },
    async executeAs(account, rootId, operations) {
      const token = tokens[account];
      const { lists: summaries } = await syncApi.getLists(token);
      const baseVersion = summaries.find((summary) => summary.rootId === rootId)?.changeSequence;
      await pushOperations(syncApi, { token, rootId, operations, baseVersion });
    },
  };
}
