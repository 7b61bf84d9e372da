import type { ColumnRole, ImportColumn } from '@planner/core/import/types';
import type { AttributeType } from '@planner/core/model/types';

export const ROLE_LABELS: Record<ColumnRole, { label: string; hint?: string }> = {
  title: { label: 'Title' },
  notes: { label: 'Notes' },
  checked: { label: 'Ticked' },
  quantity: { label: 'Quantity' },
  unit: { label: 'Unit' },
  price: { label: 'Price' },
  total: { label: 'Row total', hint: "The price of the row's whole quantity" },
  packSize: { label: 'Price per', hint: 'How many units the price is for' },
  currency: { label: 'Currency' },
  level: { label: 'Level', hint: 'Nests rows by 1, 2, 3' },
  itemNumber: { label: 'Item number', hint: 'Nests rows by 1, 1.1, 1.1.1' },
  rowType: { label: 'Row type' },
  attribute: { label: 'Attribute' },
  skip: { label: 'Leave out' },
};

const ATTRIBUTE_TYPE_HINTS: Record<AttributeType, string> = {
  text: 'text',
  number: 'a number',
  currency: 'an amount',
  choice: 'a choice',
  date: 'a date',
  boolean: 'yes or no',
};

export function getRoleHint(role: ColumnRole, column: ImportColumn): string | undefined {
  return role === 'attribute'
    ? `Kept on each item as ${ATTRIBUTE_TYPE_HINTS[column.attributeType]}`
    : ROLE_LABELS[role].hint;
}
