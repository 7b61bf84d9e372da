import {
  collectErrorCodes,
  createTestApis,
  generateEmail,
  TEST_PASSWORD,
  type MailedAttempt,
  type TestApis,
} from '../../../../test/support/test-apis';
import { getMailedLinkToken, getMailedUrl } from '../../../../test/support/test-mailbox';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { CODE_FAILURE_QUOTA } from './verify-attempt';

const PAST_TIMESTAMP = '2020-01-01T00:00:00.000Z';

let server: TestServer;
let api: TestApis;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
  api = createTestApis(server);
});
beforeEach(() => {
  email = generateEmail();
});
afterAll(() => server.close());

function getWrongCode({ code }: MailedAttempt): string {
  return code === '000000' ? '000001' : '000000';
}

describe('a code', () => {
  test('works once, also for concurrent requests', async () => {
    const attempt = await api.startMagicLink(email);

    const results = await collectErrorCodes(3, () => api.verifyAttempt(attempt));

    expect(results.filter((result) => result === 'attemptExpired')).toHaveLength(2);
  });

  test('does not work with the secret of another attempt', async () => {
    const { code } = await api.startSignUp(email);
    const { attemptSecret } = await api.requestMagicLink(generateEmail());

    await expect(api.verifyAttempt({ attemptSecret, code })).rejects.toMatchObject({
      code: 'wrongCode',
      field: 'code',
    });
  });

  test('does not work after expiresAt', async () => {
    const attempt = await api.startMagicLink(email);
    await server.database.updateTable('authAttempt').set({ expiresAt: PAST_TIMESTAMP }).execute();

    await expect(api.verifyAttempt(attempt)).rejects.toMatchObject({ code: 'attemptExpired' });
  });

  test('is checked at most CODE_FAILURE_QUOTA.limit times, also for concurrent guesses', async () => {
    const attempt = await api.startMagicLink(email);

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
    const attempt = await api.startMagicLink(email);
    await collectErrorCodes(CODE_FAILURE_QUOTA.limit, () =>
      api.verifyAttempt({ ...attempt, code: getWrongCode(attempt) }),
    );
  });

  test('a new code is refused', async () => {
    await expect(api.verifyAttempt(await api.startMagicLink(email))).rejects.toMatchObject({
      status: 429,
    });
  });

  test('a new code works once the window has ended', async () => {
    await server.database.updateTable('quotaCounter').set({ expiresAt: PAST_TIMESTAMP }).execute();

    expect((await api.verifyAttempt(await api.startMagicLink(email))).user.email).toBe(email);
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
    const { mail } = await api.startMagicLink(email);
    const url = getMailedUrl(mail).replace(server.config.publicUrl, server.url);

    const responses = [await fetch(url, { method: 'HEAD' }), await fetch(url)];
    const { user } = await api.verifyAttempt({ linkToken: getMailedLinkToken(mail) });

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(user.email).toBe(email);
  });

  test('works once', async () => {
    const linkToken = getMailedLinkToken((await api.startMagicLink(email)).mail);
    await api.verifyAttempt({ linkToken });

    await expect(api.verifyAttempt({ linkToken })).rejects.toMatchObject({
      code: 'attemptExpired',
    });
  });

  test('is consumed together with its code', async () => {
    const attempt = await api.startMagicLink(email);
    await api.verifyAttempt(attempt);

    await expect(
      api.verifyAttempt({ linkToken: getMailedLinkToken(attempt.mail) }),
    ).rejects.toMatchObject({ code: 'attemptExpired' });
  });

  test('stays valid after a later request', async () => {
    const linkToken = getMailedLinkToken((await api.startMagicLink(email)).mail);
    await api.startMagicLink(email);

    expect((await api.verifyAttempt({ linkToken })).user.email).toBe(email);
  });

  test('leads to a page that links to the app', async () => {
    const response = await fetch(`${server.url}/magic-link`);

    expect(await response.text()).toContain('href="nestedlists://magic-link"');
  });
});
