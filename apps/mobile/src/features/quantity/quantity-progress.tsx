import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import { addQuantities } from '@planner/core/quantity/item-quantity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

interface QuantityProgressProps {
  quantity: number;
  checkedQuantity: number;
  unit: string | null;
  checked: boolean;
  /** Names the checked quantity, such as "Picked up". */
  label: string;
}

export function QuantityProgress(props: QuantityProgressProps): ReactNode {
  const { quantity, checkedQuantity, unit, checked, label } = props;
  const locale = useServices().locale.languageTag;
  const remainingText = formatQuantity(addQuantities(quantity, -checkedQuantity), unit, locale);
  const summaryText = `${formatNumber(checkedQuantity, locale)} of ${formatQuantity(quantity, unit, locale)}`;
  useAnnouncement(summaryText);
  return (
    <View style={styles.progress}>
      <View style={styles.texts}>
        <Text
          variant="title"
          color={checked ? 'tint' : 'primaryText'}
          isTabular
          style={styles.amount}
          testID="quantity.summary"
        >
          {summaryText}
        </Text>
        <Text variant="label" color={checked ? 'tint' : 'secondaryText'} isTabular>
          {checked ? `All ${label.toLowerCase()}` : `${remainingText} to go`}
        </Text>
      </View>
      <ProgressBar
        fraction={quantity > 0 ? checkedQuantity / quantity : Number(checked)}
        label={label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  amount: { flexShrink: 1 },
});
