import { randomUUID } from 'node:crypto';
import type { ServerDatabase } from '../database/schema';

export async function getSyncEpoch(database: ServerDatabase): Promise<string> {
  const row = await database.selectFrom('syncState').select('syncEpoch').executeTakeFirstOrThrow();
  return row.syncEpoch;
}

/** Invalidates the cursor of every device. A restored database reuses changeSequence values. */
export async function changeSyncEpoch(database: ServerDatabase): Promise<string> {
  const syncEpoch = randomUUID();
  await database.updateTable('syncState').set({ syncEpoch }).execute();
  return syncEpoch;
}
