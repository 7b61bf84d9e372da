import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { ServerQueryFallback } from '../../forms/server-query-fallback';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { Button } from '../../ui/button';
import { Card, CardRow } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FormPage } from '../../navigation/form-page';
import { GroupRow } from '../sharing/member-rows';
import { formatGroupSummary } from './group-wording';
import { useGroups } from './use-groups';

export function GroupsScreen(): ReactNode {
  return (
    <FormPage title="Groups" backLabel="Lists" testID="groups">
      <GroupsContent />
    </FormPage>
  );
}

function GroupsContent(): ReactNode {
  const router = useRouter();
  const { user } = useSession();
  const locale = useServices().locale.languageTag;
  const query = useGroups();
  const openNewGroup = () => router.navigate('/sheets/group-name');

  if (!query.data)
    return <ServerQueryFallback query={query} subject="your groups" testID="groups" />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="No groups yet"
        message="Put your family or flatmates in a group, then share a list with all of them at once."
        testID="groups.empty"
      >
        <Button icon={Plus} label="New group" onPress={openNewGroup} testID="groups.create" />
      </EmptyState>
    );
  }

  return (
    <>
      <NeedsConnectionBanner action="Changing groups" />
      <Card footer="To share a list with a group, choose Share in the list's menu.">
        {query.data.map((group) => (
          <GroupRow
            key={group.id}
            name={group.name}
            subtitle={formatGroupSummary(group, user.id, locale)}
            onPress={() => router.navigate(`/groups/${group.id}`)}
            testID={`groups.group.${group.name}`}
          />
        ))}
        <CardRow
          icon={Plus}
          title="New group"
          titleColor="tint"
          onPress={openNewGroup}
          testID="groups.create"
        />
      </Card>
    </>
  );
}
