import type { User } from '@planner/core/model/types';
import type { Operation, OperationName } from '@planner/core/operations/operation';
import type { Rejection, RejectionCode, WarningCode } from '@planner/core/operations/outcome';
import type { Session } from '@planner/core/protocol/auth';
import type { Conflict } from '@planner/core/protocol/sync';
import type { Emitter } from 'mitt';
import type { RealtimeSource } from './api/realtime-source';
import type { SyncApi } from './api/sync-api';
import type { LocalDatabase } from './database/schema';
import type { SqlConnection } from './database/sql-connection';

export interface SyncStatus {
  /**
   * `offline`: the last request failed or is overdue. `sessionExpired` and `updateRequired` stop
   * syncing and keep the queue.
   */
  connection: 'online' | 'offline' | 'sessionExpired' | 'updateRequired';
  pendingOperationCount: number;
  /** Whether this device has ever received the user's lists. Until then an empty Home is unknown. */
  hasFetchedLists: boolean;
  /** The progress of first downloads from 0 to 1, or null while there is none. */
  downloadProgress: number | null;
}

/** The rows of one list changed, or the list appeared, disappeared or changed role. */
export interface DataChange {
  rootId: string;
  /** Items that another device changed. Empty for local changes and for large remote ones. */
  remoteItemIds: string[];
  /** The server's rows replaced this device's own edits, which normally changes only timestamps. */
  isConfirmation?: boolean;
}

/** Something that the user has to be told. */
export type SyncNotice =
  | {
      type: 'operationsRejected';
      rootId: string;
      code: RejectionCode;
      operationNames: OperationName[];
    }
  | { type: 'operationWarning'; rootId: string; code: WarningCode }
  | { type: 'conflictsLost'; rootId: string; conflicts: Conflict[] }
  | { type: 'listRemoved'; rootId: string; title: string };

export type ClientEvents = {
  dataChange: DataChange;
  statusChange: SyncStatus;
  notice: SyncNotice;
  /** Members, roles or groups changed on the server, so cached server queries are stale. */
  accessChange: undefined;
  /** A sync step failed for a reason other than the network. It is retried. */
  syncError: unknown;
};

export type ExecutionResult =
  | {
      status: 'accepted';
      operationIds: string[];
      /** The change in the number of items that are neither deleted nor the root. */
      itemCountDelta: number;
      warning?: WarningCode;
    }
  | Rejection;

export interface ClientOptions {
  session: Session;
  /** The database of `session.user`. The client migrates it and closes it. */
  connection: SqlConnection;
  syncApi: SyncApi;
  realtimeSource: RealtimeSource;
  /** Replaces the backoff of 1, 2, 4 … 60 seconds. */
  getRetryDelayMs?: (failureCount: number) => number;
}

/** One signed-in account on one device. */
export interface PlannerClient {
  user: User;
  /** For the functions in `queries/`. Synced tables are written only by `executeOperations`. */
  database: LocalDatabase;
  events: Pick<Emitter<ClientEvents>, 'on' | 'off'>;
  /**
   * Applies and queues `operations` in one SQLite transaction: all of them, or after a rejection
   * none. Rejects if SQLite fails, as on a full disk.
   */
  executeOperations(rootId: string, operations: Operation[]): Promise<ExecutionResult>;
  getSyncStatus(): SyncStatus;
  /** Starts syncing, or retries now. Call it at start, on resume and when the network returns. */
  requestSync(): void;
  close(): Promise<void>;
}
