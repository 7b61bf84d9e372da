import type { Cost, Rollup } from '@planner/core/rollup/types';
import { formatCount } from '@planner/core/text/format-count';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Pressable } from '../../ui/pressable';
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

const HEADLINE_CHARACTER_WIDTH = 18;
/** The part of the window's width that the margins and the Shop button take. */
const HEADLINE_INSET = 184;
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

/** Makes a caption 44 points high. Most of it is below, away from the Shop button. */
const LINK_HIT_SLOP = { top: 6, bottom: 20, left: spacing.sm, right: spacing.sm };

/** Says that prices are missing. For an editor it leads to their fields. */
function MissingPrices({ text, onPress }: { text: string; onPress: (() => void) | undefined }) {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <Text variant="caption" color="secondaryText">
        {text}
      </Text>
    );
  }
  return (
    <Pressable
      label={text}
      accessibilityHint="Opens the missing prices"
      hitSlop={LINK_HIT_SLOP}
      onPress={onPress}
      style={styles.missingPrices}
      testID="totals.addPrices"
    >
      <Text variant="caption" weight="semibold" color="tint" style={styles.missingPricesText}>
        {text}
      </Text>
      <ChevronRight size={14} strokeWidth={2.5} color={colors.tint} />
    </Pressable>
  );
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
  const { width, fontScale } = useWindowDimensions();
  const locale = useServices().locale.languageTag;
  const isPriced = totals.length > 0;
  const [headline = formatCount(parts.length, 'part', locale), ...otherTotals] = formatCosts(
    totals,
    locale,
  );
  // The Shop button goes below a headline that does not fit beside it.
  const isStacked =
    (headline.length * HEADLINE_CHARACTER_WIDTH + HEADLINE_INSET) * fontScale > width;

  return (
    <View style={styles.container}>
      <View style={[styles.card, { backgroundColor: colors.tintBackground }]}>
        <View style={styles.main}>
          <View style={styles.headlineRow}>
            <View accessible style={styles.headline}>
              <Text variant="caption" color="secondaryText">
                {isPriced ? 'Total cost' : 'In total'}
              </Text>
              <Text variant="title" numberOfLines={1} adjustsFontSizeToFit testID="totals.total">
                {headline}
              </Text>
            </View>
            {!isStacked && props.shopButton}
          </View>
          <View style={styles.details}>
            {otherTotals.length > 0 && (
              <Text variant="caption" color="secondaryText">
                {`and ${otherTotals.join(', ')}`}
              </Text>
            )}
            {isPriced && unpricedPartCount > 0 && (
              <MissingPrices
                text={describeUnpricedParts(unpricedPartCount, locale)}
                onPress={props.onAddPrices}
              />
            )}
          </View>
          {isStacked && <View style={styles.stackedButton}>{props.shopButton}</View>}
        </View>
        <View style={[styles.footer, { borderColor: colors.tintBackground }]}>
          <View style={[styles.progress, { minWidth: MIN_PROGRESS_WIDTH * fontScale }]}>
            {isPriced ? (
              <CostProgress totals={totals} locale={locale} />
            ) : (
              <MissingPrices
                text={props.onAddPrices ? 'Add prices' : 'No prices yet'}
                onPress={props.onAddPrices}
              />
            )}
          </View>
          <BuildCountStepper buildCount={props.buildCount} onChange={props.onChangeBuildCount} />
        </View>
      </View>
      {excludedAssemblies.length > 0 && (
        <Text variant="caption" color="secondaryText" testID="totals.excluded">
          {describeExcludedAssemblies(excludedAssemblies, locale)}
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
  stackedButton: { marginTop: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  missingPrices: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  missingPricesText: { flexShrink: 1 },
  progress: { flex: 1 },
});
