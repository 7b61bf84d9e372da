import type { ErrorResponse } from '@planner/core/protocol/http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Throw this from a route or hook to send `response` with `statusCode`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly response: ErrorResponse;

  constructor(statusCode: number, response: ErrorResponse) {
    super(response.message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.response = response;
  }
}

export function createInvalidRequestError(field: string, message: string): HttpError {
  return new HttpError(400, { code: 'invalidRequest', message, field });
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, response } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.status(statusCode).send(response);
}

function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  // Fastify gives a 4xx status to a malformed URL and to a malformed or oversized body.
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, { code: 'invalidRequest', message: error.message });
  }
  return new HttpError(500, {
    code: 'internalError',
    message: 'Something went wrong on our side. Try again in a moment.',
  });
}
