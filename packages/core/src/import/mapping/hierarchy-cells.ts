import { parseNumberCell } from './number-cell';

const ITEM_NUMBER_PATTERN = /^\d{1,6}(?:[.,]\d{1,6}){0,999}\.?$/;
/** A spreadsheet's scientific format writes the item number 1.2 as 1.20E+00. */
const EXPONENT_NOTATION_PATTERN = /^\d(?:[.,]\d+)?e[+-]\d{1,2}$/i;
const ROW_TYPES = ['task', 'note', 'section', 'meta'] as const;

export type RowType = (typeof ROW_TYPES)[number];

/** Parses "2", "2.0", or "..2" as ERP systems write it. */
export function parseLevelCell(text: string): number | null {
  const level = parseNumberCell(text.replace(/^\.+/, ''))?.values['.'];
  return level !== undefined && Number.isInteger(level) ? level : null;
}

function expandExponent(text: string): string {
  return EXPONENT_NOTATION_PATTERN.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

/** Returns an item number in the form "1.2.1". "1.0" is the same as "1", but "1.10" is not "1.1". */
export function parseItemNumberCell(cellText: string): string | null {
  const text = cellText && expandExponent(cellText.normalize('NFKC'));
  if (!ITEM_NUMBER_PATTERN.test(text)) return null;
  const segments = text.split(/[.,]/).filter(Boolean).map(Number);
  while (segments.length > 1 && segments.at(-1) === 0) segments.pop();
  return segments.join('.');
}

/** Returns "1.2" for "1.2.1", and "" for "1". */
export function getParentItemNumber(itemNumber: string): string {
  return itemNumber.slice(0, Math.max(itemNumber.lastIndexOf('.'), 0));
}

export function parseRowTypeCell(text: string): RowType | null {
  return ROW_TYPES.find((rowType) => rowType === text.toLowerCase()) ?? null;
}
