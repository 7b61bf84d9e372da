import { sql } from 'kysely';
import type { ServerDependencies } from '../dependencies';
import { purgeExpiredData } from '../sync/purge';

export async function runDailyMaintenance(dependencies: ServerDependencies): Promise<void> {
  for (const table of ['session', 'authAttempt', 'quotaCounter'] as const) {
    await dependencies.database
      .deleteFrom(table)
      .where('expiresAt', '<=', sql<string>`now()`)
      .execute();
  }
  await purgeExpiredData(dependencies);
}
