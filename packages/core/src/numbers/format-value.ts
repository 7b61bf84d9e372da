import type { AttributeDefDraft } from '../model/drafts';
import type { Value } from '../model/types';
import { formatCalendarDate } from './calendar-date';
import { formatMoney, formatNumber, formatNumberForInput } from './format-number';
import { parseNumberInput } from './parse-number';

/** Returns the text that users see for `value` of the attribute `def`. */
export function formatAttributeValue(
  def: Pick<AttributeDefDraft, 'type' | 'currencyCode'>,
  value: Value,
  locale: string,
): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') {
    return def.type === 'date' ? formatCalendarDate(value, locale) : value;
  }
  return def.type === 'currency' && def.currencyCode
    ? formatMoney(value, def.currencyCode, locale)
    : formatNumber(value, locale);
}

/** Returns the display text of `value` if `parseNumberInput` reads it back, and plain digits otherwise. */
export function formatEditableValue(def: AttributeDefDraft, value: number, locale: string): string {
  const text = formatAttributeValue(def, value, locale);
  return parseNumberInput(def, text, locale).value === value
    ? text
    : formatNumberForInput(value, locale);
}
