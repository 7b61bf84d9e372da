import { PLAIN_TEXT_ATTRIBUTE } from '../../export/write-opml';
import { mapInSlices } from '../../scheduling';
import type { SourceTable } from '../types';
import type { MarkupLanguage } from './inline-markup';
import { convertOutlineToTable, type OutlineNode } from './outline-table';
import { parseOpml, type XmlAttributes } from './parse-opml';

const NOTE_ATTRIBUTES = ['_note', 'note'];
const CHECKED_ATTRIBUTES = ['_complete', 'complete', '_status'];
// These describe how an outliner displays an item, and are not content.
const VIEW_STATE_ATTRIBUTES = ['collapsed', 'checkbox', 'heading', 'colorLabel', 'listStyle'];
const RESERVED_ATTRIBUTES = new Set([
  'text',
  ...NOTE_ATTRIBUTES,
  ...CHECKED_ATTRIBUTES,
  ...VIEW_STATE_ATTRIBUTES,
]);

/** Workflowy and the OPML specification embed HTML, and Dynalist embeds Markdown. */
function detectMarkupLanguage(opmlAttributes: XmlAttributes, text: string): MarkupLanguage {
  if (opmlAttributes[PLAIN_TEXT_ATTRIBUTE] === 'true') return 'none';
  return /<flavor>dynalist|\scomplete="true"/.test(text) ? 'markdown' : 'html';
}

function readFields(attributes: XmlAttributes, titleName: string): OutlineNode['fields'] {
  return Object.entries(attributes)
    .filter(([name, text]) => text !== '' && name !== titleName && !RESERVED_ATTRIBUTES.has(name))
    .map(([name, text]) => [name.replaceAll('_', ' ').trim(), text]);
}

export async function readOpml(text: string): Promise<SourceTable> {
  const { attributes: opmlAttributes, title, elements } = await parseOpml(text);
  const language = detectMarkupLanguage(opmlAttributes, text);
  const nodes = await mapInSlices(elements, ({ attributes, level }, index): OutlineNode => {
    const titleName = attributes.text ? 'text' : 'title';
    const noteLines = NOTE_ATTRIBUTES.flatMap((name) => attributes[name]?.split(/\r\n?|\n/) ?? []);
    return {
      rowNumber: index + 1,
      level,
      title: attributes[titleName] ?? '',
      noteLines: noteLines.map((line) => ({ text: line, language })),
      checked: CHECKED_ATTRIBUTES.some((name) => /^(true|checked)$/i.test(attributes[name] ?? '')),
      fields: readFields(attributes, titleName),
    };
  });
  return convertOutlineToTable({ format: 'opml', title, notes: '', language, nodes, warnings: [] });
}
