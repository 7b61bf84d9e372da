import { findSemanticDef } from '@planner/core/attributes/semantic-defs';
import type { AttributeDefDraft, ItemDraft, ListContent } from '@planner/core/model/drafts';
import { getItemDepths } from '@planner/core/model/item-depths';
import type { SemanticType } from '@planner/core/model/types';
import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import { formatAttributeValue } from '@planner/core/numbers/format-value';
import { joinDetails } from '@planner/core/text/join-details';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { CheckMark } from '../../ui/checkbox';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useRowLimit } from '../../ui/use-row-limit';

const INITIAL_ITEM_COUNT = 6;
const INDENT_WIDTH = 20;
/** Deeper items keep this indentation and name their level. */
const MAX_INDENTED_DEPTH = 5;

interface PreviewRowProps {
  item: ItemDraft;
  depth: number;
  defs: AttributeDefDraft[];
}

function getSemanticValue({ item, defs }: PreviewRowProps, semanticType: SemanticType) {
  const def = findSemanticDef(defs, semanticType);
  return def && item.values?.[def.id];
}

/** Returns the level, price, dates and first line of the notes. */
function describeItem(props: PreviewRowProps, locale: string): string {
  const { item, depth, defs } = props;
  const packSize = getSemanticValue(props, 'packSize');
  const packText = typeof packSize === 'number' ? ` per ${formatNumber(packSize, locale)}` : '';
  const valueTexts = defs.map((def) => {
    const value = item.values?.[def.id];
    if (value === undefined) return '';
    if (def.semanticType === 'price') return formatAttributeValue(def, value, locale) + packText;
    return def.type === 'date' ? formatAttributeValue(def, value, locale) : '';
  });
  const levelText = depth > MAX_INDENTED_DEPTH ? `Level ${formatNumber(depth, locale)}` : '';
  return joinDetails([levelText, ...valueTexts, item.notes?.split('\n', 1)[0]]);
}

function PreviewRow(props: PreviewRowProps): ReactNode {
  const { item, depth } = props;
  const { languageTag } = useServices().locale;
  const quantity = getSemanticValue(props, 'quantity');
  const unit = getSemanticValue(props, 'unit')?.toString();
  const quantityText =
    typeof quantity === 'number' ? formatQuantity(quantity, unit, languageTag) : '';
  const description = describeItem(props, languageTag);
  const label = [item.title, `level ${depth}`, item.checked && 'ticked', quantityText, description];
  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, { marginLeft: (Math.min(depth, MAX_INDENTED_DEPTH) - 1) * INDENT_WIDTH }]}
      testID={`import.item.${item.title}`}
    >
      <CheckMark checked={item.checked ?? false} isMuted />
      <View style={styles.texts}>
        <Text color={item.checked ? 'secondaryText' : 'primaryText'} numberOfLines={2}>
          {item.title}
        </Text>
        {description !== '' && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
      {quantityText !== '' && (
        <View style={styles.quantity}>
          <Badge text={quantityText} />
        </View>
      )}
    </View>
  );
}

export function ItemsCard({ content }: { content: ListContent }): ReactNode {
  const itemCount = content.items.length;
  const { rowLimit, moreRow } = useRowLimit(itemCount, INITIAL_ITEM_COUNT, 'import.items.more');
  if (itemCount === 0) return null;
  const items = content.items.slice(0, rowLimit);
  const depths = getItemDepths(items);
  return (
    <Card title="Items" testID="import.items">
      <View style={styles.tree}>
        {items.map((item, index) => (
          <PreviewRow
            key={index}
            item={item}
            depth={depths[index] ?? 1}
            defs={content.attributeDefs}
          />
        ))}
      </View>
      {moreRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  tree: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.xs },
  quantity: { maxWidth: '35%' },
});
