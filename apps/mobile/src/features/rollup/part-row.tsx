import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import type { Part } from '@planner/core/rollup/types';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Badge } from '../../ui/badge';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { COMPACT_FONT_SCALE, size, spacing } from '../../ui/tokens';
import { describePart, formatCosts, isPartDone } from './rollup-wording';

/** On a narrower screen the details run below the figures too, so that they keep to one line. */
const MIN_REGULAR_WIDTH = 360;

interface PartRowProps {
  part: Part;
  showsStore: boolean;
  /** False in a list without any price, where a missing one is no cause for a warning. */
  warnsOfMissingPrice: boolean;
  onPress: (part: Part) => void;
}

export function PartRow({
  part,
  showsStore,
  warnsOfMissingPrice,
  onPress,
}: PartRowProps): ReactNode {
  const locale = useServices().locale.languageTag;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale > COMPACT_FONT_SCALE;
  const hasFullWidthDetails = !isStacked && width < MIN_REGULAR_WIDTH;
  const isDone = isPartDone(part);
  const details = describePart(part, showsStore, locale);
  const quantityText = formatQuantity(part.quantity, part.unit, locale);
  const costTexts = formatCosts(part.costs, locale);
  const isPriced = costTexts.length > 0;
  const unpricedText = isPriced
    ? `${formatNumber(part.unpricedCount, locale)} with no price`
    : 'no price';
  const hasUnpriced = part.unpricedCount > 0;
  const testID = `totals.part.${part.title}`;
  const captions = (
    <>
      {details !== '' && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      )}
      {isPriced && hasUnpriced && (
        <Text variant="caption" color="warning">
          {unpricedText}
        </Text>
      )}
    </>
  );
  return (
    <Pressable
      label={[
        part.title,
        quantityText,
        ...costTexts,
        hasUnpriced && unpricedText,
        isDone && 'done',
        details,
      ]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Shows where it is used"
      feedback="highlight"
      onPress={() => onPress(part)}
      style={styles.row}
      testID={testID}
    >
      <View style={isStacked ? styles.stackedColumns : styles.columns}>
        <View style={!isStacked && styles.texts}>
          <Text color={isDone ? 'secondaryText' : 'primaryText'} numberOfLines={2}>
            {part.title}
          </Text>
          {!hasFullWidthDetails && captions}
        </View>
        <View style={[styles.figures, isStacked && styles.stackedFigures]}>
          <View style={styles.quantity}>
            <Badge
              text={quantityText}
              color={isDone ? 'secondaryText' : 'tint'}
              icon={isDone ? Check : undefined}
              testID={`${testID}.quantity`}
            />
          </View>
          <Text
            variant="label"
            color={isPriced ? 'primaryText' : warnsOfMissingPrice ? 'warning' : 'secondaryText'}
            isTabular
            style={styles.cost}
            testID={`${testID}.cost`}
          >
            {isPriced ? costTexts.join('\n') : unpricedText}
          </Text>
        </View>
      </View>
      {hasFullWidthDetails && <View style={styles.fullWidthDetails}>{captions}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedColumns: { gap: spacing.xs, paddingVertical: spacing.xs },
  texts: { flex: 1 },
  fullWidthDetails: { paddingVertical: 2 },
  figures: { maxWidth: '62%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedFigures: { maxWidth: '100%', justifyContent: 'space-between' },
  quantity: { flexShrink: 1 },
  cost: { minWidth: 76, textAlign: 'right' },
});
