import { groupByKey } from '@planner/core/collections';
import type { PartialRow, RowChange } from '@planner/core/model/row-change';
import type { PreloadedRows } from '@planner/core/operations/definition';
import { isItemEdit, type EditedRows, type ScopeRows } from './edit-statements';

/** Holds the rows of a group of edits while they run. */
export interface EditBuffer {
  /** The rows with every applied change. */
  rows: PreloadedRows;
  applyChanges(changes: RowChange[]): void;
  getEditedRows(): EditedRows;
}

/** The edited rows are stamped with `version`. */
export function createEditBuffer(scopeRows: ScopeRows, version: number): EditBuffer {
  const items = new Map(scopeRows.items.map((item) => [item.id, item]));
  const valuesByItemId = groupByKey(scopeRows.values, (row) => row.itemId);
  const editedItems = new Map<string, EditedRows['items'][number]>();
  const editedValues = new Map<string, EditedRows['values'][number]>();

  function getItem(itemId: string): ScopeRows['items'][number] {
    const item = items.get(itemId);
    if (!item) throw new Error(`itemId "${itemId}" is outside the scope of its edit`);
    return item;
  }

  function applyItemEdit(edit: PartialRow<'item'>): void {
    items.set(edit.id, { ...getItem(edit.id), ...edit });
    editedItems.set(edit.id, { ...editedItems.get(edit.id), ...edit, version });
  }

  function applyValueEdit({ itemId, defId, value = null }: PartialRow<'attributeValue'>): void {
    const row = { itemId, defId, rootId: getItem(itemId).rootId, value };
    const otherRows = (valuesByItemId.get(itemId) ?? []).filter((other) => other.defId !== defId);
    valuesByItemId.set(itemId, [...otherRows, row]);
    editedValues.set(`${itemId} ${defId}`, { ...row, version });
  }

  function applyChange(change: RowChange): void {
    if (change.table === 'item' && change.new && isItemEdit(change.new)) applyItemEdit(change.new);
    else if (change.table === 'attributeValue' && change.new) applyValueEdit(change.new);
    else throw new Error(`${change.eventType} on "${change.table}" is not an edit`);
  }

  return {
    rows: { items, valuesByItemId, attributeDefs: scopeRows.attributeDefs },
    applyChanges: (changes) => changes.forEach(applyChange),
    getEditedRows: () => ({ items: [...editedItems.values()], values: [...editedValues.values()] }),
  };
}
