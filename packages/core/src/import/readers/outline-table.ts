import { forEachInSlices } from '../../scheduling';
import { assertItemCountWithinLimit } from '../import-error';
import type { ColumnRole, SourceRow, SourceTable } from '../types';
import { addWarning, describeRow, quoteText, type ImportWarning } from '../warnings';
import { convertToPlainText, type MarkupLanguage } from './inline-markup';

export interface OutlineNode {
  rowNumber: number;
  /** A node's parent is the nearest earlier node with a lower level. */
  level: number;
  title: string;
  noteLines: { text: string; language: MarkupLanguage }[];
  checked: boolean;
  fields: [name: string, text: string][];
}

export interface Outline {
  format: 'opml' | 'text';
  title: string;
  notes: string;
  language: MarkupLanguage;
  nodes: OutlineNode[];
  warnings: ImportWarning[];
}

const FIXED_ROLES: ColumnRole[] = ['level', 'title', 'notes', 'checked'];
const FIXED_HEADERS = ['Level', 'Title', 'Notes', 'Done'];
const NOTES_COLUMN_INDEX = FIXED_ROLES.indexOf('notes');
const LINK_FIELD_NAME = 'Link';
/** Bounds the width of rows when every node has its own field name. */
const MAX_COLUMN_COUNT = 128;

function isEmptyLeaf(node: OutlineNode, nextNode: OutlineNode | undefined): boolean {
  const hasChildren = nextNode !== undefined && nextNode.level > node.level;
  return !hasChildren && !node.title.trim() && node.noteLines.length + node.fields.length === 0;
}

/** Converts an outline to a table with one column per field name, and removes inline markup. */
export async function convertOutlineToTable(outline: Outline): Promise<SourceTable> {
  const { format, nodes, language, warnings } = outline;
  assertItemCountWithinLimit(nodes.length);
  const columnIndexesByName = new Map<string, number>();
  const rows: SourceRow[] = [];

  /** Returns false if the row already has this field or no column is left for it. */
  function setField(cells: SourceRow['cells'], name: string, text: string): boolean {
    const index = columnIndexesByName.get(name) ?? FIXED_ROLES.length + columnIndexesByName.size;
    if (index >= MAX_COLUMN_COUNT || cells[index]) return false;
    columnIndexesByName.set(name, index);
    cells[index] = text.trim();
    return true;
  }

  await forEachInSlices(nodes, (node, index) => {
    if (isEmptyLeaf(node, nodes[index + 1])) {
      addWarning(warnings, 'skippedRow', `${describeRow(format, node.rowNumber)} is empty`);
      return;
    }
    const title = convertToPlainText(node.title, language, { extractsLink: true });
    const noteLines = node.noteLines.map((line) => convertToPlainText(line.text, line.language));
    if (title.hadFormatting || noteLines.some((line) => line.hadFormatting)) {
      const detail = `${describeRow(format, node.rowNumber)}: ${quoteText(title.text)}`;
      addWarning(warnings, 'removedFormatting', detail);
    }
    const cells = [String(node.level), title.text.trim(), '', node.checked ? 'yes' : ''];
    const noteTexts = noteLines.map((line) => line.text);
    const linkFields: OutlineNode['fields'] = title.url ? [[LINK_FIELD_NAME, title.url]] : [];
    for (const [name, text] of node.fields.concat(linkFields)) {
      if (!setField(cells, name, text)) noteTexts.push(`${name}: ${text}`);
    }
    cells[NOTES_COLUMN_INDEX] = noteTexts.join('\n').trim();
    rows.push({ rowNumber: node.rowNumber, cells });
  });

  return {
    format,
    title: outline.title,
    notes: outline.notes,
    header: { rowNumber: 0, cells: [...FIXED_HEADERS, ...columnIndexesByName.keys()] },
    isHeaderRecognized: true,
    rows,
    fixedRoles: FIXED_ROLES,
    suggestsDecimalComma: false,
    warnings,
  };
}
