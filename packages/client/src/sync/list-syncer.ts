import { ApiError } from '../api/errors';
import { createListPuller } from './list-puller';
import { getListState, type ListState } from './local-transaction';
import { applyPushResponse } from './operation-results';
import { getNextBatch, recordFailedAttempt, type PushBatch } from './push-batch';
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
  /** A push ended, so operations on other lists may no longer have to wait. */
  onPushSettled(): Promise<void>;
  onPageDownloaded(): Promise<void>;
}

/** Pushes and then pulls one list. Each list has its own backoff, so a failure delays only that list. */
export function createListSyncer(
  context: SyncContext,
  rootId: string,
  retryPolicy: RetryPolicy,
  callbacks: ListSyncerCallbacks,
): ListSyncer {
  const { database, runTransaction, syncApi, token, deviceId } = context;
  const pullList = createListPuller(context, callbacks.onPageDownloaded);
  let reportedStates: ServerListState[] = [];
  let isPullRequired = false;
  let isStopped = false;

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
    const isAccessRejected = results.some(
      (result) =>
        result.status === 'rejected' &&
        (result.code === 'forbidden' || result.code === 'listNotFound'),
    );
    const isNewList = list?.syncEpoch === null;
    if (isAccessRejected || isNewList) callbacks.requestListRefresh();
  }

  async function pushQueue(): Promise<void> {
    while (!isStopped) {
      const batch = await getNextBatch(database, rootId);
      if (batch.operations.length === 0) return;
      try {
        await pushBatch(batch);
      } catch (error) {
        if (error instanceof ApiError && error.status === 500)
          await recordFailedAttempt(database, rootId);
        throw error;
      } finally {
        await callbacks.onPushSettled();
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

function isBehind(list: ListState, server: ServerListState): boolean {
  return (
    server.changeSequence > list.cursor ||
    (server.syncEpoch !== undefined && server.syncEpoch !== list.syncEpoch) ||
    (server.linkFingerprint !== undefined && server.linkFingerprint !== list.linkFingerprint)
  );
}
