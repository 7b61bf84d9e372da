import type { Role, Template } from '@planner/core/model/types';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { LocalDatabase, LocalTables } from '../database/schema';

export interface ListOverview {
  rootId: string;
  title: string;
  template: Template;
  role: Role;
  ownerId: string;
  ownerName: string;
  /** Whether the list is in Trash. */
  deleted: boolean;
  itemCount: number;
  checkedCount: number;
  /** The time of the last edit to any item. */
  updatedAt: string;
}

/** Returns the downloaded lists that are not in Trash, most recently edited first. */
export function getLists(database: LocalDatabase): Promise<ListOverview[]> {
  return selectLists(database)
    .where('root.deleted', '=', false)
    .orderBy('updatedAt', 'desc')
    .orderBy('list.rootId')
    .execute();
}

/** Returns null unless the list is on this device and downloaded. A list in Trash is returned. */
export async function getList(
  database: LocalDatabase,
  rootId: string,
): Promise<ListOverview | null> {
  return (await selectLists(database).where('list.rootId', '=', rootId).executeTakeFirst()) ?? null;
}

function selectLists(
  database: LocalDatabase,
): SelectQueryBuilder<LocalTables & { root: LocalTables['item'] }, 'list' | 'root', ListOverview> {
  return database
    .selectFrom('list')
    .crossJoin('item as root')
    .whereRef('root.id', '=', 'list.rootId')
    .where('isDownloaded', '=', true)
    .select([
      'list.rootId',
      'title',
      'template',
      'role',
      'ownerId',
      'ownerName',
      'deleted',
      'itemCount',
      'checkedCount',
      sql<string>`(select max(updated_at) from item where root_id = list.root_id)`.as('updatedAt'),
    ])
    .$narrowType<{ template: Template }>();
}
