import { NetworkError } from '@planner/client/api/errors';
import { createPlannerClient } from '@planner/client/create-client';
import type { PlannerClient } from '@planner/client/types';
import { openSqliteConnection } from './sqlite-connection';

export const OFFLINE_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'offline@example.com',
  displayName: 'Offline user',
};

function rejectRequest(): Promise<never> {
  return Promise.reject(new NetworkError('the offline client has no server'));
}

/** A real client on real SQLite that never reaches a server. */
export function createOfflineClient(connection = openSqliteConnection()): Promise<PlannerClient> {
  return createPlannerClient({
    session: { token: 'offline', user: OFFLINE_USER },
    connection,
    syncApi: { getLists: rejectRequest, pushOperations: rejectRequest, pullRows: rejectRequest },
    realtimeSource: { connect: () => ({ subscribe() {}, close() {} }) },
  });
}
