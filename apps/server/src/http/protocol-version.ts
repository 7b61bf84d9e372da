import { PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@planner/core/protocol/http';
import type { FastifyRequest } from 'fastify';
import { HttpError } from './errors';

/** A request without the header, from a browser or a load balancer, passes. */
export async function checkProtocolVersion(request: FastifyRequest): Promise<void> {
  const version = request.headers[PROTOCOL_VERSION_HEADER];
  if (version === undefined || version === String(PROTOCOL_VERSION)) return;
  throw new HttpError(426, { code: 'updateRequired', message: 'Update the app to keep syncing.' });
}
