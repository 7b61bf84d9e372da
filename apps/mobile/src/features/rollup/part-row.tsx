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
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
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
      style={[styles.row, isStacked && styles.stackedRow]}
      testID={testID}
    >
      <View style={!isStacked && styles.texts}>
        <Text color={isDone ? 'secondaryText' : 'primaryText'} numberOfLines={2}>
          {part.title}
        </Text>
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: 6,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  texts: { flex: 1 },
  figures: { maxWidth: '62%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedFigures: { maxWidth: '100%', justifyContent: 'space-between' },
  quantity: { flexShrink: 1 },
  cost: { minWidth: 76, textAlign: 'right' },
});
