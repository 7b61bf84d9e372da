import type { Group, GroupMember } from '@planner/core/protocol/sharing';
import { useMutation } from '@tanstack/react-query';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { showRequestError } from '../../forms/show-request-error';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/tokens';
import { PendingRow, UserRow } from '../sharing/member-rows';
import { ROLE_LABELS } from '../sharing/sharing-wording';
import { useGroupCache } from './use-groups';

export function GroupMembersCard({
  group,
  isOwner,
}: {
  group: Group;
  isOwner: boolean;
}): ReactNode {
  function renderMember(member: GroupMember): ReactNode {
    const testID = `group.member.${member.email ?? getMemberName(member)}`;
    const removeButton = isOwner && (
      <RemoveMemberButton group={group} member={member} testID={`${testID}.remove`} />
    );
    if (member.status === 'pending') {
      return (
        <PendingRow key={member.id} email={member.email} trailing={removeButton} testID={testID} />
      );
    }
    const { userId, displayName, email } = member;
    const isGroupOwner = userId === group.ownerId;
    return (
      <UserRow
        key={member.id}
        userId={userId}
        displayName={displayName}
        email={email}
        roleLabel={isGroupOwner ? ROLE_LABELS.owner : undefined}
        trailing={!isGroupOwner && removeButton}
        testID={testID}
      />
    );
  }

  return (
    <Card title="Members" footer="Members get every list that is shared with this group.">
      {group.members.map(renderMember)}
    </Card>
  );
}

interface RemoveMemberButtonProps {
  group: Group;
  member: GroupMember;
  testID: string;
}

function RemoveMemberButton({ group, member, testID }: RemoveMemberButtonProps): ReactNode {
  const { dialogs, sharingApi } = useServices();
  const { token } = useSession();
  const { storeGroup } = useGroupCache();
  const removal = useMutation({
    mutationFn: () => sharingApi.removeGroupMember(token, group.id, member.id),
    onSuccess: storeGroup,
    onError: showRequestError,
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${getMemberName(member)}?`,
      message:
        member.status === 'pending'
          ? `They won't join “${group.name}” when they sign up.`
          : `They lose the lists shared with “${group.name}”, and the group loses the lists that they shared.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <IconButton
      icon={CircleMinus}
      color="secondaryText"
      iconSize={20}
      label={`Remove ${getMemberName(member)}`}
      disabled={removal.isPending}
      onPress={() => void confirmRemoval()}
      style={styles.removeButton}
      testID={testID}
    />
  );
}

function getMemberName(member: GroupMember): string {
  return member.status === 'active' ? member.displayName : member.email;
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
