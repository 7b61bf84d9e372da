import { randomUUID } from 'node:crypto';
import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import {
  buildRename,
  createProtocolDevice,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import type { ProtocolSocket } from '../../../../test/support/protocol-socket';
import type { TestInstance } from '../../../../test/support/test-server';
import { waitUntil } from '../../../../test/support/wait-until';

const fixture = setUpProtocolFixture();
let secondInstance: TestInstance;
let viewer: ProtocolDevice;
let socket: ProtocolSocket;

// The second instance starts after the setup's events have been sent, so that none reaches `socket`.
beforeEach(async () => {
  const { server, rootId } = fixture;
  const { session } = await fixture.addUser('view');
  await server.restart();
  secondInstance = await server.startInstance();
  viewer = createProtocolDevice(secondInstance.url, session);
  socket = await viewer.connect(rootId);
});
afterEach(() => secondInstance.stop());

test('announces a commit to the subscribers of the other instance', async () => {
  const { owner, rootId, itemId } = fixture;

  await owner.push(rootId, buildRename(itemId, 'A'));

  expect((await socket.takeMessage('listsAdvanced')).lists).toEqual([
    { rootId, changeSequence: 3 },
  ]);
});

test('ends a revoked subscription on the other instance', async () => {
  const { server, rootId, itemId } = fixture;
  const ownerOnSecondInstance = createProtocolDevice(secondInstance.url, fixture.owner.session);

  await server.revokeShare(rootId, viewer.userId);
  await socket.takeMessage('listsAdvanced');
  await ownerOnSecondInstance.push(rootId, buildRename(itemId, 'A'));

  await socket.subscribe([]);
  expect(socket.messages).toEqual([{ type: 'accessChanged' }]);
});

test("closes an ended session's socket on the other instance", async () => {
  const { server } = fixture;
  const session = await server.database
    .selectFrom('session')
    .select('id')
    .where('userId', '=', viewer.userId)
    .executeTakeFirstOrThrow();

  server.getEventHub().publishSessionEnd([session.id]);

  expect(await socket.waitForClose()).toMatchObject({ code: CLOSE_CODES.sessionEnded });
});

test('delivers an access change with more user ids than one NOTIFY holds', async () => {
  const userIds = [...Array.from({ length: 1_000 }, () => randomUUID()), viewer.userId];

  fixture.server.getEventHub().publishAccessChange(userIds);

  expect(await socket.takeMessage('accessChanged')).toBeDefined();
});

test('announces a commit that was made while the LISTEN connections were down', async () => {
  const { server, owner, rootId, itemId } = fixture;
  await server.testDatabase.terminateConnections();

  await waitUntil('the push to succeed', () =>
    owner.push(rootId, buildRename(itemId, 'A')).catch(() => null),
  );

  const message = await waitUntil('the commit to be announced', () =>
    socket.messages.find(
      (candidate) => candidate.type === 'listsAdvanced' && candidate.lists[0]?.changeSequence === 3,
    ),
  );
  expect(message).toMatchObject({ lists: [{ rootId }] });
});
