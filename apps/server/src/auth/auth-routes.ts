import {
  codeSchema,
  loginRequestSchema,
  magicLinkRequestSchema,
  signUpRequestSchema,
} from '@planner/core/protocol/auth';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as yup from 'yup';
import { requireSession } from '../access/sessions';
import { parseRequest } from '../http/parse-request';
import {
  LINK_PAGE_SECURITY_POLICY,
  MAGIC_LINK_PATH,
  OPEN_APP_PATH,
  renderMagicLinkPage,
  renderOpenAppPage,
} from './link-page';
import { logIn } from './log-in';
import { startMagicLink, startSignUp, type AuthDependencies } from './start-attempt';
import { verifyCode, verifyLinkToken } from './verify-attempt';

const linkProofSchema = yup.object({ linkToken: yup.string() });
const codeProofSchema = yup.object({ attemptSecret: yup.string().required(), code: codeSchema });

export async function registerAuthRoutes(
  app: FastifyInstance,
  dependencies: AuthDependencies,
): Promise<void> {
  const { config, database, eventHub } = dependencies;
  const routeOptions = { config: { rateLimit: { max: config.authRequestsPerMinute } } };

  app.post('/auth/signup', routeOptions, (request) =>
    startSignUp(dependencies, parseRequest(signUpRequestSchema, request.body)),
  );

  app.post('/auth/magic-link', routeOptions, (request) =>
    startMagicLink(dependencies, parseRequest(magicLinkRequestSchema, request.body).email),
  );

  app.post('/auth/verify', routeOptions, (request) => {
    const { linkToken } = parseRequest(linkProofSchema, request.body);
    if (linkToken !== undefined) return verifyLinkToken(dependencies, linkToken);
    const { attemptSecret, code } = parseRequest(codeProofSchema, request.body);
    return verifyCode(dependencies, attemptSecret, code);
  });

  app.post('/auth/login', routeOptions, (request) =>
    logIn(database, parseRequest(loginRequestSchema, request.body)),
  );

  app.get(MAGIC_LINK_PATH, (_request, reply) =>
    sendLinkPage(reply, renderMagicLinkPage(config.appLinkBaseUrl)),
  );

  app.get(OPEN_APP_PATH, (_request, reply) =>
    sendLinkPage(reply, renderOpenAppPage(config.appLinkBaseUrl)),
  );

  await app.register(async (sessionScope) => {
    requireSession(sessionScope, database);
    sessionScope.post('/auth/logout', async ({ session }, reply) => {
      await database.deleteFrom('session').where('id', '=', session.id).execute();
      eventHub.publishSessionEnd([session.id]);
      return reply.status(204).send();
    });
  });
}

function sendLinkPage(reply: FastifyReply, html: string): FastifyReply {
  return reply
    .header('content-security-policy', LINK_PAGE_SECURITY_POLICY)
    .type('text/html; charset=utf-8')
    .send(html);
}
