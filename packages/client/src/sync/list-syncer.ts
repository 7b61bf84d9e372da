import { ApiError } from '../api/errors';
import { createListPuller } from './list-puller';
import { getListState, type ListState } from './local-transaction';
import { applyPushResponse, rejectBatch } from './operation-results';
import {
  getNextBatch,
  recordFailedAttempt,
  REDUCED_BATCH_BYTES,
  type PushBatch,
} from './push-batch';
import { createRetryingTask, type RetryingTask, type RetryPolicy } from './retrying-task';
import type { SyncContext } from './sync-context';

/** What the device heard about a list on the server. */
export interface ServerListState {
  changeSequence: number;
  syncEpoch?: string;
  linkFingerprint?: string;
}

export interface ListSyncer extends RetryingTask {
  /** Runs the task, which pulls if the device's rows differ from `state`. */
  reportServerState(state: ServerListState): void;
}

export interface ListSyncerCallbacks {
  /** Called when the server's answer shows that the user's lists or roles have changed. */
  requestListRefresh(): void;
  /** A push or a pull ended, so operations on other lists may no longer have to wait. */
  onQueueChange(): Promise<void>;
  onDownloadProgress(receivedItemCount: number): Promise<void>;
}

/** Pushes and then pulls one list. Each list has its own backoff, so a failure delays only that list. */
export function createListSyncer(
  context: SyncContext,
  rootId: string,
  retryPolicy: RetryPolicy,
  callbacks: ListSyncerCallbacks,
): ListSyncer {
  const { database, runTransaction, syncApi, token, deviceId } = context;
  const pullList = createListPuller(context, {
    onDownloadProgress: callbacks.onDownloadProgress,
    isStopped: () => isStopped,
  });
  let reportedStates: ServerListState[] = [];
  let isPullRequired = false;
  let isStopped = false;
  /** From a failed push until the queue is empty. The request may have been too large to arrive. */
  let hasPushFailed = false;

  async function pushBatch(batch: PushBatch): Promise<void> {
    const response = await syncApi.pushOperations(token, {
      rootId,
      deviceId,
      operations: batch.operations,
    });
    const { changeSequence, syncEpoch, results } = response;
    const list = await getListState(database, rootId);
    if (list?.syncEpoch && list.syncEpoch !== syncEpoch) {
      // The results must wait: the list may be lost, and is then uploaded with these edits.
      isPullRequired = true;
      throw new Error(
        `syncEpoch of rootId "${rootId}" changed from "${list.syncEpoch}" to "${syncEpoch}"`,
      );
    }

    await runTransaction((transaction) => applyPushResponse(transaction, batch, response));
    reportedStates.push({ changeSequence });
    // A repeated operation keeps its accepted result after a revocation, so only the sequence shows one.
    const isAccessLost = changeSequence === 0;
    const isForbidden = results.some(
      (result) => result.status === 'rejected' && result.code === 'forbidden',
    );
    const isNewList = list?.syncEpoch === null;
    if (isAccessLost || isForbidden || isNewList) callbacks.requestListRefresh();
  }

  async function handlePushFailure(batch: PushBatch, error: unknown): Promise<void> {
    hasPushFailed = true;
    const isRefused = isCausedByOperations(error);
    if (isRefused && batch.isIsolated)
      return runTransaction((transaction) => rejectBatch(transaction, batch));
    if (isRefused || (error instanceof ApiError && error.status === 500))
      await recordFailedAttempt(database, rootId);
    throw error;
  }

  async function pushQueue(): Promise<void> {
    while (!isStopped) {
      const maxByteLength = hasPushFailed ? REDUCED_BATCH_BYTES : undefined;
      const batch = await getNextBatch(database, rootId, maxByteLength);
      if (batch.operations.length === 0) {
        hasPushFailed = false;
        return;
      }
      try {
        await pushBatch(batch);
      } catch (error) {
        await handlePushFailure(batch, error);
      } finally {
        await callbacks.onQueueChange();
      }
    }
  }

  async function pullIfBehind(): Promise<void> {
    const list = await getListState(database, rootId);
    if (!list || isStopped) return;
    isPullRequired ||= !list.isDownloaded || reportedStates.some((state) => isBehind(list, state));
    // The last page of a pull that starts or resumes now covers every state reported so far.
    reportedStates = [];
    if (!isPullRequired) return;

    try {
      isPullRequired = !(await pullList(list));
    } catch (error) {
      if (error instanceof ApiError && (error.status === 403 || error.status === 404))
        callbacks.requestListRefresh();
      throw error;
    }
    await callbacks.onQueueChange();
    // An overtaken pull is repeated, and one from a new epoch returns operations to the queue.
    task.requestRun();
  }

  const task = createRetryingTask(async () => {
    try {
      await pushQueue();
    } finally {
      await pullIfBehind();
    }
  }, retryPolicy);

  return {
    ...task,
    reportServerState(state) {
      reportedStates.push(state);
      task.requestRun();
    },
    stop() {
      isStopped = true;
      task.stop();
    },
  };
}

/** Any other refusal can hit every request, so dropping operations for it would empty the queue. */
function isCausedByOperations(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return (
    error.status === 413 || (error.status === 400 && error.field?.startsWith('operations') === true)
  );
}

function isBehind(list: ListState, server: ServerListState): boolean {
  return (
    server.changeSequence > list.cursor ||
    (server.syncEpoch !== undefined && server.syncEpoch !== list.syncEpoch) ||
    (server.linkFingerprint !== undefined && server.linkFingerprint !== list.linkFingerprint)
  );
}
