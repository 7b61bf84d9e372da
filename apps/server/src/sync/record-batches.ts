import type { Conflict } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import type { AddressedConflict, Device } from './commit';
import { EDIT_WRITES } from './edit-statements';
import { StaleListError, type ListState } from './list-lock';
import { encodeResult } from './operation-results';
import type { Batch, BatchEffects } from './run-batch';

export interface BatchRecord {
  batch: Batch;
  /** The state that the batch ran on. */
  previousList: ListState;
  effects: BatchEffects;
}

interface OutcomeRow {
  rootId: string;
  conflicts: (Device & Conflict)[] | null;
}

/**
 * Returns the conflicts of each record, in order. A record gets `StaleListError`, with nothing of it
 * stored, if its list has changed since `previousList`, is locked, or has an earlier record here.
 */
export async function recordBatches(
  database: ServerDatabase,
  records: readonly BatchRecord[],
): Promise<(AddressedConflict[] | StaleListError)[]> {
  const firstRecords = new Map<string, BatchRecord>();
  for (const record of records) {
    if (!firstRecords.has(record.batch.rootId)) firstRecords.set(record.batch.rootId, record);
  }
  const rows = await storeRecords(database, [...firstRecords.values()]);
  const rowsByRecord = new Map(rows.map((row) => [firstRecords.get(row.rootId), row]));

  return records.map((record) => {
    const row = rowsByRecord.get(record);
    if (!row) return new StaleListError(`List "${record.batch.rootId}" changed after it was read`);
    return (row.conflicts ?? []).map(({ userId, deviceId, ...conflict }) => ({
      loser: { userId, deviceId },
      conflict,
    }));
  });
}

function encodeRecord({ batch, previousList, effects }: BatchRecord): object {
  return {
    root_id: batch.rootId,
    user_id: batch.author.userId,
    device_id: batch.author.deviceId,
    previous_sequence: previousList.changeSequence,
    share_sequence: previousList.shareSequence,
    change_sequence: effects.list.changeSequence,
    item_count: effects.list.itemCount,
    deleted: effects.list.deleted,
    edited_rows: effects.unstoredRows,
    results: effects.results.map(encodeResult),
    writes: [...effects.fieldWrites.values()],
  };
}

/**
 * Stores the lists' new states, the remaining edits, the results, the field writes and the conflicts
 * in one statement. Returns a row for each list that it updated. It skips a locked list, so that a
 * long transaction on one list does not delay the others.
 *
 * All parts of a statement read one snapshot, so the conflict check sees `field_write` as it was
 * before these batches. `limit 1` makes each check one primary key lookup.
 */
async function storeRecords(
  database: ServerDatabase,
  records: BatchRecord[],
): Promise<OutcomeRow[]> {
  const rootIds = records.map(({ batch }) => batch.rootId);
  const { rows } = await sql<OutcomeRow>`
    ${PREPARED}
    with stored_batch as (
      update list
      set change_sequence = batch.change_sequence,
          item_count = batch.item_count,
          deleted = batch.deleted
      from jsonb_to_recordset(${JSON.stringify(records.map(encodeRecord))}) as batch(
        root_id text, user_id uuid, device_id text, previous_sequence bigint, share_sequence bigint,
        change_sequence bigint, item_count integer, deleted boolean,
        edited_rows jsonb, results jsonb, writes jsonb)
      where list.root_id = batch.root_id
        and list.change_sequence = batch.previous_sequence
        and list.share_sequence = batch.share_sequence
        and list.root_id = any(array(
          select root_id from list where root_id = any(${rootIds}) for no key update skip locked))
      returning batch.*
    ),
    ${EDIT_WRITES},
    inserted_result as (
      insert into operation_result
        (root_id, user_id, device_id, operation_id, change_sequence, rejection_code, warning_code)
      select root_id, user_id, device_id, result.*
      from stored_batch, jsonb_to_recordset(results) as result(
        "operationId" text, "changeSequence" bigint, "rejectionCode" text, "warningCode" text)
    ),
    new_write as (
      select root_id, user_id, device_id, change_sequence, "itemId" as item_id, field,
        "baseVersion" as base_version, "replacedValue" as replaced_value
      from stored_batch, jsonb_to_recordset(writes) as write(
        "itemId" text, field text, "baseVersion" bigint, "replacedValue" jsonb)
    ),
    upserted_write as (
      insert into field_write (root_id, item_id, field, version, user_id, device_id)
      select root_id, item_id, field, change_sequence, user_id, device_id from new_write
      on conflict (item_id, field) do update
      set version = excluded.version, user_id = excluded.user_id, device_id = excluded.device_id
    ),
    inserted_conflict as (
      insert into conflict
        (root_id, user_id, device_id, change_sequence, item_id, field, replaced_value)
      select root_id, last_write.user_id, last_write.device_id, change_sequence, item_id, field,
        coalesce(replaced_value, 'null')
      from new_write, lateral (
        select version, user_id, device_id from field_write
        where item_id = new_write.item_id and field = new_write.field
        limit 1
      ) as last_write
      where base_version < change_sequence - 1
        and last_write.version > base_version
        and (last_write.user_id, last_write.device_id) <> (new_write.user_id, new_write.device_id)
      returning *
    )
    select root_id, (
      select json_agg(json_build_object(
        'userId', user_id, 'deviceId', device_id, 'changeSequence', change_sequence,
        'itemId', item_id, 'field', field, 'replacedValue', replaced_value))
      from inserted_conflict where root_id = stored_batch.root_id
    ) as conflicts
    from stored_batch
  `.execute(database);
  return rows;
}
