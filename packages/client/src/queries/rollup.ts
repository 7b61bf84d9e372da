import { computeRollup } from '@planner/core/rollup/compute-rollup';
import { groupPartsByStore, type StoreGroup } from '@planner/core/rollup/store-groups';
import type { Cost, Rollup } from '@planner/core/rollup/types';
import { computeWorkPlan, type WorkPlan } from '@planner/core/rollup/work-plan';
import type { LocalDatabase } from '../database/schema';
import { getListDependencies } from './links';
import { getRollupContent } from './rollup-content';

/** In a larger list, the traversal that follows each write could delay the next write. */
const MAX_RUNNING_TOTAL_ITEM_COUNT = 10_000;

/** Returns the rollup of the subtree at `itemId`, or null if that item is deleted. */
export async function getRollup(
  database: LocalDatabase,
  itemId: string,
  { buildCount, signal }: { buildCount?: number; signal?: AbortSignal } = {},
): Promise<Rollup | null> {
  const content = await getRollupContent(database, itemId, signal);
  return content && computeRollup(content, { buildCount, topItemId: itemId });
}

export interface TotalsOptions {
  buildCount: number;
  groupsByStore: boolean;
  includesWorkPlan?: boolean;
  retainedItemIds?: readonly string[];
  signal?: AbortSignal;
}

export interface Totals {
  rollup: Rollup;
  /** Null unless `groupsByStore` is set. */
  storeGroups: StoreGroup[] | null;
  /** Null unless `includesWorkPlan` is set or the list has an unmet dependency. */
  workPlan: WorkPlan | null;
}

/** Returns all that the Totals view shows, or null if the item is deleted. */
export async function getTotals(
  database: LocalDatabase,
  itemId: string,
  { buildCount, groupsByStore, includesWorkPlan, retainedItemIds, signal }: TotalsOptions,
): Promise<Totals | null> {
  const content = await getRollupContent(database, itemId, signal);
  if (!content) return null;
  const rollup = await computeRollup(content, { buildCount, topItemId: itemId });
  const storeGroups = groupsByStore ? await groupPartsByStore(rollup) : null;
  const dependencies = await getListDependencies(database, content.rootId);
  const workPlan =
    includesWorkPlan || dependencies.some((dependency) => !dependency.isMet)
      ? await computeWorkPlan(content.items, { topItemId: itemId, dependencies, retainedItemIds })
      : null;
  return { rollup, storeGroups, workPlan };
}

async function hasRunningTotal(database: LocalDatabase, rootId: string): Promise<boolean> {
  const price = await database
    .selectFrom('list')
    .innerJoin('attributeDef as def', 'def.rootId', 'list.rootId')
    .select('def.id')
    .where('list.rootId', '=', rootId)
    .where('list.itemCount', '<=', MAX_RUNNING_TOTAL_ITEM_COUNT)
    .where('def.semanticType', '=', 'price')
    .where('def.deleted', '=', false)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('item')
          .crossJoin('attributeValue')
          .select('itemId')
          .where('item.rootId', '=', rootId)
          .whereRef('itemId', '=', 'item.id')
          .whereRef('defId', '=', 'def.id')
          .where('value', 'is not', null),
      ),
    )
    .executeTakeFirst();
  return price !== undefined;
}

/** Returns the totals for an outline's header. It reads no items if the list has no price. */
export async function getRunningTotals(
  database: LocalDatabase,
  rootId: string,
  itemId: string,
  signal?: AbortSignal,
): Promise<Cost[]> {
  if (!(await hasRunningTotal(database, rootId))) return [];
  const rollup = await getRollup(database, itemId, { signal });
  return rollup?.totals ?? [];
}
