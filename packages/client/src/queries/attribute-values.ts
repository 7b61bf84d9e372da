import type { AttributeDef, Value, ValuesByDefId } from '@planner/core/model/types';
import { sql } from 'kysely';
import type { LocalDatabase } from '../database/schema';
import { selectJsonElements } from './json-elements';

type DefKey = Pick<AttributeDef, 'rootId' | 'id'>;

const MAX_TEXT_VALUE_COUNT = 1_000;

export interface SharedValues {
  /** The values that every item has. */
  values: ValuesByDefId;
  /** The definitions whose value differs between the items, or that only some of them have. */
  mixedDefIds: string[];
}

export interface ValueCount {
  value: Value;
  itemCount: number;
}

/** Includes the values of items in Trash, as deleting a definition or an option does. */
function selectValues(database: LocalDatabase, def: DefKey) {
  return database
    .selectFrom('item')
    .crossJoin('attributeValue')
    .where('item.rootId', '=', def.rootId)
    .whereRef('itemId', '=', 'item.id')
    .where('defId', '=', def.id)
    .where('value', 'is not', null);
}

function selectValueCounts(database: LocalDatabase, def: DefKey) {
  return selectValues(database, def)
    .select(['value', sql<number>`count(*)`.as('itemCount')])
    .groupBy('value')
    .$narrowType<ValueCount>();
}

export function getValueCounts(database: LocalDatabase, def: DefKey): Promise<ValueCount[]> {
  return selectValueCounts(database, def).execute();
}

/** Returns the distinct values of a text attribute, most used first. */
export async function getTextValues(database: LocalDatabase, def: DefKey): Promise<string[]> {
  const rows = await selectValueCounts(database, def)
    .orderBy('itemCount', 'desc')
    // A stored value is JSON text. Its leading number orders aisle 7 before aisle 10.
    .orderBy(sql`cast(value ->> '$' as real)`)
    .orderBy('value')
    .limit(MAX_TEXT_VALUE_COUNT)
    .execute();
  return rows.map((row) => String(row.value));
}

export async function getSharedValues(
  database: LocalDatabase,
  itemIds: readonly string[],
): Promise<SharedValues> {
  const rows = await database
    .selectFrom('attributeValue')
    .select([
      'defId',
      sql<Value>`min(value)`.as('value'),
      sql<number>`count(*)`.as('itemCount'),
      sql<number>`count(distinct value)`.as('distinctCount'),
    ])
    .where('itemId', 'in', selectJsonElements(itemIds))
    .where('value', 'is not', null)
    .groupBy('defId')
    .execute();

  const sharedValues: SharedValues = { values: {}, mixedDefIds: [] };
  for (const { defId, value, itemCount, distinctCount } of rows) {
    if (distinctCount === 1 && itemCount === itemIds.length) sharedValues.values[defId] = value;
    else sharedValues.mixedDefIds.push(defId);
  }
  return sharedValues;
}

/** Returns the value of the most recently edited item that has one, or null. */
export async function getRecentValue(database: LocalDatabase, def: DefKey): Promise<Value | null> {
  const row = await selectValues(database, def)
    .select('value')
    .where('item.deleted', '=', false)
    .orderBy('item.updatedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.value ?? null;
}
