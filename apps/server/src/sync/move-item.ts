import { idSchema } from '@planner/core/model/field-schemas';
import { generateId } from '@planner/core/model/ids';
import { REJECTION_MESSAGES, type RejectionCode } from '@planner/core/operations/outcome';
import type { PushResponse } from '@planner/core/protocol/sync';
import * as yup from 'yup';
import type { ActiveSession } from '../access/sessions';
import type { ServerDependencies } from '../dependencies';
import { createInvalidRequestError, HttpError } from '../http/errors';
import { sequenceSchema } from './page-token';
import { pushOperations } from './push-operations';

const STATUS_CODES: Partial<Record<RejectionCode, number>> = {
  forbidden: 403,
  listNotFound: 404,
  itemNotFound: 404,
};

export const moveItemRequestSchema = yup.object({
  rootId: idSchema,
  itemId: idSchema,
  parentId: idSchema,
  position: yup.mixed(),
  operationId: idSchema.default(generateId),
  deviceId: idSchema.default(generateId),
  // Without a baseVersion the move counts as made on the current state, and causes no conflict.
  baseVersion: sequenceSchema.default(Number.MAX_SAFE_INTEGER),
});

/** Pushes one `moveItem` operation, and throws its rejection as an `HttpError`. */
export async function moveItem(
  dependencies: ServerDependencies,
  session: ActiveSession,
  request: yup.InferType<typeof moveItemRequestSchema>,
): Promise<PushResponse> {
  const { rootId, deviceId, operationId, baseVersion, ...args } = request;
  const response = await pushOperations(dependencies, session, {
    rootId,
    deviceId,
    operations: [{ id: operationId, name: 'moveItem', args, baseVersion }],
  });

  const [result] = response.results;
  if (result?.status !== 'rejected') return response;
  const { code, detail } = result;
  // The request schema has validated every other argument.
  if (code === 'invalid') throw createInvalidRequestError('position', detail ?? code);
  throw new HttpError(STATUS_CODES[code] ?? 409, { code, message: REJECTION_MESSAGES[code] });
}
