import type { AttributeDef } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';

/** Returns the list's definitions in display order, without deleted ones. */
export async function getAttributeDefs(
  database: LocalDatabase,
  rootId: string,
): Promise<AttributeDef[]> {
  const { rows } = await sql<AttributeDef>`
    select * from attribute_def where root_id = ${rootId} and not deleted order by position, id
  `.execute(database);
  return rows;
}
