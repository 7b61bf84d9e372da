export type DateOrder = 'dayFirst' | 'monthFirst';

/** The `YYYY-MM-DD` date under each order, or null where that order gives no valid date. */
export type DateCell = Record<DateOrder, string | null>;

const MAX_CELL_LENGTH = 32;
// Spreadsheets write a date as midnight. Any other time makes the cell text, so that it is kept.
const MIDNIGHT_PATTERN = /[ T]0?0:00(?::00(?:\.0+)?)?Z?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED_PATTERN = /^(\d\d?)\.(\d\d?)\.(\d{4})$|^(\d\d)\.(\d\d)\.(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[-/](\d\d?)[-/](\d{4})$|^(\d\d?)\/(\d\d?)\/(\d\d)$/;
const MONTH_NAME_PATTERN = /^(?:(\d\d?)[ -])?([a-z]{3,9})\.?(?: (\d\d?),?)?[ -](\d{4})$/i;
// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june', 'july', 'august', 'september', 'october',
  'november', 'december',
];
const TWO_DIGIT_YEAR_PIVOT = 70;

function buildDate(yearText = '', month = '', day = ''): string | null {
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const text = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text) ? text : null;
}

function matchGroups(pattern: RegExp, text: string): string[] | undefined {
  return pattern.exec(text)?.slice(1).filter(Boolean);
}

function parseUnambiguousDate(text: string): string | null {
  const yearFirst = matchGroups(YEAR_FIRST_PATTERN, text);
  if (yearFirst) return buildDate(yearFirst[0], yearFirst[1], yearFirst[2]);
  const dotted = matchGroups(DOTTED_PATTERN, text);
  if (dotted) return buildDate(dotted[2], dotted[1], dotted[0]);
  const [, leadingDay, monthName, trailingDay, year] = MONTH_NAME_PATTERN.exec(text) ?? [];
  if (!monthName) return null;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(monthName.toLowerCase()));
  return buildDate(year, String(monthIndex + 1), leadingDay ?? trailingDay);
}

export function parseDateCell(cellText: string): DateCell | null {
  if (cellText.length > MAX_CELL_LENGTH) return null;
  const text = cellText.replace(MIDNIGHT_PATTERN, '');
  const date = parseUnambiguousDate(text);
  if (date) return { dayFirst: date, monthFirst: date };

  const [first, second, year] = matchGroups(YEAR_LAST_PATTERN, text) ?? [];
  if (!year) return null;
  const dayFirst = buildDate(year, second, first);
  const monthFirst = buildDate(year, first, second);
  return dayFirst || monthFirst ? { dayFirst, monthFirst } : null;
}
