import type { SharingApi } from '@planner/client/api/sharing-api';
import type { SyncApi } from '@planner/client/api/sync-api';
import { sql, type Kysely } from 'kysely';
import { DEMO_ACCOUNTS, INVITED_EMAIL, type DemoAccountName } from './accounts';
import { buildList, findItem, getListOperations, type BuiltList } from './list-builder';
import { garageWorkbench } from './lists/garage-workbench';
import { lisbonInMay } from './lists/lisbon-in-may';
import { movingDay } from './lists/moving-day';
import { thingsToRemember } from './lists/things-to-remember';
import { tools } from './lists/tools';
import { treehouse } from './lists/treehouse';
import { weekly } from './lists/weekly';
import { pushOperations } from './push-operations';
import type { DemoList } from './types';

/** A list follows the lists that its links point to. */
const LISTS_BY_OWNER: [DemoAccountName, DemoList[]][] = [
  ['sam', [tools, lisbonInMay, garageWorkbench, thingsToRemember, weekly]],
  ['jo', [movingDay, treehouse]],
];

export interface SeedTarget {
  syncApi: SyncApi;
  sharingApi: SharingApi;
  tokens: Record<DemoAccountName, string>;
}

/** Writes the demo lists, group and shares through the app's own APIs, real or fake. */
export async function seedDemoData(target: SeedTarget): Promise<BuiltList[]> {
  const lists: BuiltList[] = [];
  for (const [owner, sources] of LISTS_BY_OWNER) {
    for (const list of sources.map(buildList)) {
      await pushOperations(target.syncApi, {
        token: target.tokens[owner],
        rootId: list.rootId,
        operations: getListOperations(list, lists),
      });
      lists.push(list);
    }
  }
  await shareLists(target, lists);
  return lists;
}

async function shareLists({ sharingApi, tokens }: SeedTarget, lists: BuiltList[]): Promise<void> {
  const { sam, jo } = DEMO_ACCOUNTS;
  const getRootId = ({ title }: DemoList) => findItem(lists, title).rootId;

  const { id: groupId } = await sharingApi.createGroup(tokens.sam, 'Family');
  await sharingApi.addGroupMember(tokens.sam, groupId, jo.email);
  await sharingApi.addGroupMember(tokens.sam, groupId, INVITED_EMAIL);

  const shares = [
    [tokens.sam, weekly, { groupId, role: 'edit' }],
    [tokens.sam, lisbonInMay, { email: jo.email, role: 'edit' }],
    [tokens.sam, garageWorkbench, { email: jo.email, role: 'edit' }],
    [tokens.sam, garageWorkbench, { email: INVITED_EMAIL, role: 'view' }],
    [tokens.sam, garageWorkbench, { groupId, role: 'view' }],
    [tokens.jo, treehouse, { email: sam.email, role: 'edit' }],
    [tokens.jo, movingDay, { email: sam.email, role: 'view' }],
  ] as const;
  for (const [token, list, request] of shares) {
    await sharingApi.createShare(token, getRootId(list), request);
  }
}

/** A server stamps operations with its own clock, so every list would read "just now". */
export async function backdateLists<Tables>(
  database: Kysely<Tables>,
  lists: BuiltList[],
): Promise<void> {
  for (const { rootId, source } of lists) {
    const timestamp = new Date(Date.now() - (source.ageMinutes ?? 0) * 60_000).toISOString();
    await sql`update item set created_at = ${timestamp}, updated_at = ${timestamp}
      where root_id = ${rootId}`.execute(database);
  }
}
