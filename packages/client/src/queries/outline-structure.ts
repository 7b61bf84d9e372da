import { groupByKey } from '@planner/core/collections';
import { groupByValue } from '@planner/core/grouping/group-by-value';
import type { Value } from '@planner/core/model/types';
import { sql, type RawBuilder } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { selectJsonElements } from './json-elements';
import { getGroupMembers, type Grouping, type GroupMembership } from './outline-groups';

export interface StructureOptions {
  itemId: string;
  expandedIds: readonly string[];
  hidesChecked: boolean;
  grouping: Grouping | null;
  /** The number of top-level items to read. */
  limit: number;
}

export interface GroupEntry {
  type: 'group';
  id: string;
  groupKey: string;
  /** Null for "Ungrouped". */
  value: Value | null;
}

export interface ItemEntry {
  type: 'item';
  id: string;
  parentId: string;
  /** 0 for a top-level item of the page. */
  depth: number;
}

export type OutlineEntry = GroupEntry | ItemEntry;

/** The order of an outline's rows, without their content. */
export interface OutlineStructure {
  entries: OutlineEntry[];
  /** Every group, including those beyond `limit`. */
  groups: GroupEntry[];
  /** Null without grouping. */
  membership: GroupMembership | null;
  hasMore: boolean;
}

interface TreeNode {
  id: string;
  parentId: string;
}

export async function getOutlineStructure(
  database: LocalDatabase,
  options: StructureOptions,
): Promise<OutlineStructure> {
  const topLevel = options.grouping
    ? await getGroupedTopLevel(database, options, options.grouping)
    : await getUngroupedTopLevel(database, options);
  const childrenByParentId = await getExpandedChildren(database, topLevel.entries, options);

  const entries: OutlineEntry[] = [];
  const stack = [...topLevel.entries].reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    entries.push(entry);
    if (entry.type === 'group') continue;
    const children = childrenByParentId.get(entry.id) ?? [];
    for (const child of children.reverse()) stack.push(createItemEntry(child, entry.depth + 1));
  }
  return { ...topLevel, entries };
}

function createItemEntry({ id, parentId }: TreeNode, depth: number): ItemEntry {
  return { type: 'item', id, parentId, depth };
}

/** A negative `limit` means none. */
async function getVisibleChildren(
  database: LocalDatabase,
  parentCondition: RawBuilder<unknown>,
  hidesChecked: boolean,
  limit = -1,
): Promise<TreeNode[]> {
  const { rows } = await sql<TreeNode>`
    select id, parent_id from item
    where ${parentCondition} and not deleted and not (checked and ${hidesChecked})
    order by sort_key, id limit ${limit}
  `.execute(database);
  return rows;
}

async function getUngroupedTopLevel(
  database: LocalDatabase,
  { itemId, hidesChecked, limit }: StructureOptions,
): Promise<OutlineStructure> {
  const children = await getVisibleChildren(
    database,
    sql`parent_id = ${itemId}`,
    hidesChecked,
    limit + 1,
  );
  return {
    entries: children.slice(0, limit).map((child) => createItemEntry(child, 0)),
    groups: [],
    membership: null,
    hasMore: children.length > limit,
  };
}

async function getGroupedTopLevel(
  database: LocalDatabase,
  { itemId, hidesChecked, limit }: StructureOptions,
  grouping: Grouping,
): Promise<OutlineStructure> {
  const members = await getGroupMembers(database, itemId, grouping, hidesChecked);
  const valueGroups = await groupByValue(members.values, grouping.def, grouping.locale);
  const getId = (index: number) => members.ids[index] as string;
  const entries: OutlineEntry[] = [];
  const groups: GroupEntry[] = [];
  const memberIdsByGroupKey = new Map<string, string[]>();
  let remainingCount = limit;
  for (const { key: groupKey, value, indexes } of valueGroups) {
    const groupEntry: GroupEntry = { type: 'group', id: `group:${groupKey}`, groupKey, value };
    groups.push(groupEntry);
    memberIdsByGroupKey.set(groupKey, indexes.map(getId));
    if (remainingCount <= 0) continue;
    entries.push(groupEntry);
    for (const index of indexes.slice(0, remainingCount)) {
      const parentId = members.parentIds[index] as string;
      entries.push(createItemEntry({ id: getId(index), parentId }, 0));
    }
    remainingCount -= indexes.length;
  }
  const membership = { memberIdsByGroupKey, parentIds: [...new Set(members.parentIds)] };
  return { entries, groups, membership, hasMore: members.ids.length > limit };
}

/** Reads one level per query, so the children of an expanded item that is not visible stay unread. */
async function getExpandedChildren(
  database: LocalDatabase,
  topLevelEntries: OutlineEntry[],
  { expandedIds, hidesChecked }: StructureOptions,
): Promise<Map<string, TreeNode[]>> {
  const unreadIds = new Set(expandedIds);
  const levels: TreeNode[][] = [];
  let level: { id: string }[] = topLevelEntries;
  for (;;) {
    const parentIds = level.filter(({ id }) => unreadIds.delete(id)).map(({ id }) => id);
    if (parentIds.length === 0) return groupByKey(levels.flat(), (child) => child.parentId);
    const children = await getVisibleChildren(
      database,
      sql`parent_id in ${selectJsonElements(parentIds)}`,
      hidesChecked,
    );
    levels.push(children);
    level = children;
  }
}
