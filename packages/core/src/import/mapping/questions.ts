import { findSemanticDef } from '../../attributes/semantic-defs';
import { getDateFormat } from '../../numbers/intl-formats';
import { resolveCurrencyCode } from '../currencies';
import type { ColumnRole, ImportOptions, ImportQuestion, SourceTable } from '../types';
import { quoteCells, quoteText } from '../warnings';
import { getColumnSeparator } from './column-profile';
import { parseDateCell, type DateOrder } from './date-cell';
import { parseNumberCell, type DecimalSeparator } from './number-cell';
import type { ResolvedColumn } from './resolve-columns';

// The prompts and labels in this file are shown in the import preview.

/** How to read the cells that can be read in two ways, and the questions that decide it. */
export interface CellFormats {
  /** For columns whose own cells prove no separator. */
  decimalSeparator: DecimalSeparator;
  dateOrder: DateOrder;
  /** For prices that name no currency. */
  currencyCode: string;
  questions: ImportQuestion[];
}

/** A value that the file proves or never needs has no question. */
interface Decision<Value> {
  value: Value;
  question?: ImportQuestion;
}

const NUMERIC_ROLES: readonly ColumnRole[] = ['quantity', 'price', 'total', 'packSize'];
const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP'];

function askQuestion<Value extends string>(
  question: Pick<ImportQuestion, 'id' | 'prompt'> & { options: { value: Value; label: string }[] },
  likelyValue: Value,
  { answers }: ImportOptions,
): Required<Decision<Value>> {
  const answer = question.options.find((option) => option.value === answers?.[question.id]);
  const value = answer?.value ?? likelyValue;
  return { value, question: { ...question, selectedValue: value } };
}

function findOnlyElement<T>(elements: Iterable<T>): T | undefined {
  const distinctElements = [...new Set(elements)];
  return distinctElements.length === 1 ? distinctElements[0] : undefined;
}

export function decideHeader(table: SourceTable, options: ImportOptions): Decision<'yes' | 'no'> {
  if (table.isHeaderRecognized) return { value: 'yes' };
  const hasNumber = (cells: readonly (string | undefined)[] = []) =>
    cells.some((cell = '') => parseNumberCell(cell) ?? parseDateCell(cell));
  const isLikelyHeader =
    !hasNumber(table.header.cells) && table.rows.slice(0, 5).some((row) => hasNumber(row.cells));
  return askQuestion(
    {
      id: 'header',
      prompt: `What is the first row, ${quoteCells(table.header.cells)}?`,
      options: [
        { value: 'yes', label: 'Column names' },
        { value: 'no', label: 'An item' },
      ],
    },
    isLikelyHeader ? 'yes' : 'no',
    options,
  );
}

function decideDecimalSeparator(
  table: SourceTable,
  columns: readonly ResolvedColumn[],
  options: ImportOptions,
): Decision<DecimalSeparator> {
  const profiles = columns
    .filter(
      ({ role, def }) =>
        NUMERIC_ROLES.includes(role) ||
        (role === 'attribute' && (def.type === 'number' || def.type === 'currency')),
    )
    .map((column) => column.profile);
  const provenSeparator = findOnlyElement(
    profiles.flatMap((profile) => [...profile.provenSeparators]),
  );
  const undecidedProfile = profiles.find(
    (profile) => profile.ambiguousNumberText && !getColumnSeparator(profile),
  );
  const text = undecidedProfile?.ambiguousNumberText ?? '';
  const cell = parseNumberCell(text);
  if (provenSeparator || !cell) return { value: provenSeparator ?? '.' };

  const separators: DecimalSeparator[] = ['.', ','];
  const formatter = new Intl.NumberFormat(options.locale, { useGrouping: false });
  return askQuestion(
    {
      id: 'decimalSeparator',
      prompt: `Which number is ${quoteText(text)}?`,
      options: separators.map((value) => ({ value, label: formatter.format(cell.values[value]) })),
    },
    table.suggestsDecimalComma ? ',' : '.',
    options,
  );
}

function decideDateOrder(
  table: SourceTable,
  columns: readonly ResolvedColumn[],
  options: ImportOptions,
): Decision<DateOrder> {
  const profiles = columns
    .filter(({ role, def }) => role === 'attribute' && def.type === 'date')
    .map((column) => column.profile);
  const provenOrder = findOnlyElement(profiles.flatMap((profile) => [...profile.provenDateOrders]));
  const text = profiles.find((profile) => profile.ambiguousDateText)?.ambiguousDateText ?? '';
  const cell = parseDateCell(text);
  if (provenOrder || !cell) return { value: provenOrder ?? 'dayFirst' };

  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  const formatter = getDateFormat(options.locale, true);
  return askQuestion(
    {
      id: 'dateOrder',
      prompt: `Which date is ${quoteText(text)}?`,
      options: orders.map((value) => ({
        value,
        label: formatter.format(new Date(`${cell[value]}T00:00:00Z`)),
      })),
    },
    options.locale.endsWith('-US') && !table.suggestsDecimalComma ? 'monthFirst' : 'dayFirst',
    options,
  );
}

function decideCurrency(
  columns: readonly ResolvedColumn[],
  options: ImportOptions,
): Decision<string> {
  const priceColumns = columns.filter(({ role }) => role === 'price' || role === 'total');
  const provenCode = findOnlyElement(
    columns
      .filter(({ role }) => role === 'price' || role === 'total' || role === 'skip')
      .flatMap(({ profile }) => [...profile.currencyMarkers])
      .map((marker) => resolveCurrencyCode(marker, options.currencyCode)),
  );
  const hasUnmarkedPrice = priceColumns.some(
    ({ profile, headerCurrencyCode }) =>
      !headerCurrencyCode && profile.moneyCount < profile.numericCount,
  );
  if (provenCode || !hasUnmarkedPrice || columns.some(({ role }) => role === 'currency')) {
    return { value: provenCode ?? options.currencyCode };
  }

  const existingCode = findSemanticDef(options.existingDefs ?? [], 'price')?.currencyCode;
  const likelyCode = existingCode ?? options.currencyCode;
  const codes = new Set([likelyCode, options.currencyCode, ...COMMON_CURRENCY_CODES]);
  return askQuestion(
    {
      id: 'currency',
      prompt: 'What currency are prices in?',
      options: [...codes].map((value) => ({ value, label: value })),
    },
    likelyCode,
    options,
  );
}

export function decideCellFormats(
  table: SourceTable,
  columns: readonly ResolvedColumn[],
  options: ImportOptions,
): CellFormats {
  const decimalSeparator = decideDecimalSeparator(table, columns, options);
  const dateOrder = decideDateOrder(table, columns, options);
  const currency = decideCurrency(columns, options);
  return {
    decimalSeparator: decimalSeparator.value,
    dateOrder: dateOrder.value,
    currencyCode: currency.value,
    questions: [decimalSeparator, dateOrder, currency].flatMap(({ question }) => question ?? []),
  };
}
