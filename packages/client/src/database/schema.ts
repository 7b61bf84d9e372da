import type { SyncedTables } from '@planner/core/model/tables';
import type { Role } from '@planner/core/model/types';
import type { RejectionCode } from '@planner/core/operations/outcome';
import type { Generated, Kysely } from 'kysely';

/** The device's state for one list. Triggers on `item` maintain the two counts. */
export interface ListRow {
  rootId: string;
  role: Role;
  ownerName: string;
  /** False during the first download, when the list's rows are incomplete and must not be shown. */
  isDownloaded: boolean;
  /** The last commit that the rows include. */
  cursor: number;
  /** Null until the server has confirmed a list that this device created. */
  syncEpoch: string | null;
  linkFingerprint: string | null;
  /** Both counts leave out the root and deleted items. */
  itemCount: Generated<number>;
  checkedCount: Generated<number>;
  /** Changes whenever the order, nesting or grouping of rows can have changed. */
  structureVersion: Generated<number>;
}

export interface PendingOpRow {
  queueIndex: Generated<number>;
  id: string;
  rootId: string;
  /** The `QueuedOperation` as JSON. */
  payload: string;
  /** Set if the operation reads other lists. Earlier operations on this list must arrive first. */
  prerequisiteRootId: string | null;
  /** The `RowWrite`s that undo the operation's local effect, one JSON text per line. */
  undoWrites: string;
  /** Set once the server has accepted the operation. It stays queued until the cursor gets there. */
  acceptedSequence: number | null;
  /** How often the server failed while this operation was waiting to be accepted. */
  attempts: number;
  createdAt: string;
}

/** User text from an operation that the server rejected, shown under "Couldn't sync". */
export interface UnsyncedTextRow {
  id: string;
  listTitle: string;
  text: string;
  code: RejectionCode;
  createdAt: string;
}

/** Device-local state, such as expanded items. A row with a `rootId` is removed with that list. */
export interface PreferenceRow {
  key: string;
  rootId: string | null;
  json: string;
}

/** The title of an item that the list has or once had, for quick add's suggestions. */
export interface ItemHistoryRow {
  itemId: string;
  rootId: string;
  foldedTitle: string;
  title: string;
  createdAt: string;
  /** The item's last `ValuesByDefId` as JSON. Valid only once the item's row is gone. */
  purgedValues: Generated<string>;
}

export interface LocalTables extends SyncedTables {
  list: ListRow;
  pendingOp: PendingOpRow;
  unsyncedText: UnsyncedTextRow;
  preference: PreferenceRow;
  itemHistory: ItemHistoryRow;
}

/**
 * Results are decoded by column name: `checked`, `deleted`, `is…` and `has…` become booleans, and
 * `value`, `options`, `groupOrder` and `values` are parsed as JSON.
 */
export type LocalDatabase = Kysely<LocalTables>;
