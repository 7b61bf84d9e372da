import type { AttributeDef } from '@planner/core/model/types';
import type { LocalDatabase } from '../database/schema';

/** Returns the list's definitions in display order, without deleted ones. */
export function getAttributeDefs(database: LocalDatabase, rootId: string): Promise<AttributeDef[]> {
  return database
    .selectFrom('attributeDef')
    .selectAll()
    .where('rootId', '=', rootId)
    .where('deleted', '=', false)
    .orderBy('position')
    .orderBy('id')
    .execute();
}
