import type { OutlineRow } from '@planner/client/queries/outline-rows';
import { formatNumber } from '@planner/core/numbers/format-number';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Badge } from '../../ui/badge';
import { CheckMark } from '../../ui/checkbox';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { COMPACT_FONT_SCALE, size, spacing } from '../../ui/tokens';
import type { RowSummary } from './row-summary';

const MAX_TITLE_LINE_COUNT = 4;

interface RowTextsProps {
  row: OutlineRow;
  summary: RowSummary;
  testID?: string;
}

export function RowTexts({ row, summary, testID }: RowTextsProps): ReactNode {
  const { colors } = useTheme();
  const detailLineCount = useWindowDimensions().fontScale > COMPACT_FONT_SCALE ? 2 : 1;
  const dependencyColor = row.checked ? 'secondaryText' : 'warning';
  return (
    <View style={styles.texts}>
      <Text
        color={row.checked ? 'secondaryText' : 'primaryText'}
        numberOfLines={MAX_TITLE_LINE_COUNT}
        testID={testID}
      >
        {row.title}
      </Text>
      {summary.subtitle !== null && (
        <Text variant="caption" color="secondaryText" numberOfLines={detailLineCount}>
          {summary.subtitle}
        </Text>
      )}
      {summary.dependencyText !== null && (
        <View style={styles.dependency}>
          <Lock size={12} color={colors[dependencyColor]} />
          <Text
            variant="caption"
            color={dependencyColor}
            numberOfLines={detailLineCount}
            style={styles.shrink}
          >
            {summary.dependencyText}
          </Text>
        </View>
      )}
    </View>
  );
}

export function QuantityBadge({ text, checked }: { text: string; checked: boolean }): ReactNode {
  return (
    <View style={styles.badge}>
      <Badge text={text} color={checked ? 'secondaryText' : 'tint'} />
    </View>
  );
}

export function ChildCount({
  row,
  isExpanded,
}: {
  row: OutlineRow;
  isExpanded: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  const locale = useServices().locale.languageTag;
  const counts =
    row.checkedChildCount > 0 ? [row.checkedChildCount, row.childCount] : [row.childCount];
  return (
    <View style={styles.childCount}>
      <Text
        variant="label"
        color="secondaryText"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {counts.map((count) => formatNumber(count, locale)).join('/')}
      </Text>
      <Chevron size={size.smallIcon} color={colors.secondaryText} />
    </View>
  );
}

/** A row without its controls, for the drag overlay. */
export function RowPreview({ row, summary }: RowTextsProps): ReactNode {
  return (
    <View style={styles.preview}>
      <CheckMark checked={row.checked} />
      <RowTexts row={row} summary={summary} />
      {summary.quantityText !== null && (
        <QuantityBadge text={summary.quantityText} checked={row.checked} />
      )}
      {row.childCount > 0 && <ChildCount row={row} isExpanded={false} />}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: 6 },
  dependency: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
  badge: { maxWidth: 104 },
  childCount: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -spacing.xs },
  preview: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
