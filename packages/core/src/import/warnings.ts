import { truncateText } from '../text/truncate-text';

// The texts in this file are shown in the import preview.

const WARNING_TITLES = {
  skippedRow: 'Skipped',
  skippedColumn: 'Columns left out',
  tooManyAttributes: 'Too many attributes, so kept in notes',
  unreadableValue: "Couldn't be read, so kept in notes",
  roundedNumber: 'Rounded',
  scaledPrice: 'Kept exactly with “Price per”',
  shortenedText: 'Too long, so shortened',
  untitledItem: 'Added as “Untitled”',
  missingParent: 'Nesting is unclear',
  extraCells: 'More cells than the header has',
  removedFormatting: 'Formatting removed',
  removedCharacters: 'Invisible characters removed',
  skippedLink: 'Links left out',
} as const;

export type WarningCode = keyof typeof WARNING_TITLES;

const MAX_DETAILS_PER_WARNING = 100;
const MAX_QUOTED_LENGTH = 60;

export interface ImportWarning {
  code: WarningCode;
  title: string;
  count: number;
  /** One text per occurrence, up to MAX_DETAILS_PER_WARNING. */
  details: string[];
}

/** Adds one occurrence to the element of `warnings` that has `code`. */
export function addWarning(warnings: ImportWarning[], code: WarningCode, detail: string): void {
  const warning = warnings.find((candidate) => candidate.code === code);
  if (!warning) {
    warnings.push({ code, title: WARNING_TITLES[code], count: 1, details: [detail] });
    return;
  }
  warning.count += 1;
  if (warning.details.length < MAX_DETAILS_PER_WARNING) warning.details.push(detail);
}

export function copyWarnings(warnings: readonly ImportWarning[]): ImportWarning[] {
  return warnings.map((warning) => ({ ...warning, details: [...warning.details] }));
}

export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH).replaceAll('\n', ' ')}”`;
}

export function quoteCells(cells: readonly (string | undefined)[]): string {
  return quoteText(cells.filter(Boolean).join(', '));
}

const ROW_NOUNS = { csv: 'Row', text: 'Line', opml: 'Item' } as const;

export function describeRow(format: keyof typeof ROW_NOUNS, rowNumber: number): string {
  return `${ROW_NOUNS[format]} ${rowNumber}`;
}
