import type { ListOverview } from '@planner/client/queries/lists';
import type { ShareRole } from '@planner/core/model/types';
import type { ListMember, ListSharing, Share } from '@planner/core/protocol/sharing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { showRequestError } from '../../forms/show-request-error';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/account-context';
import { Card } from '../../ui/card';
import { UserRow } from './member-rows';
import { ShareMenu } from './share-menu';
import { ShareRow } from './share-row';
import { getGranteeName, ROLE_LABELS } from './sharing-wording';
import { useStoreListSharing } from './use-list-sharing';

/** The owner's view of a list's shares. Pressing one opens its role menu. */
export function ShareCards({
  list,
  sharing: { shares, members },
}: {
  list: ListOverview;
  sharing: ListSharing;
}): ReactNode {
  const { dialogs, sharingApi } = useServices();
  const { token, user } = useSession();
  const storeListSharing = useStoreListSharing(list.rootId);
  // The share outlives `isOpen`, because the menu shows it while it closes.
  const [menu, setMenu] = useState<{ share: Share; isOpen: boolean } | null>(null);

  const change = useMutation({
    mutationFn: ({ shareId, role }: { shareId: string; role: ShareRole | null }) =>
      role === null
        ? sharingApi.revokeShare(token, list.rootId, shareId)
        : sharingApi.setShareRole(token, list.rootId, shareId, role),
    onSuccess: storeListSharing,
    onError: showRequestError,
  });

  async function confirmRemoval({ id, grantee }: Share): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${getGranteeName(grantee)}?`,
      message:
        grantee.type === 'pending'
          ? `They won't get “${list.title}” when they sign up.`
          : `They lose “${list.title}”, unless it is also shared with them another way. What they added stays.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) change.mutate({ shareId: id, role: null });
  }

  function renderShare(share: Share): ReactNode {
    return (
      <ShareRow
        key={share.id}
        share={share}
        roleLabel={ROLE_LABELS[share.role]}
        warning={isOverriddenByGroup(share, members) ? 'Can edit through a group' : undefined}
        isBusy={change.isPending && change.variables.shareId === share.id}
        onPress={() => {
          Keyboard.dismiss();
          setMenu({ share, isOpen: true });
        }}
      />
    );
  }

  const groupShares = shares.filter((share) => share.grantee.type === 'group');
  return (
    <>
      <Card
        title="People"
        footer={
          shares.length === 0
            ? 'Only you have this list. People you invite see every change as it happens.'
            : undefined
        }
      >
        <UserRow
          userId={user.id}
          displayName={user.displayName}
          email={user.email}
          roleLabel={ROLE_LABELS.owner}
          testID="share.owner"
        />
        {shares.filter((share) => share.grantee.type !== 'group').map(renderShare)}
      </Card>
      {groupShares.length > 0 && <Card title="Groups">{groupShares.map(renderShare)}</Card>}
      {menu && (
        <ShareMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onSelectRole={(role) => change.mutate({ shareId: menu.share.id, role })}
          onRemove={() => void confirmRemoval(menu.share)}
        />
      )}
    </>
  );
}

/** The highest role wins, so a group can give a user more than their own share does. */
function isOverriddenByGroup({ grantee, role }: Share, members: ListMember[]): boolean {
  return (
    grantee.type === 'user' &&
    role === 'view' &&
    members.some((member) => member.userId === grantee.userId && member.role === 'edit')
  );
}
