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
  /** Null for the top item and its children. */
  parentTitle: string | null;
  unmetDependencies: readonly Dependency[];
}

export interface WorkPlan {
  /** Unchecked items without unmet dependencies, in outline order, linked items first. */
  readySteps: WorkStep[];
  /** Items with unmet dependencies, each after the items that it depends on. */
  blockedSteps: WorkStep[];
}

interface PathNode {
  item: ItemDraft;
  parent: PathNode | null;
  /** Whether the item or one of its ancestors is checked. */
  isCompleted: boolean;
}

const NO_DEPENDENCIES: readonly Dependency[] = [];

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

export interface WorkPlanOptions {
  topItemId: string;
  /** May include links of items outside the subtree, which can order two steps indirectly. */
  dependencies: readonly Dependency[];
  /** Items that stay among the ready steps after they are checked. */
  retainedItemIds?: readonly string[];
}

/** Orders the work in the subtree `items`, which is in preorder. */
export async function computeWorkPlan(
  items: readonly ItemDraft[],
  { topItemId, dependencies, retainedItemIds = [] }: WorkPlanOptions,
): Promise<WorkPlan> {
  const linkedItemIds = new Set(dependencies.flatMap(({ fromId, toId }) => [fromId, toId]));
  const dependenciesByFromId = groupByKey(
    dependencies.filter((dependency) => !dependency.isMet),
    (dependency) => dependency.fromId,
  );
  let previous: PathNode | null = null;
  const linkedSteps: WorkStep[] = [];
  const unlinkedSteps: WorkStep[] = [];
  const blockedStepsById = new Map<string, WorkStep>();

  await forEachInSlices(items, (item) => {
    // In preorder, the parent is the previous item or one of its ancestors.
    let parent = previous;
    while (parent && parent.item.id !== item.parentId) parent = parent.parent;
    const isChecked = item.checked === true && !retainedItemIds.includes(item.id);
    const isCompleted = isChecked || parent?.isCompleted === true;
    previous = { item, parent, isCompleted };

    const isLinked = linkedItemIds.has(item.id);
    const unmetDependencies = (isLinked && dependenciesByFromId.get(item.id)) || NO_DEPENDENCIES;
    const parentTitle = parent && parent.item.id !== topItemId ? parent.item.title : null;
    const step = { item, parentTitle, unmetDependencies };
    if (unmetDependencies.length > 0) blockedStepsById.set(item.id, step);
    else if (isLinked && !isChecked) linkedSteps.push(step);
    else if (item.id !== topItemId && !isCompleted) unlinkedSteps.push(step);
  });

  const sortedIds = sortByDependencies([...blockedStepsById.keys()], dependenciesByFromId);
  return {
    readySteps: linkedSteps.concat(unlinkedSteps),
    blockedSteps: sortedIds.flatMap((id) => blockedStepsById.get(id) ?? []),
  };
}
