import type { RowBatch } from '@planner/core/model/row-batch';
import type { PullRequest, PullResponse } from '@planner/core/protocol/sync';
import { ApiError } from '../api/errors';
import { convertBatchToWrite, deleteListRows, storeWrites } from '../database/row-store';
import { applyPull } from './apply-pull';
import { getListState, type ListState } from './local-transaction';
import type { SyncContext } from './sync-context';

interface UnfinishedPull {
  request: PullRequest;
  /** The pages so far, unless this is a first download, which stores each page at once. */
  batches: RowBatch[];
}

/**
 * Returns a function that pulls one list and resolves to the result of `applyPull`. After a network
 * failure it resumes at the failed page.
 */
export function createListPuller(
  { runTransaction, syncApi, token, deviceId }: SyncContext,
  { onPageDownloaded, isStopped }: { onPageDownloaded(): Promise<void>; isStopped(): boolean },
): (list: ListState) => Promise<boolean> {
  let unfinishedPull: UnfinishedPull | undefined;

  async function fetchPage(request: PullRequest): Promise<PullResponse> {
    try {
      return await syncApi.pullRows(token, request);
    } catch (error) {
      const isPermanent = error instanceof ApiError && error.status < 500 && error.status !== 429;
      if (isPermanent || request.pageToken === undefined) unfinishedPull = undefined;
      throw error;
    }
  }

  async function storeDownloadedPage(
    { rootId, pageToken }: PullRequest,
    batches: RowBatch[],
  ): Promise<void> {
    await runTransaction(async ({ database }) => {
      if (!(await getListState(database, rootId))) return;
      if (pageToken === undefined) await deleteListRows(database, rootId);
      await storeWrites(database, rootId, batches.map(convertBatchToWrite));
    });
  }

  return async ({ rootId, cursor, syncEpoch, isDownloaded }) => {
    const pull = (unfinishedPull ??= {
      request: { rootId, deviceId, cursor, syncEpoch: syncEpoch ?? undefined },
      batches: [],
    });
    for (;;) {
      const page = await fetchPage(pull.request);
      // The list was removed. If it has since been shared again, another puller downloads it.
      if (isStopped()) return false;
      if (isDownloaded) pull.batches.push(...page.batches);
      else await storeDownloadedPage(pull.request, page.batches);

      if (page.completion) {
        unfinishedPull = undefined;
        const replacesRows = page.isSnapshot && isDownloaded;
        const completedPull = {
          rootId,
          replacesRows,
          batches: pull.batches,
          completion: page.completion,
        };
        const isApplied = await runTransaction((transaction) =>
          applyPull(transaction, completedPull),
        );
        if (!isDownloaded) await onPageDownloaded();
        return isApplied;
      }
      pull.request = { ...pull.request, pageToken: page.nextPageToken };
      if (!isDownloaded) await onPageDownloaded();
    }
  };
}
