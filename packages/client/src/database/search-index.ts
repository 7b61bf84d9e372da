import { createYieldPoint } from '@planner/core/scheduling';
import { foldText } from '@planner/core/text/fold-text';
import { sql } from 'kysely';
import type { LocalDatabase } from './schema';

const ROWS_PER_TRANSACTION = 500;

/** Surrounds each indexed title, so that a match at its start or of all of it is a substring too. */
export const TITLE_BOUNDARY = '\n';

/** Indexes the items whose title or notes changed since the last call. */
export async function updateSearchIndex(database: LocalDatabase): Promise<void> {
  const yieldIfDue = createYieldPoint();
  while (await indexNextBatch(database)) await yieldIfDue();
}

/** Indexes up to ROWS_PER_TRANSACTION queued items. Returns false if none was queued. */
export async function indexNextBatch(database: LocalDatabase): Promise<boolean> {
  const { rows } = await sql`select 1 from search_queue limit 1`.execute(database);
  if (rows.length === 0) return false;
  await database.transaction().execute(indexQueuedItems);
  return true;
}

async function indexQueuedItems(transaction: LocalDatabase): Promise<void> {
  const { rows } = await sql<{ itemRowid: number; title: string; notes: string }>`
    select item_rowid, title, notes from search_queue cross join item on item.rowid = item_rowid
    order by item_rowid limit ${ROWS_PER_TRANSACTION}
  `.execute(transaction);
  const entries = rows.map(({ itemRowid, title, notes }) => [
    itemRowid,
    TITLE_BOUNDARY + foldText(title) + TITLE_BOUNDARY,
    foldText(notes),
  ]);
  const entriesJson = JSON.stringify(entries);
  await sql`
    replace into search_index (rowid, title, notes)
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${entriesJson})
  `.execute(transaction);
  await sql`
    insert into item_history (item_id, root_id, folded_title, title, created_at)
    select item.id, root_id, trim(entry.value ->> 1, ${TITLE_BOUNDARY}), title, created_at
    from json_each(${entriesJson}) as entry cross join item on item.rowid = entry.value ->> 0
    where parent_id is not null
    on conflict do update set folded_title = excluded.folded_title, title = excluded.title
  `.execute(transaction);
  await sql`delete from search_queue where item_rowid <= ${rows.at(-1)?.itemRowid ?? 0}`.execute(
    transaction,
  );
}
