import type { AuthAttempt } from '@planner/core/protocol/auth';
import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import { createProtocolDevice } from '../../../../test/support/protocol-device';
import {
  createTestApis,
  generateEmail,
  TEST_PASSWORD,
  type TestApis,
} from '../../../../test/support/test-apis';
import {
  getMailedCode,
  getMailedLinkToken,
  getMailedUrl,
  REFUSED_DOMAIN,
  type ReceivedMail,
} from '../../../../test/support/test-mailbox';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { PASSWORD_FAILURE_QUOTA } from './passwords';
import { CODE_FAILURE_QUOTA } from './verify-attempt';

const AUTH_MAILS_PER_HOUR = 3;
const PAST_TIMESTAMP = '2020-01-01T00:00:00.000Z';

interface MailedAttempt extends AuthAttempt {
  code: string;
  mail: ReceivedMail;
}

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

async function readAttemptMail(attempt: AuthAttempt): Promise<MailedAttempt> {
  const mail = await server.mailbox.takeMail(email);
  return { ...attempt, code: getMailedCode(mail), mail };
}

async function startSignUp(password = TEST_PASSWORD): Promise<MailedAttempt> {
  return readAttemptMail(await api.signUp({ email, displayName: 'Sam', password }));
}

async function startMagicLink(): Promise<MailedAttempt> {
  return readAttemptMail(await api.requestMagicLink(email));
}

function getWrongCode({ code }: MailedAttempt): string {
  return code === '000000' ? '000001' : '000000';
}

/** Sends `count` requests in parallel and returns their error codes. */
function collectErrorCodes(count: number, sendRequest: () => Promise<unknown>): Promise<unknown[]> {
  return Promise.all(
    Array.from({ length: count }, () =>
      sendRequest().catch((error: { code: string }) => error.code),
    ),
  );
}

describe('sign-up', () => {
  test('creates the user when the mailed code is verified', async () => {
    const { token } = await api.verifyAttempt(await startSignUp());

    expect(await api.getAccount(token)).toMatchObject({
      user: { email, displayName: 'Sam' },
      hasPassword: true,
    });
  });

  test('creates no user before the code is verified', async () => {
    await startSignUp();

    await expect(api.logIn({ email, password: TEST_PASSWORD })).rejects.toMatchObject({
      code: 'wrongCredentials',
    });
  });

  test('mails no link', async () => {
    expect((await startSignUp()).mail.text).not.toContain('http');
  });

  test.each(['short', 'password', 'PassWord1', '12345678', 'zzzzzzzzzzzz', 'x'.repeat(129)])(
    'rejects the password %j',
    async (password) => {
      await expect(startSignUp(password)).rejects.toMatchObject({ status: 400, field: 'password' });
    },
  );

  test('gives a registered address the response of an unknown one', async () => {
    await api.completeSignUp(email);

    const response = await api.signUp({ email, displayName: 'Sam', password: TEST_PASSWORD });

    expect(response).toEqual({ attemptSecret: expect.any(String) });
  });

  test('signs a registered address in without replacing its password', async () => {
    const { user } = await api.completeSignUp(email);

    await api.verifyAttempt(await startSignUp('a different passphrase'));

    expect((await api.logIn({ email, password: TEST_PASSWORD })).user).toEqual(user);
  });

  test('creates one user when two attempts are verified concurrently', async () => {
    const attempts = [await startSignUp(), await startSignUp()];

    const [first, second] = await Promise.all(
      attempts.map((attempt) => api.verifyAttempt(attempt)),
    );

    expect(first?.user).toEqual(second?.user);
  });
});

describe('a code', () => {
  test('works once, also for concurrent requests', async () => {
    const attempt = await startMagicLink();

    const results = await collectErrorCodes(3, () => api.verifyAttempt(attempt));

    expect(results.filter((result) => result === 'attemptExpired')).toHaveLength(2);
  });

  test('does not work with the secret of another attempt', async () => {
    const { code } = await startSignUp();
    const { attemptSecret } = await api.requestMagicLink(generateEmail());

    await expect(api.verifyAttempt({ attemptSecret, code })).rejects.toMatchObject({
      code: 'wrongCode',
      field: 'code',
    });
  });

  test('does not work after expiresAt', async () => {
    const attempt = await startMagicLink();
    await server.database.updateTable('authAttempt').set({ expiresAt: PAST_TIMESTAMP }).execute();

    await expect(api.verifyAttempt(attempt)).rejects.toMatchObject({ code: 'attemptExpired' });
  });

  test('is checked at most CODE_FAILURE_QUOTA.limit times, also for concurrent guesses', async () => {
    const attempt = await startMagicLink();

    const errorCodes = await collectErrorCodes(2 * CODE_FAILURE_QUOTA.limit, () =>
      api.verifyAttempt({ ...attempt, code: getWrongCode(attempt) }),
    );

    expect(errorCodes.filter((code) => code === 'wrongCode')).toHaveLength(
      CODE_FAILURE_QUOTA.limit,
    );
  });
});

