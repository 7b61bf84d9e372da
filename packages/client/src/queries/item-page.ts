import type { AttributeDef, Template } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { getAttributeDefs } from './attribute-defs';
import { VALUES_COLUMN, type ItemWithValues } from './items';
import type { ListOverview } from './lists';

/** An item with what its page needs from its list. It has no counts, so checking a child keeps it equal. */
export interface ItemPage {
  item: ItemWithValues;
  list: Pick<ListOverview, 'rootId' | 'title' | 'template' | 'role' | 'ownerName' | 'deleted'>;
  defs: AttributeDef[];
  canEdit: boolean;
}

interface ItemPageRow extends ItemWithValues, Pick<ListOverview, 'role' | 'ownerName'> {
  listTitle: string;
  listTemplate: Template;
  isListDeleted: boolean;
}

export interface Progress {
  itemCount: number;
  checkedCount: number;
}

/** Returns null unless the item's list is on this device. A deleted item is returned. */
export async function getItemPage(
  database: LocalDatabase,
  itemId: string,
): Promise<ItemPage | null> {
  const {
    rows: [row],
  } = await sql<ItemPageRow>`
    select item.*, ${VALUES_COLUMN}, role, owner_name,
      root.title as list_title, root.template as list_template, root.deleted as is_list_deleted
    from item
    cross join list on list.root_id = item.root_id
    cross join item as root on root.id = item.root_id
    where item.id = ${itemId} and is_downloaded
  `.execute(database);
  if (!row) return null;
  const { role, ownerName, listTitle, listTemplate, isListDeleted, ...item } = row;
  const { rootId } = item;
  return {
    item,
    list: {
      rootId,
      title: listTitle,
      template: listTemplate,
      role,
      ownerName,
      deleted: isListDeleted,
    },
    defs: await getAttributeDefs(database, rootId),
    canEdit: role !== 'view',
  };
}

/** Counts all items of a list, as Home does, and the children of any other item. */
export async function getProgress(database: LocalDatabase, itemId: string): Promise<Progress> {
  // For a root, the limit ends the query before the children are counted.
  const { rows } = await sql<Progress>`
    select item_count, checked_count from list where root_id = ${itemId}
    union all
    select count(*), count(*) filter (where checked) from item where parent_id = ${itemId} and not deleted
    limit 1
  `.execute(database);
  return rows[0] as Progress;
}
