import { sql, type Expression } from 'kysely';
import { splitIntoChunks } from '../collections';
import type { OperationContext } from './definition';

const ITEMS_PER_PAGE = 1_000;

/** Reads the ids as one value, because a row for each id of a whole list would block the UI. */
export async function getSelectedIds(
  { database }: Pick<OperationContext, 'database'>,
  itemIdQuery: Expression<unknown>,
): Promise<string[]> {
  const { joinedIds } = await database
    .selectFrom(sql`${itemIdQuery}`.as('selected'))
    .select(sql<string | null>`string_agg(id, ',')`.as('joinedIds'))
    .executeTakeFirstOrThrow();
  return joinedIds?.split(',') ?? [];
}

/**
 * Passes `itemIds` to `processPage` in pages, and joins the results. On a phone each query ends a
 * JavaScript task, so a change to a whole list never blocks the UI for long.
 */
export async function mapItemPages<Result>(
  itemIds: readonly string[],
  processPage: (pageIds: string[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const pageIds of splitIntoChunks(itemIds, ITEMS_PER_PAGE)) {
    results.push(...(await processPage(pageIds)));
  }
  return results;
}
