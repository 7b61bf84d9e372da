import type { ShareRole } from '@planner/core/model/types';
import type { Group, InviteRequest, ListSharing } from '@planner/core/protocol/sharing';
import type { HttpClient } from './http-client';

/** Every method rejects with `ApiError` or `NetworkError`. A change resolves to the new state. */
export interface SharingApi {
  getListSharing(token: string, rootId: string): Promise<ListSharing>;
  createShare(token: string, rootId: string, request: InviteRequest): Promise<ListSharing>;
  setShareRole(
    token: string,
    rootId: string,
    shareId: string,
    role: ShareRole,
  ): Promise<ListSharing>;
  revokeShare(token: string, rootId: string, shareId: string): Promise<ListSharing>;
  /** Revokes the caller's own share. Access through a group ends only with `leaveGroup`. */
  leaveList(token: string, rootId: string): Promise<void>;

  /** The groups that the caller owns or belongs to, by name. */
  getGroups(token: string): Promise<Group[]>;
  createGroup(token: string, name: string): Promise<Group>;
  renameGroup(token: string, groupId: string, name: string): Promise<Group>;
  deleteGroup(token: string, groupId: string): Promise<void>;
  addGroupMember(token: string, groupId: string, email: string): Promise<Group>;
  removeGroupMember(token: string, groupId: string, memberId: string): Promise<Group>;
  leaveGroup(token: string, groupId: string): Promise<void>;
}

export function createSharingApi({ sendRequest }: HttpClient): SharingApi {
  return {
    getListSharing: (token, rootId) =>
      sendRequest({ method: 'GET', path: `/lists/${rootId}/sharing`, token }),
    createShare: (token, rootId, body) =>
      sendRequest({ method: 'POST', path: `/lists/${rootId}/shares`, token, body }),
    setShareRole: (token, rootId, shareId, role) =>
      sendRequest({
        method: 'PATCH',
        path: `/lists/${rootId}/shares/${shareId}`,
        token,
        body: { role },
      }),
    revokeShare: (token, rootId, shareId) =>
      sendRequest({ method: 'DELETE', path: `/lists/${rootId}/shares/${shareId}`, token }),
    leaveList: (token, rootId) =>
      sendRequest({ method: 'POST', path: `/lists/${rootId}/leave`, token }),

    getGroups: (token) => sendRequest({ method: 'GET', path: '/groups', token }),
    createGroup: (token, name) =>
      sendRequest({ method: 'POST', path: '/groups', token, body: { name } }),
    renameGroup: (token, groupId, name) =>
      sendRequest({ method: 'PATCH', path: `/groups/${groupId}`, token, body: { name } }),
    deleteGroup: (token, groupId) =>
      sendRequest({ method: 'DELETE', path: `/groups/${groupId}`, token }),
    addGroupMember: (token, groupId, email) =>
      sendRequest({ method: 'POST', path: `/groups/${groupId}/members`, token, body: { email } }),
    removeGroupMember: (token, groupId, memberId) =>
      sendRequest({ method: 'DELETE', path: `/groups/${groupId}/members/${memberId}`, token }),
    leaveGroup: (token, groupId) =>
      sendRequest({ method: 'POST', path: `/groups/${groupId}/leave`, token }),
  };
}
