import type { Cost, Rollup } from '@planner/core/rollup/types';
import { formatCount } from '@planner/core/text/format-count';
import { joinDetails } from '@planner/core/text/join-details';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { BuildCountStepper } from './build-count-stepper';
import {
  describeExcludedAssemblies,
  describeUnpricedParts,
  formatCosts,
  formatRemainingCost,
  formatSpentCost,
} from './rollup-wording';

/** A longer headline, in characters at the default text size, has the Shop button below it. */
const MAX_INLINE_HEADLINE_LENGTH = 10;
const MIN_PROGRESS_WIDTH = 96;

function CostProgress({ totals, locale }: { totals: Cost[]; locale: string }) {
  const figures = [
    { id: 'spent', amount: formatSpentCost(totals, locale), suffix: 'so far' },
    { id: 'remaining', amount: formatRemainingCost(totals, locale), suffix: 'left' },
  ];
  return figures.map(({ id, amount, suffix }) => (
    <Text key={id} variant="caption" color="secondaryText" testID={`totals.${id}`}>
      <Text variant="caption" weight="semibold">
        {amount}
      </Text>
      {` ${suffix}`}
    </Text>
  ));
}

interface SummaryCardProps {
  rollup: Rollup;
  buildCount: number;
  onChangeBuildCount: (buildCount: number) => void;
  shopButton: ReactNode;
  /** Undefined for a viewer. */
  onAddPrices: (() => void) | undefined;
}

export function SummaryCard(props: SummaryCardProps): ReactNode {
  const { parts, totals, unpricedPartCount, excludedAssemblies } = props.rollup;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const locale = useServices().locale.languageTag;
  const isPriced = totals.length > 0;
  const [headline = formatCount(parts.length, 'part', locale), ...otherTotals] = formatCosts(
    totals,
    locale,
  );
  const isStacked = headline.length * fontScale > MAX_INLINE_HEADLINE_LENGTH;
  const details = joinDetails([
    otherTotals.length > 0 && `and ${otherTotals.join(', ')}`,
    isPriced && unpricedPartCount > 0 && describeUnpricedParts(unpricedPartCount, locale),
  ]);

  return (
    <View style={styles.container}>
      <View style={[styles.card, { backgroundColor: colors.tintBackground }]}>
        <View style={styles.main}>
          <View style={styles.headlineRow}>
            <View accessible style={styles.headline}>
              <Text variant="caption" color="secondaryText">
                {isPriced ? 'Total cost' : 'In total'}
              </Text>
              <Text variant="title" testID="totals.total">
                {headline}
              </Text>
            </View>
            {!isStacked && props.shopButton}
          </View>
          {details !== '' && (
            <Text variant="caption" color="secondaryText" testID="totals.details">
              {details}
            </Text>
          )}
          {isStacked && <View style={styles.stackedButton}>{props.shopButton}</View>}
        </View>
        <View style={[styles.footer, { borderColor: colors.tintBackground }]}>
          <View style={[styles.progress, { minWidth: MIN_PROGRESS_WIDTH * fontScale }]}>
            {isPriced ? (
              <CostProgress totals={totals} locale={locale} />
            ) : (
              <Text variant="caption" color="secondaryText">
                No prices yet
              </Text>
            )}
          </View>
          <BuildCountStepper buildCount={props.buildCount} onChange={props.onChangeBuildCount} />
        </View>
      </View>
      {props.onAddPrices && unpricedPartCount > 0 && (
        <Button
          variant="plain"
          isCompact
          icon={Banknote}
          label={isPriced ? 'Add the missing prices' : 'Add prices'}
          onPress={props.onAddPrices}
          style={styles.addPrices}
          testID="totals.addPrices"
        />
      )}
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
  card: { paddingHorizontal: spacing.lg, borderRadius: 20 },
  main: { paddingTop: 14, paddingBottom: spacing.md },
  headlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headline: { flex: 1 },
  stackedButton: { marginTop: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  addPrices: {
    alignSelf: 'flex-start',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  progress: { flex: 1 },
});
