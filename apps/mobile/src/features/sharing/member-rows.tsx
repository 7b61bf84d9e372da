import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useSession } from '../../session/account-context';
import { Avatar } from '../../ui/avatar';
import { CardRow, type CardRowProps } from '../../ui/card';
import { formatMemberName } from './sharing-labels';

export type MemberRowProps = Pick<
  CardRowProps,
  'trailing' | 'value' | 'hasChevron' | 'onPress' | 'disabled' | 'testID'
>;

type UserRowProps = MemberRowProps & { userId: string; displayName: string; email?: string | null };

export function UserRow({ userId, displayName, email, ...rowProps }: UserRowProps): ReactNode {
  const { user } = useSession();
  return (
    <CardRow
      {...rowProps}
      leading={<Avatar name={displayName} />}
      title={formatMemberName(displayName, userId === user.id)}
      subtitle={email ?? undefined}
    />
  );
}

export function PendingRow({ email, ...rowProps }: MemberRowProps & { email: string }): ReactNode {
  return (
    <CardRow
      {...rowProps}
      leading={<Avatar name={email} icon={Mail} isPending />}
      title={email}
      subtitle="Invite pending"
      subtitleColor="warning"
    />
  );
}

type GroupRowProps = MemberRowProps & { name: string; subtitle: string };

export function GroupRow({ name, ...rowProps }: GroupRowProps): ReactNode {
  return <CardRow {...rowProps} leading={<Avatar name={name} icon={Users} />} title={name} />;
}
