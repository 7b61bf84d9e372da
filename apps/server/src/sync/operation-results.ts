import type { OperationResult } from '@planner/core/protocol/sync';
import type { OperationResultRow } from '../database/schema';

export const RESULT_COLUMNS = [
  'operationId',
  'changeSequence',
  'rejectionCode',
  'warningCode',
] as const;

/** A result as it is stored: codes only, without `detail`. */
export type StoredResult = Pick<OperationResultRow, (typeof RESULT_COLUMNS)[number]>;

export function decodeResult(row: StoredResult): OperationResult {
  const { operationId, changeSequence, rejectionCode, warningCode } = row;
  if (rejectionCode !== null) return { operationId, status: 'rejected', code: rejectionCode };
  return {
    operationId,
    status: 'accepted',
    changeSequence,
    ...(warningCode && { warning: warningCode }),
  };
}

export function encodeResult(result: OperationResult): StoredResult {
  const { operationId } = result;
  if (result.status === 'rejected') {
    return { operationId, changeSequence: null, rejectionCode: result.code, warningCode: null };
  }
  return {
    operationId,
    changeSequence: result.changeSequence,
    rejectionCode: null,
    warningCode: result.warning ?? null,
  };
}
