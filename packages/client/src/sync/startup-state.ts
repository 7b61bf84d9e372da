import { generateId } from '@planner/core/model/ids';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { setPreference } from '../queries/preferences';
import type { SyncStatus } from '../types';

const DEVICE_ID_KEY = 'deviceId';
export const HAS_FETCHED_LISTS_KEY = 'hasFetchedLists';

export type StoredStatus = Pick<SyncStatus, 'pendingOperationCount' | 'hasFetchedLists'>;

/** Reads with one statement, since the first screen waits for it. Creates a missing `deviceId`. */
export async function loadStartupState(
  database: LocalDatabase,
): Promise<StoredStatus & { deviceId: string }> {
  const { rows } = await sql`
    select (select count(*) from pending_op) as pending_operation_count,
      exists (select 1 from preference where key = ${HAS_FETCHED_LISTS_KEY}) as has_fetched_lists,
      (select json ->> '$' from preference where key = ${DEVICE_ID_KEY}) as device_id
  `.execute(database);
  const state = rows[0] as StoredStatus & { deviceId: string | null };
  const deviceId = state.deviceId ?? generateId();
  if (state.deviceId === null) await setPreference(database, DEVICE_ID_KEY, deviceId);
  return { ...state, deviceId };
}
