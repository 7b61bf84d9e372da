import { randomUUID } from 'node:crypto';
import { createAccountApi, type AccountApi } from '@planner/client/api/account-api';
import { createAuthClient, type AuthClient } from '@planner/client/api/auth-client';
import { createHttpClient } from '@planner/client/api/http-client';
import { createSharingApi, type SharingApi } from '@planner/client/api/sharing-api';
import type { Session } from '@planner/core/protocol/auth';
import { getMailedCode, getMailedLinkToken } from './test-mailbox';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'walnut shelf bracket';

export type TestApis = AuthClient &
  AccountApi &
  SharingApi & {
    /** Signs up with `TEST_PASSWORD` and the mailed code. `email` must have no unread mail. */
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
  return {
    ...authClient,
    ...createAccountApi(httpClient),
    ...createSharingApi(httpClient),
    async completeSignUp(email = generateEmail()) {
      const attempt = await authClient.signUp({
        email,
        displayName: 'Pat',
        password: TEST_PASSWORD,
      });
      const code = getMailedCode(await server.mailbox.takeMail(email));
      return authClient.verifyAttempt({ ...attempt, code });
    },
    async completeMagicLink(email) {
      await authClient.requestMagicLink(email);
      const linkToken = getMailedLinkToken(await server.mailbox.takeMail(email));
      return authClient.verifyAttempt({ linkToken });
    },
  };
}
