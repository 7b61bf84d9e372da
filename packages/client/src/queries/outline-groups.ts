import type { AttributeDef, AttributeType, Value } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getInheritedValues } from './inherited-values';
import { selectJsonElements } from './json-elements';
import { selectPreorder } from './preorder';

/** The date of a day applies to its plans, whereas the amount of an assembly is not that of a part. */
const INHERITED_TYPES: AttributeType[] = ['text', 'choice', 'date'];

export interface Grouping {
  def: Pick<AttributeDef, 'id' | 'type' | 'options' | 'groupOrder'>;
  /** Groups every leaf below the item instead of its children. A leaf can inherit its value. */
  includesAllLeaves: boolean;
  locale: string;
}

/** The items that a grouping applies to, in outline order, as arrays of equal length. */
export interface GroupMembers {
  ids: string[];
  parentIds: string[];
  values: (Value | null)[];
}

export interface GroupMembership {
  memberIdsByGroupKey: ReadonlyMap<string, readonly string[]>;
  /** The distinct parents of all members. */
  parentIds: readonly string[];
}

export async function getGroupMembers(
  database: LocalDatabase,
  itemId: string,
  { def, includesAllLeaves }: Grouping,
  hidesChecked: boolean,
): Promise<GroupMembers> {
  const members = includesAllLeaves
    ? sql`
      select * from ${selectPreorder([itemId])} as node
      where depth > 0 and not exists (select 1 from item where parent_id = node.id and not deleted)`
    : sql`
      select id, parent_id, checked from item
      where parent_id = ${itemId} and not deleted order by sort_key, id`;
  const { rows } = await sql<{ columnsJson: string }>`
    select json_object(
      'ids', json_group_array(id),
      'parentIds', json_group_array(parent_id),
      'values', json_group_array(json((
        select value from attribute_value where item_id = member.id and def_id = ${def.id}
      )))
    ) as columns_json
    from (${members}) as member where not (checked and ${hidesChecked})
  `.execute(database);
  const groupMembers = JSON.parse(rows[0]?.columnsJson ?? '') as GroupMembers;
  if (!includesAllLeaves || !INHERITED_TYPES.includes(def.type)) return groupMembers;

  const { parentIds, values } = groupMembers;
  const itemIds = [...new Set(parentIds.filter((_parentId, index) => values[index] === null))];
  const inheritedValues = await getInheritedValues(database, {
    itemIds,
    topId: itemId,
    defId: def.id,
  });
  return {
    ...groupMembers,
    values: parentIds.map(
      (parentId, index) => values[index] ?? inheritedValues.get(parentId) ?? null,
    ),
  };
}

/**
 * Maps each group key to the number of its members that are not checked. Reading the checked
 * children of known parents is many times faster than finding the members and their values again.
 */
export async function getUncheckedCountsByGroup(
  database: LocalDatabase,
  { memberIdsByGroupKey, parentIds }: GroupMembership,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ idsJson: string }>`
    select json_group_array(id) as ids_json from item
    where parent_id in ${selectJsonElements(parentIds)} and checked and not deleted
  `.execute(database);
  const checkedIds = new Set(JSON.parse(rows[0]?.idsJson ?? '') as string[]);
  const countsByGroupKey = new Map<string, number>();
  for (const [groupKey, memberIds] of memberIdsByGroupKey) {
    countsByGroupKey.set(groupKey, memberIds.filter((id) => !checkedIds.has(id)).length);
  }
  return countsByGroupKey;
}
