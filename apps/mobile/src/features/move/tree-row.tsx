import type { TreeNode } from '@planner/client/queries/tree-nodes';
import { formatNumber } from '@planner/core/numbers/format-number';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { TemplateIcon } from '../../ui/template-icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { size, spacing } from '../../ui/tokens';

/** Deeper rows keep this indent, so that their titles still fit. */
const MAX_INDENT_DEPTH = 6;
const TEMPLATE_ICON_SIZE = 28;

interface TreeRowProps {
  node: TreeNode;
  note?: string;
  isSelected: boolean;
  isExpanded: boolean;
  onSelect: () => void;
  onToggle: () => void;
}

export function TreeRow({
  node,
  note,
  isSelected,
  isExpanded,
  onSelect,
  onToggle,
}: TreeRowProps): ReactNode {
  const { colors } = useTheme();
  const locale = useServices().locale.languageTag;
  const { title, template, depth, hasChildren } = node;
  const indent =
    depth === 0
      ? 0
      : TEMPLATE_ICON_SIZE + spacing.md + (Math.min(depth, MAX_INDENT_DEPTH) - 1) * spacing.page;
  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.tintBackground }]}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        label={[title, note, depth > 0 && `level ${formatNumber(depth, locale)}`]
          .filter(Boolean)
          .join(', ')}
        onPress={onSelect}
        style={[styles.target, { paddingLeft: spacing.lg + indent }]}
        testID={`move.node.${title}`}
      >
        {template && <TemplateIcon template={template} size={TEMPLATE_ICON_SIZE} />}
        <View style={styles.texts}>
          <Text weight={template ? 'semibold' : undefined} numberOfLines={2}>
            {title}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color="secondaryText">
              {note}
            </Text>
          )}
        </View>
        {isSelected && <CircleCheck size={size.icon} color={colors.tint} />}
      </Pressable>
      {hasChildren ? (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          iconSize={18}
          color="secondaryText"
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${title}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          testID={`move.expand.${title}`}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  spacer: { width: spacing.lg },
});
