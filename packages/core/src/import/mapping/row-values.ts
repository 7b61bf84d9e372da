import { createSemanticDefDraft } from '../../attributes/semantic-defs';
import { NUMBER_DECIMAL_COUNT, roundToDecimals } from '../../attributes/value-schema';
import { groupByKey } from '../../collections';
import { MAX_NUMERIC_VALUE, MAX_TEXT_VALUE_LENGTH } from '../../limits';
import type { AttributeDefDraft } from '../../model/drafts';
import {
  SEMANTIC_TYPES,
  type SemanticType,
  type Value,
  type ValuesByDefId,
} from '../../model/types';
import { truncateText } from '../../text/truncate-text';
import { resolveCurrencyCode } from '../currencies';
import { normalizeText } from '../normalize-text';
import type { ColumnRole, SourceRow } from '../types';
import { quoteText, type WarningCode } from '../warnings';
import { parseBooleanCell } from './boolean-cell';
import { getColumnSeparator } from './column-profile';
import { parseDateCell } from './date-cell';
import { parseNumberCell, type NumberCell } from './number-cell';
import type { CellFormats } from './questions';
import type { ResolvedColumn } from './resolve-columns';
import { scalePrice } from './scale-price';

export type ReportRowWarning = (row: SourceRow, code: WarningCode, detail: string) => void;

export interface RowValues {
  values: ValuesByDefId;
  /** "Name: text" for each cell that could not become a value. */
  noteLines: string[];
}

interface Cell {
  column: ResolvedColumn;
  text: string;
}

type RowState = RowValues & { row: SourceRow };

/** Converts a row's quantity, unit, price and attribute cells to values that pass their schemas. */
export class RowValueReader {
  private readonly semanticDefsById = new Map<string, AttributeDefDraft>();
  private readonly columnsByRole: Map<ColumnRole, ResolvedColumn[]>;

  constructor(
    columns: readonly ResolvedColumn[],
    private readonly formats: CellFormats,
    private readonly deviceCurrencyCode: string,
    private readonly reportWarning: ReportRowWarning,
  ) {
    this.columnsByRole = groupByKey(columns, (column) => column.role);
  }

  /** Returns the definitions of the values that were read so far. */
  getAttributeDefs(): AttributeDefDraft[] {
    const semanticDefs = [...this.semanticDefsById.values()];
    const attributeColumns = this.columnsByRole.get('attribute') ?? [];
    return [
      ...SEMANTIC_TYPES.flatMap((type) => semanticDefs.filter((def) => def.semanticType === type)),
      ...attributeColumns.filter((column) => !column.isOverLimit).map((column) => column.def),
    ];
  }

  readRow(row: SourceRow): RowValues {
    const state: RowState = { row, values: {}, noteLines: [] };
    const quantity = this.readQuantityAndUnit(state);
    this.readPrice(state, quantity);
    for (const cell of this.getCells(row, 'attribute')) this.readAttribute(state, cell);
    return state;
  }

  private getCells(row: SourceRow, role: ColumnRole): Cell[] {
    const cells: Cell[] = [];
    for (const column of this.columnsByRole.get(role) ?? []) {
      const text = row.cells[column.profile.index];
      if (text) cells.push({ column, text });
    }
    return cells;
  }

  private setSemanticValue(state: RowState, type: SemanticType, value: Value, code = ''): void {
    const def = createSemanticDefDraft(type, code);
    this.semanticDefsById.set(def.id, def);
    state.values[def.id] = value;
  }

  private reportCell(state: RowState, code: WarningCode, cell: Cell, outcome = ''): void {
    const detail = `${cell.column.profile.name} ${quoteText(cell.text)}${outcome}`;
    this.reportWarning(state.row, code, detail);
  }

  private keepInNotes(state: RowState, cell: Cell): null {
    state.noteLines.push(`${cell.column.profile.name}: ${cell.text}`);
    if (!cell.column.isOverLimit) this.reportCell(state, 'unreadableValue', cell);
    return null;
  }

  private parseNumber({ column, text }: Cell): (NumberCell & { value: number }) | null {
    const numberCell = parseNumberCell(text);
    const separator = getColumnSeparator(column.profile) ?? this.formats.decimalSeparator;
    const value = numberCell?.values[separator] ?? -1;
    return numberCell && value >= 0 && value <= MAX_NUMERIC_VALUE ? { ...numberCell, value } : null;
  }

