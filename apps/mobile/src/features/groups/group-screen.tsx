import { useLocalSearchParams, useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { ServerQueryFallback } from '../../forms/server-query-fallback';
import { useSession } from '../../session/account-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FormPage } from '../../navigation/form-page';
import { AddMemberForm } from './add-member-form';
import { GroupActionsCard } from './group-actions-card';
import { GroupMembersCard } from './group-members-card';
import { useGroups } from './use-groups';

export function GroupScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { user } = useSession();
  const query = useGroups();
  const group = query.data?.find(({ id }) => id === groupId);

  if (!group) {
    return (
      <FormPage title="Group" testID="group">
        {query.data ? (
          <UnavailableGroup />
        ) : (
          <ServerQueryFallback query={query} subject="this group" testID="group" />
        )}
      </FormPage>
    );
  }

  const isOwner = group.ownerId === user.id;
  return (
    <FormPage title={group.name} testID="group">
      <NeedsConnectionBanner action={isOwner ? 'Changing a group' : 'Leaving a group'} />
      {isOwner && <AddMemberForm groupId={group.id} />}
      <GroupMembersCard group={group} isOwner={isOwner} />
      <GroupActionsCard group={group} isOwner={isOwner} />
    </FormPage>
  );
}

function UnavailableGroup(): ReactNode {
  const router = useRouter();
  return (
    <EmptyState
      icon={Users}
      title="This group isn't available"
      message="It was deleted, or you are no longer one of its members."
      testID="group.unavailable"
    >
      <Button
        label="Go to my groups"
        onPress={() => router.dismissTo('/groups')}
        testID="group.show-groups"
      />
    </EmptyState>
  );
}
