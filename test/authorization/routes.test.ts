import { subscribe } from 'node:diagnostics_channel';
import { generateId } from '@planner/core/model/ids';
import type { FastifyInstance } from 'fastify';
import { generateEmail, TEST_PASSWORD } from '../support/test-apis';
import { startTestServer, type TestServer } from '../support/test-server';
import {
  CALLERS,
  createCallerToken,
  createTargetList,
  readTargetRows,
  sendRouteRequest,
  type Caller,
  type RouteRequest,
  type TargetList,
} from './authorization-fixture';

interface RouteRule {
  /** The status for each element of `CALLERS`, in that order. */
  statuses: [number, number, number, number, number, number, number, number];
  buildRequest?: (list: TargetList) => RouteRequest;
}

const buildMove = ({ rootId, itemId, siblingId }: TargetList) => ({
  body: { rootId, itemId, parentId: siblingId },
});
const buildPull = ({ rootId }: TargetList) => ({
  query: { rootId, deviceId: generateId(), cursor: '0' },
});
const buildInvite = () => ({ body: { email: generateEmail(), role: 'edit' } });
const buildRole = () => ({ body: { role: 'edit' } });
const buildName = () => ({ body: { name: 'Club', displayName: 'Sam' } });
const buildPassword = () => ({ body: { newPassword: TEST_PASSWORD } });

// Columns: owner, editor, viewer, groupMember, revokedUser, stranger, pendingInvitee, signedOut.
// prettier-ignore
const ROUTE_RULES: Record<string, RouteRule> = {
  'GET /lists':                                { statuses: [200, 200, 200, 200, 200, 200, 401, 401] },
  'GET /items':                                { statuses: [200, 200, 200, 200, 404, 404, 401, 401], buildRequest: buildPull },
  'POST /move_item':                           { statuses: [200, 200, 403, 200, 404, 404, 401, 401], buildRequest: buildMove },
  'GET /lists/:rootId/sharing':                { statuses: [200, 200, 200, 200, 404, 404, 401, 401] },
  'POST /lists/:rootId/shares':                { statuses: [200, 403, 403, 403, 404, 404, 401, 401], buildRequest: buildInvite },
  'PATCH /lists/:rootId/shares/:shareId':      { statuses: [200, 403, 403, 403, 404, 404, 401, 401], buildRequest: buildRole },
  'DELETE /lists/:rootId/shares/:shareId':     { statuses: [200, 403, 403, 403, 404, 404, 401, 401] },
  'POST /lists/:rootId/leave':                 { statuses: [409, 204, 204, 409, 404, 404, 401, 401] },
  'GET /groups':                               { statuses: [200, 200, 200, 200, 200, 200, 401, 401] },
  'POST /groups':                              { statuses: [200, 200, 200, 200, 200, 200, 401, 401], buildRequest: buildName },
  'PATCH /groups/:groupId':                    { statuses: [200, 404, 404, 403, 404, 404, 401, 401], buildRequest: buildName },
  'DELETE /groups/:groupId':                   { statuses: [204, 404, 404, 403, 404, 404, 401, 401] },
  'POST /groups/:groupId/members':             { statuses: [200, 404, 404, 403, 404, 404, 401, 401], buildRequest: buildInvite },
  'DELETE /groups/:groupId/members/:memberId': { statuses: [200, 404, 404, 403, 404, 404, 401, 401] },
  'POST /groups/:groupId/leave':               { statuses: [409, 404, 404, 204, 404, 404, 401, 401] },
  'GET /account':                              { statuses: [200, 200, 200, 200, 200, 200, 401, 401] },
  'PATCH /account':                            { statuses: [200, 200, 200, 200, 200, 200, 401, 401], buildRequest: buildName },
  'PUT /account/password':                     { statuses: [200, 200, 200, 200, 200, 200, 401, 401], buildRequest: buildPassword },
  'DELETE /account':                           { statuses: [204, 204, 204, 204, 204, 204, 401, 401] },
  'POST /auth/logout':                         { statuses: [204, 204, 204, 204, 204, 204, 401, 401] },
};

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /magic-link',
  'GET /open',
  'POST /auth/login',
  'POST /auth/magic-link',
  'POST /auth/signup',
  'POST /auth/verify',
];

