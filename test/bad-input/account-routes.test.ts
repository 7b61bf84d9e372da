import * as fc from 'fast-check';
import { corruptJson } from '../support/malformed-json';
import { setUpProtocolFixture } from '../support/protocol-fixture';

const fixture = setUpProtocolFixture();

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const UUID = '00000000-0000-4000-8000-000000000000';
const EMAIL = 'pat@example.com';
const PASSWORD = 'a long test passphrase';

const BODIES_BY_ROUTE = {
  'POST /auth/signup': { email: EMAIL, password: PASSWORD, displayName: 'Pat' },
  'POST /auth/login': { email: EMAIL, password: PASSWORD },
  'POST /auth/magic-link': { email: EMAIL },
  'POST /auth/verify': { attemptSecret: 'a'.repeat(43), code: '123456' },
  'PATCH /account': { displayName: 'Pat' },
  'PUT /account/password': { currentPassword: PASSWORD, newPassword: PASSWORD },
  'POST /groups': { name: 'Family' },
  'PATCH /groups/:groupId': { name: 'Family' },
  'POST /groups/:groupId/members': { email: EMAIL },
  'POST /lists/:rootId/shares': { role: 'edit', email: EMAIL, groupId: UUID },
  'PATCH /lists/:rootId/shares/:shareId': { role: 'view' },
};

const PARAMETER_ROUTES = [
  'DELETE /groups/:groupId',
  'DELETE /groups/:groupId/members/:memberId',
  'POST /groups/:groupId/leave',
  'GET /lists/:rootId/sharing',
  'DELETE /lists/:rootId/shares/:shareId',
  'POST /lists/:rootId/leave',
];

function sendRequest(route: string, body?: string): Promise<Response> {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':rootId', fixture.rootId).replace(/:\w+/g, UUID);
  return fetch(`${fixture.server.url}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${fixture.owner.session.token}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body,
  });
}

test.each(Object.entries(BODIES_BY_ROUTE))('%s handles a malformed body', (route, validBody) =>
  fc.assert(
    fc.asyncProperty(corruptJson(validBody), async (body) => {
      const bodyJson = JSON.stringify(body);
      // Fastify itself refuses a `__proto__` key, with a message and no field.
      fc.pre(!bodyJson.includes('"__proto__"'));

      const response = await sendRequest(route, bodyJson);

      const { code, field } = await response.json();
      expect(response.status).toBeLessThan(500);
      if (code === 'invalidRequest') expect(field).toEqual(expect.any(String));
    }),
    PROPERTY_OPTIONS,
  ),
);

test.each(PARAMETER_ROUTES)('%s answers a malformed parameter with a 4xx', (route) =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      const response = await sendRequest(
        route.replace(/:\w+/g, () => `x${encodeURIComponent(text)}`),
      );

      expect(Math.floor(response.status / 100)).toBe(4);
    }),
    PROPERTY_OPTIONS,
  ),
);
