import type { Role } from '@planner/core/model/types';
import type { Grantee } from '@planner/core/protocol/sharing';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  edit: 'Can edit',
  view: 'Can view',
};

export function formatMemberName(displayName: string, isCurrentUser: boolean): string {
  return isCurrentUser ? `${displayName} (you)` : displayName;
}

export function getGranteeName(grantee: Grantee): string {
  switch (grantee.type) {
    case 'user':
      return grantee.displayName;
    case 'pending':
      return grantee.email;
    case 'group':
      return grantee.name;
  }
}
