import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import {
  buildRename,
  createProtocolDevice,
  getResultCodes,
  queueOperation,
  type ProtocolDevice,
} from '../../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../../test/support/protocol-fixture';
import { openProtocolSocket, type ProtocolSocket } from '../../../../test/support/protocol-socket';
import { startTestServer } from '../../../../test/support/test-server';

const fixture = setUpProtocolFixture();

function buildRequest({ deviceId }: ProtocolDevice, rootId: string, title = 'Renamed') {
  return { rootId, deviceId, operations: [queueOperation(buildRename(rootId, title))] };
}

async function sendPush(socket: ProtocolSocket, request: unknown) {
  socket.sendMessage({ type: 'push', requestId: 7, request });
  return (await socket.takeMessage('pushAnswered')).response;
}

test('answers a push with its requestId and its commit', async () => {
  const { owner, rootId } = fixture;
  const socket = await owner.connect(rootId);

  socket.sendMessage({ type: 'push', requestId: 42, request: buildRequest(owner, rootId) });

  expect(await socket.takeMessage('pushAnswered')).toMatchObject({
    requestId: 42,
    response: { commit: { changeSequence: 3, changeSets: [[{ new: { title: 'Renamed' } }]] } },
  });
});

test('sends the commit to another subscriber', async () => {
  const { owner, rootId } = fixture;
  const viewerSocket = await (await fixture.addUser('view')).connect(rootId);

  await sendPush(await owner.connect(), buildRequest(owner, rootId));

  expect((await viewerSocket.takeMessage('commit')).commit.changeSequence).toBe(3);
});

test('sends only the answer to the socket that carried the push', async () => {
  const { owner, rootId } = fixture;
  const socket = await owner.connect(rootId);

  await sendPush(socket, buildRequest(owner, rootId));

  expect(socket.messages).toEqual([]);
});

test.each([
  ['view', 'forbidden'],
  [undefined, 'listNotFound'],
] as const)('rejects the operation of a user whose role is %s', async (role, expectedCode) => {
  const device = await fixture.addUser(role);

  const response = await sendPush(await device.connect(), buildRequest(device, fixture.rootId));

  expect(getResultCodes(response!)).toEqual([expectedCode]);
});

test('cleans the text of an operation', async () => {
  const { owner, rootId } = fixture;

  const response = await sendPush(await owner.connect(), buildRequest(owner, rootId, 'A\0B'));

  expect(response?.commit?.changeSets).toMatchObject([[{ new: { title: 'AB' } }]]);
});

test('applies nothing if the session was deleted before the socket was closed', async () => {
  const { server, owner, rootId } = fixture;
  const editor = await fixture.addUser('edit');
  const socket = await editor.connect();
  await server.database.deleteFrom('session').where('userId', '=', editor.userId).execute();

  await sendPush(socket, buildRequest(editor, rootId));

  expect(await owner.getLists()).toMatchObject([{ changeSequence: 2 }]);
});

test('answers null if the session expired after the socket had authenticated', async () => {
  const { server, rootId } = fixture;
  const editor = await fixture.addUser('edit');
  const socket = await editor.connect();
  await server.database
    .updateTable('session')
    .set({ expiresAt: new Date(0).toISOString() })
    .where('userId', '=', editor.userId)
    .execute();

  expect(await sendPush(socket, buildRequest(editor, rootId))).toBeNull();
});

test.each([undefined, null, 'text', [], { rootId: 'x' }])(
  'answers null to the request %j',
  async (request) => {
    expect(await sendPush(await fixture.owner.connect(), request)).toBeNull();
  },
);

test('closes a socket that pushes before it authenticates', async () => {
  const { server, owner, rootId } = fixture;
  const socket = await openProtocolSocket(server.url);

  socket.sendMessage({ type: 'push', requestId: 1, request: buildRequest(owner, rootId) });

  expect(await socket.waitForClose()).toMatchObject({ code: CLOSE_CODES.invalidMessage });
});

test('answers null to a push over the rate limit', async () => {
  const server = await startTestServer({ requestsPerMinute: 3 });
  try {
    const device = createProtocolDevice(server.url, await server.createTestUser());
    const rootId = await device.createList();
    const socket = await device.connect();

    const responses = [
      await sendPush(socket, buildRequest(device, rootId, 'Third request')),
      await sendPush(socket, buildRequest(device, rootId, 'Fourth request')),
    ];

    expect(responses).toEqual([expect.objectContaining({ changeSequence: 2 }), null]);
  } finally {
    await server.close();
  }
});
