import type { Share } from '@planner/core/protocol/sharing';
import type { ReactNode } from 'react';
import { GroupRow, PendingRow, UserRow, type MemberRowProps } from './member-rows';
import { formatMemberCount } from './sharing-wording';

export function ShareRow({
  share: { grantee },
  ...rowProps
}: MemberRowProps & { share: Share }): ReactNode {
  switch (grantee.type) {
    case 'user':
      return <UserRow {...rowProps} {...grantee} testID={`share.member.${grantee.email}`} />;
    case 'pending':
      return <PendingRow {...rowProps} {...grantee} testID={`share.pending.${grantee.email}`} />;
    case 'group':
      return (
        <GroupRow
          {...rowProps}
          name={grantee.name}
          subtitle={formatMemberCount(grantee.memberCount)}
          testID={`share.group.${grantee.name}`}
        />
      );
  }
}
