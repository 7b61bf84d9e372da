import { generateId } from '@planner/core/model/ids';
import { PROTOCOL_VERSION } from '@planner/core/protocol/http';
import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import { buildRename } from '../support/protocol-device';
import { openProtocolSocket, type ProtocolSocket } from '../support/protocol-socket';
import { createTestApis } from '../support/test-apis';
import { startTestServer, type TestServer } from '../support/test-server';
import {
  CALLERS,
  createCallerToken,
  createTargetList,
  type Caller,
  type TargetList,
} from './authorization-fixture';

type Outcome = 'subscribed' | 'ignored' | 'closed';

const OUTCOMES: Record<Caller, Outcome> = {
  owner: 'subscribed',
  editor: 'subscribed',
  viewer: 'subscribed',
  groupMember: 'subscribed',
  revokedUser: 'ignored',
  stranger: 'ignored',
  pendingInvitee: 'closed',
  signedOut: 'closed',
};

let server: TestServer;
let list: TargetList;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  list = await createTargetList(server);
});
afterAll(() => server.close());

function getCallers(outcome: Outcome): Caller[] {
  return CALLERS.filter((caller) => OUTCOMES[caller] === outcome);
}

async function subscribeToList(token: string): Promise<ProtocolSocket> {
  const socket = await openProtocolSocket(server.url);
  await socket.authenticate(token, generateId());
  await socket.subscribe([list.rootId]);
  return socket;
}

/** Commits a change to `list`, and returns whether any message to `socket` then names the list. */
async function isNotifiedOfCommit(socket: ProtocolSocket): Promise<boolean> {
  await list.owner.push(list.rootId, buildRename(list.itemId, 'Oat milk'));
  const answer = await socket.subscribe([list.rootId]);
  return JSON.stringify([socket.messages, answer]).includes(list.rootId);
}

test.each(getCallers('subscribed'))('%s receives a commit', async (caller) => {
  const socket = await subscribeToList(await createCallerToken(server, list, caller));

  await list.owner.push(list.rootId, buildRename(list.itemId, 'Oat milk'));

  expect((await socket.takeMessage('commit')).commit.rootId).toBe(list.rootId);
});

test.each(getCallers('ignored'))('%s receives nothing about the list', async (caller) => {
  const socket = await subscribeToList(await createCallerToken(server, list, caller));

  expect(await isNotifiedOfCommit(socket)).toBe(false);
});

test.each(getCallers('closed'))('%s cannot authenticate', async (caller) => {
  const token = await createCallerToken(server, list, caller);
  const socket = await openProtocolSocket(server.url);

  socket.sendMessage({
    type: 'authenticate',
    token,
    deviceId: generateId(),
    protocolVersion: PROTOCOL_VERSION,
  });

  expect((await socket.waitForClose()).code).toBe(CLOSE_CODES.sessionEnded);
});

test.each<[Caller, string, (token: string) => Promise<unknown>]>([
  ['editor', 'leaves the list', (token) => createTestApis(server).leaveList(token, list.rootId)],
  [
    'groupMember',
    'leaves the group',
    (token) => createTestApis(server).leaveGroup(token, list.groupId),
  ],
  [
    'groupMember',
    'loses the group',
    () => createTestApis(server).deleteGroup(list.owner.session.token, list.groupId),
  ],
])('a subscribed %s who %s receives no later commit', async (caller, _description, endAccess) => {
  const token = await createCallerToken(server, list, caller);
  const socket = await subscribeToList(token);

  await endAccess(token);

  expect(await isNotifiedOfCommit(socket)).toBe(false);
});