  /** Reads a quantity or a pack size. */
  private readCount(state: RowState, cell: Cell): { value: number; unit: string } | null {
    const number = this.parseNumber(cell);
    if (!number || number.currencyMarker) return this.keepInNotes(state, cell);
    const value = roundToDecimals(number.value, NUMBER_DECIMAL_COUNT);
    if (value !== number.value || number.isApproximate) {
      this.reportCell(state, 'roundedNumber', cell, ` becomes ${value}`);
    }
    return { value, unit: number.unit };
  }

  private readQuantityAndUnit(state: RowState): number | null {
    const [quantityCell] = this.getCells(state.row, 'quantity');
    const [unitCell] = this.getCells(state.row, 'unit');
    const quantity = quantityCell ? this.readCount(state, quantityCell) : null;
    if (quantity) this.setSemanticValue(state, 'quantity', quantity.value);
    if (unitCell) this.setSemanticValue(state, 'unit', this.readText(state, unitCell));
    else if (quantity?.unit) this.setSemanticValue(state, 'unit', normalizeText(quantity.unit));
    if (quantityCell && unitCell && quantity?.unit && quantity.unit !== unitCell.text) {
      this.keepInNotes(state, quantityCell);
    }
    return quantity?.value ?? null;
  }

  private readPackSize(state: RowState): number | null {
    const [cell] = this.getCells(state.row, 'packSize');
    if (!cell) return null;
    const packSize = this.readCount(state, cell)?.value ?? null;
    return packSize === 0 ? this.keepInNotes(state, cell) : packSize;
  }

  private readCurrencyCode(state: RowState, priceCell: Cell, marker: string): string {
    const [cell] = this.getCells(state.row, 'currency');
    const code = cell ? resolveCurrencyCode(cell.text, this.deviceCurrencyCode) : null;
    if (code) return code;
    if (cell && /^[A-Z]{3}$/.test(cell.text)) return cell.text;
    if (cell) this.keepInNotes(state, cell);
    const { headerCurrencyCode } = priceCell.column;
    const markedCode = resolveCurrencyCode(marker, headerCurrencyCode ?? this.deviceCurrencyCode);
    return markedCode ?? headerCurrencyCode ?? this.formats.currencyCode;
  }

  /** A total is the price of `quantity` units. An item has one price, so others go to the notes. */
  private readPrice(state: RowState, quantity: number | null): void {
    const [cell, ...otherCells] = [
      ...this.getCells(state.row, 'price'),
      ...this.getCells(state.row, 'total'),
    ];
    for (const otherCell of otherCells) this.keepInNotes(state, otherCell);
    let packSize = this.readPackSize(state);
    const number = cell ? this.parseNumber(cell) : null;

    if (cell && number && !number.unit) {
      const unitCount = (cell.column.role === 'total' ? quantity : packSize) || 1;
      const price = scalePrice(number.value, unitCount);
      const code = this.readCurrencyCode(state, cell, number.currencyMarker);
      this.setSemanticValue(state, 'price', price.amount, code);
      if (price.packSize !== (packSize ?? 1)) packSize = price.packSize;
      const outcome = ` becomes ${price.amount}${price.packSize === 1 ? '' : ` per ${price.packSize}`}`;
      if (price.isRounded || number.isApproximate) {
        this.reportCell(state, 'roundedNumber', cell, outcome);
      } else if (price.packSize !== unitCount) {
        this.reportCell(state, 'scaledPrice', cell, outcome);
      }
    } else if (cell) {
      this.keepInNotes(state, cell);
    }
    if (packSize !== null) this.setSemanticValue(state, 'packSize', packSize);
  }

  private readText(state: RowState, cell: Cell): string {
    const text = normalizeText(cell.text);
    const truncatedText = truncateText(text, MAX_TEXT_VALUE_LENGTH);
    if (truncatedText !== text) {
      state.noteLines.push(`${cell.column.profile.name}: ${text}`);
      this.reportCell(state, 'shortenedText', cell, ' is also in the notes');
    }
    return truncatedText;
  }

  private readAttribute(state: RowState, cell: Cell): void {
    const value = cell.column.isOverLimit ? null : this.parseAttributeValue(state, cell);
    if (value === null) this.keepInNotes(state, cell);
    else state.values[cell.column.def.id] = value;
  }

  private parseAttributeValue(state: RowState, cell: Cell): Value | null {
    switch (cell.column.def.type) {
      case 'text':
        return this.readText(state, cell);
      case 'choice':
        return cell.text;
      case 'boolean':
        return parseBooleanCell(cell.text);
      case 'number':
      case 'currency':
        return this.parseNumber(cell)?.value ?? null;
      case 'date': {
        const date = parseDateCell(cell.text);
        return date?.[this.formats.dateOrder] ?? date?.dayFirst ?? date?.monthFirst ?? null;
      }
    }
  }
}
