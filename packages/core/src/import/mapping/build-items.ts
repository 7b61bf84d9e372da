import { MAX_ITEM_TITLE_LENGTH, MAX_NOTES_LENGTH } from '../../limits';
import type { ItemDraft } from '../../model/drafts';
import { generateId } from '../../model/ids';
import { forEachInSlices } from '../../scheduling';
import { truncateText } from '../../text/truncate-text';
import { normalizeText, toSingleLine } from '../normalize-text';
import type { ColumnRole, SourceRow } from '../types';
import { quoteCells, quoteText } from '../warnings';
import { parseCheckedCell } from './boolean-cell';
import { parseItemNumberCell, parseLevelCell, parseRowTypeCell } from './hierarchy-cells';
import { nestByItemNumber, nestByLevel, type TreeNode } from './item-tree';
import { parseNumberCell } from './number-cell';
import type { ReportRowWarning, RowValueReader } from './row-values';

export interface ItemBuildInput {
  listId: string;
  headers: SourceRow['cells'];
  rows: readonly SourceRow[];
  columnIndexesByRole: Map<ColumnRole, number[]>;
  valueReader: RowValueReader;
  reportWarning: ReportRowWarning;
}

interface RowNode extends TreeNode {
  row: SourceRow;
  noteLines: string[];
}

const UNTITLED = 'Untitled';
/** Below Todoist's first indent, so that a section is the parent of the tasks that follow it. */
const SECTION_LEVEL = 0;
const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub[ -]?|sous[ -]?)?totals?(?: (?:cost|price|ht|ttc|général|general))?|sum|(?:gesamt|zwischen)?summe|gesamt(?:preis|betrag)?|insgesamt|somme|suma)(?: \(.*\))? ?:?$/i;

class ItemBuilder {
  readonly nodes: RowNode[] = [];

  constructor(private readonly input: ItemBuildInput) {}

  addRow(row: SourceRow): void {
    const rowType = parseRowTypeCell(this.getCell(row, 'rowType'));
    const title = this.getCell(row, 'title');
    const previousNode = this.nodes.at(-1);
    if (rowType === 'note' && previousNode) {
      previousNode.noteLines.push(title);
      return;
    }

    const level =
      rowType === 'section' ? SECTION_LEVEL : parseLevelCell(this.getCell(row, 'level'));
    const itemNumber = parseItemNumberCell(this.getCell(row, 'itemNumber'));
    const hasPosition = level !== null || itemNumber !== null;
    const skipReason = rowType === 'meta' ? 'is a setting' : this.getSkipReason(row, hasPosition);
    if (skipReason) {
      this.input.reportWarning(row, 'skippedRow', `${quoteCells(row.cells)} ${skipReason}`);
      return;
    }
    if (!hasPosition && (this.hasRole('level') || this.hasRole('itemNumber'))) {
      this.input.reportWarning(row, 'missingParent', `${quoteText(title)} goes to the top level`);
    }
    this.reportExtraCells(row);
    this.nodes.push({ row, level, itemNumber, ...this.createItem(row, title) });
  }

  setNotes({ item, row, noteLines }: RowNode): void {
    if (noteLines.length === 0) return;
    const notes = normalizeText(noteLines.join('\n'));
    item.notes = truncateText(notes, MAX_NOTES_LENGTH);
    if (item.notes === notes) return;
    const detail = `notes keep their first ${MAX_NOTES_LENGTH.toLocaleString('en-US')} characters`;
    this.input.reportWarning(row, 'shortenedText', detail);
  }

  hasRole(role: ColumnRole): boolean {
    return this.input.columnIndexesByRole.has(role);
  }

  private getCells(row: SourceRow, role: ColumnRole): string[] {
    const indexes = this.input.columnIndexesByRole.get(role) ?? [];
    return indexes.map((index) => row.cells[index] ?? '').filter(Boolean);
  }

  private getCell(row: SourceRow, role: ColumnRole): string {
    const index = this.input.columnIndexesByRole.get(role)?.[0];
    return index === undefined ? '' : (row.cells[index] ?? '');
  }

  /** A row with a position in the tree is never skipped, since it can have children. */
  private getSkipReason(row: SourceRow, hasPosition: boolean): string | null {
    if (hasPosition) return null;
    const { headers } = this.input;
    if (headers.length > 1 && headers.every((text, index) => text === row.cells[index])) {
      return 'repeats the header';
    }
    if (this.isTotalRow(row)) return 'is a total';
    return this.getCell(row, 'title') ? null : 'has no title';
  }

  /** A product named "Total" has both a quantity and a price, and is not the last row. */
  private isTotalRow(row: SourceRow): boolean {
    const title = this.getCell(row, 'title');
    const labels = title ? [title] : row.cells;
    if (!labels.some((text = '') => TOTAL_LABEL_PATTERN.test(text))) return false;
    const isPricedPart = this.getCell(row, 'quantity') && this.getCell(row, 'price');
    const isLastRow = row === this.input.rows.at(-1);
    return row.cells.some((text = '') => parseNumberCell(text)) && (isLastRow || !isPricedPart);
  }

  /** An unquoted delimiter in a cell shifts the cells that follow it. */
  private reportExtraCells(row: SourceRow): void {
    const { headers, reportWarning } = this.input;
    if (headers.length > 0 && row.cells.findLastIndex(Boolean) >= headers.length) {
      reportWarning(row, 'extraCells', `check ${quoteCells(row.cells)}`);
    }
  }

  private createItem(row: SourceRow, titleText: string): Pick<RowNode, 'item' | 'noteLines'> {
    const { listId, valueReader, reportWarning } = this.input;
    const noteLines = this.getCells(row, 'notes');
    const fullTitle = toSingleLine(normalizeText(titleText));
    const title = truncateText(fullTitle, MAX_ITEM_TITLE_LENGTH);
    if (title === '') reportWarning(row, 'untitledItem', 'it has no title');
    if (title !== fullTitle) {
      noteLines.unshift(titleText);
      reportWarning(row, 'shortenedText', `the title ${quoteText(title)} is also in the notes`);
    }

    const checkedText = this.getCell(row, 'checked');
    const checked = parseCheckedCell(checkedText);
    if (checked === null) {
      noteLines.push(`Done: ${checkedText}`);
      reportWarning(row, 'unreadableValue', `${quoteText(checkedText)} isn't yes or no`);
    }

    const rowValues = valueReader.readRow(row);
    const item: ItemDraft = { id: generateId(), parentId: listId, title: title || UNTITLED };
    if (checked) item.checked = true;
    if (Object.keys(rowValues.values).length > 0) item.values = rowValues.values;
    return { item, noteLines: noteLines.concat(rowValues.noteLines) };
  }
}

/** Returns the items in preorder. */
export async function buildItems(input: ItemBuildInput): Promise<ItemDraft[]> {
  const builder = new ItemBuilder(input);
  await forEachInSlices(input.rows, (row) => builder.addRow(row));
  await forEachInSlices(builder.nodes, (node) => builder.setNotes(node));
  if (!builder.hasRole('itemNumber')) return nestByLevel(builder.nodes);
  return nestByItemNumber(builder.nodes, (node, parentNumber) =>
    input.reportWarning(node.row, 'missingParent', `there is no item ${parentNumber}`),
  );
}
