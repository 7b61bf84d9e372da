import { createSemanticDefDraft } from '../attributes/semantic-defs';
import { CURRENCY_DECIMAL_COUNT } from '../attributes/value-schema';
import type { AttributeDefDraft, ItemDraft } from '../model/drafts';
import type { Value } from '../model/types';

/** A semantic attribute has its standard name, which an import recognizes even after a rename. */
export function getFieldName(def: AttributeDefDraft): string {
  return def.semanticType ? createSemanticDefDraft(def.semanticType, '').name : def.name;
}

/** Writes numbers with a decimal point and no grouping, and dates as `YYYY-MM-DD`. */
export function formatValue(def: AttributeDefDraft, value: Value): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number' && def.type === 'currency') {
    return value.toFixed(CURRENCY_DECIMAL_COUNT);
  }
  return String(value);
}

/** Returns the name and text of each value of `item`. An amount includes its currency code. */
export function getValueFields(
  item: ItemDraft,
  defs: readonly AttributeDefDraft[],
): [name: string, text: string][] {
  return defs.flatMap((def) => {
    const value = item.values?.[def.id];
    if (value === undefined) return [];
    const text = formatValue(def, value);
    return [[getFieldName(def), def.currencyCode ? `${text} ${def.currencyCode}` : text]];
  });
}
