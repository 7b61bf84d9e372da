import { createYieldPoint } from '../scheduling';
import { assertFileSizeWithinLimit } from './decode-file';
import { ImportError } from './import-error';
import { removeControlCharacters } from './normalize-text';
import { guessDelimiter } from './readers/parse-rows';
import { readBackup } from './readers/read-backup';
import { readDelimited } from './readers/read-delimited';
import { readOpml } from './readers/read-opml';
import { hasBulletLines, readTextOutline } from './readers/read-text-outline';
import type { SourceDocument, SourceTable } from './types';
import { addWarning } from './warnings';

const EXTENSION_PATTERN = /\.(\w{1,8})$/;
const XML_START_PATTERN = /^\s*<(?:\?xml|opml)/i;
const JSON_START_PATTERN = /^\s*\{\s*"/;
const OPENING_FENCE_PATTERN = /^\s*```\w* *\n/;
const REPLACE_CHUNK_LENGTH = 256 * 1024;

/** Applies `transform` to runs of whole lines, because one pass over a large file blocks the UI. */
async function transformLines(text: string, transform: (lines: string) => string): Promise<string> {
  const yieldIfDue = createYieldPoint();
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + REPLACE_CHUNK_LENGTH) + 1 || text.length;
    chunks.push(transform(text.slice(start, end)));
    start = end;
    await yieldIfDue();
  }
  return chunks.join('');
}

/** Text copied from a chat or a README can be wrapped in a code fence. */
function removeEnclosingFence(text: string): string {
  const openingFence = OPENING_FENCE_PATTERN.exec(text)?.[0];
  if (!openingFence) return text;
  const body = text.slice(openingFence.length).trimEnd();
  return body.indexOf('```') === body.length - 3 ? body.slice(0, -3) : text;
}

function readTable(text: string, extension: string): Promise<SourceTable> {
  if (extension === 'opml' || XML_START_PATTERN.test(text)) return readOpml(text.trim());
  const { delimiter, headerCount, multiCellRowCount, isTabular } = guessDelimiter(text);
  const hasTableExtension = extension === 'csv' || extension === 'tsv';
  // Cells copied from a spreadsheet are separated by tabs.
  const hasTableContent =
    (headerCount >= 2 && multiCellRowCount >= 2) || (delimiter === '\t' && isTabular);
  const isTable = hasTableExtension || (hasTableContent && !isBulletList(text, delimiter));
  return isTable ? readDelimited(text, delimiter) : readTextOutline(text);
}

/** In CSV, a cell that spans lines can hold bullets, but only after an opening quote. */
function isBulletList(text: string, delimiter: string): boolean {
  const firstQuoteIndex = delimiter === '|' ? -1 : text.indexOf('"');
  return hasBulletLines(firstQuoteIndex < 0 ? text : text.slice(0, firstQuoteIndex));
}

/** Detects the format of a file's or the clipboard's text and parses it. Throws ImportError. */
export async function readDocument(rawText: string, fileName = ''): Promise<SourceDocument> {
  assertFileSizeWithinLimit(rawText.length, fileName);
  const extension = EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '';
  const text = removeEnclosingFence(
    await transformLines(rawText.replace(/^\ufeff/, ''), (lines) => lines.replace(/\r\n?/g, '\n')),
  );
  if (!/\S/.test(text)) {
    throw new ImportError(
      fileName ? 'This file is empty.' : 'There is no text to import. Copy some lines first.',
    );
  }
  if (extension === 'json' || JSON_START_PATTERN.test(text)) return readBackup(text);

  const printableText = await transformLines(text, removeControlCharacters);
  const table = await readTable(printableText, extension);
  if (printableText !== text) {
    addWarning(table.warnings, 'removedCharacters', 'The text had control characters.');
  }
  return { ...table, title: table.title || fileName.replace(EXTENSION_PATTERN, '') };
}
