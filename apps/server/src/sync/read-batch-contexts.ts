import type { Role } from '@planner/core/model/types';
import type { OperationResult } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { selectAccess } from '../access/roles';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import { getBatchEditScope } from './edit-groups';
import { SCOPE_ROWS_JSON, type ScopeRows } from './edit-statements';
import type { ListState } from './list-lock';
import { decodeResult, type StoredResult } from './operation-results';
import type { Batch } from './run-batch';

export interface BatchContext {
  syncEpoch: string;
  /** False if the session ended or expired after its socket had authenticated. */
  hasSession: boolean;
  /** Null if the list does not exist. */
  list: ListState | null;
  role: Role | null;
  /** The results of the batch's operations that have run before. */
  storedResults: OperationResult[];
  /** Set if the batch is one group of edits. */
  scopeRows: ScopeRows | null;
}

type ContextRow = Omit<BatchContext, 'storedResults'> & { resultRows: StoredResult[] | null };

/** Returns the context of each batch, in order. It reads with one statement, and so from one snapshot. */
export async function readBatchContexts(
  database: ServerDatabase,
  batches: readonly Batch[],
): Promise<BatchContext[]> {
  const keys = batches.map(({ rootId, author, sessionId, operations }, index) => ({
    index,
    rootId,
    userId: author.userId,
    sessionId,
    operationIds: operations.map(({ id }) => id),
    ...getBatchEditScope(operations),
  }));
  const { rows } = await sql<ContextRow>`
    ${PREPARED}
    select
      (select sync_epoch from sync_state),
      (select true from session where id = batch."sessionId" and expires_at > now())
        is not null as has_session,
      (
        select json_build_object(
          'changeSequence', change_sequence, 'shareSequence', share_sequence,
          'itemCount', item_count, 'deleted', deleted)
        from list where root_id = batch."rootId"
      ) as list,
      (
        select role from ${selectAccess(sql`batch."userId"`)} where root_id = batch."rootId"
      ) as role,
      (
        select json_agg(json_build_object(
          'operationId', operation_id, 'changeSequence', change_sequence,
          'rejectionCode', rejection_code, 'warningCode', warning_code))
        from unnest(batch."operationIds") as id, lateral (
          select * from operation_result
          where user_id = batch."userId" and operation_id = id
          limit 1
        ) as result
      ) as result_rows,
      case when batch."itemIds" is not null then ${SCOPE_ROWS_JSON} end as scope_rows
    from json_to_recordset(${JSON.stringify(keys)}) as batch(index integer, "rootId" text,
      "userId" uuid, "sessionId" uuid, "operationIds" text[], "itemIds" text[],
      "readsAttributes" boolean)
    order by batch.index
  `.execute(database);

  return rows.map(({ resultRows, ...context }) => ({
    ...context,
    storedResults: (resultRows ?? []).map(decodeResult),
  }));
}
