import type { Group } from '@planner/core/protocol/sharing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { showRequestError } from '../../forms/show-request-error';
import { useServices } from '../../services/services-context';
import { useClient, useSession } from '../../session/account-context';
import { Card, CardRow } from '../../ui/card';
import { useGroupCache } from './use-groups';

const DELETE_ACTION = {
  id: 'delete',
  verb: 'Delete',
  icon: Trash,
  warning:
    'Its members lose the lists shared with it. The lists themselves stay with their owners.',
};

const LEAVE_ACTION = {
  id: 'leave',
  verb: 'Leave',
  icon: LogOut,
  warning: 'You lose the lists shared with it, and the group loses the lists that you shared.',
};

export function GroupActionsCard({
  group,
  isOwner,
}: {
  group: Group;
  isOwner: boolean;
}): ReactNode {
  const { dialogs, sharingApi } = useServices();
  const { token } = useSession();
  const client = useClient();
  const router = useRouter();
  const { removeGroup } = useGroupCache();
  const exitAction = isOwner ? DELETE_ACTION : LEAVE_ACTION;

  const exit = useMutation({
    mutationFn: () =>
      isOwner ? sharingApi.deleteGroup(token, group.id) : sharingApi.leaveGroup(token, group.id),
    onSuccess() {
      router.dismissTo('/groups');
      removeGroup(group.id);
      client.requestSync();
    },
    onError: showRequestError,
  });

  async function confirmExit(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${exitAction.verb} “${group.name}”?`,
      message: exitAction.warning,
      confirmLabel: exitAction.verb,
      isDestructive: true,
    });
    if (isConfirmed) exit.mutate();
  }

  return (
    <Card>
      {isOwner && (
        <CardRow
          icon={Pencil}
          title="Rename group"
          titleColor="tint"
          onPress={() => router.navigate(`/sheets/group-name?groupId=${group.id}`)}
          testID="group.rename"
        />
      )}
      <CardRow
        icon={exitAction.icon}
        title={`${exitAction.verb} group`}
        titleColor="danger"
        disabled={exit.isPending}
        onPress={() => void confirmExit()}
        testID={`group.${exitAction.id}`}
      />
    </Card>
  );
}
