import { ApiError } from '@planner/client/api/errors';
import type { SharingApi } from '@planner/client/api/sharing-api';
import { generateId } from '@planner/core/model/ids';
import type { User } from '@planner/core/model/types';
import type { Grantee, Group, GroupMember, ListSharing } from '@planner/core/protocol/sharing';
import {
  createNotFoundError,
  findAccountByEmail,
  getRole,
  getSharesOfUser,
  requireAccount,
  type FakeGroup,
  type FakeShare,
  type FakeState,
  type FakeStore,
} from './fake-store';

/** Calls `onAccessChange` after each write. A member's id is their address. */
export function createFakeSharingApi(store: FakeStore, onAccessChange: () => void): SharingApi {
  type Work<Result> = (state: FakeState, user: User) => Result;

  function readState<Result>(token: string, work: Work<Result>): Promise<Result> {
    return store.runTransaction(({ state }) => work(state, requireAccount(state, token).user));
  }

  async function changeState<Result>(token: string, work: Work<Result>): Promise<Result> {
    const result = await readState(token, work);
    onAccessChange();
    return result;
  }

  function changeShares(token: string, rootId: string, work: Work<void>): Promise<ListSharing> {
    return changeState(token, (state, user) => {
      if (getRole(state, user, rootId) !== 'owner') throw createNotFoundError();
      work(state, user);
      return describeSharing(state, user, rootId);
    });
  }

  function changeGroup(
    token: string,
    groupId: string,
    work: (group: FakeGroup) => void,
  ): Promise<Group> {
    return changeState(token, (state, user) => {
      const group = state.groups.find(({ id, ownerId }) => id === groupId && ownerId === user.id);
      if (!group) throw createNotFoundError();
      work(group);
      return describeGroup(state, user, group);
    });
  }

  return {
    getListSharing: (token, rootId) =>
      readState(token, (state, user) => describeSharing(state, user, rootId)),

    createShare: (token, rootId, request) =>
      changeShares(token, rootId, (state, user) => {
        const share: FakeShare = { id: generateId(), rootId, ...request };
        if (share.email === user.email) {
          throw new ApiError(400, {
            code: 'ownAddress',
            message: 'You own this list.',
            field: 'email',
          });
        }
        const existingShare = state.shares.find(
          (other) =>
            other.rootId === rootId &&
            other.email === share.email &&
            other.groupId === share.groupId,
        );
        if (existingShare) existingShare.role = share.role;
        else state.shares.push(share);
      }),

    setShareRole: (token, rootId, shareId, role) =>
      changeShares(token, rootId, (state) => {
        state.shares = state.shares.map((share) =>
          share.id === shareId ? { ...share, role } : share,
        );
      }),

    revokeShare: (token, rootId, shareId) =>
      changeShares(token, rootId, (state) => {
        state.shares = state.shares.filter((share) => share.id !== shareId);
      }),

    leaveList: (token, rootId) =>
      changeState(token, (state, { email }) => {
        state.shares = state.shares.filter(
          (share) => share.rootId !== rootId || share.email !== email,
        );
      }),

    getGroups: (token) =>
      readState(token, (state, user) =>
        state.groups
          .filter((group) => group.memberEmails.includes(user.email))
          .map((group) => describeGroup(state, user, group))
          .sort((first, second) => first.name.localeCompare(second.name)),
      ),

    createGroup: (token, name) =>
      changeState(token, (state, user) => {
        const group = { id: generateId(), name, ownerId: user.id, memberEmails: [user.email] };
        state.groups.push(group);
        return describeGroup(state, user, group);
      }),

    renameGroup: (token, groupId, name) =>
      changeGroup(token, groupId, (group) => {
        group.name = name;
      }),

    deleteGroup: (token, groupId) =>
      changeState(token, (state, user) => {
        state.groups = state.groups.filter(
          ({ id, ownerId }) => id !== groupId || ownerId !== user.id,
        );
      }),

    addGroupMember: (token, groupId, email) =>
      changeGroup(token, groupId, (group) => {
        if (!group.memberEmails.includes(email)) group.memberEmails.push(email);
      }),

    removeGroupMember: (token, groupId, memberId) =>
      changeGroup(token, groupId, (group) => removeMember(group, memberId)),

    leaveGroup: (token, groupId) =>
      changeState(token, (state, user) => {
        const group = state.groups.find(({ id }) => id === groupId);
        if (group) removeMember(group, user.email);
      }),
  };
}

function removeMember(group: FakeGroup, email: string): void {
  group.memberEmails = group.memberEmails.filter((memberEmail) => memberEmail !== email);
}

function describeSharing(state: FakeState, caller: User, rootId: string): ListSharing {
  const callerRole = getRole(state, caller, rootId);
  if (!callerRole) throw createNotFoundError();
  const members = state.accounts.flatMap(({ user }) => {
    const role = getRole(state, user, rootId);
    return role ? [{ userId: user.id, displayName: user.displayName, role }] : [];
  });
  const shares =
    callerRole === 'owner'
      ? state.shares.filter((share) => share.rootId === rootId)
      : getSharesOfUser(state, caller, rootId);
  return {
    members: [
      ...members.filter((member) => member.role === 'owner'),
      ...members.filter((member) => member.role !== 'owner'),
    ],
    shares: shares.flatMap((share) => {
      const grantee = describeGrantee(state, share);
      return grantee ? [{ id: share.id, role: share.role, grantee }] : [];
    }),
  };
}

/** Returns null for the share of a deleted group. */
function describeGrantee(state: FakeState, { email, groupId }: FakeShare): Grantee | null {
  if (email !== undefined) {
    const user = findAccountByEmail(state, email)?.user;
    if (!user) return { type: 'pending', email };
    return { type: 'user', userId: user.id, displayName: user.displayName, email };
  }
  const group = state.groups.find(({ id }) => id === groupId);
  if (!group) return null;
  return {
    type: 'group',
    groupId: group.id,
    name: group.name,
    memberCount: group.memberEmails.length,
  };
}

function describeGroup(state: FakeState, caller: User, group: FakeGroup): Group {
  const { memberEmails, ...fields } = group;
  const isOwner = group.ownerId === caller.id;
  const members = memberEmails.flatMap((email): GroupMember[] => {
    const user = findAccountByEmail(state, email)?.user;
    if (!user) return isOwner ? [{ id: email, status: 'pending', email }] : [];
    const visibleEmail = isOwner || user.id === caller.id ? email : null;
    return [
      {
        id: email,
        status: 'active',
        userId: user.id,
        displayName: user.displayName,
        email: visibleEmail,
      },
    ];
  });
  return { ...fields, members };
}
