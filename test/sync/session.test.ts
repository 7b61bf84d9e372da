import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateId } from '@planner/core/model/ids';
import { createSession } from '@planner/server/access/sessions';
import { createTestList, executeOperation, getChildTitles } from '../support/list-builder';
import { openSqliteConnection } from '../support/sqlite-connection';
import { waitUntil } from '../support/wait-until';
import { setUpSyncTests } from './sync-fixture';

const { getServer, startDevice } = setUpSyncTests();
const databaseDirectory = mkdtempSync(join(tmpdir(), 'planner-'));

afterAll(() => rmSync(databaseDirectory, { recursive: true }));

test('sends 20 operations queued under an expired session after sign-in', async () => {
  const server = getServer();
  const session = await server.createTestUser();
  const databasePath = join(databaseDirectory, 'device.sqlite');
  const expiredDevice = await startDevice(session, {
    connection: openSqliteConnection(databasePath),
  });
  const { rootId } = await createTestList(expiredDevice);
  await expiredDevice.waitUntilSynced();
  await server.database.deleteFrom('session').where('userId', '=', session.user.id).execute();
  const titles = Array.from({ length: 20 }, (_, index) => `Item ${index}`);
  for (const title of titles) {
    await executeOperation(expiredDevice, rootId, 'createItems', {
      items: [{ id: generateId(), parentId: rootId, title }],
    });
  }
  await waitUntil(
    'the session is expired',
    () => expiredDevice.getSyncStatus().connection === 'sessionExpired',
  );
  await expiredDevice.close();

  const newSession = { ...session, token: await createSession(server.database, session.user.id) };
  const device = await startDevice(newSession, {
    connection: openSqliteConnection(databasePath),
  });
  await device.waitUntilSynced();

  const otherDevice = await startDevice(newSession);
  await otherDevice.waitUntilSynced();
  expect(await getChildTitles(otherDevice, rootId)).toEqual(titles);
});
