import { COMMON_HTML, EntityDecoder } from '@nodable/entities';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { PLAIN_TEXT_ATTRIBUTE } from '../../export/write-opml';
import { forEachInSlices } from '../../scheduling';
import { ImportError } from '../import-error';
import type { SourceTable } from '../types';
import type { MarkupLanguage } from './inline-markup';
import { convertOutlineToTable, type OutlineNode } from './outline-table';

type XmlAttributes = Record<string, string>;

/** fast-xml-parser's `preserveOrder` form: the tag name maps to the children. */
type XmlNode = { ':@'?: XmlAttributes; '#text'?: string } & Record<string, unknown>;

interface OutlineElement {
  attributes: XmlAttributes;
  level: number;
}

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

function parseXml(text: string): XmlNode[] {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new ImportError(
      /<opml/i.test(text) && !/<\/opml>/i.test(text)
        ? 'This OPML file is cut off before its end. Export or download it again.'
        : `This OPML file is damaged at line ${validation.err.line}: ${validation.err.msg}`,
    );
  }
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    maxNestedTags: Infinity,
    // Building a path string for every element is quadratic in the depth.
    jPath: false,
    entityDecoder: new EntityDecoder({
      namedEntities: COMMON_HTML,
      limit: { maxExpandedLength: text.length },
    }),
  });
  try {
    return parser.parse(text) as XmlNode[];
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new ImportError(`This OPML file is damaged: ${reason}`, { cause });
  }
}

function getChildren(nodes: XmlNode[], tagName: string): XmlNode[] {
  return (nodes.find((node) => tagName in node)?.[tagName] as XmlNode[] | undefined) ?? [];
}

function flattenOutlines(bodyNodes: XmlNode[]): OutlineElement[] {
  const elements: OutlineElement[] = [];
  const stack = [bodyNodes.values()];
  for (let siblings = stack.at(-1); siblings; siblings = stack.at(-1)) {
    const { done, value: node } = siblings.next();
    if (done) {
      stack.pop();
    } else if ('outline' in node) {
      elements.push({ attributes: node[':@'] ?? {}, level: stack.length });
      stack.push((node.outline as XmlNode[]).values());
    }
  }
  return elements;
}

/** Workflowy and the OPML specification embed HTML, and Dynalist embeds Markdown. */
function detectMarkupLanguage(opmlNode: XmlNode, text: string): MarkupLanguage {
  if (opmlNode[':@']?.[PLAIN_TEXT_ATTRIBUTE] === 'true') return 'none';
  return /<flavor>dynalist|\scomplete="true"/.test(text) ? 'markdown' : 'html';
}

function readFields(attributes: XmlAttributes, titleName: string): OutlineNode['fields'] {
  return Object.entries(attributes)
    .filter(([name, text]) => text !== '' && name !== titleName && !RESERVED_ATTRIBUTES.has(name))
    .map(([name, text]) => [name.replaceAll('_', ' ').trim(), text]);
}

export async function readOpml(text: string): Promise<SourceTable> {
  const opmlNode = parseXml(text).find((node) => 'opml' in node);
  if (!opmlNode) throw new ImportError("This is an XML file, but it isn't an OPML outline.");
  const sections = opmlNode.opml as XmlNode[];
  const language = detectMarkupLanguage(opmlNode, text);

  const nodes: OutlineNode[] = [];
  const elements = flattenOutlines(getChildren(sections, 'body'));
  await forEachInSlices(elements, ({ attributes, level }, index) => {
    const titleName = attributes.text ? 'text' : 'title';
    const noteLines = NOTE_ATTRIBUTES.flatMap((name) => attributes[name]?.split(/\r\n?|\n/) ?? []);
    nodes.push({
      rowNumber: index + 1,
      level,
      title: attributes[titleName] ?? '',
      noteLines: noteLines.map((line) => ({ text: line, language })),
      checked: CHECKED_ATTRIBUTES.some((name) => /^(true|checked)$/i.test(attributes[name] ?? '')),
      fields: readFields(attributes, titleName),
    });
  });

  const title = getChildren(getChildren(sections, 'head'), 'title')[0]?.['#text'] ?? '';
  return convertOutlineToTable({ format: 'opml', title, notes: '', language, nodes, warnings: [] });
}
