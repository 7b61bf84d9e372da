import type { ListSummary } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { setPreference } from '../queries/preferences';
import type { SyncStatus } from '../types';
import { HAS_FETCHED_LISTS_KEY, type StoredStatus } from './startup-state';

export interface StatusStore {
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  updateStatus(fields: Partial<SyncStatus>): void;
  recordFetchedLists(summaries: readonly ListSummary[]): Promise<void>;
  recordDownloadProgress(rootId: string, receivedItemCount: number): Promise<void>;
}

export async function countPendingOperations(database: LocalDatabase): Promise<number> {
  const { rows } = await sql<{
    rowCount: number;
  }>`select count(*) as row_count from pending_op`.execute(database);
  return rows[0]?.rowCount ?? 0;
}

export function createStatusStore(
  database: LocalDatabase,
  storedStatus: StoredStatus,
  onChange: (status: SyncStatus) => void,
): StatusStore {
  let status: SyncStatus = { ...storedStatus, connection: 'online', downloadProgress: null };
  /** The lists in the current round of first downloads, finished ones included. */
  const downloadsByRootId = new Map<string, { expectedCount: number; receivedCount: number }>();

  function updateStatus(fields: Partial<SyncStatus>): void {
    if (Object.entries(fields).every(([name, value]) => status[name as keyof SyncStatus] === value))
      return;
    status = { ...status, ...fields };
    onChange(status);
  }

  async function getDownloadProgress(
    summaries: readonly ListSummary[] = [],
  ): Promise<number | null> {
    const rows = await database
      .selectFrom('list')
      .select('rootId')
      .where('isDownloaded', '=', false)
      .execute();
    if (rows.length === 0) {
      downloadsByRootId.clear();
      return null;
    }

    const unfinishedRootIds = new Set(rows.map((row) => row.rootId));
    for (const { rootId, itemCount } of summaries) {
      if (unfinishedRootIds.has(rootId) && !downloadsByRootId.has(rootId))
        downloadsByRootId.set(rootId, { expectedCount: itemCount, receivedCount: 0 });
    }
    let expectedTotal = 0;
    let receivedTotal = 0;
    for (const [rootId, { expectedCount, receivedCount }] of downloadsByRootId) {
      expectedTotal += expectedCount;
      // receivedCount includes the root and deleted items.
      receivedTotal += unfinishedRootIds.has(rootId)
        ? Math.min(receivedCount, expectedCount)
        : expectedCount;
    }
    return receivedTotal / Math.max(expectedTotal, 1);
  }

  return {
    getStatus: () => status,
    updateStatus,
    async recordFetchedLists(summaries) {
      if (!status.hasFetchedLists) await setPreference(database, HAS_FETCHED_LISTS_KEY, true);
      updateStatus({
        downloadProgress: await getDownloadProgress(summaries),
        hasFetchedLists: true,
      });
    },
    async recordDownloadProgress(rootId, receivedItemCount) {
      const download = downloadsByRootId.get(rootId);
      if (download) download.receivedCount = receivedItemCount;
      updateStatus({ downloadProgress: await getDownloadProgress() });
    },
  };
}
