import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCrontab,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import pg from 'pg';
import type { ServerDependencies } from '../dependencies';
import type { Mailer } from '../mail/mailer';
import { runDailyMaintenance } from './daily-maintenance';
import { sendGroupInvite, sendListInvite } from './invite-mail-jobs';

/** Invites are still sent while the daily maintenance runs. */
const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 10_000;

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
  const options: RunnerOptions = {
    pgPool,
    taskList,
    parsedCronItems: parseCrontab(CRONTAB),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a database error while a result is recorded is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => log[LOG_LEVELS[level]](message)),
  };
  try {
    const abortController = new AbortController();
    const supervision = superviseRunner(await run(options), options, abortController.signal, log);
    return {
      async stop() {
        abortController.abort();
        await supervision;
        await pgPool.end();
      },
    };
  } catch (error) {
    await pgPool.end();
    throw error;
  }
}

/**
 * graphile-worker stops permanently when it cannot record a job's result, as in a long database
 * outage. This starts a new runner each time, until `signal` aborts.
 */
async function superviseRunner(
  firstRunner: Runner,
  options: RunnerOptions,
  signal: AbortSignal,
  log: FastifyBaseLogger,
): Promise<void> {
  let runner: Runner | null = firstRunner;
  do {
    try {
      await waitUntilStopped(runner ?? (await run(options)), signal);
    } catch (error) {
      log.error({ err: error }, 'The job runner failed');
    }
    runner = null;
    // `sleep` rejects when `signal` aborts.
    await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(() => {});
  } while (!signal.aborted);
}

/** Resolves when `runner` has stopped, by itself or because `signal` aborted. */
async function waitUntilStopped(runner: Runner, signal: AbortSignal): Promise<void> {
  let stopping: Promise<void> | undefined;
  const abortListener = addAbortListener(signal, () => {
    // `stop` rejects if the runner is already stopping by itself.
    stopping = runner.stop().catch(() => {});
  });
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
  await stopping;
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
