import type { RowChange } from '../model/row-change';
import { SYNCED_COLUMNS } from '../model/tables';
import type { Link } from '../model/types';
import type { OperationContext } from './definition';

export function getLink(context: OperationContext, linkId: string): Promise<Link | undefined> {
  return context.database
    .selectFrom('link')
    .select(SYNCED_COLUMNS.link)
    .where('id', '=', linkId)
    .where('rootId', '=', context.rootId)
    .executeTakeFirst();
}

export function createLinkUpdate(link: Link, fields: Partial<Link>): RowChange {
  return { table: 'link', eventType: 'UPDATE', new: { ...link, ...fields }, old: link };
}
