import { MAX_OPERATIONS_PER_BATCH } from '@planner/core/limits';
import { ID_PATTERN, idSchema } from '@planner/core/model/field-schemas';
import { validateOperation } from '@planner/core/operations/operation';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import type { QueuedOperation } from '@planner/core/protocol/sync';
import * as yup from 'yup';

// Only what a result needs is required here. Any other fault rejects its operation alone.
export const pushRequestSchema = yup.object({
  rootId: idSchema,
  deviceId: idSchema,
  // An object schema for the elements would cost as much as validating all of their arguments.
  operations: yup
    .array<yup.AnyObject, OperationCandidate>()
    .defined()
    .max(MAX_OPERATIONS_PER_BATCH)
    .test('ids', (candidates, { path, createError }) => {
      const index = candidates?.findIndex((candidate) => !hasId(candidate)) ?? -1;
      const message = '${path} must be a 21-character id';
      return index < 0 || createError({ path: `${path}[${index}].id`, message });
    }),
});

function hasId(candidate: { id?: unknown } | null): boolean {
  return typeof candidate?.id === 'string' && ID_PATTERN.test(candidate.id);
}

export interface OperationCandidate {
  id: string;
  name?: unknown;
  args?: unknown;
  baseVersion?: unknown;
}

export type ValidatedOperation =
  | { id: string; operation: QueuedOperation; rejection: null }
  | { id: string; operation: null; rejection: Rejection };

export function validateCandidate(candidate: OperationCandidate): ValidatedOperation {
  const { id } = candidate;
  const rejection = getRejection(candidate);
  if (rejection) return { id, operation: null, rejection };
  return { id, operation: candidate as QueuedOperation, rejection: null };
}

function getRejection({ name, args, baseVersion }: OperationCandidate): Rejection | null {
  if (typeof name !== 'string') return rejectOperation('invalid', 'name must be a string');
  if (typeof baseVersion !== 'number' || !Number.isSafeInteger(baseVersion) || baseVersion < 0) {
    return rejectOperation('invalid', 'baseVersion must be an integer of 0 or more');
  }
  return validateOperation({ name, args });
}
