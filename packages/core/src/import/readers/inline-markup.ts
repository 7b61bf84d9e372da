import { COMMON_HTML, EntityDecoder } from '@nodable/entities';
import { Lexer, type MarkedToken, type Token } from 'marked';

export interface PlainText {
  text: string;
  /** The URL of the first link, if `extractsLink` was set. Other links stay in `text`. */
  url: string | null;
  hadFormatting: boolean;
}

interface TextSegment {
  text: string;
  url?: string;
}

export type MarkupLanguage = 'markdown' | 'html' | 'none';

// marked recurses on nested emphasis and is quadratic on unmatched delimiters, so a line beyond
// these limits is kept verbatim. The length covers the longest note with every character escaped.
const MAX_MARKUP_LENGTH = 10_000;
const MAX_DELIMITER_COUNT = 200;
const MARKUP_PATTERN = /[*_~`\\<&]|\]\(/;
// Other text in angle brackets, such as "<8 mm>" or "List<T>", is content.
const FORMATTING_TAG_PATTERN =
  /<(b|i|u|s|em|strong|del|strike|code|mark|span|time|sub|sup)(?: [^<>]*)?>(?=.*<\/\1>)|<\/(?:b|i|u|s|em|strong|del|strike|code|mark|span|time|sub|sup)>/gi;
const ANCHOR_PATTERN = /<a [^<>]*?href=["']([^"'<>]*)["'][^<>]*>(.*?)<\/a>/i;
const WORD_END_PATTERN = /[A-Za-z\d]$/;

const entityDecoder = new EntityDecoder({ namedEntities: COMMON_HTML });

class SegmentWriter {
  readonly segments: TextSegment[] = [];
  hadFormatting = false;

  writeHtml(html: string): void {
    const untaggedHtml = html.replace(FORMATTING_TAG_PATTERN, '');
    if (untaggedHtml !== html) this.hadFormatting = true;
    // split returns the text before each anchor, then the anchor's two capture groups.
    const parts = untaggedHtml.split(ANCHOR_PATTERN).map((part) => entityDecoder.decode(part));
    for (let index = 0; index < parts.length; index += 3) {
      const [text = '', url, label = ''] = parts.slice(index, index + 3);
      this.segments.push({ text });
      if (url !== undefined) this.segments.push({ text: label, url });
    }
  }

  writeTokens(tokens: Token[]): void {
    for (const token of tokens as MarkedToken[]) this.writeToken(token);
  }

  private writeToken(token: MarkedToken): void {
    switch (token.type) {
      case 'escape':
      case 'codespan':
        this.segments.push({ text: token.text });
        break;
      case 'link':
      case 'image':
        this.segments.push(
          /^[[!]/.test(token.raw)
            ? { text: convertToPlainText(token.text, 'markdown').text, url: token.href }
            : { text: token.text },
        );
        break;
      case 'strong':
      case 'em':
      case 'del':
        this.writeEmphasis(token.raw, token.tokens);
        break;
      default:
        this.segments.push({ text: entityDecoder.decode(token.raw) });
    }
  }

  /** Delimiters within a word, as in the dimensions "20*30*40", are content. */
  private writeEmphasis(rawText: string, tokens: Token[]): void {
    if (WORD_END_PATTERN.test(this.segments.at(-1)?.text ?? '')) {
      this.segments.push({ text: rawText });
      return;
    }
    this.hadFormatting = true;
    this.writeTokens(tokens);
  }
}

function hasParsableMarkup(line: string): boolean {
  if (line.length > MAX_MARKUP_LENGTH || !MARKUP_PATTERN.test(line)) return false;
  const unescapedDelimiters = line.replace(/\\./g, '').match(/[*_~[<]/g) ?? [];
  return unescapedDelimiters.length <= MAX_DELIMITER_COUNT;
}

/** Converts one line of inline Markdown or HTML. A link becomes "label (url)". */
export function convertToPlainText(
  line: string,
  language: MarkupLanguage,
  { extractsLink = false } = {},
): PlainText {
  if (language === 'none' || !hasParsableMarkup(line)) {
    return { text: line, url: null, hadFormatting: false };
  }
  const writer = new SegmentWriter();
  if (language === 'html') writer.writeHtml(line);
  else writer.writeTokens(Lexer.lexInline(line));

  const isLabeledLink = ({ text, url }: TextSegment) => Boolean(url && text && url !== text);
  const extractedLink = extractsLink ? writer.segments.find(isLabeledLink) : undefined;
  const texts = writer.segments.map((segment) =>
    isLabeledLink(segment) && segment !== extractedLink
      ? `${segment.text} (${segment.url})`
      : segment.text || (segment.url ?? ''),
  );
  return {
    text: texts.join(''),
    url: extractedLink?.url ?? null,
    hadFormatting: writer.hadFormatting,
  };
}
