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
  while ((await sql`select 1 from search_queue limit 1`.execute(database)).rows.length > 0) {
    await database.transaction().execute(indexQueuedItems);
    await yieldIfDue();
  }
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
  await sql`
    replace into search_index (rowid, title, notes)
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(entries)})
  `.execute(transaction);
  await sql`delete from search_queue where item_rowid <= ${rows.at(-1)?.itemRowid ?? 0}`.execute(
    transaction,
  );
}
