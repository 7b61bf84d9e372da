import type { QueryCreator } from 'kysely';
import type { AttributeDef, AttributeValue, Item, Link } from './types';

/** The tables that exist in both PostgreSQL and SQLite. Kysely maps their names to snake_case. */
export interface SyncedTables {
  item: Item;
  attributeDef: AttributeDef;
  attributeValue: AttributeValue;
  link: Link;
}

export type SyncedTableName = keyof SyncedTables;

/** The part of either database that shared code may query. */
export type SyncedDatabase = Pick<
  QueryCreator<SyncedTables>,
  'selectFrom' | 'withRecursive' | 'deleteFrom'
>;

type ColumnsByTable = { [Table in SyncedTableName]: readonly (keyof SyncedTables[Table])[] };

export const SYNCED_TABLE_NAMES = ['attributeDef', 'item', 'attributeValue', 'link'] as const;

export const SYNCED_COLUMNS = {
  item: [
    'id',
    'rootId',
    'parentId',
    'ownerId',
    'title',
    'notes',
    'checked',
    'checkedQuantity',
    'template',
    'sortKey',
    'deleted',
    'deletedAt',
    'deletionId',
    'createdAt',
    'updatedAt',
    'updatedBy',
  ],
  attributeDef: [
    'id',
    'rootId',
    'name',
    'type',
    'semanticType',
    'options',
    'currencyCode',
    'groupOrder',
    'position',
    'deleted',
  ],
  attributeValue: ['itemId', 'defId', 'rootId', 'value'],
  link: ['id', 'rootId', 'fromId', 'toId', 'toRootId', 'kind', 'deleted', 'createdBy', 'createdAt'],
} as const satisfies ColumnsByTable;

export const KEY_COLUMNS = {
  item: ['id'],
  attributeDef: ['rootId', 'id'],
  attributeValue: ['itemId', 'defId'],
  link: ['id'],
} as const satisfies ColumnsByTable;

/** Columns stored as jsonb in PostgreSQL and as JSON text in SQLite. */
export const JSON_COLUMNS: ReadonlySet<string> = new Set(['value', 'options', 'groupOrder']);

/** Returns the SQL name of a table or column, for statements that Kysely does not build. */
export function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
