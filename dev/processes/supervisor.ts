import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SetupError } from './setup-error';

const KILL_TIMEOUT_MS = 5_000;

export interface SupervisedProcess {
  stop(): Promise<void>;
}

/** Prints the output of `child` under `name`. If `child` exits by itself, everything stops. */
export type Supervise = (name: string, child: ChildProcess) => SupervisedProcess;

/** Runs `startProcesses`, and stops all that it started on Ctrl-C or on the first failure. */
export function runSupervisor(startProcesses: (supervise: Supervise) => Promise<void>): void {
  const runningChildren = new Set<ChildProcess>();
  let isExiting = false;

  async function stopChild(child: ChildProcess): Promise<void> {
    if (!runningChildren.delete(child)) return;
    const killTimer = setTimeout(() => child.kill('SIGKILL'), KILL_TIMEOUT_MS);
    child.kill('SIGTERM');
    await once(child, 'exit');
    clearTimeout(killTimer);
  }

  async function stopAndExit(error?: unknown): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    await Promise.all([...runningChildren].map(stopChild));
    process.exit(error ? 1 : 0);
  }

  const supervise: Supervise = (name, child) => {
    runningChildren.add(child);
    for (const input of [child.stdout, child.stderr]) {
      if (!input) continue;
      createInterface({ input }).on('line', (line) => {
        if (line.trim() !== '' && !isExiting) console.log(`[${name}] ${line}`);
      });
    }
    child.on('exit', (exitCode, signal) => {
      if (!runningChildren.delete(child)) return;
      void stopAndExit(
        new SetupError(`${name} exited with ${exitCode ?? signal}. See its log above.`),
      );
    });
    if (isExiting) void stopChild(child);
    return { stop: () => stopChild(child) };
  };

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit());
  startProcesses(supervise).catch(stopAndExit);
}
