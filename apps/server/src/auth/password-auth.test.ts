import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import { createProtocolDevice } from '../../../../test/support/protocol-device';
import {
  collectErrorCodes,
  createTestApis,
  generateEmail,
  TEST_PASSWORD,
  type TestApis,
} from '../../../../test/support/test-apis';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { PASSWORD_FAILURE_QUOTA } from './passwords';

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

describe('sign-up', () => {
  test('creates the user when the mailed code is verified', async () => {
    const { token } = await api.verifyAttempt(await api.startSignUp(email));

    expect(await api.getAccount(token)).toMatchObject({
      user: { email, displayName: 'Pat' },
      hasPassword: true,
    });
  });

  test('creates no user before the code is verified', async () => {
    await api.startSignUp(email);

    await expect(api.logIn({ email, password: TEST_PASSWORD })).rejects.toMatchObject({
      code: 'wrongCredentials',
    });
  });

  test('mails no link', async () => {
    expect((await api.startSignUp(email)).mail.text).not.toContain('http');
  });

  test.each(['short', 'password', 'PassWord1', '12345678', 'zzzzzzzzzzzz', 'x'.repeat(129)])(
    'rejects the password %j',
    async (password) => {
      await expect(api.startSignUp(email, password)).rejects.toMatchObject({
        status: 400,
        field: 'password',
      });
    },
  );

  test('gives a registered address the response of an unknown one', async () => {
    await api.completeSignUp(email);

    const response = await api.signUp({ email, displayName: 'Sam', password: TEST_PASSWORD });

    expect(response).toEqual({ attemptSecret: expect.any(String) });
  });

  test('signs a registered address in without replacing its password', async () => {
    const { user } = await api.completeSignUp(email);

    await api.verifyAttempt(await api.startSignUp(email, 'a different passphrase'));

    expect((await api.logIn({ email, password: TEST_PASSWORD })).user).toEqual(user);
  });

  test('creates one user when two attempts are verified concurrently', async () => {
    const attempts = [await api.startSignUp(email), await api.startSignUp(email)];

    const [first, second] = await Promise.all(
      attempts.map((attempt) => api.verifyAttempt(attempt)),
    );

    expect(first?.user).toEqual(second?.user);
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
      message: "That e-mail and password don't match.",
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
