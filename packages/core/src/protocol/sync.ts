import type { RowBatch } from '../model/row-batch';
import type { RowChange } from '../model/row-change';
import type { Link, Role } from '../model/types';
import type { FieldWrite } from '../operations/conflicts';
import type { Operation } from '../operations/operation';
import type { RejectionCode, WarningCode } from '../operations/outcome';

export interface ListSummary {
  rootId: string;
  role: Role;
  ownerName: string;
  changeSequence: number;
  /** Lets the device show the progress of a first download. */
  itemCount: number;
  /** Changes whenever the cross-list links of this list that the user can see change. */
  linkFingerprint: string;
}

/** `GET /lists`: every accessible list. A deleted list is accessible to its owner only. */
export interface ListsResponse {
  /** Changes when the server is restored from a backup, which invalidates every cursor. */
  syncEpoch: string;
  lists: ListSummary[];
}

export type QueuedOperation = Operation & {
  id: string;
  /** The device's cursor when the user acted. A later write to the same field is a conflict. */
  baseVersion: number;
};

/** `POST /operations`: operations on one list, applied in order in one transaction. */
export interface PushRequest {
  rootId: string;
  deviceId: string;
  operations: QueuedOperation[];
}

export type OperationResult =
  | {
      operationId: string;
      status: 'accepted';
      /** The commit that holds the operation's changes. Null if it changed nothing. */
      changeSequence: number | null;
      warning?: WarningCode;
    }
  | { operationId: string; status: 'rejected'; code: RejectionCode; detail?: string };

/** A write by this device that another device replaced without having seen it. */
export interface Conflict extends FieldWrite {
  changeSequence: number;
}

/** One transaction on one list. It follows the commit `changeSequence - 1`. */
export interface Commit {
  rootId: string;
  syncEpoch: string;
  changeSequence: number;
  /** The changes of each operation, in order, without links that the recipient cannot see. */
  changeSets: RowChange[][];
  /** The conflicts that the receiving device lost. */
  conflicts: Conflict[];
}

export interface PushResponse {
  syncEpoch: string;
  /** The list's sequence after the request. 0 if the user cannot access the list. */
  changeSequence: number;
  /** One per operation, in order. A repeated operation id gets its stored result. */
  results: OperationResult[];
  /** Null if the request changed nothing, or changed too many rows to send: the device then pulls. */
  commit: Commit | null;
}

/** The query of `GET /items`. Later pages repeat it and add `pageToken`. */
export interface PullRequest {
  rootId: string;
  deviceId: string;
  /** The changeSequence that the device has. 0 requests a snapshot. */
  cursor: number;
  /** The epoch of `cursor`. */
  syncEpoch?: string;
  /** Lets a snapshot send values as `RowBatch.itemValues`, which the first release cannot read. */
  acceptsItemValues?: boolean;
  pageToken?: string;
}

/** The state of the list when the last page was read. */
export interface PullCompletion {
  syncEpoch: string;
  changeSequence: number;
  /** The argument for `purgeDeletedItems`. Null if the list was never purged. */
  purgedBefore: string | null;
  /** All cross-list links that the user can see, deleted ones included. Batches hold none. */
  crossListLinks: Link[];
  linkFingerprint: string;
  /** The results of this device's operations that were committed after `cursor`. */
  results: OperationResult[];
  /** The conflicts that this device lost after `cursor`. */
  conflicts: Conflict[];
}

/**
 * A later row replaces an earlier row with the same key. If a purge or a restore invalidates
 * `pageToken`, the response is 409 and the device starts again.
 */
export type PullResponse = {
  /** Whether the pages hold the whole list and replace the device's rows. */
  isSnapshot: boolean;
  batches: RowBatch[];
} & (
  { nextPageToken: string; completion: null } | { nextPageToken: null; completion: PullCompletion }
);
