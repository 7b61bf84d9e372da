import type { ShareRole } from '@planner/core/model/types';
import type { Share } from '@planner/core/protocol/sharing';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { ActionMenu } from '../../ui/action-menu';
import { getGranteeName, ROLE_LABELS } from './sharing-wording';

const ROLE_CHOICES = [
  { id: 'view', icon: Eye, subtitle: 'Sees the list and its changes' },
  { id: 'edit', icon: Pencil, subtitle: 'Adds, changes and ticks items' },
] as const;

interface ShareMenuProps {
  share: Share;
  isOpen: boolean;
  onClose: () => void;
  onSelectRole: (role: ShareRole) => void;
  onRemove: () => void;
}

export function ShareMenu({
  share,
  onSelectRole,
  onRemove,
  ...menuProps
}: ShareMenuProps): ReactNode {
  const roleActions = ROLE_CHOICES.map((choice) => ({
    ...choice,
    label: ROLE_LABELS[choice.id],
    isSelected: share.role === choice.id,
    onPress: () => onSelectRole(choice.id),
  }));
  return (
    <ActionMenu
      {...menuProps}
      title={getGranteeName(share.grantee)}
      sections={[
        roleActions,
        [
          {
            id: 'remove',
            label: 'Remove',
            icon: UserMinus,
            isDestructive: true,
            onPress: onRemove,
          },
        ],
      ]}
      testID="share.menu"
    />
  );
}
