import type { RowChange } from '../model/row-change';
import type { Value } from '../model/types';
import type { Operation } from './operation';

const VALUE_FIELD_PREFIX = 'value:';

/** `position` is parentId and sortKey together. An attribute value is `value:<defId>`. */
export type ConflictField = 'title' | 'notes' | 'checked' | 'position' | `value:${string}`;

/** A field that a write replaced. For `position`, `replacedValue` is the previous parentId. */
export interface FieldWrite {
  itemId: string;
  field: ConflictField;
  replacedValue: Value | null;
}

/** Returns the fields that `operation` overwrote and that another user may have written. */
export function getFieldWrites(operation: Operation, changes: readonly RowChange[]): FieldWrite[] {
  switch (operation.name) {
    case 'updateItem':
      return getItemFieldWrites(changes, ['title', 'notes']);
    case 'setChecked':
      return getItemFieldWrites(changes, ['checked']);
    case 'moveItem': {
      const { itemId, parentId } = operation.args;
      return changes.flatMap((change) =>
        change.table === 'item' && change.old?.id === itemId
          ? [{ itemId, field: 'position', replacedValue: change.old.parentId ?? parentId }]
          : [],
      );
    }
    case 'setAttributeValue':
      return changes.flatMap((change): FieldWrite[] => {
        if (change.table !== 'attributeValue' || !change.new) return [];
        const { itemId, defId } = change.new;
        return [
          {
            itemId,
            field: `${VALUE_FIELD_PREFIX}${defId}`,
            replacedValue: change.old?.value ?? null,
          },
        ];
      });
    default:
      return [];
  }
}

function getItemFieldWrites(
  changes: readonly RowChange[],
  fields: ('title' | 'notes' | 'checked')[],
): FieldWrite[] {
  return changes.flatMap((change) => {
    if (change.table !== 'item' || change.eventType !== 'UPDATE') return [];
    return fields.flatMap((field) => {
      const replacedValue = change.old[field];
      return replacedValue === undefined ? [] : [{ itemId: change.old.id, field, replacedValue }];
    });
  });
}

/** Whether `operation` sets the field of `write`. */
export function isWritingField({ name, args }: Operation, { itemId, field }: FieldWrite): boolean {
  switch (name) {
    case 'updateItem':
      return (
        args.itemId === itemId &&
        (field === 'title' || field === 'notes') &&
        args[field] !== undefined
      );
    case 'setChecked':
      return field === 'checked' && args.itemIds.includes(itemId);
    case 'moveItem':
      return field === 'position' && args.itemId === itemId;
    case 'setAttributeValue':
      return field === `${VALUE_FIELD_PREFIX}${args.defId}` && args.itemIds.includes(itemId);
    default:
      return false;
  }
}

/** Returns the operation that writes the replaced value back. */
export function createRevertOperation({ itemId, field, replacedValue }: FieldWrite): Operation {
  switch (field) {
    case 'title':
    case 'notes':
      return { name: 'updateItem', args: { itemId, [field]: replacedValue } };
    case 'checked':
      return { name: 'setChecked', args: { itemIds: [itemId], checked: replacedValue === true } };
    case 'position':
      return { name: 'moveItem', args: { itemId, parentId: String(replacedValue) } };
    default: {
      const defId = field.slice(VALUE_FIELD_PREFIX.length);
      return {
        name: 'setAttributeValue',
        args: { itemIds: [itemId], defId, value: replacedValue },
      };
    }
  }
}
