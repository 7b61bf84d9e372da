import { sql, type Expression } from 'kysely';
import { splitIntoChunks } from '../collections';
import type { OperationContext } from './definition';

const ITEMS_PER_PAGE = 1_000;

/**
 * Passes the ids that `itemIdQuery` selects to `processPage` in pages, and joins the results. On a
 * phone each query ends a JavaScript task, so a change to a whole list never blocks the UI for long.
 */
export async function mapItemPages<Result>(
  { database }: OperationContext,
  itemIdQuery: Expression<unknown>,
  processPage: (itemIds: string[]) => Promise<Result[]>,
): Promise<Result[]> {
  const { joinedIds } = await database
    .selectFrom(sql`${itemIdQuery}`.as('selected'))
    .select(sql<string | null>`string_agg(id, ',')`.as('joinedIds'))
    .executeTakeFirstOrThrow();

  const results: Result[] = [];
  for (const itemIds of splitIntoChunks(joinedIds?.split(',') ?? [], ITEMS_PER_PAGE)) {
    results.push(...(await processPage(itemIds)));
  }
  return results;
}
