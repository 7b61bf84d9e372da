import { copyFileSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const OWNER_EMAIL = 'owner@example.com';

/** One directory per released format. Their files never change. */
export function getFormatNames(): string[] {
  return readdirSync(__dirname).filter((name) => name.startsWith('format-'));
}

/** Returns the path of a copy in a new temporary directory. */
export function copyDeviceFixture(formatName: string): string {
  const databasePath = join(mkdtempSync(join(tmpdir(), 'planner-')), 'device.sqlite');
  copyFileSync(join(__dirname, formatName, 'device.sqlite'), databasePath);
  return databasePath;
}

export async function loadServerFixture(formatName: string, databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client
    .query(readFileSync(join(__dirname, formatName, 'server.sql'), 'utf8'))
    .finally(() => client.end());
}
