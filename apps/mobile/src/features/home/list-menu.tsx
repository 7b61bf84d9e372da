import {
  createDeleteOperations,
  createUndoDeleteOperations,
} from '@planner/client/commands/item-batches';
import type { ListOverview } from '@planner/client/queries/lists';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useExecute } from '../../data/use-execute';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { TintProvider } from '../../ui/theme';

interface ListMenuProps {
  list: ListOverview;
  isOpen: boolean;
  onClose: () => void;
}

export function ListMenu({ list, isOpen, onClose }: ListMenuProps): ReactNode {
  const { rootId, role, title } = list;
  const router = useRouter();
  const { executeOperations, offerUndo } = useExecute();
  const openSheet = (sheetName: string) => router.push(`/sheets/${sheetName}/${rootId}`);

  async function deleteList(): Promise<void> {
    const result = await executeOperations(rootId, createDeleteOperations([rootId]));
    if (!result) return;
    const undoOperations = createUndoDeleteOperations([rootId], result.operationIds);
    offerUndo(`Deleted ${quoteTitle(title)}`, rootId, undoOperations);
  }

  const editActions: MenuAction[] = [
    { id: 'details', label: 'Details', icon: Info, onPress: () => openSheet('details') },
    { id: 'attributes', label: 'Attributes', icon: Tags, onPress: () => openSheet('attributes') },
  ];
  const shareActions: MenuAction[] = [
    {
      id: 'share',
      label: role === 'owner' ? 'Share' : 'People',
      icon: role === 'owner' ? UserPlus : Users,
      onPress: () => openSheet('share'),
    },
    { id: 'export', label: 'Export', icon: Share, onPress: () => openSheet('export') },
  ];
  const deleteAction: MenuAction = {
    id: 'delete',
    label: 'Delete list',
    icon: Trash,
    isDestructive: true,
    onPress: () => void deleteList(),
  };

  return (
    <TintProvider template={list.template}>
      <ActionMenu
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        sections={[
          role === 'view' ? [] : editActions,
          shareActions,
          role === 'owner' ? [deleteAction] : [],
        ]}
        testID="home.list-menu"
      />
    </TintProvider>
  );
}
