import type { SqlParameter } from '@planner/client/database/sql-connection';
import type { AccountDatabases } from '../../../apps/mobile/src/services/types';

type WorkerRequest =
  | { type: 'open' | 'close' | 'exists' | 'delete'; path: string }
  | { type: 'execute'; path: string; sql: string; parameters: SqlParameter[] };

interface WorkerResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

/** SQLite as WebAssembly in static/sqlite-worker.mjs. The databases survive a reload. */
export function createSqliteWorkerDatabases(): AccountDatabases {
  const worker = new Worker('/sqlite-worker.mjs', { type: 'module' });
  const callbacksByRequestId = new Map<number, (response: WorkerResponse) => void>();
  let nextRequestId = 0;

  worker.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
    callbacksByRequestId.get(response.requestId)?.(response);
    callbacksByRequestId.delete(response.requestId);
  };

  function sendRequest<Result = void>(request: WorkerRequest): Promise<Result> {
    const requestId = nextRequestId++;
    return new Promise((resolve, reject) => {
      callbacksByRequestId.set(requestId, ({ result, errorMessage }) =>
        errorMessage === undefined ? resolve(result as Result) : reject(new Error(errorMessage)),
      );
      worker.postMessage({ requestId, request });
    });
  }

  return {
    async openDatabase(userId) {
      const path = getDatabasePath(userId);
      await sendRequest({ type: 'open', path });
      return {
        execute: (sql, parameters) => sendRequest({ type: 'execute', path, sql, parameters }),
        close: () => sendRequest({ type: 'close', path }),
      };
    },
    hasDatabase: (userId) => sendRequest({ type: 'exists', path: getDatabasePath(userId) }),
    deleteDatabase: (userId) => sendRequest({ type: 'delete', path: getDatabasePath(userId) }),
  };
}

function getDatabasePath(userId: string): string {
  return `/${userId}.sqlite`;
}
