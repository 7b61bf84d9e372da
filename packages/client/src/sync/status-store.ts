import type { ListSummary } from '@planner/core/protocol/sync';
import type { LocalDatabase } from '../database/schema';
import { getPreference, setPreference } from '../queries/preferences';
import type { SyncStatus } from '../types';

const HAS_FETCHED_LISTS_KEY = 'hasFetchedLists';

export interface StatusStore {
  /** Returns the same object until the status changes. */
  getStatus(): SyncStatus;
  updateStatus(fields: Partial<SyncStatus>): void;
  recordFetchedLists(summaries: readonly ListSummary[]): Promise<void>;
  refreshDownloadProgress(): Promise<void>;
}

export async function countPendingOperations(database: LocalDatabase): Promise<number> {
  const { rowCount } = await database
    .selectFrom('pendingOp')
    .select((builder) => builder.fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function createStatusStore(
  database: LocalDatabase,
  onChange: (status: SyncStatus) => void,
): Promise<StatusStore> {
  let status: SyncStatus = {
    connection: 'online',
    pendingOperationCount: await countPendingOperations(database),
    hasFetchedLists: (await getPreference<boolean>(database, HAS_FETCHED_LISTS_KEY)) ?? false,
    downloadProgress: null,
  };
  /** The server's item count of each list in the current round of first downloads. */
  const expectedItemCounts = new Map<string, number>();

  function updateStatus(fields: Partial<SyncStatus>): void {
    if (Object.entries(fields).every(([name, value]) => status[name as keyof SyncStatus] === value))
      return;
    status = { ...status, ...fields };
    onChange(status);
  }

  async function getDownloadProgress(
    summaries: readonly ListSummary[] = [],
  ): Promise<number | null> {
    const downloads = await database
      .selectFrom('list')
      .select(['rootId', 'itemCount'])
      .where('isDownloaded', '=', false)
      .execute();
    if (downloads.length === 0) {
      expectedItemCounts.clear();
      return null;
    }

    const storedCounts = new Map(downloads.map((list) => [list.rootId, list.itemCount]));
    for (const { rootId, itemCount } of summaries) {
      if (storedCounts.has(rootId)) expectedItemCounts.set(rootId, itemCount);
    }
    let expectedTotal = 0;
    let storedTotal = 0;
    for (const [rootId, expectedCount] of expectedItemCounts) {
      expectedTotal += expectedCount;
      storedTotal += Math.min(storedCounts.get(rootId) ?? expectedCount, expectedCount);
    }
    return storedTotal / Math.max(expectedTotal, 1);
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
    async refreshDownloadProgress() {
      updateStatus({ downloadProgress: await getDownloadProgress() });
    },
  };
}
