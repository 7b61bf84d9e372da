import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_REQUEST_BODY_BYTES } from '@planner/core/limits';
import { PROTOCOL_VERSION_HEADER } from '@planner/core/protocol/http';
import { sql } from 'kysely';
import { buildRename } from '../../../test/support/protocol-device';
import { setUpProtocolFixture } from '../../../test/support/protocol-fixture';
import { startTestServer, type TestServer } from '../../../test/support/test-server';

const ALLOWED_ORIGIN = 'https://preview.example.com';

describe('with the default limits', () => {
  const fixture = setUpProtocolFixture({ corsOrigins: [ALLOWED_ORIGIN] });

  function sendRequest(path: string, headers = {}, body?: string): Promise<Response> {
    return fetch(`${fixture.server.url}${path}`, {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        authorization: `Bearer ${fixture.owner.session.token}`,
        'content-type': 'application/json',
        ...headers,
      },
      body,
    });
  }

  function setSessionExpiry(expiresAt: Date): Promise<unknown> {
    return fixture.server.database
      .updateTable('session')
      .set({ expiresAt: expiresAt.toISOString() })
      .where('userId', '=', fixture.owner.userId)
      .execute();
  }

  test.each([
    ['/lists', undefined],
    ['/items', undefined],
    ['/operations', '{}'],
    ['/move_item', '{}'],
  ])('answers 401 on %s for an unknown token', async (path, body) => {
    const response = await sendRequest(path, { authorization: 'Bearer unknown' }, body);

    expect(response.status).toBe(401);
  });

  test('answers 401 for an expired session', async () => {
    await setSessionExpiry(new Date(Date.now() - 1_000));

    expect((await sendRequest('/lists')).status).toBe(401);
  });

  test('extends a session that is in use', async () => {
    const { server, owner } = fixture;
    const previousExpiry = new Date(Date.now() + 60_000);
    await setSessionExpiry(previousExpiry);

    await sendRequest('/lists');

    const { expiresAt } = await server.database
      .selectFrom('session')
      .select('expiresAt')
      .where('userId', '=', owner.userId)
      .executeTakeFirstOrThrow();
    expect(Date.parse(expiresAt)).toBeGreaterThan(previousExpiry.getTime());
  });

  test('answers 426 for another protocol version', async () => {
    const response = await sendRequest('/lists', { [PROTOCOL_VERSION_HEADER]: '0' });

    expect(response.status).toBe(426);
  });

  test.each([
    ['/unknown', 'routeNotFound'],
    ['/%E0%A4%A', 'invalidRequest'],
  ])('answers %s with an ErrorResponse', async (path, code) => {
    expect(await (await sendRequest(path)).json()).toEqual({ code, message: expect.any(String) });
  });

  test('accepts a body of MAX_REQUEST_BODY_BYTES', async () => {
    const { owner, rootId } = fixture;
    const body = JSON.stringify({ rootId, deviceId: owner.deviceId, operations: [] });

    const response = await sendRequest('/operations', {}, body.padEnd(MAX_REQUEST_BODY_BYTES));

    expect(response.status).toBe(200);
  });

  test('answers 413 for a body over MAX_REQUEST_BODY_BYTES', async () => {
    const { server, owner } = fixture;
    // The server answers from the header alone and closes the connection, so no body is sent.
    const upload = request(`${server.url}/operations`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${owner.session.token}`,
        'content-type': 'application/json',
        'content-length': MAX_REQUEST_BODY_BYTES + 1,
      },
    });
    upload.flushHeaders();

    const [response] = await once(upload, 'response');

    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('sets security headers', async () => {
    const { headers } = await sendRequest('/health');

    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toContain('max-age');
  });

  test("forbids caching, so that a phone's HTTP cache keeps no list content", async () => {
    const { headers } = await sendRequest('/lists');

    expect(headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://other.example.com', null],
  ])('answers the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const { headers } = await sendRequest('/lists', { origin });

    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });

  test('compresses a large response', async () => {
    const { owner, rootId } = fixture;
    await owner.createItems(rootId, 100);

    const { headers } = await sendRequest(`/items?rootId=${rootId}`, { 'accept-encoding': 'gzip' });

    expect(headers.get('content-encoding')).toBe('gzip');
  });

  test('logs no token from a header or a query', async () => {
    const { server, owner } = fixture;

    await sendRequest('/lists?token=query-secret');
    await sendRequest('/unknown?token=query-secret');

    expect(server.logLines.join()).not.toMatch(new RegExp(`query-secret|${owner.session.token}`));
  });

  test('logs a database error without the row that caused it', async () => {
    const { server, owner, rootId, itemId } = fixture;
    await sql`alter table item add constraint test_check check (title <> 'Secret gift')`.execute(
      server.database,
    );

    await expect(owner.push(rootId, buildRename(itemId, 'Secret gift'))).rejects.toMatchObject({
      status: 500,
    });

    expect(server.logLines.join()).toContain('test_check');
    expect(server.logLines.join()).not.toContain('Secret gift');
  });
});

describe('with a limit of one request per minute', () => {
  let server: TestServer;
  afterEach(() => server.close());

  test.each([
    [[], 429],
    [['127.0.0.1'], 401],
  ])(
    'with trustedProxies %j answers a second forwarded address with %i',
    async (trustedProxies, expectedStatus) => {
      server = await startTestServer({ requestsPerMinute: 1, trustedProxies });
      await fetch(`${server.url}/lists`, { headers: { 'x-forwarded-for': '192.0.2.1' } });

      const response = await fetch(`${server.url}/lists`, {
        headers: { 'x-forwarded-for': '192.0.2.2' },
      });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
