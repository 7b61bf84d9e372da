import type { Value } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { selectJsonElements } from './json-elements';

type AncestorRow = [id: string, parentId: string, value: Value | null];

/**
 * Maps each of `itemIds` to its value of `defId`, or else that of its nearest ancestor below `topId`.
 * An item with neither maps to null.
 */
export async function getInheritedValues(
  database: LocalDatabase,
  { itemIds, topId, defId }: { itemIds: readonly string[]; topId: string; defId: string },
): Promise<Map<string, Value | null>> {
  const { rows } = await sql<{ rowsJson: string }>`
    with recursive ancestor(id, parent_id) as (
      select id, parent_id from item where id in ${selectJsonElements(itemIds)} and id != ${topId}
      union
      select item.id, item.parent_id from ancestor cross join item on item.id = ancestor.parent_id
      where item.id != ${topId}
    )
    select json_group_array(json_array(id, parent_id, json((
      select value from attribute_value where item_id = ancestor.id and def_id = ${defId}
    )))) as rows_json
    from ancestor
  `.execute(database);
  const ancestorRows = JSON.parse(rows[0]?.rowsJson ?? '') as AncestorRow[];
  const parentIdsById = new Map(ancestorRows.map(([id, parentId]) => [id, parentId]));
  const valuesById = new Map<string, Value | null>([[topId, null]]);
  for (const [id, , value] of ancestorRows) if (value !== null) valuesById.set(id, value);

  for (const itemId of itemIds) {
    const pathIds: string[] = [];
    let id = itemId;
    for (; !valuesById.has(id); id = parentIdsById.get(id) ?? topId) pathIds.push(id);
    // Storing the whole path makes the loop visit each ancestor once.
    for (const pathId of pathIds) valuesById.set(pathId, valuesById.get(id) ?? null);
  }
  return valuesById;
}
