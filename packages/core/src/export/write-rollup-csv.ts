import { CURRENCY_DECIMAL_COUNT } from '../attributes/value-schema';
import { toPlainText } from '../numbers/decimal';
import type { Cost, Part, PartSummary } from '../rollup/types';
import { mapInSlices } from '../scheduling';
import { formatCsvRow, joinCsvRows } from './write-csv';

const PART_HEADERS = ['Part', 'Quantity', 'Unit', 'Price', 'Currency', 'Price per', 'Store'];

function getPartCells({ title, quantity, unit, unitPrice, stores }: Part): string[] {
  return [
    title,
    toPlainText(quantity),
    unit ?? '',
    unitPrice?.amount.toFixed(CURRENCY_DECIMAL_COUNT) ?? '',
    unitPrice?.currencyCode ?? '',
    unitPrice && unitPrice.packSize !== 1 ? String(unitPrice.packSize) : '',
    stores.join(', '),
  ];
}

function describeMissingPrices({ costs, unpricedCount }: Part): string {
  if (unpricedCount === 0) return '';
  return costs.length === 0 ? 'no price' : `${unpricedCount} with no price`;
}

/** Writes one row per part, one cost column per currency, and a total row if any part has a price. */
export async function writeRollupCsv({ parts, totals }: PartSummary): Promise<string> {
  const getCostCells = (costs: Cost[]) =>
    totals.map(({ currencyCode }) => {
      const cost = costs.find((candidate) => candidate.currencyCode === currencyCode);
      return cost ? toPlainText(cost.amount, CURRENCY_DECIMAL_COUNT) : '';
    });
  const rows = await mapInSlices(parts, (part) =>
    formatCsvRow([...getPartCells(part), ...getCostCells(part.costs), describeMissingPrices(part)]),
  );
  if (totals.length > 0) {
    const emptyCells = PART_HEADERS.slice(1).map(() => '');
    rows.push(formatCsvRow(['Total', ...emptyCells, ...getCostCells(totals), '']));
  }
  const costHeaders = totals.map(({ currencyCode }) => `Total cost (${currencyCode})`);
  return joinCsvRows([...PART_HEADERS, ...costHeaders, 'Notes'], rows);
}
