import type { MoveDirection } from './outline-moves';

export type RowAction =
  | MoveDirection
  | 'open'
  | 'openDetails'
  | 'toggleChecked'
  | 'toggleExpanded'
  | 'editQuantity'
  | 'select'
  | 'toggleSelected'
  | 'moveTo'
  | 'delete';

/** The screen-reader equivalents of a row's gestures. */
export function getAccessibilityActions(
  canEdit: boolean,
  checked: boolean,
): { name: RowAction; label: string }[] {
  if (!canEdit) return [{ name: 'openDetails', label: 'Details' }];
  return [
    { name: 'toggleChecked', label: checked ? 'Untick' : 'Tick' },
    { name: 'openDetails', label: 'Details' },
    { name: 'up', label: 'Move up' },
    { name: 'down', label: 'Move down' },
    { name: 'indent', label: 'Indent' },
    { name: 'outdent', label: 'Outdent' },
    { name: 'moveTo', label: 'Move to' },
    { name: 'select', label: 'Select' },
    { name: 'delete', label: 'Delete' },
  ];
}
