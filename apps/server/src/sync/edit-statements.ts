// The read and the write around a group of edits. Both can be part of a larger statement.
import type { PartialRow } from '@planner/core/model/row-change';
import {
  convertToSnakeCase,
  SYNCED_COLUMNS,
  type SyncedTableName,
} from '@planner/core/model/tables';
import type { AttributeDef, AttributeValue, Item } from '@planner/core/model/types';
import { sql, type RawBuilder } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';
import type { EditScope } from './edit-groups';

/** The item columns that `EDIT_WRITES` stores. None is nullable. */
const EDITED_COLUMNS = new Set([
  'title',
  'notes',
  'checked',
  'checkedQuantity',
  'updatedAt',
  'updatedBy',
]);
const TIMESTAMP_COLUMNS = new Set(['createdAt', 'updatedAt', 'deletedAt']);

/** The existing rows of an `EditScope`. */
export interface ScopeRows {
  items: Item[];
  values: AttributeValue[];
  attributeDefs: AttributeDef[];
}

export interface EditedRows {
  /** The id and the changed columns of each item. */
  items: (PartialRow<'item'> & { version: number })[];
  values: (AttributeValue & { version: number })[];
}

export function isItemEdit(row: PartialRow<'item'>): boolean {
  return Object.keys(row).every((column) => column === 'id' || EDITED_COLUMNS.has(column));
}

/** PostgreSQL would write a timestamp into JSON with an offset. The protocol has the form with Z. */
function selectColumns(table: SyncedTableName): RawBuilder<unknown> {
  const selections = SYNCED_COLUMNS[table].map((column) => {
    const name = convertToSnakeCase(column);
    const expression = TIMESTAMP_COLUMNS.has(column)
      ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : name;
    return `${expression} as "${column}"`;
  });
  return sql.raw(selections.join());
}

/**
 * The `ScopeRows` of the outer query's row `batch`, which has `rootId` and the columns of an
 * `EditScope`. `limit` and `offset` keep each lateral subquery one primary key lookup.
 */
export const SCOPE_ROWS_JSON = sql<ScopeRows>`json_build_object(
  'items', (
    select coalesce(json_agg(item), '[]')
    from (select distinct unnest(batch."itemIds")) as scope(id),
      lateral (select ${selectColumns('item')} from item where id = scope.id limit 1) as item
  ),
  'values', (
    select coalesce(json_agg(value_row), '[]')
    from (select distinct unnest(batch."itemIds")) as scope(id), lateral (
      select ${selectColumns('attributeValue')} from attribute_value where item_id = scope.id offset 0
    ) as value_row
    where batch."readsAttributes"
  ),
  'attributeDefs', (
    select coalesce(json_agg(def order by position, id), '[]')
    from (select ${selectColumns('attributeDef')} from attribute_def where root_id = batch."rootId") as def
    where batch."readsAttributes"
  )
)`;

/**
 * WITH queries that store the `EditedRows` in the column `edited_rows` of `stored_batch`. They have
 * no join with a table, so one prepared plan suits every batch and table size.
 */
export const EDIT_WRITES = sql`
  item_edit as materialized (
    select jsonb_object_agg(edit ->> 'id', edit) as by_id
    from stored_batch, jsonb_array_elements(edited_rows -> 'items') as edit
  ),
  updated_item as (
    update item
    set (version, title, notes, checked, checked_quantity, updated_at, updated_by) = (
      select version, coalesce(title, item.title), coalesce(notes, item.notes),
        coalesce(checked, item.checked), coalesce("checkedQuantity", item.checked_quantity),
        "updatedAt", "updatedBy"
      from jsonb_to_record((select by_id from item_edit) -> item.id) as (version bigint, title text,
        notes text, checked boolean, "checkedQuantity" float8, "updatedAt" timestamptz,
        "updatedBy" uuid)
    )
    where id = any(array(select jsonb_object_keys(by_id) from item_edit))
  ),
  upserted_value as (
    insert into attribute_value (item_id, def_id, root_id, value, version)
    select edit.*
    from stored_batch, jsonb_to_recordset(edited_rows -> 'values') as edit(
      "itemId" text, "defId" text, "rootId" text, value jsonb, version bigint)
    on conflict (item_id, def_id) do update set value = excluded.value, version = excluded.version
  )
`;

export async function loadScopeRows(
  transaction: ServerDatabase,
  rootId: string,
  { itemIds, readsAttributes }: EditScope,
): Promise<ScopeRows> {
  const batch = sql`(
    select ${rootId}::text as "rootId", ${itemIds}::text[] as "itemIds",
      ${readsAttributes}::boolean as "readsAttributes"
  )`;
  const { scopeRows } = await transaction
    .selectFrom(batch.as('batch'))
    .select(SCOPE_ROWS_JSON.as('scopeRows'))
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  return scopeRows;
}

export async function storeEditedRows(
  transaction: ServerDatabase,
  editedRows: EditedRows,
): Promise<void> {
  await sql`
    ${PREPARED}
    with stored_batch as (select ${JSON.stringify(editedRows)}::jsonb as edited_rows), ${EDIT_WRITES}
    select
  `.execute(transaction);
}
