import { idSchema } from '@planner/core/model/field-schemas';
import type { ClientMessage } from '@planner/core/protocol/realtime';
import * as yup from 'yup';
import { createInvalidRequestError } from '../http/errors';
import { parseRequest } from '../http/parse-request';

const MAX_SUBSCRIPTION_COUNT = 10_000;

const typeSchema = yup.object({
  type: yup
    .string()
    .defined()
    .oneOf(['authenticate', 'subscribe', 'heartbeat'] as const),
});

const authenticateSchema = yup.object({
  token: yup.string().defined(),
  deviceId: idSchema,
  protocolVersion: yup.number().defined(),
});

const subscribeSchema = yup.object({
  rootIds: yup.array(idSchema).defined().max(MAX_SUBSCRIPTION_COUNT),
});

/** Throws an `HttpError` that names the invalid field. */
export function parseClientMessage(messageJson: string): ClientMessage {
  const message = parseJson(messageJson);
  const { type } = parseRequest(typeSchema, message);
  switch (type) {
    case 'authenticate':
      return { type, ...parseRequest(authenticateSchema, message) };
    case 'subscribe':
      return { type, ...parseRequest(subscribeSchema, message) };
    case 'heartbeat':
      return { type };
  }
}

function parseJson(messageJson: string): unknown {
  try {
    return JSON.parse(messageJson);
  } catch {
    throw createInvalidRequestError('body', 'body must be JSON');
  }
}
