import type { AttributeDef, AttributeType } from '@planner/core/model/types';
import { formatNumber } from '@planner/core/numbers/format-number';
import { joinDetails } from '@planner/core/text/join-details';

const MAX_SUMMARY_OPTION_COUNT = 5;

export const TYPE_LABELS: Record<AttributeType, string> = {
  text: 'Text',
  number: 'Number',
  currency: 'Currency',
  choice: 'Choice',
  date: 'Date',
  boolean: 'Yes or no',
};

/** Returns text such as "Currency, EUR · used in totals" or "Choice · High, Medium, Low". */
export function describeAttribute(def: AttributeDef, locale: string): string {
  const hiddenOptionCount = def.options.length - MAX_SUMMARY_OPTION_COUNT;
  const optionsText = def.options.slice(0, MAX_SUMMARY_OPTION_COUNT).join(', ');
  return joinDetails([
    def.currencyCode ? `${TYPE_LABELS[def.type]}, ${def.currencyCode}` : TYPE_LABELS[def.type],
    def.semanticType && 'used in totals',
    hiddenOptionCount > 0
      ? `${optionsText} and ${formatNumber(hiddenOptionCount, locale)} more`
      : optionsText,
  ]);
}
