import type { Suggestion } from '@planner/client/queries/suggestions';
import type { AttributeDef } from '@planner/core/model/types';
import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import { getAmount } from '@planner/core/quantity/item-quantity';
import { formatLabelledValue } from '../outline/row-summary';

interface SuggestionFormat {
  defs: readonly AttributeDef[];
  locale: string;
  parentId: string;
}

export interface SuggestionWording {
  /** Follows the title in the chip. */
  detail: string | null;
  /** What a screen reader announces. */
  label: string;
}

export function getSuggestionWording(
  suggestion: Suggestion,
  { defs, locale, parentId }: SuggestionFormat,
): SuggestionWording {
  const { title } = suggestion;
  if (suggestion.type === 'create') {
    const def = defs.find(({ id, semanticType }) => !semanticType && id in suggestion.values);
    const value = def && suggestion.values[def.id];
    const detail = def && value !== undefined ? formatLabelledValue(def, value, locale) : null;
    return { detail, label: [`Add ${title}`, detail].filter(Boolean).join(', ') };
  }

  const { item } = suggestion;
  const parentText = item.parentId === parentId ? '' : ` in ${item.parentTitle}`;
  if (suggestion.type === 'uncheck') {
    return { detail: `Untick${parentText}`, label: `Untick ${title}${parentText}` };
  }
  const { quantity, unit } = getAmount(defs, item.values);
  const oldText = formatNumber(quantity ?? 1, locale);
  const newText = formatQuantity(suggestion.raisedQuantity, unit, locale);
  return {
    detail: `${oldText} → ${newText}${parentText}`,
    label: `Raise ${title}${parentText} from ${oldText} to ${newText}`,
  };
}
