import type { ListsResponse } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { selectAccess } from '../access/roles';
import type { ServerDatabase } from '../database/schema';
import { selectLinkFingerprint } from './cross-list-links';
import { getSyncEpoch } from './sync-epoch';

export async function getLists(database: ServerDatabase, userId: string): Promise<ListsResponse> {
  const syncEpoch = await getSyncEpoch(database);
  const lists = await database
    .selectFrom(selectAccess(userId))
    .innerJoin('list', 'list.rootId', 'access.rootId')
    .innerJoin('userAccount as owner', 'owner.id', 'list.ownerId')
    .select([
      'list.rootId',
      'access.role',
      'owner.displayName as ownerName',
      'list.changeSequence',
      'list.itemCount',
      selectLinkFingerprint(userId, sql.ref<string>('list.rootId')).as('linkFingerprint'),
    ])
    .execute();
  return { syncEpoch, lists };
}
