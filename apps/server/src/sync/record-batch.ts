import type { Conflict } from '@planner/core/protocol/sync';
import { sql } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import type { AddressedConflict, Device } from './commit';
import { encodeResult } from './operation-results';
import type { Batch, BatchEffects } from './run-batch';

/**
 * Stores the list's new state, the results, the field writes and the conflicts in one round trip,
 * and returns the conflicts. All parts of a statement read one snapshot, so the conflict check sees
 * `field_write` as it was before this batch. `limit 1` makes each check one primary key lookup.
 */
export async function recordBatch(
  transaction: ServerDatabase,
  { rootId, author: { userId, deviceId } }: Batch,
  { list, results, fieldWrites }: BatchEffects,
): Promise<AddressedConflict[]> {
  const resultsJson = JSON.stringify(results.map(encodeResult));
  const fieldWritesJson = JSON.stringify([...fieldWrites.values()]);

  const { rows } = await sql<Device & Conflict>`
    ${PREPARED}
    with updated_list as (
      update list
      set change_sequence = ${list.changeSequence},
          item_count = ${list.itemCount},
          deleted = ${list.deleted}
      where root_id = ${rootId}
    ),
    inserted_result as (
      insert into operation_result
        (root_id, user_id, device_id, operation_id, change_sequence, rejection_code, warning_code)
      select ${rootId}, ${userId}, ${deviceId}, *
      from json_to_recordset(${resultsJson}) as
        ("operationId" text, "changeSequence" bigint, "rejectionCode" text, "warningCode" text)
    ),
    new_write (item_id, field, base_version, replaced_value) as (
      select * from json_to_recordset(${fieldWritesJson}) as
        ("itemId" text, field text, "baseVersion" bigint, "replacedValue" jsonb)
    ),
    upserted_write as (
      insert into field_write (root_id, item_id, field, version, user_id, device_id)
      select ${rootId}, item_id, field, ${list.changeSequence}, ${userId}, ${deviceId}
      from new_write
      on conflict (item_id, field) do update
      set version = excluded.version, user_id = excluded.user_id, device_id = excluded.device_id
    )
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
    returning user_id, device_id, change_sequence, item_id, field, replaced_value
  `.execute(transaction);

  return rows.map(({ userId, deviceId, ...conflict }) => ({
    loser: { userId, deviceId },
    conflict,
  }));
}
