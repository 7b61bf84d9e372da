import type { FastifyRequest } from 'fastify';
import pg from 'pg';

/** Logs the route pattern and not the URL, whose path or query can hold a token. */
export function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}

/** Leaves out other properties and PostgreSQL's message, because both can quote row values. */
export function serializeError(error: Error & { code?: string }): {
  type: string;
  code?: string;
  message: string;
  stack: string;
} {
  const message =
    error instanceof pg.DatabaseError
      ? [error.routine, error.table, error.column, error.constraint].filter(Boolean).join(' ')
      : error.message;
  const stack = (error.stack ?? '').replace(error.message, '');
  return { type: error.constructor.name, code: error.code, message, stack };
}
