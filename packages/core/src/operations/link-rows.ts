import type { RowChange } from '../model/row-change';
import { SYNCED_COLUMNS } from '../model/tables';
import type { Link } from '../model/types';
import type { OperationContext } from './definition';

export async function getLink(
  context: OperationContext,
  linkId: string,
): Promise<Link | undefined> {
  const link = await context.database
    .selectFrom('link')
    .select(SYNCED_COLUMNS.link)
    .where('id', '=', linkId)
    .executeTakeFirst();
  // With rootId in the query, a planner that has stale statistics scans the whole list.
  return link?.rootId === context.rootId ? link : undefined;
}

export function createLinkUpdate(link: Link, fields: Partial<Link>): RowChange {
  return { table: 'link', eventType: 'UPDATE', new: { ...link, ...fields }, old: link };
}
