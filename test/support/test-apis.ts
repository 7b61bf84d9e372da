import { randomUUID } from 'node:crypto';
import { createAccountApi, type AccountApi } from '@planner/client/api/account-api';
import { createAuthClient, type AuthClient } from '@planner/client/api/auth-client';
import { createHttpClient } from '@planner/client/api/http-client';
import { createSharingApi, type SharingApi } from '@planner/client/api/sharing-api';
import type { AuthAttempt, Session } from '@planner/core/protocol/auth';
import { getMailedCode, getMailedLinkToken, type ReceivedMail } from './test-mailbox';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'walnut shelf bracket';

export interface MailedAttempt extends AuthAttempt {
  code: string;
  mail: ReceivedMail;
}

export type TestApis = AuthClient &
  AccountApi &
  SharingApi & {
    /** These four take the oldest mail to `email`, which must have no unread mail. */
    startSignUp(email: string, password?: string): Promise<MailedAttempt>;
    startMagicLink(email: string): Promise<MailedAttempt>;
    /** Signs up with `TEST_PASSWORD` and the mailed code. */
    completeSignUp(email?: string): Promise<Session>;
    completeMagicLink(email: string): Promise<Session>;
  };

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns the app's own API clients for `server`, merged into one object. */
export function createTestApis(server: Pick<TestServer, 'url' | 'mailbox'>): TestApis {
  const httpClient = createHttpClient({ serverUrl: server.url, fetch });
  const authClient = createAuthClient(httpClient);

  async function addMailedCode(attempt: AuthAttempt, email: string): Promise<MailedAttempt> {
    const mail = await server.mailbox.takeMail(email);
    return { ...attempt, code: getMailedCode(mail), mail };
  }

  async function startSignUp(email: string, password = TEST_PASSWORD): Promise<MailedAttempt> {
    return addMailedCode(await authClient.signUp({ email, displayName: 'Pat', password }), email);
  }

  async function startMagicLink(email: string): Promise<MailedAttempt> {
    return addMailedCode(await authClient.requestMagicLink(email), email);
  }

  return {
    ...authClient,
    ...createAccountApi(httpClient),
    ...createSharingApi(httpClient),
    startSignUp,
    startMagicLink,
    async completeSignUp(email = generateEmail()) {
      const { attemptSecret, code } = await startSignUp(email);
      return authClient.verifyAttempt({ attemptSecret, code });
    },
    async completeMagicLink(email) {
      const { mail } = await startMagicLink(email);
      return authClient.verifyAttempt({ linkToken: getMailedLinkToken(mail) });
    },
  };
}

/** Sends `requestCount` requests in parallel and returns their error codes. */
export function collectErrorCodes(
  requestCount: number,
  sendRequest: () => Promise<unknown>,
): Promise<unknown[]> {
  return Promise.all(
    Array.from({ length: requestCount }, () =>
      sendRequest().catch((error: { code: string }) => error.code),
    ),
  );
}
