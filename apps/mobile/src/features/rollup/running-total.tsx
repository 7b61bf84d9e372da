import { getRunningTotals } from '@planner/client/queries/rollup';
import type { Cost } from '@planner/core/rollup/types';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDataChange } from '../../data/use-data-change';
import { useLocalQuery } from '../../data/use-local-query';
import { useDebouncedCallback } from '../../hooks/use-debounced-callback';
import { useServices } from '../../services/services-context';
import { Text } from '../../ui/text';
import { formatCosts, formatSpentCost } from './rollup-wording';

const REFRESH_DELAY_MS = 200;

/** Refreshes after a pause in the changes, so that checking a row never waits for a rollup. */
function useRunningTotals(rootId: string, itemId: string): Cost[] {
  const [revision, setRevision] = useState(0);
  const scheduleRefresh = useDebouncedCallback(
    () => setRevision((count) => count + 1),
    REFRESH_DELAY_MS,
  );
  useDataChange(rootId, scheduleRefresh);
  const { data: totals = [] } = useLocalQuery({
    queryKey: ['runningTotals', itemId, revision],
    queryFn: (database, signal) => getRunningTotals(database, rootId, itemId, signal),
    keepPreviousData: true,
    ignoresDataChanges: true,
  });
  return totals;
}

interface RunningTotalProps {
  rootId: string;
  itemId: string;
}

/** The cost of the checked parts and of all parts. Renders nothing without prices. */
export function RunningTotal({ rootId, itemId }: RunningTotalProps): ReactNode {
  const locale = useServices().locale.languageTag;
  const totals = useRunningTotals(rootId, itemId);
  if (totals.length === 0) return null;
  return (
    <Text
      variant="caption"
      color="secondaryText"
      isTabular
      style={styles.text}
      testID="runningTotal"
    >
      <Text variant="caption" weight="semibold" isTabular>
        {formatSpentCost(totals, locale)}
      </Text>
      {` of ${formatCosts(totals, locale).join(' + ')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
