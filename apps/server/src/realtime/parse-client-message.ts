import { idSchema } from '@planner/core/model/field-schemas';
import type { ClientMessage } from '@planner/core/protocol/realtime';
import * as yup from 'yup';
import { createInvalidRequestError } from '../http/errors';
import { assertJsonObject, parseRequest } from '../http/parse-request';

const MAX_SUBSCRIPTION_COUNT = 10_000;

/** The request is validated with the push, whose failure does not close the socket. */
export interface UnvalidatedPush {
  type: 'push';
  requestId: number;
  request: unknown;
}

const authenticateSchema = yup.object({
  token: yup.string().defined(),
  deviceId: idSchema,
  protocolVersion: yup.number().defined(),
});

const subscribeSchema = yup.object({
  rootIds: yup.array(idSchema).defined().max(MAX_SUBSCRIPTION_COUNT),
});

/** Throws an `HttpError` that names the invalid field. */
export function parseClientMessage(
  messageJson: string,
): Exclude<ClientMessage, { type: 'push' }> | UnvalidatedPush {
  const message = parseJson(messageJson);
  assertJsonObject(message);
  const { type, requestId, request } = message;
  switch (type) {
    case 'authenticate':
      return { type, ...parseRequest(authenticateSchema, message) };
    case 'subscribe':
      return { type, ...parseRequest(subscribeSchema, message) };
    case 'heartbeat':
      return { type };
    case 'push':
      if (typeof requestId === 'number') return { type, requestId, request };
      throw createInvalidRequestError('requestId', 'requestId must be a number');
    default:
      throw createInvalidRequestError('type', 'type is not the type of a client message');
  }
}

function parseJson(messageJson: string): unknown {
  try {
    return JSON.parse(messageJson);
  } catch {
    throw createInvalidRequestError('body', 'body must be JSON');
  }
}
