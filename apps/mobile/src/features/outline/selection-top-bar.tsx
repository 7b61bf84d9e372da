import type { ItemPage } from '@planner/client/queries/item-page';
import type { ItemEntry } from '@planner/client/queries/outline-structure';
import type { Outline } from '@planner/client/queries/outline-reader';
import { formatNumber } from '@planner/core/numbers/format-number';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { ActionMenu, type MenuAction } from '../../ui/action-menu';
import { BarButton } from '../../ui/bar-button';
import { IconButton } from '../../ui/icon-button';
import { TopBar } from '../../ui/screen';
import { useItemActions } from '../item-page/use-item-actions';
import type { AddTargetControls } from './use-add-target';
import type { Restructure } from './use-restructure';
import type { Selection } from './use-selection';

interface SelectionTopBarProps {
  page: ItemPage;
  outline: Outline;
  selection: Selection;
  restructure: Restructure;
  adding: AddTargetControls;
  hasSeparator: boolean;
}

export function SelectionTopBar(props: SelectionTopBarProps): ReactNode {
  const { page, outline, selection, restructure, adding } = props;
  const locale = useServices().locale.languageTag;
  const actions = useItemActions(page);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const itemIds = [...selection.itemIds];
  const itemEntries = outline.entries.filter((entry) => entry.type === 'item');
  const onlyEntry =
    itemIds.length === 1 ? itemEntries.find((entry) => entry.id === itemIds[0]) : undefined;
  const countText =
    itemIds.length === 0 ? 'Select items' : `${formatNumber(itemIds.length, locale)} selected`;
  const title = (onlyEntry && outline.rowsById.get(onlyEntry.id)?.title) ?? countText;

  function getRowSections(entry: ItemEntry): MenuAction[][] {
    return [
      [
        {
          id: 'add-below',
          label: 'Add below',
          icon: ListPlus,
          onPress: selection.withClear(() => adding.addBelow(entry, title)),
        },
        {
          id: 'add-inside',
          label: 'Add inside',
          icon: CornerDownRight,
          disabled: !restructure.canNest,
          onPress: selection.withClear(() => adding.addInside(entry, title)),
        },
      ],
      (['up', 'down'] as const).map((direction) => ({
        id: direction,
        label: `Move ${direction}`,
        icon: direction === 'up' ? ArrowUp : ArrowDown,
        disabled: !restructure.canStep(entry.id, direction),
        onPress: () => restructure.stepItem(entry.id, direction),
      })),
    ];
  }

  const selectionSection: MenuAction[] = [
    {
      id: 'duplicate',
      label: 'Duplicate',
      icon: CopyPlus,
      disabled: itemIds.length === 0,
      onPress: selection.withClear(() => actions.duplicateItems(itemIds)),
    },
    {
      id: 'copy',
      label: 'Copy to list',
      icon: Copy,
      disabled: itemIds.length === 0,
      onPress: selection.withClear(() => actions.openMovePicker(itemIds, 'copy')),
    },
    {
      id: 'select-all',
      label: outline.hasMore
        ? `Select the first ${formatNumber(itemEntries.length, locale)}`
        : 'Select all',
      icon: ListChecks,
      onPress: () => selection.selectItems(itemEntries.map((entry) => entry.id)),
    },
  ];

  return (
    <>
      <TopBar title={countText} hasSeparator={props.hasSeparator}>
        <IconButton
          icon={Ellipsis}
          label="More actions"
          onPress={() => setIsMenuOpen(true)}
          testID="selection.more"
        />
        <BarButton isPrimary label="Done" onPress={selection.clear} testID="selection.done" />
      </TopBar>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        sections={[...(onlyEntry ? getRowSections(onlyEntry) : []), selectionSection]}
        testID="selection-menu"
      />
    </>
  );
}
