import type { ValuesByDefId } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { VALUES_COLUMN } from './items';
import { selectJsonElements } from './json-elements';

const NOTES_PREVIEW_LENGTH = 160;

/** Everything that one row of the outline shows. */
export interface OutlineRow {
  id: string;
  title: string;
  notesPreview: string;
  checked: boolean;
  checkedQuantity: number;
  values: ValuesByDefId;
  parentTitle: string | null;
  childCount: number;
  checkedChildCount: number;
  /** The number of unchecked items that this one depends on, and the title of the first. */
  unmetDependencyCount: number;
  unmetDependencyTitle: string | null;
}

const CHILDREN = sql`from item as child where child.parent_id = item.id and child.deleted = false`;

const UNMET_DEPENDENCIES = sql`
  from link cross join item as target
  where link.from_id = item.id and link.kind = 'dependsOn' and link.deleted = false
    and target.id = link.to_id and target.deleted = false and target.checked = false
`;

export async function getOutlineRows(
  database: LocalDatabase,
  itemIds: readonly string[],
): Promise<OutlineRow[]> {
  const { rows } = await sql<OutlineRow>`
    select
      id, title, checked, checked_quantity,
      substr(notes, 1, ${NOTES_PREVIEW_LENGTH}) as notes_preview,
      ${VALUES_COLUMN},
      (select title from item as parent where parent.id = item.parent_id) as parent_title,
      (select count(*) ${CHILDREN}) as child_count,
      (select count(*) ${CHILDREN} and child.checked = true) as checked_child_count,
      (select count(*) ${UNMET_DEPENDENCIES}) as unmet_dependency_count,
      (select target.title ${UNMET_DEPENDENCIES} order by link.created_at limit 1)
        as unmet_dependency_title
    from item where id in ${selectJsonElements(itemIds)}
  `.execute(database);
  return rows;
}
