import {
  CURRENCY_DECIMAL_COUNT,
  NUMBER_DECIMAL_COUNT,
  roundToDecimals,
} from '../../attributes/value-schema';
import { MAX_NUMERIC_VALUE } from '../../limits';
import { forEachInSlices } from '../../scheduling';
import { normalizeHeader } from '../headers';
import { normalizeText, toSingleLine } from '../normalize-text';
import type { SourceRow } from '../types';
import { parseBooleanCell, parseCheckedCell } from './boolean-cell';
import { parseDateCell, type DateOrder } from './date-cell';
import { parseNumberCell, type DecimalSeparator, type NumberCell } from './number-cell';

/** What the non-empty cells of one column look like. */
export interface ColumnProfile {
  index: number;
  name: string;
  normalizedHeader: string;
  exampleText: string;
  filledCount: number;
  /** Numbers with or without a currency or unit. */
  numericCount: number;
  /** Numbers that a number attribute holds without loss. */
  exactNumberCount: number;
  /** Numbers that a currency attribute holds without loss. */
  exactAmountCount: number;
  /** Numbers with a currency marker. */
  moneyCount: number;
  currencyMarkers: Set<string>;
  booleanCount: number;
  checkedStateCount: number;
  dateCount: number;
  provenSeparators: Set<DecimalSeparator>;
  provenDateOrders: Set<DateOrder>;
  ambiguousNumberText: string | null;
  ambiguousDateText: string | null;
}

/** Identifiers, fractions and phone numbers, which would change if they were stored as numbers. */
const CODE_PATTERN = /^0\d|[\s/ex×]/i;

function isExact(cell: NumberCell, decimalCount: number): boolean {
  return (
    cell.unit === '' &&
    Object.values(cell.values).every(
      (value) =>
        value >= 0 && value <= MAX_NUMERIC_VALUE && roundToDecimals(value, decimalCount) === value,
    )
  );
}

function addNumber(profile: ColumnProfile, text: string, cell: NumberCell): void {
  profile.numericCount += 1;
  if (cell.separator) profile.provenSeparators.add(cell.separator);
  if (cell.values['.'] !== cell.values[',']) profile.ambiguousNumberText ??= text;
  if (cell.currencyMarker) {
    profile.moneyCount += 1;
    profile.currencyMarkers.add(cell.currencyMarker);
  } else if (!CODE_PATTERN.test(text) && isExact(cell, NUMBER_DECIMAL_COUNT)) {
    profile.exactNumberCount += 1;
  }
  if (isExact(cell, CURRENCY_DECIMAL_COUNT)) profile.exactAmountCount += 1;
}

function addCell(profile: ColumnProfile, text: string): void {
  profile.filledCount += 1;
  profile.exampleText ||= text;
  // A count matters only while every cell so far has matched, so parsing stops at the first miss.
  const previousCount = profile.filledCount - 1;
  if (profile.booleanCount === previousCount && parseBooleanCell(text) !== null) {
    profile.booleanCount += 1;
  }
  if (profile.checkedStateCount === previousCount && parseCheckedCell(text) !== null) {
    profile.checkedStateCount += 1;
  }
  const date = profile.dateCount === previousCount ? parseDateCell(text) : null;
  if (date) {
    profile.dateCount += 1;
    if (!date.monthFirst) profile.provenDateOrders.add('dayFirst');
    else if (!date.dayFirst) profile.provenDateOrders.add('monthFirst');
    else if (date.dayFirst !== date.monthFirst) profile.ambiguousDateText ??= text;
  }
  const numberCell = parseNumberCell(text);
  if (numberCell) addNumber(profile, text, numberCell);
}

function createProfile(index: number, header: string): ColumnProfile {
  return {
    index,
    name: toSingleLine(normalizeText(header)) || `Column ${index + 1}`,
    normalizedHeader: normalizeHeader(header),
    exampleText: '',
    filledCount: 0,
    numericCount: 0,
    exactNumberCount: 0,
    exactAmountCount: 0,
    moneyCount: 0,
    currencyMarkers: new Set(),
    booleanCount: 0,
    checkedStateCount: 0,
    dateCount: 0,
    provenSeparators: new Set(),
    provenDateOrders: new Set(),
    ambiguousNumberText: null,
    ambiguousDateText: null,
  };
}

/** Returns the profiles of the non-empty columns from `startIndex` on, in column order. */
export async function profileColumns(
  headers: SourceRow['cells'],
  rows: readonly SourceRow[],
  startIndex: number,
): Promise<ColumnProfile[]> {
  const profiles: (ColumnProfile | undefined)[] = [];
  await forEachInSlices(rows, ({ cells }) => {
    for (let index = startIndex; index < cells.length; index += 1) {
      const text = cells[index];
      if (text) addCell((profiles[index] ??= createProfile(index, headers[index] ?? '')), text);
    }
  });
  return profiles.filter((profile) => profile !== undefined);
}

/** Returns the decimal separator that the column's own cells prove, if they agree. */
export function getColumnSeparator({ provenSeparators }: ColumnProfile): DecimalSeparator | null {
  if (provenSeparators.size !== 1) return null;
  return provenSeparators.has('.') ? '.' : ',';
}

/** Tolerates some cells such as "n/a". */
export function isMostlyNumeric(profile: ColumnProfile): boolean {
  return profile.numericCount * 2 >= profile.filledCount;
}
