import type { ItemPage } from '@planner/client/queries/item-page';
import { formatNumber } from '@planner/core/numbers/format-number';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { RunningTotal } from '../rollup/running-total';
import { useProgress } from './use-progress';

/** Shown as soon as there is an item, so that checking the first one moves no row. */
export function ItemProgress({ page }: { page: ItemPage }): ReactNode {
  const locale = useServices().locale.languageTag;
  const progress = useProgress(page.item);
  if (!progress || progress.itemCount === 0) return null;

  const { checkedCount, itemCount } = progress;
  const text = `${formatNumber(checkedCount, locale)} of ${formatNumber(itemCount, locale)} done`;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={checkedCount / itemCount} label="Progress" />
      <View style={styles.captions}>
        <Text variant="caption" color="secondaryText" isTabular testID="item.progress">
          {text}
        </Text>
        <RunningTotal rootId={page.item.rootId} itemId={page.item.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingTop: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
