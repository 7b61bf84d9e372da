import { randomUUID } from 'node:crypto';
import type { ShareRole, User } from '@planner/core/model/types';
import type { Session } from '@planner/core/protocol/auth';
import { createSession } from '@planner/server/access/sessions';
import { parseConfig, type ServerConfig } from '@planner/server/config';
import { openDatabase } from '@planner/server/database/open-database';
import type { ServerDatabase } from '@planner/server/database/schema';
import type { EventHub } from '@planner/server/realtime/event-hub';
import { startServer, type RunningServer } from '@planner/server/start-server';
import { createTestDatabase, type TestDatabase } from './test-database';
import { startTestMailbox, type TestMailbox } from './test-mailbox';

export interface TestInstance {
  url: string;
  /** The instance's log, one JSON document per element. */
  logLines: string[];
  /** Throws while the instance is stopped. */
  getEventHub(): EventHub;
  stop(): Promise<void>;
  /** Starts the instance again on the same port, after stopping it if it runs. */
  restart(): Promise<void>;
}

export interface TestServer extends TestInstance {
  config: ServerConfig;
  /** The test's own connection pool, which stays open while the server is stopped. */
  database: ServerDatabase;
  testDatabase: TestDatabase;
  mailbox: TestMailbox;
  /** Creates a signed-in user without a password. The default address is unique. */
  createTestUser(fields?: Partial<Omit<User, 'id'>>): Promise<Session>;
  /** Creates a share or changes its role. The list must have reached the server. */
  grantShare(rootId: string, userId: string, role: ShareRole): Promise<void>;
  revokeShare(rootId: string, userId: string): Promise<void>;
  /** Starts another instance on the same database. `close` stops it too. */
  startInstance(): Promise<TestInstance>;
  /** Stops every instance and drops the database. */
  close(): Promise<void>;
}

/** Returns the variables for a server on a free loopback port, with no effective rate limit. */
export function getTestEnvironment(
  { databaseUrl }: TestDatabase,
  { smtpUrl }: TestMailbox,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Nested List Planner <planner@example.com>',
    PUBLIC_URL: 'https://planner.example.com',
    PORT: '0',
    REQUESTS_PER_MINUTE: '100000000',
    AUTH_REQUESTS_PER_MINUTE: '100000000',
    AUTH_MAILS_PER_HOUR: '100000000',
    INVITES_PER_DAY: '100000000',
  };
}

export async function createTestUser(
  database: ServerDatabase,
  { email = `${randomUUID()}@example.com`, displayName = 'Pat' }: Partial<Omit<User, 'id'>> = {},
): Promise<Session> {
  const user = await database
    .insertInto('userAccount')
    .values({ email, displayName })
    .returning(['id', 'email', 'displayName'])
    .executeTakeFirstOrThrow();
  return { token: await createSession(database, user.id), user };
}

/** Starts the real server on a free loopback port, with a database and an SMTP receiver of its own. */
export async function startTestServer(overrides: Partial<ServerConfig> = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const mailbox = await startTestMailbox();
  const config = { ...parseConfig(getTestEnvironment(testDatabase, mailbox)), ...overrides };
  const firstInstance = await startTestInstance(config);
  const instances = [firstInstance];
  const database = openDatabase({ databaseUrl: config.databaseUrl });

  return {
    ...firstInstance,
    config,
    database,
    testDatabase,
    mailbox,
    createTestUser: (fields) => createTestUser(database, fields),
    async grantShare(rootId, userId, role) {
      await database
        .insertInto('share')
        .values({ rootId, granteeUserId: userId, role, status: 'active' })
        .onConflict((conflict) =>
          conflict.columns(['granteeUserId', 'rootId']).doUpdateSet({ role, status: 'active' }),
        )
        .execute();
      firstInstance.getEventHub().publishAccessChange([userId]);
    },
    async revokeShare(rootId, userId) {
      await database
        .updateTable('share')
        .set({ status: 'revoked' })
        .where('rootId', '=', rootId)
        .where('granteeUserId', '=', userId)
        .execute();
      firstInstance.getEventHub().publishAccessChange([userId]);
    },
    async startInstance() {
      const instance = await startTestInstance({ ...config, port: 0 });
      instances.push(instance);
      return instance;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.stop()));
      await Promise.all([database.destroy(), mailbox.close()]);
      await testDatabase.drop();
    },
  };
}

async function startTestInstance(config: ServerConfig): Promise<TestInstance> {
  const logLines: string[] = [];
  const logStream = { write: (line: string) => logLines.push(line) };
  let server: RunningServer | null = await startServer(config, logStream);
  const { url } = server;

  async function stopServer(): Promise<void> {
    await server?.stop();
    server = null;
  }

  return {
    url,
    logLines,
    getEventHub() {
      if (!server) throw new Error(`The instance at ${url} is stopped`);
      return server.eventHub;
    },
    stop: stopServer,
    async restart() {
      await stopServer();
      server = await startServer({ ...config, port: Number(new URL(url).port) }, logStream);
    },
  };
}
