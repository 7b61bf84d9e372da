import type { SyncApi } from '@planner/client/api/sync-api';
import { generateId } from '@planner/core/model/ids';
import type { ServerMessage } from '@planner/core/protocol/realtime';
import { DEMO_ACCOUNTS } from '../demo-data/accounts';
import type { ScriptedEvent } from './fake-realtime-source';
import { findAccountByEmail, type FakeStore } from './fake-store';

const EVENT_INTERVAL_MS = 10_000;
const SCRIPT_DEVICE_ID = 'demo-script';
const ITEM_TITLES = ['Tomatoes', 'Basil', 'Oat milk'];

/** Jo checks three items of Weekly one by one, then unchecks them, so that each launch repeats it. */
export function createDemoScript(store: FakeStore, syncApi: SyncApi): ScriptedEvent[] {
  async function setCheckedAsJo(title: string, checked: boolean): Promise<ServerMessage | null> {
    const { jo, item } = await store.runTransaction(async ({ database, state }) => ({
      jo: findAccountByEmail(state, DEMO_ACCOUNTS.jo.email),
      item: await database
        .selectFrom('item')
        .select(['id', 'rootId'])
        .where('title', '=', title)
        .orderBy('createdAt')
        .executeTakeFirst(),
    }));
    if (!jo || !item) return null;
    const args = { itemIds: [item.id], checked };
    const { commit } = await syncApi.pushOperations(jo.user.id, {
      rootId: item.rootId,
      deviceId: SCRIPT_DEVICE_ID,
      operations: [{ id: generateId(), baseVersion: 0, name: 'setChecked', args }],
    });
    return commit && { type: 'commit', commit };
  }

  return [true, false].flatMap((checked) =>
    ITEM_TITLES.map((title) => ({
      delayMs: EVENT_INTERVAL_MS,
      createMessage: () => setCheckedAsJo(title, checked),
    })),
  );
}
