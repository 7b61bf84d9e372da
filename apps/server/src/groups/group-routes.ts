import { groupMemberRequestSchema, groupRequestSchema } from '@planner/core/protocol/sharing';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { requireSession } from '../access/sessions';
import type { ServerDependencies } from '../dependencies';
import { parseRequest } from '../http/parse-request';
import {
  addGroupMember,
  createGroup,
  deleteGroup,
  leaveGroup,
  removeGroupMember,
  renameGroup,
} from './change-groups';
import { getGroup, getGroups, type GroupScope } from './group-queries';

const groupParamsSchema = yup.object({ groupId: yup.string().required().uuid() });
const memberParamsSchema = yup.object({ memberId: yup.string().required().uuid() });

export async function registerGroupRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database } = dependencies;
  requireSession(app, database);

  app.get('/groups', ({ session }) => getGroups(database, session.userId));

  app.post('/groups', async ({ body, session: { userId } }) => {
    const { name } = parseRequest(groupRequestSchema, body);
    const groupId = await createGroup(dependencies, userId, name);
    return getGroup(database, { groupId, userId });
  });

  app.patch('/groups/:groupId', async (request) => {
    const scope = getGroupScope(request);
    await renameGroup(dependencies, scope, parseRequest(groupRequestSchema, request.body).name);
    return getGroup(database, scope);
  });

  app.delete('/groups/:groupId', async (request, reply) => {
    await deleteGroup(dependencies, getGroupScope(request));
    return reply.status(204).send();
  });

  app.post('/groups/:groupId/members', async (request) => {
    const scope = getGroupScope(request);
    const { email } = parseRequest(groupMemberRequestSchema, request.body);
    await addGroupMember(dependencies, scope, email);
    return getGroup(database, scope);
  });

  app.delete('/groups/:groupId/members/:memberId', async (request) => {
    const scope = getGroupScope(request);
    const { memberId } = parseRequest(memberParamsSchema, request.params);
    await removeGroupMember(dependencies, scope, memberId);
    return getGroup(database, scope);
  });

  app.post('/groups/:groupId/leave', async (request, reply) => {
    await leaveGroup(dependencies, getGroupScope(request));
    return reply.status(204).send();
  });
}

function getGroupScope({ params, session }: FastifyRequest): GroupScope {
  return { groupId: parseRequest(groupParamsSchema, params).groupId, userId: session.userId };
}
