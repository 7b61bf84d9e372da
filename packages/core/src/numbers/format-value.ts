import type { AttributeDefDraft } from '../model/drafts';
import type { Value } from '../model/types';
import { formatCalendarDate } from './calendar-date';
import { formatMoney, formatNumber } from './format-number';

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
