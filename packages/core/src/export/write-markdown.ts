import { MAX_IMPORT_FILE_BYTES } from '../limits';
import type { AttributeDefDraft, ItemDraft } from '../model/drafts';
import { getItemDepths } from '../model/item-depths';
import { mapInSlices } from '../scheduling';
import { ExportError, type ExportDocument } from './types';
import { getValueFields } from './value-fields';

const INDENT = '  ';
// GFM links a bare URL and would keep a backslash in it, so the first alternative skips plain URLs.
const SPECIAL_PATTERN =
  /(\bhttps?:\/\/[\w./?=%#-]*[A-Za-z\d/](?= |$))|[\\`*_~[\]<>]|&(?=#?\w+;)|:(?=[:/])|\.(?<=www\.)|@/g;
const BLOCK_START_PATTERN = /^(\s*\d*)([#+=|.)-])/;

function escapeInline(text: string): string {
  return text
    .replace(SPECIAL_PATTERN, (match, url?: string) => url ?? `\\${match}`)
    .replace(/\r\n?|\n/g, '&#10;');
}

/** Also escapes what would start a heading or a list at the beginning of a line. */
function escapeLine(text: string): string {
  return escapeInline(text).replace(BLOCK_START_PATTERN, (match, digits: string, mark: string) =>
    /\d/.test(digits) === /[.)]/.test(mark) ? `${digits}\\${mark}` : match,
  );
}

function formatItem(item: ItemDraft, depth: number, defs: readonly AttributeDefDraft[]): string {
  const indent = INDENT.repeat(depth - 1);
  const fields = getValueFields(item, defs).map(
    ([name, text]) => ` [${escapeInline(name).replace(/\\?:/g, '\\:')}:: ${escapeInline(text)}]`,
  );
  const noteLines = item.notes ? item.notes.split(/\r\n?|\n/) : [];
  return [
    `${indent}- [${item.checked ? 'x' : ' '}] ${escapeLine(item.title)}${fields.join('')}\n`,
    ...noteLines.map((line) => `${indent}${INDENT}> ${escapeLine(line)}`.trimEnd() + '\n'),
  ].join('');
}

/** Writes a task list, with notes as block quotes and values as Dataview inline fields. */
export async function writeMarkdown({ title, notes, content }: ExportDocument): Promise<string> {
  const depths = getItemDepths(content.items);
  // Indentation grows with the square of the depth: 10,000 levels would take 100 MB.
  const indentLength = depths.reduce((sum, depth) => sum + (depth - 1) * INDENT.length, 0);
  if (indentLength > MAX_IMPORT_FILE_BYTES) {
    throw new ExportError('This is nested too deeply for Markdown. Choose OPML or CSV.');
  }
  const description = notes ? `description: ${JSON.stringify(notes)}\n` : '';
  const itemTexts = await mapInSlices(content.items, (item, index) =>
    formatItem(item, depths[index] ?? 1, content.attributeDefs),
  );
  return `---\ntitle: ${JSON.stringify(title)}\n${description}---\n\n${itemTexts.join('')}`;
}
