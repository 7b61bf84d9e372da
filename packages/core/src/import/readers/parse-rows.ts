import Papa from 'papaparse';
import { yieldToEventLoop } from '../../scheduling';
import { unescapeFormula } from '../formula-escape';
import { countRecognizedHeaders } from '../headers';
import { ImportError } from '../import-error';
import type { SourceRow } from '../types';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 64 * 1024;
/** papaparse parses an incomplete row again with each chunk, which is quadratic in its length. */
const MAX_CHUNKS_PER_ROW = 16;
export const MAX_HEADER_SEARCH_ROW_COUNT = 30;

export interface DelimiterGuess {
  delimiter: string;
  /** The number of recognized headers in the row that has the most. */
  headerCount: number;
  /** The number of sampled rows that have several non-empty cells. */
  multiCellRowCount: number;
  /** Whether every sampled row has several non-empty cells. */
  isTabular: boolean;
}

function evaluateDelimiter(sample: string, delimiter: string): DelimiterGuess {
  const rows = Papa.parse<string[]>(sample, {
    delimiter,
    skipEmptyLines: 'greedy',
    preview: MAX_HEADER_SEARCH_ROW_COUNT,
  }).data.map((cells) => cells.filter((cell) => cell.trim() !== ''));
  const multiCellRows = rows.filter((cells) => cells.length > 1);
  return {
    delimiter,
    headerCount: Math.max(0, ...multiCellRows.map(countRecognizedHeaders)),
    multiCellRowCount: multiCellRows.length,
    isTabular: rows.length > 0 && multiCellRows.length === rows.length,
  };
}

/**
 * Prefers the delimiter that yields known headers. papaparse's own guess compares cell counts,
 * which a title row or unquoted commas in a semicolon file mislead.
 */
export function guessDelimiter(text: string): DelimiterGuess {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const guesses = DELIMITERS.map((delimiter) => evaluateDelimiter(sample, delimiter));
  const bestGuess = guesses.reduce((best, guess) =>
    guess.headerCount > best.headerCount ? guess : best,
  );
  if (bestGuess.headerCount > 0) return bestGuess;
  const { delimiter } = Papa.parse(sample, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
    preview: 1,
  }).meta;
  return guesses.find((guess) => guess.isTabular) ?? evaluateDelimiter(sample, delimiter);
}

/** papaparse recognizes an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCellPattern = new RegExp(`(^|[${delimiter}]) {0,20}("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCellPattern, '$1$2');
}

function findQuoteError(
  errors: Papa.ParseError[],
  chunkRowCount: number,
  previousRowCount: number,
): ImportError | null {
  // An error beyond the chunk's rows is in its incomplete last row, which is parsed again.
  const error = errors.find(({ row = 0 }) => row < chunkRowCount);
  if (!error) return null;
  const rowNumber = previousRowCount + (error.row ?? 0) + 1;
  return new ImportError(
    error.code === 'MissingQuotes'
      ? `Row ${rowNumber} opens a quotation mark that is never closed. The file may be cut off.`
      : `Row ${rowNumber} has a stray quotation mark, so its cells can't be told apart. Fix it and try again.`,
  );
}

/** Returns the non-empty rows of `text`, whose lines end with LF. */
export function parseRows(text: string, delimiter: string): Promise<SourceRow[]> {
  const rows: SourceRow[] = [];
  let rowCount = 0;
  let incompleteChunkCount = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        incompleteChunkCount = data.length === 0 ? incompleteChunkCount + 1 : 0;
        const error =
          incompleteChunkCount > MAX_CHUNKS_PER_ROW
            ? new ImportError(
                `Row ${rowCount + 1} is too long. Look for an unclosed quotation mark.`,
              )
            : findQuoteError(errors, data.length, rowCount);
        if (error) {
          reject(error);
          parser.abort();
          return;
        }
        for (const rawCells of data) {
          rowCount += 1;
          const cells = rawCells.map((cell) => unescapeFormula(cell.trim()).trim());
          if (cells.some(Boolean)) rows.push({ rowNumber: rowCount, cells });
        }
        if (text.length <= CHUNK_LENGTH) return;
        parser.pause();
        void yieldToEventLoop().then(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });
}
