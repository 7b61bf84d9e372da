import { createHttpClient } from '@planner/client/api/http-client';
import type { RealtimeConnection } from '@planner/client/api/realtime-source';
import { createSyncTransport } from '@planner/client/api/sync-transport';
import { sql } from 'kysely';
import {
  buildRename,
  getResultCodes,
  queueOperation,
  type ProtocolDevice,
} from '../support/protocol-device';
import { setUpProtocolFixture } from '../support/protocol-fixture';

const fixture = setUpProtocolFixture();
let connection: RealtimeConnection;

afterEach(() => connection.close());

/** Opens the owner's socket. */
async function connectTransport() {
  const { server, owner, rootId, itemId } = fixture;
  const fetchSpy = jest.fn(fetch);
  const httpClient = createHttpClient({ serverUrl: server.url, fetch: fetchSpy });
  const { syncApi, realtimeSource } = createSyncTransport(server.url, httpClient);
  await new Promise((resolve, reject) => {
    const credentials = { token: owner.session.token, deviceId: owner.deviceId };
    connection = realtimeSource.connect(credentials, { onMessage: resolve, onClose: reject });
  });
  function pushRename({ session, deviceId }: ProtocolDevice) {
    const operations = [queueOperation(buildRename(itemId, 'Oat milk'))];
    return syncApi.pushOperations(session.token, { rootId, deviceId, operations });
  }
  return { fetchSpy, pushRename };
}

test('sends a small push without an HTTP request', async () => {
  const { fetchSpy, pushRename } = await connectTransport();

  await pushRename(fixture.owner);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test("does not send a push on another session's socket", async () => {
  const { pushRename } = await connectTransport();

  const response = await pushRename(await fixture.addUser());

  expect(getResultCodes(response)).toEqual(['listNotFound']);
});

test('applies a push once when its socket closes before the answer', async () => {
  const { server, owner } = fixture;
  const { pushRename } = await connectTransport();

  const { response } = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table item in share mode`.execute(transaction);
    const pendingResponse = pushRename(owner);
    await server.testDatabase.waitForBlockedBackends(1);
    connection.close();
    return { response: pendingResponse };
  });

  expect(await response).toMatchObject({ changeSequence: 3, results: [{ changeSequence: 3 }] });
});

test('reports the HTTP status of a push that failed on the socket', async () => {
  const { server, owner } = fixture;
  const { pushRename } = await connectTransport();
  await server.database.deleteFrom('session').where('userId', '=', owner.userId).execute();

  await expect(pushRename(owner)).rejects.toMatchObject({ status: 401 });
});
