// Creates a list in the SQLite file named by the first argument, then kills itself without closing it.
import { createTestList } from '../support/list-builder';
import { createOfflineClient } from '../support/offline-client';
import { openSqliteConnection } from '../support/sqlite-connection';

async function main(): Promise<void> {
  const client = await createOfflineClient(openSqliteConnection(process.argv[2]));
  await createTestList(client, { title: 'Written before the kill', items: ['Milk'] });
  process.kill(process.pid, 'SIGKILL');
}

void main();
