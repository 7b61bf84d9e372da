// A spreadsheet evaluates a cell that starts with one of these characters. A leading apostrophe
// prevents that. Text that already starts with apostrophes gets one more, so unescaping is exact.
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
