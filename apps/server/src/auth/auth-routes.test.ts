import {
  collectErrorCodes,
  createTestApis,
  generateEmail,
  TEST_PASSWORD,
  type TestApis,
} from '../../../../test/support/test-apis';
import { getMailedLinkToken, REFUSED_DOMAIN } from '../../../../test/support/test-mailbox';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';

const AUTH_MAILS_PER_HOUR = 3;

let server: TestServer;
let api: TestApis;
let email: string;

beforeAll(async () => {
  server = await startTestServer({ authMailsPerHour: AUTH_MAILS_PER_HOUR });
  api = createTestApis(server);
});
beforeEach(() => {
  email = generateEmail();
  server.mailbox.setAvailable(true);
});
afterAll(() => server.close());

describe('mail delivery', () => {
  test('is limited to authMailsPerHour for one recipient', async () => {
    await collectErrorCodes(AUTH_MAILS_PER_HOUR + 2, () => api.requestMagicLink(email));

    expect(server.mailbox.getMails(email)).toHaveLength(AUTH_MAILS_PER_HOUR);
  });

  test('of magic links is not blocked by sign-up requests', async () => {
    await collectErrorCodes(AUTH_MAILS_PER_HOUR, () => api.startSignUp(email));

    expect((await api.completeMagicLink(email)).user.email).toBe(email);
  });

  test('answers 503 while SMTP is unavailable', async () => {
    server.mailbox.setAvailable(false);

    await expect(api.requestMagicLink(email)).rejects.toMatchObject({
      status: 503,
      code: 'mailUnavailable',
    });
  });

  test('does not count failures against authMailsPerHour', async () => {
    server.mailbox.setAvailable(false);
    await collectErrorCodes(AUTH_MAILS_PER_HOUR, () => api.requestMagicLink(email));
    server.mailbox.setAvailable(true);

    expect((await api.completeMagicLink(email)).user.email).toBe(email);
  });

  test('reports a refused recipient on the email field', async () => {
    await expect(api.requestMagicLink(`pat@${REFUSED_DOMAIN}`)).rejects.toMatchObject({
      status: 400,
      field: 'email',
    });
  });
});

describe('secrets', () => {
  test('are stored hashed', async () => {
    const signUp = await api.startSignUp(email);
    const magicLink = await api.startMagicLink(email);

    const rows = await server.database.selectFrom('authAttempt').selectAll().execute();

    const secrets = [
      TEST_PASSWORD,
      signUp.attemptSecret,
      signUp.code,
      getMailedLinkToken(magicLink.mail),
    ];
    const storedValues = rows.flatMap((row) => Object.values(row));
    expect(secrets.filter((secret) => storedValues.includes(secret))).toEqual([]);
  });

  test('and addresses are not logged', async () => {
    const signUp = await api.startSignUp(email);
    const linkToken = getMailedLinkToken((await api.startMagicLink(email)).mail);
    await fetch(`${server.url}/magic-link?token=${linkToken}`);
    const { token } = await api.verifyAttempt(signUp);
    await api.logOut(token);

    const log = server.logLines.join();

    const secrets = [TEST_PASSWORD, signUp.attemptSecret, linkToken, token, email];
    expect(log).toContain('/auth/verify');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});

test('limits a client address to authRequestsPerMinute', async () => {
  const limitedServer = await startTestServer({ authRequestsPerMinute: 2 });
  const limitedApi = createTestApis(limitedServer);

  const errorCodes = await collectErrorCodes(3, () =>
    limitedApi.logIn({ email: generateEmail(), password: TEST_PASSWORD }),
  ).finally(() => limitedServer.close());

  expect(errorCodes.sort()).toEqual(['rateLimited', 'wrongCredentials', 'wrongCredentials']);
});
