import { getUnsyncedTexts } from '@planner/client/queries/unsynced-texts';
import type { PlannerClient } from '@planner/client/types';

/** Counts what exists only on this device: pending operations and the texts of rejected ones. */
export async function countUnsyncedChanges(client: PlannerClient): Promise<number> {
  const unsyncedTexts = await getUnsyncedTexts(client.database);
  return client.getSyncStatus().pendingOperationCount + unsyncedTexts.length;
}
