import { MAX_OPERATIONS_PER_BATCH } from '@planner/core/limits';
import { idSchema } from '@planner/core/model/field-schemas';
import { validateOperation } from '@planner/core/operations/operation';
import { rejectOperation, type Rejection } from '@planner/core/operations/outcome';
import type { QueuedOperation } from '@planner/core/protocol/sync';
import * as yup from 'yup';

// Only what a result needs is required here. Any other fault rejects its operation alone.
export const pushRequestSchema = yup.object({
  rootId: idSchema,
  deviceId: idSchema,
  operations: yup
    .array(
      yup.object({
        id: idSchema,
        name: yup.mixed().nullable(),
        args: yup.mixed().nullable(),
        baseVersion: yup.mixed().nullable(),
      }),
    )
    .defined()
    .max(MAX_OPERATIONS_PER_BATCH),
});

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