describe('after too many wrong codes', () => {
  beforeEach(async () => {
    await api.completeSignUp(email);
    const attempt = await startMagicLink();
    await collectErrorCodes(CODE_FAILURE_QUOTA.limit, () =>
      api.verifyAttempt({ ...attempt, code: getWrongCode(attempt) }),
    );
  });

  test('a new code is refused', async () => {
    await expect(api.verifyAttempt(await startMagicLink())).rejects.toMatchObject({ status: 429 });
  });

  test('a new code works once the window has ended', async () => {
    await server.database.updateTable('quotaCounter').set({ expiresAt: PAST_TIMESTAMP }).execute();

    expect((await api.verifyAttempt(await startMagicLink())).user.email).toBe(email);
  });

  test('the link works', async () => {
    expect((await api.completeMagicLink(email)).user.email).toBe(email);
  });

  test('the password works', async () => {
    expect((await api.logIn({ email, password: TEST_PASSWORD })).user.email).toBe(email);
  });
});

describe('a magic link', () => {
  test('creates a user without a password for an unknown address', async () => {
    const { token } = await api.completeMagicLink('pat.lee+shop@example.com');

    expect(await api.getAccount(token)).toMatchObject({
      user: { displayName: 'Pat' },
      hasPassword: false,
    });
  });

  test('is not consumed by HEAD or GET', async () => {
    const { mail } = await startMagicLink();
    const url = getMailedUrl(mail).replace(server.config.publicUrl, server.url);

    const responses = [await fetch(url, { method: 'HEAD' }), await fetch(url)];
    const { user } = await api.verifyAttempt({ linkToken: getMailedLinkToken(mail) });

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(user.email).toBe(email);
  });

  test('works once', async () => {
    const linkToken = getMailedLinkToken((await startMagicLink()).mail);
    await api.verifyAttempt({ linkToken });

    await expect(api.verifyAttempt({ linkToken })).rejects.toMatchObject({
      code: 'attemptExpired',
    });
  });

  test('is consumed together with its code', async () => {
    const attempt = await startMagicLink();
    await api.verifyAttempt(attempt);

    await expect(
      api.verifyAttempt({ linkToken: getMailedLinkToken(attempt.mail) }),
    ).rejects.toMatchObject({ code: 'attemptExpired' });
  });

  test('stays valid after a later request', async () => {
    const linkToken = getMailedLinkToken((await startMagicLink()).mail);
    await startMagicLink();

    expect((await api.verifyAttempt({ linkToken })).user.email).toBe(email);
  });

  test('leads to a page that links to the app', async () => {
    const response = await fetch(`${server.url}/magic-link`);

    expect(await response.text()).toContain('href="nestedlists://magic-link"');
  });
});

describe('login', () => {
  test('normalizes the address', async () => {
    const { user } = await api.completeSignUp(email);

    const session = await api.logIn({ email: ` ${email.toUpperCase()} `, password: TEST_PASSWORD });

    expect(session.user).toEqual(user);
  });

  test.each([
    ['an unknown address', () => Promise.resolve()],
    ['an account without a password', () => api.completeMagicLink(email)],
    ['a wrong password', () => api.completeSignUp(email)],
  ])('gives the same error for %s', async (_description, arrangeAccount) => {
    await arrangeAccount();

    await expect(api.logIn({ email, password: 'wrong password' })).rejects.toMatchObject({
      status: 400,
      code: 'wrongCredentials',
      message: "That e-mail address and password don't match.",
    });
  });

  test('refuses the correct password after too many failures', async () => {
    await api.completeSignUp(email);
    await collectErrorCodes(PASSWORD_FAILURE_QUOTA.limit, () =>
      api.logIn({ email, password: 'wrong password' }),
    );

    await expect(api.logIn({ email, password: TEST_PASSWORD })).rejects.toMatchObject({
      status: 429,
    });
  });

  test('does not count successes as failures', async () => {
    await api.completeSignUp(email);
    for (let index = 0; index < PASSWORD_FAILURE_QUOTA.limit; index += 1) {
      await api.logIn({ email, password: TEST_PASSWORD });
    }

    expect((await api.logIn({ email, password: TEST_PASSWORD })).user.email).toBe(email);
  });
});

describe('logout', () => {
  test('invalidates the token', async () => {
    const { token } = await server.createTestUser();

    await api.logOut(token);

    await expect(api.getAccount(token)).rejects.toMatchObject({ status: 401 });
  });

  test("closes the session's socket", async () => {
    const session = await server.createTestUser();
    const socket = await createProtocolDevice(server.url, session).connect();

    await api.logOut(session.token);

    expect((await socket.waitForClose()).code).toBe(CLOSE_CODES.sessionEnded);
  });

  test("keeps the user's other sessions", async () => {
    const { token } = await api.completeSignUp(email);

    await api.logOut((await api.logIn({ email, password: TEST_PASSWORD })).token);

    expect((await api.getAccount(token)).user.email).toBe(email);
  });
});

describe('mail delivery', () => {
  test('is limited to authMailsPerHour for one recipient', async () => {
    await collectErrorCodes(AUTH_MAILS_PER_HOUR + 2, () => api.requestMagicLink(email));

    expect(server.mailbox.getMails(email)).toHaveLength(AUTH_MAILS_PER_HOUR);
  });

  test('of magic links is not blocked by sign-up requests', async () => {
    await collectErrorCodes(AUTH_MAILS_PER_HOUR, startSignUp);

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
    const signUp = await startSignUp();
    const magicLink = await startMagicLink();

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
    const signUp = await startSignUp();
    const linkToken = getMailedLinkToken((await startMagicLink()).mail);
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
