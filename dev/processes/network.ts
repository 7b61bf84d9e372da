import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from './setup-error';

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 120_000;

export const PORTS = { server: 3000, metro: 8081, preview: 8082, inbox: 1080, smtp: 1025 } as const;

export async function assertPortsAreFree(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    // macOS lets a wildcard socket bind beside a loopback one, so both are tried.
    for (const host of [undefined, '127.0.0.1']) {
      const server = createServer().listen({ port, host });
      await once(server, 'listening').catch((cause: unknown) => {
        throw new SetupError(
          `Port ${port} is in use. Stop the program that uses it (lsof -i :${port} names it).`,
          { cause },
        );
      });
      await once(server.close(), 'close');
    }
  }
}

/** The address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const externalInterface = Object.values(networkInterfaces())
    .flatMap((interfaces = []) => interfaces)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_ADDRESS ?? externalInterface?.address ?? 'localhost';
}

export async function waitUntilResponding(url: string): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not respond within ${START_TIMEOUT_MS} ms. See the log above.`);
}
