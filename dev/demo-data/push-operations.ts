import type { SyncApi } from '@planner/client/api/sync-api';
import { splitIntoChunks } from '@planner/core/collections';
import { generateId } from '@planner/core/model/ids';
import type { Operation } from '@planner/core/operations/operation';

/** Ten full `createItems` operations fit in one request body. */
const OPERATIONS_PER_REQUEST = 10;

interface PushOptions {
  token: string;
  rootId: string;
  operations: Operation[];
  /** The list's changeSequence that the writer has seen. Defaults to 0. */
  baseVersion?: number;
}

/** Writes as another device of the token's user. Throws if an operation is rejected. */
export async function pushOperations(
  syncApi: SyncApi,
  { token, rootId, operations, baseVersion = 0 }: PushOptions,
): Promise<void> {
  const deviceId = generateId();
  for (const batch of splitIntoChunks(operations, OPERATIONS_PER_REQUEST)) {
    const { results } = await syncApi.pushOperations(token, {
      rootId,
      deviceId,
      operations: batch.map((operation) => ({ ...operation, id: generateId(), baseVersion })),
    });
    results.forEach((result, index) => {
      if (result.status === 'accepted') return;
      const reason = result.detail ?? result.code;
      throw new Error(`${batch[index]?.name} on rootId "${rootId}" was rejected: ${reason}`);
    });
  }
}
