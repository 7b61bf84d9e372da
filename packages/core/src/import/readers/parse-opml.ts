import { COMMON_HTML, EntityDecoder } from '@nodable/entities';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createYieldPoint } from '../../scheduling';
import { assertItemCountWithinLimit, ImportError } from '../import-error';

// fast-xml-parser cannot pause, and a large file would block the UI for seconds. It therefore gets
// the outline tags in flat batches, and the rest of the document separately.

export type XmlAttributes = Record<string, string>;

export interface OutlineElement {
  attributes: XmlAttributes;
  /** 1 for a child of `body`. */
  level: number;
}

export interface OpmlDocument {
  /** The attributes of the `opml` element. */
  attributes: XmlAttributes;
  title: string;
  /** In document order. */
  elements: OutlineElement[];
}

interface OutlineTag {
  /** Always self-closing. */
  xml: string;
  level: number;
}

/** fast-xml-parser's `preserveOrder` form: the tag name maps to the children. */
type XmlNode = { ':@'?: XmlAttributes; '#text'?: string } & Record<string, unknown>;

const TAGS_PER_BATCH = 100;
// Comments and CDATA are matched so that tags inside them are passed over. A malformed outline tag
// matches without its ">".
const TOKEN_PATTERN =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\/?outline(?=[\s/>])(?:"[^"]*"|'[^']*'|[^"'<>]+)*>?/g;

function parseXml(xml: string): XmlNode[] {
  const validation = XMLValidator.validate(xml);
  if (validation !== true) throw new SyntaxError(validation.err.msg);
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    entityDecoder: new EntityDecoder({
      namedEntities: COMMON_HTML,
      limit: { maxExpandedLength: xml.length },
    }),
  });
  return parser.parse(xml) as XmlNode[];
}

function getChildren(nodes: XmlNode[], tagName: string): XmlNode[] {
  return (nodes.find((node) => tagName in node)?.[tagName] as XmlNode[] | undefined) ?? [];
}

function parseBatch(tags: readonly OutlineTag[]): OutlineElement[] {
  const nodes = getChildren(
    parseXml(`<body>${tags.map((tag) => tag.xml).join('')}</body>`),
    'body',
  );
  return tags.map(({ level }, index) => ({ level, attributes: nodes[index]?.[':@'] ?? {} }));
}

/** Returns the outline elements, and the XML that remains without their tags. */
async function extractOutlines(text: string): Promise<{ elements: OutlineElement[]; xml: string }> {
  const yieldIfDue = createYieldPoint();
  const elements: OutlineElement[] = [];
  const batch: OutlineTag[] = [];
  const remainingParts: string[] = [];
  let remainderStart = 0;
  let depth = 0;

  for (const { 0: tag, index } of text.matchAll(TOKEN_PATTERN)) {
    if (tag.startsWith('<!')) continue;
    if (!tag.endsWith('>')) throw new SyntaxError('An outline tag is malformed.');
    remainingParts.push(text.slice(remainderStart, index).trim());
    remainderStart = index + tag.length;

    if (tag.startsWith('</')) {
      depth -= 1;
    } else if (tag.endsWith('/>')) {
      batch.push({ xml: tag, level: depth + 1 });
    } else {
      depth += 1;
      batch.push({ xml: `${tag.slice(0, -1)}/>`, level: depth });
    }
    if (depth < 0) throw new SyntaxError('An outline tag is closed twice.');

    if (batch.length === TAGS_PER_BATCH) {
      elements.push(...parseBatch(batch.splice(0)));
      assertItemCountWithinLimit(elements.length);
      await yieldIfDue();
    }
  }
  if (depth > 0) throw new SyntaxError('An outline tag is never closed.');
  elements.push(...parseBatch(batch));
  return { elements, xml: remainingParts.join('') + text.slice(remainderStart) };
}

function describeDamage(text: string, cause: Error): string {
  if (/<opml/i.test(text) && !/<\/opml>/i.test(text)) {
    return 'This OPML file is cut off before its end. Export or download it again.';
  }
  // Only the whole text has the original line numbers.
  const validation = XMLValidator.validate(text);
  return validation === true
    ? `This OPML file is damaged: ${cause.message}`
    : `This OPML file is damaged at line ${validation.err.line}: ${validation.err.msg}`;
}

/** Throws ImportError unless `text` is well-formed OPML. */
export async function parseOpml(text: string): Promise<OpmlDocument> {
  try {
    const { elements, xml } = await extractOutlines(text);
    const opmlNode = parseXml(xml).find((node) => 'opml' in node);
    if (!opmlNode) throw new ImportError("This is an XML file, but it isn't an OPML outline.");
    const headNodes = getChildren(opmlNode.opml as XmlNode[], 'head');
    const title = getChildren(headNodes, 'title')[0]?.['#text'] ?? '';
    return { attributes: opmlNode[':@'] ?? {}, title, elements };
  } catch (error) {
    if (error instanceof ImportError || !(error instanceof Error)) throw error;
    throw new ImportError(describeDamage(text, error), { cause: error });
  }
}
