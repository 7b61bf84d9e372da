import type { FastifyInstance } from 'fastify';
import { requireSession } from '../access/sessions';
import type { ServerDependencies } from '../dependencies';
import { parseRequest } from '../http/parse-request';
import { getLists } from './get-lists';
import { moveItem, moveItemRequestSchema } from './move-item';
import { pullRequestSchema, pullRows } from './pull-rows';
import { pushOperations } from './push-operations';
import { pushRequestSchema } from './push-request';

export async function registerSyncRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database } = dependencies;
  requireSession(app, database);

  app.get('/lists', async ({ session }) => getLists(database, session.userId));

  app.get('/items', async ({ session, query }) =>
    pullRows(database, session.userId, parseRequest(pullRequestSchema, query)),
  );

  app.post('/operations', async ({ session, body }) =>
    pushOperations(dependencies, session, parseRequest(pushRequestSchema, body)),
  );

  app.post('/move_item', async ({ session, body }) =>
    moveItem(dependencies, session, parseRequest(moveItemRequestSchema, body)),
  );
}
