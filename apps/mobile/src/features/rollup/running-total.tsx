import { getRunningTotals } from '@planner/client/queries/rollup';
import { isZero } from '@planner/core/numbers/decimal';
import { formatMoney } from '@planner/core/numbers/format-number';
import { getSpentAmount } from '@planner/core/rollup/costs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalQuery } from '../../data/use-local-query';
import { useServices } from '../../services/services-context';
import { Text } from '../../ui/text';
import { formatCosts } from './rollup-wording';

interface RunningTotalProps {
  rootId: string;
  itemId: string;
}

/** The cost of the checked parts and of all parts. Renders nothing without prices. */
export function RunningTotal({ rootId, itemId }: RunningTotalProps): ReactNode {
  const locale = useServices().locale.languageTag;
  const { data: totals = [] } = useLocalQuery({
    queryKey: ['runningTotals', itemId],
    rootId,
    queryFn: (database, signal) => getRunningTotals(database, rootId, itemId, signal),
  });
  const [firstTotal] = totals;
  if (!firstTotal) return null;

  const spentTotals = totals
    .map((total) => ({ ...total, amount: getSpentAmount(total) }))
    .filter((total) => !isZero(total.amount));
  const spentText =
    formatCosts(spentTotals, locale).join(' + ') || formatMoney(0, firstTotal.currencyCode, locale);
  return (
    <Text
      variant="caption"
      color="secondaryText"
      isTabular
      style={styles.text}
      testID="runningTotal"
    >
      <Text variant="caption" weight="semibold" isTabular>
        {spentText}
      </Text>
      {` of ${formatCosts(totals, locale).join(' + ')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'right' },
});
