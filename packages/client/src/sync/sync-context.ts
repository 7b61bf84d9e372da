import type { SyncApi } from '../api/sync-api';
import type { LocalDatabase } from '../database/schema';
import type { RunTransaction } from './local-transaction';

/** What the parts of the sync engine share. */
export interface SyncContext {
  database: LocalDatabase;
  runTransaction: RunTransaction;
  syncApi: SyncApi;
  token: string;
  deviceId: string;
}
