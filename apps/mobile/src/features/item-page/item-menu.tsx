import type { ItemPage } from '@planner/client/queries/item-page';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import {
  useAttributeSection,
  useCheckedSection,
  useRemovalSection,
  useShareAction,
  useTransferActions,
} from './item-menu-sections';
import { RenamePanel } from './rename-panel';
import { useItemActions } from './use-item-actions';

interface ItemMenuProps {
  page: ItemPage;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (() => void) | undefined;
}

export function ItemMenu({ page, isOpen, onClose, onSelect }: ItemMenuProps): ReactNode {
  const { item, canEdit } = page;
  const actions = useItemActions(page);
  const [titleDraft, setTitleDraft] = useState<string | null>(null);

  const mainActions: MenuAction[] = [
    { id: 'details', label: 'Details', icon: Info, onPress: () => actions.openDetails(item.id) },
    {
      id: 'rename',
      label: 'Rename',
      icon: Pencil,
      disabled: !canEdit,
      onPress: () => setTitleDraft(item.title),
    },
    {
      id: 'select',
      label: 'Select',
      icon: CircleCheck,
      disabled: !canEdit || !onSelect,
      onPress: () => onSelect?.(),
    },
    useShareAction(page),
  ];
  const tileRows = [mainActions, useTransferActions(page)];
  const sections = [useCheckedSection(page), useAttributeSection(page), useRemovalSection(page)];

  return (
    <>
      <ActionMenu
        isOpen={isOpen}
        onClose={onClose}
        title={item.title}
        tileRows={tileRows}
        sections={sections}
        testID="item-menu"
      />
      <RenamePanel page={page} draft={titleDraft} onDraftChange={setTitleDraft} />
    </>
  );
}