/** operations.test.ts and subscriptions.test.ts have the tables for these. */
const ROUTES_WITH_OWN_TABLE = ['POST /operations', 'GET /realtime'];

const registeredRoutes: string[] = [];
let server: TestServer;
let list: TargetList;

beforeAll(async () => {
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify adds a HEAD route, with the same hooks, for each GET route.
      const methods = [method].flat().filter((name) => name !== 'HEAD');
      registeredRoutes.push(...methods.map((name) => `${name} ${url}`));
    });
  });
  server = await startTestServer();
});
beforeEach(async () => {
  list = await createTargetList(server);
});
afterAll(() => server.close());

test('every registered route has a rule', () => {
  const coveredRoutes = [...Object.keys(ROUTE_RULES), ...PUBLIC_ROUTES, ...ROUTES_WITH_OWN_TABLE];

  expect(registeredRoutes.toSorted()).toEqual(coveredRoutes.toSorted());
});

describe.each(Object.entries(ROUTE_RULES))('%s', (route, { statuses, buildRequest }) => {
  const cases = CALLERS.map((caller, index) => ({ caller, expectedStatus: statuses[index] ?? 0 }));

  async function getStatus(token: string | null): Promise<number> {
    return (await sendRouteRequest(server, token, route, list, buildRequest?.(list))).status;
  }

  test.each(cases.filter(({ expectedStatus }) => expectedStatus < 400))(
    'allows $caller',
    async ({ caller, expectedStatus }) => {
      expect(await getStatus(await createCallerToken(server, list, caller))).toBe(expectedStatus);
    },
  );

  test.each(cases.filter(({ expectedStatus }) => expectedStatus >= 400))(
    'refuses $caller with $expectedStatus and changes no row',
    async ({ caller, expectedStatus }) => {
      const token = await createCallerToken(server, list, caller);
      const expectedRows = await readTargetRows(server, list);

      expect(await getStatus(token)).toBe(expectedStatus);
      expect(await readTargetRows(server, list)).toEqual(expectedRows);
    },
  );

  test('refuses a request without a token', async () => {
    expect(await getStatus(null)).toBe(401);
  });
});

test.each<[string, 'rootId' | 'groupId', Caller[]]>([
  ['GET /lists', 'rootId', ['owner', 'editor', 'viewer', 'groupMember']],
  ['GET /groups', 'groupId', ['owner', 'groupMember']],
])('%s returns the %s to %j only', async (route, idName, expectedCallers) => {
  const recipients: Caller[] = [];
  for (const caller of CALLERS) {
    const token = await createCallerToken(server, list, caller);
    const { text } = await sendRouteRequest(server, token, route, list);
    if (text.includes(list[idName])) recipients.push(caller);
  }

  expect(recipients).toEqual(expectedCallers);
});

describe("an owner who names a row of another user's list", () => {
  const buildGroupInvite = ({ groupId }: TargetList) => ({ body: { groupId, role: 'edit' } });

  test.each<[string, keyof TargetList, RouteRule['buildRequest']]>([
    ['POST /move_item', 'itemId', buildMove],
    ['POST /move_item', 'siblingId', buildMove],
    ['POST /lists/:rootId/shares', 'groupId', buildGroupInvite],
    ['PATCH /lists/:rootId/shares/:shareId', 'shareId', buildRole],
    ['DELETE /lists/:rootId/shares/:shareId', 'shareId', undefined],
    ['DELETE /groups/:groupId/members/:memberId', 'memberId', undefined],
  ])('gets 404 from %s for its %s', async (route, idName, buildRequest) => {
    const otherList = await createTargetList(server);
    const ids = { ...list, [idName]: otherList[idName] };
    const expectedRows = await readTargetRows(server, otherList);

    const { token } = list.owner.session;
    const { status } = await sendRouteRequest(server, token, route, ids, buildRequest?.(ids));

    expect(status).toBe(404);
    expect(await readTargetRows(server, otherList)).toEqual(expectedRows);
  });
});
