import { validateOperation, type Operation } from '@planner/core/operations/operation';
import { cleanJson } from '@planner/core/text/clean-text';
import mitt from 'mitt';
import { openLocalDatabase } from './database/open-database';
import { indexShortQueue } from './database/search-index';
import { enqueueOperations, RejectionError } from './sync/local-execution';
import type { LocalTransaction } from './sync/local-transaction';
import { getBackoffDelayMs } from './sync/retrying-task';
import { loadStartupState } from './sync/startup-state';
import { countPendingOperations, createStatusStore } from './sync/status-store';
import { createSyncEngine } from './sync/sync-engine';
import type { ClientEvents, ClientOptions, ExecutionResult, PlannerClient } from './types';

/**
 * Opens an account's local data. Nothing is sent until `requestSync`. Rejects with
 * `DatabaseTooNewError` if a newer version of the app wrote the database.
 */
export async function createPlannerClient(options: ClientOptions): Promise<PlannerClient> {
  const {
    session,
    connection,
    syncApi,
    realtimeSource,
    getRetryDelayMs = getBackoffDelayMs,
  } = options;
  const { user, token } = session;
  const database = await openLocalDatabase(connection);
  const events = mitt<ClientEvents>();
  const { deviceId, ...storedStatus } = await loadStartupState(database);
  const statusStore = createStatusStore(database, storedStatus, (status) =>
    events.emit('statusChange', status),
  );
  const engine = createSyncEngine({
    context: { database, runTransaction, syncApi, token, deviceId },
    realtimeSource,
    statusStore,
    getRetryDelayMs,
    onAccessChange: () => events.emit('accessChange'),
    onError: (error) => events.emit('syncError', error),
  });
  let isClosed = false;

  async function runTransaction<Result>(
    work: (transaction: LocalTransaction) => Promise<Result>,
  ): Promise<Result> {
    if (isClosed) throw new Error(`the client of userId "${user.id}" is closed`);
    const effects: Pick<LocalTransaction, 'dataChanges' | 'notices'> = {
      dataChanges: [],
      notices: [],
    };
    const { result, pendingOperationCount } = await database
      .transaction()
      .execute(async (transaction) => {
        const result = await work({ database: transaction, user, ...effects });
        if (effects.dataChanges.length > 0) await indexShortQueue(transaction);
        return { result, pendingOperationCount: await countPendingOperations(transaction) };
      });
    statusStore.updateStatus({ pendingOperationCount });
    for (const dataChange of effects.dataChanges) events.emit('dataChange', dataChange);
    for (const notice of effects.notices) events.emit('notice', notice);
    return result;
  }

  async function executeOperations(
    rootId: string,
    operations: Operation[],
  ): Promise<ExecutionResult> {
    try {
      const result = await runTransaction((transaction) =>
        enqueueOperations(transaction, rootId, operations, cleanAndValidate),
      );
      engine.requestPush(rootId);
      return result;
    } catch (error) {
      if (error instanceof RejectionError) return error.rejection;
      throw error;
    }
  }

  async function closeClient(): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    engine.stop();
    // Acquiring the connection waits for the writes that are already queued for it.
    await database.connection().execute(() => database.destroy());
  }

  return {
    user,
    database,
    events,
    executeOperations,
    getSyncStatus: statusStore.getStatus,
    requestSync: engine.requestSync,
    close: closeClient,
  };
}

function cleanAndValidate(operation: Operation): Operation {
  const cleanOperation = cleanJson(operation);
  const rejection = validateOperation(cleanOperation);
  if (rejection) throw new RejectionError(rejection);
  return cleanOperation;
}
