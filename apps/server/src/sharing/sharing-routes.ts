import { idSchema } from '@planner/core/model/field-schemas';
import { emailSchema } from '@planner/core/protocol/auth';
import { shareRoleSchema } from '@planner/core/protocol/sharing';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { requireSession } from '../access/sessions';
import type { ServerDependencies } from '../dependencies';
import { parseRequest } from '../http/parse-request';
import {
  leaveList,
  revokeShare,
  setShareRole,
  shareWithEmail,
  shareWithGroup,
} from './change-shares';
import { getListSharing, type ListScope } from './list-sharing';

const listParamsSchema = yup.object({ rootId: idSchema });
const shareParamsSchema = yup.object({ shareId: yup.string().required().uuid() });
const roleRequestSchema = yup.object({ role: shareRoleSchema });
const inviteRequestSchema = roleRequestSchema.shape({ groupId: yup.string().uuid() });
const emailRequestSchema = yup.object({ email: emailSchema });

export async function registerSharingRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const { database } = dependencies;
  requireSession(app, database);

  app.get('/lists/:rootId/sharing', (request) => getListSharing(database, getListScope(request)));

  app.post('/lists/:rootId/shares', async (request) => {
    const scope = getListScope(request);
    const { role, groupId } = parseRequest(inviteRequestSchema, request.body);
    if (groupId === undefined) {
      const { email } = parseRequest(emailRequestSchema, request.body);
      await shareWithEmail(dependencies, scope, email, role);
    } else {
      await shareWithGroup(dependencies, scope, groupId, role);
    }
    return getListSharing(database, scope);
  });

  app.patch('/lists/:rootId/shares/:shareId', async (request) => {
    const scope = getListScope(request);
    const { shareId } = parseRequest(shareParamsSchema, request.params);
    const { role } = parseRequest(roleRequestSchema, request.body);
    await setShareRole(dependencies, scope, shareId, role);
    return getListSharing(database, scope);
  });

  app.delete('/lists/:rootId/shares/:shareId', async (request) => {
    const scope = getListScope(request);
    const { shareId } = parseRequest(shareParamsSchema, request.params);
    await revokeShare(dependencies, scope, shareId);
    return getListSharing(database, scope);
  });

  app.post('/lists/:rootId/leave', async (request, reply) => {
    await leaveList(dependencies, getListScope(request));
    return reply.status(204).send();
  });
}

function getListScope({ params, session }: FastifyRequest): ListScope {
  return { rootId: parseRequest(listParamsSchema, params).rootId, userId: session.userId };
}
