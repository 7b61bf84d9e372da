import type { Conflict } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import type { AddressedConflict, Device } from './commit';
import { buildItemUpdate } from './item-statements';
import { StaleListError, type ListState } from './list-lock';
import { encodeResult } from './operation-results';
import type { Batch, BatchEffects } from './run-batch';

const IS_LIST_UPDATED = sql.raw('exists (select from updated_list)');

/**
 * Stores the list's new state, the remaining edits, the results, the field writes and the conflicts
 * in one statement, and returns the conflicts. It locks the list first. If the list has changed since
 * `previousList` was read, it stores nothing and throws `StaleListError`.
 *
 * All parts of a statement read one snapshot, so the conflict check sees `field_write` as it was
 * before this batch. `limit 1` makes each check one primary key lookup.
 */
export async function recordBatch(
  database: ServerDatabase,
  { rootId, author: { userId, deviceId } }: Batch,
  previousList: ListState,
  { list, results, fieldWrites, unstoredEdits }: BatchEffects,
): Promise<AddressedConflict[]> {
  const resultsJson = JSON.stringify(results.map(encodeResult));
  const fieldWritesJson = JSON.stringify([...fieldWrites.values()]);

  const { rows } = await sql<{ conflicts: (Device & Conflict)[] | null }>`
    ${PREPARED}
    with updated_list as (
      update list
      set change_sequence = ${list.changeSequence},
          item_count = ${list.itemCount},
          deleted = ${list.deleted}
      where root_id = ${rootId}
        and change_sequence = ${previousList.changeSequence}
        and share_sequence = ${previousList.shareSequence}
      returning root_id
    ),
    updated_item as (${buildItemUpdate(unstoredEdits, list.changeSequence, IS_LIST_UPDATED)}),
    inserted_result as (
      insert into operation_result
        (root_id, user_id, device_id, operation_id, change_sequence, rejection_code, warning_code)
      select ${rootId}, ${userId}, ${deviceId}, *
      from json_to_recordset(${resultsJson}) as
        ("operationId" text, "changeSequence" bigint, "rejectionCode" text, "warningCode" text)
      where ${IS_LIST_UPDATED}
    ),
    new_write (item_id, field, base_version, replaced_value) as (
      select * from json_to_recordset(${fieldWritesJson}) as
        ("itemId" text, field text, "baseVersion" bigint, "replacedValue" jsonb)
      where ${IS_LIST_UPDATED}
    ),
    upserted_write as (
      insert into field_write (root_id, item_id, field, version, user_id, device_id)
      select ${rootId}, item_id, field, ${list.changeSequence}, ${userId}, ${deviceId}
      from new_write
      on conflict (item_id, field) do update
      set version = excluded.version, user_id = excluded.user_id, device_id = excluded.device_id
    ),
    inserted_conflict as (
      insert into conflict
        (root_id, user_id, device_id, change_sequence, item_id, field, replaced_value)
      select root_id, user_id, device_id, ${list.changeSequence}, item_id, field,
        coalesce(replaced_value, 'null')
      from new_write, lateral (
        select root_id, version, user_id, device_id from field_write
        where item_id = new_write.item_id and field = new_write.field
        limit 1
      ) as last_write
      where base_version < ${list.changeSequence - 1}
        and last_write.version > base_version
        and (user_id, device_id) <> (${userId}, ${deviceId})
      returning user_id as "userId", device_id as "deviceId", change_sequence as "changeSequence",
        item_id as "itemId", field, replaced_value as "replacedValue"
    )
    select (select json_agg(inserted_conflict) from inserted_conflict) as conflicts
    from updated_list
  `.execute(database);

  const [row] = rows;
  if (!row) throw new StaleListError(`List "${rootId}" changed after the batch read it`);
  return (row.conflicts ?? []).map(({ userId, deviceId, ...conflict }) => ({
    loser: { userId, deviceId },
    conflict,
  }));
}
