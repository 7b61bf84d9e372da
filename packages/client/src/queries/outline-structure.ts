import { groupByKey } from '@planner/core/collections';
import { getGroupKey, groupByValue } from '@planner/core/grouping/group-by-value';
import type { AttributeDef, Value } from '@planner/core/model/types';
import { sql, type RawBuilder } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { selectJsonElements } from './json-elements';

export interface Grouping {
  def: Pick<AttributeDef, 'id' | 'type' | 'options' | 'groupOrder'>;
  /** Groups every leaf below the item instead of its children. */
  includesAllLeaves: boolean;
  locale: string;
}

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

function selectVisibleItems(database: LocalDatabase, hidesChecked: boolean) {
  return database
    .selectFrom('item')
    .select(['id', 'parentId'])
    .$narrowType<TreeNode>()
    .where('deleted', '=', false)
    .$if(hidesChecked, (query) => query.where('checked', '=', false))
    .orderBy('sortKey')
    .orderBy('id');
}

async function getUngroupedTopLevel(
  database: LocalDatabase,
  { itemId, hidesChecked, limit }: StructureOptions,
): Promise<OutlineStructure> {
  const children = await selectVisibleItems(database, hidesChecked)
    .where('parentId', '=', itemId)
    .limit(limit + 1)
    .execute();
  return {
    entries: children.slice(0, limit).map((child) => createItemEntry(child, 0)),
    groups: [],
    hasMore: children.length > limit,
  };
}

async function getGroupedTopLevel(
  database: LocalDatabase,
  { itemId, hidesChecked, limit }: StructureOptions,
  grouping: Grouping,
): Promise<OutlineStructure> {
  const { rows: members } = await sql<TreeNode & { value: Value | null }>`
    select id, parent_id, value from ${selectGroupMembers(itemId, grouping)}
    ${hidesChecked ? sql`where checked = false` : sql``}
  `.execute(database);

  const entries: OutlineEntry[] = [];
  const groups: GroupEntry[] = [];
  let remainingCount = limit;
  for (const group of groupByValue(members, grouping.def, grouping.locale)) {
    const { key: groupKey, value } = group;
    const groupEntry: GroupEntry = { type: 'group', id: `group:${groupKey}`, groupKey, value };
    groups.push(groupEntry);
    if (remainingCount <= 0) continue;
    entries.push(groupEntry);
    for (const member of group.members.slice(0, remainingCount)) {
      entries.push(createItemEntry(member, 0));
    }
    remainingCount -= group.members.length;
  }
  return { entries, groups, hasMore: members.length > limit };
}

/** Returns a subquery for the items that `grouping` applies to, in outline order. */
function selectGroupMembers(itemId: string, grouping: Grouping): RawBuilder<unknown> {
  const value = sql`(
    select value from attribute_value where item_id = member.id and def_id = ${grouping.def.id}
  ) as value`;
  if (!grouping.includesAllLeaves) {
    return sql`(
      select id, parent_id, checked, ${value} from item as member
      where parent_id = ${itemId} and deleted = false
      order by sort_key, id
    )`;
  }
  // Ordering the recursive step by descending depth makes SQLite traverse in preorder.
  return sql`(
    with recursive member(id, parent_id, checked, sort_key, depth) as (
      select id, parent_id, checked, sort_key, 0 from item
      where parent_id = ${itemId} and deleted = false
      union all
      select item.id, item.parent_id, item.checked, item.sort_key, member.depth + 1
      from member cross join item
      where item.parent_id = member.id and item.deleted = false
      order by 5 desc, 4, 1
    )
    select id, parent_id, checked, ${value} from member
    where not exists (select 1 from item where parent_id = member.id and deleted = false)
  )`;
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
    const children = await selectVisibleItems(database, hidesChecked)
      .where('parentId', 'in', selectJsonElements(parentIds))
      .execute();
    levels.push(children);
    level = children;
  }
}

/** Maps each group key to the number of its items that are not checked. */
export async function getUncheckedCountsByGroup(
  database: LocalDatabase,
  itemId: string,
  grouping: Grouping,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ value: Value | null; itemCount: number }>`
    select value, count(*) as item_count from ${selectGroupMembers(itemId, grouping)}
    where checked = false group by value
  `.execute(database);
  const countsByKey = new Map<string, number>();
  for (const { value, itemCount } of rows) {
    const key = getGroupKey(grouping.def, value);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + itemCount);
  }
  return countsByKey;
}
