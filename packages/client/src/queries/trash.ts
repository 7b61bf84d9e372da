import type { Template } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

/** The top item of a deleted subtree. For a deleted list, `id` equals `rootId`. */
export interface TrashEntry {
  id: string;
  rootId: string;
  title: string;
  listTitle: string;
  template: Template;
  deletedAt: string;
  deletionId: string;
  /** The items that restoring this one brings back with it. */
  descendantCount: number;
}

/** Returns what the user can restore, most recently deleted first. A deleted list hides its own entries. */
export async function getTrashEntries(
  database: LocalDatabase,
  limit: number,
): Promise<TrashEntry[]> {
  // If a deletion has one top item, counting its rows is ten times faster than walking the subtree.
  const { rows } = await sql<TrashEntry>`
    with editable_list as (
      select root.* from list cross join item as root on root.id = list.root_id
      where list.role != 'view' and list.is_downloaded
    ),
    top_item as (
      select id, root_id, title, title as list_title, template, deleted_at, deletion_id, sort_key
      from editable_list where deleted
      union all
      select item.id, item.root_id, item.title, root.title, root.template, item.deleted_at,
        item.deletion_id, item.sort_key
      from editable_list as root
      cross join item on item.root_id = root.id and item.deleted_at is not null
      cross join item as parent on parent.id = item.parent_id
      where not root.deleted and parent.deletion_id is not item.deletion_id
    ),
    entry as materialized (
      select *, count(*) over (partition by deletion_id) as top_item_count
      from top_item order by deleted_at desc, sort_key, id limit ${limit}
    )
    select id, root_id, title, list_title, template, deleted_at, deletion_id,
      case top_item_count when 1 then (
        select count(*) - 1 from item
        where (root_id, deleted_at, deletion_id) = (entry.root_id, entry.deleted_at, entry.deletion_id)
      ) else (
        with recursive subtree(id) as (
          select entry.id
          union all
          select item.id from subtree cross join item on item.parent_id = subtree.id
          where item.deletion_id = entry.deletion_id
        )
        select count(*) - 1 from subtree
      ) end as descendant_count
    from entry order by deleted_at desc, sort_key, id
  `.execute(database);
  return rows;
}
