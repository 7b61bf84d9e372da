import { openDatabase } from './database/open-database';
import { exitWithError } from './exit-with-error';
import { changeSyncEpoch } from './sync/sync-epoch';

/** The command to run after a backup is restored and before a server starts on it. */
async function runCommand(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required');
  const database = openDatabase({ databaseUrl });
  console.log(`syncEpoch is now ${await changeSyncEpoch(database)}`);
  await database.destroy();
}

runCommand().catch(exitWithError);
