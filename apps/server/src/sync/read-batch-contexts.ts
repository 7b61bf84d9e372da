import type { Item, Role } from '@planner/core/model/types';
import type { OperationResult } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { selectAccess } from '../access/roles';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import { getBufferedItemIds } from './item-buffer';
import { selectItemsJson } from './item-statements';
import type { ListState } from './list-lock';
import { decodeResult, type StoredResult } from './operation-results';
import type { Batch } from './run-batch';

export interface BatchContext {
  syncEpoch: string;
  /** Null if the list does not exist. */
  list: ListState | null;
  role: Role | null;
  /** The results of the batch's operations that have run before. */
  storedResults: OperationResult[];
  /** Set if the batch is one group of item edits. */
  items: Item[] | null;
}

type ContextRow = Omit<BatchContext, 'storedResults'> & { resultRows: StoredResult[] | null };

/** Reads with one statement, and so from one snapshot. */
export async function readBatchContext(
  database: ServerDatabase,
  { rootId, author: { userId }, operations }: Batch,
): Promise<BatchContext> {
  const operationIdsJson = JSON.stringify(operations.map(({ id }) => id));
  const itemIds = getBufferedItemIds(operations);
  const { rows } = await sql<ContextRow>`
    ${PREPARED}
    select
      sync_epoch,
      (
        select json_build_object(
          'changeSequence', change_sequence, 'shareSequence', share_sequence,
          'itemCount', item_count, 'deleted', deleted)
        from list where root_id = ${rootId}
      ) as list,
      (select role from ${selectAccess(userId)} where root_id = ${rootId}) as role,
      (
        select json_agg(json_build_object(
          'operationId', operation_id, 'changeSequence', change_sequence,
          'rejectionCode', rejection_code, 'warningCode', warning_code))
        from json_array_elements_text(${operationIdsJson}) as id, lateral (
          select * from operation_result where user_id = ${userId} and operation_id = id limit 1
        ) as result
      ) as result_rows,
      ${itemIds ? selectItemsJson(itemIds) : sql`null`} as items
    from sync_state
  `.execute(database);

  const [row] = rows;
  if (!row) throw new Error('The table sync_state has no row');
  const { resultRows, ...context } = row;
  return { ...context, storedResults: (resultRows ?? []).map(decodeResult) };
}
