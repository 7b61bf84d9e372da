import type { User } from '@planner/core/model/types';
import type { Selectable } from 'kysely';
import type { LocalDatabase, ListRow } from '../database/schema';
import type { DataChange, SyncNotice } from '../types';

export type ListState = Selectable<ListRow>;

/** One SQLite transaction. What it collects is announced only after the commit. */
export interface LocalTransaction {
  database: LocalDatabase;
  user: User;
  dataChanges: DataChange[];
  notices: SyncNotice[];
}

export type RunTransaction = <Result>(
  work: (transaction: LocalTransaction) => Promise<Result>,
) => Promise<Result>;

export function getListState(
  database: LocalDatabase,
  rootId: string,
): Promise<ListState | undefined> {
  return database.selectFrom('list').selectAll().where('rootId', '=', rootId).executeTakeFirst();
}

export async function updateListState(
  database: LocalDatabase,
  rootId: string,
  fields: Partial<ListState>,
): Promise<void> {
  await database.updateTable('list').set(fields).where('rootId', '=', rootId).execute();
}
