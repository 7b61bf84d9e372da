import { createYieldPoint } from '@planner/core/scheduling';
import { foldText } from '@planner/core/text/fold-text';
import { sql } from 'kysely';
import type { LocalDatabase } from './schema';

/** Folding the text of these rows is one JavaScript task. */
const ROWS_PER_BATCH = 500;
/** Ids are random, so each commit rewrites much of the history's indexes. */
const BACKLOG_BATCHES_PER_TRANSACTION = 4;
/** Indexing this many rows adds little to the time of an edit. */
const MAX_INLINE_ROW_COUNT = 20;

/** Surrounds each indexed title, so that a match at its start or of all of it is a substring too. */
export const TITLE_BOUNDARY = '\n';

/** Indexes the items whose title or notes changed since the last call. */
export async function updateSearchIndex(database: LocalDatabase): Promise<void> {
  const yieldIfDue = createYieldPoint();
  while (await reduceIndexBacklog(database)) await yieldIfDue();
}

/** Indexes a part of the queue in one transaction. Returns false if the queue was empty. */
export function reduceIndexBacklog(database: LocalDatabase): Promise<boolean> {
  return indexBatches(database, BACKLOG_BATCHES_PER_TRANSACTION);
}

/** Like `reduceIndexBacklog`, but short enough to run while the user types. */
export function indexNextBatch(database: LocalDatabase): Promise<boolean> {
  return indexBatches(database, 1);
}

/** Call it within the transaction of an edit, so that indexing that edit needs no commit of its own. */
export async function indexShortQueue(transaction: LocalDatabase): Promise<void> {
  const rowCount = await countQueuedRows(transaction, MAX_INLINE_ROW_COUNT + 1);
  if (rowCount > 0 && rowCount <= MAX_INLINE_ROW_COUNT) await indexQueuedItems(transaction);
}

async function indexBatches(database: LocalDatabase, maxBatchCount: number): Promise<boolean> {
  const rowCount = await countQueuedRows(database, maxBatchCount * ROWS_PER_BATCH);
  if (rowCount === 0) return false;
  await database.transaction().execute(async (transaction) => {
    for (let index = 0; index < rowCount; index += ROWS_PER_BATCH)
      await indexQueuedItems(transaction);
  });
  return true;
}

async function countQueuedRows(database: LocalDatabase, limit: number): Promise<number> {
  const { rows } = await sql<{ rowCount: number }>`
    select count(*) as row_count from (select 1 from search_queue limit ${limit})
  `.execute(database);
  return rows[0]?.rowCount ?? 0;
}

async function indexQueuedItems(transaction: LocalDatabase): Promise<void> {
  const { rows } = await sql<{ itemRowid: number; title: string; notes: string }>`
    select item_rowid, title, notes from search_queue cross join item on item.rowid = item_rowid
    order by item_rowid limit ${ROWS_PER_BATCH}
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
