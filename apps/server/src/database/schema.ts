import type {
  AttributeDef,
  AttributeValue,
  Item,
  Link,
  ShareRole,
  Value,
} from '@planner/core/model/types';
import type { ConflictField } from '@planner/core/operations/conflicts';
import type { RejectionCode, WarningCode } from '@planner/core/operations/outcome';
import type { ColumnType, Generated, Kysely } from 'kysely';

// Timestamps are read and written as ISO 8601 strings, and bigint columns as numbers.

export interface UserAccountRow {
  id: Generated<string>;
  /** Normalized by `normalizeEmail`. */
  email: string;
  displayName: string;
  /** Null for a user who signs in by magic link only. */
  passwordHash: string | null;
  createdAt: Generated<string>;
}

export interface SessionRow {
  id: Generated<string>;
  userId: string;
  tokenHash: string;
  createdAt: Generated<string>;
  expiresAt: string;
  /** When the session was opened with a mailed code or link. Null after a password sign-in. */
  mailVerifiedAt: string | null;
}

/** A mailed code or link that has not been redeemed. */
export interface AuthAttemptRow {
  secretHash: string;
  email: string;
  codeHash: string;
  /** Null for a sign-up, whose mail has no link. */
  linkTokenHash: string | null;
  /** Set for a sign-up only, as is `passwordHash`. */
  displayName: string | null;
  passwordHash: string | null;
  expiresAt: string;
}

export interface QuotaCounterRow {
  quotaName: string;
  emailHash: string;
  count: number;
  expiresAt: string;
}

export interface UserGroupRow {
  id: Generated<string>;
  ownerId: string;
  name: string;
  createdAt: Generated<string>;
}

/** Exactly one of `userId` and `inviteEmail` is set. A member with `inviteEmail` is pending. */
export interface GroupMemberRow {
  id: Generated<string>;
  groupId: string;
  userId: string | null;
  inviteEmail: string | null;
  createdAt: Generated<string>;
}

/** Every write to a list's synced rows or shares holds the lock on this row. */
export interface ListRow {
  rootId: string;
  ownerId: string;
  changeSequence: Generated<number>;
  /** Incremented when the owner changes a share. */
  shareSequence: Generated<number>;
  /** Leaves out the root and deleted items. */
  itemCount: Generated<number>;
  /** Equals `deleted` of the root item. */
  deleted: Generated<boolean>;
  /** The highest version among purged rows. A lower cursor gets a snapshot. */
  purgeSequence: Generated<number>;
  purgedBefore: string | null;
}

/** Exactly one of `granteeUserId`, `granteeGroupId` and `inviteEmail` is set. */
export interface ShareRow {
  id: Generated<string>;
  rootId: string;
  granteeUserId: string | null;
  granteeGroupId: string | null;
  inviteEmail: string | null;
  role: ShareRole;
  status: 'pending' | 'active' | 'revoked';
  createdAt: Generated<string>;
}

interface Versioned {
  /** The list's changeSequence at the row's last change. */
  version: number;
}

export interface OperationResultRow {
  userId: string;
  operationId: string;
  rootId: string;
  deviceId: string;
  /** Null if the operation was rejected or changed nothing. */
  changeSequence: number | null;
  rejectionCode: RejectionCode | null;
  warningCode: WarningCode | null;
}

/** The last write to one field of an item. */
export interface FieldWriteRow extends Versioned {
  rootId: string;
  itemId: string;
  field: ConflictField;
  userId: string;
  deviceId: string;
}

/** `userId` and `deviceId` identify the device whose write was replaced. */
export interface ConflictRow {
  id: Generated<number>;
  rootId: string;
  userId: string;
  deviceId: string;
  changeSequence: number;
  itemId: string;
  field: ConflictField;
  /** Written as JSON text. */
  replacedValue: ColumnType<Value | null, string, never>;
  createdAt: Generated<string>;
}

/** The table has exactly one row. */
export interface SyncStateRow {
  syncEpoch: Generated<string>;
}

export interface ServerTables {
  userAccount: UserAccountRow;
  session: SessionRow;
  authAttempt: AuthAttemptRow;
  quotaCounter: QuotaCounterRow;
  userGroup: UserGroupRow;
  groupMember: GroupMemberRow;
  list: ListRow;
  share: ShareRow;
  item: Item & Versioned;
  attributeDef: AttributeDef & Versioned;
  attributeValue: AttributeValue & Versioned;
  link: Link & Versioned;
  operationResult: OperationResultRow;
  fieldWrite: FieldWriteRow;
  conflict: ConflictRow;
  syncState: SyncStateRow;
}

/** A transaction is also a `ServerDatabase`. */
export type ServerDatabase = Kysely<ServerTables>;
