import type { ItemPage } from '@planner/client/queries/item-page';
import { areAllChecked } from '@planner/client/queries/subtrees';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Info from 'lucide-react-native/icons/info';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { useItemActions } from '../item-page/use-item-actions';
import { ActionBar, type BarAction } from './action-bar';
import type { Restructure } from './use-restructure';
import type { Selection } from './use-selection';

interface SelectionActionBarProps {
  page: ItemPage;
  selection: Selection;
  restructure: Restructure;
}

export function SelectionActionBar({
  page,
  selection,
  restructure,
}: SelectionActionBarProps): ReactNode {
  const actions = useItemActions(page);
  const itemIds = [...selection.itemIds];
  const [firstId] = itemIds;
  const disabled = itemIds.length === 0;
  const { data: isEveryItemChecked = false } = useLocalQuery({
    queryKey: ['areAllChecked', itemIds],
    rootId: page.item.rootId,
    queryFn: (database) => areAllChecked(database, itemIds),
    keepPreviousData: true,
  });

  const moveAction: BarAction = {
    id: 'move',
    label: 'Move',
    icon: CornerUpRight,
    disabled,
    onPress: selection.withClear(() => actions.openMovePicker(itemIds, 'move')),
  };
  const deleteAction: BarAction = {
    id: 'delete',
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    disabled,
    onPress: selection.withClear(() => actions.deleteItems(itemIds)),
  };

  if (selection.mode === 'multiple' || firstId === undefined) {
    const checkAction: BarAction = {
      id: 'check',
      label: isEveryItemChecked ? 'Untick' : 'Tick',
      icon: isEveryItemChecked ? Square : SquareCheck,
      disabled,
      onPress: selection.withClear(() => actions.setChecked(itemIds, !isEveryItemChecked)),
    };
    const attributesAction: BarAction = {
      id: 'attributes',
      label: 'Set value',
      icon: Tag,
      disabled,
      onPress: selection.withClear(() => actions.openAttributeEditor(itemIds)),
    };
    return <ActionBar actions={[checkAction, moveAction, attributesAction, deleteAction]} />;
  }

  return (
    <ActionBar
      actions={[
        {
          id: 'outdent',
          label: 'Outdent',
          icon: ListIndentDecrease,
          disabled: !restructure.canStep(firstId, 'outdent'),
          onPress: () => restructure.stepItem(firstId, 'outdent'),
        },
        {
          id: 'indent',
          label: 'Indent',
          icon: ListIndentIncrease,
          disabled: !restructure.canStep(firstId, 'indent'),
          onPress: () => restructure.stepItem(firstId, 'indent'),
        },
        moveAction,
        {
          id: 'details',
          label: 'Details',
          icon: Info,
          onPress: selection.withClear(() => actions.openDetails(firstId)),
        },
        deleteAction,
      ]}
    />
  );
}
