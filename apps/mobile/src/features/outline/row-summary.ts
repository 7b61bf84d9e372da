import type { OutlineRow } from '@planner/client/queries/outline-rows';
import type { AttributeDef, Value } from '@planner/core/model/types';
import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import { getAmount, getPackSize } from '@planner/core/quantity/item-quantity';
import { joinDetails } from '@planner/core/text/join-details';

export interface RowFormat {
  defs: readonly AttributeDef[];
  locale: string;
  /** The attribute that the group header shows already. */
  groupedDefId: string | null;
}

export interface RowSummary {
  subtitle: string | null;
  dependencyText: string | null;
  quantityText: string | null;
}

/** Returns the text of `value`, with the attribute's name where the value alone is ambiguous. */
export function formatLabelledValue(def: AttributeDef, value: Value, locale: string): string {
  if (typeof value === 'boolean') return value ? def.name : `${def.name}: No`;
  const text = formatAttributeValue(def, value, locale);
  const isAmbiguous = def.type === 'number' || (def.type === 'text' && /^\d{1,3}\w?$/.test(text));
  return isAmbiguous ? `${def.name} ${text}` : text;
}

function getQuantityText(row: OutlineRow, { defs, locale }: RowFormat): string | null {
  const { quantity, unit } = getAmount(defs, row.values);
  if (quantity === null) return null;
  const text = formatQuantity(quantity, unit, locale);
  const isPartlyChecked = !row.checked && row.checkedQuantity > 0;
  return isPartlyChecked ? `${formatNumber(row.checkedQuantity, locale)} of ${text}` : text;
}

/** Distinguishes a price per piece or per pack from the cost of the whole row. */
function getPriceSuffix(row: OutlineRow, { defs, locale }: RowFormat): string {
  const packSize = getPackSize(defs, row.values);
  const { quantity, unit } = getAmount(defs, row.values);
  if (packSize !== null) return ` per ${formatQuantity(packSize, unit, locale)}`;
  return unit === null && quantity !== null && quantity > 1 ? ' each' : '';
}

function getDependencyText(row: OutlineRow, locale: string): string | null {
  if (row.unmetDependencyTitle === null) return null;
  const otherCount = row.unmetDependencyCount - 1;
  return `Waiting on ${row.unmetDependencyTitle}${otherCount > 0 ? ` and ${formatNumber(otherCount, locale)} more` : ''}`;
}

/** Apart from `quantityText`, nothing depends on `row.checked`, so checking keeps the row's height. */
export function getRowSummary(
  row: OutlineRow,
  format: RowFormat,
  showsParent: boolean,
): RowSummary {
  const { defs, locale, groupedDefId } = format;
  const quantityText = getQuantityText(row, format);
  const priceSuffix = getPriceSuffix(row, format);
  const valueTexts = defs.flatMap((def) => {
    const value = row.values[def.id];
    const isInBadge =
      def.semanticType === 'quantity' || (def.semanticType === 'unit' && quantityText !== null);
    const isOmitted = value === undefined || value === false || def.id === groupedDefId;
    if (isInBadge || isOmitted || def.semanticType === 'packSize') return [];
    return [
      formatLabelledValue(def, value, locale) + (def.semanticType === 'price' ? priceSuffix : ''),
    ];
  });
  const notes = row.notesPreview.replace(/\s+/g, ' ').trim();
  const details = joinDetails([showsParent ? row.parentTitle : null, ...valueTexts, notes]);
  return {
    subtitle: details || null,
    dependencyText: getDependencyText(row, locale),
    quantityText,
  };
}
