import {
  setPasswordRequestSchema,
  updateAccountRequestSchema,
} from '@planner/core/protocol/account';
import type { FastifyInstance } from 'fastify';
import { requireSession } from '../access/sessions';
import type { ServerDependencies } from '../dependencies';
import { parseRequest } from '../http/parse-request';
import { deleteAccount, getAccount, setDisplayName, setPassword } from './accounts';

export async function registerAccountRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { config, database } = dependencies;
  requireSession(app, database);

  app.get('/account', ({ session }) => getAccount(database, session));

  app.patch('/account', async ({ body, session }) => {
    const { displayName } = parseRequest(updateAccountRequestSchema, body);
    await setDisplayName(dependencies, session.userId, displayName);
    return getAccount(database, session);
  });

  app.put(
    '/account/password',
    { config: { rateLimit: { max: config.authRequestsPerMinute } } },
    async ({ body, session }) => {
      await setPassword(dependencies, session, parseRequest(setPasswordRequestSchema, body));
      return getAccount(database, session);
    },
  );

  app.delete('/account', async ({ session }, reply) => {
    await deleteAccount(dependencies, session);
    return reply.status(204).send();
  });
}
