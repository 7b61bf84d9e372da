import type { ListOverview } from '@planner/client/queries/lists';
import type { ListSharing } from '@planner/core/protocol/sharing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { NeedsConnectionBanner } from '../../forms/needs-connection-banner';
import { showRequestError } from '../../forms/show-request-error';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { useClient, useSession } from '../../session/account-context';
import { Card, CardRow } from '../../ui/card';
import { UserRow } from './member-rows';
import { ShareRow } from './share-row';
import { ROLE_LABELS } from './sharing-wording';

/** What an editor or a viewer sees: the members, and how to leave. */
export function GranteeCards({
  list,
  sharing,
}: {
  list: ListOverview;
  sharing: ListSharing;
}): ReactNode {
  const router = useRouter();
  const { goBack } = useAppNavigation();
  const groupShares = sharing.shares.flatMap((share) =>
    share.grantee.type === 'group' ? [{ share, groupId: share.grantee.groupId }] : [],
  );

  function openGroup(groupId: string): void {
    goBack();
    router.navigate(`/groups/${groupId}`);
  }

  return (
    <>
      <Card title={list.title} footer={`Only ${list.ownerName} can invite people or change roles.`}>
        {sharing.members.map(({ userId, displayName, role }) => (
          <UserRow
            key={userId}
            userId={userId}
            displayName={displayName}
            roleLabel={ROLE_LABELS[role]}
            testID={`share.member.${displayName}`}
          />
        ))}
      </Card>
      {groupShares.length === 0 ? (
        <LeaveListCard list={list} />
      ) : (
        <Card title="You have it through" footer="To leave this list, leave the group.">
          {groupShares.map(({ share, groupId }) => (
            <ShareRow key={share.id} share={share} onPress={() => openGroup(groupId)} />
          ))}
        </Card>
      )}
    </>
  );
}

function LeaveListCard({ list }: { list: ListOverview }): ReactNode {
  const { dialogs, sharingApi } = useServices();
  const { token } = useSession();
  const client = useClient();
  const { openHome } = useAppNavigation();

  const departure = useMutation({
    mutationFn: () => sharingApi.leaveList(token, list.rootId),
    onSuccess() {
      client.requestSync();
      openHome();
    },
    onError: showRequestError,
  });

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Leave “${list.title}”?`,
      message: `It disappears from your devices. Only ${list.ownerName} can invite you again.`,
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) departure.mutate();
  }

  return (
    <>
      <NeedsConnectionBanner action="Leaving" />
      <Card>
        <CardRow
          icon={LogOut}
          title="Leave this list"
          titleColor="danger"
          disabled={departure.isPending}
          onPress={() => void confirmLeaving()}
          testID="share.leave"
        />
      </Card>
    </>
  );
}
