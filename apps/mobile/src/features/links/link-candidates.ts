import type { LocalDatabase } from '@planner/client/database/schema';
import { findLinkTargets } from '@planner/client/queries/link-targets';
import { getItemLinks } from '@planner/client/queries/links';
import type { SearchResult } from '@planner/client/queries/search';
import type { Item, LinkKind } from '@planner/core/model/types';

/**
 * Returns the rows of the link picker. Matches in the list of `source` come first. For a blank
 * `searchText` they are the nearby items that `source` has no link of `kind` to yet.
 */
export async function getLinkCandidates(
  database: LocalDatabase,
  source: Pick<Item, 'id' | 'rootId'>,
  { kind, searchText }: { kind: LinkKind; searchText: string },
): Promise<SearchResult[]> {
  const targets = await findLinkTargets(database, source.id, searchText);
  if (searchText.trim() !== '') {
    return [
      ...targets.filter(({ rootId }) => rootId === source.rootId),
      ...targets.filter(({ rootId }) => rootId !== source.rootId),
    ];
  }
  const linkedIds = (await getItemLinks(database, [source.id]))
    .filter((link) => link.direction === 'outgoing' && link.kind === kind)
    .map((link) => link.otherId);
  return targets.filter(({ id }) => !linkedIds.includes(id));
}
