import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from './errors';

export async function registerHealthRoute(
  app: FastifyInstance,
  { database }: ServerDependencies,
): Promise<void> {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new HttpError(503, {
        code: 'databaseUnavailable',
        message: 'The database at DATABASE_URL did not answer',
      });
    });
    return { status: 'ok' };
  });
}
