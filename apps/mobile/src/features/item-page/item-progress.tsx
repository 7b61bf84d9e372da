import type { ItemPage } from '@planner/client/queries/item-page';
import { formatNumber } from '@planner/core/numbers/format-number';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Pressable } from '../../ui/pressable';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { size, spacing, typography } from '../../ui/tokens';
import { useOutlineSettings } from '../outline/use-outline-settings';
import { RunningTotal } from '../rollup/running-total';
import { useProgress } from './use-progress';

const BUTTON_PADDING = (size.touchTarget - typography.caption.lineHeight) / 2;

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
        <View style={styles.count}>
          <Text variant="caption" color="secondaryText" isTabular testID="item.progress">
            {text}
          </Text>
          <CheckedVisibilityButton page={page} hasCheckedItems={checkedCount > 0} />
        </View>
        <RunningTotal rootId={page.item.rootId} itemId={page.item.id} />
      </View>
    </View>
  );
}

function CheckedVisibilityButton({
  page,
  hasCheckedItems,
}: {
  page: ItemPage;
  hasCheckedItems: boolean;
}) {
  const { hidesChecked, updateSettings } = useOutlineSettings(page);
  return (
    <Pressable
      label={hidesChecked ? 'Show ticked' : 'Hide ticked'}
      aria-hidden={!hasCheckedItems}
      disabled={!hasCheckedItems}
      dimsWhenDisabled={false}
      onPress={() => updateSettings({ hidesChecked: !hidesChecked })}
      // It keeps its width, so that checking the first item cannot wrap the captions.
      style={[styles.button, !hasCheckedItems && styles.invisible]}
      testID="item.hide-checked"
    >
      <Text variant="caption" weight="semibold" color="tint">
        {hidesChecked ? 'Show' : 'Hide'}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingTop: spacing.sm },
  count: { flexDirection: 'row' },
  button: {
    marginVertical: -BUTTON_PADDING,
    paddingVertical: BUTTON_PADDING,
    paddingHorizontal: spacing.sm,
  },
  invisible: { opacity: 0 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
