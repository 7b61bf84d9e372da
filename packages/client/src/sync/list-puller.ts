import { countItemRows, type RowBatch } from '@planner/core/model/row-batch';
import type { PullRequest, PullResponse } from '@planner/core/protocol/sync';
import { ApiError } from '../api/errors';
import { deleteListRows, storeBatches } from '../database/row-store';
import { applyPull } from './apply-pull';
import { getListState, type ListState } from './local-transaction';
import type { SyncContext } from './sync-context';

/**
 * Ids are random, so each commit rewrites most of each index. More pages would keep the user's edits
 * waiting for too long, and take too much memory.
 */
export const DOWNLOAD_PAGES_PER_TRANSACTION = 4;

interface UnfinishedPull {
  request: PullRequest;
  /** The pages that are not stored yet. Only a first download stores pages before its last. */
  pages: PullResponse[];
  hasStoredPages: boolean;
  receivedItemCount: number;
}

export interface ListPullerCallbacks {
  /** Called after each page of a first download. After the last one, the list is visible. */
  onDownloadProgress(receivedItemCount: number): Promise<void>;
  isStopped(): boolean;
}

/**
 * Returns a function that pulls one list and resolves to the result of `applyPull`. After a network
 * failure it resumes at the failed page.
 */
export function createListPuller(
  { runTransaction, syncApi, token, deviceId }: SyncContext,
  { onDownloadProgress, isStopped }: ListPullerCallbacks,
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

  async function storeDownloadedPages(pull: UnfinishedPull): Promise<void> {
    const { rootId } = pull.request;
    await runTransaction(async ({ database }) => {
      if (!(await getListState(database, rootId))) return;
      // An earlier run of the app can have left the rows of an incomplete download.
      if (!pull.hasStoredPages) await deleteListRows(database, rootId);
      await storeBatches(database, rootId, getBatches(pull));
    });
    pull.pages = [];
    pull.hasStoredPages = true;
  }

  return async ({ rootId, cursor, syncEpoch, isDownloaded }) => {
    const pull = (unfinishedPull ??= {
      request: {
        rootId,
        deviceId,
        cursor,
        syncEpoch: syncEpoch ?? undefined,
        acceptsItemValues: true,
      },
      pages: [],
      hasStoredPages: false,
      receivedItemCount: 0,
    });
    for (;;) {
      if (!isDownloaded && pull.pages.length >= DOWNLOAD_PAGES_PER_TRANSACTION)
        await storeDownloadedPages(pull);
      const page = await fetchPage(pull.request);
      // The list was removed. If it has since been shared again, another puller downloads it.
      if (isStopped()) return false;
      pull.pages.push(page);
      pull.receivedItemCount += countItemRows(page.batches);

      if (page.completion) {
        unfinishedPull = undefined;
        const completedPull = {
          rootId,
          replacesRows: page.isSnapshot && !pull.hasStoredPages,
          batches: getBatches(pull),
          completion: page.completion,
        };
        const isApplied = await runTransaction((transaction) =>
          applyPull(transaction, completedPull),
        );
        if (!isDownloaded) await onDownloadProgress(pull.receivedItemCount);
        return isApplied;
      }
      pull.request = { ...pull.request, pageToken: page.nextPageToken };
      if (!isDownloaded) await onDownloadProgress(pull.receivedItemCount);
    }
  };
}

function getBatches({ pages }: UnfinishedPull): RowBatch[] {
  return pages.flatMap((page) => page.batches);
}
