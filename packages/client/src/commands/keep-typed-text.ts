import type { RejectionCode } from '@planner/core/operations/outcome';
import type { UnsyncedTextRow } from '../database/schema';
import { getItem } from '../queries/items';
import { getList } from '../queries/lists';
import type { PlannerClient } from '../types';

type TypedText = Pick<UnsyncedTextRow, 'id' | 'listTitle' | 'text'> & { itemId: string };

/**
 * Stores text under "Couldn't sync" if another user has made the item that it was typed for
 * uneditable. Resolves to whether it did.
 */
export async function keepTypedText(
  client: PlannerClient,
  { itemId, ...row }: TypedText,
): Promise<boolean> {
  const code = await getAccessLossCode(client, itemId);
  if (code === null) return false;
  await client.database
    .replaceInto('unsyncedText')
    .values({ ...row, code, createdAt: new Date().toISOString() })
    .execute();
  return true;
}

async function getAccessLossCode(
  { database, user }: PlannerClient,
  itemId: string,
): Promise<RejectionCode | null> {
  const item = await getItem(database, itemId);
  const list = item && (await getList(database, item.rootId));
  if (!item || !list) return 'listNotFound';
  if (list.role === 'view') return 'forbidden';
  return item.deleted && item.updatedBy !== user.id ? 'itemNotFound' : null;
}
