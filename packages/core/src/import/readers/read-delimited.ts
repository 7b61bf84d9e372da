import { countRecognizedHeaders, isDecimalCommaHeader } from '../headers';
import { assertItemCountWithinLimit, ImportError } from '../import-error';
import type { SourceRow, SourceTable } from '../types';
import { addWarning, describeRow, quoteCells, type ImportWarning } from '../warnings';
import { convertToPlainText } from './inline-markup';
import { MAX_HEADER_SEARCH_ROW_COUNT, parseRows } from './parse-rows';

const MAX_COLUMN_COUNT = 500;
const EXCEL_SEPARATOR_PATTERN = /^sep=/i;
const MARKDOWN_ALIGNMENT_PATTERN = /^:?-+:?$/;

function countFilledCells(row: SourceRow): number {
  return row.cells.filter(Boolean).length;
}

/** Skips title rows, export details and group names above the column names. */
function findHeaderIndex(rows: readonly SourceRow[]): number {
  const candidates = rows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT);
  const headerCounts = candidates.map((row) => countRecognizedHeaders(row.cells));
  const tableWidth = Math.max(...candidates.map(countFilledCells));
  const recognizedIndex = candidates.findIndex((row, index) => {
    const minHeaderCount = countFilledCells(row) === tableWidth ? 1 : 2;
    return (headerCounts[index] ?? 0) >= Math.max(minHeaderCount, headerCounts[index + 1] ?? 0);
  });
  if (recognizedIndex >= 0) return recognizedIndex;
  const multiCellCount = candidates.filter((row) => countFilledCells(row) > 1).length;
  return multiCellCount > 1 ? candidates.findIndex((row) => countFilledCells(row) > 1) : 0;
}

function convertMarkdownRows(rows: readonly SourceRow[]): SourceRow[] {
  return rows
    .filter((row) => !row.cells.every((cell) => !cell || MARKDOWN_ALIGNMENT_PATTERN.test(cell)))
    .map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.map((cell = '') => convertToPlainText(cell, 'markdown').text),
    }));
}

/** Reads CSV, TSV or a Markdown table whose lines end with LF. */
export async function readDelimited(text: string, delimiter: string): Promise<SourceTable> {
  const parsedRows = await parseRows(text, delimiter);
  if (EXCEL_SEPARATOR_PATTERN.test(text)) parsedRows.shift();
  assertItemCountWithinLimit(parsedRows.length - MAX_HEADER_SEARCH_ROW_COUNT);
  const rows = delimiter === '|' ? convertMarkdownRows(parsedRows) : parsedRows;
  const wideRow = rows.find((row) => row.cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT);
  if (wideRow) {
    throw new ImportError(`Row ${wideRow.rowNumber} has more than ${MAX_COLUMN_COUNT} columns.`);
  }

  const headerIndex = findHeaderIndex(rows);
  const header = rows[headerIndex] ?? { rowNumber: 0, cells: [] };
  const leadingRows = rows.slice(0, headerIndex);
  const titleRow = leadingRows.find((row) => countFilledCells(row) === 1);
  const warnings: ImportWarning[] = [];
  for (const row of leadingRows.filter((candidate) => candidate !== titleRow)) {
    const detail = `${describeRow('csv', row.rowNumber)} is above the header: ${quoteCells(row.cells)}`;
    addWarning(warnings, 'skippedRow', detail);
  }

  return {
    format: 'csv',
    title: titleRow?.cells.find(Boolean)?.replace(/^#+ /, '') ?? '',
    notes: '',
    header,
    isHeaderRecognized: countRecognizedHeaders(header.cells) > 0,
    rows: rows.slice(headerIndex + 1),
    fixedRoles: [],
    suggestsDecimalComma:
      delimiter === ';' || header.cells.some((cell = '') => isDecimalCommaHeader(cell)),
    warnings,
  };
}
