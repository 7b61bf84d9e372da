import type { PushResponse } from '@planner/core/protocol/sync';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { parseRequest } from '../http/parse-request';
import { pushOperations } from '../sync/push-operations';
import { pushRequestSchema } from '../sync/push-request';
import type { UnvalidatedPush } from './parse-client-message';
import type { Subscriber } from './subscriber';

export interface PushOptions {
  dependencies: ServerDependencies;
  log: FastifyBaseLogger;
  /** Counts one request against the limit of the socket's address. */
  isRateLimited(): Promise<boolean>;
}

/** Runs a push that arrived on a socket, and answers it there. */
export async function handlePush(
  { dependencies, log, isRateLimited }: PushOptions,
  { socket, sessionId, device }: Subscriber,
  { requestId, request }: UnvalidatedPush,
): Promise<void> {
  let response: PushResponse | null = null;
  try {
    if (!(await isRateLimited())) {
      const session = { id: sessionId, userId: device.userId };
      const pushRequest = parseRequest(pushRequestSchema, request);
      response = await pushOperations(dependencies, session, pushRequest, socket);
    }
  } catch (error) {
    if (!(error instanceof HttpError)) log.error({ err: error }, 'A push on a WebSocket failed');
  }
  socket.sendMessage({ type: 'pushAnswered', requestId, response });
}
