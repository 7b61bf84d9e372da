import type { Share } from '@planner/core/protocol/sharing';
import { formatCount } from '@planner/core/text/format-count';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { GroupRow, PendingRow, UserRow, type MemberRowProps } from './member-rows';

export function ShareRow({
  share: { grantee },
  ...rowProps
}: MemberRowProps & { share: Share }): ReactNode {
  const locale = useServices().locale.languageTag;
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
          subtitle={formatCount(grantee.memberCount, 'member', locale)}
          testID={`share.group.${grantee.name}`}
        />
      );
  }
}
