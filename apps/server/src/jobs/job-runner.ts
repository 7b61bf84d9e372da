import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCrontab, run, type TaskList } from 'graphile-worker';
import pg from 'pg';
import type { ServerDependencies } from '../dependencies';
import type { Mailer } from '../mail/mailer';
import { runDailyMaintenance } from './daily-maintenance';
import { sendGroupInvite, sendListInvite } from './invite-mail-jobs';

/** Invites are still sent while the daily maintenance runs. */
const JOB_CONCURRENCY = 2;

/** At 03:17 UTC, on one instance. `fill` makes up for a run that was missed during downtime. */
const CRONTAB = '17 3 * * * runDailyMaintenance ?fill=1d&max=5';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export interface JobRunner {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

/** Migrates the queue's schema and runs jobs. A failed job is retried with exponential backoff. */
export async function startJobRunner(
  dependencies: ServerDependencies,
  mailer: Mailer,
  log: FastifyBaseLogger,
): Promise<JobRunner> {
  const taskList: TaskList = {
    sendListInvite: (payload) =>
      sendListInvite(dependencies, mailer, (payload as { shareId: string }).shareId),
    sendGroupInvite: (payload) =>
      sendGroupInvite(dependencies, mailer, (payload as { memberId: string }).memberId),
    runDailyMaintenance: () => runDailyMaintenance(dependencies),
  };
  const pgPool = openJobPool(dependencies.config.databaseUrl, log);
  try {
    const runner = await run({
      pgPool,
      taskList,
      parsedCronItems: parseCrontab(CRONTAB),
      concurrency: JOB_CONCURRENCY,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => log[LOG_LEVELS[level]](message)),
    });
    runner.promise.catch((error: unknown) => log.error({ err: error }, 'The job runner stopped'));
    return { stop: () => runner.stop().finally(() => pgPool.end()) };
  } catch (error) {
    await pgPool.end();
    throw error;
  }
}

/** The main pool parses timestamps to strings, and graphile-worker expects dates. */
function openJobPool(databaseUrl: string, log: FastifyBaseLogger): pg.Pool {
  // One connection is held for LISTEN.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: JOB_CONCURRENCY + 1 });
  // An `error` event without a listener ends the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ err: error }, 'A job queue connection failed')),
  );
  pool.on('error', () => {});
  return pool;
}
