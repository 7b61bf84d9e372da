import type { ValuesByDefId } from '@planner/core/model/types';
import { cleanText } from '@planner/core/text/clean-text';
import { foldText } from '@planner/core/text/fold-text';
import { sql, type RawBuilder } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { VALUES_COLUMN } from './items';

// Each query ranks a bounded sample, so that its time does not grow with the list.
const MAX_RANKED_TITLES = 200;
const MAX_RECENT_ITEMS = 1_000;
const MAX_CODE_POINT = '\u{10ffff}';

/** The latest item of one title. */
export interface HistoryEntry {
  foldedTitle: string;
  title: string;
  /** Also true once the item is purged. */
  isDeleted: boolean;
  values: ValuesByDefId;
}

export interface ListedItem {
  id: string;
  title: string;
  checked: boolean;
  parentId: string;
  parentTitle: string;
  values: ValuesByDefId;
}

export interface ListedItemScope {
  rootId: string;
  parentId: string;
  /** Also finds an item under another parent. */
  includesOtherParents: boolean;
}

export function foldTitle(title: string): string {
  return foldText(cleanText(title));
}

/** Returns folded titles: the equal one, those that start with `text`, then those with such a word. */
export async function findMatchingTitles(
  database: LocalDatabase,
  rootId: string,
  text: string,
  limit: number,
): Promise<string[]> {
  const prefix = foldTitle(text);

  async function findTitles(condition: RawBuilder<unknown>): Promise<string[]> {
    const { rows } = await sql<{ foldedTitle: string }>`
      select folded_title from (
        select folded_title, count(*) as use_count, max(created_at) as last_used_at
        from item_history indexed by item_history_title where root_id = ${rootId} and ${condition}
        group by folded_title limit ${MAX_RANKED_TITLES}
      ) order by folded_title = ${prefix} desc, use_count desc, last_used_at desc limit ${limit}
    `.execute(database);
    return rows.map((row) => row.foldedTitle);
  }

  const titles = await findTitles(
    sql`folded_title between ${prefix} and ${prefix + MAX_CODE_POINT}`,
  );
  if (titles.length === limit) return titles;
  const wordTitles = await findTitles(sql`instr(folded_title, ${` ${prefix}`})`);
  return [...new Set([...titles, ...wordTitles])].slice(0, limit);
}

/** Returns the folded titles that the list had recently and lacks now, the most frequent first. */
export async function findRemovedTitles(
  database: LocalDatabase,
  rootId: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ foldedTitle: string }>`
    select folded_title from (
      select item_id, folded_title, created_at from item_history
      where root_id = ${rootId} order by created_at desc limit ${MAX_RECENT_ITEMS}
    ) as recent left join item on item.id = recent.item_id and not item.deleted
    group by folded_title having count(item.id) = 0
    order by count(*) desc, max(recent.created_at) desc, folded_title limit ${limit}
  `.execute(database);
  return rows.map((row) => row.foldedTitle);
}

/** Returns an entry for each of `foldedTitles` that the list has ever had, in the same order. */
export async function getHistoryEntries(
  database: LocalDatabase,
  rootId: string,
  foldedTitles: readonly string[],
): Promise<HistoryEntry[]> {
  const { rows } = await sql<HistoryEntry>`
    select folded_title, history.title, coalesce(item.deleted, true) as is_deleted,
    iif(item.id is null, purged_values, (
      select json_group_object(def_id, json(attribute_value.value)) from attribute_value
      where attribute_value.item_id = item.id and attribute_value.value is not null
    )) as "values"
    from json_each(${JSON.stringify(foldedTitles)}) as element
    cross join item_history as history on history.item_id = (
      select item_id from item_history indexed by item_history_title
      where root_id = ${rootId} and folded_title = element.value order by created_at desc limit 1
    )
    left join item on item.id = history.item_id
    order by element.key
  `.execute(database);
  return rows;
}

/** Finds an item of that title that is not deleted. A child of `parentId` wins, then an unchecked item. */
export async function findListedItem(
  database: LocalDatabase,
  { rootId, parentId, includesOtherParents }: ListedItemScope,
  foldedTitle: string,
): Promise<ListedItem | null> {
  const { rows } = await sql<ListedItem>`
    select item.id, item.title, item.checked, item.parent_id, parent.title as parent_title,
      ${VALUES_COLUMN}
    from (
      select item_id from item_history indexed by item_history_title
      where root_id = ${rootId} and folded_title = ${foldedTitle}
      order by created_at desc limit ${MAX_RECENT_ITEMS}
    ) as recent
    cross join item on item.id = recent.item_id
    cross join item as parent on parent.id = item.parent_id
    where not item.deleted and item.id != ${parentId}
      and (${includesOtherParents} or item.parent_id = ${parentId})
    order by item.parent_id = ${parentId} desc, item.checked, item.created_at desc limit 1
  `.execute(database);
  return rows[0] ?? null;
}

/** Removes a title from the suggestions, unless an item that is not deleted still has it. */
export async function deleteHistoryTitle(
  database: LocalDatabase,
  rootId: string,
  title: string,
): Promise<void> {
  await sql`
    delete from item_history where root_id = ${rootId} and folded_title = ${foldTitle(title)}
      and not exists (select 1 from item where id = item_id and not deleted)
  `.execute(database);
}
