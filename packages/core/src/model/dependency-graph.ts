import { sql } from 'kysely';
import { groupByKey } from '../collections';
import type { SyncedDatabase } from './tables';

export interface DependencyEdge {
  fromId: string;
  toId: string;
}

/**
 * Returns the dependsOn links that are reachable from `startId`. Deleted items are skipped, except
 * those of the deletion `includedDeletionId`.
 */
export function getReachableDependencies(
  database: SyncedDatabase,
  startId: string,
  includedDeletionId: string | null = null,
): Promise<DependencyEdge[]> {
  return database
    .withRecursive('edge', (query) => {
      const activeDependencies = query
        .selectFrom('link')
        .innerJoin('item as target', 'target.id', 'link.toId')
        .select(['link.fromId', 'link.toId'])
        .where('link.kind', '=', 'dependsOn')
        .where('link.deleted', '=', false)
        .where(
          sql<boolean>`(target.deleted = false or target.deletion_id = ${includedDeletionId})`,
        );
      return activeDependencies
        .where('link.fromId', '=', startId)
        .union(activeDependencies.innerJoin('edge', 'edge.toId', 'link.fromId'));
    })
    .selectFrom('edge')
    .select(['fromId', 'toId'])
    .execute();
}

/** Depth-first search. Returns the ids from `startId` to `endId`, inclusive, or null without a path. */
export function findPath(
  edges: readonly DependencyEdge[],
  startId: string,
  endId: string,
): string[] | null {
  const edgesByFromId = groupByKey(edges, (edge) => edge.fromId);
  const predecessorIds = new Map<string, string | null>([[startId, null]]);
  const stack = [startId];
  for (let id = stack.pop(); id !== undefined && !predecessorIds.has(endId); id = stack.pop()) {
    for (const { toId } of edgesByFromId.get(id) ?? []) {
      if (predecessorIds.has(toId)) continue;
      predecessorIds.set(toId, id);
      stack.push(toId);
    }
  }
  if (!predecessorIds.has(endId)) return null;

  const path: string[] = [];
  for (let id: string | null | undefined = endId; id; id = predecessorIds.get(id)) path.push(id);
  return path.reverse();
}

/** Returns the existing chain from `toId` to `fromId` that `edge` would close into a cycle, or null. */
export async function findDependencyCycle(
  database: SyncedDatabase,
  edge: DependencyEdge,
): Promise<string[] | null> {
  return findPath(await getReachableDependencies(database, edge.toId), edge.toId, edge.fromId);
}
