import Papa from 'papaparse';
import { FORMULA_PATTERN } from '../import/formula-escape';
import type { AttributeDefDraft } from '../model/drafts';
import { getItemDepths } from '../model/item-depths';
import { mapInSlices } from '../scheduling';
import type { ExportDocument } from './types';
import { formatValue, getFieldName } from './value-fields';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export function formatCsvRow(cells: string[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function joinCsvRows(headers: string[], formattedRows: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRow(headers) + formattedRows.join('');
}

function getHeader(def: AttributeDefDraft): string {
  return def.currencyCode ? `${getFieldName(def)} (${def.currencyCode})` : getFieldName(def);
}

/** Writes one row per item, in preorder, with its depth in the Level column. */
export async function writeCsv({ content }: ExportDocument): Promise<string> {
  const { items, attributeDefs } = content;
  const depths = getItemDepths(items);
  const rows = await mapInSlices(items, (item, index) => {
    const valueCells = attributeDefs.map((def) => {
      const value = item.values?.[def.id];
      return value === undefined ? '' : formatValue(def, value);
    });
    const checkedCell = item.checked ? 'yes' : 'no';
    const level = String(depths[index]);
    return formatCsvRow([level, item.title, checkedCell, ...valueCells, item.notes ?? '']);
  });
  return joinCsvRows(['Level', 'Title', 'Done', ...attributeDefs.map(getHeader), 'Notes'], rows);
}
