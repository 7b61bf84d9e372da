import * as yup from 'yup';
import { MAX_GROUP_NAME_LENGTH } from '../limits';
import { createRequiredTextSchema, trimIfString } from '../model/field-schemas';
import { SHARE_ROLES, type Role, type ShareRole } from '../model/types';
import { emailSchema } from './auth';

// Forms and routes share these schemas, so the messages are written for the user.

export const MAX_SHARES_PER_LIST = 100;
export const MAX_MEMBERS_PER_GROUP = 100;
export const MAX_GROUPS_PER_OWNER = 50;

export const shareRoleSchema = yup.string().required().oneOf(SHARE_ROLES);

const groupNameSchema = createRequiredTextSchema(
  'A group name',
  MAX_GROUP_NAME_LENGTH,
  'Enter a name.',
).transform(trimIfString);

export const groupRequestSchema = yup.object({ name: groupNameSchema });
export const groupMemberRequestSchema = yup.object({ email: emailSchema });

/** Inviting an address or a group that already has a share changes the role of that share. */
export type InviteRequest = { role: ShareRole } & ({ email: string } | { groupId: string });

/** A user who can open the list, with the highest of their roles. */
export interface ListMember {
  userId: string;
  displayName: string;
  role: Role;
}

export type Grantee =
  | { type: 'user'; userId: string; displayName: string; email: string }
  /** An address without an account. The share becomes active when it signs up. */
  | { type: 'pending'; email: string }
  | { type: 'group'; groupId: string; name: string; memberCount: number };

export interface Share {
  id: string;
  role: ShareRole;
  grantee: Grantee;
}

/** `GET /lists/:rootId/sharing`, and the response to each change that the owner makes. */
export interface ListSharing {
  /** The owner first, then by name. Includes the members of groups. */
  members: ListMember[];
  /**
   * In order of creation. The owner gets every share. Anyone else gets only the shares that give
   * them access, so they see no address but their own.
   */
  shares: Share[];
}

export type GroupMember =
  /** `email` is null unless the caller owns the group or is this member. */
  | { id: string; status: 'active'; userId: string; displayName: string; email: string | null }
  /** An address without an account. Only the group's owner gets these. */
  | { id: string; status: 'pending'; email: string };

export interface Group {
  id: string;
  name: string;
  ownerId: string;
  /** The owner first, then in order of joining. */
  members: GroupMember[];
}
