import type { Decimal } from '@planner/core/numbers/decimal';
import { formatMoney } from '@planner/core/numbers/format-number';
import { getSpentAmount } from '@planner/core/rollup/costs';
import type { Cost, Rollup } from '@planner/core/rollup/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { BuildCountStepper } from './build-count-stepper';
import {
  describeExcludedAssemblies,
  describeUnpricedParts,
  formatCosts,
  formatPartCount,
  joinDetails,
} from './rollup-wording';

function Figure({ label, amounts, testID }: { label: string; amounts: string[]; testID: string }) {
  return (
    <View accessible aria-label={`${label}, ${amounts.join(' and ')}`}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="label" weight="semibold" isTabular testID={testID}>
        {amounts.join('\n')}
      </Text>
    </View>
  );
}

interface SummaryCardProps {
  rollup: Rollup;
  buildCount: number;
  onChangeBuildCount: (buildCount: number) => void;
  shopButton: ReactNode;
}

export function SummaryCard(props: SummaryCardProps): ReactNode {
  const { parts, totals, unpricedPartCount, excludedAssemblies } = props.rollup;
  const { colors } = useTheme();
  const locale = useServices().locale.languageTag;
  const [mainTotal, ...otherTotals] = formatCosts(totals, locale);
  const details =
    mainTotal === undefined
      ? 'Add prices to see the cost'
      : joinDetails([
          otherTotals.length > 0 && `and ${otherTotals.join(', ')}`,
          unpricedPartCount > 0 && describeUnpricedParts(unpricedPartCount, locale),
        ]);
  const formatAmounts = (getAmount: (total: Cost) => Decimal) =>
    totals.map((total) => formatMoney(getAmount(total), total.currencyCode, locale));

  return (
    <View style={styles.container}>
      <View style={[styles.card, { backgroundColor: colors.tintBackground }]}>
        <View>
          <View style={styles.wrappingRow}>
            <View accessible style={styles.total}>
              <Text variant="caption" color="secondaryText">
                {mainTotal === undefined ? 'In total' : 'Total cost'}
              </Text>
              <Text variant="title" testID="totals.total">
                {mainTotal ?? formatPartCount(parts.length, locale)}
              </Text>
            </View>
            {props.shopButton}
          </View>
          {details !== '' && (
            <Text variant="caption" color="secondaryText" testID="totals.details">
              {details}
            </Text>
          )}
        </View>
        <View style={[styles.wrappingRow, styles.footer, { borderColor: colors.tintBackground }]}>
          {totals.length > 0 && (
            <View style={styles.figures}>
              <Figure
                label="So far"
                amounts={formatAmounts(getSpentAmount)}
                testID="totals.spent"
              />
              <Figure
                label="Remaining"
                amounts={formatAmounts((total) => total.remainingAmount)}
                testID="totals.remaining"
              />
            </View>
          )}
          <View style={styles.build}>
            <Text variant="caption" color="secondaryText">
              Build
            </Text>
            <BuildCountStepper buildCount={props.buildCount} onChange={props.onChangeBuildCount} />
          </View>
        </View>
      </View>
      {excludedAssemblies.length > 0 && (
        <Text variant="caption" color="secondaryText" testID="totals.excluded">
          {describeExcludedAssemblies(excludedAssemblies)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: spacing.page, marginTop: spacing.sm },
  card: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md, borderRadius: 20 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  total: { flexShrink: 1 },
  footer: { rowGap: spacing.xs, paddingTop: spacing.sm, borderTopWidth: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  build: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
