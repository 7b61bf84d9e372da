import type { Template } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

export interface TreeNode {
  id: string;
  rootId: string;
  title: string;
  /** Set for a list's root only. */
  template: Template | null;
  depth: number;
  hasChildren: boolean;
}

/** Returns the roots in the given order, each followed in preorder by the children of `expandedIds`. */
export async function getTreeNodes(
  database: LocalDatabase,
  rootIds: readonly string[],
  expandedIds: readonly string[],
): Promise<TreeNode[]> {
  const { rows } = await sql<TreeNode>`
    with recursive node(id, depth, sort_key, root_id, title, template) as (
      select item.id, 0, root.key, root_id, title, template
      from json_each(${JSON.stringify(rootIds)}) as root
      cross join item on item.id = root.value where not deleted
      union all
      select item.id, depth + 1, item.sort_key, item.root_id, item.title, null
      from node cross join item on item.parent_id = node.id
      where node.id in (select value from json_each(${JSON.stringify(expandedIds)})) and not deleted
      order by 2 desc, 3, 1
    )
    select id, root_id, title, template, depth,
      exists (select 1 from item where parent_id = node.id and not deleted) as has_children
    from node
  `.execute(database);
  return rows;
}
