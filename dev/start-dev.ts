// Starts the server, a mail inbox, Metro for the phone and the browser preview.
import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { openDatabase } from '@planner/server/database/open-database';
import { describeDemoAccounts } from './demo-data/accounts';
import { seedServer } from './demo-data/seed-server';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';
import { DEFAULT_DATABASE_URL, ensureDatabaseExists } from './processes/development-database';
import { describeMetroServers, startMetroServers } from './processes/metro';
import { assertPortsAreFree, PORTS, waitUntilResponding } from './processes/network';
import { runSupervisor, type Supervise, type SupervisedProcess } from './processes/supervisor';

const DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
const SERVER_URL = `http://127.0.0.1:${PORTS.server}`;
const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

async function startInbox(): Promise<void> {
  const { MailDev } = await import('maildev');
  await new MailDev({
    ip: '127.0.0.1',
    smtp: PORTS.smtp,
    webIp: '127.0.0.1',
    web: PORTS.inbox,
    silent: true,
  }).start();
}

/** Runs the production entry point, and restarts it when a source file changes. */
function spawnServer(): ChildProcess {
  const args = ['watch', '--clear-screen=false', 'apps/server/src/main.ts'];
  return spawn(process.execPath, [require.resolve('tsx/cli'), ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      APP_LINK_BASE_URL: `${PREVIEW_URL}/`,
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL,
      SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
      MAIL_FROM: 'Nested Lists <lists@example.com>',
      PUBLIC_URL: `http://localhost:${PORTS.server}`,
      CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PORTS.preview}`,
      // A phone connects over the local network.
      HOST: '0.0.0.0',
      PORT: String(PORTS.server),
    },
  });
}

async function startServer(supervise: Supervise): Promise<SupervisedProcess> {
  const server = supervise('server', spawnServer());
  await waitUntilResponding(`${SERVER_URL}/health`);
  return server;
}

/** A database that has any account is left alone, so demo accounts never join real ones. */
async function seedIfEmpty(): Promise<void> {
  const database = openDatabase({ databaseUrl: DATABASE_URL });
  try {
    const account = await database
      .selectFrom('userAccount')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (!account) await seedServer({ url: SERVER_URL, database });
  } finally {
    await database.destroy();
  }
}

/** Lets a developer try the app offline while the preview keeps running. */
async function toggleServerOnInput(
  supervise: Supervise,
  server: SupervisedProcess | null,
): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== 's') continue;
    await server?.stop();
    server = server ? null : await startServer(supervise);
    console.log(server ? 'The server is running.' : 'The server is stopped. Enter s to start it.');
  }
}

runSupervisor(async (supervise) => {
  await assertPortsAreFree(Object.values(PORTS));
  await ensureDatabaseExists(DATABASE_URL);
  await startInbox();
  const server = await startServer(supervise);
  await seedIfEmpty();
  await startMetroServers(supervise, {
    phoneDirectory: MOBILE_DIRECTORY,
    browserDirectory: PREVIEW_DIRECTORY,
  });

  const summaryLines = [
    ...describeMetroServers(),
    `Server      http://localhost:${PORTS.server}`,
    `Mail inbox  http://localhost:${PORTS.inbox}`,
    describeDemoAccounts(),
    'Enter s to stop or start the server. Ctrl-C stops everything.',
  ];
  console.log(`\n${summaryLines.join('\n')}\n`);
  await toggleServerOnInput(supervise, server);
});
