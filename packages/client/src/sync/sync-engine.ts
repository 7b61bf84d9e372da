import type { ServerMessage } from '@planner/core/protocol/realtime';
import type { Commit, PullRequest, PullResponse } from '@planner/core/protocol/sync';
import createConcurrencyLimit from 'p-limit';
import { NetworkError } from '../api/errors';
import type { RealtimeSource } from '../api/realtime-source';
import type { SyncStatus } from '../types';
import { applyRemoteCommit } from './apply-commit';
import { applyLists } from './apply-lists';
import { createListSyncer, type ListSyncer } from './list-syncer';
import { monitorSyncApi } from './monitored-api';
import { getDependentRootIds } from './push-batch';
import { createRealtimeSession } from './realtime-session';
import { createRetryingTask, type RetryPolicy } from './retrying-task';
import type { StatusStore } from './status-store';
import type { SyncContext } from './sync-context';

/** Bounds the delay after a lost event that no later event reveals. */
const LIST_REFRESH_INTERVAL_MS = 5 * 60_000;
/** More would share the bandwidth until all time out, and fill Android's 5 requests per host. */
const MAX_CONCURRENT_PULL_COUNT = 3;

export interface SyncEngine {
  requestSync(): void;
  /** Sends the list's queue, once `requestSync` has started the engine. */
  requestPush(rootId: string): void;
  stop(): void;
}

export interface SyncEngineOptions {
  context: SyncContext;
  realtimeSource: RealtimeSource;
  statusStore: StatusStore;
  getRetryDelayMs(failureCount: number): number;
  onAccessChange(): void;
  onError(error: unknown): void;
}

/** Decides when to fetch the user's lists and when each list syncs. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { realtimeSource, statusStore, getRetryDelayMs } = options;
  const monitoredApi = monitorSyncApi(options.context.syncApi, setConnection);
  const limitPulls = createConcurrencyLimit(MAX_CONCURRENT_PULL_COUNT);
  const context = { ...options.context, syncApi: { ...monitoredApi, pullRows } };
  const { database, runTransaction, syncApi, token, deviceId } = context;
  const retryPolicy: RetryPolicy = { getRetryDelayMs, onError: reportError };
  const syncersByRootId = new Map<string, ListSyncer>();
  const refreshTask = createRetryingTask(refreshLists, retryPolicy);
  const realtimeSession = createRealtimeSession({
    realtimeSource,
    credentials: { token, deviceId },
    getRetryDelayMs,
    onMessage: handleMessage,
    // The request shows whether the device is offline or its session has ended.
    onDisconnect: refreshTask.requestRun,
  });
  let state: 'idle' | 'running' | 'stopped' = 'idle';
  let refreshTimer: ReturnType<typeof setInterval> | undefined;

  function pullRows(sessionToken: string, request: PullRequest): Promise<PullResponse> {
    return limitPulls(async () => {
      if (state === 'stopped')
        throw new Error(`sync stopped before rootId "${request.rootId}" was pulled`);
      return monitoredApi.pullRows(sessionToken, request);
    });
  }

  function reportError(error: unknown): void {
    if (state === 'running' && !(error instanceof NetworkError)) options.onError(error);
  }

  function setConnection(connection: SyncStatus['connection']): void {
    if (state !== 'running' || connection === statusStore.getStatus().connection) return;
    if (connection === 'sessionExpired' || connection === 'updateRequired') stopEngine();
    if (connection === 'online') realtimeSession.skipBackoff();
    statusStore.updateStatus({ connection });
  }

  function getSyncer(rootId: string): ListSyncer | undefined {
    if (state !== 'running') return undefined;
    const syncer =
      syncersByRootId.get(rootId) ??
      createListSyncer(context, rootId, retryPolicy, {
        requestListRefresh: refreshTask.requestRun,
        onQueueChange: () => requestDependentListSyncs(rootId),
        onDownloadProgress: (itemCount) => statusStore.recordDownloadProgress(rootId, itemCount),
      });
    syncersByRootId.set(rootId, syncer);
    return syncer;
  }

  async function requestDependentListSyncs(changedRootId: string): Promise<void> {
    for (const rootId of await getDependentRootIds(database)) {
      if (rootId !== changedRootId) getSyncer(rootId)?.requestRun();
    }
  }

  async function refreshLists(): Promise<void> {
    const confirmedLists = await database
      .selectFrom('list')
      .selectAll()
      .where('syncEpoch', 'is not', null)
      .execute();
    const response = await syncApi.getLists(token);
    const localLists = await runTransaction(async (transaction) => {
      await applyLists(transaction, response, confirmedLists);
      return transaction.database.selectFrom('list').select('rootId').execute();
    });

    const localRootIds = new Set(localLists.map((list) => list.rootId));
    for (const { rootId } of confirmedLists) {
      if (localRootIds.has(rootId)) continue;
      syncersByRootId.get(rootId)?.stop();
      syncersByRootId.delete(rootId);
    }
    await statusStore.recordFetchedLists(response.lists);
    for (const summary of response.lists) {
      getSyncer(summary.rootId)?.reportServerState({ ...summary, syncEpoch: response.syncEpoch });
    }
    for (const rootId of localRootIds) getSyncer(rootId)?.requestRun();
    realtimeSession.setSubscriptions(response.lists.map((summary) => summary.rootId));
  }

  async function handleCommit(commit: Commit): Promise<void> {
    let isApplied = false;
    try {
      isApplied = await runTransaction((transaction) => applyRemoteCommit(transaction, commit));
    } catch (error) {
      reportError(error);
    }
    const { changeSequence, syncEpoch } = commit;
    if (!isApplied) getSyncer(commit.rootId)?.reportServerState({ changeSequence, syncEpoch });
  }

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'authenticated':
        // Access can have changed while no connection could say so.
        handleAccessChange();
        skipBackoffs();
        break;
      case 'accessChanged':
        handleAccessChange();
        break;
      case 'commit':
        void handleCommit(message.commit);
        break;
      case 'listsAdvanced':
        for (const list of message.lists) getSyncer(list.rootId)?.reportServerState(list);
        break;
    }
  }

  function handleAccessChange(): void {
    refreshTask.requestRun();
    options.onAccessChange();
  }

  function skipBackoffs(): void {
    refreshTask.skipBackoff();
    for (const syncer of syncersByRootId.values()) syncer.skipBackoff();
  }

  function stopEngine(): void {
    state = 'stopped';
    clearInterval(refreshTimer);
    realtimeSession.stop();
    refreshTask.stop();
    for (const syncer of syncersByRootId.values()) syncer.stop();
  }

  return {
    requestSync() {
      if (state === 'stopped') return;
      state = 'running';
      refreshTimer ??= setInterval(refreshTask.requestRun, LIST_REFRESH_INTERVAL_MS);
      refreshTask.requestRun();
      skipBackoffs();
      realtimeSession.replaceConnection();
    },
    requestPush: (rootId) => getSyncer(rootId)?.requestRun(),
    stop: stopEngine,
  };
}
