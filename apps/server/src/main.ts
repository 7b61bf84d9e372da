import { parseConfig } from './config';
import { exitWithError } from './exit-with-error';
import { startServer } from './start-server';

/** Below the 30 s that Kubernetes waits between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const server = await startServer(parseConfig(process.env));
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  setTimeout(
    () => exitWithError(new Error(`Shutdown took longer than ${SHUTDOWN_TIMEOUT_MS} ms`)),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await server.stop();
}

runServer().catch(exitWithError);
