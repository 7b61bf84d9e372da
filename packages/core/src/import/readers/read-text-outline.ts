import { forEachInSlices } from '../../scheduling';
import type { SourceTable } from '../types';
import type { ImportWarning } from '../warnings';
import { readFrontMatter } from './front-matter';
import { convertToPlainText } from './inline-markup';
import { convertOutlineToTable, type OutlineNode } from './outline-table';

// Nesting is read from indentation, line by line, and marked parses only inline markup. Its block
// lexer recurses per level, and CommonMark reads plain indented text as code or as one paragraph.

const TAB_WIDTH = 4;
/** Headings have the levels 1 to 6, so every other line nests below them. */
const UNINDENTED_LEVEL = 7;

const BULLET_PATTERN = /^(?:[-*+•◦▪‣·–—]|\d{1,3}[.)])(?:\s+|$)/;
const CHECKBOX_PATTERN = /^(?:\[([ x+✓-]?|complete)\]|([☐☑☒✓✔✅])\ufe0f?)(?:\s+|$)/i;
const CHECKED_MARK_PATTERN = /^(?:[x+✓✔☑☒✅]|complete)$/i;
const HEADING_PATTERN = /^(#{1,6})\s+(.*?)(?: #+)?$/;
const UNDERLINE_PATTERN = /^(?:={3,}|-{3,})$/;
const THEMATIC_BREAK_PATTERN = /^(?:[-*_=] ?){3,200}$/;
const FENCE_PATTERN = /^(?:```[^`]*|~~~[^~]*)$/;
const QUOTE_PATTERN = /^>(?: |$)/;
const ANY_BULLET_PATTERN = /^[ \t]*(?:[-*+•]|\d{1,3}[.)]) /m;
/** Dataview's inline field syntax, `[name:: text]`, in which a backslash escapes a bracket. */
const FIELD_PATTERN = / \[((?:\\.|[^\\[\]:]){1,80}):: ((?:\\.|[^\\[\]]){1,5000})\]/g;

type NodeKind = 'heading' | 'bullet' | 'plain';

function measureIndent(line: string): number {
  const indent = line.slice(0, line.length - line.trimStart().length);
  const tabCount = indent.length - indent.replaceAll('\t', '').length;
  return indent.length + tabCount * (TAB_WIDTH - 1);
}

function extractFields(text: string): Pick<OutlineNode, 'title' | 'fields'> {
  const fields: OutlineNode['fields'] = [];
  if (!text.includes(':: ')) return { title: text, fields };
  const title = text.replace(FIELD_PATTERN, (_match, name: string, value: string) => {
    fields.push([
      convertToPlainText(name, 'markdown').text,
      convertToPlainText(value, 'markdown').text,
    ]);
    return '';
  });
  return { title, fields };
}

class OutlineScanner {
  readonly nodes: OutlineNode[] = [];
  private lastKind: NodeKind | null = null;
  /** The indentation of the open code fence, or null outside one. */
  private fenceIndent: number | null = null;

  constructor(private readonly hasBullets: boolean) {}

  scanLine(line: string, rowNumber: number): void {
    const text = line.trim();
    const indent = measureIndent(line);
    const lastNode = this.nodes.at(-1);

    if (FENCE_PATTERN.test(text)) {
      this.fenceIndent = this.fenceIndent === null && lastNode ? indent : null;
    } else if (lastNode && this.fenceIndent !== null) {
      const code = ' '.repeat(Math.max(indent - this.fenceIndent, 0)) + text;
      lastNode.noteLines.push({ text: code, language: 'none' });
    } else if (lastNode && QUOTE_PATTERN.test(text)) {
      lastNode.noteLines.push({ text: text.slice(2), language: 'markdown' });
    } else if (lastNode && this.isUnderline(text, rowNumber, lastNode)) {
      lastNode.level = text.startsWith('=') ? 1 : 2;
      this.lastKind = 'heading';
    } else if (text !== '' && !THEMATIC_BREAK_PATTERN.test(text)) {
      this.scanContent(text, UNINDENTED_LEVEL + indent, rowNumber);
    }
  }

  private isUnderline(text: string, rowNumber: number, lastNode: OutlineNode): boolean {
    return (
      this.lastKind === 'plain' &&
      lastNode.rowNumber === rowNumber - 1 &&
      UNDERLINE_PATTERN.test(text)
    );
  }

  private scanContent(text: string, level: number, rowNumber: number): void {
    const lastNode = this.nodes.at(-1);
    const isIndentedBelowBullet = this.lastKind === 'bullet' && level > (lastNode?.level ?? 0);
    const [, hashes, headingText = ''] = HEADING_PATTERN.exec(text) ?? [];
    if (hashes && !isIndentedBelowBullet) {
      this.addNode('heading', headingText, { rowNumber, level: hashes.length, checked: false });
      return;
    }

    const unbulletedText = text.replace(BULLET_PATTERN, '');
    const checkbox = CHECKBOX_PATTERN.exec(unbulletedText);
    if (checkbox || unbulletedText !== text) {
      const checked = CHECKED_MARK_PATTERN.test(checkbox?.[1] ?? checkbox?.[2] ?? '');
      const title = unbulletedText.slice(checkbox?.[0].length);
      this.addNode('bullet', title, { rowNumber, level, checked });
    } else if (
      lastNode &&
      (isIndentedBelowBullet || (this.lastKind === 'heading' && this.hasBullets))
    ) {
      lastNode.noteLines.push({ text, language: 'markdown' });
      unquoteNote(lastNode);
    } else {
      this.addNode('plain', text, { rowNumber, level, checked: false });
    }
  }

  private addNode(
    kind: NodeKind,
    text: string,
    properties: Pick<OutlineNode, 'rowNumber' | 'level' | 'checked'>,
  ): void {
    this.nodes.push({ ...properties, ...extractFields(text), noteLines: [] });
    this.lastKind = kind;
  }
}

/** Workflowy writes a note between double quotes. */
function unquoteNote({ noteLines }: OutlineNode): void {
  const firstLine = noteLines[0];
  const lastLine = noteLines.at(-1);
  if (!firstLine?.text.startsWith('"') || !lastLine?.text.endsWith('"')) return;
  firstLine.text = firstLine.text.slice(1);
  lastLine.text = lastLine.text.slice(0, -1);
}

export function hasBulletLines(text: string): boolean {
  return ANY_BULLET_PATTERN.test(text);
}

/** Reads Markdown or indented text whose lines end with LF. */
export async function readTextOutline(text: string): Promise<SourceTable> {
  const lines = text.split('\n');
  const warnings: ImportWarning[] = [];
  const { title, description, lineCount } = readFrontMatter(lines, warnings);
  const scanner = new OutlineScanner(hasBulletLines(text));
  await forEachInSlices(lines, (line, index) => {
    if (index >= lineCount) scanner.scanLine(line, index + 1);
  });
  return convertOutlineToTable({
    format: 'text',
    title,
    notes: description,
    language: 'markdown',
    nodes: scanner.nodes,
    warnings,
  });
}
