import { duplicateList } from '@planner/client/commands/duplicate';
import type { ItemPage } from '@planner/client/queries/item-page';
import { findSemanticDef } from '@planner/core/attributes/semantic-defs';
import { TRASH_RETENTION_DAYS } from '@planner/core/limits';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useRouter } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Banknote from 'lucide-react-native/icons/banknote';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Import from 'lucide-react-native/icons/import';
import ListX from 'lucide-react-native/icons/list-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useExecute } from '../../data/use-execute';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import type { MenuAction } from '../../ui/action-menu';
import { useOutlineSettings } from '../outline/use-outline-settings';
import { useItemActions } from './use-item-actions';
import { usePriceEntry } from './use-price-entry';
import { useProgress } from './use-progress';

function useHasItems({ item }: ItemPage): boolean {
  return useProgress(item)?.itemCount !== 0;
}

export function useShareAction({ list }: ItemPage): MenuAction {
  const router = useRouter();
  const isOwner = list.role === 'owner';
  return {
    id: 'share',
    label: isOwner ? 'Share' : 'People',
    icon: isOwner ? UserPlus : Users,
    onPress: () => router.push(`/sheets/share/${list.rootId}`),
  };
}

export function useCheckedSection(page: ItemPage): MenuAction[] {
  const actions = useItemActions(page);
  const { hidesChecked, updateSettings } = useOutlineSettings(page);
  const disabled = !page.canEdit;
  if (!useHasItems(page)) return [];
  return [
    {
      id: 'hide-checked',
      label: hidesChecked ? 'Show ticked' : 'Hide ticked',
      icon: hidesChecked ? Eye : EyeOff,
      onPress: () => updateSettings({ hidesChecked: !hidesChecked }),
    },
    {
      id: 'check-all',
      label: 'Tick all',
      icon: CheckCheck,
      disabled,
      onPress: () => actions.setAllChecked(true),
    },
    {
      id: 'uncheck-all',
      label: 'Untick all',
      icon: RotateCcw,
      disabled,
      onPress: () => actions.setAllChecked(false),
    },
    {
      id: 'delete-checked',
      label: 'Delete ticked',
      icon: ListX,
      disabled,
      onPress: actions.deleteChecked,
    },
  ];
}

export function useAttributeSection(page: ItemPage): MenuAction[] {
  const { list, defs, canEdit } = page;
  const router = useRouter();
  const openPriceEntry = usePriceEntry(page);

  const { openFillIn } = useItemActions(page);
  const fillInDef = useOutlineSettings(page).groupDef ?? defs[0];
  const hasItems = useHasItems(page);
  const actions: MenuAction[] = [];
  if (hasItems && fillInDef) {
    actions.push({
      id: 'fill-in',
      label: 'Fill in',
      subtitle: `${fillInDef.name}${defs.length > 1 ? ' and more' : ''}, for every item`,
      icon: TextCursorInput,
      disabled: !canEdit,
      onPress: () => openFillIn({ defId: fillInDef.id }),
    });
  }
  if (hasItems && !findSemanticDef(defs, 'price')) {
    actions.push({
      id: 'add-prices',
      label: 'Add prices',
      icon: Banknote,
      disabled: !canEdit,
      onPress: () => void openPriceEntry(),
    });
  }
  actions.push({
    id: 'attributes',
    label: 'Attributes',
    icon: Tags,
    onPress: () => router.push(`/sheets/attributes/${list.rootId}`),
  });
  return actions;
}

export function useTransferActions(page: ItemPage): MenuAction[] {
  const { item, canEdit } = page;
  const router = useRouter();
  const actions = useItemActions(page);
  const { openItem } = useAppNavigation();
  const { executeCommand } = useExecute();

  async function duplicateAndOpenList(): Promise<void> {
    const copy = await executeCommand(
      (client, onProgress) => duplicateList(client, item.rootId, onProgress),
      'Duplicating…',
    );
    if (copy) openItem(copy.rootId);
  }

  const isRoot = item.parentId === null;
  return [
    {
      id: 'duplicate',
      label: 'Duplicate',
      icon: CopyPlus,
      disabled: !isRoot && !canEdit,
      onPress: isRoot ? duplicateAndOpenList : () => actions.duplicateItems([item.id]),
    },
    {
      id: 'copy',
      label: 'Copy to list',
      icon: Copy,
      onPress: () => actions.openMovePicker([item.id], 'copy'),
    },
    {
      id: 'import',
      label: 'Import',
      icon: Import,
      disabled: !canEdit,
      onPress: () => router.push({ pathname: '/sheets/import', params: { parentId: item.id } }),
    },
    {
      id: 'export',
      label: 'Export',
      icon: Share,
      onPress: () => router.push(`/sheets/export/${item.id}`),
    },
  ];
}

export function useRemovalSection(page: ItemPage): MenuAction[] {
  const { item, list, canEdit } = page;
  const router = useRouter();
  const { dialogs } = useServices();
  const actions = useItemActions(page);
  const isRoot = item.parentId === null;

  async function deleteList(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${quoteTitle(list.title)}?`,
      message: `It disappears for everyone it is shared with. You can restore it from Trash for ${TRASH_RETENTION_DAYS} days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await actions.deleteItems([item.id]);
  }

  const moveAction: MenuAction = {
    id: 'move',
    label: 'Move to',
    icon: CornerUpRight,
    disabled: !canEdit,
    onPress: () => actions.openMovePicker([item.id], 'move'),
  };
  return [
    ...(isRoot ? [] : [moveAction]),
    {
      id: 'trash',
      label: 'Open Trash',
      icon: ArchiveRestore,
      onPress: () => router.push('/trash'),
    },
    {
      id: 'delete',
      label: isRoot ? 'Delete list' : 'Delete',
      icon: Trash,
      isDestructive: true,
      disabled: isRoot ? list.role !== 'owner' : !canEdit,
      onPress: isRoot ? deleteList : () => actions.deleteItems([item.id]),
    },
  ];
}
