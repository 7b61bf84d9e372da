import { groupByKey } from '../collections';
import type { DependencyEdge } from '../model/dependency-graph';
import type { ItemDraft } from '../model/drafts';
import { forEachInSlices } from '../scheduling';

/** An active dependsOn link. The target can be in any list. */
export interface Dependency extends DependencyEdge {
  toTitle: string;
  isMet: boolean;
}

export interface WorkStep {
  item: ItemDraft;
  unmetDependencies: Dependency[];
}

export interface WorkPlan {
  /** Unchecked items without unmet dependencies, in outline order. */
  readySteps: WorkStep[];
  /** Items with unmet dependencies, each after the items that it depends on. */
  blockedSteps: WorkStep[];
}

/** Returns ids in depth-first postorder. Visiting each id once also ends a cycle in local data. */
function sortByDependencies(
  startIds: readonly string[],
  dependenciesByFromId: ReadonlyMap<string, Dependency[]>,
): string[] {
  const sortedIds: string[] = [];
  const visitedIds = new Set<string>();
  const stack = startIds.map((id) => ({ id, isExpanded: false })).reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { id, isExpanded } = entry;
    if (isExpanded) sortedIds.push(id);
    if (visitedIds.has(id)) continue;
    visitedIds.add(id);
    stack.push({ id, isExpanded: true });
    for (const { toId } of dependenciesByFromId.get(id) ?? []) {
      stack.push({ id: toId, isExpanded: false });
    }
  }
  return sortedIds;
}

/**
 * Orders the work in the subtree `items`, which is in preorder. Its steps are the children of
 * `topItemId` and every item at either end of a dependency; other nested items are only parts.
 * `dependencies` may include links of other items, which can order two steps indirectly.
 */
export async function computeWorkPlan(
  items: readonly ItemDraft[],
  topItemId: string,
  dependencies: readonly Dependency[],
): Promise<WorkPlan> {
  const linkedItemIds = new Set(dependencies.flatMap(({ fromId, toId }) => [fromId, toId]));
  const dependenciesByFromId = groupByKey(
    dependencies.filter((dependency) => !dependency.isMet),
    (dependency) => dependency.fromId,
  );
  const readySteps: WorkStep[] = [];
  const blockedStepsById = new Map<string, WorkStep>();
  await forEachInSlices(items, (item) => {
    const unmetDependencies = dependenciesByFromId.get(item.id);
    if (unmetDependencies) {
      blockedStepsById.set(item.id, { item, unmetDependencies });
      return;
    }
    const isStep = item.parentId === topItemId || linkedItemIds.has(item.id);
    if (isStep && !item.checked) readySteps.push({ item, unmetDependencies: [] });
  });

  const sortedIds = sortByDependencies([...blockedStepsById.keys()], dependenciesByFromId);
  return { readySteps, blockedSteps: sortedIds.flatMap((id) => blockedStepsById.get(id) ?? []) };
}
