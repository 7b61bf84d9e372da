// The read and the write around an item buffer. Both can be part of a larger statement.
import type { PartialRow } from '@planner/core/model/row-change';
import { convertToSnakeCase, SYNCED_COLUMNS } from '@planner/core/model/tables';
import type { Item } from '@planner/core/model/types';
import { sql, type RawBuilder } from 'kysely';
import { PREPARED } from '../database/prepared-statements';
import type { ServerDatabase } from '../database/schema';

/** The columns that `buildItemUpdate` stores. None is nullable. */
const EDITED_COLUMNS = new Set([
  'title',
  'notes',
  'checked',
  'checkedQuantity',
  'updatedAt',
  'updatedBy',
]);

const TIMESTAMP_COLUMNS = new Set(['createdAt', 'updatedAt', 'deletedAt']);
const ALIASED_COLUMNS = sql.raw(SYNCED_COLUMNS.item.map(buildColumnSelection).join());

/** PostgreSQL would write a timestamp into JSON with an offset. The protocol has the form with Z. */
function buildColumnSelection(column: string): string {
  const name = convertToSnakeCase(column);
  const expression = TIMESTAMP_COLUMNS.has(column)
    ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : name;
  return `${expression} as "${column}"`;
}

/** The id and the changed columns of an item. */
export type ItemEdit = PartialRow<'item'>;
export type VersionedItemEdit = ItemEdit & { version: number };

export function isItemEdit(row: PartialRow<'item'>): boolean {
  return Object.keys(row).every((column) => column === 'id' || EDITED_COLUMNS.has(column));
}

/** Returns a subquery for a JSON array. `limit 1` makes each element one primary key lookup. */
export function selectItemsJson(itemIds: string[] | RawBuilder<string[]>): RawBuilder<Item[]> {
  return sql<Item[]>`(
    select coalesce(json_agg(item), '[]')
    from unnest(${itemIds}::text[]) as item_id,
      lateral (select ${ALIASED_COLUMNS} from item where id = item_id limit 1) as item
  )`;
}

export async function loadItems(transaction: ServerDatabase, itemIds: string[]): Promise<Item[]> {
  const { items } = await transaction
    .selectNoFrom(selectItemsJson(itemIds).as('items'))
    .modifyEnd(PREPARED)
    .executeTakeFirstOrThrow();
  return items;
}

export async function storeItemEdits(
  transaction: ServerDatabase,
  edits: VersionedItemEdit[],
): Promise<void> {
  const editSource = sql`jsonb_array_elements(${JSON.stringify(edits)}) as edit`;
  await sql`${PREPARED} ${buildItemUpdate(editSource)}`.execute(transaction);
}

/**
 * Returns the statement that stores the rows of `editSource`, a FROM list whose column `edit` is a
 * `VersionedItemEdit`. It has no join, so one prepared plan suits every batch and table size.
 */
export function buildItemUpdate(editSource: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    with edit_map as materialized (
      select jsonb_object_agg(edit ->> 'id', edit) as by_id from ${editSource}
    )
    update item
    set (version, title, notes, checked, checked_quantity, updated_at, updated_by) = (
      select version, coalesce(title, item.title), coalesce(notes, item.notes),
        coalesce(checked, item.checked), coalesce("checkedQuantity", item.checked_quantity),
        "updatedAt", "updatedBy"
      from jsonb_to_record((select by_id from edit_map) -> item.id) as (version bigint, title text,
        notes text, checked boolean, "checkedQuantity" float8, "updatedAt" timestamptz,
        "updatedBy" uuid)
    )
    where id = any(array(select jsonb_object_keys(by_id) from edit_map))
  `;
}
