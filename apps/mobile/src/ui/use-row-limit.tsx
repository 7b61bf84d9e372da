import { formatNumber } from '@planner/core/numbers/format-number';
import { useState, type ReactNode } from 'react';
import { useServices } from '../services/services-context';
import { CardRow } from './card';

const ROWS_PER_EXPANSION = 50;

/** Limits the rows that a card renders. `moreRow` raises the limit, and is null once all are shown. */
export function useRowLimit(
  rowCount: number,
  initialLimit: number,
  testID: string,
): { rowLimit: number; moreRow: ReactNode } {
  const { languageTag } = useServices().locale;
  const [requestedLimit, setRequestedLimit] = useState(initialLimit);
  // A single hidden row takes no more space than the row that would reveal it.
  if (rowCount <= requestedLimit + 1) return { rowLimit: rowCount, moreRow: null };

  const hiddenCount = rowCount - requestedLimit;
  const isLastExpansion = hiddenCount <= ROWS_PER_EXPANSION;
  const moreRow = (
    <CardRow
      title={`Show ${formatNumber(Math.min(hiddenCount, ROWS_PER_EXPANSION), languageTag)} more`}
      titleColor="tint"
      value={isLastExpansion ? undefined : `of ${formatNumber(hiddenCount, languageTag)}`}
      onPress={() => setRequestedLimit(requestedLimit + ROWS_PER_EXPANSION)}
      testID={testID}
    />
  );
  return { rowLimit: requestedLimit, moreRow };
}
