import { type DependencyEdge, findDependencyCycle } from '@planner/core/model/dependency-graph';
import type { LinkDraft } from '@planner/core/model/drafts';
import type { Role } from '@planner/core/model/types';
import type { Dependency } from '@planner/core/rollup/work-plan';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

export type LinkDirection = 'outgoing' | 'incoming';

/** An active link as seen from the item `itemId`. The `other…` fields describe its other end. */
export interface ItemLink extends LinkDraft {
  id: string;
  direction: LinkDirection;
  itemId: string;
  /** The list of the link's source, which owns the link, and the user's role in it. */
  rootId: string;
  role: Role;
  otherId: string;
  otherRootId: string;
  otherTitle: string;
  otherListTitle: string;
  isOtherChecked: boolean;
}

// The inner joins hide a link whose other end is deleted or not on this device.
function getDirectedLinks(
  database: LocalDatabase,
  itemIds: readonly string[],
  direction: LinkDirection,
): Promise<ItemLink[]> {
  const [ownColumn, otherColumn] =
    direction === 'outgoing'
      ? (['link.fromId', 'link.toId'] as const)
      : (['link.toId', 'link.fromId'] as const);
  return (
    database
      .selectFrom('link')
      .innerJoin('item as other', 'other.id', otherColumn)
      .innerJoin('item as otherRoot', 'otherRoot.id', 'other.rootId')
      .innerJoin('list as otherList', 'otherList.rootId', 'other.rootId')
      .innerJoin('list as sourceList', 'sourceList.rootId', 'link.rootId')
      .select([
        'link.id',
        'link.kind',
        'link.fromId',
        'link.toId',
        'link.toRootId',
        sql.lit(direction).as('direction'),
        `${ownColumn} as itemId`,
        'link.rootId',
        'sourceList.role',
        'other.id as otherId',
        'other.rootId as otherRootId',
        'other.title as otherTitle',
        'otherRoot.title as otherListTitle',
        'other.checked as isOtherChecked',
      ])
      .where(ownColumn, 'in', itemIds)
      .where('link.deleted', '=', false)
      .where('other.deleted', '=', false)
      .where('otherList.isDownloaded', '=', true)
      .orderBy('link.createdAt')
      // The links of one import or copy have the same createdAt.
      .orderBy('other.sortKey')
      .orderBy('link.id')
      .execute()
  );
}

/** Returns the outgoing and then the incoming links of `itemIds`, each oldest first. */
export async function getItemLinks(
  database: LocalDatabase,
  itemIds: readonly string[],
): Promise<ItemLink[]> {
  return [
    ...(await getDirectedLinks(database, itemIds, 'outgoing')),
    ...(await getDirectedLinks(database, itemIds, 'incoming')),
  ];
}

/** Returns the active dependsOn links of a list, and those that they lead to in other lists. */
export function getListDependencies(
  database: LocalDatabase,
  rootId: string,
): Promise<Dependency[]> {
  return database
    .withRecursive('dependency', (query) => {
      const activeDependencies = query
        .selectFrom('link')
        .innerJoin('item as source', 'source.id', 'link.fromId')
        .innerJoin('item as target', 'target.id', 'link.toId')
        .innerJoin('list as targetList', 'targetList.rootId', 'target.rootId')
        .select(['link.fromId', 'link.toId', 'target.title as toTitle', 'target.checked as isMet'])
        .where('link.kind', '=', 'dependsOn')
        .where('link.deleted', '=', false)
        .where('source.deleted', '=', false)
        .where('target.deleted', '=', false)
        .where('targetList.isDownloaded', '=', true);
      return activeDependencies
        .where('link.rootId', '=', rootId)
        .union(activeDependencies.innerJoin('dependency', 'dependency.toId', 'link.fromId'));
    })
    .selectFrom('dependency')
    .select(['fromId', 'toId', 'toTitle', 'isMet'])
    .execute();
}

/** Returns the titles along the chain from `edge.toId` to `edge.fromId` that `edge` would close. */
export async function getDependencyCycleTitles(
  database: LocalDatabase,
  edge: DependencyEdge,
): Promise<string[] | null> {
  const itemIds = await findDependencyCycle(database, edge);
  if (!itemIds) return null;
  const { rows } = await sql<{ title: string }>`
    select item.title
    from json_each(${JSON.stringify(itemIds)}) as step cross join item on item.id = step.value
    order by step.key
  `.execute(database);
  return rows.map((row) => row.title);
}
