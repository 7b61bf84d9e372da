import type { AttributeDefDraft, ItemDraft } from '../model/drafts';
import { getItemDepths } from '../model/item-depths';
import { forEachInSlices } from '../scheduling';
import type { ExportDocument } from './types';
import { getValueFields } from './value-fields';

// The XML is written line by line, because fast-xml-builder recurses once per nesting level.

/** Marks a file whose texts are literal. Other producers embed HTML or Markdown in them. */
export const PLAIN_TEXT_ATTRIBUTE = 'planner:plainText';
const NAMESPACE_ATTRIBUTE = 'xmlns:planner="urn:nested-list-planner"';
const MAX_INDENT_DEPTH = 16;

// eslint-disable-next-line no-control-regex -- matches the characters that XML 1.0 cannot represent
const FORBIDDEN_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;
const INVALID_NAME_PATTERN =
  /[^\w.\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02ff\u0386-\u1fff\u3041-\ud7a3-]/g;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_PATTERN, '')
    .replace(
      /[&<>"\t\n\r]/g,
      (character) => ENTITIES[character] ?? `&#${character.charCodeAt(0)};`,
    );
}

/** Names that start with a capital letter or two underscores are never reserved by an outliner. */
function toAttributeName(fieldName: string): string {
  const name = fieldName.replace(INVALID_NAME_PATTERN, '_');
  return /^[A-WYZ]/.test(name) ? name : `__${name}_`;
}

function formatAttributes(item: ItemDraft, defs: readonly AttributeDefDraft[]): string {
  const attributes = new Map([['text', item.title]]);
  if (item.notes) attributes.set('_note', item.notes);
  if (item.checked) attributes.set('_complete', 'true');
  for (const [fieldName, text] of getValueFields(item, defs)) {
    let name = toAttributeName(fieldName);
    for (let suffix = 2; attributes.has(name); suffix += 1) {
      name = toAttributeName(`${fieldName} ${suffix}`);
    }
    attributes.set(name, text);
  }
  return Array.from(attributes, ([name, text]) => `${name}="${escapeXml(text)}"`).join(' ');
}

function getIndent(depth: number): string {
  return '  '.repeat(Math.min(depth, MAX_INDENT_DEPTH) + 1);
}

/** Writes OPML 2.0 with Workflowy's `_note` and `_complete`, and one XML attribute per value. */
export async function writeOpml({ title, content }: ExportDocument): Promise<string> {
  const depths = getItemDepths(content.items);
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<opml version="2.0" ${NAMESPACE_ATTRIBUTE} ${PLAIN_TEXT_ATTRIBUTE}="true">`,
    `  <head><title>${escapeXml(title)}</title></head>`,
    '  <body>',
  ];
  await forEachInSlices(content.items, (item, index) => {
    const depth = depths[index] ?? 1;
    const nextDepth = depths[index + 1] ?? 1;
    const attributes = formatAttributes(item, content.attributeDefs);
    lines.push(`${getIndent(depth)}<outline ${attributes}${nextDepth > depth ? '>' : ' />'}`);
    for (let openDepth = depth - 1; openDepth >= nextDepth; openDepth -= 1) {
      lines.push(`${getIndent(openDepth)}</outline>`);
    }
  });
  lines.push('  </body>', '</opml>', '');
  return lines.join('\n');
}
