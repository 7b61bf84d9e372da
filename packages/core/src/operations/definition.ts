import * as yup from 'yup';
import { MAX_ITEMS_PER_OPERATION } from '../limits';
import { idSchema } from '../model/field-schemas';
import type { SyncedDatabase } from '../model/tables';
import type { AttributeDef, AttributeValue, Item, Role } from '../model/types';
import type { OperationOutcome } from './outcome';

/**
 * Replaces the database for `getItems`, `getItemValues` and `getAllAttributeDefs`. It holds every
 * existing row that the operation reads through them.
 */
export interface PreloadedRows {
  items: ReadonlyMap<string, Item>;
  valuesByItemId: ReadonlyMap<string, AttributeValue[]>;
  attributeDefs: AttributeDef[];
}

/** Everything that an operation may use besides its arguments. */
export interface OperationContext {
  database: SyncedDatabase;
  operationId: string;
  rootId: string;
  userId: string;
  role: Role;
  /** The device's clock while the operation is pending, and the server's clock when it commits. */
  timestamp: string;
  /** The number of items in the list that are neither deleted nor the root. */
  itemCount: number;
  preloadedRows?: PreloadedRows;
  canViewList(rootId: string): Promise<boolean>;
}

export interface OperationDefinition<Args> {
  argsSchema: yup.Schema;
  /** Reads the database and returns row changes, at most one per row. It never writes. */
  run(context: OperationContext, args: Args): Promise<OperationOutcome>;
}

export function createArgsSchema(fields: yup.ObjectShape): yup.Schema {
  return yup.object(fields).defined().noUnknown();
}

export const itemIdsSchema = yup.array(idSchema).defined().min(1).max(MAX_ITEMS_PER_OPERATION);
