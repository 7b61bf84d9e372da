import type { Role, Template } from '@planner/core/model/types';
import { cleanText, countCodePoints } from '@planner/core/text/clean-text';
import { splitSearchTerms } from '@planner/core/text/fold-text';
import { sql, type RawBuilder } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { TITLE_BOUNDARY, updateSearchIndex } from '../database/search-index';

export const DEFAULT_RESULT_LIMIT = 50;

/** The trigram index cannot look up a shorter substring. */
const MIN_INDEXED_LENGTH = 3;

export interface SearchOptions {
  text: string;
  /** Searches only this list. */
  rootId?: string;
  /** True searches only lists that the user can edit, and false only the others. */
  isEditable?: boolean;
  includesNotes?: boolean;
  limit?: number;
}

export interface SearchResult {
  id: string;
  rootId: string;
  title: string;
  notes: string;
  checked: boolean;
  template: Template;
  role: Role;
  /** The list's title and the two nearest ancestors, with "…" for any between. Empty for a list. */
  path: string[];
}

type ResultRow = Omit<SearchResult, 'path'> & { pathJson: string };

/** An item matches if it contains each of `substrings`. */
interface Criteria {
  substrings: string[];
  includesNotes: boolean;
}

/**
 * Finds items that contain every word of `text`, ignoring case and accents. Equal titles come first,
 * then titles that start with `text`, other titles, and notes. SQLite evaluates these criteria in
 * turn and stops at the limit, so the time does not grow with the number of matches.
 */
export async function searchItems(
  database: LocalDatabase,
  options: SearchOptions,
): Promise<SearchResult[]> {
  const { text, includesNotes = false } = options;
  const terms = splitSearchTerms(cleanText(text));
  if (terms.length === 0) return [];
  await updateSearchIndex(database);

  const titleStart = TITLE_BOUNDARY + terms.join(' ');
  const rankedCriteria: Criteria[] = [
    { substrings: [titleStart + TITLE_BOUNDARY], includesNotes: false },
    { substrings: [titleStart], includesNotes: false },
    { substrings: terms, includesNotes: false },
    ...(includesNotes ? [{ substrings: terms, includesNotes }] : []),
  ];
  const rows = await findRows(database, rankedCriteria, options);
  return rows.map(({ pathJson, ...row }) => ({
    ...row,
    path: (JSON.parse(pathJson) as (string | null)[]).filter((title) => title !== null),
  }));
}

async function findRows(
  database: LocalDatabase,
  rankedCriteria: Criteria[],
  { rootId, isEditable, limit = DEFAULT_RESULT_LIMIT }: SearchOptions,
): Promise<ResultRow[]> {
  const matches = rankedCriteria.map(selectMatchingRowids);
  const conditions = [sql`not item.deleted and list.is_downloaded`];
  if (rootId !== undefined) conditions.push(sql`item.root_id = ${rootId}`);
  if (isEditable !== undefined) conditions.push(sql`(list.role != 'view') = ${isEditable}`);

  const { rows } = await sql<ResultRow>`
    select item.id, item.root_id, item.title, item.notes, item.checked, root.template, list.role,
      json_array(
        iif(item.id = root.id, null, root.title),
        iif(grandparent.parent_id != root.id, '…', null),
        iif(grandparent.id = root.id, null, grandparent.title),
        iif(parent.id = root.id, null, parent.title)
      ) as path_json
    from (select distinct rowid from (${sql.join(matches, sql` union all `)})) as hit
    cross join item on item.rowid = hit.rowid
    cross join list on list.root_id = item.root_id
    cross join item as root on root.id = item.root_id
    left join item as parent on parent.id = item.parent_id
    left join item as grandparent on grandparent.id = parent.parent_id
    where ${sql.join(conditions, sql` and `)}
    limit ${limit}
  `.execute(database);
  return rows;
}

function selectMatchingRowids({ substrings, includesNotes }: Criteria): RawBuilder<unknown> {
  const searchedText = includesNotes
    ? sql`search_index.title || search_index.notes`
    : sql`search_index.title`;
  const conditions: RawBuilder<unknown>[] = [];
  const phrases: string[] = [];
  for (const substring of substrings) {
    if (countCodePoints(substring) < MIN_INDEXED_LENGTH)
      conditions.push(sql`instr(${searchedText}, ${substring})`);
    else phrases.push(`${includesNotes ? '' : 'title:'}"${substring.replaceAll('"', '""')}"`);
  }
  if (phrases.length > 0) conditions.push(sql`search_index match ${phrases.join(' AND ')}`);
  return sql`select rowid from search_index where ${sql.join(conditions, sql` and `)}`;
}
