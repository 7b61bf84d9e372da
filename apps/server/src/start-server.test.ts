import { generateId } from '@planner/core/model/ids';
import type { PushResponse, QueuedOperation } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import {
  buildCreateItem,
  buildRename,
  getResultCodes,
  queueOperation,
} from '../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../test/support/protocol-fixture';
import { waitUntil } from '../../../test/support/wait-until';

const fixture = setUpProtocolFixture();

/** Runs `interrupt` while the push has written its rows and waits to store its results. */
async function interruptPush(
  operation: QueuedOperation,
  interrupt: (backendPid: number) => unknown,
): Promise<PushResponse> {
  const { server, owner, rootId } = fixture;
  const { response } = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table operation_result in share mode`.execute(transaction);
    const pendingResponse = owner.push(rootId, operation);
    // The push can fail before the caller awaits it.
    pendingResponse.catch(() => {});
    const [backendPid] = await server.testDatabase.waitForBlockedBackends(1);
    await interrupt(backendPid!);
    return { response: pendingResponse };
  });
  return response;
}

test('applies a push once when its connection drops mid-transaction and it is repeated', async () => {
  const { server, owner, rootId } = fixture;
  const operation = queueOperation(buildCreateItem(generateId(), rootId));
  await expect(
    interruptPush(operation, (backendPid) =>
      sql`select pg_terminate_backend(${backendPid}, 5000)`.execute(server.database),
    ),
  ).rejects.toMatchObject({ status: 500 });

  const { commit } = await owner.push(rootId, operation);

  expect(commit).toMatchObject({ changeSequence: 3, changeSets: [[{ eventType: 'INSERT' }]] });
});

test('finishes a push in progress before it stops', async () => {
  const { server, owner, itemId } = fixture;
  const socket = await owner.connect();
  let restart: Promise<void> | undefined;

  const response = await interruptPush(queueOperation(buildRename(itemId, 'A')), () => {
    restart = server.restart();
    return socket.waitForClose();
  });

  await restart;
  expect(getResultCodes(response)).toEqual(['accepted']);
}, 15_000);

test('serves requests again after every database connection drops', async () => {
  const { server, owner } = fixture;

  await server.testDatabase.terminateConnections();

  const lists = await waitUntil('GET /lists to succeed', () => owner.getLists().catch(() => null));
  expect(lists).toHaveLength(1);
});

describe('GET /health', () => {
  test('answers 200 while the database answers', async () => {
    expect((await fetch(`${fixture.server.url}/health`)).status).toBe(200);
  });

  test('answers 503 while the database refuses connections', async () => {
    const { testDatabase, url } = fixture.server;
    await testDatabase.setAvailable(false);

    const { status } = await fetch(`${url}/health`);

    await testDatabase.setAvailable(true);
    expect(status).toBe(503);
  });
});
