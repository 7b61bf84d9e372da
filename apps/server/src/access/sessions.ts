import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@planner/core/durations';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import { HttpError } from '../http/errors';

/** A session expires after this long without use. */
const SESSION_LIFETIME_MS = 180 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

export interface ActiveSession {
  id: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in a scope that called `requireSession`. */
    session: ActiveSession;
  }
}

/** Returns 256 random bits, URL-safe. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: ServerDatabase,
  userId: string,
  mailVerifiedAt: string | null = null,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('session')
    .values({
      userId,
      tokenHash: hashToken(token),
      expiresAt: getExpiryTimestamp(),
      mailVerifiedAt,
    })
    .execute();
  return token;
}

/** Returns the unexpired session of `token` and extends its lifetime, or returns null. */
export async function authenticateToken(
  database: ServerDatabase,
  token: string,
): Promise<ActiveSession | null> {
  const session = await database
    .selectFrom('session')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!session) return null;

  const remainingMs = Date.parse(session.expiresAt) - Date.now();
  if (remainingMs <= 0) return null;
  if (remainingMs < SESSION_LIFETIME_MS - SESSION_RENEWAL_INTERVAL_MS) {
    await database
      .updateTable('session')
      .set({ expiresAt: getExpiryTimestamp() })
      .where('id', '=', session.id)
      .execute();
  }
  return { id: session.id, userId: session.userId };
}

/** Makes every route of the plugin `scope` answer 401 without a valid bearer token. */
export function requireSession(scope: FastifyInstance, database: ServerDatabase): void {
  scope.decorateRequest('session');
  // preParsing runs after the rate limit and before the body is read.
  scope.addHook('preParsing', async (request) => {
    const token = getBearerToken(request);
    const session = token === undefined ? null : await authenticateToken(database, token);
    if (!session) throw createUnauthorizedError();
    request.session = session;
  });
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, { code: 'unauthorized', message: 'Sign in again to continue.' });
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function getExpiryTimestamp(): string {
  return new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
}
